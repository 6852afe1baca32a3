import { useEffect, useEffectEvent, useRef, useState, type Ref } from 'react';

import { receiveFile } from '@/platform/file-chunks';

import { CONTENT_SECURITY_POLICY, restrictPage } from '../dom/content-policy';
import { isCompoundFile } from '../dom/file-signature';
import { useScrollHandle, type ScrollHandle } from '../dom/scroll-handle';
import type { DomFileProps } from '../dom/use-dom-file';
import { PAGE_STYLES, showPages, type RenderPages } from './page-layout';
import type { PagePosition } from './page-position';

// The frame keeps the document's styles apart and has the policy from its first byte. The policy,
// not the sandbox, forbids scripts: WebKit runs no event listener in a frame without allow-scripts.
const FRAME_SANDBOX = 'allow-same-origin allow-scripts';
const FRAME_HTML = `<!doctype html>
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<style>${PAGE_STYLES}</style>`;

export interface PagedDomProps extends DomFileProps {
  ref: Ref<ScrollHandle>;
  onPositionChange: (position: PagePosition) => void;
}

/** Runs in the web view. Shows the pages that `renderPages` draws from the file. */
export function PageFrame({
  ref,
  renderPages,
  ...props
}: PagedDomProps & { renderPages: RenderPages }) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [isFrameLoaded, setIsFrameLoaded] = useState(false);
  useScrollHandle(ref, () => frameRef.current?.contentDocument?.scrollingElement);

  const reportPosition = useEffectEvent((position: PagePosition) =>
    props.onPositionChange(position),
  );
  const openDocument = useEffectEvent(async (frameDocument: Document, signal: AbortSignal) => {
    try {
      const content = await receiveFile(props.readChunk);
      if (isCompoundFile(content)) return props.onFailure('encrypted');
      await showPages({
        frameDocument,
        content,
        renderPages,
        signal,
        onPositionChange: reportPosition,
      });
    } catch {
      if (!signal.aborted) props.onFailure('damaged');
    }
  });
  useEffect(() => {
    const frameDocument = frameRef.current?.contentDocument;
    if (!isFrameLoaded || !frameDocument) return;
    const controller = new AbortController();
    restrictPage({ isZoomable: true });
    void openDocument(frameDocument, controller.signal);
    return () => controller.abort();
  }, [isFrameLoaded]);

  return (
    <iframe
      ref={frameRef}
      title="Document"
      sandbox={FRAME_SANDBOX}
      srcDoc={FRAME_HTML}
      onLoad={() => setIsFrameLoaded(true)}
      style={{
        position: 'absolute',
        inset: 0,
        width: '100%',
        height: '100%',
        border: 0,
        colorScheme: 'light',
      }}
    />
  );
}
