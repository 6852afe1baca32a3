import { getParentPath, type RemoteEntry, type RemoteSession } from '@engine';
import Server from 'lucide-react-native/icons/server';

import { useConnections, useErrorToast } from '@/features/connections';
import { pickDirectory } from '@/features/file-list';
import { useAppStore } from '@/store';
import { bookmarksTable } from '@/store/schema/bookmarks';
import { useDialogs } from '@/ui';

interface RemoteDirectoryPickerOptions {
  bookmarkId: string;
  title: string;
  confirmLabel: string;
  /** Defaults to the site's start path. */
  initialPath?: string;
  /** Directories that cannot be entered, such as those being moved. */
  excludedPaths?: string[];
  /** A directory that can be entered but not chosen, such as the source of a move. */
  unselectablePath?: string;
}

/** Each link costs a request. */
const MAX_RESOLVED_LINK_COUNT = 50;

/** Lists a link to a directory, such as `www`, as a directory too. */
async function resolveDirectoryLinks(session: RemoteSession, entries: RemoteEntry[]) {
  const links = entries.filter(({ type }) => type === 'link').slice(0, MAX_RESOLVED_LINK_COUNT);
  const targets = await Promise.all(
    links.map(({ path }) => session.getEntry(path).catch(() => null)),
  );
  const directoryLinks = new Set(links.filter((_, index) => targets[index]?.type === 'dir'));
  return entries.map((entry): RemoteEntry =>
    directoryLinks.has(entry) ? { ...entry, type: 'dir' } : entry,
  );
}

/** The returned function resolves with undefined when the user cancels or the login fails. */
export function useRemoteDirectoryPicker(): (
  options: RemoteDirectoryPickerOptions,
) => Promise<string | undefined> {
  const store = useAppStore();
  const dialogs = useDialogs();
  const connections = useConnections();
  const showError = useErrorToast();

  /** Connects only when the site has never been opened. */
  async function getStartPath(bookmarkId: string) {
    const getResolvedPath = () => store.getRow(bookmarksTable, bookmarkId)?.resolvedStartPath;
    if (!getResolvedPath())
      await connections.getSession(bookmarkId).catch((error) => showError(error, bookmarkId));
    return getResolvedPath();
  }

  return async ({ bookmarkId, ...options }) => {
    const initialPath = options.initialPath ?? (await getStartPath(bookmarkId));
    if (!initialPath) return undefined;
    return pickDirectory(dialogs, {
      ...options,
      initialPath,
      rootIcon: Server,
      rootLabel: 'the top folder',
      async listEntries(path) {
        const session = await connections.getSession(bookmarkId);
        return resolveDirectoryLinks(session, (await session.listDirectory(path)).entries);
      },
      async createDirectory(path) {
        await (await connections.getSession(bookmarkId)).createDirectory(path);
        connections.notifyRemoteChange(bookmarkId, getParentPath(path));
      },
    });
  };
}
