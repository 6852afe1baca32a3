// Keeps the rows valid when the site or the local file that they refer to changes.

import { isWithinDirectory } from '@engine';

import { getAccountKey } from '@/features/connections';
import type { LocalLibrary } from '@/features/local-library';
import type { AppStore } from '@/store';
import { bookmarksTable } from '@/store/schema/bookmarks';
import { transfersTable, type Transfer } from '@/store/schema/transfers';

import type { TransferQueue } from './transfer-queue';

export function followBookmarkDeletions(queue: TransferQueue, store: AppStore): () => void {
  let bookmarks = store.getRows(bookmarksTable);

  function removeOrphanedTransfers() {
    const orphans = store
      .getRows(transfersTable)
      .filter(({ bookmarkId }) => bookmarkId !== null && !store.getRow(bookmarksTable, bookmarkId));
    if (orphans.length > 0) queue.removeTransfers(orphans.map(({ id }) => id));
  }

  removeOrphanedTransfers();
  return store.subscribe(() => {
    if (store.getRows(bookmarksTable) === bookmarks) return;
    bookmarks = store.getRows(bookmarksTable);
    // TinyBase ignores writes made from inside its listeners.
    queueMicrotask(removeOrphanedTransfers);
  });
}

/** What the user agreed to send or replace on one server does not hold for another. */
export function followAccountChanges(queue: TransferQueue, store: AppStore): () => void {
  let bookmarks = store.getRows(bookmarksTable);

  function cancelSiteTransfers(bookmarkId: string) {
    const transfers = store
      .getRows(transfersTable)
      .filter((transfer) => transfer.bookmarkId === bookmarkId && transfer.state !== 'done');
    store.runTransaction(() => {
      for (const { id } of transfers.filter(({ direction }) => direction === 'up')) {
        store.updateRow(transfersTable, id, { canReplace: false, hasCreatedTarget: false });
      }
    });
    queue.cancelTransfers(transfers.map(({ id }) => id));
  }

  return store.subscribe(() => {
    const previousBookmarks = bookmarks;
    bookmarks = store.getRows(bookmarksTable);
    if (bookmarks === previousBookmarks) return;
    for (const previous of previousBookmarks) {
      const bookmark = store.getRow(bookmarksTable, previous.id);
      if (bookmark && getAccountKey(bookmark) !== getAccountKey(previous)) {
        queueMicrotask(() => cancelSiteTransfers(bookmark.id));
      }
    }
  });
}

/** True when `path` holds the entry that `transfer` would replace, which a rename sets aside. */
function isPendingDownloadTarget(transfer: Transfer, path: string): boolean {
  const { direction, state, hasCreatedTarget, localPath } = transfer;
  return direction !== 'up' && state !== 'done' && !hasCreatedTarget && localPath === path;
}

export function followLocalMoves(library: LocalLibrary, store: AppStore): () => void {
  return library.changes.subscribe(({ move }) => {
    if (!move) return;
    store.runTransaction(() => {
      for (const transfer of store.getRows(transfersTable)) {
        const { id, localRoot, localPath } = transfer;
        if (isPendingDownloadTarget(transfer, move.sourcePath)) continue;
        if (localRoot !== 'localFiles' || !isWithinDirectory(localPath, move.sourcePath)) continue;
        const movedPath = move.targetPath + localPath.slice(move.sourcePath.length);
        store.updateRow(transfersTable, id, { localPath: movedPath });
      }
    });
  });
}
