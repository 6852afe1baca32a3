import { once } from 'node:events';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';

import type { Web } from '@/platform/web';

import type { HostContext } from './host-context';

/** A browser cannot read the status of another origin, so the host sends the request. */
export function createHostWeb(_context: HostContext): Pick<Web, 'requestStatus'> {
  return {
    async requestStatus(url, signal) {
      const client = url.startsWith('https:') ? https : http;
      const request = client.get(url, { agent: false, headers: { 'Cache-Control': 'no-cache' } });
      signal?.addEventListener('abort', () => request.destroy(new Error('request aborted')));
      const [response] = (await once(request, 'response')) as [IncomingMessage];
      response.destroy();
      return { status: response.statusCode ?? 0, location: response.headers.location ?? null };
    },
  };
}
