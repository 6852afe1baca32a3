import { getBaseName } from '@engine';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FolderInput from 'lucide-react-native/icons/folder-input';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';

import { describeEntry } from '@/features/file-list';
import type { LocalEntry } from '@/features/local-library';
import { getEditorKind, useNavigator } from '@/features/navigation';
import { FileSummary, useDialogs, type IconComponent } from '@/ui';

import { useRunAction, type ActionContext } from './action-context';
import { isZipArchive, shareEntries, unzipArchive, zipEntries } from './archive-actions';
import {
  deleteEntries,
  duplicateFile,
  getTopmostEntries,
  moveEntries,
  renameEntry,
} from './entry-actions';
import { useSiteUpload } from './use-site-upload';

interface BatchAction {
  label: string;
  icon: IconComponent;
  isDestructive?: boolean;
  onPress: (entries: LocalEntry[]) => void;
}

interface EntryMenus {
  showEntryMenu: (entry: LocalEntry) => void;
  selectionActions: BatchAction[];
}

export function useEntryMenus(
  directory: string,
  openEntry: (entry: LocalEntry) => void,
): EntryMenus {
  const dialogs = useDialogs();
  const navigator = useNavigator();
  const runAction = useRunAction(directory);

  function createBatchAction(
    label: string,
    icon: IconComponent,
    action: (context: ActionContext, entries: LocalEntry[]) => Promise<void>,
  ): BatchAction {
    return { label, icon, onPress: (entries) => runAction(action, getTopmostEntries(entries)) };
  }

  const upload = createBatchAction('Upload', Upload, useSiteUpload());
  const share = createBatchAction('Share', Share, shareEntries);
  const zip = createBatchAction('Zip', FileArchive, zipEntries);
  const move = createBatchAction('Move', FolderInput, moveEntries);
  const remove = { ...createBatchAction('Delete', Trash, deleteEntries), isDestructive: true };

  function showEntryMenu(entry: LocalEntry) {
    const name = getBaseName(entry.path);
    const isFile = entry.type === 'file';
    const file = { kind: 'local', path: entry.path } as const;
    const editorKind = isFile ? getEditorKind(name) : undefined;
    const editFile = () =>
      editorKind === 'image' ? navigator.openImageEditor(file) : navigator.openEditor(file);
    const bindEntry = (action: BatchAction) => ({
      ...action,
      onPress: () => action.onPress([entry]),
    });

    dialogs.showActionMenu({
      title: name,
      header: (
        <FileSummary
          name={name}
          details={describeEntry(entry)}
          isDirectory={!isFile}
          thumbnailUri={entry.thumbnailUri}
        />
      ),
      quickActions: [
        isZipArchive(entry)
          ? { label: 'Unzip', icon: PackageOpen, onPress: () => runAction(unzipArchive, entry) }
          : { label: 'Open', icon: Eye, onPress: () => openEntry(entry) },
        editorKind !== undefined && { label: 'Edit', icon: Pencil, onPress: editFile },
        bindEntry(upload),
        bindEntry(share),
      ],
      actions: [
        { label: 'Rename', icon: TextCursorInput, onPress: () => runAction(renameEntry, entry) },
        bindEntry(move),
        isFile && {
          label: 'Duplicate',
          icon: Copy,
          onPress: () => runAction(duplicateFile, entry),
        },
        bindEntry(zip),
        bindEntry(remove),
      ],
    });
  }

  return { showEntryMenu, selectionActions: [upload, share, zip, move, remove] };
}
