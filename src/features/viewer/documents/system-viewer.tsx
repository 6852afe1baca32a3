import { useState } from 'react';

import { usePlatform } from '@/platform';

import type { ContentProps } from '../content-props';
import { LoadingView } from '../file/file-states';
import { PageBackdrop } from './page-backdrop';

export default function SystemViewer({ localPath, onFailure }: ContentProps) {
  const { fileSystem, viewers } = usePlatform();
  const [isLoaded, setIsLoaded] = useState(false);
  const { SystemDocumentView } = viewers;
  if (!SystemDocumentView) return null;
  return (
    <PageBackdrop>
      <SystemDocumentView
        uri={fileSystem.getFileUri(localPath)}
        onLoad={() => setIsLoaded(true)}
        onError={() => onFailure('damaged')}
      />
      {!isLoaded && <LoadingView />}
    </PageBackdrop>
  );
}
