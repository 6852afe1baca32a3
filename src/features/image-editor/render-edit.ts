import { joinPath } from '@engine';

import type { ImageEditing, ImageFormat } from '@/platform/image-editing';

import type { CaptionOutput } from './caption/draw-caption';
import { getOutputSize, getPixelCrop, hasCaption, isSameSize, type ImageEdit } from './image-edit';

const OUTPUT_QUALITY = 0.9;

export type DrawCaption = (
  sourcePath: string,
  targetPath: string,
  output: CaptionOutput,
) => Promise<void>;

/** The web view could not draw or encode the image, which happens when it is very large. */
export class CaptionError extends Error {}

interface RenderOptions {
  imageEditing: ImageEditing;
  drawCaption: DrawCaption;
  sourcePath: string;
  /** An existing directory for the result and the steps before it. */
  outputDirectory: string;
  format: ImageFormat;
}

/** Applies `edit` to the source at full resolution, and resolves with the result's path. */
export async function renderEdit(edit: ImageEdit, options: RenderOptions): Promise<string> {
  const { imageEditing, drawCaption, sourcePath, outputDirectory, format } = options;
  const crop = getPixelCrop(edit);
  const size = getOutputSize(edit);
  const geometry = {
    rotation: edit.rotation,
    crop,
    size: isSameSize(size, crop) ? undefined : size,
  };
  const encoding = { format, quality: OUTPUT_QUALITY };
  const resultPath = joinPath(outputDirectory, `result.${format}`);
  if (!hasCaption(edit)) {
    await imageEditing.transformImage(sourcePath, resultPath, { ...geometry, ...encoding });
    return resultPath;
  }

  // WebKit's canvas cannot encode WebP, so that format passes through PNG.
  const canvasFormat = format === 'jpeg' ? 'jpeg' : 'png';
  const plainPath = joinPath(outputDirectory, `plain.${canvasFormat}`);
  const captionedPath = joinPath(outputDirectory, `captioned.${canvasFormat}`);
  await imageEditing.transformImage(sourcePath, plainPath, {
    ...geometry,
    format: canvasFormat,
    quality: 1,
  });
  await drawCaption(plainPath, captionedPath, {
    mimeType: `image/${canvasFormat}`,
    quality: OUTPUT_QUALITY,
  });
  if (format === canvasFormat) return captionedPath;
  await imageEditing.transformImage(captionedPath, resultPath, encoding);
  return resultPath;
}
