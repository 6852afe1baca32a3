import { isWithinDirectory } from '@engine';

import type { RemoteMove } from '@/features/connections';
import { bookmarksTable } from '@/store/schema/bookmarks';
import { documentsTable, versionsTable, type DocumentRow } from '@/store/schema/editor';

import { findDocument } from './document-rows';
import { getDocumentState, type EditorContext } from './editor-context';
import { loadDocument } from './load-document';
import { deleteDocument, isDisposable } from './tabs';

function getLocalDocuments({ store }: EditorContext): DocumentRow[] {
  return store.getRows(documentsTable).filter((row) => row.bookmarkId === null);
}

async function deleteDocuments(context: EditorContext, rows: DocumentRow[]): Promise<void> {
  await Promise.all(rows.map((row) => deleteDocument(context, row.id)));
}

function followMove(context: EditorContext, sourcePath: string, targetPath: string): void {
  const rows = getLocalDocuments(context);
  for (const row of rows.filter(({ path }) => isWithinDirectory(path, sourcePath))) {
    const path = targetPath + row.path.slice(sourcePath.length);
    const replacedRows = rows.filter((other) => other.path === path && !other.hasDraft);
    void Promise.allSettled([deleteDocuments(context, replacedRows)]);
    context.store.updateRow(documentsTable, row.id, { path });
  }
}

/** A document with a draft is left alone: saving it shows the conflict. */
async function followLocalFile(context: EditorContext, { id, path }: DocumentRow): Promise<void> {
  const status = await context.fileSystem.getFileStatus(context.library.getAbsolutePath(path));
  const row = context.store.getRow(documentsTable, id);
  const { buffer, upload } = getDocumentState(context, id);
  if (!row || row.hasDraft || row.path !== path || upload === 'running') return;
  if (!status) await deleteDocument(context, id);
  else if (buffer) await loadDocument(context, id);
}

/** Follows moves, deletions and outside edits in Local Files. Returns the function that stops. */
export function watchLocalFiles(context: EditorContext): () => void {
  return context.library.changes.subscribe(({ move }) => {
    if (move) followMove(context, move.sourcePath, move.targetPath);
    void Promise.allSettled(getLocalDocuments(context).map((row) => followLocalFile(context, row)));
  });
}

/** Gives the documents and earlier versions of moved server files their new paths. */
export function followRemoteMove(context: EditorContext, move: RemoteMove): void {
  const { store } = context;
  const { bookmarkId, sourcePath, targetPath } = move;
  const isMoved = (row: Pick<DocumentRow, 'bookmarkId' | 'path'>) =>
    row.bookmarkId === bookmarkId && isWithinDirectory(row.path, sourcePath);
  const getMovedPath = (path: string) => targetPath + path.slice(sourcePath.length);

  store.runTransaction(() => {
    for (const { id, path } of store.getRows(versionsTable).filter(isMoved)) {
      store.updateRow(versionsTable, id, { path: getMovedPath(path) });
    }
  });
  for (const row of store.getRows(documentsTable).filter(isMoved)) {
    const path = getMovedPath(row.path);
    const replacedRow = findDocument(context, { kind: 'remote', bookmarkId, path });
    // Unsent edits keep their path, and their upload shows the conflict.
    if (replacedRow && !isDisposable(context, replacedRow)) continue;
    if (replacedRow) void Promise.allSettled([deleteDocument(context, replacedRow.id)]);
    store.updateRow(documentsTable, row.id, { path });
  }
}

function deleteVersions(context: EditorContext, isDeleted: (bookmarkId: string) => boolean) {
  const { store, contents } = context;
  return contents.runOperation(() => {
    const rows = store.getRows(versionsTable).filter((row) => isDeleted(row.bookmarkId));
    store.runTransaction(() => rows.forEach((row) => store.deleteRow(versionsTable, row.id)));
    return Promise.resolve();
  });
}

/** Deletes the data of each deleted site. Returns the function that stops. */
export function watchBookmarks(context: EditorContext): () => void {
  const { store } = context;
  const isDeleted = (id: string | null) => id !== null && !store.getRow(bookmarksTable, id);

  async function deleteSiteData() {
    await deleteVersions(context, isDeleted);
    const rows = store.getRows(documentsTable).filter((row) => isDeleted(row.bookmarkId));
    await deleteDocuments(context, rows);
  }

  let bookmarks = store.getRows(bookmarksTable);
  return store.subscribe(() => {
    const previousBookmarks = bookmarks;
    bookmarks = store.getRows(bookmarksTable);
    if (bookmarks !== previousBookmarks && previousBookmarks.some(({ id }) => isDeleted(id))) {
      void Promise.allSettled([deleteSiteData()]);
    }
  });
}

/** Working copies that can be fetched again and are not on screen. */
function getCachedDocuments(context: EditorContext): DocumentRow[] {
  return context.store
    .getRows(documentsTable)
    .filter((row) => isDisposable(context, row) && !getDocumentState(context, row.id).buffer);
}

export async function getCacheByteCount(context: EditorContext): Promise<number> {
  const hashes = new Set(getCachedDocuments(context).flatMap((row) => row.savedHash ?? []));
  const byteCounts = await Promise.all(
    [...hashes].map((hash) => context.contents.getByteCount(hash)),
  );
  return byteCounts.reduce<number>((total, byteCount) => total + (byteCount ?? 0), 0);
}

/** Keeps unsent edits and earlier versions, which cannot be fetched again. */
export function clearCache(context: EditorContext): Promise<void> {
  return deleteDocuments(context, getCachedDocuments(context));
}

/** For a reset of the master password: deletes all content from servers but the unsent edits. */
export async function deleteServerContent(context: EditorContext): Promise<void> {
  await deleteVersions(context, () => true);
  const rows = context.store.getRows(documentsTable);
  await deleteDocuments(
    context,
    rows.filter((row) => row.bookmarkId !== null && isDisposable(context, row)),
  );
}
