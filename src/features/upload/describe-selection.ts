import type { UploadOptions } from '@/store/schema/upload';
import { formatByteCount, formatCount } from '@/ui';

import { estimateByteCount } from './estimate-size';
import type { UploadItem } from './upload-item';

const NOUNS = { photo: 'photo', video: 'video', directory: 'folder', file: 'file' };

/** Returns "4 photos", or "3 items" for a mixed selection. */
export function describeItemCount(items: UploadItem[]): string {
  const [{ kind }] = items;
  return formatCount(
    items.length,
    items.every((item) => item.kind === kind) ? NOUNS[kind] : 'item',
  );
}

/** Returns, for example, "14 MB becomes about 1.6 MB". */
export function describeSize(items: UploadItem[], options: UploadOptions): string {
  const directoryCount = items.filter(({ kind }) => kind === 'directory').length;
  const directories = formatCount(directoryCount, 'folder');
  if (directoryCount === items.length) return `${directories} with everything inside`;
  const size = formatByteCount(items.reduce((sum, item) => sum + item.byteCount, 0));
  const estimate = formatByteCount(estimateByteCount(items, options));
  const sizes = estimate === size ? size : `${size} becomes about ${estimate}`;
  return directoryCount === 0 ? sizes : `${sizes}, plus ${directories}`;
}
