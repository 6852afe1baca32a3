import type { Web } from '@/platform/web';

import type { StandInContext } from './stand-in-context';

export function createWebStandIn(_context: StandInContext): Web {
  return {};
}
