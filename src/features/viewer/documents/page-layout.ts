import { getScrollPosition } from '../dom/scroll-handle';
import type { PagePosition } from './page-position';

const MARGIN = 12;
/** Leaves room for the page number beneath the last page. */
const BOTTOM_MARGIN = 56;
const MAX_SCALE = 1.4;

export const PAGE_STYLES = `
html { -webkit-text-size-adjust: none; text-size-adjust: none; }
body { margin: ${MARGIN}px 0 ${BOTTOM_MARGIN}px; font-family: sans-serif; }
#viewport { margin: 0 auto; overflow: clip; overflow-clip-margin: 8px; }
#pages { display: flex; flex-direction: column; align-items: center; gap: 20px;
  width: max-content; transform-origin: 0 0; }
#pages > section { flex: none; background: white; box-shadow: 0 1px 6px rgba(12, 14, 18, 0.18); }
`;

interface RenderedPages {
  /** Called with the pages on screen, for a renderer that draws pages on demand. */
  showRange?(firstIndex: number, lastIndex: number): void;
  dispose?(): void;
}

/** Appends one `section` a page to `container`, at its natural size. */
export type RenderPages = (content: ArrayBuffer, container: HTMLElement) => Promise<RenderedPages>;

interface ShowPagesOptions {
  frameDocument: Document;
  content: ArrayBuffer;
  renderPages: RenderPages;
  onPositionChange: (position: PagePosition) => void;
  signal: AbortSignal;
}

/** Follows a link to a bookmark in the document, and no other. */
function handleLinkClick(event: MouseEvent, frameDocument: Document): void {
  const link = (event.target as Element).closest('a');
  if (!link) return;
  event.preventDefault();
  const target = link.getAttribute('href') ?? '';
  if (target.startsWith('#')) frameDocument.getElementById(target.slice(1))?.scrollIntoView();
}

/** Renders the pages into the frame, fits them to its width and reports the scroll position. */
export async function showPages(options: ShowPagesOptions): Promise<void> {
  const { frameDocument, signal } = options;
  const scroller = frameDocument.documentElement;
  const viewport = Object.assign(frameDocument.createElement('div'), { id: 'viewport' });
  const container = Object.assign(frameDocument.createElement('div'), { id: 'pages' });
  viewport.append(container);
  frameDocument.body.replaceChildren(viewport);
  frameDocument.addEventListener('click', (event) => handleLinkClick(event, frameDocument));

  const rendered = await options.renderPages(options.content, container);
  if (signal.aborted) return rendered.dispose?.();
  const pages = [...container.children];
  if (pages.length === 0) throw new Error('the document has no pages');
  let reportedPosition = '';
  let scrolledShare = 0;

  function reportPosition() {
    const visibleIndexes = pages.flatMap((page, index) => {
      const { top, bottom } = page.getBoundingClientRect();
      return bottom > 0 && top < scroller.clientHeight ? [index] : [];
    });
    rendered.showRange?.(visibleIndexes[0] ?? 0, visibleIndexes.at(-1) ?? 0);
    scrolledShare = scroller.scrollTop / scroller.scrollHeight;
    const { fraction, isLong } = getScrollPosition(scroller);
    const pageIndex = Math.round(fraction * (pages.length - 1));
    const position = { pageIndex, pageCount: pages.length, fraction, isLong };
    if (JSON.stringify(position) !== reportedPosition) options.onPositionChange(position);
    reportedPosition = JSON.stringify(position);
  }

  function fitPages() {
    const scale = Math.min((scroller.clientWidth - 2 * MARGIN) / container.offsetWidth, MAX_SCALE);
    container.style.transform = `scale(${scale})`;
    viewport.style.width = `${container.offsetWidth * scale}px`;
    viewport.style.height = `${container.offsetHeight * scale}px`;
  }

  function handleResize() {
    fitPages();
    scroller.scrollTop = scrolledShare * scroller.scrollHeight;
    reportPosition();
  }

  // Pictures and fonts change the pages' height after the first layout.
  const observer = new ResizeObserver(fitPages);
  observer.observe(container);
  frameDocument.defaultView?.addEventListener('resize', handleResize);
  frameDocument.addEventListener('scroll', reportPosition);
  signal.addEventListener('abort', () => {
    observer.disconnect();
    rendered.dispose?.();
  });
  handleResize();
}
