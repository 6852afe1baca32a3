import { EngineError, getParentPath, joinPath } from '@engine';

import { getTransferOptions, throwIfAborted, type SiteJob } from './job';

/** The name was free when the upload was queued, which can be long ago. */
async function assertTargetIsFree({ session, transfer }: SiteJob): Promise<void> {
  if (!(await session.getEntry(transfer.remotePath))) return;
  throw new EngineError('already_exists', `remotePath ${transfer.remotePath} exists`);
}

export async function runUpload(job: SiteJob): Promise<void> {
  const { transfer, session, fileSystem } = job;
  const { remotePath } = transfer;
  const localPath = joinPath(fileSystem.directories[transfer.localRoot], transfer.localPath);

  if (!transfer.canReplace && !transfer.hasCreatedTarget) await assertTargetIsFree(job);
  throwIfAborted(job.signal);
  try {
    if (transfer.isDirectory) {
      job.updateTransfer({ hasCreatedTarget: true });
      await session.uploadDirectory(localPath, remotePath, getTransferOptions(job));
    } else {
      await session.uploadFile(localPath, remotePath, getTransferOptions(job));
    }
  } finally {
    job.connections.notifyRemoteChange(job.bookmarkId, getParentPath(remotePath));
    if (transfer.isDirectory) job.connections.notifyRemoteChange(job.bookmarkId, remotePath);
  }
}
