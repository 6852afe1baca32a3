import { createEdge, matchesFilter, type TextChunk } from './text-chunks';

/** Above this count, the rows at the far edge are evicted. */
export const MAX_WINDOW_ROW_COUNT = 10_000;
/** FlashList keeps the scroll position only when the row count changes, so evict many at once. */
const RETAINED_ROW_COUNT = 6000;

/** The loaded part of a file: adjacent chunks, joined. */
export type TextWindow = TextChunk;

export const EMPTY_WINDOW: TextWindow = {
  rows: [],
  start: createEdge(0),
  end: createEdge(0),
  readOffset: 0,
  isBinary: false,
};

export function prependChunk(window: TextWindow, chunk: TextChunk): TextWindow {
  const rows = chunk.rows.concat(window.rows);
  if (rows.length <= MAX_WINDOW_ROW_COUNT) return { ...window, rows, start: chunk.start };
  const endOffset = rows[RETAINED_ROW_COUNT].offset;
  return {
    ...window,
    rows: rows.slice(0, RETAINED_ROW_COUNT),
    start: chunk.start,
    end: createEdge(endOffset),
    readOffset: endOffset,
    partialRow: undefined,
  };
}

export function appendChunk(window: TextWindow, chunk: TextChunk): TextWindow {
  const rows = window.rows.concat(chunk.rows);
  const joined = { ...chunk, rows, start: window.start, isBinary: window.isBinary };
  if (rows.length <= MAX_WINDOW_ROW_COUNT) return joined;
  const retainedRows = rows.slice(-RETAINED_ROW_COUNT);
  return { ...joined, rows: retainedRows, start: createEdge(retainedRows[0].offset) };
}

/** Valid only when every row that matches `filter` also matched the window's previous filter. */
export function narrowWindow(window: TextWindow, filter: string): TextWindow {
  const { rows, partialRow } = window;
  return {
    ...window,
    rows: rows.filter((row) => matchesFilter(row, filter)),
    partialRow: partialRow && matchesFilter(partialRow, filter) ? partialRow : undefined,
  };
}
