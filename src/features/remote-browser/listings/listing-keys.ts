/** The first element of every query key of this feature. The second is the bookmark's ID. */
export const REMOTE_KEY = 'remote';

/** The key of a directory's live listing, without the account that completes it. */
export function getListingKey(bookmarkId: string, path: string | null) {
  return [REMOTE_KEY, bookmarkId, 'listing', path] as const;
}

export function getCapabilitiesKey(bookmarkId: string) {
  return [REMOTE_KEY, bookmarkId, 'capabilities'] as const;
}
