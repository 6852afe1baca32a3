import { getBaseName } from '@engine';

import { formatAddress } from '@/features/connections';
import { describeEntries } from '@/features/file-list';
import type { LocalEntry } from '@/features/local-library';
import { useRemoteDirectoryPicker } from '@/features/remote-browser';
import { useUploadPicker } from '@/features/upload';
import { useAppStore } from '@/store';
import { bookmarksTable, type Bookmark } from '@/store/schema/bookmarks';
import { Card, Row, SheetHeading } from '@/ui';

import type { ActionContext } from './action-context';

function compareLastUse(left: Bookmark, right: Bookmark): number {
  return (right.lastUsedAt ?? 0) - (left.lastUsedAt ?? 0);
}

async function pickSite({ dialogs, navigator }: ActionContext, bookmarks: Bookmark[]) {
  if (bookmarks.length === 0) {
    const isConfirmed = await dialogs.confirmAction({
      title: 'No sites yet',
      message: 'Add a server first, then upload to it.',
      confirmLabel: 'Add a site',
    });
    if (isConfirmed) navigator.openSiteEditor();
    return undefined;
  }
  return dialogs.showSheet<Bookmark>({ label: 'Upload to' }, (close) => (
    <>
      <SheetHeading title="Upload to" />
      <Card>
        {[...bookmarks].sort(compareLastUse).map((bookmark) => (
          <Row
            key={bookmark.id}
            hasChevron
            title={bookmark.name}
            subtitle={formatAddress(bookmark.host, bookmark.port)}
            onPress={() => close(bookmark)}
          />
        ))}
      </Card>
    </>
  ));
}

/** Returns the action that asks for a site and a directory, then shows the upload options. */
export function useSiteUpload(): (context: ActionContext, entries: LocalEntry[]) => Promise<void> {
  const store = useAppStore();
  const showUploadPicker = useUploadPicker();
  const pickRemoteDirectory = useRemoteDirectoryPicker();

  return async (context, entries) => {
    const bookmark = await pickSite(context, store.getRows(bookmarksTable));
    if (!bookmark) return;
    const remoteDirectory = await pickRemoteDirectory({
      bookmarkId: bookmark.id,
      title: `Upload ${describeEntries(entries)}`,
      confirmLabel: 'Upload here',
    });
    if (remoteDirectory === undefined) return;
    const pickedEntries = entries.map(({ path }) => ({
      name: getBaseName(path),
      path: context.library.getAbsolutePath(path),
      origin: 'local' as const,
    }));
    showUploadPicker({ bookmarkId: bookmark.id, path: remoteDirectory, entries: pickedEntries });
  };
}
