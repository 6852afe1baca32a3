import { getBaseName } from '@engine';

import type { DocumentRow } from '@/store/schema/editor';

import { getDiff, type Diff } from '../text/diff-rows';
import { mergeTextFiles } from '../text/merge';
import {
  decodeTextFile,
  encodeTextFile,
  type EncodingChoice,
  type TextFile,
} from '../text/text-file';
import { getEncodingChoice } from './document-rows';
import type { EditorContext } from './editor-context';
import type { FetchedContent } from './fetch-content';

const MAX_DIFF_ROW_COUNT = 80;

export type ConflictChoice = 'merge' | 'copy' | 'overwrite';

export interface Conflict {
  /** Where the other change was made. */
  location: 'server' | 'local';
  fileName: string;
  /** `touched` is a new modification time with the same content. */
  change: 'edited' | 'touched' | 'deleted';
  modifiedAt: number | null;
  /** Null when the other content is missing or is not text. */
  diff: Diff | null;
  /** True when `diff` starts from the base. Otherwise it starts from the user's content. */
  isDiffFromBase: boolean;
  canMerge: boolean;
}

/** The three sides of a conflict. `theirs` is null when the file was deleted. */
export interface ConflictSides {
  row: DocumentRow;
  baseHash: string | null;
  ourHash: string;
  theirs: FetchedContent | null;
}

/** Resolves with undefined for content that is not in the store or is not text. */
export async function readTextContent(
  context: EditorContext,
  hash: string | null | undefined,
  choice: EncodingChoice,
): Promise<TextFile | undefined> {
  if (!hash || (await context.contents.getByteCount(hash)) === undefined) return undefined;
  const bytes = await context.contents.readBytes(hash);
  return decodeTextFile(bytes, choice).catch(() => undefined);
}

function readSides(context: EditorContext, { row, baseHash, ourHash, theirs }: ConflictSides) {
  const choice = getEncodingChoice(context, row);
  const hashes = [baseHash, ourHash, theirs?.hash];
  return Promise.all(hashes.map((hash) => readTextContent(context, hash, choice)));
}

export async function describeConflict(
  context: EditorContext,
  sides: ConflictSides,
  location: Conflict['location'],
  path: string,
): Promise<Conflict> {
  const [base, ours, theirs] = await readSides(context, sides);
  const isTouched = sides.theirs?.hash === sides.baseHash;
  const oldFile = base ?? ours;
  const hasDiff = oldFile && theirs && !isTouched;
  const existingFileChange = isTouched ? 'touched' : 'edited';
  return {
    location,
    fileName: getBaseName(path),
    change: sides.theirs ? existingFileChange : 'deleted',
    modifiedAt: sides.theirs?.modifiedAt ?? null,
    diff: hasDiff ? getDiff(oldFile.content, theirs.content, MAX_DIFF_ROW_COUNT) : null,
    isDiffFromBase: base !== undefined,
    canMerge: Boolean(!isTouched && base && ours && theirs && mergeTextFiles(base, ours, theirs)),
  };
}

/** Resolves with the hash of the merged content, or with null when the edits overlap. */
export async function mergeSides(
  context: EditorContext,
  sides: ConflictSides,
): Promise<string | null> {
  const [base, ours, theirs] = await readSides(context, sides);
  const merged = base && ours && theirs && mergeTextFiles(base, ours, theirs);
  return merged ? context.contents.addBytes(await encodeTextFile(merged)) : null;
}
