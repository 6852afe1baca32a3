import {
  EngineError,
  getParentPath,
  hasErrorCode,
  type EntryFailure,
  type RemoteEntry,
} from '@engine';
import { convertToLocalName } from '@engine/session/name-codec';

import { getTransferOptions, throwIfAborted, type SiteJob } from './job';
import { saveDirectory, saveFile } from './save-download';

/** Failures of one entry. Any other error would recur for every remaining entry. */
const ENTRY_ERROR_CODES = [
  'not_found',
  'permission_denied',
  'server_refused',
  'invalid_name',
  'verification_failed',
] as const;

async function getExistingEntry({ session, signal }: SiteJob, path: string): Promise<RemoteEntry> {
  const entry = await session.getEntry(path);
  throwIfAborted(signal);
  if (!entry) throw new EngineError('not_found', `remotePath ${path} does not exist`);
  return entry;
}

async function downloadFile(job: SiteJob): Promise<void> {
  const { remotePath } = job.transfer;
  const entry = await getExistingEntry(job, remotePath);
  await job.session.downloadFile(
    remotePath,
    job.workDirectory.stagingPath,
    getTransferOptions(job),
  );
  await saveFile(job, entry.modifiedAt);
}

/** Resolves with the entries that failed. */
async function collectFailures(path: string, download: () => Promise<void>) {
  try {
    await download();
    return [];
  } catch (error) {
    if (hasErrorCode(error, 'partial_failure')) return error.failures ?? [];
    if (!hasErrorCode(error, ...ENTRY_ERROR_CODES)) throw error;
    return [{ path, code: error.code, serverReply: error.serverReply }];
  }
}

/** Downloads only the entries that failed before, since the others have been saved. */
async function downloadFailedEntries(job: SiteJob): Promise<EntryFailure[]> {
  const { transfer, session, signal } = job;
  const failures: EntryFailure[] = [];
  for (const [index, { path }] of transfer.failures.entries()) {
    job.onProgress({
      bytesDone: 0,
      bytesTotal: null,
      filesDone: index,
      filesTotal: transfer.failureCount,
    });
    const relativePath = path.slice(transfer.remotePath.length);
    const stagingPath = job.workDirectory.stagingPath + convertToLocalName(relativePath);
    const entryFailures = await collectFailures(path, async () => {
      const { type } = await getExistingEntry(job, path);
      await job.fileSystem.createDirectory(getParentPath(stagingPath));
      if (type === 'dir') await session.downloadDirectory(path, stagingPath, { signal });
      else await session.downloadFile(path, stagingPath, { signal });
    });
    failures.push(...entryFailures);
  }
  return failures;
}

async function downloadAllEntries(job: SiteJob): Promise<EntryFailure[]> {
  const { session, transfer, workDirectory } = job;
  try {
    await session.downloadDirectory(
      transfer.remotePath,
      workDirectory.stagingPath,
      getTransferOptions(job),
    );
    return [];
  } catch (error) {
    if (!hasErrorCode(error, 'partial_failure')) throw error;
    return error.failures ?? [];
  }
}

async function downloadDirectory(job: SiteJob): Promise<void> {
  const { failures: earlierFailures, failureCount } = job.transfer;
  const areFailuresListed = failureCount > 0 && failureCount === earlierFailures.length;
  const failures = await (areFailuresListed ? downloadFailedEntries(job) : downloadAllEntries(job));

  // The resume state describes the staging directory, which is about to be emptied.
  job.workDirectory.saveResumeState(undefined);
  await job.workDirectory.flushResumeState();
  await saveDirectory(job);
  if (failures.length > 0) {
    throw new EngineError('partial_failure', `${failures.length} entries failed`, { failures });
  }
}

export async function runDownload(job: SiteJob): Promise<void> {
  const { path, stagingPath } = job.workDirectory;
  await job.fileSystem.createDirectory(job.transfer.isDirectory ? stagingPath : path);
  await (job.transfer.isDirectory ? downloadDirectory(job) : downloadFile(job));
}
