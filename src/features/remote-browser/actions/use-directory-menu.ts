import { getBaseName, getParentPath, resolvePath } from '@engine';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Eye from 'lucide-react-native/icons/eye';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Upload from 'lucide-react-native/icons/upload';

import { describeError, useConnectionLog, useConnections } from '@/features/connections';
import { useNavigator } from '@/features/navigation';
import { useUploadPicker } from '@/features/upload';
import { getPublicUrl } from '@/features/web-preview';
import type { Bookmark } from '@/store/schema/bookmarks';
import { useDialogs } from '@/ui';

import type { EntryOperations } from './use-entry-operations';

interface DirectoryMenuOptions {
  bookmark: Bookmark;
  path: string;
  operations: EntryOperations;
  isReadOnly: boolean;
  onGoToDirectory: (path: string) => void;
  onSelect: () => void;
  onRefresh: () => void;
}

export function useDirectoryMenu(options: DirectoryMenuOptions): () => void {
  const { bookmark, path, operations, isReadOnly: isDisabled } = options;
  const bookmarkId = bookmark.id;
  const dialogs = useDialogs();
  const navigator = useNavigator();
  const connections = useConnections();
  const showUploadPicker = useUploadPicker();
  const showLog = useConnectionLog();

  /** Accepts an absolute or relative path. The path of a file leads to its directory. */
  async function promptPath() {
    let targetPath = path;
    const text = await dialogs.promptText({
      title: 'Go to path',
      confirmLabel: 'Go',
      initialText: path,
      input: { label: 'Path', isMono: true, returnKeyType: 'go' },
      async validateText(typedText) {
        targetPath = resolvePath(path, typedText.trim());
        // Offline, the directory's screen shows the saved listing if there is one.
        if (isDisabled) return undefined;
        try {
          const entry = await (await connections.getSession(bookmarkId)).getEntry(targetPath);
          if (entry?.type === 'file') targetPath = getParentPath(targetPath);
          return entry ? undefined : 'There is nothing at this path.';
        } catch (error) {
          return describeError(error).title;
        }
      },
    });
    if (text !== undefined) options.onGoToDirectory(targetPath);
  }

  return () =>
    dialogs.showActionMenu({
      title: getBaseName(path) || bookmark.name,
      quickActions: [
        {
          label: 'Upload',
          icon: Upload,
          isDisabled,
          onPress: () => showUploadPicker({ bookmarkId, path }),
        },
        { label: 'New folder', icon: FolderPlus, isDisabled, onPress: operations.createDirectory },
        { label: 'New file', icon: FilePlus, isDisabled, onPress: operations.createFile },
      ],
      actions: [
        { label: 'Select items', icon: CircleCheck, isDisabled, onPress: options.onSelect },
        { label: 'Go to path', icon: CornerDownRight, onPress: () => void promptPath() },
        getPublicUrl(bookmark, path) !== null && {
          label: 'Preview in browser',
          icon: Eye,
          isDisabled,
          onPress: () => navigator.openWebPreview({ bookmarkId, path }),
        },
        { label: 'Refresh', icon: RefreshCw, isDisabled, onPress: options.onRefresh },
        { label: 'Connection log', icon: ScrollText, onPress: () => showLog(bookmarkId) },
      ],
    });
}
