import type { ImageEditing } from '@/platform/image-editing';

import type { StandInContext } from './stand-in-context';

export function createImageEditingStandIn(_context: StandInContext): ImageEditing {
  return {};
}
