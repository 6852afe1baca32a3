import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState, type Ref } from 'react';

import { getScrollPosition, useScrollHandle, type ScrollHandle } from '../dom/scroll-handle';
import { findColumnIndex, getColumnName, getColumnOffsets, getTextWidth } from './grid-layout';
import { getIndexRange, GridRow, type GridMetrics } from './grid-row';
import { getGridStyles, type GridColors } from './grid-styles';
import type { Sheet } from './sheet';

const ROW_HEIGHT_RATIO = 2.4;
/** Rows and pixels drawn beyond the screen, so that a fling shows no gap. */
const SPARE_ROW_COUNT = 20;
const SPARE_WIDTH = 300;

export interface SelectedCell {
  /** Such as "B12". */
  address: string;
  text: string;
}

export interface GridProps {
  ref: Ref<ScrollHandle>;
  colors: GridColors;
  fontSize: number;
  onSelectionChange: (cell: SelectedCell | null) => void;
  onPositionChange: (position: { fraction: number; isLong: boolean }) => void;
}

function getMetrics(sheet: Sheet, fontSize: number): GridMetrics {
  return {
    fontSize,
    rowHeight: Math.round(fontSize * ROW_HEIGHT_RATIO),
    labelWidth: getTextWidth(Math.max(String(sheet.rowCount).length, 3), fontSize - 2),
    columnOffsets: getColumnOffsets(sheet, fontSize),
  };
}

function getDrawnRange(scroller: Element, sheet: Sheet, { rowHeight, columnOffsets }: GridMetrics) {
  const { scrollTop, scrollLeft, clientHeight, clientWidth } = scroller;
  const lastVisibleRow = Math.ceil((scrollTop + clientHeight) / rowHeight);
  return {
    firstRow: Math.max(Math.floor(scrollTop / rowHeight) - SPARE_ROW_COUNT, 0),
    lastRow: Math.min(lastVisibleRow + SPARE_ROW_COUNT, sheet.rowCount - 1),
    firstColumn: findColumnIndex(columnOffsets, scrollLeft - SPARE_WIDTH),
    lastColumn: findColumnIndex(columnOffsets, scrollLeft + clientWidth + SPARE_WIDTH),
  };
}

/** Runs in the web view. Draws only the cells near the screen. */
export function Grid({ ref, sheet, colors, fontSize, ...props }: GridProps & { sheet: Sheet }) {
  const scrollerRef = useRef<HTMLDivElement>(null);
  const metrics = useMemo(() => getMetrics(sheet, fontSize), [sheet, fontSize]);
  const [range, setRange] = useState({ firstRow: 0, lastRow: -1, firstColumn: 0, lastColumn: -1 });
  const [position, setPosition] = useState({ fraction: 0, isLong: false });
  const [selection, setSelection] = useState<{ row: number; column: number }>();
  const selectCell = useCallback(
    (row: number, column: number) => setSelection({ row, column }),
    [],
  );
  useScrollHandle(ref, () => scrollerRef.current);

  useEffect(() => {
    const scroller = scrollerRef.current;
    if (!scroller) return;
    const updateRange = () => {
      setRange(getDrawnRange(scroller, sheet, metrics));
      setPosition(getScrollPosition(scroller));
    };
    const observer = new ResizeObserver(updateRange);
    observer.observe(scroller);
    scroller.addEventListener('scroll', updateRange);
    return () => {
      observer.disconnect();
      scroller.removeEventListener('scroll', updateRange);
    };
  }, [sheet, metrics]);

  const reportPosition = useEffectEvent(() => props.onPositionChange(position));
  useEffect(() => void reportPosition(), [position.fraction, position.isLong]);

  const reportSelection = useEffectEvent(() => {
    if (!selection) return props.onSelectionChange(null);
    const address = `${getColumnName(selection.column)}${selection.row + 1}`;
    props.onSelectionChange({ address, text: sheet.getCell(selection.row, selection.column).text });
  });
  useEffect(() => void reportSelection(), [selection]);

  const { rowHeight, labelWidth, columnOffsets } = metrics;
  const width = labelWidth + columnOffsets[sheet.columnCount];
  return (
    <div
      ref={scrollerRef}
      role="grid"
      aria-label={sheet.name}
      aria-rowcount={sheet.rowCount + 1}
      aria-colcount={sheet.columnCount + 1}
      className="sheet"
    >
      <style>{getGridStyles(colors, fontSize, rowHeight)}</style>
      <div className="sheet-body" style={{ width, height: (sheet.rowCount + 1) * rowHeight }}>
        <div role="row" aria-rowindex={1} className="sheet-row sheet-head">
          <div className="sheet-cell sheet-label sheet-corner" style={{ width: labelWidth }} />
          {getIndexRange(range.firstColumn, range.lastColumn).map((column) => (
            <div
              key={column}
              role="columnheader"
              className="sheet-cell sheet-label"
              style={{
                left: labelWidth + columnOffsets[column],
                width: columnOffsets[column + 1] - columnOffsets[column],
              }}
            >
              {getColumnName(column)}
            </div>
          ))}
        </div>
        {getIndexRange(range.firstRow, range.lastRow).map((row) => (
          <GridRow
            key={row}
            sheet={sheet}
            metrics={metrics}
            rowIndex={row}
            firstColumnIndex={range.firstColumn}
            lastColumnIndex={range.lastColumn}
            selectedColumnIndex={selection?.row === row ? selection.column : undefined}
            onSelect={selectCell}
          />
        ))}
      </div>
    </div>
  );
}
