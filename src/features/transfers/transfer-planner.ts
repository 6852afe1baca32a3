// Turns the user's requests into queue rows, with every name collision settled first.

import { getBaseName, getParentPath, isWithinDirectory, joinPath, type RemoteEntry } from '@engine';
import { convertToLocalName } from '@engine/session/name-codec';

import type { promptCollisions } from '@/features/file-list';
import { getCollisionKey } from '@/features/local-library';
import { createId } from '@/store';
import { bookmarksTable } from '@/store/schema/bookmarks';
import { transfersTable, type Transfer } from '@/store/schema/transfers';

import { getDownloadName, normalizeDownloadUrl } from './download-url';
import type { JobDependencies } from './jobs/job';
import { WORK_ROOT } from './jobs/work-directory';
import {
  createTransfer,
  getTargetBookmarkId,
  getTargetPath,
  getTransferName,
  isActive,
} from './queue/transfer';
import type { TransferQueue } from './queue/transfer-queue';

const LOCAL_ROOTS = ['localFiles', 'privateData', 'cache'] as const;

export interface UploadSource {
  name: string;
  /** Absolute. */
  localPath: string;
  isDirectory: boolean;
  /** The queue takes the file over, and deletes it when it is no longer needed. */
  isTemporary?: boolean;
  resizeMaxPx?: number | null;
}

/** Each method resolves once the transfers are queued, or the user has cancelled. */
export interface TransferActions {
  uploadEntries(request: {
    bookmarkId: string;
    remoteDirectory: string;
    sources: UploadSource[];
  }): Promise<void>;
  /** `localDirectory` is relative to Local Files. */
  downloadEntries(request: {
    bookmarkId: string;
    entries: RemoteEntry[];
    localDirectory: string;
  }): Promise<void>;
  downloadUrl(request: { url: string; localDirectory: string }): void;
}

export interface TransferPlanner extends TransferActions {
  /** Asks again about a name that was taken after its upload had been queued. */
  retryTransfers(transfers: Transfer[]): Promise<void>;
}

type NamedItem = { name: string; isDirectory: boolean };

export interface PlannerDependencies extends Omit<JobDependencies, 'urlDownloader'> {
  queue: TransferQueue;
  connections: JobDependencies['connections'] & { forgetRefusal(bookmarkId: string): void };
  askAboutCollisions: <Item extends NamedItem>(
    options: Parameters<typeof promptCollisions<Item>>[1],
  ) => ReturnType<typeof promptCollisions<Item>>;
}

export function createTransferPlanner(dependencies: PlannerDependencies): TransferPlanner {
  const { store, fileSystem, library, connections, queue, askAboutCollisions } = dependencies;

  /** The targets of unfinished transfers count as existing. `bookmarkId` is null for Local Files. */
  function getQueuedItems(bookmarkId: string | null, directory: string): NamedItem[] {
    return store
      .getRows(transfersTable)
      .filter((transfer) => isActive(transfer) && transfer.direction !== 'url')
      .filter((transfer) => getTargetBookmarkId(transfer) === bookmarkId)
      .filter((transfer) => getParentPath(getTargetPath(transfer)) === directory)
      .map((transfer) => ({ name: getTransferName(transfer), isDirectory: transfer.isDirectory }));
  }

  async function listRemoteItems(bookmarkId: string, directory: string): Promise<NamedItem[]> {
    try {
      const { entries } = await (await connections.getSession(bookmarkId)).listDirectory(directory);
      return entries.map(({ name, type }) => ({ name, isDirectory: type === 'dir' }));
    } catch {
      // Queueing anyway keeps a new photo. The upload checks its name and reports the error.
      return [];
    }
  }

  async function resolveRemoteNames<Item extends NamedItem>(
    bookmarkId: string,
    directory: string,
    items: Item[],
    unlistedItems: NamedItem[] = [],
  ) {
    const remoteItems = await listRemoteItems(bookmarkId, directory);
    return askAboutCollisions({
      items,
      existingItems: [...unlistedItems, ...remoteItems, ...getQueuedItems(bookmarkId, directory)],
      isRemote: true,
      getNameKey: (name) => name.normalize('NFC'),
      directoryName:
        getBaseName(directory) || (store.getRow(bookmarksTable, bookmarkId)?.name ?? '/'),
    });
  }

  async function takeSource(
    id: string,
    source: UploadSource,
  ): Promise<Pick<Transfer, 'localRoot' | 'localPath'>> {
    const { directories } = fileSystem;
    if (source.isTemporary) {
      const localPath = `${WORK_ROOT}/${id}/source/${getBaseName(source.localPath)}`;
      const absolutePath = joinPath(directories.privateData, localPath);
      await fileSystem.createDirectory(getParentPath(absolutePath));
      await fileSystem.renamePath(source.localPath, absolutePath);
      return { localRoot: 'privateData', localPath };
    }
    const localRoot = LOCAL_ROOTS.find((root) =>
      isWithinDirectory(source.localPath, directories[root]),
    );
    if (!localRoot)
      throw new Error(`localPath must be in an app directory, received ${source.localPath}`);
    return { localRoot, localPath: source.localPath.slice(directories[localRoot].length + 1) };
  }

  async function getSourceByteCount({ localPath, isDirectory }: UploadSource) {
    return isDirectory ? null : ((await fileSystem.getFileStatus(localPath))?.size ?? null);
  }

  /** A link is downloaded as its target. A broken one fails in the queue. */
  async function toDownloadItem(bookmarkId: string, entry: RemoteEntry) {
    const target =
      entry.type === 'link'
        ? await (await connections.getSession(bookmarkId)).getEntry(entry.path)
        : entry;
    return {
      name: convertToLocalName(entry.name),
      remotePath: entry.path,
      isDirectory: target?.type === 'dir',
      bytesTotal: target?.type === 'file' ? target.size : null,
    };
  }

  async function retryWithNewName(transfer: Transfer, bookmarkId: string) {
    const directory = getParentPath(transfer.remotePath);
    const item = { name: getTransferName(transfer), isDirectory: transfer.isDirectory };
    // A listing lacks the name when the server hides dotfiles or ignores case.
    const entry = await connections
      .getSession(bookmarkId)
      .then((session) => session.getEntry(transfer.remotePath))
      .catch(() => null);
    const unlistedItems = entry ? [{ name: item.name, isDirectory: entry.type === 'dir' }] : [];
    const resolutions = await resolveRemoteNames(bookmarkId, directory, [item], unlistedItems);
    if (!resolutions) return;
    if (resolutions.length === 0) return queue.removeTransfers([transfer.id]);
    const [{ targetName, isReplacing }] = resolutions;
    queue.retryTransfer(transfer.id, {
      remotePath: joinPath(directory, targetName),
      canReplace: isReplacing,
    });
  }

  return {
    async uploadEntries({ bookmarkId, remoteDirectory, sources }) {
      const items = sources.map((source) => ({ ...source, name: source.name.normalize('NFC') }));
      const resolutions = (await resolveRemoteNames(bookmarkId, remoteDirectory, items)) ?? [];
      const transfers = resolutions.map(async ({ item, targetName, isReplacing }) => {
        const id = createId();
        return createTransfer({
          id,
          bookmarkId,
          direction: 'up',
          remotePath: joinPath(remoteDirectory, targetName),
          bytesTotal: await getSourceByteCount(item),
          ...(await takeSource(id, item)),
          isDirectory: item.isDirectory,
          canReplace: isReplacing,
          resizeMaxPx: item.resizeMaxPx ?? null,
        });
      });
      queue.addTransfers(await Promise.all(transfers));
    },

    async downloadEntries({ bookmarkId, entries, localDirectory }) {
      const items = await Promise.all(entries.map((entry) => toDownloadItem(bookmarkId, entry)));
      const children = await fileSystem.listDirectory(library.getAbsolutePath(localDirectory));
      const localItems = children.map(({ name, kind }) => ({ name, isDirectory: kind === 'dir' }));
      const resolutions = await askAboutCollisions({
        items,
        existingItems: [...localItems, ...getQueuedItems(null, localDirectory)],
        getNameKey: getCollisionKey,
        directoryName: getBaseName(localDirectory) || 'Local Files',
      });
      const transfers = (resolutions ?? []).map(({ item, targetName, isReplacing }) =>
        createTransfer({
          id: createId(),
          bookmarkId,
          direction: 'down',
          remotePath: item.remotePath,
          localPath: joinPath(localDirectory, targetName),
          isDirectory: item.isDirectory,
          bytesTotal: item.bytesTotal,
          canReplace: isReplacing,
        }),
      );
      queue.addTransfers(transfers);
    },

    downloadUrl({ url, localDirectory }) {
      const remotePath = normalizeDownloadUrl(url);
      if (remotePath === null) throw new Error('url must be an HTTP or HTTPS address');
      const localPath = joinPath(localDirectory, getDownloadName(remotePath));
      queue.addTransfers([
        createTransfer({ id: createId(), direction: 'url', remotePath, localPath }),
      ]);
    },

    async retryTransfers(transfers) {
      for (const transfer of transfers) {
        const { id, bookmarkId, direction, error } = transfer;
        if (bookmarkId !== null) connections.forgetRefusal(bookmarkId);
        const isNameTaken = direction === 'up' && error?.code === 'already_exists';
        if (isNameTaken && bookmarkId !== null) await retryWithNewName(transfer, bookmarkId);
        else queue.retryTransfer(id);
      }
    },
  };
}
