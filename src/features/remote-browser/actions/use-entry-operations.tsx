import {
  getBaseName,
  hasErrorCode,
  joinPath,
  type OperationOptions,
  type RemoteEntry,
  type RemoteSession,
} from '@engine';
import { useQueryClient } from '@tanstack/react-query';

import { useConnections, useErrorToast } from '@/features/connections';
import {
  confirmDeletion,
  describeEntries,
  promptCollisions,
  promptName,
  runWithProgress,
} from '@/features/file-list';
import { useNavigator } from '@/features/navigation';
import { useTransferActions } from '@/features/transfers';
import { usePlatform } from '@/platform';
import type { Bookmark } from '@/store/schema/bookmarks';
import { showToast, useDialogs } from '@/ui';

import { getCapabilitiesKey } from '../listings/listing-keys';
import { keepSpecialBits } from '../permissions/mode';
import { PermissionsSheet, type ModeChange } from '../permissions/permissions-sheet';
import { useRemoteDirectoryPicker } from '../use-remote-directory-picker';
import { createEmptyFile, duplicateEntry } from './remote-writes';
import { useBulkChange } from './use-bulk-change';

/** Each operation asks what it needs, reports its own failure, and never rejects. */
export interface EntryOperations {
  createDirectory: () => void;
  createFile: () => void;
  renameEntry: (entry: RemoteEntry) => void;
  duplicateEntry: (entry: RemoteEntry) => void;
  downloadEntries: (entries: RemoteEntry[]) => void;
  moveEntries: (entries: RemoteEntry[]) => void;
  deleteEntries: (entries: RemoteEntry[]) => void;
  changeModes: (entries: RemoteEntry[]) => void;
}

function toNamedItem(entry: RemoteEntry) {
  return { name: entry.name, isDirectory: entry.type === 'dir', entry };
}

/** `siblings` are the listed entries of `directory`. */
export function useEntryOperations(
  bookmark: Bookmark,
  directory: string,
  siblings: RemoteEntry[],
): EntryOperations {
  const bookmarkId = bookmark.id;
  const { fileSystem } = usePlatform();
  const dialogs = useDialogs();
  const navigator = useNavigator();
  const queryClient = useQueryClient();
  const connections = useConnections();
  const transfers = useTransferActions();
  const showError = useErrorToast();
  const pickRemoteDirectory = useRemoteDirectoryPicker();
  const runBulkChange = useBulkChange(bookmarkId, directory);

  const getSession = () => connections.getSession(bookmarkId);
  const getDirectoryName = (path: string) => getBaseName(path) || bookmark.name;

  /** Runs a write with progress, then refreshes the directory whatever the outcome. */
  async function runWrite<Result>(
    title: string,
    write: (session: RemoteSession, options: OperationOptions) => Promise<Result>,
  ) {
    try {
      return await runWithProgress(dialogs, title, async (options) =>
        write(await getSession(), options),
      );
    } finally {
      connections.notifyRemoteChange(bookmarkId, directory);
    }
  }

  async function changePath(
    session: RemoteSession,
    sourcePath: string,
    targetPath: string,
    canReplace: boolean,
  ) {
    await session.renameEntry(sourcePath, targetPath, { canReplace });
    connections.notifyRemoteMove({ bookmarkId, sourcePath, targetPath });
  }

  async function promptNewPath(title: string) {
    const isNameTaken = (name: string) => siblings.some((entry) => entry.name === name);
    const name = await promptName(dialogs, { title, confirmLabel: 'Create', isNameTaken });
    return name === undefined ? undefined : joinPath(directory, name);
  }

  async function createDirectory() {
    const path = await promptNewPath('New folder');
    if (path === undefined) return;
    await (await getSession()).createDirectory(path);
    connections.notifyRemoteChange(bookmarkId, directory);
  }

  async function createFile() {
    const path = await promptNewPath('New file');
    if (path === undefined) return;
    await runWrite(`Creating “${getBaseName(path)}”`, (session, { signal }) =>
      createEmptyFile(session, fileSystem, path, signal),
    );
    navigator.openEditor({ kind: 'remote', bookmarkId, path });
  }

  async function renameEntry(entry: RemoteEntry) {
    const name = await promptName(dialogs, {
      title: 'Rename',
      confirmLabel: 'Rename',
      initialName: entry.name,
      isRename: true,
    });
    if (name === undefined) return;
    const resolutions = await promptCollisions(dialogs, {
      items: [{ ...toNamedItem(entry), name }],
      existingItems: siblings.map(toNamedItem),
      directoryName: getDirectoryName(directory),
      isRemote: true,
    });
    if (!resolutions?.length) return;
    const [{ targetName, isReplacing }] = resolutions;
    const path = joinPath(directory, targetName);
    await runBulkChange({
      entries: [entry],
      verb: 'Renaming',
      predictEntry: () => ({ ...entry, name: targetName, path }),
      changeEntry: (session) => changePath(session, entry.path, path, isReplacing),
    });
    connections.notifyRemoteChange(bookmarkId, path);
  }

  async function copyEntry(entry: RemoteEntry) {
    const name = await runWrite(`Duplicating ${describeEntries([entry])}`, (session, options) =>
      duplicateEntry(session, fileSystem, entry, options),
    );
    showToast({ tone: 'success', title: `Created ${name}` });
  }

  async function moveEntries(entries: RemoteEntry[]) {
    const targetDirectory = await pickRemoteDirectory({
      bookmarkId,
      title: `Move ${describeEntries(entries)}`,
      confirmLabel: 'Move here',
      initialPath: directory,
      unselectablePath: directory,
      excludedPaths: entries.map(({ path }) => path),
    });
    if (targetDirectory === undefined) return;
    const targetListing = await (await getSession()).listDirectory(targetDirectory);
    const resolutions = await promptCollisions(dialogs, {
      items: entries.map(toNamedItem),
      existingItems: targetListing.entries.map(toNamedItem),
      directoryName: getDirectoryName(targetDirectory),
      isRemote: true,
    });
    if (!resolutions?.length) return;

    const resolutionsByEntry = new Map(
      resolutions.map((resolution) => [resolution.item.entry, resolution]),
    );
    const movedEntries = [...resolutionsByEntry.keys()];
    await runBulkChange({
      entries: movedEntries,
      verb: 'Moving',
      predictEntry: () => null,
      changeEntry(session, entry) {
        const { targetName, isReplacing } = resolutionsByEntry.get(entry)!;
        return changePath(session, entry.path, joinPath(targetDirectory, targetName), isReplacing);
      },
    }).finally(() => connections.notifyRemoteChange(bookmarkId, targetDirectory));
    showToast({
      tone: 'success',
      title: `Moved ${describeEntries(movedEntries)} to ${getDirectoryName(targetDirectory)}`,
    });
  }

  async function deleteEntries(entries: RemoteEntry[]) {
    if (!(await confirmDeletion(dialogs, entries, bookmark.name))) return;
    await runBulkChange({
      entries,
      verb: 'Deleting',
      isRecursive: true,
      predictEntry: () => null,
      changeEntry: (session, { path }, options) => session.deleteEntry(path, options),
    });
  }

  async function changeModes(selectedEntries: RemoteEntry[]) {
    // Changing a link's mode would change its target, which may lie anywhere.
    const entries = selectedEntries.filter(({ type }) => type !== 'link');
    const change = await dialogs.showSheet<ModeChange>({ label: 'Permissions' }, (close) => (
      <PermissionsSheet entries={entries} onApply={close} />
    ));
    if (!change) return;
    const { isRecursive, ...modes } = change;
    const getMode = ({ type }: RemoteEntry) =>
      type === 'dir' ? modes.directoryMode : modes.fileMode;
    await runBulkChange({
      entries,
      verb: 'Changing',
      isRecursive,
      predictEntry: (entry) => ({ ...entry, mode: keepSpecialBits(entry.mode, getMode(entry)) }),
      changeEntry: (session, entry, options) =>
        isRecursive && entry.type === 'dir'
          ? session.changeModeRecursively(entry.path, modes, options)
          : session.changeMode(entry.path, getMode(entry)),
    }).finally(
      () => void queryClient.invalidateQueries({ queryKey: getCapabilitiesKey(bookmarkId) }),
    );
  }

  function reportFailure(operation: Promise<void>) {
    operation.catch((error: unknown) => {
      if (!hasErrorCode(error, 'cancelled')) showError(error, bookmarkId);
    });
  }

  return {
    createDirectory: () => reportFailure(createDirectory()),
    createFile: () => reportFailure(createFile()),
    renameEntry: (entry) => reportFailure(renameEntry(entry)),
    duplicateEntry: (entry) => reportFailure(copyEntry(entry)),
    downloadEntries: (entries) =>
      reportFailure(transfers.downloadEntries({ bookmarkId, entries, localDirectory: '' })),
    moveEntries: (entries) => reportFailure(moveEntries(entries)),
    deleteEntries: (entries) => reportFailure(deleteEntries(entries)),
    changeModes: (entries) => reportFailure(changeModes(entries)),
  };
}
