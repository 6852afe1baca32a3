import { getBaseName } from '@engine';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Languages from 'lucide-react-native/icons/languages';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Save from 'lucide-react-native/icons/save';
import TextWrap from 'lucide-react-native/icons/text-wrap';
import Trash from 'lucide-react-native/icons/trash';
import { useWindowDimensions } from 'react-native';

import { useSetting } from '@/store';
import { wordWrapSetting, type DocumentRow } from '@/store/schema/editor';
import { Button, FileSummary, IconButton, useDialogs } from '@/ui';

import { getRemoteTarget, hasEditorOnlyEdits, hasUnsentEdits } from '../documents/document-rows';
import { getEncodingName } from '../encoding-names';
import { useEarlierVersions } from '../public-hooks';
import { useDocumentState, useEditor } from '../use-editor';
import type { DocumentActions } from './use-document-actions';

/** Below this window width the upload button gives its icon's room to the file name. */
const MIN_ICON_WINDOW_WIDTH = 360;

interface HeaderActionsProps {
  row: DocumentRow;
  actions: DocumentActions;
  onGoToLine: () => void;
}

export function HeaderActions({ row, actions, onGoToLine }: HeaderActionsProps) {
  const context = useEditor();
  const dialogs = useDialogs();
  const versions = useEarlierVersions();
  const { buffer, upload, isAwaitingAnswer } = useDocumentState(row.id);
  const [isWrapped, setIsWrapped] = useSetting(wordWrapSetting);
  const { width, fontScale } = useWindowDimensions();
  if (!buffer) return null;

  const target = getRemoteTarget(context, row);
  const isUnsent = hasUnsentEdits(context, row);
  const name = getBaseName(row.path);
  const saveEdits = () => void actions.saveEdits(row.id);

  function showMenu(encoding: string) {
    dialogs.showActionMenu({
      title: name,
      header: <FileSummary name={name} details={row.path} />,
      actions: [
        target !== null && {
          label: 'Save',
          subtitle: 'On this device only',
          icon: Save,
          isDisabled: !row.hasDraft,
          onPress: saveEdits,
        },
        { label: 'Go to line', icon: ListOrdered, onPress: onGoToLine },
        {
          label: 'Wrap lines',
          icon: TextWrap,
          value: isWrapped ? 'On' : 'Off',
          onPress: () => setIsWrapped(!isWrapped),
        },
        {
          label: 'Text encoding',
          icon: Languages,
          value: getEncodingName(encoding),
          onPress: () => void actions.chooseEncoding(row.id),
        },
        target !== null && {
          label: 'Earlier versions',
          icon: RotateCcwClock,
          value: `${versions.getVersionCount(target.bookmarkId, target.path)}`,
          onPress: () => versions.showVersions(target.bookmarkId, target.path),
        },
        hasEditorOnlyEdits(context, row) && {
          label: 'Discard edits',
          icon: Trash,
          isDestructive: true,
          isDisabled: upload === 'running',
          onPress: () => void actions.discardEdits(row.id),
        },
      ],
    });
  }

  return (
    <>
      {target ? (
        <Button
          isCompact
          label="Save & Upload"
          icon={width / fontScale >= MIN_ICON_WINDOW_WIDTH ? CloudUpload : undefined}
          isBusy={upload === 'running' && !isAwaitingAnswer}
          isDisabled={!isUnsent && upload !== 'running'}
          onPress={() => void actions.uploadEdits(row.id)}
        />
      ) : (
        <Button isCompact label="Save" icon={Save} isDisabled={!row.hasDraft} onPress={saveEdits} />
      )}
      <IconButton icon={Ellipsis} label="More" onPress={() => showMenu(buffer.encoding)} />
    </>
  );
}
