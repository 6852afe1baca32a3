import type { ByteRange } from './byte-range';

/** What the container of an image states. The size is as stored, before any orientation. */
export interface ImageHeader {
  width: number;
  height: number;
  isAnimated?: boolean;
  exif?: ByteRange;
}
