import { getBaseName, joinPath } from '@engine';
import { getHash } from 'tinybase/common';

import type { FileSystem } from '@/platform';

// Each download is `viewer/<size>-<modification time>-<hash of site and path>/<name>`, so a file
// that changes on the server gets a new entry and the cache needs no index.

const MAX_CACHE_BYTE_COUNT = 300_000_000;
const MAX_CACHE_ENTRY_COUNT = 200;
/** The newest entries may be on screen or still downloading. */
const MIN_CACHE_ENTRY_COUNT = 3;
/** Stands for a byte that the site's encoding cannot decode, and is invalid in a local name. */
const LONE_SURROGATE_PATTERN = /^[\ud800-\udfff]$/;

function getCacheDirectory(fileSystem: FileSystem): string {
  return joinPath(fileSystem.directories.cache, 'viewer');
}

export function getLocalName(remotePath: string): string {
  const codePoints = [...getBaseName(remotePath)];
  return codePoints.map((codePoint) => codePoint.replace(LONE_SURROGATE_PATTERN, '_')).join('');
}

export function getCachePath(
  fileSystem: FileSystem,
  bookmarkId: string,
  remotePath: string,
  { size, modifiedAt }: { size: number; modifiedAt: number | null },
): string {
  const hash = getHash(JSON.stringify([bookmarkId, remotePath]));
  const entryName = `${size}-${modifiedAt}-${hash}`;
  return joinPath(getCacheDirectory(fileSystem), `${entryName}/${getLocalName(remotePath)}`);
}

/** Removes the oldest downloads beyond the cache's limits. */
export async function pruneDownloadCache(fileSystem: FileSystem): Promise<void> {
  const directory = getCacheDirectory(fileSystem);
  await fileSystem.createDirectory(directory);
  const entries = await fileSystem.listDirectory(directory);
  entries.sort((first, second) => second.modifiedAt - first.modifiedAt);
  let byteCount = 0;
  for (const [index, { name }] of entries.entries()) {
    byteCount += Number.parseInt(name, 10);
    const isOverLimit = byteCount > MAX_CACHE_BYTE_COUNT || index >= MAX_CACHE_ENTRY_COUNT;
    if (isOverLimit && index >= MIN_CACHE_ENTRY_COUNT) {
      await fileSystem.removePath(joinPath(directory, name));
    }
  }
}
