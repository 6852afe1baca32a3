import { splitExtension } from '@engine';

import type { ImageFormat } from '@/platform/image-editing';
import { getExtension } from '@/ui';

const WRITABLE_FORMATS = new Map<string, ImageFormat>([
  ['jpg', 'jpeg'],
  ['jpeg', 'jpeg'],
  ['png', 'png'],
  ['webp', 'webp'],
]);
const PHOTO_EXTENSIONS = ['heic', 'heif'];

interface OutputFormat {
  format: ImageFormat;
  /** False when the phone cannot write the source's format, so the result needs another name. */
  isSourceFormat: boolean;
  copyName: string;
}

export function getOutputFormat(sourceName: string): OutputFormat {
  const { stem, extension } = splitExtension(sourceName);
  const format = WRITABLE_FORMATS.get(getExtension(sourceName));
  if (format) return { format, isSourceFormat: true, copyName: `${stem}-edited${extension}` };
  // Every format but the camera's may have transparency.
  return PHOTO_EXTENSIONS.includes(getExtension(sourceName))
    ? { format: 'jpeg', isSourceFormat: false, copyName: `${stem}-edited.jpg` }
    : { format: 'png', isSourceFormat: false, copyName: `${stem}-edited.png` };
}
