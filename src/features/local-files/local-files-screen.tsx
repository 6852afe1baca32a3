import { getBaseName, getParentPath } from '@engine';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Folder from 'lucide-react-native/icons/folder';
import { useState } from 'react';

import { describeError } from '@/features/connections';
import { FileList, ListHeader, PathBar, SelectionBar, useFileList } from '@/features/file-list';
import { useLocalEntries, type LocalEntry } from '@/features/local-library';
import {
  SidebarButton,
  useNavigator,
  useReturnToLocalDirectory,
  useWorkspaceState,
} from '@/features/navigation';
import { BackButton, getFileCategory, Screen, SkeletonRows, StateView } from '@/ui';

import { useRunAction } from './action-context';
import { isZipArchive, unzipArchive } from './archive-actions';
import { EmptyDirectory } from './empty-directory';
import { ROOT_LABEL } from './entry-actions';
import { useAddActions } from './use-add-actions';
import { useCloudStatus } from './use-cloud-status';
import { useEntryMenus } from './use-entry-menus';

/** Returns the list name of the file that the tablet's document pane shows. */
function useActiveName(directory: string): string | undefined {
  const file = useWorkspaceState((state) => state.viewerRequest?.file ?? state.editorFile);
  const isHere = file?.kind === 'local' && getParentPath(file.path) === directory;
  return isHere ? getBaseName(file.path) : undefined;
}

/** `path` is relative to the Local Files directory. A search covers its subdirectories. */
export function LocalFilesScreen({ path }: { path: string }) {
  const navigator = useNavigator();
  const runAction = useRunAction(path);
  const returnToDirectory = useReturnToLocalDirectory();
  const filter = useState<string | null>(null);
  const query = useLocalEntries(path, Boolean(filter[0]));
  const list = useFileList(query.data, filter);
  const addActions = useAddActions(path, () => list.selectEntries([]));
  const menus = useEntryMenus(path, openEntry);
  const getStatus = useCloudStatus();
  const activeName = useActiveName(path);

  function getImageNames(directory: string) {
    return list.visibleEntries
      .filter((it) => it.type === 'file' && getParentPath(it.path) === directory)
      .map((it) => getBaseName(it.path))
      .filter((name) => getFileCategory(name) === 'image');
  }

  function openEntry(entry: LocalEntry) {
    if (entry.type === 'dir') return navigator.openLocalDirectory(entry.path);
    if (isZipArchive(entry)) return runAction(unzipArchive, entry);
    const imageNames = entry.thumbnailUri ? getImageNames(getParentPath(entry.path)) : undefined;
    navigator.openFile({ file: { kind: 'local', path: entry.path }, size: entry.size, imageNames });
  }

  function renderContent() {
    if (query.error) {
      const actions = [{ label: 'Retry', onPress: () => void query.refetch() }];
      const description = describeError(query.error);
      return <StateView icon={CircleAlert} color="danger" {...description} actions={actions} />;
    }
    if (!query.data) return <SkeletonRows label="Loading files" />;
    return (
      <FileList
        list={list}
        emptyState={<EmptyDirectory actions={addActions} />}
        activeName={activeName}
        onOpen={openEntry}
        onShowActions={menus.showEntryMenu}
        onRefresh={() => query.refetch()}
        getThumbnailUri={(entry) => entry.thumbnailUri}
        getStatus={getStatus}
      />
    );
  }

  return (
    <Screen color="surface">
      <ListHeader
        list={list}
        title={getBaseName(path) || ROOT_LABEL}
        left={path === '' ? <SidebarButton /> : <BackButton onPress={() => navigator.goBack()} />}
        onAdd={addActions.showMenu}
      />
      <PathBar path={path} rootIcon={Folder} rootLabel={ROOT_LABEL} onSelect={returnToDirectory} />
      {renderContent()}
      <SelectionBar list={list} actions={menus.selectionActions} />
    </Screen>
  );
}
