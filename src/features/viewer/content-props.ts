import type { FileReference } from '@/features/navigation';

import type { NoPreviewReason } from './no-preview';

/** The props of a viewer that needs the whole file on the device. */
export interface ContentProps {
  file: FileReference;
  localPath: string;
  /** Replaces the viewer with the offer to open the file in another app. */
  onFailure: (reason: NoPreviewReason) => void;
}
