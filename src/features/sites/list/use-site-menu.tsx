import Copy from 'lucide-react-native/icons/copy';
import Folder from 'lucide-react-native/icons/folder';
import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderMinus from 'lucide-react-native/icons/folder-minus';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Trash from 'lucide-react-native/icons/trash';
import * as v from 'valibot';

import {
  deleteBookmark,
  getUniqueSiteName,
  groupNameSchema,
  saveBookmark,
  useConnectionLog,
  useErrorToast,
} from '@/features/connections';
import { useUnsentEditCount } from '@/features/editor';
import { useVault } from '@/features/master-password';
import { useNavigator } from '@/features/navigation';
import { useAppStore, useRows } from '@/store';
import { bookmarksTable, type Bookmark } from '@/store/schema/bookmarks';
import { transfersTable } from '@/store/schema/transfers';
import { ErrorText, formatCount, showToast, useDialogs } from '@/ui';

import { getGroupNames } from './site-list-items';
import { SiteSummary } from './site-summary';

function UnsentEditWarning({ bookmarkId }: { bookmarkId: string }) {
  const fileCount = useUnsentEditCount(bookmarkId);
  if (fileCount === 0) return null;
  const files = formatCount(fileCount, 'file');
  return <ErrorText>{`Your edits to ${files} aren't uploaded yet, and will be lost.`}</ErrorText>;
}

/** The queue can hold the only copy of a photo or video from the camera. */
function UnfinishedUploadWarning({ bookmarkId }: { bookmarkId: string }) {
  const uploadCount = useRows(transfersTable).filter(
    (row) => row.bookmarkId === bookmarkId && row.direction === 'up' && row.state !== 'done',
  ).length;
  if (uploadCount === 0) return null;
  const uploads = formatCount(uploadCount, 'unfinished upload');
  return (
    <ErrorText>{`This also deletes ${uploads}, with anything you shot just to upload.`}</ErrorText>
  );
}

/** Returns a function that shows the actions for a site. */
export function useSiteMenu(): (bookmark: Bookmark) => void {
  const store = useAppStore();
  const vault = useVault();
  const dialogs = useDialogs();
  const navigator = useNavigator();
  const showLog = useConnectionLog();
  const showErrorToast = useErrorToast();

  async function duplicateSite(bookmark: Bookmark) {
    const credential = await vault.getCredential(bookmark.credentialRef);
    const name = getUniqueSiteName(bookmark, store.getRows(bookmarksTable));
    await saveBookmark({ store, vault }, { fields: { ...bookmark, name }, credential });
    showToast({ tone: 'success', title: `${name} added` });
  }

  function moveSite(bookmark: Bookmark, groupName: string | null) {
    const otherSites = store.getRows(bookmarksTable).filter(({ id }) => id !== bookmark.id);
    const name = getUniqueSiteName({ name: bookmark.name, groupName }, otherSites);
    store.updateRow(bookmarksTable, bookmark.id, { name, groupName });
    if (name === bookmark.name) return;
    const message = 'The folder already has a site with its name.';
    showToast({ tone: 'info', title: `Moved as ${name}`, message });
  }

  async function moveToNewGroup(bookmark: Bookmark) {
    const text = await dialogs.promptText({
      title: 'New folder',
      input: { label: 'Folder name', isProse: true },
      confirmLabel: 'Move',
      validateText: (name) =>
        name.trim() === ''
          ? 'Enter a name.'
          : v.safeParse(groupNameSchema, name).issues?.[0].message,
    });
    if (text !== undefined) moveSite(bookmark, v.parse(groupNameSchema, text));
  }

  function showMoveMenu(bookmark: Bookmark) {
    const groupActions = [...getGroupNames(store.getRows(bookmarksTable)), null].map((name) => ({
      label: name ?? 'No folder',
      icon: name === null ? FolderMinus : Folder,
      isChecked: name === bookmark.groupName,
      onPress: () => moveSite(bookmark, name),
    }));
    dialogs.showActionMenu({
      title: `Move ${bookmark.name}`,
      actions: [
        ...groupActions,
        { label: 'New folder…', icon: FolderPlus, onPress: () => void moveToNewGroup(bookmark) },
      ],
    });
  }

  async function deleteSite({ id, name }: Bookmark) {
    const isConfirmed = await dialogs.confirmAction({
      title: `Delete ${name}?`,
      message:
        'The site and its saved login are removed from this device. Its files on the server stay.',
      details: (
        <>
          <UnsentEditWarning bookmarkId={id} />
          <UnfinishedUploadWarning bookmarkId={id} />
        </>
      ),
      confirmLabel: 'Delete site',
      isDestructive: true,
    });
    if (isConfirmed) deleteBookmark(store, id);
  }

  return (bookmark) =>
    dialogs.showActionMenu({
      title: bookmark.name,
      header: <SiteSummary bookmark={bookmark} />,
      actions: [
        { label: 'Edit', icon: Pencil, onPress: () => navigator.openSiteEditor(bookmark.id) },
        {
          label: 'Duplicate',
          icon: Copy,
          onPress: () => void duplicateSite(bookmark).catch(showErrorToast),
        },
        { label: 'Move to folder', icon: FolderInput, onPress: () => showMoveMenu(bookmark) },
        { label: 'Connection log', icon: ScrollText, onPress: () => showLog(bookmark.id) },
        {
          label: 'Delete',
          icon: Trash,
          isDestructive: true,
          onPress: () => void deleteSite(bookmark),
        },
      ],
    });
}
