import { isWithinDirectory } from '@engine';

import type { Bookmark } from '@/store/schema/bookmarks';

/** A byte that the site's encoding cannot decode; see `RemoteEntry.name`. */
const ESCAPED_BYTE = /([\udc80-\udcff])/u;
const ESCAPE_BASE = 0xdc00;

function encodeSegment(segment: string): string {
  // The capture group puts each escaped byte at an odd index.
  return segment
    .split(ESCAPED_BYTE)
    .map((part, index) =>
      index % 2 === 0
        ? encodeURIComponent(part)
        : `%${(part.charCodeAt(0) - ESCAPE_BASE).toString(16).toUpperCase()}`,
    )
    .join('');
}

/** Returns null when the site has no web root or `remotePath` is outside its start path. */
export function getPublicUrl(bookmark: Bookmark, remotePath: string): string | null {
  const { webRootUrl, resolvedStartPath } = bookmark;
  if (webRootUrl === null || resolvedStartPath === null) return null;
  if (!isWithinDirectory(remotePath, resolvedStartPath)) return null;
  const segments = remotePath.slice(resolvedStartPath.length).split('/').filter(Boolean);
  const baseUrl = webRootUrl.replace(/[?#].*$/, '').replace(/\/+$/, '');
  return `${baseUrl}/${segments.map(encodeSegment).join('/')}`;
}
