import { TextDecoder } from '@exodus/bytes/encoding.js';

import type { FileSource } from '../file/file-source';
import { findFirstRowStart, splitRows, type RowRange } from './split-lines';

/** The unfiltered rows that one chunk may add, so that a chunk never evicts the visible rows. */
const MAX_CHUNK_ROW_COUNT = 2000;
const EDGE_BYTE_COUNT = 64;
/** ANSI color sequences, line endings and other control characters except tab. */
const UNPRINTABLE_PATTERN = /\x1b\[[\d;]*[A-Za-z]|[\x00-\x08\x0a-\x1f\x7f]/g;

export interface TextRow {
  /** The byte offset in the file, which identifies the row. */
  offset: number;
  text: string;
}

/** A row boundary. `bytes` are the file's bytes on the loaded side of it, when they are known. */
interface Edge {
  offset: number;
  bytes: Uint8Array;
}

export interface TextChunk {
  /** The rows that match the filter. */
  rows: TextRow[];
  start: Edge;
  end: Edge;
  /** The file's last line when it has no line feed yet. It begins at `end`. */
  partialRow?: TextRow;
  /** The offset after the last byte that the chunk accounts for. */
  readOffset: number;
  isBinary: boolean;
}

export interface ChunkRequest {
  byteCount: number;
  fileSize: number;
  /** In lower case. Empty matches every row. */
  filter: string;
}

/** A method resolves with null when the file no longer has the bytes of `edge`. */
interface ChunkReader {
  readAround(offset: number, request: ChunkRequest, keep: 'first' | 'last'): Promise<TextChunk>;
  readBefore(edge: Edge, request: ChunkRequest): Promise<TextChunk | null>;
  readAfter(edge: Edge, request: ChunkRequest): Promise<TextChunk | null>;
}

export function createEdge(offset: number): Edge {
  return { offset, bytes: new Uint8Array() };
}

export function matchesFilter(row: TextRow, filter: string): boolean {
  return filter === '' || row.text.toLowerCase().includes(filter);
}

function hasBytesAt(bytes: Uint8Array, index: number, expected: Uint8Array): boolean {
  return expected.every((byte, position) => bytes[index + position] === byte);
}

export function createChunkReader(
  source: Pick<FileSource, 'readRange'>,
  encoding: string,
): ChunkReader {
  const decoder = new TextDecoder(encoding);

  function decodeRows(bytes: Uint8Array, offset: number, ranges: RowRange[], filter: string) {
    if (ranges.length === 0) return [];
    const decodeText = ({ start, end }: RowRange) =>
      decoder.decode(bytes.subarray(start, end)).replace(UNPRINTABLE_PATTERN, '');
    // Most chunks of a search have no match, and one decoding call is far faster than one a row.
    const whole = { start: ranges[0].start, end: ranges[ranges.length - 1].end };
    if (filter !== '' && !decodeText(whole).toLowerCase().includes(filter)) return [];
    return ranges
      .map((range) => ({ offset: offset + range.start, text: decodeText(range) }))
      .filter((row) => matchesFilter(row, filter));
  }

  function decodePartialRow(bytes: Uint8Array, offset: number, filter: string) {
    // Streaming holds back a character that the writer has not finished.
    const text = new TextDecoder(encoding).decode(bytes, { stream: true });
    const row = { offset, text: text.replace(UNPRINTABLE_PATTERN, '') };
    return row.text !== '' && matchesFilter(row, filter) ? row : undefined;
  }

  /** `bytes` begin at `offset` in the file, and `ranges` are contiguous from `start`. */
  function createChunk(
    { bytes, offset, start }: { bytes: Uint8Array; offset: number; start: number },
    ranges: RowRange[],
    { fileSize, filter }: ChunkRequest,
    keep: 'first' | 'last',
  ): TextChunk {
    let rows = decodeRows(bytes, offset, ranges, filter);
    let startIndex = start;
    let endIndex = ranges.at(-1)?.end ?? start;
    let readIndex = endIndex;
    if (offset + bytes.length >= fileSize) readIndex = bytes.length;
    if (rows.length > MAX_CHUNK_ROW_COUNT && keep === 'first') {
      endIndex = readIndex = rows[MAX_CHUNK_ROW_COUNT].offset - offset;
      rows = rows.slice(0, MAX_CHUNK_ROW_COUNT);
    } else if (rows.length > MAX_CHUNK_ROW_COUNT) {
      rows = rows.slice(-MAX_CHUNK_ROW_COUNT);
      startIndex = rows[0].offset - offset;
    }
    const startBytes = bytes.slice(startIndex, startIndex + EDGE_BYTE_COUNT);
    const endBytes = bytes.slice(Math.max(endIndex - EDGE_BYTE_COUNT, 0), endIndex);
    return {
      rows,
      start: { offset: offset + startIndex, bytes: startBytes },
      end: { offset: offset + endIndex, bytes: endBytes },
      partialRow: decodePartialRow(bytes.subarray(endIndex, readIndex), offset + endIndex, filter),
      readOffset: offset + readIndex,
      isBinary: offset === 0 && bytes.includes(0),
    };
  }

  const findStart = (bytes: Uint8Array, offset: number) =>
    offset === 0 ? 0 : findFirstRowStart(bytes, encoding);

  return {
    async readAround(offset, request, keep) {
      const byteCount = Math.min(request.byteCount, request.fileSize - offset);
      const bytes = byteCount > 0 ? await source.readRange(offset, byteCount) : new Uint8Array();
      const start = findStart(bytes, offset);
      return createChunk(
        { bytes, offset, start },
        splitRows(bytes, start, encoding),
        request,
        keep,
      );
    },

    async readBefore(edge, request) {
      const offset = Math.max(edge.offset - request.byteCount, 0);
      const length = edge.offset - offset;
      const readBytes = await source.readRange(offset, length + edge.bytes.length);
      if (readBytes.length < length || !hasBytesAt(readBytes, length, edge.bytes)) return null;
      const bytes = readBytes.subarray(0, length);
      const start = findStart(bytes, offset);
      const ranges = splitRows(bytes, start, encoding);
      // The edge is inside a line when that line is longer than a row.
      const splitEnd = ranges.at(-1)?.end ?? start;
      if (splitEnd < length) ranges.push({ start: splitEnd, end: length });
      return createChunk({ bytes, offset, start }, ranges, request, 'last');
    },

    async readAfter(edge, request) {
      const start = edge.bytes.length;
      const offset = edge.offset - start;
      const byteCount = Math.min(start + request.byteCount, request.fileSize - offset);
      const bytes = await source.readRange(offset, byteCount);
      if (bytes.length < byteCount || !hasBytesAt(bytes, 0, edge.bytes)) return null;
      const ranges = splitRows(bytes, start, encoding);
      return createChunk({ bytes, offset, start }, ranges, request, 'first');
    },
  };
}
