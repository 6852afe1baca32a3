import type { CorePlatform } from '../platform';
import type { Web } from '../web';

export function createNativeWeb(_core: CorePlatform): Web {
  return {};
}
