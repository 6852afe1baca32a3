import { applyHunks, getHunks, splitLines, type Hunk } from './line-diff';
import type { TextFile } from './text-file';

function isSameHunk(left: Hunk, right: Hunk): boolean {
  return (
    left.startIndex === right.startIndex &&
    left.endIndex === right.endIndex &&
    left.lines.join('') === right.lines.join('')
  );
}

/** An insertion that touches the other edit overlaps it: it may belong on either side. */
function isOverlapping(earlier: Hunk, later: Hunk): boolean {
  const hasInsertion = [earlier, later].some((hunk) => hunk.startIndex === hunk.endIndex);
  return hasInsertion ? later.startIndex <= earlier.endIndex : later.startIndex < earlier.endIndex;
}

/** A three-way merge by line. Returns null when the edits overlap or the formats differ. */
export function mergeTextFiles(base: TextFile, ours: TextFile, theirs: TextFile): TextFile | null {
  const hasSameFormat = [ours, theirs].every(
    (file) => file.encoding === base.encoding && file.hasBom === base.hasBom,
  );
  if (!hasSameFormat) return null;

  const baseLines = splitLines(base.content);
  const allHunks = [ours, theirs]
    .flatMap((file) => getHunks(baseLines, splitLines(file.content)))
    .sort((left, right) => left.startIndex - right.startIndex);

  const hunks: Hunk[] = [];
  for (const hunk of allHunks) {
    const previousHunk = hunks.at(-1);
    if (previousHunk && isSameHunk(previousHunk, hunk)) continue;
    if (previousHunk && isOverlapping(previousHunk, hunk)) return null;
    hunks.push(hunk);
  }
  return { ...base, content: applyHunks(baseLines, hunks).join('') };
}
