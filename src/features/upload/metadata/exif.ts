// Exif data is a TIFF structure (TIFF 6.0 section 2; Exif 2.32 section 4.6).

import { decodeInteger, encodeInteger, type ByteEdit, type ByteRange } from './byte-range';
import { findXmpLocation } from './xmp';

export const EXIF_PREFIX = 'Exif\0\0';

const TAGS = { orientation: 0x0112, xmp: 0x02bc, exifDirectory: 0x8769, gpsDirectory: 0x8825 };
const ENTRY_BYTE_COUNT = 12;
/** Indexed by field type. */
const TYPE_BYTE_COUNTS = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];
/** Bounds the work on a file whose directories form a long chain. */
const MAX_DIRECTORY_COUNT = 32;
/** A GPS value of a greater size is a damaged entry, which may point into the pixels. */
const MAX_GPS_VALUE_BYTE_COUNT = 1024;

interface Tiff {
  range: ByteRange;
  isLittleEndian: boolean;
  firstDirectoryOffset: number;
}

interface Entry {
  tag: number;
  /** The entry's last field, read as an offset. */
  pointer: number;
  value: ByteRange;
}

interface Directory {
  /** The entry count, the entries and the offset of the next directory. */
  range: ByteRange;
  entries: Entry[];
  nextOffset: number;
}

async function openTiff(block: ByteRange): Promise<Tiff | undefined> {
  const hasPrefix = (await block.readText(0, EXIF_PREFIX.length)) === EXIF_PREFIX;
  const range = block.getSubrange(hasPrefix ? EXIF_PREFIX.length : 0);
  const signature = await range.readText(0, 4);
  if (signature !== 'II*\0' && signature !== 'MM\0*') return undefined;
  const isLittleEndian = signature === 'II*\0';
  const firstDirectoryOffset = await range.readInteger(4, 4, isLittleEndian);
  return { range, isLittleEndian, firstDirectoryOffset };
}

async function readDirectory(tiff: Tiff, offset: number): Promise<Directory> {
  const entryCount = await tiff.range.readInteger(offset, 2, tiff.isLittleEndian);
  const tableEnd = 2 + entryCount * ENTRY_BYTE_COUNT;
  const range = tiff.range.getSubrange(offset, tableEnd + 4);
  const bytes = await range.readBytes();
  const getInteger = (start: number, byteCount: number) =>
    decodeInteger(bytes.subarray(start, start + byteCount), tiff.isLittleEndian);

  const entries: Entry[] = [];
  const lastStart = Math.min(tableEnd, bytes.length) - ENTRY_BYTE_COUNT;
  for (let start = 2; start <= lastStart; start += ENTRY_BYTE_COUNT) {
    const byteCount = (TYPE_BYTE_COUNTS[getInteger(start + 2, 2)] ?? 0) * getInteger(start + 4, 4);
    const pointer = getInteger(start + 8, 4);
    const value = tiff.range.getSubrange(byteCount <= 4 ? offset + start + 8 : pointer, byteCount);
    entries.push({ tag: getInteger(start, 2), pointer, value });
  }
  return { range, entries, nextOffset: getInteger(tableEnd, 4) };
}

/** Moves the later entries and the next-directory offset over the entry at `index`. */
async function removeEntry(tiff: Tiff, directory: Directory, index: number): Promise<ByteEdit> {
  const bytes = Uint8Array.from(await directory.range.readBytes());
  const start = 2 + index * ENTRY_BYTE_COUNT;
  bytes.copyWithin(start, start + ENTRY_BYTE_COUNT).fill(0, -ENTRY_BYTE_COUNT);
  bytes.set(encodeInteger(directory.entries.length - 1, 2, tiff.isLittleEndian));
  return { offset: directory.range.fileOffset, bytes };
}

async function eraseGpsDirectory(tiff: Tiff, offset: number): Promise<ByteEdit[]> {
  // Some editors leave a null pointer, where a directory would overlap the TIFF header.
  if (offset < 8) return [];
  const { range, entries } = await readDirectory(tiff, offset);
  const edits = [await range.createFill()];
  for (const { value } of entries) {
    const isInline = value.byteCount <= 4;
    if (isInline || value.byteCount > MAX_GPS_VALUE_BYTE_COUNT) continue;
    edits.push(await value.createFill());
  }
  return edits;
}

/** Erases the GPS directory with its values. Every other tag stays, including the orientation. */
export async function findExifLocation(block: ByteRange): Promise<ByteEdit[]> {
  const tiff = await openTiff(block);
  if (!tiff) return [];
  const editGroups: ByteEdit[][] = [];
  const offsets = new Set([tiff.firstDirectoryOffset]);
  for (const offset of offsets) {
    if (offset === 0) continue;
    const directory = await readDirectory(tiff, offset);
    const findEntry = (tag: number) => directory.entries.find((entry) => entry.tag === tag);
    const gpsEntry = findEntry(TAGS.gpsDirectory);
    const xmpEntry = findEntry(TAGS.xmp);
    if (xmpEntry) editGroups.push(await findXmpLocation(xmpEntry.value));
    if (gpsEntry) {
      editGroups.push(await eraseGpsDirectory(tiff, gpsEntry.pointer));
      editGroups.push([await removeEntry(tiff, directory, directory.entries.indexOf(gpsEntry))]);
    }
    if (offsets.size >= MAX_DIRECTORY_COUNT) continue;
    offsets.add(directory.nextOffset).add(findEntry(TAGS.exifDirectory)?.pointer ?? 0);
  }
  return editGroups.flat();
}

/** Resolves with the edit that sets the orientation to upright, or undefined when it already is. */
export async function findOrientationReset(block: ByteRange): Promise<ByteEdit | undefined> {
  const tiff = await openTiff(block);
  if (!tiff) return undefined;
  const { entries } = await readDirectory(tiff, tiff.firstDirectoryOffset);
  const value = entries.find(({ tag }) => tag === TAGS.orientation)?.value;
  if (value?.byteCount !== 2) return undefined;
  if ((await value.readInteger(0, 2, tiff.isLittleEndian)) <= 1) return undefined;
  return { offset: value.fileOffset, bytes: encodeInteger(1, 2, tiff.isLittleEndian) };
}
