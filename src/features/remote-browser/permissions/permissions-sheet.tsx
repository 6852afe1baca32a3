import type { RecursiveModes, RemoteEntry } from '@engine';
import { useState } from 'react';

import { describeEntries } from '@/features/file-list';
import { Button, Card, SegmentedControl, SheetHeading, SwitchRow, Text } from '@/ui';

import { EntrySummary } from '../entry-summary';
import { validateMode } from './mode';
import { ModeEditor, type ModeDraft } from './mode-editor';

type ModeName = keyof RecursiveModes;

const DEFAULT_MODES: RecursiveModes = { fileMode: '644', directoryMode: '755' };

export interface ModeChange extends RecursiveModes {
  isRecursive: boolean;
}

interface PermissionsSheetProps {
  entries: RemoteEntry[];
  onApply: (change: ModeChange) => void;
}

/** Starts from the mode that `entries` share, or else from `defaultMode`. */
function createDraft(entries: RemoteEntry[], defaultMode: string): ModeDraft {
  const modes = new Set(entries.map(({ mode }) => mode?.slice(-3)));
  const mode = (modes.size === 1 ? [...modes][0] : undefined) ?? defaultMode;
  return { text: mode, mode };
}

export function PermissionsSheet({ entries, onApply }: PermissionsSheetProps) {
  const directories = entries.filter(({ type }) => type === 'dir');
  const files = entries.filter(({ type }) => type !== 'dir');
  const [isRecursive, setIsRecursive] = useState(false);
  const [selectedName, setSelectedName] = useState<ModeName>('directoryMode');
  const [drafts, setDrafts] = useState(() => ({
    fileMode: createDraft(files, DEFAULT_MODES.fileMode),
    directoryMode: createDraft(directories, DEFAULT_MODES.directoryMode),
  }));

  const usedNames: ModeName[] = [];
  if (directories.length > 0) usedNames.push('directoryMode');
  if (files.length > 0 || isRecursive) usedNames.push('fileMode');
  const modeName = usedNames.includes(selectedName) ? selectedName : usedNames[0];
  const isValid = usedNames.every((name) => validateMode(drafts[name].text) === undefined);
  const hasSpecialBits = entries.some(({ mode }) => mode?.length === 4);

  return (
    <>
      {entries.length === 1 ? (
        <EntrySummary entry={entries[0]} />
      ) : (
        <SheetHeading title={`Permissions of ${describeEntries(entries)}`} />
      )}
      {usedNames.length > 1 && (
        <SegmentedControl<ModeName>
          label="Kind of item"
          options={[
            { value: 'directoryMode', label: `Folders ${drafts.directoryMode.text}` },
            { value: 'fileMode', label: `Files ${drafts.fileMode.text}` },
          ]}
          value={modeName}
          onChange={setSelectedName}
        />
      )}
      <ModeEditor
        draft={drafts[modeName]}
        isDirectory={modeName === 'directoryMode'}
        onChange={(draft) => setDrafts({ ...drafts, [modeName]: draft })}
      />
      {directories.length > 0 && (
        <Card>
          <SwitchRow
            title="Apply to everything inside"
            isOn={isRecursive}
            onChange={setIsRecursive}
          />
        </Card>
      )}
      {hasSpecialBits && (
        <Text variant="metadata" color="textSecondary" isCentered>
          The setuid, setgid and sticky bits stay as they are.
        </Text>
      )}
      <Button
        label="Apply"
        isDisabled={!isValid}
        onPress={() =>
          onApply({
            fileMode: drafts.fileMode.mode,
            directoryMode: drafts.directoryMode.mode,
            isRecursive,
          })
        }
      />
    </>
  );
}
