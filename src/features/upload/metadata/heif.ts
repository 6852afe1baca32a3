// HEIC and AVIF store metadata as items (ISO/IEC 14496-12 section 8.11; ISO/IEC 23008-12 annex A).

import { findBox, readBoxes, readChildBoxes, type Box } from './boxes';
import { decodeInteger, type ByteEdit, type ByteRange } from './byte-range';
import { findExifLocation } from './exif';
import type { ImageHeader } from './image-header';
import { findIsoMediaLocation } from './iso-media';
import { findXmpLocation } from './xmp';

const ITEM_DATA_CONSTRUCTION = 1;

async function readMetaBoxes(file: ByteRange): Promise<Box[]> {
  return readChildBoxes(findBox(await readBoxes(file), 'meta'));
}

/** The largest spatial extent is the whole image; the others are tiles and thumbnails. */
export async function readHeifHeader(file: ByteRange): Promise<ImageHeader> {
  const propertyBoxes = await readChildBoxes(findBox(await readMetaBoxes(file), 'iprp'));
  let size = { width: 0, height: 0 };
  for (const { type, payload } of await readChildBoxes(findBox(propertyBoxes, 'ipco'))) {
    if (type !== 'ispe') continue;
    const width = await payload.readInteger(4, 4);
    const height = await payload.readInteger(8, 4);
    if (width * height > size.width * size.height) size = { width, height };
  }
  return size;
}

async function readItemTypes(itemInfo: ByteRange): Promise<Map<number, string>> {
  const itemTypes = new Map<number, string>();
  const countByteCount = (await itemInfo.readInteger(0, 1)) === 0 ? 2 : 4;
  for (const { payload } of await readBoxes(itemInfo.getSubrange(4 + countByteCount))) {
    const idByteCount = (await payload.readInteger(0, 1)) === 3 ? 4 : 2;
    const itemId = await payload.readInteger(4, idByteCount);
    itemTypes.set(itemId, await payload.readText(6 + idByteCount, 4));
  }
  return itemTypes;
}

/** Resolves with the first extent of each item. Cameras write metadata as one extent. */
async function readItemRanges(file: ByteRange, itemLocations: ByteRange, itemData?: ByteRange) {
  const bytes = await itemLocations.readBytes();
  const [version, , , , offsetAndLengthSizes, baseAndIndexSizes] = bytes;
  const offsetSize = offsetAndLengthSizes >> 4;
  const lengthSize = offsetAndLengthSizes & 0xf;
  const indexSize = version === 0 ? 0 : baseAndIndexSizes & 0xf;
  const idSize = version === 2 ? 4 : 2;
  let position = 6 + idSize;

  function takeInteger(byteCount: number) {
    position += byteCount;
    return decodeInteger(bytes.subarray(position - byteCount, position));
  }

  const itemRanges = new Map<number, ByteRange>();
  while (position < bytes.length) {
    const itemId = takeInteger(idSize);
    const construction = version === 0 ? 0 : takeInteger(2) & 0xf;
    position += 2; // data_reference_index
    const baseOffset = takeInteger(baseAndIndexSizes >> 4);
    const extentCount = takeInteger(2);
    if (extentCount === 0) continue;
    position += indexSize;
    const offset = baseOffset + takeInteger(offsetSize);
    const source = construction === ITEM_DATA_CONSTRUCTION && itemData ? itemData : file;
    itemRanges.set(itemId, source.getSubrange(offset, takeInteger(lengthSize)));
    position += (extentCount - 1) * (indexSize + offsetSize + lengthSize);
  }
  return itemRanges;
}

export async function findHeifLocation(file: ByteRange): Promise<ByteEdit[]> {
  const boxes = await readMetaBoxes(file);
  const [itemInfo, itemLocations, itemData] = ['iinf', 'iloc', 'idat'].map(
    (type) => findBox(boxes, type)?.payload,
  );
  const editGroups = [await findIsoMediaLocation(file)];
  if (!itemInfo || !itemLocations) return editGroups.flat();
  const itemTypes = await readItemTypes(itemInfo);
  for (const [itemId, item] of await readItemRanges(file, itemLocations, itemData)) {
    if (itemTypes.get(itemId) === 'mime') editGroups.push(await findXmpLocation(item));
    if (itemTypes.get(itemId) !== 'Exif') continue;
    const tiffOffset = 4 + (await item.readInteger(0, 4));
    editGroups.push(await findExifLocation(item.getSubrange(tiffOffset)));
  }
  return editGroups.flat();
}
