import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Globe from 'lucide-react-native/icons/globe';
import Import from 'lucide-react-native/icons/import';

import { StateView } from '@/ui';

import type { AddActions } from './use-add-actions';

export function EmptyDirectory({ actions }: { actions: AddActions }) {
  const { importDocuments, downloadUrl, captureMedia } = actions;
  return (
    <StateView
      icon={FolderOpen}
      title="No files."
      message={captureMedia ? 'Import, download or shoot one.' : 'Import or download one.'}
      actions={[
        { label: 'Import', icon: Import, onPress: importDocuments },
        { label: 'Download URL', icon: Globe, onPress: downloadUrl },
        ...(captureMedia ? [{ label: 'Camera', icon: Camera, onPress: captureMedia }] : []),
      ]}
    />
  );
}
