import { isWithinDirectory } from '@engine';
import { FlashList } from '@shopify/flash-list';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Folder from 'lucide-react-native/icons/folder';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { describeError } from '@/features/connections';
import { Breadcrumb, describeEntry } from '@/features/file-list';
import { useLocalEntries, type LocalEntry } from '@/features/local-library';
import {
  Button,
  CheckIndicator,
  createStyles,
  FileSummary,
  formatCount,
  Header,
  Icon,
  radii,
  SCREEN_MARGIN,
  Separator,
  SkeletonRows,
  StateView,
  TextButton,
  Touchable,
  type Dialogs,
} from '@/ui';

const CHECKBOX_WIDTH = 52;
const TEXT_INSET = CHECKBOX_WIDTH + 50;

interface PickerRowProps {
  entry: LocalEntry;
  isChecked: boolean;
  onToggle: () => void;
  onOpen: () => void;
}

/** A file's row is one checkbox. A directory's row has a checkbox, and opens it otherwise. */
function PickerRow({ entry, isChecked, onToggle, onOpen }: PickerRowProps) {
  const styles = useStyles();
  const isDirectory = entry.type === 'dir';
  const summary = (
    <View style={styles.fill}>
      <FileSummary
        name={entry.name}
        details={describeEntry(entry)}
        isDirectory={isDirectory}
        thumbnailUri={entry.thumbnailUri}
      />
    </View>
  );
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        label={entry.name}
        aria-checked={isChecked}
        feedback="highlight"
        onPress={onToggle}
        style={isDirectory ? styles.checkboxTarget : styles.wideTarget}
      >
        <View style={styles.checkbox}>
          <CheckIndicator isRound isChecked={isChecked} />
        </View>
        {!isDirectory && summary}
      </Touchable>
      {isDirectory && (
        <Touchable
          label={`Open ${entry.name}`}
          feedback="highlight"
          onPress={onOpen}
          style={styles.wideTarget}
        >
          {summary}
          <Icon icon={ChevronRight} color="textSecondary" size={18} />
        </Touchable>
      )}
    </View>
  );
}

function RowSeparator() {
  return <Separator inset={TEXT_INSET} />;
}

/** Directories come first, then the newest files, which are the likeliest to be uploaded. */
function compareEntries(left: LocalEntry, right: LocalEntry): number {
  if (left.type !== right.type) return left.type === 'dir' ? -1 : 1;
  return right.modifiedAt - left.modifiedAt;
}

/** Drops the entries that a selected directory already contains. */
function getTopEntries(selection: Map<string, LocalEntry>): LocalEntry[] {
  const entries = [...selection.values()];
  const directories = entries.filter(({ type }) => type === 'dir');
  return entries.filter(
    (entry) => !directories.some((it) => it !== entry && isWithinDirectory(entry.path, it.path)),
  );
}

function LocalPicker({ onClose }: { onClose: (entries?: LocalEntry[]) => void }) {
  const styles = useStyles();
  const [directory, setDirectory] = useState('');
  const [selection, setSelection] = useState(new Map<string, LocalEntry>());
  const { data, error, refetch } = useLocalEntries(directory);
  const entries = useMemo(() => [...(data ?? [])].sort(compareEntries), [data]);
  const selectedEntries = getTopEntries(selection);
  const isAllSelected = entries.length > 0 && entries.every(({ path }) => selection.has(path));

  function setSelected(changedEntries: LocalEntry[], isSelected: boolean) {
    const newSelection = new Map(selection);
    for (const entry of changedEntries) {
      if (isSelected) newSelection.set(entry.path, entry);
      else newSelection.delete(entry.path);
    }
    setSelection(newSelection);
  }

  function renderEntries() {
    if (error) {
      const actions = [{ label: 'Retry', onPress: () => void refetch() }];
      return (
        <StateView icon={CircleAlert} color="danger" {...describeError(error)} actions={actions} />
      );
    }
    if (!data) return <SkeletonRows label="Loading files" />;
    if (entries.length === 0) {
      return (
        <StateView
          icon={FolderOpen}
          title="No files here"
          message="Import or download files in Local Files first."
        />
      );
    }
    return (
      <FlashList
        key={directory}
        data={entries}
        extraData={selection}
        keyExtractor={({ path }) => path}
        ItemSeparatorComponent={RowSeparator}
        renderItem={({ item }) => (
          <PickerRow
            entry={item}
            isChecked={selection.has(item.path)}
            onToggle={() => setSelected([item], !selection.has(item.path))}
            onOpen={() => setDirectory(item.path)}
          />
        )}
      />
    );
  }

  return (
    <>
      <Header
        title="Choose files"
        left={<TextButton label="Cancel" onPress={onClose} />}
        right={
          <TextButton
            label={isAllSelected ? 'Select none' : 'Select all'}
            isDisabled={entries.length === 0}
            onPress={() => setSelected(entries, !isAllSelected)}
          />
        }
      />
      <View>
        <Breadcrumb
          path={directory}
          rootIcon={Folder}
          rootLabel="Local Files"
          onSelect={setDirectory}
        />
      </View>
      <View style={styles.list}>{renderEntries()}</View>
      <Button
        label={selection.size === 0 ? 'Add' : `Add ${formatCount(selectedEntries.length, 'item')}`}
        isDisabled={selection.size === 0}
        onPress={() => onClose(selectedEntries)}
        style={styles.confirmButton}
      />
    </>
  );
}

/** Resolves with the chosen files and directories, or with undefined when the user cancels. */
export function pickLocalEntries(dialogs: Dialogs): Promise<LocalEntry[] | undefined> {
  return dialogs.showSheet<LocalEntry[]>({ label: 'Choose files', isTall: true }, (close) => (
    <LocalPicker onClose={close} />
  ));
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  list: {
    flex: 1,
    marginHorizontal: SCREEN_MARGIN,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  row: { minHeight: 60, flexDirection: 'row' },
  checkboxTarget: { justifyContent: 'center' },
  wideTarget: {
    flex: 1,
    paddingVertical: 8,
    paddingRight: 12,
    flexDirection: 'row',
    alignItems: 'center',
  },
  checkbox: { width: CHECKBOX_WIDTH, alignItems: 'center' },
  confirmButton: { margin: SCREEN_MARGIN },
}));
