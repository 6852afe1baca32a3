import { getBaseName } from '@engine';
import Download from 'lucide-react-native/icons/download';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';

import {
  FullScreenButton,
  MAX_EDITABLE_BYTE_COUNT,
  useNavigator,
  type FileReference,
} from '@/features/navigation';
import { useRow } from '@/store';
import { bookmarksTable } from '@/store/schema/bookmarks';
import {
  BackButton,
  FileName,
  formatByteCount,
  getExtension,
  getFileCategory,
  Header,
  HEADER_FONT_SCALE,
  IconButton,
} from '@/ui';

import { useFileActions } from './file/use-file-actions';
import { getBookmarkId } from './file/use-file-source';
import { DELIMITED_EXTENSIONS, getViewerKind } from './viewer-kind';

interface ViewerHeaderProps {
  file: FileReference;
  /** Undefined until the file has been found. */
  size: number | undefined;
  isPane: boolean;
  onClose: () => void;
}

function isEditableText(name: string, size: number): boolean {
  if (size > MAX_EDITABLE_BYTE_COUNT) return false;
  return (
    DELIMITED_EXTENSIONS.includes(getExtension(name)) || getViewerKind(name, size, false) === 'text'
  );
}

export function ViewerHeader({ file, size, isPane, onClose }: ViewerHeaderProps) {
  const navigator = useNavigator();
  const { shareFile, saveToLocalFiles } = useFileActions(file);
  const bookmark = useRow(bookmarksTable, getBookmarkId(file));
  const name = getBaseName(file.path);
  const location = bookmark?.name ?? 'Local Files';
  const isImage = getFileCategory(name) === 'image';
  const openEditor = () => (isImage ? navigator.openImageEditor(file) : navigator.openEditor(file));

  const actions = size !== undefined && (
    <>
      {(isImage || isEditableText(name, size)) && (
        <IconButton icon={Pencil} label="Edit" size={21} onPress={openEditor} />
      )}
      {saveToLocalFiles && (
        <IconButton
          icon={Download}
          label="Save to Local Files"
          size={22}
          onPress={saveToLocalFiles}
        />
      )}
      <IconButton icon={Share} label="Share" size={22} onPress={shareFile} />
    </>
  );
  return (
    <Header
      hasSeparator
      titleAlignment="left"
      title={<FileName name={name} maxFontScale={HEADER_FONT_SCALE} />}
      subtitle={size === undefined ? location : `${formatByteCount(size)} · ${location}`}
      left={
        isPane ? (
          <IconButton icon={X} label="Close" size={22} onPress={onClose} />
        ) : (
          <BackButton onPress={onClose} />
        )
      }
      right={
        <>
          {actions}
          {isPane && <FullScreenButton />}
        </>
      }
    />
  );
}
