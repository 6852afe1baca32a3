import type { Transfer } from '@/store/schema/transfers';
import { formatCount, type Dialogs } from '@/ui';

import type { TransferQueue } from '../queue/transfer-queue';

/** The queue's copy of a camera capture is the only one until its upload is done. */
function holdsUnsentFile({ localRoot, state }: Transfer): boolean {
  return localRoot === 'privateData' && state !== 'done';
}

/** Removes `transfers` from the list, asking first when that deletes a file that was never sent. */
export async function removeTransfers(
  queue: TransferQueue,
  dialogs: Dialogs,
  transfers: Transfer[],
): Promise<void> {
  const unsentCount = transfers.filter(holdsUnsentFile).length;
  const isConfirmed =
    unsentCount === 0 ||
    (await dialogs.confirmAction({
      title: `Discard ${formatCount(unsentCount, 'unfinished upload')}?`,
      message: 'A photo or video that you shot for an upload has no other copy.',
      confirmLabel: 'Discard',
      isDestructive: true,
    }));
  if (isConfirmed) queue.removeTransfers(transfers.map(({ id }) => id));
}
