// The box structure of MP4, QuickTime and HEIF files (ISO/IEC 14496-12 section 4.2).

import type { ByteRange } from './byte-range';

/** A day of fragmented video has fewer boxes on one level. */
const MAX_BOX_COUNT = 200_000;

export interface Box {
  type: string;
  /** The file offset of the four-character type. */
  typeOffset: number;
  payload: ByteRange;
}

/** Stops at the first box whose size is impossible. */
export async function readBoxes(range: ByteRange): Promise<Box[]> {
  const boxes: Box[] = [];
  for (let offset = 0; offset + 8 <= range.byteCount;) {
    const sizeField = await range.readInteger(offset, 4);
    const headerSize = sizeField === 1 ? 16 : 8;
    let size = sizeField;
    if (sizeField === 0) size = range.byteCount - offset;
    if (sizeField === 1) size = await range.readInteger(offset + 8, 8);
    if (size < headerSize) break;
    if (boxes.length === MAX_BOX_COUNT) {
      throw new RangeError(`a container must have at most ${MAX_BOX_COUNT} boxes`);
    }
    boxes.push({
      type: await range.readText(offset + 4, 4),
      typeOffset: range.fileOffset + offset + 4,
      payload: range.getSubrange(offset + headerSize, size - headerSize),
    });
    offset += size;
  }
  return boxes;
}

/** An ISO meta box starts with a version and flags of zero; a QuickTime one does not. */
export async function readChildBoxes(box: Box | undefined): Promise<Box[]> {
  if (!box) return [];
  const hasVersion = box.type === 'meta' && (await box.payload.readInteger(0, 4)) === 0;
  return readBoxes(box.payload.getSubrange(hasVersion ? 4 : 0));
}

export function findBox(boxes: Box[], type: string): Box | undefined {
  return boxes.find((box) => box.type === type);
}
