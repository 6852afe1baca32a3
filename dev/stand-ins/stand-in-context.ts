import type { CorePlatform } from '@/platform/platform';

import type { Host } from '../host/create-host';
import type { Device } from './device';

export interface StandInContext {
  core: CorePlatform;
  /** In the preview, an RPC proxy: every method is asynchronous. */
  host: Host;
  device: Device;
}
