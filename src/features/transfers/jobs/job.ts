import { EngineError, type RemoteSession, type TransferOptions } from '@engine';

import type { LocalLibrary } from '@/features/local-library';
import type { FileSystem } from '@/platform';
import type { UrlDownloader } from '@/platform/url-downloader';
import type { AppStore } from '@/store';
import type { Transfer } from '@/store/schema/transfers';

import type { JobContext } from '../queue/transfer-queue';
import type { WorkDirectory } from './work-directory';

export interface JobDependencies {
  store: AppStore;
  fileSystem: FileSystem;
  library: LocalLibrary;
  urlDownloader: UrlDownloader;
  connections: {
    getSession(bookmarkId: string): Promise<RemoteSession>;
    notifyRemoteChange(bookmarkId: string, directoryPath: string): void;
  };
}

/** One attempt at a transfer. */
export interface Job extends JobDependencies, JobContext {
  transfer: Transfer;
  workDirectory: WorkDirectory;
  resumeState: string | undefined;
}

export interface SiteJob extends Job {
  bookmarkId: string;
  session: RemoteSession;
}

export function getTransferOptions(job: Job): TransferOptions {
  return {
    signal: job.signal,
    onProgress: job.onProgress,
    resumeState: job.resumeState,
    onResumeState: job.workDirectory.saveResumeState,
    onWarning: ({ path, serverReply }) => job.updateTransfer({ warning: { path, serverReply } }),
  };
}

export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new EngineError('cancelled', 'The transfer was aborted');
}
