import type { Protocol } from '@engine';

import { defineTable } from '../definitions';

export interface Bookmark {
  id: string;
  name: string;
  /** Shown to users as the site's folder. */
  groupName: string | null;
  protocol: Protocol;
  host: string;
  port: number;
  username: string;
  credentialRef: string;
  authType: 'password' | 'key';
  /** Absolute, or relative to the login's home directory. Empty means the home directory. */
  startPath: string;
  passive: boolean;
  compression: boolean;
  encoding: string;
  /** The public URL of `startPath`. */
  webRootUrl: string | null;
  lastUsedAt: number | null;
  /** The absolute form of `startPath`, known after the first connection. */
  resolvedStartPath: string | null;
}

export const bookmarksTable = defineTable<Bookmark>('bookmarks');
