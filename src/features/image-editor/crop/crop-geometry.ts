import type { Rect, Size } from '@/platform/image-editing';

/** -1 moves the left or top edge, 1 the right or bottom edge, and 0 neither. */
export interface CropHandle {
  x: -1 | 0 | 1;
  y: -1 | 0 | 1;
}

export interface Offset {
  x: number;
  y: number;
}

interface CropLimits {
  bounds: Size;
  ratio: number | null;
  minLength: number;
}

/** When the limits cross, `max` wins. */
function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function moveCrop(crop: Rect, offset: Offset, bounds: Size): Rect {
  return {
    ...crop,
    x: Math.max(Math.min(crop.x + offset.x, bounds.width - crop.width), 0),
    y: Math.max(Math.min(crop.y + offset.y, bounds.height - crop.height), 0),
  };
}

/** Returns the largest crop of `ratio`, as near to the center of `crop` as `bounds` allow. */
export function fitCropToRatio(crop: Rect, ratio: number, bounds: Size): Rect {
  const width = Math.max(Math.min(bounds.width, bounds.height * ratio), 1);
  const height = clampValue(width / ratio, 1, bounds.height);
  const offset = { x: (crop.width - width) / 2, y: (crop.height - height) / 2 };
  return moveCrop({ x: crop.x, y: crop.y, width, height }, offset, bounds);
}

/** Returns the longest that a span can grow on one axis while its opposite edge stays put. */
function getMaxLength(direction: number, start: number, length: number, limit: number): number {
  if (direction === 0) return limit;
  return direction > 0 ? limit - start : start + length;
}

export function resizeCrop(
  crop: Rect,
  handle: CropHandle,
  offset: Offset,
  limits: CropLimits,
): Rect {
  const { bounds, ratio, minLength } = limits;
  const maxWidth = getMaxLength(handle.x, crop.x, crop.width, bounds.width);
  const maxHeight = getMaxLength(handle.y, crop.y, crop.height, bounds.height);
  let width = crop.width + handle.x * offset.x;
  let height = crop.height + handle.y * offset.y;

  if (ratio === null) {
    if (handle.x !== 0) width = clampValue(width, minLength, maxWidth);
    if (handle.y !== 0) height = clampValue(height, minLength, maxHeight);
  } else {
    if (handle.x === 0) width = height * ratio;
    else if (handle.y !== 0) width = (width + height * ratio) / 2;
    const minWidth = minLength * Math.max(ratio, 1);
    width = Math.max(clampValue(width, minWidth, Math.min(maxWidth, maxHeight * ratio)), 1);
    height = clampValue(width / ratio, 1, maxHeight);
  }

  // The opposite edge stays put. On an axis that the handle does not move, the center does.
  const shift = {
    x: ((crop.width - width) * (1 - handle.x)) / 2,
    y: ((crop.height - height) * (1 - handle.y)) / 2,
  };
  return moveCrop({ x: crop.x, y: crop.y, width, height }, shift, bounds);
}
