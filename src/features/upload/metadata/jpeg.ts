// ITU-T T.81 annex B.

import type { ByteEdit, ByteRange } from './byte-range';
import { EXIF_PREFIX, findExifLocation } from './exif';
import type { ImageHeader } from './image-header';
import { findIsoMediaLocation } from './iso-media';
import { findXmpLocation } from './xmp';

const MARKERS = { app1: 0xe1, startOfScan: 0xda, fill: 0xff };
const FRAME_MARKERS = [
  0xc0, 0xc1, 0xc2, 0xc3, 0xc5, 0xc6, 0xc7, 0xc9, 0xca, 0xcb, 0xcd, 0xce, 0xcf,
];
const XMP_PREFIX = 'http://ns.adobe.com/';
const MAX_SEGMENT_COUNT = 10_000;

async function readPayload(file: ByteRange, markerOffset: number): Promise<ByteRange> {
  return file.getSubrange(markerOffset + 4, (await file.readInteger(markerOffset + 2, 2)) - 2);
}

async function hasPrefix(payload: ByteRange, prefix: string): Promise<boolean> {
  return (await payload.readText(0, prefix.length)) === prefix;
}

export async function readJpegHeader(file: ByteRange): Promise<ImageHeader> {
  let exif: ByteRange | undefined;
  let offset = 2;
  for (let index = 0; index < MAX_SEGMENT_COUNT && offset < file.byteCount; index += 1) {
    const [prefix, marker] = await file.readBytes(offset, 2);
    // Decoders skip fill bytes and stray bytes between segments.
    if (prefix !== MARKERS.fill || marker === MARKERS.fill) {
      offset += 1;
      continue;
    }
    if (marker === MARKERS.startOfScan) break;
    const payload = await readPayload(file, offset);
    if (marker === MARKERS.app1 && (await hasPrefix(payload, EXIF_PREFIX))) exif ??= payload;
    if (FRAME_MARKERS.includes(marker)) {
      const height = await payload.readInteger(1, 2);
      return { width: await payload.readInteger(3, 2), height, exif };
    }
    offset += 4 + payload.byteCount;
  }
  return { width: 0, height: 0, exif };
}

/**
 * Searches the whole file instead of following the segments: phones append further images (gain
 * maps, previews) and the video of a motion photo, each with its own location. Entropy-coded data
 * cannot contain an APP1 marker, because it escapes every 0xFF.
 */
export async function findJpegLocation(file: ByteRange): Promise<ByteEdit[]> {
  const editGroups: ByteEdit[][] = [];
  for (const offset of await file.findOffsets('\xff\xe1')) {
    const payload = await readPayload(file, offset);
    if (await hasPrefix(payload, EXIF_PREFIX)) editGroups.push(await findExifLocation(payload));
    else if (await hasPrefix(payload, XMP_PREFIX)) editGroups.push(await findXmpLocation(payload));
  }
  // The size of an ftyp box is below 256, so its first three bytes are zero.
  for (const offset of await file.findOffsets('ftyp')) {
    if (offset < 4 || (await file.readInteger(offset - 4, 3)) !== 0) continue;
    editGroups.push(await findIsoMediaLocation(file.getSubrange(offset - 4)));
  }
  return editGroups.flat();
}
