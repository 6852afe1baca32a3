import { diffArrays } from 'diff';

/** Myers' algorithm is quadratic in this count. Beyond it, the changed region is one hunk. */
const MAX_EDIT_LENGTH = 600;

/** Replaces the old lines `startIndex` up to, and excluding, `endIndex` with `lines`. */
export interface Hunk {
  startIndex: number;
  endIndex: number;
  lines: string[];
}

/** Each line keeps its ending. */
export function splitLines(content: string): string[] {
  return content.match(/[^\r\n]+(?:\r\n?|\n)?|\r\n?|\n/g) ?? [];
}

export function countCommonPrefix(left: ArrayLike<string>, right: ArrayLike<string>): number {
  const maxCount = Math.min(left.length, right.length);
  let count = 0;
  while (count < maxCount && left[count] === right[count]) count += 1;
  return count;
}

function countCommonSuffix(left: string[], right: string[], prefixCount: number): number {
  const maxCount = Math.min(left.length, right.length) - prefixCount;
  let count = 0;
  while (count < maxCount && left[left.length - 1 - count] === right[right.length - 1 - count]) {
    count += 1;
  }
  return count;
}

export function getHunks(oldLines: string[], newLines: string[]): Hunk[] {
  const prefixCount = countCommonPrefix(oldLines, newLines);
  const suffixCount = countCommonSuffix(oldLines, newLines, prefixCount);
  const oldRegion = oldLines.slice(prefixCount, oldLines.length - suffixCount);
  const newRegion = newLines.slice(prefixCount, newLines.length - suffixCount);
  const changes = diffArrays(oldRegion, newRegion, { maxEditLength: MAX_EDIT_LENGTH });
  if (!changes) {
    return [
      { startIndex: prefixCount, endIndex: prefixCount + oldRegion.length, lines: newRegion },
    ];
  }

  const hunks: Hunk[] = [];
  let oldIndex = prefixCount;
  for (const change of changes) {
    if (!change.added && !change.removed) {
      oldIndex += change.count;
      continue;
    }
    if (hunks.at(-1)?.endIndex !== oldIndex) {
      hunks.push({ startIndex: oldIndex, endIndex: oldIndex, lines: [] });
    }
    const hunk = hunks[hunks.length - 1];
    if (change.added) hunk.lines = hunk.lines.concat(change.value);
    else oldIndex += change.count;
    hunk.endIndex = oldIndex;
  }
  return hunks;
}

/** `hunks` must be in order and must not overlap. */
export function applyHunks(oldLines: string[], hunks: Hunk[]): string[] {
  const parts: string[][] = [];
  let oldIndex = 0;
  for (const hunk of hunks) {
    parts.push(oldLines.slice(oldIndex, hunk.startIndex), hunk.lines);
    oldIndex = hunk.endIndex;
  }
  parts.push(oldLines.slice(oldIndex));
  return parts.flat();
}
