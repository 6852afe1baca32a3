import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';

import type { FileSystem } from '@/platform';

/** Headers are read through a buffer of this size, so that walking them needs few system calls. */
const BUFFER_BYTE_COUNT = 64 * 1024;
const SEARCH_CHUNK_BYTE_COUNT = 1024 * 1024;
/** No real metadata block comes near this size. */
const MAX_READ_BYTE_COUNT = 16 * 1024 * 1024;

/** Overwrites bytes at a file offset. No edit changes the length, so stored offsets stay valid. */
export interface ByteEdit {
  offset: number;
  bytes: Uint8Array;
}

type ReadFileBytes = (offset: number, byteCount: number) => Promise<Uint8Array>;

/** A part of a file. Offsets are relative to its start, and every access is clipped to it. */
export class ByteRange {
  constructor(
    private readonly readFileBytes: ReadFileBytes,
    readonly byteCount: number,
    readonly fileOffset = 0,
  ) {}

  getSubrange(offset: number, byteCount = Infinity): ByteRange {
    const start = Math.min(offset, this.byteCount);
    const clippedByteCount = Math.max(0, Math.min(byteCount, this.byteCount - start));
    return new ByteRange(this.readFileBytes, clippedByteCount, this.fileOffset + start);
  }

  async readBytes(offset = 0, byteCount = Infinity): Promise<Uint8Array> {
    const range = this.getSubrange(offset, byteCount);
    if (range.byteCount > MAX_READ_BYTE_COUNT) {
      throw new RangeError(
        `byteCount must be at most ${MAX_READ_BYTE_COUNT}, received ${range.byteCount}`,
      );
    }
    return this.readFileBytes(range.fileOffset, range.byteCount);
  }

  /** Decodes as Latin-1, so that a character's index is its byte offset. */
  async readText(offset = 0, byteCount = Infinity): Promise<string> {
    return latin1toString(await this.readBytes(offset, byteCount));
  }

  async readInteger(offset: number, byteCount: number, isLittleEndian = false): Promise<number> {
    return decodeInteger(await this.readBytes(offset, byteCount), isLittleEndian);
  }

  /** Returns an edit that sets every byte of the range to `value`. */
  async createFill(value = 0): Promise<ByteEdit> {
    const { length } = await this.readBytes();
    return { offset: this.fileOffset, bytes: new Uint8Array(length).fill(value) };
  }

  /** Resolves with the offset of every occurrence of the Latin-1 text `pattern`. */
  async findOffsets(pattern: string): Promise<number[]> {
    const patternBytes = latin1fromString(pattern);
    const offsets: number[] = [];
    for (let start = 0; start < this.byteCount; start += SEARCH_CHUNK_BYTE_COUNT) {
      const chunk = await this.readBytes(start, SEARCH_CHUNK_BYTE_COUNT + pattern.length - 1);
      let index = chunk.indexOf(patternBytes[0]);
      while (index !== -1) {
        if (hasBytesAt(chunk, index, patternBytes)) offsets.push(start + index);
        index = chunk.indexOf(patternBytes[0], index + 1);
      }
    }
    return offsets;
  }
}

function hasBytesAt(bytes: Uint8Array, offset: number, pattern: Uint8Array): boolean {
  for (let index = 1; index < pattern.length; index += 1) {
    if (bytes[offset + index] !== pattern[index]) return false;
  }
  return true;
}

export function decodeInteger(bytes: Uint8Array, isLittleEndian = false): number {
  const digits = isLittleEndian ? [...bytes].reverse() : [...bytes];
  return digits.reduce((value, digit) => value * 256 + digit, 0);
}

export function encodeInteger(value: number, byteCount: number, isLittleEndian = false) {
  const bytes = Uint8Array.from({ length: byteCount }, (_, index) => value >>> (8 * index));
  return isLittleEndian ? bytes : bytes.reverse();
}

export async function openByteRange(
  fileSystem: Pick<FileSystem, 'getFileStatus' | 'readRange'>,
  path: string,
): Promise<ByteRange> {
  let buffer: Uint8Array = new Uint8Array(0);
  let bufferOffset = 0;

  async function readFileBytes(offset: number, byteCount: number) {
    if (offset < bufferOffset || offset + byteCount > bufferOffset + buffer.length) {
      buffer = await fileSystem.readRange(path, offset, Math.max(byteCount, BUFFER_BYTE_COUNT));
      bufferOffset = offset;
    }
    return buffer.subarray(offset - bufferOffset, offset - bufferOffset + byteCount);
  }

  return new ByteRange(readFileBytes, (await fileSystem.getFileStatus(path))?.size ?? 0);
}
