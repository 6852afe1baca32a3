import type { HostContext } from './host-context';

export function createHostSecurity(_context: HostContext): object {
  return {};
}
