// RFC 9649 section 2.

import type { ByteEdit, ByteRange } from './byte-range';
import { findExifLocation } from './exif';
import type { ImageHeader } from './image-header';
import { findXmpLocation } from './xmp';

const FILE_HEADER_BYTE_COUNT = 12;
const DIMENSION_MASK = 0x3fff;

/** Resolves with the first chunk of each type. */
async function readChunks(file: ByteRange): Promise<Map<string, ByteRange>> {
  const chunks = new Map<string, ByteRange>();
  for (let offset = FILE_HEADER_BYTE_COUNT; offset + 8 <= file.byteCount;) {
    const type = await file.readText(offset, 4);
    const length = await file.readInteger(offset + 4, 4, true);
    if (!/^[\w ]{4}$/.test(type)) break;
    if (!chunks.has(type)) chunks.set(type, file.getSubrange(offset + 8, length));
    offset += 8 + length + (length % 2);
  }
  return chunks;
}

async function readSize(chunks: Map<string, ByteRange>) {
  const [extended, lossless, lossy] = ['VP8X', 'VP8L', 'VP8 '].map((type) => chunks.get(type));
  if (extended) {
    const width = (await extended.readInteger(4, 3, true)) + 1;
    return { width, height: (await extended.readInteger(7, 3, true)) + 1 };
  }
  if (lossless) {
    const bits = await lossless.readInteger(1, 4, true);
    return { width: (bits & DIMENSION_MASK) + 1, height: ((bits >>> 14) & DIMENSION_MASK) + 1 };
  }
  const bits = (await lossy?.readInteger(6, 4, true)) ?? 0;
  return { width: bits & DIMENSION_MASK, height: (bits >>> 16) & DIMENSION_MASK };
}

export async function readWebpHeader(file: ByteRange): Promise<ImageHeader> {
  const chunks = await readChunks(file);
  return { ...(await readSize(chunks)), isAnimated: chunks.has('ANIM'), exif: chunks.get('EXIF') };
}

export async function findWebpLocation(file: ByteRange): Promise<ByteEdit[]> {
  const chunks = await readChunks(file);
  const exif = chunks.get('EXIF');
  const xmp = chunks.get('XMP ');
  return [
    ...(exif ? await findExifLocation(exif) : []),
    ...(xmp ? await findXmpLocation(xmp) : []),
  ];
}
