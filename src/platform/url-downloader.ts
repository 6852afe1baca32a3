export type UrlDownloader = object;
