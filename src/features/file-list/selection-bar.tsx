import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWorkspace } from '@/features/navigation';
import { createStyles, Icon, Text, Touchable, useIsTablet, type IconComponent } from '@/ui';

import type { FileListState } from './use-file-list';

const BAR_HEIGHT = 58;

interface SelectionAction<Entry> {
  label: string;
  icon: IconComponent;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Selection mode ends first, unless `keepsSelection` is set. */
  onPress: (entries: Entry[]) => void;
  keepsSelection?: boolean;
}

interface SelectionBarProps<Entry> {
  list: FileListState<Entry>;
  actions: (SelectionAction<Entry> | false)[];
}

/** The last child of a directory screen. Renders nothing outside selection mode. */
export function SelectionBar<Entry>({ list, actions }: SelectionBarProps<Entry>) {
  const styles = useStyles();
  const workspace = useWorkspace();
  const insets = useSafeAreaInsets();
  const paddingBottom = useIsTablet() ? insets.bottom : 0;
  const height = BAR_HEIGHT + paddingBottom;
  const isVisible = useIsFocused() && list.selectedNames !== null;

  useEffect(() => {
    if (!isVisible) return;
    workspace.setState({ toolbarHeight: height });
    return () => workspace.setState({ toolbarHeight: 0 });
  }, [height, isVisible, workspace]);

  function runAction(action: SelectionAction<Entry>) {
    if (!action.keepsSelection) list.endSelection();
    action.onPress(list.selectedEntries);
  }

  if (!isVisible) return null;
  return (
    <View role="toolbar" style={[styles.bar, { height, paddingBottom }]}>
      {actions
        .filter((action) => action !== false)
        .map((action) => {
          const color = action.isDestructive ? 'danger' : 'accent';
          return (
            <Touchable
              key={action.label}
              label={action.label}
              disabled={list.selectedEntries.length === 0 || action.isDisabled}
              onPress={() => runAction(action)}
              style={styles.action}
            >
              <Icon icon={action.icon} color={color} />
              <Text variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {action.label}
              </Text>
            </Touchable>
          );
        })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.separator,
    backgroundColor: colors.background,
  },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3 },
}));
