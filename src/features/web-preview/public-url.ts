import { isWithinDirectory } from '@engine';

import type { Bookmark } from '@/store/schema/bookmarks';

/** A byte 0xNN that the site's encoding cannot decode is U+DCNN; see `RemoteEntry.name`. */
const ESCAPE_BASE = 0xdc00;

function encodeCharacter(character: string): string {
  const byte = character.charCodeAt(0) - ESCAPE_BASE;
  const isEscapedByte = byte >= 0x80 && byte <= 0xff;
  return isEscapedByte ? `%${byte.toString(16).toUpperCase()}` : encodeURIComponent(character);
}

function encodeSegment(segment: string): string {
  return Array.from(segment, encodeCharacter).join('');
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
