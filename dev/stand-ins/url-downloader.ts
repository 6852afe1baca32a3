import type { UrlDownloader } from '@/platform/url-downloader';

import type { StandInContext } from './stand-in-context';

export function createUrlDownloaderStandIn(_context: StandInContext): UrlDownloader {
  return {};
}
