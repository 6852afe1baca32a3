import { getSystemErrorCode } from '@engine/native/system-error';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { describeError } from '@/features/connections';
import type { Media } from '@/platform/media';
import { formatCount, type Dialogs } from '@/ui';

import { describeItemCount } from './describe-selection';
import { LocationTrackError } from './metadata/iso-media';
import type { PreparedBatch } from './prepare-batch';
import type { UploadItem } from './upload-item';

const MAX_LISTED_FAILURE_COUNT = 3;

const DENIAL_TEXTS = {
  camera: {
    icon: CameraOff,
    title: 'Camera access is off',
    message: 'To shoot photos and videos here, allow this app to use the camera in Settings.',
  },
  photos: {
    icon: ImageOff,
    title: 'Photo access is off',
    message: 'To upload from your library, allow this app to use your photos in Settings.',
  },
};

export async function explainDenial(
  dialogs: Dialogs,
  media: Media,
  resource: keyof typeof DENIAL_TEXTS,
): Promise<void> {
  const options = { ...DENIAL_TEXTS[resource], confirmLabel: 'Open Settings' };
  if (await dialogs.confirmAction({ ...options, iconColor: 'warning' })) await media.openSettings();
}

function describeFailure({ item, error }: PreparedBatch['failures'][number]): string {
  if (error instanceof LocationTrackError) {
    const subject = item.kind === 'directory' ? `A video in ${item.name}` : item.name;
    const remedy = item.kind === 'directory' ? 'Upload it separately' : 'Turn on Compress videos';
    return `${subject} has a GPS track. ${remedy}, or turn off Remove location.`;
  }
  if (getSystemErrorCode(error)) return `${item.name}: ${describeError(error).title}.`;
  return `${item.name} may be damaged, or in a format that this device can't convert.`;
}

/** Resolves with true when the user wants to upload the items that were prepared. */
export async function confirmPartialUpload(
  dialogs: Dialogs,
  { prepared, failures }: PreparedBatch,
): Promise<boolean> {
  const lines = failures.slice(0, MAX_LISTED_FAILURE_COUNT).map(describeFailure);
  if (failures.length > lines.length) lines.push(`And ${failures.length - lines.length} more.`);
  const otherItems = prepared.map(({ item }) => item);
  const answer = await dialogs.askQuestion({
    icon: TriangleAlert,
    iconColor: 'warning',
    title: `Couldn't prepare ${formatCount(failures.length, 'item')}`,
    message: lines.join('\n'),
    choices: otherItems.length > 0 ? [{ label: 'Upload the rest', value: true }] : [],
    cancelLabel: 'Back',
  });
  return answer ?? false;
}

/** A capture exists nowhere else. Resolves with undefined when the user goes back. */
export function askAboutCaptures(
  dialogs: Dialogs,
  captures: UploadItem[],
): Promise<'save' | 'discard' | undefined> {
  return dialogs.askQuestion<'save' | 'discard'>({
    icon: Camera,
    title: 'Keep what you shot?',
    message: `You took ${describeItemCount(captures)} that you haven't uploaded or saved.`,
    choices: [
      { label: 'Save to Local Files', value: 'save' },
      { label: 'Discard', value: 'discard', variant: 'danger' },
    ],
    cancelLabel: 'Back',
  });
}
