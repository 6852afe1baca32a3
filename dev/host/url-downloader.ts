import type { HostContext } from './host-context';

export function createHostUrlDownloader(_context: HostContext): object {
  return {};
}
