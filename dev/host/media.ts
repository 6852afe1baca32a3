import { copyFile } from 'node:fs/promises';
import path from 'node:path';

import type { ImageConversion } from '@/platform/media';

import type { HostContext } from './host-context';

const DEMO_DIRECTORY = path.join(__dirname, '../demo');

export function createHostMedia(_context: HostContext) {
  return {
    /** Keeps the source's metadata, as the phone's library does on Android. */
    async convertImage({ sourcePath, targetPath, format, maxSidePx, quality }: ImageConversion) {
      const { default: sharp } = await import('sharp');
      await sharp(sourcePath)
        .rotate()
        .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true })
        .keepMetadata()
        .toFormat(format, format === 'png' ? {} : { quality })
        .toFile(targetPath);
    },
    /** Writes what the simulated camera sees. */
    async copyCameraSample(mode: 'photo' | 'video', targetPath: string) {
      const samplePath = mode === 'photo' ? 'website/uploads/storefront.jpg' : 'camera-clip.mp4';
      await copyFile(path.join(DEMO_DIRECTORY, samplePath), targetPath);
    },
  };
}
