import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Cloud from 'lucide-react-native/icons/cloud';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Globe from 'lucide-react-native/icons/globe';
import Import from 'lucide-react-native/icons/import';

import { CloudSyncSection, useCloudSync } from '@/features/cloud-sync';
import { normalizeDownloadUrl, useTransferActions } from '@/features/transfers';
import { useCameraCapture } from '@/features/upload';
import { useDialogs } from '@/ui';

import { useRunAction, type ActionContext } from './action-context';
import { createDirectory, createFile, importDocuments } from './entry-actions';
import { importFiles } from './import-files';

export interface AddActions {
  importDocuments: () => void;
  downloadUrl: () => void;
  /** Absent on a device without a camera. */
  captureMedia?: () => void;
  showMenu: () => void;
}

/** The ways to add an entry to `directory`. */
export function useAddActions(directory: string, startSelection: () => void): AddActions {
  const dialogs = useDialogs();
  const runAction = useRunAction(directory);
  const transfers = useTransferActions();
  const hasCloud = useCloudSync() !== null;
  const openCamera = useCameraCapture();

  async function promptDownload() {
    const text = await dialogs.promptText({
      title: 'Download URL',
      message: 'The file at this address is saved here.',
      confirmLabel: 'Download',
      input: { label: 'Address', placeholder: 'example.com/menu.pdf', keyboardType: 'url' },
      validateText: (typedText) =>
        normalizeDownloadUrl(typedText)
          ? undefined
          : 'Enter a web address, such as example.com/menu.pdf.',
    });
    const url = text === undefined ? null : normalizeDownloadUrl(text);
    if (url) transfers.downloadUrl({ url, localDirectory: directory });
  }

  async function importCapture({ library }: ActionContext) {
    const file = await openCamera?.();
    if (file) await importFiles(library, [file], directory);
  }

  const actions = {
    importDocuments: () => runAction(importDocuments),
    downloadUrl: () => runAction(promptDownload),
    captureMedia: openCamera && (() => runAction(importCapture)),
  };

  function showCloudSheet() {
    void dialogs.showSheet({ label: 'iCloud' }, () => <CloudSyncSection />);
  }

  function showMenu() {
    dialogs.showActionMenu({
      title: 'Add files',
      quickActions: [
        { label: 'Import', icon: Import, onPress: actions.importDocuments },
        { label: 'Download URL', icon: Globe, onPress: actions.downloadUrl },
        !!actions.captureMedia && { label: 'Camera', icon: Camera, onPress: actions.captureMedia },
      ],
      actions: [
        { label: 'New folder', icon: FolderPlus, onPress: () => runAction(createDirectory) },
        { label: 'New file', icon: FilePlus, onPress: () => runAction(createFile) },
        hasCloud && { label: 'Sync to iCloud', icon: Cloud, onPress: showCloudSheet },
        { label: 'Select items', icon: CircleCheck, onPress: startSelection },
      ],
    });
  }

  return { ...actions, showMenu };
}
