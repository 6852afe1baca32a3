export interface PagePosition {
  pageIndex: number;
  pageCount: number;
  /** The scroll position, in 0..1. */
  fraction: number;
  /** True when the document is several screens long. */
  isLong: boolean;
}
