import type { HostContext } from './host-context';

export function createHostCloud(_context: HostContext): object {
  return {};
}
