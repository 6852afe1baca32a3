import { memo } from 'react';

import { canOverflow, getTextWidth } from './grid-layout';
import type { Sheet } from './sheet';

/** A cell shows one line; the app shows the whole value of the selected cell. */
const MAX_SHOWN_LENGTH = 200;

export interface GridMetrics {
  fontSize: number;
  rowHeight: number;
  labelWidth: number;
  columnOffsets: number[];
}

interface GridRowProps {
  sheet: Sheet;
  metrics: GridMetrics;
  rowIndex: number;
  firstColumnIndex: number;
  lastColumnIndex: number;
  selectedColumnIndex: number | undefined;
  onSelect: (rowIndex: number, columnIndex: number) => void;
}

export function getIndexRange(firstIndex: number, lastIndex: number): number[] {
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) => firstIndex + index);
}

export const GridRow = memo(function GridRow({ sheet, metrics, rowIndex, ...props }: GridRowProps) {
  const { fontSize, rowHeight, labelWidth, columnOffsets } = metrics;

  /** Returns the column after the last one that the text of the cell covers. */
  function findEndIndex(columnIndex: number, text: string): number {
    let endIndex = columnIndex + 1;
    if (text === '' || !canOverflow(sheet, rowIndex, columnIndex)) return endIndex;
    const textEnd = columnOffsets[columnIndex] + getTextWidth(text.length, fontSize);
    const isFree = (index: number) =>
      index < sheet.columnCount && sheet.getCell(rowIndex, index).text === '';
    while (columnOffsets[endIndex] < textEnd && isFree(endIndex)) endIndex += 1;
    return endIndex;
  }

  function renderCell(columnIndex: number) {
    const { text, isNumeric } = sheet.getCell(rowIndex, columnIndex);
    const endIndex = findEndIndex(columnIndex, text);
    const overflowClass = endIndex > columnIndex + 1 ? 'sheet-overflow' : '';
    return (
      <div
        key={columnIndex}
        role="gridcell"
        aria-colindex={columnIndex + 2}
        aria-selected={columnIndex === props.selectedColumnIndex}
        className={`sheet-cell ${isNumeric ? 'sheet-number' : overflowClass}`}
        style={{
          left: labelWidth + columnOffsets[columnIndex],
          width: columnOffsets[endIndex] - columnOffsets[columnIndex],
        }}
        onClick={() => props.onSelect(rowIndex, columnIndex)}
      >
        {text.slice(0, MAX_SHOWN_LENGTH)}
      </div>
    );
  }

  return (
    <div
      role="row"
      aria-rowindex={rowIndex + 2}
      className="sheet-row"
      style={{ top: (rowIndex + 1) * rowHeight }}
    >
      <div
        role="rowheader"
        className="sheet-cell sheet-label sheet-corner"
        style={{ width: labelWidth }}
      >
        {rowIndex + 1}
      </div>
      {getIndexRange(props.firstColumnIndex, props.lastColumnIndex).map(renderCell)}
    </div>
  );
});
