import { getBaseName, hasErrorCode } from '@engine';
import { useState } from 'react';

import type { FileReference } from '@/features/navigation';
import { usePlatform } from '@/platform';
import type { Size } from '@/platform/image-editing';

import { getImageUri, getVersionKey } from '../file/file-source';
import { FileErrorView, LoadingView } from '../file/file-states';
import { LocalCopyGate } from '../file/local-copy-gate';
import { useFileVersion } from '../file/use-file-source';
import { NoPreview } from '../no-preview';
import { ZoomableImage } from './zoomable-image';

/** A larger image beside the current one is loaded only when the user turns to it. */
const MAX_PRELOAD_BYTE_COUNT = 8_000_000;

interface ImagePageProps {
  file: FileReference;
  isCurrent: boolean;
  viewport: Size;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  onLoad: (size: Size | null) => void;
  onCancel: () => void;
}

export function ImagePage({ file, isCurrent, onCancel, ...imageProps }: ImagePageProps) {
  const { fileSystem } = usePlatform();
  const query = useFileVersion(file);
  const [failedVersionKey, setFailedVersionKey] = useState<string>();
  const version = hasErrorCode(query.error, 'not_found') ? undefined : query.data;

  if (!version && query.isError) {
    return <FileErrorView file={file} error={query.error} onRetry={() => void query.refetch()} />;
  }
  if (!version || (!isCurrent && version.size > MAX_PRELOAD_BYTE_COUNT)) return <LoadingView />;
  const versionKey = getVersionKey(version);
  if (versionKey === failedVersionKey) return <NoPreview file={file} reason="damaged" />;
  return (
    <LocalCopyGate key={versionKey} file={file} version={version} onCancel={onCancel}>
      {(localPath) => (
        <ZoomableImage
          uri={getImageUri(fileSystem, localPath, version)}
          label={getBaseName(file.path)}
          onError={() => setFailedVersionKey(versionKey)}
          {...imageProps}
        />
      )}
    </LocalCopyGate>
  );
}
