import { router } from 'expo-router';

import { createHref } from '@/features/navigation';
import { usePlatform } from '@/platform';
import type { ExternalFile } from '@/platform/file-exchange';
import { useDialogs } from '@/ui';

import { explainDenial } from '../prompts';
import { waitForCapture } from './capture-request';

/**
 * Returns undefined on a device without a camera. Otherwise returns a function that shows the
 * camera and resolves with a private file, or with undefined when the user takes none.
 */
export function useCameraCapture(): (() => Promise<ExternalFile | undefined>) | undefined {
  const { media } = usePlatform();
  const dialogs = useDialogs();

  async function captureMedia() {
    if (!(await media.requestCameraAccess())) {
      await explainDenial(dialogs, media, 'camera');
      return undefined;
    }
    const capture = waitForCapture();
    router.push(createHref('/camera'));
    return capture;
  }

  return media.hasCamera() ? captureMedia : undefined;
}
