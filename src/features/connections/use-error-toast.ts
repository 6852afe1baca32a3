import { useCallback } from 'react';

import { showToast } from '@/ui';

import { useConnectionLog } from './connection-log';
import { describeError } from './describe-error';

/** With `bookmarkId`, the toast links to the site's connection log. */
export function useErrorToast(): (error: unknown, bookmarkId?: string) => void {
  const showLog = useConnectionLog();
  return useCallback(
    (error, bookmarkId) => {
      const { title, message, serverReply } = describeError(error);
      showToast({
        tone: 'error',
        title,
        message: serverReply ? `${message}\n${serverReply}` : message,
        action: bookmarkId ? { label: 'Log', onPress: () => showLog(bookmarkId) } : undefined,
      });
    },
    [showLog],
  );
}
