import {
  buildPresentation,
  parseZipLazyMedia,
  RECOMMENDED_ZIP_LIMITS,
  renderSlide,
  type PresentationData,
  type SlideHandle,
} from '@aiden0z/pptx-renderer/browser';

import type { RenderPages } from './page-layout';

/** Slides this far from the screen stay drawn. */
const SPARE_SLIDE_COUNT = 2;

/** The renderer measures slides outside the frame, where it would load a linked picture. */
function removeExternalLinks({ slides, layouts, masters }: PresentationData): void {
  for (const { rels } of [...slides, ...layouts.values(), ...masters.values()]) {
    for (const [id, { targetMode }] of rels) {
      if (targetMode?.trim().toLowerCase() === 'external') rels.delete(id);
    }
  }
}

export const renderSlides: RenderPages = async (content, container) => {
  const files = await parseZipLazyMedia(content, RECOMMENDED_ZIP_LIMITS);
  const presentation = buildPresentation(files, { lazySlides: true });
  removeExternalLinks(presentation);
  const sections = presentation.slides.map(() => {
    const section = container.ownerDocument.createElement('section');
    section.style.width = `${presentation.width}px`;
    section.style.height = `${presentation.height}px`;
    return container.appendChild(section);
  });
  const handles = new Map<number, SlideHandle>();

  function drawSlide(index: number) {
    const handle = renderSlide(presentation, presentation.slides[index], {
      pdfjs: false,
      onNavigate: ({ slideIndex }) => sections[slideIndex ?? index]?.scrollIntoView(),
    });
    sections[index].append(handle.element);
    handles.set(index, handle);
  }

  function eraseSlide(index: number) {
    handles.get(index)?.dispose();
    handles.delete(index);
    sections[index].replaceChildren();
  }

  return {
    showRange(firstIndex, lastIndex) {
      sections.forEach((_, index) => {
        const isNear =
          index >= firstIndex - SPARE_SLIDE_COUNT && index <= lastIndex + SPARE_SLIDE_COUNT;
        if (isNear && !handles.has(index)) drawSlide(index);
        if (!isNear && handles.has(index)) eraseSlide(index);
      });
    },
    dispose: () => handles.forEach((handle) => handle.dispose()),
  };
};
