/** Browsers limit an element's height to about 33 million pixels. */
export const MAX_ROW_COUNT = 500_000;

interface Cell {
  /** The value as the spreadsheet showed it. */
  text: string;
  isNumeric: boolean;
}

export interface SheetSummary {
  name: string;
  rowCount: number;
  columnCount: number;
  /** True when rows beyond MAX_ROW_COUNT were left out. */
  isTruncated: boolean;
}

export interface Sheet extends SheetSummary {
  getCell(rowIndex: number, columnIndex: number): Cell;
}

export const EMPTY_CELL: Cell = { text: '', isNumeric: false };

/** Returns the size of the smallest grid from A1 that holds every value of the sparse `rows`. */
export function measureRows<Value>(
  rows: (Value[] | undefined)[],
  hasValue: (value: Value) => boolean,
): Omit<SheetSummary, 'name'> {
  let rowCount = 0;
  let columnCount = 0;
  rows.forEach((row, rowIndex) =>
    row?.forEach((value, columnIndex) => {
      if (!hasValue(value)) return;
      rowCount = rowIndex + 1;
      columnCount = Math.max(columnCount, columnIndex + 1);
    }),
  );
  return {
    rowCount: Math.min(rowCount, MAX_ROW_COUNT),
    columnCount,
    isTruncated: rowCount > MAX_ROW_COUNT,
  };
}
