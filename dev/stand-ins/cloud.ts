import type { Cloud } from '@/platform/cloud';

import type { StandInContext } from './stand-in-context';

export function createCloudStandIn(_context: StandInContext): Cloud {
  return {};
}
