import type { ComponentType, Ref } from 'react';

export interface PdfViewHandle {
  showPage(pageIndex: number): void;
}

export interface PdfViewProps {
  ref?: Ref<PdfViewHandle>;
  path: string;
  password?: string;
  /** Also runs once the document has loaded. */
  onPageChange: (position: { pageIndex: number; pageCount: number }) => void;
  onError: (reason: 'password' | 'damaged') => void;
}

export interface MediaPlayerHandle {
  seekTo(seconds: number): void;
}

export interface MediaPlayerProps {
  ref?: Ref<MediaPlayerHandle>;
  uri: string;
  /** Shows the system's playback controls. */
  hasControls?: boolean;
  isPaused?: boolean;
  onLoad?: (durationSeconds: number) => void;
  onProgress?: (seconds: number) => void;
  onEnd?: () => void;
  /** Runs when the system interrupts playback, for example after headphones are unplugged. */
  onInterruption?: () => void;
  onError: () => void;
}

export interface SystemDocumentViewProps {
  uri: string;
  onLoad: () => void;
  onError: () => void;
}

/** Views that fill their parent. Each loads on first use, so it needs a Suspense ancestor. */
export interface Viewers {
  PdfView: ComponentType<PdfViewProps>;
  MediaPlayer: ComponentType<MediaPlayerProps>;
  /** Renders older Office and iWork formats. Null where the system has no such renderer. */
  SystemDocumentView: ComponentType<SystemDocumentViewProps> | null;
}
