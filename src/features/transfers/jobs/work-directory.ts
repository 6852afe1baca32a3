import { joinPath } from '@engine';

import type { FileSystem } from '@/platform';

const FORMAT_VERSION = 1;

/** Holds one directory per transfer. Relative to the private data directory. */
export const WORK_ROOT = 'transfers';

interface StoredResumeState {
  version: number;
  accountKey: string | null;
  resumeState?: string;
}

/** The private files of one transfer. */
export interface WorkDirectory {
  path: string;
  /** Where a download stays until it is complete. */
  stagingPath: string;
  readResumeState(): Promise<string | undefined>;
  /** Writes in the background. Values that arrive during a write replace one another. */
  saveResumeState: (resumeState: string | undefined) => void;
  /** Resolves when the last value given to `saveResumeState` has been written. */
  flushResumeState(): Promise<void>;
}

/** A resume state applies only to the `accountKey` that it was saved with, which is null for a URL. */
export function getWorkDirectory(
  fileSystem: FileSystem,
  transferId: string,
  accountKey: string | null,
): WorkDirectory {
  const path = joinPath(fileSystem.directories.privateData, joinPath(WORK_ROOT, transferId));
  const statePath = joinPath(path, 'resume.json');
  let latestState: string | undefined;
  let isWriteQueued = false;
  let lastWrite: Promise<unknown> = Promise.resolve();

  function writeLatestState() {
    isWriteQueued = false;
    const content = JSON.stringify({
      version: FORMAT_VERSION,
      accountKey,
      resumeState: latestState,
    });
    // After a failed write the transfer resumes from an earlier state, or from zero.
    return Promise.allSettled([
      latestState === undefined
        ? fileSystem.removePath(statePath)
        : fileSystem.writeFile(statePath, content),
    ]);
  }

  return {
    path,
    stagingPath: joinPath(path, 'download'),
    async readResumeState() {
      const text = await fileSystem.readText(statePath);
      if (text === undefined) return undefined;
      const stored = JSON.parse(text) as StoredResumeState;
      const isValid = stored.version === FORMAT_VERSION && stored.accountKey === accountKey;
      return isValid ? stored.resumeState : undefined;
    },
    saveResumeState(resumeState) {
      latestState = resumeState;
      if (isWriteQueued) return;
      isWriteQueued = true;
      lastWrite = lastWrite.then(writeLatestState);
    },
    async flushResumeState() {
      await lastWrite;
    },
  };
}

/** Deletes the directories of transfers that ended just before the app was killed. */
export async function removeOrphanedDirectories(
  fileSystem: FileSystem,
  isInUse: (transferId: string) => boolean,
): Promise<void> {
  const rootPath = joinPath(fileSystem.directories.privateData, WORK_ROOT);
  await fileSystem.createDirectory(rootPath);
  for (const { name } of await fileSystem.listDirectory(rootPath)) {
    if (!isInUse(name)) await fileSystem.removePath(joinPath(rootPath, name));
  }
}
