import type { DocumentRow } from '@/store/schema/editor';

import { getProblem } from '../editor-error';
import { replaceContent } from './buffers';
import { describeConflict, mergeSides, type ConflictSides } from './conflict';
import { getRemoteTarget, setBase, type RemoteTarget } from './document-rows';
import {
  getDocument,
  getDocumentState,
  runDocumentTask,
  updateDocumentState,
  type EditorContext,
} from './editor-context';
import { fetchRemoteContent, type FetchedContent } from './fetch-content';
import { startHealthCheck, type HealthCheck } from './health-check';
import { replaceRemoteFile, type Replacement } from './replace-remote-file';
import { saveRemoteCopy } from './save-copy';
import { saveDocument, writeLocalFile, type SaveResult } from './save-document';

type UploadResult =
  | { outcome: 'uploaded'; replacement: Replacement; healthCheck: HealthCheck | null }
  | Exclude<SaveResult, { outcome: 'saved' }>;

/** Many servers report whole minutes, so an equal time does not imply equal content. */
function isBaseUnchanged(row: DocumentRow, theirs: FetchedContent | null): boolean {
  if (theirs?.hash !== row.baseHash) return false;
  const hasBothTimes = theirs.modifiedAt !== null && row.baseModifiedAt !== null;
  return !hasBothTimes || theirs.modifiedAt === row.baseModifiedAt;
}

function getSides(
  context: EditorContext,
  id: string,
  theirs: FetchedContent | null,
): ConflictSides {
  const row = getDocument(context, id);
  if (row.savedHash === null) throw new Error(`document ${id} has no saved content`);
  return { row, baseHash: row.baseHash, ourHash: row.savedHash, theirs };
}

/** Makes `hash` the content and `theirs` the base, unless the user has edited since `sides`. */
function rebaseDocument(context: EditorContext, sides: ConflictSides, hash: string): Promise<void> {
  const { id } = sides.row;
  return runDocumentTask(context, id, async () => {
    const row = getDocument(context, id);
    if (row.hasDraft || row.savedHash !== sides.ourHash) return;
    await writeLocalFile(context, id, hash);
    await replaceContent(context, id, hash);
    // The base moves last: with the old content, the new base would hide the conflict.
    if (sides.theirs) setBase(context, row, sides.theirs);
  });
}

async function saveConflictCopy(
  context: EditorContext,
  sides: ConflictSides,
  target: RemoteTarget,
) {
  const { row, ourHash, theirs } = sides;
  const copy = await saveRemoteCopy(context, ourHash, target, theirs?.mode ?? null);
  // The edits now live in the copy. A file in Local Files is the user's own, and keeps them too.
  const serverHash = theirs?.hash ?? row.baseHash;
  if (row.bookmarkId !== null && serverHash !== null) {
    await rebaseDocument(context, sides, serverHash);
  }
  return copy;
}

async function uploadSavedContent(
  context: EditorContext,
  id: string,
  target: RemoteTarget,
): Promise<UploadResult> {
  const healthCheck = startHealthCheck(context, target);
  /** The server's content that the user agreed to overwrite; null stands for a deleted file. */
  let overwritableHash: string | null | undefined;

  // The server is read again after each answer, since it may change while the question shows.
  for (;;) {
    const theirs = await fetchRemoteContent(context, target);
    const sides = getSides(context, id, theirs);
    const theirHash = theirs?.hash ?? null;
    const isAccepted = theirHash === overwritableHash || theirHash === sides.ourHash;
    if (isAccepted || isBaseUnchanged(sides.row, theirs)) {
      await healthCheck?.waitForBaseline();
      const replacement = await replaceRemoteFile(context, target, sides.ourHash, theirs);
      setBase(context, getDocument(context, id), replacement);
      return { outcome: 'uploaded', replacement, healthCheck };
    }

    const conflict = await describeConflict(context, sides, 'server', target.path);
    updateDocumentState(context, id, { isAwaitingAnswer: true });
    const choice = await context.askAboutConflict(conflict);
    updateDocumentState(context, id, { isAwaitingAnswer: false });
    if (choice === undefined) return { outcome: 'cancelled' };
    // The editor accepts input until the question appears.
    const saveResult = await saveDocument(context, id);
    if (saveResult.outcome !== 'saved') return saveResult;
    const latestSides = getSides(context, id, theirs);

    if (choice === 'copy') {
      return { outcome: 'copied', copy: await saveConflictCopy(context, latestSides, target) };
    }
    if (choice === 'overwrite') overwritableHash = theirHash;
    const mergedHash = choice === 'merge' ? await mergeSides(context, latestSides) : null;
    if (mergedHash !== null) await rebaseDocument(context, latestSides, mergedHash);
  }
}

/** Saves on the device first, so that a failure leaves the edits there, marked as not uploaded. */
export async function uploadDocument(context: EditorContext, id: string): Promise<UploadResult> {
  const target = getRemoteTarget(context, getDocument(context, id));
  if (!target || getDocumentState(context, id).upload === 'running')
    return { outcome: 'cancelled' };
  updateDocumentState(context, id, { upload: 'running' });
  try {
    const result = await context.contents.runOperation(async () => {
      const saveResult = await saveDocument(context, id);
      return saveResult.outcome === 'saved' ? uploadSavedContent(context, id, target) : saveResult;
    });
    const upload = result.outcome === 'uploaded' ? 'confirmed' : undefined;
    updateDocumentState(context, id, { upload });
    return result;
  } catch (error) {
    const hasStarted = getProblem(error)?.code !== 'unencodable';
    updateDocumentState(context, id, { upload: hasStarted ? 'failed' : undefined });
    throw error;
  }
}
