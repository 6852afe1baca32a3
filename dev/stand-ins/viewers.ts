import { lazy } from 'react';

import type { Viewers } from '@/platform/viewers';

import { MediaPlayer } from './media-player';
import type { StandInContext } from './stand-in-context';

export function createViewersStandIn({ core }: StandInContext): Viewers {
  return {
    PdfView: lazy(async () => {
      const { loadPdfView } = await import('./pdf-view');
      return { default: await loadPdfView(core.fileSystem) };
    }),
    MediaPlayer,
    SystemDocumentView: null,
  };
}
