import { lazy } from 'react';

import type { Viewers } from '@/platform/viewers';

import type { StandInContext } from './stand-in-context';

export function createViewersStandIn({ core }: StandInContext): Viewers {
  return {
    PdfView: lazy(async () => {
      const { loadPdfView } = await import('./pdf-view');
      return { default: await loadPdfView(core.fileSystem) };
    }),
    // react-native-video has a browser implementation.
    MediaPlayer: lazy(() => import('@/platform/native/viewers/media-player')),
    SystemDocumentView: null,
  };
}
