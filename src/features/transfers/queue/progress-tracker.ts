import type { TransferProgress } from '@engine';
import { createStore } from 'zustand/vanilla';

import type { Observable } from '@/platform/device-state';

const PUBLISH_INTERVAL_MS = 200;
const SPEED_WINDOW_MS = 4000;

export interface LiveProgress extends TransferProgress {
  /** Null until two samples exist. */
  bytesPerSecond: number | null;
}

export type ProgressById = Record<string, LiveProgress | undefined>;

/** Progress of the running transfers. It lives in memory and is published on one shared timer. */
export interface ProgressTracker {
  /** A transfer's value keeps its identity while it is unchanged. */
  progress: Observable<ProgressById>;
  reportProgress(id: string, progress: TransferProgress): void;
  /** Stops tracking `id` and returns its last report. */
  takeProgress(id: string): TransferProgress | undefined;
}

interface Measurement {
  latest: TransferProgress;
  samples: { time: number; bytesDone: number }[];
}

/** Adds a sample, and returns the mean speed over the window. */
function sampleSpeed(measurement: Measurement, time: number): number | null {
  const { bytesDone } = measurement.latest;
  // A transfer that restarted from zero makes the earlier samples meaningless.
  measurement.samples = measurement.samples.filter(
    (sample) => time - sample.time <= SPEED_WINDOW_MS && sample.bytesDone <= bytesDone,
  );
  const oldest = measurement.samples.at(0);
  // The step from zero to the first report includes the offset of a resumed transfer.
  if (bytesDone > 0) measurement.samples.push({ time, bytesDone });
  if (!oldest || oldest.time === time) return null;
  return Math.round(((bytesDone - oldest.bytesDone) * 1000) / (time - oldest.time));
}

function isSameProgress(first: LiveProgress | undefined, second: LiveProgress): boolean {
  const keys = Object.keys(second) as (keyof LiveProgress)[];
  return keys.every((key) => first?.[key] === second[key]);
}

export function createProgressTracker(): ProgressTracker {
  const progress = createStore<ProgressById>(() => ({}));
  const measurements = new Map<string, Measurement>();
  let timer: ReturnType<typeof setInterval> | undefined;

  function publishProgress() {
    const previous = progress.getState();
    const next: ProgressById = {};
    for (const [id, measurement] of measurements) {
      const bytesPerSecond = sampleSpeed(measurement, performance.now());
      const value = { ...measurement.latest, bytesPerSecond };
      next[id] = isSameProgress(previous[id], value) ? previous[id] : value;
    }
    progress.setState(next, true);
  }

  return {
    progress,
    reportProgress(id, latest) {
      measurements.set(id, { latest, samples: measurements.get(id)?.samples ?? [] });
      timer ??= setInterval(publishProgress, PUBLISH_INTERVAL_MS);
    },
    takeProgress(id) {
      const latest = measurements.get(id)?.latest;
      measurements.delete(id);
      if (measurements.size === 0) {
        clearInterval(timer);
        timer = undefined;
        publishProgress();
      }
      return latest;
    },
  };
}
