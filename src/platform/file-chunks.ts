// A DOM component gets no file access. It receives one file as base64 through a function prop,
// in chunks, so that encoding never blocks the JavaScript thread for long.
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

import type { FileSystem } from './file-system';

const CHUNK_BYTE_COUNT = 384 * 1024;

/** Resolves with base64. Only the last chunk is shorter than the chunk size. */
export type ReadChunk = (index: number) => Promise<string>;
export type WriteChunk = (index: number, base64: string) => Promise<void>;

export async function readFileChunk(
  fileSystem: FileSystem,
  path: string,
  index: number,
): Promise<string> {
  return toBase64(await fileSystem.readRange(path, index * CHUNK_BYTE_COUNT, CHUNK_BYTE_COUNT));
}

export function writeFileChunk(
  fileSystem: FileSystem,
  path: string,
  { index, base64 }: { index: number; base64: string },
): Promise<void> {
  return fileSystem.writeRange(path, index * CHUNK_BYTE_COUNT, fromBase64(base64));
}

/** Runs in the web view. */
export async function receiveFile(readChunk: ReadChunk): Promise<ArrayBuffer> {
  const chunks: Uint8Array<ArrayBuffer>[] = [];
  for (;;) {
    const chunk = fromBase64(await readChunk(chunks.length));
    chunks.push(chunk);
    if (chunk.length < CHUNK_BYTE_COUNT) return new Blob(chunks).arrayBuffer();
  }
}

/** Runs in the web view. */
export async function sendFile(content: ArrayBuffer, writeChunk: WriteChunk): Promise<void> {
  const bytes = new Uint8Array(content);
  for (let index = 0; index * CHUNK_BYTE_COUNT < bytes.length; index += 1) {
    const start = index * CHUNK_BYTE_COUNT;
    await writeChunk(index, toBase64(bytes.subarray(start, start + CHUNK_BYTE_COUNT)));
  }
}
