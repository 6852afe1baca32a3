/** A longer line is shown as several rows, which bounds the cost of one row. */
const MAX_ROW_BYTE_COUNT = 2048;

const LINE_FEED = 0x0a;
const MAX_UTF8_CONTINUATION_COUNT = 3;
/** No legacy multi-byte encoding uses a smaller byte inside a character. */
const MIN_LEGACY_TRAIL_BYTE = 0x30;
const MAX_LEGACY_SEARCH_LENGTH = 512;

/** A row's bytes are `start` to `end`, including its line feed. */
export interface RowRange {
  start: number;
  end: number;
}

/** Returns the first index from `index` on that cannot be inside a multi-byte character. */
function findCharacterBoundary(bytes: Uint8Array, index: number, encoding: string): number {
  if (encoding === 'utf-8') {
    const limit = Math.min(index + MAX_UTF8_CONTINUATION_COUNT, bytes.length);
    let boundary = index;
    while (boundary < limit && (bytes[boundary] & 0xc0) === 0x80) boundary += 1;
    return boundary;
  }
  const searched = bytes.subarray(index, index + MAX_LEGACY_SEARCH_LENGTH);
  return (
    index +
    Math.max(
      searched.findIndex((byte) => byte < MIN_LEGACY_TRAIL_BYTE),
      0,
    )
  );
}

/** Returns where the first whole row begins in `bytes`, which start at an arbitrary offset. */
export function findFirstRowStart(bytes: Uint8Array, encoding: string): number {
  const lineFeedIndex = bytes.subarray(0, MAX_ROW_BYTE_COUNT).indexOf(LINE_FEED);
  return lineFeedIndex === -1 ? findCharacterBoundary(bytes, 0, encoding) : lineFeedIndex + 1;
}

/**
 * Splits `bytes` from the row boundary `start`. Bytes after the last returned row are an
 * unterminated line. A line feed is never part of a character in an ASCII-compatible encoding.
 */
export function splitRows(bytes: Uint8Array, start: number, encoding: string): RowRange[] {
  const rows: RowRange[] = [];
  let rowStart = start;
  let lineFeedIndex = bytes.indexOf(LINE_FEED, rowStart);
  for (;;) {
    const lineEnd = lineFeedIndex === -1 ? bytes.length : lineFeedIndex;
    let end = lineFeedIndex + 1;
    // The margin leaves findCharacterBoundary enough bytes to search.
    if (lineEnd - rowStart > MAX_ROW_BYTE_COUNT + MAX_LEGACY_SEARCH_LENGTH) {
      end = findCharacterBoundary(bytes, rowStart + MAX_ROW_BYTE_COUNT, encoding);
    } else if (lineFeedIndex === -1) {
      return rows;
    } else {
      lineFeedIndex = bytes.indexOf(LINE_FEED, end);
    }
    rows.push({ start: rowStart, end });
    rowStart = end;
  }
}
