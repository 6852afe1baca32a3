import { getBaseName, getParentPath, type RemoteEntry } from '@engine';
import { useIsFocused } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import FolderInput from 'lucide-react-native/icons/folder-input';
import KeyRound from 'lucide-react-native/icons/key-round';
import Server from 'lucide-react-native/icons/server';
import ServerOff from 'lucide-react-native/icons/server-off';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect } from 'react';

import { ConnectionErrorView, SiteSubtitle } from '@/features/connections';
import { FileList, ListHeader, PathBar, SelectionBar, useFileList } from '@/features/file-list';
import {
  SidebarButton,
  useNavigator,
  useWorkspace,
  useWorkspaceState,
  type RemoteLocation,
} from '@/features/navigation';
import { useRow } from '@/store';
import { bookmarksTable, type Bookmark } from '@/store/schema/bookmarks';
import { BackButton, Screen, StateView, useBackButton, useIsTablet } from '@/ui';

import { useDirectoryMenu } from './actions/use-directory-menu';
import { useEntryMenu } from './actions/use-entry-menu';
import { useEntryOperations } from './actions/use-entry-operations';
import { useOpenEntry } from './actions/use-open-entry';
import { EmptyState, ListingBanner, LoadingState, OfflineState } from './listing-states';
import { useRemoteListing } from './listings/use-remote-listing';
import { useDirectoryNavigation } from './use-directory-navigation';

const NO_ENTRIES: RemoteEntry[] = [];

/** Returns the name of the entry in `directory` that the tablet's document pane shows. */
function useActiveName(bookmarkId: string, directory: string): string | undefined {
  const isTablet = useIsTablet();
  return useWorkspaceState(({ viewerRequest, editorRequest, editorFile }) => {
    const file = viewerRequest?.file ?? (editorRequest && editorFile);
    if (!isTablet || file?.kind !== 'remote' || file.bookmarkId !== bookmarkId) return undefined;
    return getParentPath(file.path) === directory ? getBaseName(file.path) : undefined;
  });
}

function useActiveBookmark(bookmarkId: string, isFocused: boolean) {
  const workspace = useWorkspace();
  useEffect(() => {
    if (!isFocused) return;
    workspace.setState({ activeBookmarkId: bookmarkId });
    return () => workspace.setState({ activeBookmarkId: null });
  }, [workspace, bookmarkId, isFocused]);
}

function DirectoryScreen({
  bookmark,
  requestedPath,
}: {
  bookmark: Bookmark;
  requestedPath?: string;
}) {
  const bookmarkId = bookmark.id;
  const isFocused = useIsFocused();
  const isTablet = useIsTablet();
  const remote = useRemoteListing(bookmark, requestedPath, isFocused);
  const { listing, isOffline: isReadOnly, canChangeMode, refreshListing } = remote;
  const error = isReadOnly ? null : remote.error;
  // Nothing that uses the path is reachable before it is known.
  const path = remote.path ?? '/';
  const entries = listing?.entries ?? NO_ENTRIES;

  const list = useFileList(entries);
  const { goToDirectory, goUp } = useDirectoryNavigation(bookmark, remote.path);
  const operations = useEntryOperations(bookmark, path, entries);
  const openEntry = useOpenEntry(bookmarkId, list.visibleEntries);
  const activeName = useActiveName(bookmarkId, path);
  const menuOptions = { bookmark, operations, isReadOnly };
  const showEntryMenu = useEntryMenu({
    ...menuOptions,
    canChangeMode,
    onOpen: openEntry,
    onSelect: list.toggleEntry,
  });
  const showDirectoryMenu = useDirectoryMenu({
    ...menuOptions,
    path,
    onGoToDirectory: goToDirectory,
    onSelect: () => list.selectEntries([]),
    onRefresh: () => void refreshListing(),
  });
  useActiveBookmark(bookmarkId, isFocused);
  useBackButton(isFocused && list.selectedNames === null && list.filterText === null, goUp);

  function renderContent() {
    if (error)
      return (
        <ConnectionErrorView
          bookmarkId={bookmarkId}
          error={error}
          onRetry={() => void refreshListing()}
        />
      );
    if (!listing && isReadOnly) return <OfflineState />;
    if (!listing) return <LoadingState host={remote.isConnecting ? bookmark.host : undefined} />;
    return (
      <>
        <ListingBanner bookmarkId={bookmarkId} listing={listing} isOffline={isReadOnly} />
        <FileList
          list={list}
          activeName={activeName}
          emptyState={
            <EmptyState
              bookmarkId={bookmarkId}
              path={path}
              isReadOnly={isReadOnly}
              onCreateFile={operations.createFile}
            />
          }
          onOpen={openEntry}
          onShowActions={showEntryMenu}
          onRefresh={refreshListing}
        />
      </>
    );
  }

  const isSiteRoot = requestedPath === undefined;
  const isDisabled = isReadOnly || error !== null;
  const hasOnlyLinks = list.selectedEntries.every(({ type }) => type === 'link');
  return (
    <Screen color="surface">
      <ListHeader
        list={list}
        title={remote.path === null ? bookmark.name : getBaseName(path) || path}
        subtitle={remote.path !== null && <SiteSubtitle bookmark={bookmark} />}
        left={
          <>
            <SidebarButton />
            {!(isTablet && isSiteRoot) && <BackButton onPress={goUp} />}
          </>
        }
        hasActions={listing !== undefined && !error}
        onAdd={showDirectoryMenu}
      />
      {remote.path !== null && (
        <PathBar
          path={path}
          rootIcon={Server}
          rootLabel="the top folder"
          onSelect={goToDirectory}
        />
      )}
      {renderContent()}
      <SelectionBar
        list={list}
        actions={[
          { label: 'Download', icon: Download, isDisabled, onPress: operations.downloadEntries },
          { label: 'Move', icon: FolderInput, isDisabled, onPress: operations.moveEntries },
          canChangeMode && {
            label: 'Permissions',
            icon: KeyRound,
            isDisabled: isDisabled || hasOnlyLinks,
            onPress: operations.changeModes,
          },
          {
            label: 'Delete',
            icon: Trash,
            isDestructive: true,
            isDisabled,
            onPress: operations.deleteEntries,
          },
        ]}
      />
    </Screen>
  );
}

export function RemoteBrowserScreen({ bookmarkId, path }: RemoteLocation) {
  const bookmark = useRow(bookmarksTable, bookmarkId);
  const navigator = useNavigator();
  if (bookmark)
    return <DirectoryScreen key={bookmarkId} bookmark={bookmark} requestedPath={path} />;
  return (
    <Screen color="surface">
      <StateView
        icon={ServerOff}
        title="Site not found"
        message="This site was deleted."
        actions={[{ label: 'Go back', onPress: () => navigator.goBack() }]}
      />
    </Screen>
  );
}
