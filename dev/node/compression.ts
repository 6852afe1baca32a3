import { pipeline } from 'node:stream';
import zlib from 'node:zlib';

import { StreamReader } from './stream-reader';

const CHUNK_BYTE_COUNT = 64 * 1024;

/** Returns a reader of the decompressed bytes of `source`. */
export function createInflatingReader(source: StreamReader, closeSignal: AbortSignal) {
  async function* readChunks() {
    while (await source.waitForBytes(0)) yield await source.readChunk(CHUNK_BYTE_COUNT, 0);
  }
  const inflate = zlib.createInflate({ chunkSize: CHUNK_BYTE_COUNT });
  // The reader receives every error, because `pipeline` destroys `inflate` with it.
  pipeline(readChunks, inflate, () => {});
  return new StreamReader(inflate, closeSignal);
}

/** Compresses one zlib stream piece by piece. */
export class Deflater {
  private readonly deflate = zlib.createDeflate({ flush: zlib.constants.Z_SYNC_FLUSH });
  private readonly chunks: Buffer[] = [];

  constructor() {
    this.deflate.on('data', (chunk: Buffer) => this.chunks.push(chunk));
  }

  async compressBytes(bytes: Uint8Array): Promise<Uint8Array> {
    await new Promise((resolve) => this.deflate.write(bytes, resolve));
    return Buffer.concat(this.chunks.splice(0));
  }

  async finishStream(): Promise<Uint8Array> {
    await new Promise((resolve) => this.deflate.end().once('end', resolve));
    return Buffer.concat(this.chunks.splice(0));
  }
}
