// Portable Network Graphics (third edition), sections 5 and 11.

import { latin1fromString } from '@exodus/bytes/single-byte.js';

import { encodeInteger, type ByteEdit, type ByteRange } from './byte-range';
import { findExifLocation } from './exif';
import type { ImageHeader } from './image-header';
import { findXmpLocation } from './xmp';

const SIGNATURE_BYTE_COUNT = 8;
const TEXT_TYPES = ['tEXt', 'zTXt', 'iTXt'];
/** A private ancillary type, which decoders skip. */
const PADDING_TYPE = 'paDd';
const XMP_KEYWORD = 'XML:com.adobe.xmp\0';
/** ImageMagick stores Exif and XMP as hexadecimal text, and each tag in a chunk of its own. */
const ENCODED_METADATA_KEYWORD = /^(Raw profile type (exif|xmp|app1)\0|[\w:-]*GPS)/i;

interface Chunk {
  type: string;
  data: ByteRange;
  /** The type and the data, which the CRC covers. */
  body: ByteRange;
}

async function readChunks(file: ByteRange): Promise<Chunk[]> {
  const chunks: Chunk[] = [];
  for (let offset = SIGNATURE_BYTE_COUNT; offset + 12 <= file.byteCount;) {
    const length = await file.readInteger(offset, 4);
    const type = await file.readText(offset + 4, 4);
    if (type === 'IEND' || !/^[a-z]{4}$/i.test(type) || offset + 12 + length > file.byteCount)
      break;
    const body = file.getSubrange(offset + 4, 4 + length);
    if (type !== 'IDAT') chunks.push({ type, body, data: body.getSubrange(4) });
    offset += 12 + length;
  }
  return chunks;
}

export async function readPngHeader(file: ByteRange): Promise<ImageHeader> {
  const chunks = await readChunks(file);
  return {
    width: await file.readInteger(16, 4),
    height: await file.readInteger(20, 4),
    isAnimated: chunks.some(({ type }) => type === 'acTL'),
    exif: chunks.find(({ type }) => type === 'eXIf')?.data,
  };
}

function computeCrc32(bytes: Uint8Array): number {
  let crc = ~0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
      crc = crc & 1 ? (crc >>> 1) ^ 0xedb88320 : crc >>> 1;
    }
  }
  return ~crc >>> 0;
}

async function findChunkLocation({ type, data, body }: Chunk): Promise<ByteEdit[]> {
  if (type === 'eXIf') return findExifLocation(data);
  if (!TEXT_TYPES.includes(type)) return [];
  const start = await data.readText(0, 80);
  const isXmp = start.startsWith(XMP_KEYWORD);
  const isCompressed = type === 'zTXt' || start[XMP_KEYWORD.length] === '\x01';
  if (isXmp && !isCompressed) return findXmpLocation(data);
  if (!isXmp && !ENCODED_METADATA_KEYWORD.test(start)) return [];
  // Encoded metadata cannot be edited at a constant length, so all of it is erased.
  const typeEdit = { offset: body.fileOffset, bytes: latin1fromString(PADDING_TYPE) };
  return [typeEdit, await data.createFill()];
}

export async function findPngLocation(file: ByteRange): Promise<ByteEdit[]> {
  const chunkEdits: ByteEdit[] = [];
  for (const chunk of await readChunks(file)) {
    const edits = await findChunkLocation(chunk);
    if (edits.length === 0) continue;
    const { fileOffset } = chunk.body;
    const body = Uint8Array.from(await chunk.body.readBytes());
    for (const { offset, bytes } of edits) body.set(bytes, offset - fileOffset);
    chunkEdits.push(
      { offset: fileOffset, bytes: body },
      { offset: fileOffset + body.length, bytes: encodeInteger(computeCrc32(body), 4) },
    );
  }
  return chunkEdits;
}
