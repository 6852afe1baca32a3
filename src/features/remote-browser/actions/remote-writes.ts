// Writes that the session has no single call for.

import {
  EngineError,
  getParentPath,
  getUniqueName,
  hasErrorCode,
  joinPath,
  type OperationOptions,
  type RemoteEntry,
  type RemoteSession,
} from '@engine';

import type { FileSystem } from '@/platform';

import { forEachEntry } from './for-each-entry';

async function withTemporaryPath(fileSystem: FileSystem, runTask: (path: string) => Promise<void>) {
  const path = await fileSystem.createTemporaryPath('content');
  try {
    await runTask(path);
  } finally {
    await fileSystem.removePath(getParentPath(path));
  }
}

/** An upload replaces its target, and a listing can be outdated or incomplete. */
async function assertPathIsFree(session: RemoteSession, path: string) {
  if (await session.getEntry(path)) throw new EngineError('already_exists', `path ${path} exists`);
}

export async function createEmptyFile(
  session: RemoteSession,
  fileSystem: FileSystem,
  path: string,
  signal?: AbortSignal,
): Promise<void> {
  await assertPathIsFree(session, path);
  await withTemporaryPath(fileSystem, async (localPath) => {
    await fileSystem.writeFile(localPath, '');
    await session.uploadFile(localPath, path, { signal });
  });
}

/** Gives the copies in `targetPath` the modes of the entries in `sourcePath`, recursively. */
async function copyChildModes(
  session: RemoteSession,
  sourcePath: string,
  targetPath: string,
  signal?: AbortSignal,
) {
  const [sources, targets] = await Promise.all([
    session.listDirectory(sourcePath),
    session.listDirectory(targetPath),
  ]);
  const targetsByName = new Map(targets.entries.map((target) => [target.name, target]));
  const { error } = await forEachEntry(sources.entries, { signal }, async (source) => {
    const target = targetsByName.get(source.name);
    if (target && source.type !== 'link') await copyModes(session, source, target, signal);
  });
  if (error) throw error;
}

async function copyModes(
  session: RemoteSession,
  source: RemoteEntry,
  target: Pick<RemoteEntry, 'path' | 'mode'>,
  signal?: AbortSignal,
) {
  if (source.type === 'dir') await copyChildModes(session, source.path, target.path, signal);
  if (source.mode !== null && source.mode !== target.mode)
    await session.changeMode(target.path, source.mode);
}

/** Reports the download as the first half of the work and the upload as the second. */
function getStepOptions(
  { signal, onProgress }: OperationOptions,
  stepIndex: 0 | 1,
): OperationOptions {
  return {
    signal,
    onProgress: ({ bytesDone, bytesTotal }) =>
      onProgress?.({ bytesDone: (stepIndex * (bytesTotal ?? 0) + bytesDone) / 2, bytesTotal }),
  };
}

async function downloadEntry(
  session: RemoteSession,
  entry: RemoteEntry,
  localPath: string,
  options: OperationOptions,
) {
  if (entry.type !== 'dir') return session.downloadFile(entry.path, localPath, options);
  try {
    await session.downloadDirectory(entry.path, localPath, options);
  } catch (error) {
    // No copy is made, so the failure is not a partial one.
    const failure = hasErrorCode(error, 'partial_failure') ? error.failures?.at(0) : undefined;
    if (!failure) throw error;
    throw new EngineError(failure.code, `Cannot read ${failure.path}`, {
      serverReply: failure.serverReply,
    });
  }
}

/**
 * Neither protocol copies on the server, so the content passes through the device.
 * The copy gets the source's modes, so that a private file stays private. Resolves with its name.
 */
export async function duplicateEntry(
  session: RemoteSession,
  fileSystem: FileSystem,
  entry: RemoteEntry,
  options: OperationOptions,
): Promise<string> {
  const directory = getParentPath(entry.path);
  const siblingNames = new Set(
    (await session.listDirectory(directory)).entries.map(({ name }) => name),
  );
  const name = getUniqueName(entry.name, (candidate) => siblingNames.has(candidate));
  const path = joinPath(directory, name);
  const isDirectory = entry.type === 'dir';

  await withTemporaryPath(fileSystem, async (localPath) => {
    await downloadEntry(session, entry, localPath, getStepOptions(options, 0));
    await assertPathIsFree(session, path);
    if (isDirectory) await session.uploadDirectory(localPath, path, getStepOptions(options, 1));
    else await session.uploadFile(localPath, path, getStepOptions(options, 1));
  });
  const { canChangeMode } = await session.getCapabilities();
  if (canChangeMode) await copyModes(session, entry, { path, mode: null }, options.signal);
  return name;
}
