// Location in MP4 and QuickTime files. Media data is never read.

import { latin1fromString } from '@exodus/bytes/single-byte.js';

import { findBox, readBoxes, readChildBoxes, type Box } from './boxes';
import { decodeInteger, type ByteEdit, type ByteRange } from './byte-range';
import { findXmpLocation } from './xmp';

/** mpvd holds the video of a HEIC motion photo. */
const CONTAINER_TYPES = ['moov', 'trak', 'mdia', 'minf', 'stbl', 'udta', 'meta', 'ilst', 'mpvd'];
/** QuickTime and Android write ©xyz, 3GPP and FFmpeg write loci, dashboard cameras the others. */
const LOCATION_TYPES = ['©xyz', 'loci', 'gps ', 'gps0'];
/** Sample formats of the GPS tracks that GoPro, 360° and DJI cameras record. */
const TELEMETRY_FORMATS = ['gpmd', 'camm', 'djmd'];
const LOCATION_KEY = /location|gps/i;
const XMP_UUID = '\xbe\x7a\xcf\xcb\x97\xa9\x42\xe8\x9c\x71\x99\x94\x91\xe3\xaf\xac';
const UNDERSCORE = 0x5f;
const MAX_DEPTH = 10;

/** The file has a location that no edit of its metadata removes. */
export class LocationTrackError extends Error {}

/** Erases the values of keys such as com.apple.quicktime.location.ISO6709, and the key names. */
async function findKeyedLocation(boxes: Box[]): Promise<ByteEdit[]> {
  const keysBox = findBox(boxes, 'keys');
  if (!keysBox) return [];
  const edits: ByteEdit[] = [];
  const locationKeyNumbers = new Set<number>();
  for (const [index, key] of (await readBoxes(keysBox.payload.getSubrange(8))).entries()) {
    if (!LOCATION_KEY.test(await key.payload.readText())) continue;
    locationKeyNumbers.add(index + 1);
    edits.push(await key.payload.createFill(UNDERSCORE));
  }
  // The type of an item is the one-based index of its key.
  for (const item of await readChildBoxes(findBox(boxes, 'ilst'))) {
    if (!locationKeyNumbers.has(decodeInteger(latin1fromString(item.type)))) continue;
    for (const dataBox of await readChildBoxes(item)) {
      edits.push(await dataBox.payload.getSubrange(8).createFill());
    }
  }
  return edits;
}

async function findBoxLocation(box: Box, depth: number): Promise<ByteEdit[]> {
  const { type, typeOffset, payload } = box;
  if (LOCATION_TYPES.includes(type)) {
    return [{ offset: typeOffset, bytes: latin1fromString('free') }, await payload.createFill()];
  }
  if (type === 'XMP_' || (type === 'uuid' && (await payload.readText(0, 16)) === XMP_UUID)) {
    return findXmpLocation(payload);
  }
  if (type === 'stsd') {
    const format = await payload.readText(12, 4);
    if (!TELEMETRY_FORMATS.includes(format)) return [];
    throw new LocationTrackError(`the file has a telemetry track of format ${format}`);
  }
  if (!CONTAINER_TYPES.includes(type) || depth === MAX_DEPTH) return [];
  return findLocationInBoxes(await readChildBoxes(box), depth + 1);
}

async function findLocationInBoxes(boxes: Box[], depth: number): Promise<ByteEdit[]> {
  const editGroups = [await findKeyedLocation(boxes)];
  for (const box of boxes) editGroups.push(await findBoxLocation(box, depth));
  return editGroups.flat();
}

export async function findIsoMediaLocation(file: ByteRange): Promise<ByteEdit[]> {
  return findLocationInBoxes(await readBoxes(file), 0);
}
