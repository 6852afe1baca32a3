import type { Protocol } from '@engine';

const SCHEME_PROTOCOLS = new Map<string, Protocol>([
  ['ftp', 'ftp'],
  ['ftpes', 'ftps_explicit'],
  ['ftps', 'ftps_implicit'],
  ['sftp', 'sftp'],
  ['ssh', 'sftp'],
]);

/** Scheme, user information, host, port and path. The user information ends at its last `@`. */
const ADDRESS_PATTERN =
  /^(?:([a-z]+):\/\/)?(?:([^/]*)@)?(\[[\w:.%]+\]|[^\s:/@[\]]+)(?::(\d+)|:(?=\/[^/]))?(\/.*)?$/i;
const MAX_ADDRESS_LENGTH = 4096;

export interface ServerAddress {
  host: string;
  protocol?: Protocol;
  port?: string;
  username?: string;
  password?: string;
  path?: string;
}

/** Passwords are often pasted without percent-encoding, so a stray `%` stays as it is. */
function decodePart(text: string | undefined): string | undefined {
  if (!text) return undefined;
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

function getProtocol(scheme: string, port: string | undefined): Protocol | undefined {
  const protocol = SCHEME_PROTOCOLS.get(scheme.toLowerCase());
  // Hosts also write `ftps://` for explicit TLS, which port 21 gives away.
  return protocol === 'ftps_implicit' && port === '21' ? 'ftps_explicit' : protocol;
}

/**
 * Splits `sftp://user:password@host:2222/path`, in which only the host is required, or scp's
 * `user@host:/path`. Returns null for any other text.
 */
export function parseServerAddress(text: string): ServerAddress | null {
  const match = text.length > MAX_ADDRESS_LENGTH ? null : ADDRESS_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, scheme, userInformation = '', host, port, path] = match;
  const protocol = scheme ? getProtocol(scheme, port) : undefined;
  if (scheme && !protocol) return null;
  const [username, ...passwordParts] = userInformation.split(':');
  return {
    host: host.replace(/^\[(.*)\]$/, '$1'),
    protocol,
    port,
    username: decodePart(username),
    password: decodePart(passwordParts.join(':')),
    path: path === '/' ? undefined : decodePart(path),
  };
}
