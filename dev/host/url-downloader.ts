import { createWriteStream } from 'node:fs';
import { get as getHttp, type IncomingMessage } from 'node:http';
import { get as getHttps } from 'node:https';
import { pipeline } from 'node:stream/promises';

import { EngineError } from '@engine';

import type { UrlDownloader, UrlRequest } from '@/platform/url-downloader';

import type { HostContext } from './host-context';

const MAX_REDIRECT_COUNT = 20;

async function followRedirects({ url, headers, signal }: UrlRequest) {
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
    const message = await new Promise<IncomingMessage>((resolve, reject) => {
      const get = url.startsWith('https:') ? getHttps : getHttp;
      get(url, { headers, signal }, resolve).on('error', reject);
    });
    const status = message.statusCode ?? 0;
    if (status < 300 || status > 399 || !message.headers.location) return { message, status, url };
    message.destroy();
    url = new URL(message.headers.location, url).href;
  }
  throw new Error(`More than ${MAX_REDIRECT_COUNT} redirects`);
}

export function createHostUrlDownloader(_context: HostContext): UrlDownloader {
  return {
    async appendToFile(request) {
      let hasResponse = false;
      try {
        const { message, status, url } = await followRedirects(request);
        const response = { status, url, headers: { ...message.headers } as Record<string, string> };
        hasResponse = true;
        request.onResponse(response);
        await pipeline(message, createWriteStream(request.outputPath, { flags: 'a' }));
        return response;
      } catch (error) {
        const networkCode = hasResponse ? 'connection_lost' : 'host_not_found';
        const code = request.signal.aborted ? 'cancelled' : networkCode;
        const serverReply = (error as Error).message;
        throw new EngineError(code, 'The GET request failed', { serverReply });
      }
    },
  };
}
