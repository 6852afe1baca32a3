export function convertPathToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** Accepts `file:///path` and Java's `file:/path`. */
export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:(\/\/)?/, ''));
}
