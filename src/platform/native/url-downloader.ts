import type { CorePlatform } from '../platform';
import type { UrlDownloader } from '../url-downloader';

export function createNativeUrlDownloader(_core: CorePlatform): UrlDownloader {
  return {};
}
