import { EngineError, getParentPath, type OperationOptions, type RemoteSession } from '@engine';

import type { FileSystem } from '@/platform';

import { getCachePath, pruneDownloadCache } from './download-cache';

export interface FileVersion {
  size: number;
  modifiedAt: number | null;
}

/** Read access to one file, local or remote. */
export interface FileSource {
  /** Rejects with `not_found` when the path is missing or is not a file. */
  getVersion(): Promise<FileVersion>;
  /** Resolves with fewer than `byteCount` bytes only at the end of the file. */
  readRange(offset: number, byteCount: number): Promise<Uint8Array>;
  /** Resolves with the absolute path of the file, or of a cached download of it. */
  getLocalPath(version: FileVersion, options?: OperationOptions): Promise<string>;
}

export function getVersionKey({ size, modifiedAt }: FileVersion): string {
  return `${size}-${modifiedAt}`;
}

/** An overwritten image keeps its path, so its URI names the version to get past image caches. */
export function getImageUri(fileSystem: FileSystem, path: string, version: FileVersion): string {
  return `${fileSystem.getFileUri(path)}?version=${getVersionKey(version)}`;
}

export function createLocalSource(fileSystem: FileSystem, absolutePath: string): FileSource {
  return {
    async getVersion() {
      const status = await fileSystem.getFileStatus(absolutePath);
      if (status?.kind !== 'file') throw new EngineError('not_found', `no file at ${absolutePath}`);
      return { size: status.size, modifiedAt: status.modifiedAt };
    },
    readRange: (offset, byteCount) => fileSystem.readRange(absolutePath, offset, byteCount),
    getLocalPath: () => Promise.resolve(absolutePath),
  };
}

export function createRemoteSource(
  fileSystem: FileSystem,
  getSession: () => Promise<RemoteSession>,
  { bookmarkId, path }: { bookmarkId: string; path: string },
): FileSource {
  return {
    async getVersion() {
      const entry = await (await getSession()).getEntry(path);
      if (entry?.type !== 'file') throw new EngineError('not_found', `no file at ${path}`);
      return { size: entry.size, modifiedAt: entry.modifiedAt };
    },
    readRange: async (offset, byteCount) => (await getSession()).readRange(path, offset, byteCount),
    async getLocalPath(version, options) {
      const cachePath = getCachePath(fileSystem, bookmarkId, path, version);
      // Without a modification time, a cached copy of the same size may be out of date.
      if (version.modifiedAt !== null && (await fileSystem.getFileStatus(cachePath))) {
        return cachePath;
      }
      await pruneDownloadCache(fileSystem);
      await fileSystem.createDirectory(getParentPath(cachePath));
      await (await getSession()).downloadFile(path, cachePath, options);
      return cachePath;
    },
  };
}
