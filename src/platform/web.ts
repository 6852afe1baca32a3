import type { ComponentType, Ref } from 'react';

export interface PageLocation {
  url: string;
  canGoBack: boolean;
  canGoForward: boolean;
}

export interface WebViewHandle {
  goBack(): void;
  goForward(): void;
  reload(): void;
}

export interface WebViewProps {
  /** The first page. To show another address, mount a new view. */
  url: string;
  ref: Ref<WebViewHandle>;
  onNavigate: (location: PageLocation) => void;
  /** `fraction` is in 0..1. */
  onProgress: (fraction: number) => void;
  /** The page did not load. An HTTP error status is a page, and is shown. */
  onError: (description: string) => void;
}

export interface Web {
  /** Each mounted view starts with an empty cache, for the page and for its subresources. */
  WebView: ComponentType<WebViewProps>;
  /** Sends one GET that bypasses caches. It follows no redirect and does not read the body. */
  requestStatus(
    url: string,
    signal?: AbortSignal,
  ): Promise<{ status: number; location: string | null }>;
}
