import { hasErrorCode } from '@engine';

import { getAccountKey } from '@/features/connections';
import { bookmarksTable } from '@/store/schema/bookmarks';
import type { Transfer } from '@/store/schema/transfers';

import { SiteError, type TransferJobs } from '../queue/transfer-queue';
import { runDownload } from './download-job';
import { throwIfAborted, type Job, type JobDependencies } from './job';
import { runUpload } from './upload-job';
import { runUrlDownload } from './url-job';
import { getWorkDirectory } from './work-directory';

async function runSiteJob(job: Job, bookmarkId: string): Promise<void> {
  const session = await job.connections.getSession(bookmarkId).catch((error: unknown) => {
    throw new SiteError(`Cannot open a session for bookmarkId ${bookmarkId}`, { cause: error });
  });
  throwIfAborted(job.signal);
  const runDirection = job.transfer.direction === 'up' ? runUpload : runDownload;
  try {
    await runDirection({ ...job, bookmarkId, session });
  } catch (error) {
    // An open session logs in again by itself, and that login can fail too.
    if (!hasErrorCode(error, 'login_refused', 'identity_rejected')) throw error;
    throw new SiteError(`Cannot log in for bookmarkId ${bookmarkId}`, { cause: error });
  }
}

export function createTransferJobs(dependencies: JobDependencies): TransferJobs {
  const { store, fileSystem, connections } = dependencies;

  function getTransferDirectory({ id, bookmarkId }: Transfer) {
    const bookmark = bookmarkId === null ? undefined : store.getRow(bookmarksTable, bookmarkId);
    return getWorkDirectory(fileSystem, id, bookmark ? getAccountKey(bookmark) : null);
  }

  async function discardEngineData(transfer: Transfer) {
    const { bookmarkId } = transfer;
    const resumeState = await getTransferDirectory(transfer).readResumeState();
    if (resumeState === undefined || bookmarkId === null) return;
    const session = await connections.getSession(bookmarkId);
    await session.discardResumeState(resumeState);
  }

  return {
    async runJob(transfer, context) {
      const workDirectory = getTransferDirectory(transfer);
      const resumeState = await workDirectory.readResumeState();
      const job = { ...dependencies, ...context, transfer, workDirectory, resumeState };
      try {
        if (transfer.bookmarkId === null) await runUrlDownload(job);
        else await runSiteJob(job, transfer.bookmarkId);
        workDirectory.saveResumeState(undefined);
      } finally {
        await workDirectory.flushResumeState();
      }
    },
    async discardPartialData(transfer) {
      const workDirectory = getTransferDirectory(transfer);
      const [discard] = await Promise.allSettled([discardEngineData(transfer)]);
      await Promise.allSettled([fileSystem.removePath(workDirectory.stagingPath)]);
      // While the server is unreachable, an upload's state is kept for a later attempt.
      if (discard.status === 'rejected' && transfer.direction === 'up') return;
      workDirectory.saveResumeState(undefined);
      await workDirectory.flushResumeState();
    },
    async discardAllData(transfer) {
      await Promise.allSettled([discardEngineData(transfer)]);
      await Promise.allSettled([fileSystem.removePath(getTransferDirectory(transfer).path)]);
    },
  };
}
