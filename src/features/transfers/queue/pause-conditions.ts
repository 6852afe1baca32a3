import type { Connectivity, Lifecycle, Observable } from '@/platform/device-state';

import type { PauseReason, TransferQueue } from './transfer-queue';

export interface PauseConditions {
  lifecycle: Observable<Lifecycle>;
  connectivity: Observable<Connectivity>;
  vault: Observable<{ isLocked: boolean }>;
}

function getPauseReason({ lifecycle, connectivity, vault }: PauseConditions): PauseReason | null {
  const { appState, isSystemDialogOpen } = lifecycle.getState();
  // Android reports the background while a picker that the app opened is showing.
  if (appState === 'background' && !isSystemDialogOpen) return 'background';
  if (vault.getState().isLocked) return 'locked';
  return connectivity.getState().isConnected ? null : 'offline';
}

/** Runs `queue` whenever the conditions allow it. The returned function pauses it for good. */
export function followPauseConditions(queue: TransferQueue, conditions: PauseConditions) {
  const applyConditions = () => queue.setPauseReason(getPauseReason(conditions));
  const unsubscribers = [
    conditions.lifecycle.subscribe(applyConditions),
    conditions.connectivity.subscribe(applyConditions),
    conditions.vault.subscribe(applyConditions),
  ];
  applyConditions();
  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    queue.setPauseReason('background');
  };
}
