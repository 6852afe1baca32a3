import type { CorePlatform } from '../platform';
import type { ImageEditing } from '../image-editing';

export function createNativeImageEditing(_core: CorePlatform): ImageEditing {
  return {};
}
