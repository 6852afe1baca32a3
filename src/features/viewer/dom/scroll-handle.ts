import { useDOMImperativeHandle, type DOMImperativeFactory } from 'expo/dom';
import type { Ref } from 'react';

export interface ScrollHandle extends DOMImperativeFactory {
  /** Takes the scroll position, in 0..1. */
  scrollToFraction: DOMImperativeFactory[string];
}

const MIN_LONG_SCREEN_COUNT = 2.5;
const FRACTION_STEP_COUNT = 200;

/** `fraction` is rounded, so that most scroll events need no message to the app. */
export function getScrollPosition(scroller: Element): { fraction: number; isLong: boolean } {
  const { scrollTop, scrollHeight, clientHeight } = scroller;
  const fraction = Math.min(Math.max(scrollTop / Math.max(scrollHeight - clientHeight, 1), 0), 1);
  return {
    fraction: Math.round(fraction * FRACTION_STEP_COUNT) / FRACTION_STEP_COUNT,
    isLong: scrollHeight > MIN_LONG_SCREEN_COUNT * clientHeight,
  };
}

/** Lets the native fast-scroll thumb move an element of a DOM component. */
export function useScrollHandle(
  ref: Ref<ScrollHandle>,
  getScroller: () => Element | null | undefined,
): void {
  useDOMImperativeHandle(
    ref,
    () => ({
      scrollToFraction(fraction) {
        const scroller = getScroller();
        if (!scroller) return;
        scroller.scrollTop = Number(fraction) * (scroller.scrollHeight - scroller.clientHeight);
      },
    }),
    [],
  );
}
