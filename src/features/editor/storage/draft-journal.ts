import { joinPath } from '@engine';

import type { FileSystem } from '@/platform';

const FORMAT_VERSION = 1;

/** The changes made to saved content, each in the JSON form of a CodeMirror `ChangeSet`. */
export interface Draft {
  savedHash: string;
  /** Change offsets count the characters that this encoding yields. */
  encoding: string;
  changes: unknown[];
}

/** A draft as JSON Lines, so that a keystroke appends a few bytes whatever the file's size. */
interface DraftJournal {
  appendChange(change: unknown): void;
  replaceDraft(draft: Draft): void;
  /** Resolves when every call so far has been written or has reported its failure. */
  flushWrites(): Promise<void>;
}

async function readDraft(fileSystem: FileSystem, path: string): Promise<Draft | undefined> {
  const content = await fileSystem.readText(path);
  if (content === undefined) return undefined;
  // An interrupted append leaves a last line without a line feed.
  const [headerLine, ...changeLines] = content.split('\n').slice(0, -1);
  const { savedHash, encoding } = JSON.parse(headerLine) as Draft;
  return { savedHash, encoding, changes: changeLines.map((line): unknown => JSON.parse(line)) };
}

export function getDraftPath(directory: string): string {
  return joinPath(directory, 'draft.jsonl');
}

/** Returns the draft that applies to `savedHash`, and deletes one that a save has superseded. */
export async function loadDraft(fileSystem: FileSystem, directory: string, savedHash: string) {
  const draft = await readDraft(fileSystem, getDraftPath(directory));
  if (draft === undefined || draft.savedHash === savedHash) return draft;
  await fileSystem.removePath(getDraftPath(directory));
  return undefined;
}

function formatLines(values: unknown[]): Uint8Array {
  return new TextEncoder().encode(values.map((value) => `${JSON.stringify(value)}\n`).join(''));
}

/** `onWrite` receives the error of each write, or undefined after a success. */
export function createDraftJournal(
  fileSystem: FileSystem,
  path: string,
  initialDraft: Draft,
  onWrite: (error?: unknown) => void,
): DraftJournal {
  let draft = initialDraft;
  /** What the file holds. Undefined when that is unknown, and the file must be replaced whole. */
  let written: { draft: Draft; changeCount: number; byteCount: number } | undefined;
  let lastWrite = Promise.resolve();
  let isWriteQueued = false;

  async function writeDraft() {
    const writtenDraft = draft;
    const { changes, ...header } = writtenDraft;
    const changeCount = changes.length;
    const previous = written;
    written = undefined;
    if (changeCount === 0) return fileSystem.removePath(path);

    if (previous?.draft === writtenDraft) {
      const bytes = formatLines(changes.slice(previous.changeCount));
      await fileSystem.writeRange(path, previous.byteCount, bytes);
      written = { draft: writtenDraft, changeCount, byteCount: previous.byteCount + bytes.length };
    } else {
      const bytes = formatLines([{ version: FORMAT_VERSION, ...header }, ...changes]);
      await fileSystem.writeFile(path, bytes);
      written = { draft: writtenDraft, changeCount, byteCount: bytes.length };
    }
  }

  // Changes made during a write share the next one.
  function queueWrite() {
    if (isWriteQueued) return;
    isWriteQueued = true;
    lastWrite = lastWrite.then(() => {
      isWriteQueued = false;
      return writeDraft().then(() => onWrite(), onWrite);
    });
  }

  return {
    appendChange(change) {
      draft.changes.push(change);
      queueWrite();
    },
    replaceDraft(newDraft) {
      draft = newDraft;
      queueWrite();
    },
    flushWrites: () => lastWrite,
  };
}
