import { getBaseName, isWithinDirectory } from '@engine';

import { getCollisionKey } from '@/features/local-library';
import type { Transfer } from '@/store/schema/transfers';

type RequiredCells = Pick<Transfer, 'id' | 'direction' | 'remotePath' | 'localPath'>;

export function createTransfer(cells: RequiredCells & Partial<Transfer>): Transfer {
  return {
    bookmarkId: null,
    localRoot: 'localFiles',
    isDirectory: false,
    canReplace: false,
    hasCreatedTarget: false,
    state: 'queued',
    bytesDone: 0,
    bytesTotal: null,
    error: null,
    failures: [],
    failureCount: 0,
    warning: null,
    resizeMaxPx: null,
    finishedAt: null,
    ...cells,
  };
}

/** True while the queue will still work on `transfer` without the user's help. */
export function isActive({ state }: Transfer): boolean {
  return state === 'queued' || state === 'running' || state === 'paused';
}

export function getTargetPath(transfer: Transfer): string {
  return transfer.direction === 'up' ? transfer.remotePath : transfer.localPath;
}

export function getTransferName(transfer: Transfer): string {
  return getBaseName(getTargetPath(transfer));
}

/** Returns the site that `transfer` writes to, or null for Local Files. */
export function getTargetBookmarkId(transfer: Transfer): string | null {
  return transfer.direction === 'up' ? transfer.bookmarkId : null;
}

/** True when one target is the other or lies inside it, so the two must run in queue order. */
export function haveOverlappingTargets(first: Transfer, second: Transfer): boolean {
  if (getTargetBookmarkId(first) !== getTargetBookmarkId(second)) return false;
  const firstPath = getCollisionKey(getTargetPath(first));
  const secondPath = getCollisionKey(getTargetPath(second));
  return isWithinDirectory(firstPath, secondPath) || isWithinDirectory(secondPath, firstPath);
}
