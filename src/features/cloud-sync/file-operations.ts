// The steps that change a file on one side. Each records the result only after it has succeeded.
import { getBaseName, getParentPath, joinPath, splitExtension } from '@engine';

import { syncRecordsTable, type SyncRecord } from '@/store/schema/cloud-sync';

import { FILES_PREFIX, getLocalVersion, getMarkerPath, type SyncContext } from './sync-context';

/** A private copy of a cloud file. */
export interface CloudCopy {
  temporaryPath: string;
  contentHash: string;
  cloudVersion: string;
}

export function isConflictCopy(path: string): boolean {
  return getBaseName(path).includes(' (conflict)');
}

function getConflictPath(path: string): string {
  const { stem, extension } = splitExtension(getBaseName(path));
  return joinPath(getParentPath(path), `${stem} (conflict)${extension}`);
}

export function saveRecord({ store }: SyncContext, record: Omit<SyncRecord, 'missingSince'>): void {
  const { id, contentHash, localVersion, cloudVersion } = record;
  store.setRow(syncRecordsTable, {
    id,
    contentHash,
    localVersion,
    cloudVersion,
    missingSince: null,
  });
}

async function readLocalVersion({ fileSystem, library }: SyncContext, path: string) {
  const status = await fileSystem.getFileStatus(library.getAbsolutePath(path));
  return status ? getLocalVersion(status) : null;
}

/** The user may save a file while a pass runs. The next pass then decides again. */
async function assertLocalVersion(
  context: SyncContext,
  path: string,
  expectedVersion: string | null,
) {
  const version = await readLocalVersion(context, path);
  if (version !== expectedVersion) {
    throw new Error(`local version of ${path} is ${version}, expected ${expectedVersion}`);
  }
}

export async function uploadFile(
  context: SyncContext,
  path: string,
  versions: { localVersion: string; cloudVersion: string | null },
  markerPaths: Set<string>,
): Promise<void> {
  const { cloud, fileSystem, library } = context;
  const temporaryPath = await fileSystem.createTemporaryPath('upload');
  try {
    await fileSystem.copyFile(library.getAbsolutePath(path), temporaryPath);
    const contentHash = await fileSystem.hashFile(temporaryPath);
    const markerPath = getMarkerPath(path, contentHash);
    if (markerPaths.has(markerPath)) await cloud.deleteFile(markerPath, null);
    const cloudVersion = await cloud.writeFile(
      temporaryPath,
      FILES_PREFIX + path,
      versions.cloudVersion,
    );
    saveRecord(context, {
      id: path,
      contentHash,
      localVersion: versions.localVersion,
      cloudVersion,
    });
  } finally {
    await fileSystem.removePath(getParentPath(temporaryPath));
  }
}

/** Calls `handleCopy` with a private copy of the cloud file, and removes what it leaves. */
export async function withCloudCopy<Result>(
  { cloud, fileSystem }: SyncContext,
  path: string,
  handleCopy: (copy: CloudCopy) => Promise<Result>,
): Promise<Result> {
  const temporaryPath = await fileSystem.createTemporaryPath('download');
  try {
    const cloudVersion = await cloud.readFile(FILES_PREFIX + path, temporaryPath);
    const contentHash = await fileSystem.hashFile(temporaryPath);
    return await handleCopy({ temporaryPath, contentHash, cloudVersion });
  } finally {
    await fileSystem.removePath(getParentPath(temporaryPath));
  }
}

export async function replaceLocalFile(
  context: SyncContext,
  path: string,
  copy: CloudCopy,
  expectedLocalVersion: string | null,
): Promise<void> {
  const { fileSystem, library } = context;
  const status = await fileSystem.getFileStatus(copy.temporaryPath);
  await fileSystem.createDirectory(library.getAbsolutePath(getParentPath(path)));
  await assertLocalVersion(context, path, expectedLocalVersion);
  await fileSystem.renamePath(copy.temporaryPath, library.getAbsolutePath(path));
  saveRecord(context, { ...copy, id: path, localVersion: status ? getLocalVersion(status) : '' });
  library.notifyChange();
}

export async function keepConflictCopy(
  { library }: SyncContext,
  path: string,
  copy: CloudCopy,
): Promise<void> {
  await library.addEntry(copy.temporaryPath, getConflictPath(path));
}

/** Saves the versions that iCloud set aside after two devices wrote at the same time. */
export async function keepConflictVersions(context: SyncContext, path: string): Promise<void> {
  const { cloud, library } = context;
  // Written straight into Local Files, since iCloud forgets a version once it is taken.
  let hasMoreVersions = true;
  while (hasMoreVersions) {
    const targetPath = library.getAbsolutePath(await library.getUniquePath(getConflictPath(path)));
    hasMoreVersions = await cloud.takeConflictVersion(FILES_PREFIX + path, targetPath);
  }
  library.notifyChange();
}

export async function deleteCloudFile(
  { cloud, fileSystem, store }: SyncContext,
  record: SyncRecord,
  markerPaths: Set<string>,
): Promise<void> {
  const markerPath = getMarkerPath(record.id, record.contentHash);
  if (!markerPaths.has(markerPath)) {
    const temporaryPath = await fileSystem.createTemporaryPath('marker');
    await fileSystem.writeFile(temporaryPath, '');
    await cloud.writeFile(temporaryPath, markerPath, null);
  }
  await cloud.deleteFile(FILES_PREFIX + record.id, record.cloudVersion);
  store.deleteRow(syncRecordsTable, record.id);
}

/** Also removes the directories that the deletion empties, since only files are mirrored. */
export async function deleteLocalFile(context: SyncContext, record: SyncRecord): Promise<void> {
  const { fileSystem, library, store } = context;
  await assertLocalVersion(context, record.id, record.localVersion);
  await library.deleteEntry(record.id);
  store.deleteRow(syncRecordsTable, record.id);
  for (let path = getParentPath(record.id); path !== ''; path = getParentPath(path)) {
    if ((await fileSystem.listDirectory(library.getAbsolutePath(path))).length > 0) break;
    await library.deleteEntry(path);
  }
}
