import { randomUUID } from 'node:crypto';
import type { Stats } from 'node:fs';
import fs from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';

import type { FileKind, FileStatus } from '@engine/native/FileAccess.nitro';
import type { FileAccess } from '@engine/native/interfaces';

import { openNodeFile } from './file';
import { translateErrors } from './system-error';

function getFileKind(stats: Stats): FileKind {
  if (stats.isFile()) return 'file';
  if (stats.isDirectory()) return 'dir';
  return stats.isSymbolicLink() ? 'link' : 'other';
}

async function getFileStatus(path: string): Promise<FileStatus | undefined> {
  try {
    const stats = await fs.lstat(path);
    const modifiedAt = Math.floor(stats.mtimeMs);
    return { name: basename(path), kind: getFileKind(stats), size: stats.size, modifiedAt };
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'ENOENT' || code === 'ENOTDIR') return undefined;
    throw error;
  }
}

async function listDirectory(path: string): Promise<FileStatus[]> {
  const names = await fs.readdir(path);
  const statuses = await Promise.all(names.map((name) => getFileStatus(join(path, name))));
  return statuses.filter((status) => status !== undefined);
}

async function createDirectory(path: string): Promise<void> {
  await fs.mkdir(path, { recursive: true });
}

async function renamePath(sourcePath: string, targetPath: string): Promise<void> {
  try {
    await fs.rename(sourcePath, targetPath);
  } catch (error) {
    // An app's container is one file system; a desktop's directories may be on several.
    if ((error as NodeJS.ErrnoException).code !== 'EXDEV') throw error;
    const siblingPath = join(dirname(targetPath), `.${randomUUID()}`);
    try {
      await fs.copyFile(sourcePath, siblingPath);
      await fs.rename(siblingPath, targetPath);
    } finally {
      await fs.rm(siblingPath, { force: true });
    }
    await fs.rm(sourcePath);
  }
}

async function getFreeByteCount(path: string): Promise<number> {
  const { bavail, bsize } = await fs.statfs(path);
  return bavail * bsize;
}

/** Returns the engine's FileAccess over `node:fs`. */
export function createNodeFileAccess(): FileAccess {
  return {
    openFile: openNodeFile,
    getFileStatus: (path) => translateErrors(() => getFileStatus(path)),
    listDirectory: (path) => translateErrors(() => listDirectory(path)),
    createDirectory: (path) => translateErrors(() => createDirectory(path)),
    renamePath: (sourcePath, targetPath) =>
      translateErrors(() => renamePath(sourcePath, targetPath)),
    removePath: (path) => translateErrors(() => fs.rm(path, { recursive: true, force: true })),
    getFreeByteCount: (path) => translateErrors(() => getFreeByteCount(path)),
  };
}
