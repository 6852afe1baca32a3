import { PassThrough, pipeline, type Transform } from 'node:stream';
import zlib from 'node:zlib';

import type {
  CopyRangeOptions,
  CopyRangeResult,
  RangeCodec,
} from '@engine/native/FileAccess.nitro';
import type { FileHandle } from '@engine/native/interfaces';

import { type ProgressCallback, throttleProgress } from './progress';
import { createSystemError } from './system-error';

const CHUNK_BYTE_COUNT = 256 * 1024;

function createCodecStream(codec: RangeCodec): Transform {
  if (codec === 'deflate') return zlib.createDeflateRaw({ chunkSize: CHUNK_BYTE_COUNT });
  if (codec === 'inflate') return zlib.createInflateRaw({ chunkSize: CHUNK_BYTE_COUNT });
  return new PassThrough();
}

export async function copyFileRange(
  source: FileHandle,
  target: FileHandle,
  options: CopyRangeOptions,
  onProgress: ProgressCallback,
): Promise<CopyRangeResult> {
  const { sourceOffset, sourceByteCount, targetOffset, codec, maxOutputByteCount } = options;
  const reportProgress = throttleProgress(onProgress);
  let outputByteCount = 0;
  let crc32 = 0;

  async function* readSource() {
    for (let readByteCount = 0; readByteCount < sourceByteCount;) {
      const byteCount = Math.min(CHUNK_BYTE_COUNT, sourceByteCount - readByteCount);
      const chunk = new Uint8Array(await source.readBytes(sourceOffset + readByteCount, byteCount));
      if (chunk.length < byteCount) {
        throw createSystemError('ENODATA', `the source ends before ${sourceByteCount} bytes`);
      }
      if (codec !== 'inflate') crc32 = zlib.crc32(chunk, crc32);
      readByteCount += byteCount;
      reportProgress(readByteCount);
      yield chunk;
    }
  }

  const codecStream = createCodecStream(codec);
  // The loop receives every error, because `pipeline` destroys `codecStream` with it.
  pipeline(readSource, codecStream, () => {});
  for await (const chunk of codecStream as AsyncIterable<Buffer<ArrayBuffer>>) {
    if (outputByteCount + chunk.length > maxOutputByteCount) {
      throw createSystemError('EFBIG', `the output exceeds ${maxOutputByteCount} bytes`);
    }
    if (codec === 'inflate') crc32 = zlib.crc32(chunk, crc32);
    const fileOffset = targetOffset + outputByteCount;
    await target.writeBytes(fileOffset, chunk.buffer, chunk.byteOffset, chunk.length);
    outputByteCount += chunk.length;
  }
  return { outputByteCount, crc32 };
}
