import { ChangeSet, type Text } from '@codemirror/state';
import { joinPath } from '@engine';

import type { FileSystem } from '@/platform';
import { createId } from '@/store';

import type { BufferContent, BufferEdit, ViewState } from '../code-view/bridge';
import { createDraftJournal, getDraftPath, loadDraft, type Draft } from '../storage/draft-journal';
import { readViewState, writeViewState } from '../storage/view-state-file';
import { mapLineEndings, parseContent, serializeText } from '../text/line-endings';
import { decodeTextFile, encodeTextFile, type EncodingChoice } from '../text/text-file';

interface BufferSnapshot {
  bytes: Uint8Array;
  /** Call when `bytes` are stored. Edits made since the snapshot remain as the draft. */
  markSaved(savedHash: string): Promise<void>;
}

/** The app's copy of an open document's text. It outlives the web view, which only sends changes. */
export interface TextBuffer {
  id: string;
  encoding: string;
  isDirty(): boolean;
  getContent(): Omit<BufferContent, 'fileName'>;
  /** Returns false, and changes nothing, when an earlier edit is missing. */
  applyEdit(edit: BufferEdit): boolean;
  setViewState(revision: number, viewState: ViewState): void;
  /** Rejects with an `unencodable` EditorError. */
  takeSnapshot(): Promise<BufferSnapshot>;
  /** Resolves when the pending writes are done. The buffer writes nothing afterwards. */
  close(): Promise<void>;
}

interface BufferSource extends EncodingChoice {
  fileSystem: FileSystem;
  /** Holds the draft and the view state. */
  directory: string;
  savedHash: string;
  savedBytes: Uint8Array;
  onDraftWrite: (error?: unknown) => void;
}

export async function openTextBuffer(source: BufferSource): Promise<TextBuffer> {
  const { fileSystem, directory } = source;
  const viewStatePath = joinPath(directory, 'view.json');
  const [draft, storedView] = await Promise.all([
    loadDraft(fileSystem, directory, source.savedHash),
    readViewState(fileSystem, viewStatePath),
  ]);
  const { content, encoding, hasBom } = await decodeTextFile(source.savedBytes, {
    chosenEncoding: draft?.encoding ?? source.chosenEncoding,
    defaultEncoding: source.defaultEncoding,
  });

  let saved = { ...parseContent(content), hash: source.savedHash };
  let changes = (draft?.changes ?? []).map((change) => ChangeSet.fromJSON(change));
  let text = changes.reduce((oldText, change) => change.apply(oldText), saved.text);
  let revision = 0;
  let isClosed = false;

  const getTextId = () => `${saved.hash}:${encoding}:${changes.length}`;
  let viewState = storedView?.viewState;
  let viewStateText: Text | undefined = storedView?.textId === getTextId() ? text : undefined;
  let lastViewStateWrite: Promise<unknown> = Promise.resolve();

  function getDraft(): Draft {
    const serializedChanges = changes.map((change): unknown => change.toJSON());
    return { savedHash: saved.hash, encoding, changes: serializedChanges };
  }
  const draftPath = getDraftPath(directory);
  const journal = createDraftJournal(fileSystem, draftPath, getDraft(), source.onDraftWrite);

  function storeViewState() {
    if (isClosed || !viewState || viewStateText !== text) return;
    const stored = { textId: getTextId(), viewState };
    // A failure costs only the cursor position and the undo history.
    lastViewStateWrite = lastViewStateWrite.then(() =>
      Promise.allSettled([writeViewState(fileSystem, viewStatePath, stored)]),
    );
  }

  function getChange(edit: BufferEdit): ChangeSet | undefined {
    if ('text' in edit) {
      return ChangeSet.of({ from: 0, to: text.length, insert: edit.text }, text.length);
    }
    const change = ChangeSet.fromJSON(edit.changes);
    return edit.revision === revision + 1 && change.length === text.length ? change : undefined;
  }

  async function takeSnapshot(): Promise<BufferSnapshot> {
    const snapshotText = text;
    const changeCount = changes.length;
    const lineEndings = mapLineEndings(saved.lineEndings, saved.text, changes);
    const snapshotContent = serializeText(snapshotText, lineEndings);
    return {
      bytes: await encodeTextFile({ content: snapshotContent, encoding, hasBom }),
      markSaved(hash) {
        saved = { text: snapshotText, lineEndings, hash };
        changes = changes.slice(changeCount);
        journal.replaceDraft(getDraft());
        storeViewState();
        return journal.flushWrites();
      },
    };
  }

  return {
    id: createId(),
    encoding,
    isDirty: () => !text.eq(saved.text),
    getContent() {
      const history = viewStateText === text ? viewState?.history : undefined;
      return { text: text.toString(), revision, viewState: viewState && { ...viewState, history } };
    },
    applyEdit(edit) {
      if (isClosed) return true;
      const change = getChange(edit);
      if (!change) return false;
      text = change.apply(text);
      revision = edit.revision;
      changes.push(change);
      journal.appendChange(change.toJSON());
      return true;
    },
    setViewState(viewRevision, newViewState) {
      if (viewRevision !== revision) return;
      viewState = newViewState;
      viewStateText = text;
      storeViewState();
    },
    takeSnapshot,
    async close() {
      isClosed = true;
      await Promise.all([journal.flushWrites(), lastViewStateWrite]);
    },
  };
}
