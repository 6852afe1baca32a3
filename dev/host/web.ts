import type { HostContext } from './host-context';

export function createHostWeb(_context: HostContext): object {
  return {};
}
