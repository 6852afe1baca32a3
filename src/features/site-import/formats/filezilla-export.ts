import XMLBuilder from 'fast-xml-builder';

import type { Bookmark } from '@/store/schema/bookmarks';

import { encodeRemotePath, LOGON_TYPES, PROTOCOL_CODES } from './filezilla';

const builder = new XMLBuilder({ format: true, ignoreAttributes: false });

function getLogonType({ username, authType }: Bookmark): string {
  if (username === '') return LOGON_TYPES.anonymous;
  return authType === 'key' ? LOGON_TYPES.keyFile : LOGON_TYPES.ask;
}

function createServerElement(bookmark: Bookmark) {
  const { startPath, resolvedStartPath, encoding } = bookmark;
  // FileZilla has no start path that is relative to the home directory.
  const absolutePath = startPath.startsWith('/') ? startPath : startPath && resolvedStartPath;
  return {
    Host: bookmark.host,
    Port: bookmark.port,
    Protocol: PROTOCOL_CODES[bookmark.protocol],
    Type: 0,
    User: bookmark.username,
    Logontype: getLogonType(bookmark),
    PasvMode: bookmark.passive ? 'MODE_PASSIVE' : 'MODE_ACTIVE',
    ...(encoding === 'utf-8'
      ? { EncodingType: 'Auto' }
      : { EncodingType: 'Custom', CustomEncoding: encoding }),
    Name: bookmark.name,
    RemoteDir: absolutePath ? encodeRemotePath(absolutePath) : '',
  };
}

/** Returns a FileZilla site list. It holds no password or key. */
export function formatFileZillaSites(bookmarks: Bookmark[]): string {
  const getServers = (groupName: string | null) =>
    bookmarks.filter((bookmark) => bookmark.groupName === groupName).map(createServerElement);
  const groupNames = new Set(bookmarks.flatMap(({ groupName }) => groupName ?? []));
  const Folder = [...groupNames].map((name) => ({ '#text': name, Server: getServers(name) }));
  return builder.build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    FileZilla3: { Servers: { Server: getServers(null), Folder } },
  });
}
