import { PROTOCOLS } from '@/features/connections';
import type { Bookmark } from '@/store/schema/bookmarks';

export type SiteListItem =
  | { type: 'group'; key: string; title: string }
  | { type: 'site'; key: string; bookmark: Bookmark; isFirst: boolean; isLast: boolean };

const collator = new Intl.Collator(undefined, { numeric: true });

function compareGroupNames(left: string | null, right: string | null): number {
  if (left === right) return 0;
  if (left === null || right === null) return left === null ? 1 : -1;
  return collator.compare(left, right) || (left < right ? -1 : 1);
}

/** Sorts by group, with ungrouped sites last, then by name. */
export function sortBookmarks(bookmarks: Bookmark[]): Bookmark[] {
  return [...bookmarks].sort(
    (left, right) =>
      compareGroupNames(left.groupName, right.groupName) || collator.compare(left.name, right.name),
  );
}

export function getGroupNames(bookmarks: Bookmark[]): string[] {
  const groupNames = new Set(bookmarks.map((bookmark) => bookmark.groupName));
  return [...groupNames].filter((name) => name !== null).sort(compareGroupNames);
}

/** Returns `user@host`, with the port when it is not the protocol's default. */
export function formatLogin({ username, host, port, protocol }: Bookmark): string {
  const login = username === '' ? host : `${username}@${host}`;
  return port === PROTOCOLS[protocol].defaultPort ? login : `${login}:${port}`;
}

/** Keeps the bookmarks in which every word of `query` occurs. */
export function filterBookmarks(bookmarks: Bookmark[], query: string): Bookmark[] {
  const words = query.toLowerCase().split(/\s+/);
  return bookmarks.filter((bookmark) => {
    const { name, groupName, webRootUrl } = bookmark;
    const text = [name, groupName, formatLogin(bookmark), webRootUrl].join(' ').toLowerCase();
    return words.every((word) => text.includes(word));
  });
}

/** Inserts a heading before each group of `sortedBookmarks`. */
export function createListItems(sortedBookmarks: Bookmark[]): SiteListItem[] {
  return sortedBookmarks.flatMap((bookmark, index): SiteListItem[] => {
    const { id, groupName } = bookmark;
    const isFirst = sortedBookmarks[index - 1]?.groupName !== groupName;
    const isLast = sortedBookmarks[index + 1]?.groupName !== groupName;
    const site: SiteListItem = { type: 'site', key: id, bookmark, isFirst, isLast };
    if (!isFirst) return [site];
    const title = groupName ?? (index === 0 ? 'All sites' : 'Other sites');
    return [{ type: 'group', key: `group:${groupName ?? ''}`, title }, site];
  });
}
