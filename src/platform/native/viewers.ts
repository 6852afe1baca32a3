import type { CorePlatform } from '../platform';
import type { Viewers } from '../viewers';

export function createNativeViewers(_core: CorePlatform): Viewers {
  return {};
}
