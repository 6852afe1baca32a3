import { getPublicUrl } from '@/features/web-preview';
import type { AppStore } from '@/store';
import { bookmarksTable } from '@/store/schema/bookmarks';
import type { Transfer } from '@/store/schema/transfers';
import { copyText, formatCount, type ToastOptions } from '@/ui';

import { getBatchDirection } from '../queue/batch-summary';
import { getTransferName } from '../queue/transfer';
import { describeFailure } from './transfer-text';

const PAST_VERBS = { up: 'Uploaded', down: 'Downloaded', mixed: 'Transferred' };

export function getUploadUrl(store: AppStore, transfer: Transfer): string | null {
  if (transfer.direction !== 'up' || transfer.bookmarkId === null) return null;
  const bookmark = store.getRow(bookmarksTable, transfer.bookmarkId);
  return bookmark ? getPublicUrl(bookmark, transfer.remotePath) : null;
}

function describeFailures(failed: Transfer[], transferCount: number) {
  const [first] = failed;
  const verb = first.direction === 'up' ? 'upload' : 'download';
  const title =
    failed.length === 1
      ? `Couldn't ${verb} ${getTransferName(first)}`
      : `${failed.length} of ${formatCount(transferCount, 'transfer')} failed`;
  return { title, message: describeFailure(first) };
}

/** Returns the one toast that reports a whole batch, or null when the user cancelled all of it. */
export function getBatchToast(
  store: AppStore,
  batch: Transfer[],
  showSheet: () => void,
): ToastOptions | null {
  const failed = batch.filter(({ state }) => state === 'failed');
  const done = batch.filter(({ state }) => state === 'done');
  if (failed.length > 0) {
    const action = { label: 'Show', onPress: showSheet };
    return { tone: 'error', ...describeFailures(failed, failed.length + done.length), action };
  }
  if (done.length === 0) return null;

  const direction = getBatchDirection(done);
  const subject = done.length === 1 ? getTransferName(done[0]) : formatCount(done.length, 'item');
  const urls = done.flatMap((transfer) => getUploadUrl(store, transfer) ?? []);
  const urlNoun = urls.length === 1 ? 'URL' : 'URLs';
  const copyAction = {
    label: `Copy ${urlNoun}`,
    onPress: () => void copyText(urls.join('\n'), urlNoun),
  };
  const hasWarning = done.some(({ warning }) => warning !== null);
  const savedMessage = direction === 'down' ? 'Saved to Local Files' : undefined;
  return {
    tone: 'success',
    title: `${PAST_VERBS[direction]} ${subject}`,
    message: hasWarning ? 'With a warning. See Transfers for details.' : savedMessage,
    action: urls.length > 0 ? copyAction : undefined,
  };
}
