import type { ImageEditing } from '@/platform/image-editing';

import type { StandInContext } from './stand-in-context';

export function createImageEditingStandIn({ host }: StandInContext): ImageEditing {
  return host.imageEditing;
}
