const PROGRESS_INTERVAL_MS = 100;

export type ProgressCallback = (byteCount: number) => void;

/** Returns a callback that forwards to `onProgress` at most 10 times a second. */
export function throttleProgress(onProgress: ProgressCallback): ProgressCallback {
  let reportedAt = performance.now();
  return (byteCount) => {
    if (performance.now() - reportedAt < PROGRESS_INTERVAL_MS) return;
    reportedAt = performance.now();
    onProgress(byteCount);
  };
}
