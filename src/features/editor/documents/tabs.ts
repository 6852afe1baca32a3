import type { FileReference } from '@/features/navigation';
import { createId } from '@/store';
import { documentsTable, selectedDocumentIdSetting, type DocumentRow } from '@/store/schema/editor';

import { closeBuffer } from './buffers';
import { findDocument, hasUnsentEdits, selectTabs } from './document-rows';
import {
  getDocumentDirectory,
  getDocumentState,
  runDocumentTask,
  updateDocumentState,
  type EditorContext,
} from './editor-context';
import { loadDocument } from './load-document';

/** Closed documents without edits that are kept, for Recent files and for reading offline. */
const MAX_RECENT_COUNT = 12;

function createRow(file: FileReference): DocumentRow {
  return {
    id: createId(),
    bookmarkId: file.kind === 'remote' ? file.bookmarkId : null,
    path: file.path,
    encoding: null,
    savedHash: null,
    baseHash: null,
    baseModifiedAt: null,
    hasDraft: false,
    tabIndex: null,
    openedAt: 0,
  };
}

/** Adds or selects the file's tab, and resolves with the document's ID when it has loaded. */
export async function openTab(context: EditorContext, file: FileReference): Promise<string> {
  const { store } = context;
  const row = findDocument(context, file) ?? createRow(file);
  const lastTabIndex = selectTabs(store.getRows(documentsTable)).at(-1)?.tabIndex ?? -1;
  store.runTransaction(() => {
    const tabIndex = row.tabIndex ?? lastTabIndex + 1;
    store.setRow(documentsTable, { ...row, tabIndex, openedAt: Date.now() });
    store.setSetting(selectedDocumentIdSetting, row.id);
  });
  await loadDocument(context, row.id);
  return row.id;
}

/** A tab restored at launch loads when it is first selected. */
export async function selectTab(context: EditorContext, id: string): Promise<void> {
  context.store.setSetting(selectedDocumentIdSetting, id);
  if (!getDocumentState(context, id).buffer) await loadDocument(context, id);
}

function removeTab({ store }: EditorContext, id: string): void {
  const tabs = selectTabs(store.getRows(documentsTable));
  const index = tabs.findIndex((tab) => tab.id === id);
  store.runTransaction(() => {
    store.updateRow(documentsTable, id, { tabIndex: null });
    if (store.getSetting(selectedDocumentIdSetting) !== id) return;
    store.setSetting(selectedDocumentIdSetting, (tabs[index + 1] ?? tabs[index - 1])?.id ?? null);
  });
}

/** Deletes the document's tab, working copy and draft. Its file is not touched. */
export function deleteDocument(context: EditorContext, id: string): Promise<void> {
  removeTab(context, id);
  context.store.deleteRow(documentsTable, id);
  return runDocumentTask(context, id, async () => {
    await closeBuffer(context, id);
    await context.fileSystem.removePath(getDocumentDirectory(context, id));
    context.documentStates.setState({ [id]: undefined });
  });
}

/** True when deleting the document would lose nothing and interrupt nothing. */
export function isDisposable(context: EditorContext, row: DocumentRow): boolean {
  return !hasUnsentEdits(context, row) && getDocumentState(context, row.id).upload !== 'running';
}

async function deleteOldDocuments(context: EditorContext): Promise<void> {
  const closedRows = context.store
    .getRows(documentsTable)
    .filter((row) => row.tabIndex === null && isDisposable(context, row))
    .sort((left, right) => right.openedAt - left.openedAt);
  const oldRows = closedRows.filter(
    (row, index) => index >= MAX_RECENT_COUNT || row.savedHash === null,
  );
  await Promise.all(oldRows.map((row) => deleteDocument(context, row.id)));
}

/** Keeps the draft and the unsent edits, which the next `openTab` shows. */
export async function closeTab(context: EditorContext, id: string): Promise<void> {
  removeTab(context, id);
  await runDocumentTask(context, id, async () => {
    // The tab may have been opened again while this task waited.
    if (context.store.getRow(documentsTable, id)?.tabIndex !== null) return;
    await closeBuffer(context, id);
    if (getDocumentState(context, id).upload !== 'running') {
      updateDocumentState(context, id, { upload: undefined });
    }
  });
  await deleteOldDocuments(context);
}
