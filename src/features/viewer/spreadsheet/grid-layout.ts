import type { Sheet } from './sheet';

export const CELL_PADDING = 8;
/** The average width of the system font's characters, in ems, with some room for wide ones. */
const CHARACTER_WIDTH = 0.64;
const MIN_COLUMN_LENGTH = 6;
const MAX_COLUMN_LENGTH = 26;
const SAMPLE_ROW_COUNT = 200;

export function getTextWidth(characterCount: number, fontSize: number): number {
  return Math.ceil(characterCount * CHARACTER_WIDTH * fontSize) + 2 * CELL_PADDING;
}

/** Returns "A" for 0, "Z" for 25 and "AA" for 26. */
export function getColumnName(columnIndex: number): string {
  const letter = String.fromCharCode(65 + (columnIndex % 26));
  return columnIndex < 26 ? letter : getColumnName(Math.floor(columnIndex / 26) - 1) + letter;
}

/** Text runs on into an empty neighbor, as a title above a table does. */
export function canOverflow(sheet: Sheet, rowIndex: number, columnIndex: number): boolean {
  return (
    columnIndex + 1 < sheet.columnCount &&
    !sheet.getCell(rowIndex, columnIndex).isNumeric &&
    sheet.getCell(rowIndex, columnIndex + 1).text === ''
  );
}

/** The first rows, and rows spread evenly up to the last. */
function getSampleRowIndexes(rowCount: number): number[] {
  const count = Math.min(rowCount, SAMPLE_ROW_COUNT);
  const firstIndexes = Array.from({ length: count }, (_, index) => index);
  const spreadIndexes = firstIndexes.map(
    (index) => Math.ceil(((index + 1) * rowCount) / count) - 1,
  );
  return [...new Set([...firstIndexes, ...spreadIndexes])];
}

/** Returns each column's left edge, and then the right edge of the last column. */
export function getColumnOffsets(sheet: Sheet, fontSize: number): number[] {
  const rowIndexes = getSampleRowIndexes(sheet.rowCount);
  const offsets = [0];
  for (let columnIndex = 0; columnIndex < sheet.columnCount; columnIndex += 1) {
    const lengths = rowIndexes
      .filter((rowIndex) => !canOverflow(sheet, rowIndex, columnIndex))
      .map((rowIndex) => sheet.getCell(rowIndex, columnIndex).text.length);
    const length = Math.min(Math.max(MIN_COLUMN_LENGTH, ...lengths), MAX_COLUMN_LENGTH);
    offsets.push(offsets[columnIndex] + getTextWidth(length, fontSize));
  }
  return offsets;
}

/** Returns the column that contains the horizontal position `x`, or the nearest one. */
export function findColumnIndex(columnOffsets: number[], x: number): number {
  const nextIndex = columnOffsets.findIndex((offset) => offset > x);
  return nextIndex === -1 ? columnOffsets.length - 2 : Math.max(nextIndex - 1, 0);
}
