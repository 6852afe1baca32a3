import { countCommonPrefix, getHunks, splitLines, type Hunk } from './line-diff';

const CONTEXT_LINE_COUNT = 2;
const MAX_ROW_LENGTH = 160;
/** Characters shown before the first difference in a clipped line. */
const LEADING_CHARACTER_COUNT = 30;

export interface DiffRow {
  kind: 'context' | 'removed' | 'added' | 'gap';
  /** Set on context rows: the line's number in the old content. */
  lineNumber?: number;
  text: string;
}

export interface Diff {
  rows: DiffRow[];
  /** Changed lines that did not fit in `rows`. */
  omittedLineCount: number;
  /** True when the contents differ in nothing but their line endings. */
  isLineEndingChange: boolean;
}

function splitBareLines(content: string): string[] {
  return splitLines(content).map((line) => line.replace(/[\r\n]+$/, ''));
}

/** Clips a long line, such as minified code, to the part where it differs from `counterpart`. */
function clipLine(line: string, counterpart = ''): string {
  if (line.length <= MAX_ROW_LENGTH) return line;
  const startIndex = Math.max(countCommonPrefix(line, counterpart) - LEADING_CHARACTER_COUNT, 0);
  const endIndex = startIndex + MAX_ROW_LENGTH;
  const prefix = startIndex > 0 ? '…' : '';
  const suffix = endIndex < line.length ? '…' : '';
  return prefix + line.slice(startIndex, endIndex) + suffix;
}

function getContextRows(lines: string[], startIndex: number, endIndex: number): DiffRow[] {
  return lines.slice(startIndex, endIndex).map((line, offset) => ({
    kind: 'context',
    lineNumber: startIndex + offset + 1,
    text: clipLine(line),
  }));
}

function getChangedRows(oldLines: string[], hunk: Hunk, maxRowCount: number): DiffRow[] {
  const maxCountPerSide = Math.ceil(maxRowCount / 2);
  const removedLines = oldLines.slice(hunk.startIndex, hunk.endIndex);
  const createRows = (kind: DiffRow['kind'], lines: string[], counterparts: string[]) =>
    lines
      .slice(0, maxCountPerSide)
      .map((line, index) => ({ kind, text: clipLine(line, counterparts[index]) }));
  return [
    ...createRows('removed', removedLines, hunk.lines),
    ...createRows('added', hunk.lines, removedLines),
  ];
}

/** Returns about `maxRowCount` rows at most. */
export function getDiff(oldContent: string, newContent: string, maxRowCount: number): Diff {
  const oldLines = splitBareLines(oldContent);
  const hunks = getHunks(oldLines, splitBareLines(newContent));
  const rows: DiffRow[] = [];
  let omittedLineCount = 0;
  let shownEndIndex = 0;

  hunks.forEach((hunk, hunkIndex) => {
    omittedLineCount += hunk.endIndex - hunk.startIndex + hunk.lines.length;
    if (rows.length >= maxRowCount) return;
    const changedRows = getChangedRows(oldLines, hunk, maxRowCount - rows.length);
    omittedLineCount -= changedRows.length;

    const startIndex = Math.max(hunk.startIndex - CONTEXT_LINE_COUNT, shownEndIndex);
    if (hunkIndex > 0 && startIndex > shownEndIndex) rows.push({ kind: 'gap', text: '' });
    const nextStartIndex = hunks[hunkIndex + 1]?.startIndex ?? oldLines.length;
    shownEndIndex = Math.min(hunk.endIndex + CONTEXT_LINE_COUNT, nextStartIndex);
    rows.push(
      ...getContextRows(oldLines, startIndex, hunk.startIndex),
      ...changedRows,
      ...getContextRows(oldLines, hunk.endIndex, shownEndIndex),
    );
  });

  const isLineEndingChange = hunks.length === 0 && oldContent !== newContent;
  return { rows, omittedLineCount, isLineEndingChange };
}
