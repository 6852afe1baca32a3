import type { HostContext } from './host-context';

export function createHostImageEditing(_context: HostContext): object {
  return {};
}
