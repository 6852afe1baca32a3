import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useStore } from 'zustand';

import { usePlatform } from '@/platform';
import type { DocumentRow } from '@/store/schema/editor';
import { Banner } from '@/ui';

import { getRemoteTarget, hasUnsentEdits } from '../documents/document-rows';
import { loadDocument } from '../documents/load-document';
import { useDocumentState, useEditor } from '../use-editor';

/** Shows the most urgent notice about a document that is open for editing. */
export function DocumentNotice({ row }: { row: DocumentRow }) {
  const context = useEditor();
  const { buffer, draftError, loadError, upload } = useDocumentState(row.id);
  const isConnected = useStore(usePlatform().connectivity, (state) => state.isConnected);
  const isUnsent = hasUnsentEdits(context, row);
  if (!buffer) return null;

  if (draftError !== undefined) {
    const message =
      "Your latest edits couldn't be stored. Free up space on this device, then save.";
    return <Banner icon={TriangleAlert} color="danger" message={message} />;
  }
  if (!isConnected && getRemoteTarget(context, row)) {
    return (
      <Banner
        icon={WifiOff}
        message="No network. Edits stay on this device until you upload them."
      />
    );
  }
  if (upload === 'failed' && isUnsent) {
    return (
      <Banner icon={CloudOff} message="The upload failed. Your edits are safe on this device." />
    );
  }
  if (loadError !== undefined && upload === undefined && !isUnsent) {
    return (
      <Banner
        icon={CloudOff}
        message="Couldn't check for a newer version. This is the file as you last saw it."
        action={{ label: 'Retry', onPress: () => void loadDocument(context, row.id) }}
      />
    );
  }
  return null;
}
