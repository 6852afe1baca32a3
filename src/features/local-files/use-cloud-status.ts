import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import type { EntryStatus } from '@/features/file-list';
import { useLocalLibrary, type LocalEntry } from '@/features/local-library';
import { useRows } from '@/store';
import { localFilesTable, type CloudState } from '@/store/schema/local-files';

const CLOUD_STATUSES: Record<CloudState, EntryStatus | undefined> = {
  none: undefined,
  uploading: { icon: CloudUpload, color: 'accent', label: 'Uploading to iCloud' },
  synced: { icon: CloudCheck, color: 'textSecondary', label: 'In iCloud' },
  conflict: { icon: CloudAlert, color: 'warning', label: 'iCloud conflict' },
};

export function useCloudStatus(): (entry: LocalEntry) => EntryStatus | undefined {
  const library = useLocalLibrary();
  // Renders the list again when a state changes.
  useRows(localFilesTable);
  return ({ path }) => CLOUD_STATUSES[library.getMetadata(path).cloudState];
}
