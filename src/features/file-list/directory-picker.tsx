import { getBaseName, isWithinDirectory, joinPath } from '@engine';
import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useId, useState } from 'react';
import { View } from 'react-native';

import { describeError, useErrorToast } from '@/features/connections';
import {
  Button,
  createStyles,
  FileTile,
  Header,
  IconButton,
  radii,
  Row,
  SCREEN_MARGIN,
  Separator,
  SkeletonRows,
  StateView,
  TextButton,
  TILE_ROW_INSET,
  useDialogs,
  type Dialogs,
  type IconComponent,
} from '@/ui';

import { Breadcrumb } from './breadcrumb';
import type { ListEntry } from './list-entry';
import { promptName } from './prompt-name';
import { indexEntries } from './sort-entries';

interface DirectoryPickerOptions {
  title: string;
  confirmLabel: string;
  initialPath: string;
  rootIcon: IconComponent;
  rootLabel: string;
  listEntries: (path: string) => Promise<ListEntry[]>;
  createDirectory: (path: string) => Promise<void>;
  /** Directories that cannot be entered, such as those being moved. */
  excludedPaths?: string[];
  /** A directory that can be entered but not chosen, such as the source of a move. */
  unselectablePath?: string;
}

interface DirectoryPickerProps extends DirectoryPickerOptions {
  onClose: (path?: string) => void;
}

function RowSeparator() {
  return <Separator inset={TILE_ROW_INSET} />;
}

function DirectoryPicker(props: DirectoryPickerProps) {
  const { excludedPaths = [], onClose } = props;
  const styles = useStyles();
  const dialogs = useDialogs();
  const showError = useErrorToast();
  const [path, setPath] = useState(props.initialPath);
  const query = useQuery({
    queryKey: ['directory-picker', useId(), path],
    queryFn: async () => indexEntries(await props.listEntries(path)).map(({ entry }) => entry),
    gcTime: 0,
  });

  async function addDirectory() {
    const isNameTaken = (name: string) => !!query.data?.some((entry) => entry.name === name);
    const name = await promptName(dialogs, {
      title: 'New folder',
      confirmLabel: 'Create',
      isNameTaken,
    });
    if (name === undefined) return;
    await props.createDirectory(joinPath(path, name));
    setPath(joinPath(path, name));
  }

  function renderDirectories() {
    if (query.error) {
      const actions = [{ label: 'Retry', onPress: () => void query.refetch() }];
      return (
        <StateView
          icon={CircleAlert}
          color="danger"
          {...describeError(query.error)}
          actions={actions}
        />
      );
    }
    if (!query.data) return <SkeletonRows label="Loading folders" />;
    const directories = query.data.filter((entry) => entry.type === 'dir');
    if (directories.length === 0) {
      const message = `You can choose ${getBaseName(path) || props.rootLabel}, or make a folder in it.`;
      return <StateView icon={FolderOpen} title="No folders here" message={message} />;
    }
    return (
      <FlashList
        data={directories}
        keyExtractor={({ name }) => name}
        ItemSeparatorComponent={RowSeparator}
        renderItem={({ item: { name } }) => (
          <Row
            hasChevron
            title={name}
            leading={<FileTile name={name} isDirectory />}
            isDisabled={excludedPaths.some((it) => isWithinDirectory(joinPath(path, name), it))}
            onPress={() => setPath(joinPath(path, name))}
          />
        )}
      />
    );
  }

  return (
    <>
      <Header
        title={props.title}
        left={<TextButton label="Cancel" onPress={onClose} />}
        right={
          <IconButton
            icon={FolderPlus}
            label="New folder"
            isDisabled={!query.data}
            onPress={() => void addDirectory().catch(showError)}
          />
        }
      />
      <View>
        <Breadcrumb {...props} path={path} onSelect={setPath} />
      </View>
      <View style={styles.list}>{renderDirectories()}</View>
      <Button
        label={props.confirmLabel}
        isDisabled={!query.data || path === props.unselectablePath}
        onPress={() => onClose(path)}
        style={styles.confirmButton}
      />
    </>
  );
}

/** Resolves with the chosen directory, or with undefined when the user cancels. */
export function pickDirectory(
  dialogs: Dialogs,
  options: DirectoryPickerOptions,
): Promise<string | undefined> {
  return dialogs.showSheet<string>({ label: options.title, isTall: true }, (close) => (
    <DirectoryPicker {...options} onClose={close} />
  ));
}

const useStyles = createStyles((colors) => ({
  list: {
    flex: 1,
    marginHorizontal: SCREEN_MARGIN,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  confirmButton: { margin: SCREEN_MARGIN },
}));
