import type { DirectoryListing, RemoteEntry } from '@engine';
import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';

import type { BulkResult } from '../actions/for-each-entry';
import { getListingKey } from './listing-keys';

/** The entry at `path` becomes `entry`, or disappears when `entry` is null. */
export interface EntryChange {
  path: string;
  entry: RemoteEntry | null;
}

interface ChangeRequest {
  changes: EntryChange[];
  /** Makes the changes on the server. */
  commitChanges: () => Promise<BulkResult>;
}

function getMutationKey(bookmarkId: string, directory: string | null) {
  return ['entry-changes', bookmarkId, directory];
}

export function applyChanges(listing: DirectoryListing, changes: EntryChange[]): DirectoryListing {
  if (changes.length === 0) return listing;
  const entriesByPath = new Map(listing.entries.map((entry) => [entry.path, entry]));
  for (const { path, entry } of changes) {
    entriesByPath.delete(path);
    if (entry) entriesByPath.set(entry.path, entry);
  }
  return { ...listing, entries: [...entriesByPath.values()] };
}

/** Returns the changes that the server has not confirmed yet, one array per request. */
export function usePendingChanges(bookmarkId: string, directory: string | null): EntryChange[][] {
  return useMutationState({
    filters: { mutationKey: getMutationKey(bookmarkId, directory), status: 'pending' },
    select: ({ state }) => (state.variables as ChangeRequest).changes,
  });
}

/** The list shows a request's changes at once. Those that fail disappear when it settles. */
export function useOptimisticChanges(
  bookmarkId: string,
  directory: string,
): (request: ChangeRequest) => Promise<void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: getMutationKey(bookmarkId, directory),
    gcTime: 0,
    async mutationFn({ changes, commitChanges }: ChangeRequest) {
      const { succeededPaths, error } = await commitChanges();
      const committedPaths = new Set(succeededPaths);
      const committedChanges = changes.filter(({ path }) => committedPaths.has(path));
      const filters = { queryKey: getListingKey(bookmarkId, directory) };
      // A listing that was requested before the commit would bring the old entries back.
      await queryClient.cancelQueries(filters);
      queryClient.setQueriesData<DirectoryListing>(
        filters,
        (listing) => listing && applyChanges(listing, committedChanges),
      );
      if (error) throw error;
    },
  }).mutateAsync;
}
