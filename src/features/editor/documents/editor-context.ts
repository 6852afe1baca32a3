import { joinPath, type RemoteSession } from '@engine';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocalLibrary } from '@/features/local-library';
import type { FileSystem } from '@/platform';
import type { Web } from '@/platform/web';
import type { AppStore } from '@/store';
import { documentsTable, type DocumentRow } from '@/store/schema/editor';

import { createContentStore, type ContentStore } from '../storage/content-store';
import type { Conflict, ConflictChoice } from './conflict';
import type { TextBuffer } from './text-buffer';

interface EditorDependencies {
  store: AppStore;
  fileSystem: FileSystem;
  library: LocalLibrary;
  web: Pick<Web, 'requestStatus'>;
  connections: {
    getSession(bookmarkId: string): Promise<RemoteSession>;
    notifyRemoteChange(bookmarkId: string, directoryPath: string): void;
  };
  /** Resolves with undefined when the user cancels. */
  askAboutConflict: (conflict: Conflict) => Promise<ConflictChoice | undefined>;
}

/** What is known about a document in this run of the app only. */
export interface DocumentState {
  buffer?: TextBuffer;
  isLoading?: boolean;
  /** With a buffer, the buffer shows the last known content. */
  loadError?: unknown;
  draftError?: unknown;
  upload?: 'running' | 'failed' | 'confirmed';
  /** True while a running upload waits for the user's answer to a conflict. */
  isAwaitingAnswer?: boolean;
}

/** The first parameter of every document operation. */
export interface EditorContext extends EditorDependencies {
  contents: ContentStore;
  documentStates: StoreApi<Record<string, DocumentState | undefined>>;
  /** The last queued task of each document. */
  documentTasks: Map<string, Promise<unknown>>;
}

export function createEditorContext(dependencies: EditorDependencies): EditorContext {
  return {
    ...dependencies,
    contents: createContentStore(dependencies.fileSystem, dependencies.store),
    documentStates: createStore(() => ({})),
    documentTasks: new Map(),
  };
}

export function getDocumentState(context: EditorContext, id: string): DocumentState {
  return context.documentStates.getState()[id] ?? {};
}

export function updateDocumentState(
  context: EditorContext,
  id: string,
  cells: DocumentState,
): void {
  context.documentStates.setState({ [id]: { ...getDocumentState(context, id), ...cells } });
}

/** Throws when the document has been deleted, for example together with its site. */
export function getDocument(context: EditorContext, id: string): DocumentRow {
  const row = context.store.getRow(documentsTable, id);
  if (!row) throw new Error(`document ${id} does not exist`);
  return row;
}

export function getDocumentDirectory({ fileSystem }: EditorContext, id: string): string {
  return joinPath(fileSystem.directories.privateData, `editor/documents/${id}`);
}

/** Runs the tasks that change a document's buffer or saved content one at a time. */
export function runDocumentTask<Result>(
  context: EditorContext,
  id: string,
  task: () => Promise<Result>,
): Promise<Result> {
  const previousTask = context.documentTasks.get(id) ?? Promise.resolve();
  const result = previousTask.then(() => context.contents.runOperation(task));
  context.documentTasks.set(id, Promise.allSettled([result]));
  return result;
}
