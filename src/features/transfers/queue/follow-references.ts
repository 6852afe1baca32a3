// Keeps the rows valid when the site or the local file that they refer to changes.

import { isWithinDirectory } from '@engine';

import type { LocalLibrary } from '@/features/local-library';
import type { AppStore } from '@/store';
import { bookmarksTable } from '@/store/schema/bookmarks';
import { transfersTable } from '@/store/schema/transfers';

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

export function followLocalMoves(library: LocalLibrary, store: AppStore): () => void {
  return library.changes.subscribe(({ move }) => {
    if (!move) return;
    store.runTransaction(() => {
      for (const { id, localRoot, localPath } of store.getRows(transfersTable)) {
        if (localRoot !== 'localFiles' || !isWithinDirectory(localPath, move.sourcePath)) continue;
        const movedPath = move.targetPath + localPath.slice(move.sourcePath.length);
        store.updateRow(transfersTable, id, { localPath: movedPath });
      }
    });
  });
}
