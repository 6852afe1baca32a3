import type { CloudContainer } from '@modules/icloud';

import type { LocalLibrary } from '@/features/local-library';
import type { FileSystem } from '@/platform';
import type { AppStore } from '@/store';

export interface SyncContext {
  cloud: CloudContainer;
  fileSystem: FileSystem;
  library: LocalLibrary;
  store: AppStore;
}

/** The container mirrors Local Files under this prefix. */
export const FILES_PREFIX = 'Files/';

/**
 * Absence from the container is ambiguous, so a deletion is an explicit marker file. Its path names
 * the deleted content, which another device can check without downloading the marker.
 */
export function getMarkerPath(path: string, contentHash: string): string {
  return `Deletions/${contentHash}/${path}`;
}

export function getLocalVersion({
  size,
  modifiedAt,
}: {
  size: number;
  modifiedAt: number;
}): string {
  return `${size}:${modifiedAt}`;
}
