import type { OperationOptions, RemoteEntry, RemoteSession } from '@engine';

import { useConnections } from '@/features/connections';
import { describeEntries, runWithProgress } from '@/features/file-list';
import { useDialogs } from '@/ui';

import { useOptimisticChanges } from '../listings/entry-changes';
import { forEachEntry } from './for-each-entry';

/** A change of this many entries takes a few round trips, so the list alone shows it. */
const MAX_INSTANT_ENTRY_COUNT = 10;

interface BulkChange {
  entries: RemoteEntry[];
  /** Starts the title of the progress sheet. */
  verb: string;
  /** True when the change reaches into directories. */
  isRecursive?: boolean;
  /** Returns what the list shows for `entry` at once, or null to hide it. */
  predictEntry: (entry: RemoteEntry) => RemoteEntry | null;
  changeEntry: (
    session: RemoteSession,
    entry: RemoteEntry,
    options: OperationOptions,
  ) => Promise<void>;
}

/** Changes entries of `directory` optimistically. Those that fail roll back, and the call rejects. */
export function useBulkChange(
  bookmarkId: string,
  directory: string,
): (change: BulkChange) => Promise<void> {
  const dialogs = useDialogs();
  const connections = useConnections();
  const applyOptimistically = useOptimisticChanges(bookmarkId, directory);

  return async ({ entries, verb, isRecursive, predictEntry, changeEntry }) => {
    const directories = entries.filter(({ type }) => type === 'dir');
    const isLong =
      entries.length > MAX_INSTANT_ENTRY_COUNT || (isRecursive && directories.length > 0);

    async function changeEntries(options: OperationOptions) {
      const session = await connections.getSession(bookmarkId);
      return forEachEntry(entries, options, (entry, entryOptions) =>
        changeEntry(session, entry, entryOptions),
      );
    }

    try {
      await applyOptimistically({
        changes: entries.map((entry) => ({ path: entry.path, entry: predictEntry(entry) })),
        commitChanges: () =>
          isLong
            ? runWithProgress(dialogs, `${verb} ${describeEntries(entries)}`, changeEntries)
            : changeEntries({}),
      });
    } finally {
      connections.notifyRemoteChange(bookmarkId, directory);
      directories.forEach(({ path }) => connections.notifyRemoteChange(bookmarkId, path));
    }
  };
}
