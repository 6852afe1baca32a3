import { EngineError, getBaseName, joinPath } from '@engine';

import type { FileSystem } from '@/platform';

import { openByteRange, type ByteEdit } from './metadata/byte-range';
import { findLocationEdits } from './metadata/media-file';
import { isMediaName } from './upload-item';

export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new EngineError('cancelled', 'signal is aborted');
}

export async function readLocationEdits(fileSystem: FileSystem, path: string): Promise<ByteEdit[]> {
  return findLocationEdits(await openByteRange(fileSystem, path));
}

/** Edits the private file at `path` in place, then reads it again to verify the result. */
export async function eraseLocation(
  fileSystem: FileSystem,
  path: string,
  edits: ByteEdit[],
): Promise<void> {
  if (edits.length === 0) return;
  for (const { offset, bytes } of edits) await fileSystem.writeRange(path, offset, bytes);
  const remainingEdits = await readLocationEdits(fileSystem, path);
  if (remainingEdits.length > 0) {
    throw new Error(
      `location data remains at offset ${remainingEdits[0].offset} after its removal`,
    );
  }
}

/** Parents precede their children. Paths are relative to `directory`. */
async function listTree(fileSystem: FileSystem, directory: string) {
  const directoryPaths = [''];
  const filePaths: string[] = [];
  for (const parentPath of directoryPaths) {
    for (const { name, kind } of await fileSystem.listDirectory(joinPath(directory, parentPath))) {
      if (kind === 'dir') directoryPaths.push(joinPath(parentPath, name));
      if (kind === 'file') filePaths.push(joinPath(parentPath, name));
    }
  }
  return { directoryPaths, filePaths };
}

/** Resolves with a private copy of `directory`, or with undefined when no file has a location. */
export async function copyDirectoryWithoutLocation(
  fileSystem: FileSystem,
  directory: string,
  signal: AbortSignal,
): Promise<string | undefined> {
  const { directoryPaths, filePaths } = await listTree(fileSystem, directory);
  const editsByPath = new Map<string, ByteEdit[]>();
  for (const path of filePaths.filter((filePath) => isMediaName(getBaseName(filePath)))) {
    throwIfCancelled(signal);
    const edits = await readLocationEdits(fileSystem, joinPath(directory, path));
    if (edits.length > 0) editsByPath.set(path, edits);
  }
  if (editsByPath.size === 0) return undefined;

  const copyPath = await fileSystem.createTemporaryPath(getBaseName(directory));
  try {
    for (const path of directoryPaths) await fileSystem.createDirectory(joinPath(copyPath, path));
    for (const path of filePaths) {
      throwIfCancelled(signal);
      await fileSystem.copyFile(joinPath(directory, path), joinPath(copyPath, path));
      await eraseLocation(fileSystem, joinPath(copyPath, path), editsByPath.get(path) ?? []);
    }
    return copyPath;
  } catch (error) {
    await fileSystem.removePath(copyPath);
    throw error;
  }
}
