import { useRef, useState, type ComponentType } from 'react';

import type { ContentProps } from '../content-props';
import type { ScrollHandle } from '../dom/scroll-handle';
import { useDomFile } from '../dom/use-dom-file';
import { PageBackdrop } from './page-backdrop';
import type { PagedDomProps } from './page-frame';
import { PageOverlay } from './page-overlay';
import type { PagePosition } from './page-position';

interface PagedViewerProps extends ContentProps {
  Pages: ComponentType<PagedDomProps>;
  pageName: 'Slide' | null;
}

/** The native side of a DOM component that shows pages. */
export function PagedViewer({ Pages, pageName, ...props }: PagedViewerProps) {
  const { key, ...domFileProps } = useDomFile(props);
  const pagesRef = useRef<ScrollHandle>(null);
  const [position, setPosition] = useState<PagePosition>();
  return (
    <PageBackdrop>
      <Pages key={key} ref={pagesRef} onPositionChange={setPosition} {...domFileProps} />
      <PageOverlay
        position={position}
        pageName={pageName}
        onScroll={(fraction) => pagesRef.current?.scrollToFraction(fraction)}
      />
    </PageBackdrop>
  );
}
