import type { ReactNode } from 'react';

import { Card, ICON_ROW_INSET } from '../card';
import type { IconComponent } from '../icon';
import { QuickActions, type QuickAction } from '../quick-actions';
import { Row } from '../row';
import { SCREEN_MARGIN } from '../theme';
import { SheetHeading } from './sheet-heading';

export interface MenuAction {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  subtitle?: string;
  value?: string;
  isValueMono?: boolean;
  isChecked?: boolean;
  isDisabled?: boolean;
  /** Moves the action to a separate card at the end. */
  isDestructive?: boolean;
}

export interface ActionMenuOptions {
  title: string;
  /** Replaces the title, for example with a FileSummary. */
  header?: ReactNode;
  /** `false` entries are skipped, so that an action can be written as `condition && {...}`. */
  quickActions?: (QuickAction | false)[];
  actions: (MenuAction | false)[];
}

interface ActionMenuProps extends ActionMenuOptions {
  onClose: () => void;
}

export function ActionMenu({ title, header, onClose, ...props }: ActionMenuProps) {
  function prepareActions<Action extends MenuAction>(actions: (Action | false)[] = []): Action[] {
    return actions
      .filter((action) => action !== false)
      .map((action) => ({
        ...action,
        onPress() {
          onClose();
          action.onPress();
        },
      }));
  }

  const quickActions = prepareActions(props.quickActions);
  const actions = prepareActions(props.actions);
  return (
    <>
      {header ?? <SheetHeading title={title} />}
      {quickActions.length > 0 && <QuickActions actions={quickActions} />}
      <ActionCard actions={actions.filter((action) => !action.isDestructive)} />
      <ActionCard actions={actions.filter((action) => action.isDestructive)} />
    </>
  );
}

function ActionCard({ actions }: { actions: MenuAction[] }) {
  if (actions.length === 0) return null;
  return (
    <Card separatorInset={actions[0].icon ? ICON_ROW_INSET : SCREEN_MARGIN}>
      {actions.map(({ label, ...action }) => (
        <Row key={label} title={label} {...action} />
      ))}
    </Card>
  );
}
