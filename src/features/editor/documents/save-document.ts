import { documentsTable } from '@/store/schema/editor';

import { replaceContent, updateDraftFlag } from './buffers';
import { describeConflict, mergeSides } from './conflict';
import {
  getDocument,
  getDocumentState,
  runDocumentTask,
  type EditorContext,
} from './editor-context';
import { fetchLocalContent } from './fetch-content';
import { saveLocalCopy, type SavedCopy } from './save-copy';

export type SaveResult =
  { outcome: 'saved' } | { outcome: 'copied'; copy: SavedCopy } | { outcome: 'cancelled' };

/** Writes stored content to a local document's file. Does nothing for a remote document. */
export async function writeLocalFile(context: EditorContext, id: string, hash: string) {
  const { bookmarkId, path } = getDocument(context, id);
  if (bookmarkId !== null) return;
  const bytes = await context.contents.readBytes(hash);
  await context.fileSystem.writeFile(context.library.getAbsolutePath(path), bytes);
  context.library.notifyChange();
}

/**
 * Wi-Fi Share, iCloud and other apps can change a local file while it has a draft.
 * Resolves with undefined when `ourHash` may be written over the file.
 */
async function resolveLocalConflict(
  context: EditorContext,
  id: string,
  ourHash: string,
): Promise<SaveResult | undefined> {
  const row = getDocument(context, id);
  if (row.bookmarkId !== null) return undefined;
  const theirs = await fetchLocalContent(context, row.path);
  if (theirs?.hash === row.savedHash || theirs?.hash === ourHash) return undefined;

  const sides = { row, baseHash: row.savedHash, ourHash, theirs };
  const choice = await context.askAboutConflict(
    await describeConflict(context, sides, 'local', row.path),
  );
  if (choice === 'overwrite') return undefined;
  if (choice === 'copy') {
    const copy = await saveLocalCopy(context, ourHash, row.path);
    await replaceContent(context, id, theirs?.hash ?? row.savedHash);
    return { outcome: 'copied', copy };
  }
  const mergedHash = choice === 'merge' ? await mergeSides(context, sides) : null;
  if (mergedHash === null) return { outcome: 'cancelled' };
  await writeLocalFile(context, id, mergedHash);
  await replaceContent(context, id, mergedHash);
  return { outcome: 'saved' };
}

/** Saves the draft on the device: as the working copy of a remote file, or in Local Files. */
export function saveDocument(context: EditorContext, id: string): Promise<SaveResult> {
  return runDocumentTask(context, id, async () => {
    const { buffer } = getDocumentState(context, id);
    if (!buffer?.isDirty()) return { outcome: 'saved' };
    const snapshot = await buffer.takeSnapshot();
    const savedHash = await context.contents.addBytes(snapshot.bytes);
    const conflictResult = await resolveLocalConflict(context, id, savedHash);
    if (conflictResult) return conflictResult;

    await writeLocalFile(context, id, savedHash);
    const previousHash = getDocument(context, id).savedHash;
    context.store.updateRow(documentsTable, id, { savedHash });
    // The journal applies to `previousHash`, and is replaced only once the new row is on disk.
    await context.store.flushChanges().catch((error: unknown) => {
      context.store.updateRow(documentsTable, id, { savedHash: previousHash });
      throw error;
    });
    await snapshot.markSaved(savedHash);
    updateDraftFlag(context, id, buffer);
    return { outcome: 'saved' };
  });
}
