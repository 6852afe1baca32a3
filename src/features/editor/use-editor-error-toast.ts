import { useErrorToast } from '@/features/connections';
import { showToast } from '@/ui';

import { getProblem } from './editor-error';

/** For a failed save, upload or restore. */
export function useEditorErrorToast(): (error: unknown, bookmarkId?: string) => void {
  const showError = useErrorToast();
  return (error, bookmarkId) => {
    if (getProblem(error)?.code !== 'too_large') return showError(error, bookmarkId);
    showToast({
      tone: 'error',
      title: 'Not overwritten',
      message: "The file has grown past 5 MB, so the editor can't compare it or keep its version.",
    });
  };
}
