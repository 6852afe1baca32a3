import type { Rect, Size } from '@/platform/image-editing';

import type { Caption } from './caption/caption-layout';

/** Everything that the user has changed. The source file stays untouched until it is saved. */
export interface ImageEdit {
  /** Degrees clockwise. */
  rotation: number;
  /** In pixels of the rotated image. */
  crop: Rect;
  /** The crop's width divided by its height, or null for a free crop. */
  cropRatio: number | null;
  /** The output's size relative to the crop's. */
  scale: { x: number; y: number };
  caption: Caption;
}

export function createEdit(sourceSize: Size): ImageEdit {
  return {
    rotation: 0,
    crop: { x: 0, y: 0, ...sourceSize },
    cropRatio: null,
    scale: { x: 1, y: 1 },
    caption: { text: '', sizePercent: 8, color: '#FFFFFF', center: { x: 0.5, y: 0.87 } },
  };
}

export function getRotatedSize({ width, height }: Size, rotation: number): Size {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Rounds the edges rather than the lengths, so that the result stays inside the image. */
export function getPixelCrop({ crop }: ImageEdit): Rect {
  const x = Math.round(crop.x);
  const y = Math.round(crop.y);
  return {
    x,
    y,
    width: Math.round(crop.x + crop.width) - x,
    height: Math.round(crop.y + crop.height) - y,
  };
}

export function getOutputSize(edit: ImageEdit): Size {
  const { width, height } = getPixelCrop(edit);
  return {
    width: Math.max(Math.round(width * edit.scale.x), 1),
    height: Math.max(Math.round(height * edit.scale.y), 1),
  };
}

export function hasCaption({ caption }: ImageEdit): boolean {
  return caption.text.trim() !== '';
}

export function isSameSize(first: Size, second: Size): boolean {
  return first.width === second.width && first.height === second.height;
}

export function hasChanges(edit: ImageEdit, sourceSize: Size): boolean {
  return (
    edit.rotation !== 0 ||
    hasCaption(edit) ||
    !isSameSize(getPixelCrop(edit), sourceSize) ||
    !isSameSize(getOutputSize(edit), sourceSize)
  );
}

/** Turns the image a quarter clockwise. The crop keeps the same part of the picture. */
export function rotateEdit(edit: ImageEdit, sourceSize: Size): ImageEdit {
  const { crop, cropRatio, scale } = edit;
  const { height } = getRotatedSize(sourceSize, edit.rotation);
  return {
    ...edit,
    rotation: (edit.rotation + 90) % 360,
    crop: {
      x: Math.max(height - crop.y - crop.height, 0),
      y: crop.x,
      width: crop.height,
      height: crop.width,
    },
    cropRatio: cropRatio === null ? null : 1 / cropRatio,
    scale: { x: scale.y, y: scale.x },
  };
}

/** With `isRatioLocked`, the other side follows in the crop's proportions. */
export function resizeEdit(
  edit: ImageEdit,
  side: keyof Size,
  length: number,
  isRatioLocked: boolean,
): ImageEdit {
  const factor = length / getPixelCrop(edit)[side];
  if (isRatioLocked) return { ...edit, scale: { x: factor, y: factor } };
  return { ...edit, scale: { ...edit.scale, [side === 'width' ? 'x' : 'y']: factor } };
}
