import { Platform } from 'react-native';

import type { FileSystem } from '../../file-system';
import type { ImageConversion } from '../../media';
import { convertPathToUri, convertUriToPath } from '../file-uri';

/** Resolves with the output's path, or with undefined when the library returned its input. */
async function resizeWithCompressor(conversion: ImageConversion, maxSidePx: number) {
  const { sourcePath, format, quality } = conversion;
  const { Image } = await import('react-native-compressor');
  const { default: blobUtil } = await import('react-native-blob-util');
  // Given a URI, the iOS code encodes a second time to copy Exif data, and ignores `quality` then.
  const input = Platform.OS === 'ios' ? 'base64' : 'uri';
  const source =
    input === 'base64'
      ? ((await blobUtil.fs.readFile(sourcePath, 'base64')) as string)
      : convertPathToUri(sourcePath);
  const outputUri = await Image.compress(source, {
    input,
    // The manual method scales up, and on Android it does not subsample.
    compressionMethod: 'auto',
    maxWidth: maxSidePx,
    maxHeight: maxSidePx,
    output: format === 'png' ? 'png' : 'jpg',
    quality: quality / 100,
  });
  // When its output is the larger file, Android returns the source's path, not percent-encoded.
  const isSource = outputUri === `file://${sourcePath}` || outputUri === source;
  return isSource || outputUri === '' ? undefined : convertUriToPath(outputUri);
}

/**
 * react-native-compressor resizes. expo-image-manipulator does what it cannot: it writes WebP,
 * converts at the same size, and resizes when the result is a larger file than the source.
 */
export async function convertImage(
  fileSystem: FileSystem,
  conversion: ImageConversion,
): Promise<void> {
  const { sourcePath, targetPath, format, maxSidePx, quality } = conversion;
  const { ImageManipulator, SaveFormat } = await import('expo-image-manipulator');
  const context = ImageManipulator.manipulate(convertPathToUri(sourcePath));

  async function readUprightSize() {
    const image = await context.renderAsync();
    const { width, height } = image;
    image.release();
    return { width, height };
  }

  async function saveImage() {
    const saveFormats = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG, webp: SaveFormat.WEBP };
    const image = await context.renderAsync();
    try {
      const { uri } = await image.saveAsync({
        format: saveFormats[format],
        compress: quality / 100,
      });
      return convertUriToPath(uri);
    } finally {
      image.release();
    }
  }

  async function createOutput() {
    // This rejects for an undecodable file, on which the compressor would crash the iOS app.
    const { width, height } = await readUprightSize();
    if (maxSidePx === null || Math.max(width, height) <= maxSidePx) return saveImage();
    const resizedPath = format !== 'webp' && (await resizeWithCompressor(conversion, maxSidePx));
    if (resizedPath) return resizedPath;
    context.resize(width >= height ? { width: maxSidePx } : { height: maxSidePx });
    return saveImage();
  }

  try {
    await fileSystem.renamePath(await createOutput(), targetPath);
  } finally {
    context.release();
  }
}
