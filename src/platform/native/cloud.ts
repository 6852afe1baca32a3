import type { CorePlatform } from '../platform';
import type { Cloud } from '../cloud';

export function createNativeCloud(_core: CorePlatform): Cloud {
  return {};
}
