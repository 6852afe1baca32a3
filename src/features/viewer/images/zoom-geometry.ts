import type { Size } from '@/platform/image-editing';

interface Point {
  x: number;
  y: number;
}

/** `x` and `y` move the image's center away from the viewport's. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { x: 0, y: 0, scale: 1 };
const MAX_SCALE = 8;
/** A swipe turns the page when it would travel this share of the width. */
const SWIPE_THRESHOLD = 0.35;
const SWIPE_PROJECTION_SECONDS = 0.2;

/** Returns the size at which `image` fits `viewport`, without enlarging it. */
export function getFittedSize(image: Size, viewport: Size): Size {
  const scale = Math.min(viewport.width / image.width, viewport.height / image.height, 1);
  return { width: image.width * scale, height: image.height * scale };
}

/** Returns how far the image can move from the center before a gap shows at its edge. */
export function getPanLimit(scale: number, fitted: Size, viewport: Size): Point {
  'worklet';
  return {
    x: Math.max((fitted.width * scale - viewport.width) / 2, 0),
    y: Math.max((fitted.height * scale - viewport.height) / 2, 0),
  };
}

export function clampZoom({ x, y, scale }: Zoom, fitted: Size, viewport: Size): Zoom {
  'worklet';
  const limit = getPanLimit(scale, fitted, viewport);
  return {
    x: Math.min(Math.max(x, -limit.x), limit.x),
    y: Math.min(Math.max(y, -limit.y), limit.y),
    scale,
  };
}

/** Changes the scale, keeping the part of the image under `focus` (in the viewport) in place. */
export function zoomAround(zoom: Zoom, targetScale: number, focus: Point, viewport: Size): Zoom {
  'worklet';
  const scale = Math.min(Math.max(targetScale, 1), MAX_SCALE);
  const ratio = scale / zoom.scale;
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  return { x: focusX + (zoom.x - focusX) * ratio, y: focusY + (zoom.y - focusY) * ratio, scale };
}

/** Returns 1 for a swipe to the next page, -1 for the previous one and 0 to stay. */
export function getSwipeStep(distance: number, velocity: number, width: number): number {
  'worklet';
  const projectedDistance = distance + velocity * SWIPE_PROJECTION_SECONDS;
  if (Math.abs(projectedDistance) < SWIPE_THRESHOLD * width) return 0;
  return projectedDistance < 0 ? 1 : -1;
}
