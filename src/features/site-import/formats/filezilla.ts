import type { Protocol } from '@engine';
import { fromBase64 } from '@exodus/bytes/base64.js';

import type { SourceSite } from './source-site';
import { findChild, type XmlElement } from './xml';

/** FileZilla's `ServerProtocol` values. */
export const PROTOCOL_CODES: Record<Protocol, string> = {
  sftp: '1',
  ftps_implicit: '3',
  ftps_explicit: '4',
  ftp: '6',
};
/** FileZilla's default, "explicit TLS if available". This app never falls back to plain FTP. */
const OPTIONAL_TLS_CODE = '0';

export const LOGON_TYPES = { anonymous: '0', ask: '2', keyFile: '5' };

const UNIX_PATH_PREFIX = '1 0';

/** FileZilla stores `/var/www` as `1 0 3 var 3 www`: a server type, then length-prefixed parts. */
export function encodeRemotePath(path: string): string {
  const segments = path.split('/').filter(Boolean);
  return [UNIX_PATH_PREFIX, ...segments.map((segment) => `${segment.length} ${segment}`)].join(' ');
}

export function decodeRemotePath(encodedPath: string): string | undefined {
  const header = /^\d+ 0(?= |$)/.exec(encodedPath);
  if (!header) return undefined;
  const lengthPattern = / (\d+) /y;
  const segments: string[] = [];
  lengthPattern.lastIndex = header[0].length;
  for (let match; (match = lengthPattern.exec(encodedPath));) {
    const startIndex = lengthPattern.lastIndex;
    // Windows counts UTF-16 units and other systems count code points, so look for the separator.
    const spaceIndex = encodedPath.indexOf(' ', startIndex + Number(match[1]));
    lengthPattern.lastIndex = spaceIndex === -1 ? encodedPath.length : spaceIndex;
    segments.push(encodedPath.slice(startIndex, lengthPattern.lastIndex));
  }
  return `/${segments.join('/')}`;
}

function getProtocol(code = OPTIONAL_TLS_CODE): Protocol | undefined {
  if (code === OPTIONAL_TLS_CODE) return 'ftps_explicit';
  return (Object.keys(PROTOCOL_CODES) as Protocol[]).find((key) => PROTOCOL_CODES[key] === code);
}

function readPassword(element?: XmlElement): Pick<SourceSite, 'password' | 'isPasswordEncrypted'> {
  if (!element?.text) return {};
  const { encoding } = element.attributes;
  if (encoding === undefined) return { password: element.text };
  if (encoding !== 'base64') return { isPasswordEncrypted: true };
  return { password: new TextDecoder().decode(fromBase64(element.text.trim())) };
}

function readServer(server: XmlElement, groupPath: string[]): SourceSite {
  const getText = (name: string) => findChild(server, name)?.text.trim() || undefined;
  const isAnonymous = getText('Logontype') === LOGON_TYPES.anonymous;
  return {
    // Versions before 3.3 hold the name only as the element's text.
    name: getText('Name') ?? server.text.trim(),
    groupPath,
    protocol: getProtocol(getText('Protocol')),
    host: getText('Host') ?? '',
    port: getText('Port'),
    username: isAnonymous ? '' : (getText('User') ?? ''),
    ...(isAnonymous ? {} : readPassword(findChild(server, 'Pass'))),
    usesKeyFile: getText('Logontype') === LOGON_TYPES.keyFile,
    startPath: decodeRemotePath(getText('RemoteDir') ?? ''),
    passive: getText('PasvMode') !== 'MODE_ACTIVE',
    encoding: getText('EncodingType') === 'Custom' ? getText('CustomEncoding') : undefined,
  };
}

function readGroup(group: XmlElement, groupPath: string[]): SourceSite[] {
  return group.children.flatMap((child) => {
    if (child.name === 'Folder') return readGroup(child, [...groupPath, child.text.trim()]);
    return child.name === 'Server' ? [readServer(child, groupPath)] : [];
  });
}

/** `root` is the `FileZilla3` element of `sitemanager.xml` or of an export. */
export function readFileZillaSites(root: XmlElement): SourceSite[] {
  const servers = findChild(root, 'Servers');
  return servers ? readGroup(servers, []) : [];
}
