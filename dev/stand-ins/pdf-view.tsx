import type * as PdfJs from 'pdfjs-dist';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentType,
} from 'react';

import type { FileSystem } from '@/platform';
import type { PdfViewProps } from '@/platform/viewers';

const RENDER_SCALE = 2;
/** dev/public links to the package's build, because Metro takes minutes to transform it. */
const LIBRARY_URL = '/pdfjs/pdf.min.mjs';
const WORKER_URL = '/pdfjs/pdf.worker.min.mjs';

function PdfPage({ pdf, pageIndex }: { pdf: PdfJs.PDFDocumentProxy; pageIndex: number }) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    const renderPage = async () => {
      const page = await pdf.getPage(pageIndex + 1);
      const viewport = page.getViewport({ scale: RENDER_SCALE });
      Object.assign(canvas, { width: viewport.width, height: viewport.height });
      await page.render({ canvas, viewport }).promise;
      canvas.setAttribute('aria-busy', 'false');
    };
    const observer = new IntersectionObserver(([entry]) => {
      if (!entry.isIntersecting) return;
      observer.disconnect();
      // Closing the document cancels the pages that are still rendering.
      renderPage().catch(() => {});
    });
    observer.observe(canvas);
    return () => observer.disconnect();
  }, [pdf, pageIndex]);
  const style = { display: 'block', width: '100%', marginBottom: 10, background: 'white' };
  return <canvas ref={canvasRef} aria-busy width={595} height={842} style={style} />;
}

/** Draws with PDF.js, without zoom, what the phone draws with react-native-pdf. */
export async function loadPdfView(fileSystem: FileSystem): Promise<ComponentType<PdfViewProps>> {
  const pdfJs = (await import(/* @metro-ignore */ LIBRARY_URL)) as typeof PdfJs;
  pdfJs.GlobalWorkerOptions.workerSrc = WORKER_URL;

  return function PdfView({ ref, path, password, onPageChange, onError }: PdfViewProps) {
    const listRef = useRef<HTMLDivElement>(null);
    const [pdf, setPdf] = useState<PdfJs.PDFDocumentProxy>();
    const pageCount = pdf?.numPages ?? 0;

    const showDocument = useEffectEvent((loadedPdf: PdfJs.PDFDocumentProxy) => {
      setPdf(loadedPdf);
      onPageChange({ pageIndex: 0, pageCount: loadedPdf.numPages });
    });
    const reportError = useEffectEvent((error: Error) =>
      onError(error.name === 'PasswordException' ? 'password' : 'damaged'),
    );
    useEffect(() => {
      const task = pdfJs.getDocument({ url: fileSystem.getFileUri(path), password });
      task.promise.then(showDocument, (error: Error) => task.destroyed || reportError(error));
      return () => void task.destroy();
    }, [path, password]);

    useImperativeHandle(ref, () => ({
      showPage: (pageIndex) => listRef.current?.children[pageIndex]?.scrollIntoView(),
    }));

    function reportPage({ scrollTop, scrollHeight, clientHeight }: HTMLElement) {
      const fraction = scrollTop / (scrollHeight - clientHeight);
      onPageChange({ pageIndex: Math.round(fraction * (pageCount - 1)), pageCount });
    }

    return (
      <div
        ref={listRef}
        onScroll={({ currentTarget }) => reportPage(currentTarget)}
        style={{ position: 'absolute', inset: 0, overflowY: 'auto' }}
      >
        {pdf &&
          Array.from({ length: pageCount }, (_, pageIndex) => (
            <PdfPage key={pageIndex} pdf={pdf} pageIndex={pageIndex} />
          ))}
      </div>
    );
  };
}
