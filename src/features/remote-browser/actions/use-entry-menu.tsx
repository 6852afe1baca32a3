import type { RemoteEntry } from '@engine';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import History from 'lucide-react-native/icons/history';
import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import SquareArrowOutUpRight from 'lucide-react-native/icons/square-arrow-out-up-right';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';

import { useEarlierVersions } from '@/features/editor';
import { canCopyOnServer } from '@/features/file-list';
import { MAX_EDITABLE_BYTE_COUNT, useNavigator } from '@/features/navigation';
import { getPublicUrl } from '@/features/web-preview';
import type { Bookmark } from '@/store/schema/bookmarks';
import { copyText, getFileCategory, useDialogs, type FileCategory, type QuickAction } from '@/ui';

import { EntrySummary } from '../entry-summary';
import type { EntryOperations } from './use-entry-operations';

const TEXT_CATEGORIES: FileCategory[] = ['code', 'config', 'text', 'unknown'];

interface EntryMenuOptions {
  bookmark: Bookmark;
  operations: EntryOperations;
  isReadOnly: boolean;
  canChangeMode: boolean;
  onOpen: (entry: RemoteEntry) => void;
  onSelect: (entry: RemoteEntry) => void;
}

/** True for text that a tap opens in the viewer, but that the editor can open too. */
function isViewedText({ name }: RemoteEntry): boolean {
  return getFileCategory(name) === 'log' || /\.[ct]sv$/i.test(name);
}

export function useEntryMenu(options: EntryMenuOptions): (entry: RemoteEntry) => void {
  const { bookmark, operations, isReadOnly: isDisabled } = options;
  const bookmarkId = bookmark.id;
  const dialogs = useDialogs();
  const navigator = useNavigator();
  const versions = useEarlierVersions();

  return (entry) => {
    const { path, type } = entry;
    const url = getPublicUrl(bookmark, path);
    const fitsEditor = type === 'file' && entry.size <= MAX_EDITABLE_BYTE_COUNT;
    const versionCount = type === 'dir' ? 0 : versions.getVersionCount(bookmarkId, path);
    const editAction: QuickAction = {
      label: 'Edit',
      icon: Pencil,
      onPress: () => navigator.openEditor({ kind: 'remote', bookmarkId, path }),
    };
    const openAction: QuickAction = {
      label: 'Open',
      icon: type === 'dir' ? FolderOpen : SquareArrowOutUpRight,
      onPress: () => options.onOpen(entry),
    };

    dialogs.showActionMenu({
      title: entry.name,
      header: <EntrySummary entry={entry} />,
      quickActions: [
        fitsEditor && TEXT_CATEGORIES.includes(getFileCategory(entry.name))
          ? editAction
          : openAction,
        url !== null && {
          label: 'Preview',
          icon: Eye,
          isDisabled,
          onPress: () => navigator.openWebPreview({ bookmarkId, path }),
        },
        {
          label: 'Download',
          icon: Download,
          isDisabled,
          onPress: () => operations.downloadEntries([entry]),
        },
        url === null
          ? { label: 'Copy path', icon: Link, onPress: () => void copyText(path, 'Path') }
          : { label: 'Copy URL', icon: Link, onPress: () => void copyText(url, 'URL') },
      ],
      actions: [
        fitsEditor && isViewedText(entry) && { ...editAction, label: 'Edit as text' },
        {
          label: 'Rename',
          icon: TextCursorInput,
          isDisabled,
          onPress: () => operations.renameEntry(entry),
        },
        {
          label: 'Move',
          icon: FolderInput,
          isDisabled,
          onPress: () => operations.moveEntries([entry]),
        },
        type !== 'link' &&
          canCopyOnServer(entry.name) && {
            label: 'Duplicate',
            icon: Copy,
            isDisabled,
            onPress: () => operations.duplicateEntry(entry),
          },
        type !== 'link' &&
          options.canChangeMode && {
            label: 'Permissions',
            icon: KeyRound,
            value: entry.mode ?? undefined,
            isValueMono: true,
            isDisabled,
            onPress: () => operations.changeModes([entry]),
          },
        versionCount > 0 && {
          label: 'Earlier versions',
          icon: History,
          value: `${versionCount}`,
          onPress: () => versions.showVersions(bookmarkId, path),
        },
        { label: 'Select', icon: CircleCheck, isDisabled, onPress: () => options.onSelect(entry) },
        {
          label: 'Delete',
          icon: Trash,
          isDestructive: true,
          isDisabled,
          onPress: () => operations.deleteEntries([entry]),
        },
      ],
    });
  };
}
