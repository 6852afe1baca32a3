import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useConnections } from '@/features/connections';
import { useVault } from '@/features/master-password';
import { usePlatform, type FileSystem } from '@/platform';
import { useRows } from '@/store';
import { bookmarksTable } from '@/store/schema/bookmarks';

import { removeListingFiles } from './listing-files';
import { getListingKey, REMOTE_KEY } from './listing-keys';

const MIN_REFRESH_INTERVAL_MS = 500;

/** Returns a function that refreshes a listing. Changes during a refresh share the next one. */
function createListingRefresher(queryClient: QueryClient) {
  const refreshes = new Map<string, { isOutdated: boolean }>();

  return async function refreshListing(bookmarkId: string, path: string) {
    const key = `${bookmarkId}:${path}`;
    const runningRefresh = refreshes.get(key);
    if (runningRefresh) {
      runningRefresh.isOutdated = true;
      return;
    }
    const refresh = { isOutdated: true };
    refreshes.set(key, refresh);
    while (refresh.isOutdated) {
      refresh.isOutdated = false;
      await queryClient.invalidateQueries({ queryKey: getListingKey(bookmarkId, path) });
      await new Promise((resolve) => setTimeout(resolve, MIN_REFRESH_INTERVAL_MS));
    }
    refreshes.delete(key);
  };
}

function removeListings(
  queryClient: QueryClient,
  fileSystem: FileSystem,
  shouldRemove: (bookmarkId: string) => boolean,
) {
  queryClient.removeQueries({
    queryKey: [REMOTE_KEY],
    predicate: ({ queryKey }) => shouldRemove(queryKey[1] as string),
  });
  return removeListingFiles(fileSystem, shouldRemove);
}

/** Keeps cached listings in step with remote writes, deleted sites and a master password reset. */
export function ListingSync(): null {
  const queryClient = useQueryClient();
  const connections = useConnections();
  const vault = useVault();
  const { fileSystem } = usePlatform();
  const bookmarks = useRows(bookmarksTable);

  useEffect(() => {
    const refreshListing = createListingRefresher(queryClient);
    return connections.subscribeToRemoteChanges(
      (bookmarkId, path) => void refreshListing(bookmarkId, path),
    );
  }, [connections, queryClient]);

  useEffect(
    () => vault.subscribeToReset(() => removeListings(queryClient, fileSystem, () => true)),
    [vault, queryClient, fileSystem],
  );

  useEffect(() => {
    const bookmarkIds = new Set(bookmarks.map(({ id }) => id));
    // The next change of any bookmark repeats a removal that failed.
    void Promise.allSettled([
      removeListings(queryClient, fileSystem, (id) => !bookmarkIds.has(id)),
    ]);
  }, [bookmarks, queryClient, fileSystem]);

  return null;
}
