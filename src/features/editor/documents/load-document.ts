import { documentsTable, type DocumentRow } from '@/store/schema/editor';

import { EditorError } from '../editor-error';
import { loadDraft } from '../storage/draft-journal';
import { closeBuffer, openBuffer, replaceContent } from './buffers';
import { hasEditorOnlyEdits, setBase } from './document-rows';
import {
  getDocument,
  getDocumentDirectory,
  getDocumentState,
  runDocumentTask,
  updateDocumentState,
  type EditorContext,
} from './editor-context';
import { fetchLocalContent, fetchRemoteContent, type FetchedContent } from './fetch-content';

/** Opens the working copy when it has edits. The journal is read, since the row may lag behind. */
async function openEditedCopy(context: EditorContext, id: string): Promise<void> {
  const row = getDocument(context, id);
  if (row.savedHash === null || getDocumentState(context, id).buffer) return;
  const directory = getDocumentDirectory(context, id);
  const draft = await loadDraft(context.fileSystem, directory, row.savedHash);
  if (draft || hasEditorOnlyEdits(context, row)) await openBuffer(context, id);
}

async function fetchSource(context: EditorContext, row: DocumentRow): Promise<FetchedContent> {
  const { bookmarkId, path } = row;
  const content = await (bookmarkId === null
    ? fetchLocalContent(context, path)
    : fetchRemoteContent(context, { bookmarkId, path }));
  if (!content) throw new EditorError({ code: 'missing' }, `path "${path}" does not exist`);
  return content;
}

/** A downloaded file's base is its origin, which a new download changes. */
function adoptOrigin(context: EditorContext, row: DocumentRow, content: FetchedContent): void {
  const { origin } = context.library.getMetadata(row.path);
  context.store.updateRow(documentsTable, row.id, {
    baseHash: origin ? origin.contentHash : content.hash,
    baseModifiedAt: origin?.remoteModifiedAt ?? null,
  });
}

async function adoptContent(
  context: EditorContext,
  fetchedRow: DocumentRow,
  content: FetchedContent,
) {
  const row = getDocument(context, fetchedRow.id);
  // The user may have typed, saved or uploaded while the content was on its way.
  if (hasEditorOnlyEdits(context, row) || row.savedHash !== fetchedRow.savedHash) return;
  const isShown = getDocumentState(context, row.id).buffer && row.savedHash === content.hash;
  if (!isShown) await closeBuffer(context, row.id);
  context.store.runTransaction(() => {
    context.store.updateRow(documentsTable, row.id, { savedHash: content.hash });
    if (row.bookmarkId === null) adoptOrigin(context, row, content);
    else setBase(context, row, content);
  });
  if (!isShown) await replaceContent(context, row.id, content.hash);
}

/** Shows the last known content when the server cannot be reached. */
async function recordFailure(context: EditorContext, id: string, loadError: unknown) {
  const row = context.store.getRow(documentsTable, id);
  if (!row || row.tabIndex === null || getDocumentState(context, id).buffer?.isDirty()) return;
  if (loadError instanceof EditorError) await closeBuffer(context, id);
  else if (!getDocumentState(context, id).buffer) await openBuffer(context, id);
  updateDocumentState(context, id, { loadError });
}

/** Opens the document's unsent edits, or else the file's current content. Never rejects. */
export async function loadDocument(context: EditorContext, id: string): Promise<void> {
  if (getDocumentState(context, id).isLoading) return;
  updateDocumentState(context, id, { isLoading: true, loadError: undefined });
  try {
    await context.contents.runOperation(async () => {
      await runDocumentTask(context, id, () => openEditedCopy(context, id));
      const row = getDocument(context, id);
      if (hasEditorOnlyEdits(context, row)) return;
      const content = await fetchSource(context, row);
      await runDocumentTask(context, id, () => adoptContent(context, row, content));
    });
  } catch (error) {
    await runDocumentTask(context, id, () => recordFailure(context, id, error));
  } finally {
    updateDocumentState(context, id, { isLoading: false });
  }
}

/** Decodes the saved content again. The caller must have settled the draft, which is dropped. */
export function changeEncoding(
  context: EditorContext,
  id: string,
  encoding: string,
): Promise<void> {
  return runDocumentTask(context, id, () => {
    context.store.updateRow(documentsTable, id, { encoding });
    return replaceContent(context, id, getDocument(context, id).savedHash);
  });
}

export function discardDraft(context: EditorContext, id: string): Promise<void> {
  return runDocumentTask(context, id, () =>
    replaceContent(context, id, getDocument(context, id).savedHash),
  );
}

/** Drops the draft and the saved edits of a remote file, and returns to the server's content. */
export async function discardUnsentEdits(context: EditorContext, id: string): Promise<void> {
  await runDocumentTask(context, id, () =>
    replaceContent(context, id, getDocument(context, id).baseHash),
  );
  updateDocumentState(context, id, { upload: undefined });
  if (getDocument(context, id).tabIndex !== null) await loadDocument(context, id);
}
