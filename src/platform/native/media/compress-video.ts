import { EngineError } from '@engine';

import type { FileSystem } from '../../file-system';
import type { VideoCompression } from '../../media';
import { convertPathToUri, convertUriToPath } from '../file-uri';

/** The library's default is 640. */
const MAX_VIDEO_SIDE_PX = 1920;

export async function compressVideo(
  fileSystem: FileSystem,
  { sourcePath, targetPath, signal, onProgress }: VideoCompression,
): Promise<void> {
  const { Video } = await import('react-native-compressor');
  if (signal.aborted) throw new EngineError('cancelled', 'signal is aborted');
  let cancellationId = '';
  const cancelCompression = () => Video.cancelCompression(cancellationId);
  signal.addEventListener('abort', cancelCompression);
  try {
    const outputUri = await Video.compress(
      convertPathToUri(sourcePath),
      {
        compressionMethod: 'auto',
        maxSize: MAX_VIDEO_SIDE_PX,
        minimumFileSizeForCompress: 0,
        progressDivider: 2,
        getCancellationId: (id) => (cancellationId = id),
      },
      onProgress,
    );
    const outputPath = convertUriToPath(outputUri);
    // The library returns its input when it skips a file, and that may be the user's original.
    if (outputPath === sourcePath) await fileSystem.copyFile(sourcePath, targetPath);
    else await fileSystem.renamePath(outputPath, targetPath);
  } finally {
    signal.removeEventListener('abort', cancelCompression);
  }
}
