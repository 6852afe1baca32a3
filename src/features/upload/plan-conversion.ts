import { splitExtension } from '@engine';

import type { ImageConversion } from '@/platform/media';
import type { UploadOptions } from '@/store/schema/upload';

import type { MediaFormat } from './metadata/media-file';
import type { UploadItem } from './upload-item';

export const BEST_QUALITY = 100;
export const DEFAULT_RESIZE_QUALITY = 80;
/** Above this setting an encoder's output grows quickly, with no visible gain. */
const MAX_ENCODER_QUALITY = 95;

/** The first extension of each format is the one that a renamed file gets. */
const EXTENSIONS: Partial<Record<MediaFormat, string[]>> = {
  jpeg: ['.jpg', '.jpeg'],
  png: ['.png'],
  webp: ['.webp'],
  avif: ['.avif'],
};

export type ConversionPlan = Pick<ImageConversion, 'format' | 'maxSidePx' | 'quality'>;

/** Returns the format that a conversion of `item` writes, or undefined when it has none. */
export function getOutputFormat({ media }: UploadItem): ConversionPlan['format'] | undefined {
  if (!media || media.isAnimated) return undefined;
  if (media.format === 'heic' || media.format === 'jpeg') return 'jpeg';
  return media.format === 'png' || media.format === 'webp' ? media.format : undefined;
}

/** Returns undefined when the pixels of `item` stay as they are. */
export function planConversion(
  item: UploadItem,
  options: UploadOptions,
): ConversionPlan | undefined {
  const { media } = item;
  const format = getOutputFormat(item);
  if (!media || !format) return undefined;
  const { maxSidePx, jpegQuality } = options;
  const isOversized = maxSidePx !== null && Math.max(media.width, media.height) > maxSidePx;
  const needsRotation = maxSidePx !== null && media.orientationReset !== undefined;
  const needsEncoding =
    media.format === 'heic' || (format === 'jpeg' && jpegQuality < BEST_QUALITY);
  if (!isOversized && !needsRotation && !needsEncoding) return undefined;
  const quality = Math.min(jpegQuality, MAX_ENCODER_QUALITY);
  return { format, maxSidePx: isOversized ? maxSidePx : null, quality };
}

/** Keeps an extension that matches `format`, in its own case. */
export function matchExtension(name: string, format: MediaFormat): string {
  const extensions = EXTENSIONS[format];
  const { stem, extension } = splitExtension(name);
  if (!extensions || extensions.includes(extension.toLowerCase())) return name;
  return stem + extensions[0];
}
