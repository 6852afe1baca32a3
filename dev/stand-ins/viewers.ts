import type { Viewers } from '@/platform/viewers';

import type { StandInContext } from './stand-in-context';

export function createViewersStandIn(_context: StandInContext): Viewers {
  return {};
}
