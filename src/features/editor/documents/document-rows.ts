import type { FileReference } from '@/features/navigation';
import { bookmarksTable } from '@/store/schema/bookmarks';
import { documentsTable, type DocumentRow } from '@/store/schema/editor';

import type { EncodingChoice } from '../text/text-file';
import type { EditorContext } from './editor-context';

export interface RemoteTarget {
  bookmarkId: string;
  path: string;
}

export function getFileReference({ bookmarkId, path }: DocumentRow): FileReference {
  return bookmarkId === null ? { kind: 'local', path } : { kind: 'remote', bookmarkId, path };
}

export function findDocument(context: EditorContext, file: FileReference): DocumentRow | undefined {
  const bookmarkId = file.kind === 'remote' ? file.bookmarkId : null;
  const rows = context.store.getRows(documentsTable);
  return rows.find((row) => row.bookmarkId === bookmarkId && row.path === file.path);
}

/** Returns where Save & Upload sends the document, or null for a local file without an origin. */
export function getRemoteTarget(context: EditorContext, row: DocumentRow): RemoteTarget | null {
  if (row.bookmarkId !== null) return { bookmarkId: row.bookmarkId, path: row.path };
  const { origin } = context.library.getMetadata(row.path);
  if (!origin || !context.store.getRow(bookmarksTable, origin.bookmarkId)) return null;
  return { bookmarkId: origin.bookmarkId, path: origin.remotePath };
}

/** True when the document has a draft, or saved content that its server has not received. */
export function hasUnsentEdits(context: EditorContext, row: DocumentRow): boolean {
  if (row.hasDraft) return true;
  return row.savedHash !== row.baseHash && getRemoteTarget(context, row) !== null;
}

/** True when only the editor has some edits. A local file holds its own saved edits. */
export function hasEditorOnlyEdits(context: EditorContext, row: DocumentRow): boolean {
  return row.bookmarkId === null ? row.hasDraft : hasUnsentEdits(context, row);
}

export function getEncodingChoice(context: EditorContext, row: DocumentRow): EncodingChoice {
  const target = getRemoteTarget(context, row);
  const bookmark = target && context.store.getRow(bookmarksTable, target.bookmarkId);
  return { chosenEncoding: row.encoding, defaultEncoding: bookmark?.encoding ?? 'utf-8' };
}

export function selectTabs(rows: DocumentRow[]): DocumentRow[] {
  return rows
    .filter((row) => row.tabIndex !== null)
    .sort((left, right) => (left.tabIndex ?? 0) - (right.tabIndex ?? 0));
}

/** Records the server's content that the document now derives from. */
export function setBase(
  context: EditorContext,
  row: DocumentRow,
  base: { hash: string; modifiedAt: number | null },
): void {
  const cells = { baseHash: base.hash, baseModifiedAt: base.modifiedAt };
  context.store.updateRow(documentsTable, row.id, cells);
  const origin = row.bookmarkId === null && context.library.getMetadata(row.path).origin;
  if (!origin) return;
  context.library.updateMetadata(row.path, {
    origin: { ...origin, contentHash: base.hash, remoteModifiedAt: base.modifiedAt },
  });
}
