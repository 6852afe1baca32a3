// The rules for one path. Every doubt is resolved by keeping the file.
import type { CloudFile } from '@modules/icloud';

import { syncRecordsTable, type SyncRecord } from '@/store/schema/cloud-sync';
import type { CloudState } from '@/store/schema/local-files';

import {
  deleteCloudFile,
  deleteLocalFile,
  keepConflictCopy,
  keepConflictVersions,
  replaceLocalFile,
  saveRecord,
  uploadFile,
  withCloudCopy,
} from './file-operations';
import { FILES_PREFIX, getMarkerPath, type SyncContext } from './sync-context';

/** Time for a deletion marker to arrive, after which a missing file is uploaded again. */
export const MISSING_FILE_TIMEOUT_MS = 60 * 60 * 1000;

export interface FileStates {
  path: string;
  /** Undefined when there is no local file. */
  localVersion: string | undefined;
  cloudFile: CloudFile | undefined;
  record: SyncRecord | undefined;
  markerPaths: Set<string>;
}

/** The local file's new state, or undefined when no local file remains. */
type SyncResult = Promise<CloudState | undefined>;

async function syncLocalOnlyFile(
  context: SyncContext,
  states: FileStates,
  localVersion: string,
): SyncResult {
  const { path, record, markerPaths } = states;
  if (record?.localVersion === localVersion) {
    if (markerPaths.has(getMarkerPath(path, record.contentHash))) {
      await deleteLocalFile(context, record);
      return undefined;
    }
    const missingSince = record.missingSince ?? Date.now();
    if (Date.now() - missingSince < MISSING_FILE_TIMEOUT_MS) {
      context.store.updateRow(syncRecordsTable, path, { missingSince });
      return 'none';
    }
  }
  await uploadFile(context, path, { localVersion, cloudVersion: null }, markerPaths);
  return 'uploading';
}

async function syncCloudOnlyFile(
  context: SyncContext,
  states: FileStates,
  cloudFile: CloudFile,
): SyncResult {
  const { path, record, markerPaths } = states;
  if (record?.cloudVersion === cloudFile.version) {
    await deleteCloudFile(context, record, markerPaths);
    return undefined;
  }
  await withCloudCopy(context, path, (copy) => replaceLocalFile(context, path, copy, null));
  return 'synced';
}

/** Compares contents, since a version also changes when a file is only touched. */
function mergeCloudChange(
  context: SyncContext,
  states: FileStates,
  localVersion: string,
): SyncResult {
  const { path, record, markerPaths } = states;
  return withCloudCopy(context, path, async (copy) => {
    const localHash = await context.fileSystem.hashFile(context.library.getAbsolutePath(path));
    if (localHash === copy.contentHash) {
      saveRecord(context, { ...copy, id: path, localVersion });
      return 'synced';
    }
    if (localHash === record?.contentHash) {
      await replaceLocalFile(context, path, copy, localVersion);
      return 'synced';
    }
    if (copy.contentHash !== record?.contentHash) await keepConflictCopy(context, path, copy);
    // If the upload fails, the next pass must see only a local change and make no second copy.
    saveRecord(context, { ...copy, id: path, localVersion: '' });
    await uploadFile(context, path, { localVersion, cloudVersion: copy.cloudVersion }, markerPaths);
    return 'uploading';
  });
}

export async function syncFile(context: SyncContext, states: FileStates): SyncResult {
  const { path, localVersion, cloudFile, record, markerPaths } = states;
  if (!cloudFile) {
    if (localVersion !== undefined) return syncLocalOnlyFile(context, states, localVersion);
    context.store.deleteRow(syncRecordsTable, path);
    return undefined;
  }

  const isLocalUnchanged = localVersion === record?.localVersion;
  if (!cloudFile.isDownloaded) {
    await context.cloud.requestDownload(FILES_PREFIX + path);
    if (localVersion === undefined) return undefined;
    return isLocalUnchanged ? 'synced' : 'none';
  }

  if (cloudFile.hasConflict) await keepConflictVersions(context, path);
  if (localVersion === undefined) return syncCloudOnlyFile(context, states, cloudFile);
  if (cloudFile.version !== record?.cloudVersion)
    return mergeCloudChange(context, states, localVersion);
  if (!isLocalUnchanged) {
    await uploadFile(context, path, { localVersion, cloudVersion: cloudFile.version }, markerPaths);
    return 'uploading';
  }
  if (record.missingSince !== null) saveRecord(context, record);
  return cloudFile.isUploaded ? 'synced' : 'uploading';
}
