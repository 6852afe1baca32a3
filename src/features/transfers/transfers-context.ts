import { createContext, use } from 'react';

import type { TransferQueue } from './queue/transfer-queue';

export const TransferQueueContext = createContext<TransferQueue | null>(null);

export function useTransferQueue(): TransferQueue {
  const queue = use(TransferQueueContext);
  if (!queue) throw new Error('useTransferQueue requires a TransfersProvider ancestor');
  return queue;
}
