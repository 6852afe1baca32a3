import type { CorePlatform } from '../platform';
import type { Security } from '../security';

export function createNativeSecurity(_core: CorePlatform): Security {
  return {};
}
