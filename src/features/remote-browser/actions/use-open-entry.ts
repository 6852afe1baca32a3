import { EngineError, type RemoteEntry } from '@engine';

import { useConnections, useErrorToast } from '@/features/connections';
import { useNavigator } from '@/features/navigation';
import { getFileCategory } from '@/ui';

function isImage({ name, type }: RemoteEntry): boolean {
  return type === 'file' && getFileCategory(name) === 'image';
}

/** Opens a directory, a file, or a link as its target. The viewer swipes through `visibleEntries`. */
export function useOpenEntry(
  bookmarkId: string,
  visibleEntries: RemoteEntry[],
): (entry: RemoteEntry) => void {
  const navigator = useNavigator();
  const connections = useConnections();
  const showError = useErrorToast();

  function openTarget(entry: RemoteEntry, target: RemoteEntry) {
    const { path } = entry;
    if (target.type === 'dir') return navigator.pushRemoteDirectory({ bookmarkId, path });
    const imageNames = isImage(entry)
      ? visibleEntries.filter(isImage).map(({ name }) => name)
      : undefined;
    navigator.openFile({
      file: { kind: 'remote', bookmarkId, path },
      size: target.size,
      imageNames,
    });
  }

  async function openLink(link: RemoteEntry) {
    const target = await (await connections.getSession(bookmarkId)).getEntry(link.path);
    if (!target) throw new EngineError('not_found', `The target of ${link.path} does not exist`);
    openTarget(link, target);
  }

  return (entry) => {
    if (entry.type !== 'link') openTarget(entry, entry);
    else openLink(entry).catch((error: unknown) => showError(error, bookmarkId));
  };
}
