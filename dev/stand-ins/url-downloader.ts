import type { UrlDownloader } from '@/platform/url-downloader';

import type { StandInContext } from './stand-in-context';

export function createUrlDownloaderStandIn({ host }: StandInContext): UrlDownloader {
  return { appendToFile: (request) => host.urlDownloader.appendToFile(request) };
}
