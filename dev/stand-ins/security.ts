import type { Security } from '@/platform/security';

import type { StandInContext } from './stand-in-context';

export function createSecurityStandIn(_context: StandInContext): Security {
  return {};
}
