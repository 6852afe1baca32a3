import type { Protocol } from '@engine';

import type { SourceSite } from './source-site';
import { findChild, type XmlElement } from './xml';

const PROTOCOLS_BY_ID = new Map<string | undefined, Protocol>([
  ['ftp', 'ftp'],
  ['ftps', 'ftps_explicit'],
  ['sftp', 'sftp'],
]);

/** A property list's `dict` alternates keys and values. */
function findValue(dictionary: XmlElement | undefined, key: string): XmlElement | undefined {
  const children = dictionary?.children ?? [];
  const index = children.findIndex((child) => child.name === 'key' && child.text === key);
  return index === -1 ? undefined : children[index + 1];
}

/** `root` is the `plist` element of a `.duck` file. Its password stays in the system keychain. */
export function readCyberduckSites(root: XmlElement): SourceSite[] {
  const bookmark = findChild(root, 'dict');
  const getText = (key: string) => findValue(bookmark, key)?.text.trim() || undefined;
  const host = getText('Hostname');
  if (host === undefined) return [];

  const label = findValue(bookmark, 'Labels')?.children[0]?.text.trim();
  const keyFile =
    findValue(bookmark, 'Private Key File Dictionary') ?? findValue(bookmark, 'Private Key File');
  const site: SourceSite = {
    name: getText('Nickname'),
    groupPath: label ? [label] : [],
    protocol: PROTOCOLS_BY_ID.get(getText('Protocol')),
    host,
    port: getText('Port'),
    username: getText('Username') ?? '',
    usesKeyFile: keyFile !== undefined,
    startPath: getText('Path'),
    passive: getText('FTP Connect Mode')?.toLowerCase() !== 'active',
    encoding: getText('Encoding'),
    webRootUrl: getText('Web URL'),
  };
  return [site];
}
