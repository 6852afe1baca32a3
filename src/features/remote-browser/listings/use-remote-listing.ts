import type { DirectoryListing } from '@engine';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { getAccountKey, useConnections } from '@/features/connections';
import { useVault } from '@/features/master-password';
import { usePlatform } from '@/platform';
import type { Bookmark } from '@/store/schema/bookmarks';

import { applyChanges, usePendingChanges } from './entry-changes';
import { readListingFile, writeListingFile, type ListingAddress } from './listing-files';
import { getCapabilitiesKey, getListingKey, REMOTE_KEY } from './listing-keys';

/** Returning to a directory within this time does not list it again. */
const STALE_TIME_MS = 5000;

/** Lets the rows render before the listing is serialized. */
const SAVE_DELAY_MS = 100;

export interface RemoteListing {
  /** Null until the first connection has resolved the site's start path. */
  path: string | null;
  /** The newest listing known, which may come from an earlier launch. */
  listing: DirectoryListing | undefined;
  /** Set when the last attempt failed and no other is running. */
  error: Error | null;
  isOffline: boolean;
  isConnecting: boolean;
  canChangeMode: boolean;
  refreshListing: () => Promise<unknown>;
}

/** A query keeps its data's identity while the content is equal, so each listing is saved once. */
const savedListings = new WeakSet<DirectoryListing>();

/** Saves `liveListing`, and returns the saved copy while there is no live one. */
function useSavedListing(
  address: ListingAddress | null,
  liveListing: DirectoryListing | undefined,
) {
  const { fileSystem } = usePlatform();

  useEffect(() => {
    if (!address || !liveListing || savedListings.has(liveListing)) return;
    const timer = setTimeout(() => {
      savedListings.add(liveListing);
      // Without the copy, this directory is merely unavailable offline.
      void Promise.allSettled([writeListingFile(fileSystem, address, liveListing)]);
    }, SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [fileSystem, address, liveListing]);

  const { data } = useQuery({
    queryKey: [REMOTE_KEY, address?.bookmarkId, 'saved-listing', address],
    queryFn: () => address && readListingFile(fileSystem, address),
    enabled: address !== null && liveListing === undefined,
    gcTime: 0,
  });
  return data ?? undefined;
}

/** Lists `requestedPath`, or the site's start path. It sends requests only while `isVisible`. */
export function useRemoteListing(
  bookmark: Bookmark,
  requestedPath: string | undefined,
  isVisible: boolean,
): RemoteListing {
  const connections = useConnections();
  const isOffline = useStore(usePlatform().connectivity, (state) => !state.isConnected);
  const isLocked = useStore(useVault().state, (state) => state.isLocked);
  const [hasSession, setHasSession] = useState(false);

  const bookmarkId = bookmark.id;
  const path = requestedPath ?? bookmark.resolvedStartPath;
  const account = getAccountKey(bookmark);
  const address = useMemo(
    () => (path === null ? null : { bookmarkId, account, path }),
    [bookmarkId, account, path],
  );
  const canRequest = isVisible && !isOffline && !isLocked;

  const query = useQuery({
    queryKey: [...getListingKey(bookmarkId, path), account],
    async queryFn() {
      const session = await connections.getSession(bookmarkId);
      setHasSession(true);
      // The session has just resolved the start path, which gives this query a new key.
      return path === null ? null : session.listDirectory(path);
    },
    enabled: canRequest,
    staleTime: path === null ? 0 : STALE_TIME_MS,
  });
  const capabilities = useQuery({
    queryKey: getCapabilitiesKey(bookmarkId),
    queryFn: async () => (await connections.getSession(bookmarkId)).getCapabilities(),
    enabled: canRequest && hasSession,
  });

  const liveListing = query.data ?? undefined;
  const savedListing = useSavedListing(address, liveListing);
  const knownListing = liveListing ?? savedListing;
  const pendingChanges = usePendingChanges(bookmarkId, path);
  const listing = useMemo(
    () => knownListing && applyChanges(knownListing, pendingChanges.flat()),
    [knownListing, pendingChanges],
  );

  return {
    path,
    listing,
    error: query.error && !query.isFetching ? query.error : null,
    isOffline,
    isConnecting: !hasSession,
    canChangeMode: capabilities.data?.canChangeMode ?? true,
    refreshListing: () => query.refetch(),
  };
}
