import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, Card, formatCount, SheetHeading, SwitchRow, type Dialogs } from '@/ui';

import {
  resolveCollisions,
  type Collision,
  type CollisionAnswer,
  type CollisionChoice,
  type CollisionOptions,
  type Resolution,
} from './resolve-collisions';

interface CollisionPromptProps {
  collision: Collision;
  directoryName: string;
  onClose: (answer?: CollisionAnswer) => void;
}

function CollisionPrompt({ collision, directoryName, onClose }: CollisionPromptProps) {
  const { name, isDirectory, canReplace, canKeepBoth, remainingCount } = collision;
  const [appliesToAll, setAppliesToAll] = useState(false);
  const selectChoice = (choice: CollisionChoice) => () => onClose({ choice, appliesToAll });
  const mergeNote =
    ' Replace overwrites the files in it that have the same name, and keeps the rest.';
  return (
    <>
      <SheetHeading
        icon={Copy}
        iconColor="warning"
        title={`“${name}” already exists`}
        message={`${directoryName} has an item with this name.${isDirectory && canReplace ? mergeNote : ''}`}
      />
      {remainingCount > 0 && (
        <Card>
          <SwitchRow
            title="Apply to all"
            subtitle={`${formatCount(remainingCount, 'more name')} already in use`}
            isOn={appliesToAll}
            onChange={setAppliesToAll}
          />
        </Card>
      )}
      <View style={{ gap: 8 }}>
        {canKeepBoth && <Button label="Keep both" onPress={selectChoice('keep_both')} />}
        <Button label="Skip" variant="secondary" onPress={selectChoice('skip')} />
        {canReplace && (
          <Button label="Replace" variant="danger" onPress={selectChoice('replace')} />
        )}
        <Button label="Cancel" variant="plain" onPress={onClose} />
      </View>
    </>
  );
}

/** Asks Replace, Keep both or Skip for each taken name. See `resolveCollisions`. */
export function promptCollisions<Item extends { name: string; isDirectory: boolean }>(
  dialogs: Dialogs,
  options: CollisionOptions<Item> & { directoryName: string },
): Promise<Resolution<Item>[] | undefined> {
  return resolveCollisions(options, (collision) =>
    dialogs.showSheet<CollisionAnswer>({ label: 'Name in use' }, (close) => (
      <CollisionPrompt
        collision={collision}
        directoryName={options.directoryName}
        onClose={close}
      />
    )),
  );
}
