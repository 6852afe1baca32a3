const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d)/i;
/** Local servers rarely have a certificate. */
const LOCAL_HOST_PATTERN = /^(localhost|[\d.]+|\[[\da-f:]+\]|[\w.-]+\.local)([:/]|$)/i;

function addScheme(address: string): string {
  if (SCHEME_PATTERN.test(address) || address.startsWith('/')) return address;
  return `${LOCAL_HOST_PATTERN.test(address) ? 'http' : 'https'}://${address}`;
}

/** Returns an HTTP or HTTPS URL, or null. A path such as `/about` is resolved against `baseUrl`. */
export function parseTypedUrl(text: string, baseUrl?: string): string | null {
  try {
    const url = new URL(addScheme(text.trim()), baseUrl);
    const isWebUrl = /^https?:$/.test(url.protocol) && /^[^\s%]+$/.test(url.hostname);
    return isWebUrl ? url.href : null;
  } catch {
    return null;
  }
}
