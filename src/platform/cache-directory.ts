import { joinPath } from '@engine';

import type { FileSystem } from './file-system';

async function getDirectoryByteCount(fileSystem: FileSystem, path: string): Promise<number> {
  const entries = await fileSystem.listDirectory(path);
  const byteCounts = await Promise.all(
    entries.map(async ({ name, kind, size }) =>
      kind === 'dir' ? await getDirectoryByteCount(fileSystem, joinPath(path, name)) : size,
    ),
  );
  return byteCounts.reduce((sum, byteCount) => sum + byteCount, 0);
}

export async function getCacheByteCount(fileSystem: FileSystem): Promise<number> {
  // The system may have removed the directory.
  await fileSystem.createDirectory(fileSystem.directories.cache);
  return getDirectoryByteCount(fileSystem, fileSystem.directories.cache);
}

export async function clearCacheDirectory(fileSystem: FileSystem): Promise<void> {
  await fileSystem.removePath(fileSystem.directories.cache);
  await fileSystem.createDirectory(fileSystem.directories.cache);
}
