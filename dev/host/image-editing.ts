import { readFile } from 'node:fs/promises';

import type { ImageEditing } from '@/platform/image-editing';

import type { HostContext } from './host-context';

// sharp caches files by path, and the editor overwrites them, so it gets the content instead.
async function openImage(path: string) {
  const { default: sharp } = await import('sharp');
  return sharp(await readFile(path), { autoOrient: true });
}

export function createHostImageEditing(_context: HostContext): ImageEditing {
  return {
    getImageSize: async (path) => (await (await openImage(path)).metadata()).autoOrient,
    async transformImage(sourcePath, targetPath, { rotation, crop, size, format, quality }) {
      const image = await openImage(sourcePath);
      if (rotation) image.rotate(rotation);
      if (crop)
        image.extract({ left: crop.x, top: crop.y, width: crop.width, height: crop.height });
      if (size) image.resize({ ...size, fit: 'fill' });
      // For PNG, a quality would select a palette.
      const options = format === 'png' ? {} : { quality: Math.round(quality * 100) };
      await image.toFormat(format, options).toFile(targetPath);
    },
  };
}
