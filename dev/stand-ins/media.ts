import type { Media } from '@/platform/media';

import type { StandInContext } from './stand-in-context';

export function createMediaStandIn(_context: StandInContext): Media {
  return {};
}
