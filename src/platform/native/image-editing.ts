import type { ImageManipulatorContext, ImageRef } from 'expo-image-manipulator';

import type { ImageEditing, ImageTransform } from '../image-editing';
import type { CorePlatform } from '../platform';
import { convertPathToUri, convertUriToPath } from './file-uri';

function applyTransform(
  context: ImageManipulatorContext,
  { rotation, crop, size }: Partial<ImageTransform>,
): void {
  if (rotation) context.rotate(rotation);
  if (crop) {
    context.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height });
  }
  if (size) context.resize(size);
}

/** Releases the native bitmaps at once: the garbage collector does not know how large they are. */
async function renderImage<Result>(
  path: string,
  transform: Partial<ImageTransform>,
  readImage: (image: ImageRef) => Result | Promise<Result>,
): Promise<Result> {
  const { ImageManipulator } = await import('expo-image-manipulator');
  const context = ImageManipulator.manipulate(convertPathToUri(path));
  let image: ImageRef | undefined;
  try {
    applyTransform(context, transform);
    image = await context.renderAsync();
    return await readImage(image);
  } finally {
    image?.release();
    context.release();
  }
}

export function createNativeImageEditing({ fileSystem }: CorePlatform): ImageEditing {
  return {
    getImageSize: (path) => renderImage(path, {}, ({ width, height }) => ({ width, height })),
    async transformImage(sourcePath, targetPath, transform) {
      const { SaveFormat } = await import('expo-image-manipulator');
      const formats = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG, webp: SaveFormat.WEBP };
      const { uri } = await renderImage(sourcePath, transform, (image) =>
        image.saveAsync({ format: formats[transform.format], compress: transform.quality }),
      );
      await fileSystem.renamePath(convertUriToPath(uri), targetPath);
    },
  };
}
