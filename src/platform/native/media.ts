import type { CorePlatform } from '../platform';
import type { Media } from '../media';

export function createNativeMedia(_core: CorePlatform): Media {
  return {};
}
