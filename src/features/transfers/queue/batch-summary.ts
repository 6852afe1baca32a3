import type { Transfer } from '@/store/schema/transfers';

import type { ProgressById } from './progress-tracker';
import { isActive } from './transfer';

export interface BatchSummary {
  direction: 'up' | 'down' | 'mixed';
  /** The one-based position of the first unfinished transfer. */
  position: number;
  transferCount: number;
  fraction: number;
  bytesPerSecond: number | null;
  secondsLeft: number | null;
}

export function getBatchDirection(transfers: Transfer[]): BatchSummary['direction'] {
  if (transfers.every(({ direction }) => direction === 'up')) return 'up';
  return transfers.some(({ direction }) => direction === 'up') ? 'mixed' : 'down';
}

export function getSecondsLeft(bytesLeft: number | null, bytesPerSecond: number | null) {
  return bytesLeft === null || !bytesPerSecond ? null : Math.max(bytesLeft, 0) / bytesPerSecond;
}

/** Weighs transfers by size when every size is known, and equally otherwise. */
export function summarizeBatch(batch: Transfer[], progressById: ProgressById): BatchSummary {
  const transfers = batch.filter(({ state }) => state !== 'cancelled');
  let finishedCount = 0;
  let fractionSum = 0;
  let bytesDone = 0;
  let bytesTotal = 0;
  let areSizesKnown = true;
  let bytesPerSecond: number | null = null;

  for (const transfer of transfers) {
    const live = progressById[transfer.id];
    const size = live?.bytesTotal ?? transfer.bytesTotal;
    bytesTotal += size ?? 0;
    if (!isActive(transfer)) {
      finishedCount += 1;
      bytesDone += size ?? 0;
      continue;
    }
    const byteCount = (live ?? transfer).bytesDone;
    bytesDone += byteCount;
    fractionSum += size ? byteCount / size : 0;
    areSizesKnown &&= size !== null;
    if (live?.bytesPerSecond) bytesPerSecond = (bytesPerSecond ?? 0) + live.bytesPerSecond;
  }

  const countFraction = (finishedCount + fractionSum) / Math.max(transfers.length, 1);
  return {
    direction: getBatchDirection(transfers),
    position: Math.min(finishedCount + 1, transfers.length),
    transferCount: transfers.length,
    fraction: areSizesKnown && bytesTotal > 0 ? bytesDone / bytesTotal : countFraction,
    bytesPerSecond,
    secondsLeft: getSecondsLeft(areSizesKnown ? bytesTotal - bytesDone : null, bytesPerSecond),
  };
}
