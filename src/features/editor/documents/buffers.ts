import { documentsTable } from '@/store/schema/editor';

import type { BufferEdit } from '../code-view/bridge';
import { getDraftPath } from '../storage/draft-journal';
import { getEncodingChoice } from './document-rows';
import {
  getDocument,
  getDocumentDirectory,
  getDocumentState,
  updateDocumentState,
  type EditorContext,
} from './editor-context';
import type { TextBuffer } from './text-buffer';

// The asynchronous functions here must run inside `runDocumentTask`.

export function findBuffer(context: EditorContext, bufferId: string) {
  const entries = Object.entries(context.documentStates.getState());
  const [id, state] = entries.find(([, state]) => state?.buffer?.id === bufferId) ?? [];
  return id !== undefined && state?.buffer ? { id, buffer: state.buffer } : undefined;
}

export function updateDraftFlag(context: EditorContext, id: string, buffer: TextBuffer): void {
  const hasDraft = buffer.isDirty();
  if (context.store.getRow(documentsTable, id)?.hasDraft === hasDraft) return;
  context.store.updateRow(documentsTable, id, { hasDraft });
}

/** Returns false when the code view must send its whole text. */
export function applyEdit(context: EditorContext, bufferId: string, edit: BufferEdit): boolean {
  const found = findBuffer(context, bufferId);
  if (!found) return true;
  const isApplied = found.buffer.applyEdit(edit);
  updateDraftFlag(context, found.id, found.buffer);
  return isApplied;
}

export async function closeBuffer(context: EditorContext, id: string): Promise<void> {
  const { buffer } = getDocumentState(context, id);
  updateDocumentState(context, id, { buffer: undefined });
  await buffer?.close();
}

/** Opens the saved content and its draft. A failure is recorded as the `loadError`. */
export async function openBuffer(context: EditorContext, id: string): Promise<void> {
  await closeBuffer(context, id);
  const row = getDocument(context, id);
  if (row.savedHash === null) return;
  try {
    // Loaded here so that CodeMirror is not evaluated at startup.
    const { openTextBuffer } = await import('./text-buffer');
    const buffer = await openTextBuffer({
      ...getEncodingChoice(context, row),
      fileSystem: context.fileSystem,
      directory: getDocumentDirectory(context, id),
      savedHash: row.savedHash,
      savedBytes: await context.contents.readBytes(row.savedHash),
      onDraftWrite(draftError) {
        if (draftError === getDocumentState(context, id).draftError) return;
        updateDocumentState(context, id, { draftError });
      },
    });
    updateDraftFlag(context, id, buffer);
    updateDocumentState(context, id, { buffer, loadError: undefined });
  } catch (loadError) {
    updateDocumentState(context, id, { loadError });
  }
}

/** Makes `savedHash` the document's content, without a draft, and shows it if the tab is open. */
export async function replaceContent(
  context: EditorContext,
  id: string,
  savedHash: string | null,
): Promise<void> {
  await closeBuffer(context, id);
  await context.fileSystem.removePath(getDraftPath(getDocumentDirectory(context, id)));
  context.store.updateRow(documentsTable, id, { savedHash, hasDraft: false });
  if (getDocument(context, id).tabIndex !== null) await openBuffer(context, id);
}
