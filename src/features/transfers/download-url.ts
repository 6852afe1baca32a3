import { splitExtension } from '@engine';
import { parse as parseContentDisposition } from 'content-disposition';

const DEFAULT_NAME = 'download';
/** File systems allow 255 bytes; the rest is left for a " (1)" suffix. */
const MAX_NAME_BYTE_COUNT = 240;
const MAX_EXTENSION_LENGTH = 16;
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;
/** Controls, lone surrogates, bidirectional overrides, and what Windows and iCloud refuse. */
const UNSAFE_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069/\\:*?"<>|]/gu;

/**
 * Returns the HTTP(S) URL that `text` means, or null. The default scheme is HTTPS.
 * A URL with credentials is refused, because the queue stores URLs unencrypted.
 */
export function normalizeDownloadUrl(text: string): string | null {
  const address = text.trim();
  if (/^https?:(?!\/\/)/i.test(address)) return null;
  try {
    const url = new URL(SCHEME_PATTERN.test(address) ? address : `https://${address}`);
    if (url.protocol !== 'http:' && url.protocol !== 'https:') return null;
    if (url.username !== '' || url.password !== '' || /\s|%/.test(url.hostname)) return null;
    url.hash = '';
    return url.href;
  } catch {
    return null;
  }
}

/** Returns a name that Local Files can hold, with the extension kept. */
function toSafeName(name: string): string {
  const safeName = name.replace(UNSAFE_CHARACTER_PATTERN, '_').normalize('NFC').trim();
  if (/^\.*$/.test(safeName)) return DEFAULT_NAME;
  const parts = splitExtension(safeName);
  const extension = parts.extension.length <= MAX_EXTENSION_LENGTH ? parts.extension : '';
  const stem = safeName.slice(0, safeName.length - extension.length);
  const characters = [...stem].slice(0, MAX_NAME_BYTE_COUNT);
  const getName = () => characters.join('') + extension;
  while (new TextEncoder().encode(getName()).length > MAX_NAME_BYTE_COUNT) characters.pop();
  return getName();
}

function decodePathSegment(segment: string): string {
  try {
    return decodeURIComponent(segment);
  } catch {
    return segment;
  }
}

function getNameFromUrl(url: string): string {
  const { pathname, hostname } = new URL(url);
  const segment = pathname.split('/').findLast((part) => part !== '');
  return segment === undefined ? hostname : decodePathSegment(segment);
}

/** Names a download after its Content-Disposition header (RFC 6266), or else after its URL. */
export function getDownloadName(url: string, headers: Record<string, string> = {}): string {
  const { filename } = parseContentDisposition(headers['content-disposition'] ?? '').parameters;
  if (filename) return toSafeName(filename.replace(/^.*[/\\]/s, ''));

  const name = getNameFromUrl(url);
  const isWebPage = headers['content-type']?.startsWith('text/html') === true;
  const needsExtension = isWebPage && !/\.(html?|xhtml)$/i.test(name);
  return toSafeName(needsExtension ? `${name}.html` : name);
}
