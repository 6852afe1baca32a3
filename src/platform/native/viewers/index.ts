import { lazy } from 'react';
import { Platform } from 'react-native';

import type { CorePlatform } from '../../platform';
import type { Viewers } from '../../viewers';

export function createNativeViewers({ fileSystem }: CorePlatform): Viewers {
  return {
    PdfView: lazy(async () => {
      const { createPdfView } = await import('./pdf-view');
      return { default: createPdfView(fileSystem) };
    }),
    MediaPlayer: lazy(() => import('./media-player')),
    SystemDocumentView: Platform.OS === 'ios' ? lazy(() => import('./system-document-view')) : null,
  };
}
