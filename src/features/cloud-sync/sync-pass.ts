import { listLocalEntries, type LocalEntry } from '@/features/local-library';
import { syncRecordsTable } from '@/store/schema/cloud-sync';
import { localFilesTable, type CloudState } from '@/store/schema/local-files';

import { isConflictCopy } from './file-operations';
import { FILES_PREFIX, getLocalVersion, type SyncContext } from './sync-context';
import { syncFile } from './sync-file';

export interface PassResult {
  /** Files that iCloud is still uploading or downloading. */
  pendingCount: number;
  failedCount: number;
}

/** Foundation decomposes names, so both sides are compared in NFC. */
async function listLocalFiles(context: SyncContext): Promise<Map<string, LocalEntry>> {
  const entries = await listLocalEntries(context, '', true);
  const files = entries.filter(({ type }) => type === 'file');
  return new Map(files.map((file) => [file.path.normalize('NFC'), file]));
}

function setCloudState({ library }: SyncContext, path: string, cloudState: CloudState) {
  if (library.getMetadata(path).cloudState !== cloudState)
    library.updateMetadata(path, { cloudState });
}

/** Brings both sides into agreement as far as iCloud allows now. Rejects when it is unreachable. */
export async function runSyncPass(context: SyncContext, signal: AbortSignal): Promise<PassResult> {
  const { cloud, store } = context;
  const containerFiles = (await cloud.listFiles()).map((file) => ({
    ...file,
    path: file.path.normalize('NFC'),
  }));
  const mirroredFiles = containerFiles.filter(({ path }) => path.startsWith(FILES_PREFIX));
  const cloudFiles = new Map(
    mirroredFiles.map((file) => [file.path.slice(FILES_PREFIX.length), file]),
  );
  const markerPaths = new Set(containerFiles.map(({ path }) => path));
  const localFiles = await listLocalFiles(context);

  // Known paths come first, so that a deletion frees its name before a new file needs it.
  const knownPaths = store.getRows(syncRecordsTable).map(({ id }) => id);
  const result = { pendingCount: 0, failedCount: 0 };
  for (const path of new Set([...knownPaths, ...localFiles.keys(), ...cloudFiles.keys()])) {
    if (signal.aborted) break;
    const localFile = localFiles.get(path);
    const cloudFile = cloudFiles.get(path);
    const cloudState = await syncFile(context, {
      path,
      localVersion: localFile && getLocalVersion(localFile),
      cloudFile,
      record: store.getRow(syncRecordsTable, path),
      markerPaths,
    }).catch(() => {
      result.failedCount += 1;
      return localFile && ('none' as const);
    });
    if (cloudState === 'uploading' || cloudFile?.isDownloaded === false) result.pendingCount += 1;
    if (cloudState)
      setCloudState(
        context,
        localFile?.path ?? path,
        isConflictCopy(path) ? 'conflict' : cloudState,
      );
  }
  return result;
}

/** While iCloud is unreachable, only a file that it already holds keeps its state. */
export async function markUnsyncedFiles(context: SyncContext): Promise<void> {
  for (const [path, file] of await listLocalFiles(context)) {
    const isChanged =
      context.store.getRow(syncRecordsTable, path)?.localVersion !== getLocalVersion(file);
    const { cloudState } = context.library.getMetadata(file.path);
    if (cloudState === 'uploading' || (cloudState === 'synced' && isChanged))
      setCloudState(context, file.path, 'none');
  }
}

/** Without records, no later pass can take an absent file for a deletion. */
export function forgetSyncState(context: SyncContext): void {
  const { store } = context;
  store.runTransaction(() => {
    for (const { id } of store.getRows(syncRecordsTable)) store.deleteRow(syncRecordsTable, id);
    for (const { id } of store.getRows(localFilesTable)) setCloudState(context, id, 'none');
  });
}
