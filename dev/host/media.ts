import type { HostContext } from './host-context';

export function createHostMedia(_context: HostContext): object {
  return {};
}
