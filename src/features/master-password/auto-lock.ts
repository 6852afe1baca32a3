import type { Lifecycle, Observable } from '@/platform/device-state';

/**
 * Android reports a picker or share sheet as the background, and cannot report that the user
 * left the app from there. So a system dialog extends the delay to this value, and no further.
 */
export const SYSTEM_DIALOG_DELAY_MS = 5 * 60_000;

interface AutoLockDependencies {
  lifecycle: Observable<Lifecycle>;
  getDelayMs: () => number;
  lock: () => void;
}

/** Calls `lock` after the delay in the background. Returns the function that stops watching. */
export function startAutoLock({ lifecycle, getDelayMs, lock }: AutoLockDependencies): () => void {
  let absence: { startTime: number; delayMs: number } | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function beginAbsence(isSystemDialogOpen: boolean) {
    const delayMs = Math.max(getDelayMs(), isSystemDialogOpen ? SYSTEM_DIALOG_DELAY_MS : 0);
    absence = { startTime: Date.now(), delayMs };
    if (delayMs === 0) lock();
    else timer = setTimeout(lock, delayMs);
  }

  const unsubscribe = lifecycle.subscribe(({ appState, isSystemDialogOpen }) => {
    if (appState === 'background' && !absence) beginAbsence(isSystemDialogOpen);
    if (appState === 'background' || !absence) return;
    // Timers do not run while the app is suspended. A negative value means a changed clock.
    const elapsedMs = Date.now() - absence.startTime;
    const isExpired = elapsedMs >= absence.delayMs || elapsedMs < 0;
    absence = undefined;
    clearTimeout(timer);
    if (isExpired) lock();
  });

  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
