// A rough model: the exact size is known only after encoding, which takes too long for a slider.

import type { UploadOptions } from '@/store/schema/upload';

import { planConversion } from './plan-conversion';
import type { UploadItem } from './upload-item';

/** About the quality at which phone cameras encode. */
const SOURCE_QUALITY = 92;
/** A smaller image has more detail per pixel, so bytes fall more slowly than pixels. */
const PIXEL_EXPONENT = 0.85;
/** Bytes grow as the distance from quality 100 shrinks. */
const QUALITY_EXPONENT = 0.65;
const HEIC_TO_JPEG_RATIO = 1.8;
const VIDEO_RATIO = 0.35;

function estimateItemByteCount(item: UploadItem, options: UploadOptions): number {
  const { media, byteCount } = item;
  if (item.kind === 'video' && options.compressesVideos) return byteCount * VIDEO_RATIO;
  const plan = planConversion(item, options);
  if (!plan || !media) return byteCount;

  const scale = plan.maxSidePx === null ? 1 : plan.maxSidePx / Math.max(media.width, media.height);
  const pixelRatio = (scale * scale) ** PIXEL_EXPONENT;
  const qualityRatio =
    plan.format === 'png' ? 1 : ((100 - SOURCE_QUALITY) / (100 - plan.quality)) ** QUALITY_EXPONENT;
  const estimate = byteCount * pixelRatio * qualityRatio;
  return media.format === 'heic' ? estimate * HEIC_TO_JPEG_RATIO : Math.min(estimate, byteCount);
}

export function estimateByteCount(items: UploadItem[], options: UploadOptions): number {
  return items.reduce((sum, item) => sum + estimateItemByteCount(item, options), 0);
}
