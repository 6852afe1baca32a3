import * as v from 'valibot';

import type { Size } from '@/platform/image-editing';

/** WebP's limit, and the largest bitmap side that phones handle reliably. */
const MAX_SIDE_LENGTH = 16_383;
const MAX_MEGAPIXELS = 64;

const LENGTH_MESSAGE = `Enter a whole number of pixels from 1 to ${MAX_SIDE_LENGTH.toLocaleString('en-US')}.`;

const lengthSchema = v.pipe(
  v.string(),
  v.trim(),
  v.transform((text) => text.replace(/\s*px$/i, '')),
  v.digits(),
  v.transform(Number),
  v.minValue(1),
  v.maxValue(MAX_SIDE_LENGTH),
);

export function parseLength(text: string): { length: number } | { error: string } {
  const result = v.safeParse(lengthSchema, text);
  return result.success ? { length: result.output } : { error: LENGTH_MESSAGE };
}

export function getSizeError({ width, height }: Size): string | undefined {
  const isTooLarge =
    Math.max(width, height) > MAX_SIDE_LENGTH || width * height > MAX_MEGAPIXELS * 1_000_000;
  return isTooLarge
    ? `${width} × ${height} is too large to save. Choose a smaller size.`
    : undefined;
}
