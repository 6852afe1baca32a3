import type { Transfer } from '@/store/schema/transfers';
import { formatByteCount, formatCount, formatDate } from '@/ui';

import { getSecondsLeft } from '../queue/batch-summary';
import type { LiveProgress } from '../queue/progress-tracker';
import type { PauseReason } from '../queue/transfer-queue';

const SEPARATOR = ' · ';

function formatDuration(seconds: number): string {
  if (seconds < 59) return `${Math.max(Math.ceil(seconds), 1)} s`;
  const minutes = Math.round(seconds / 60);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

export function formatTimeLeft(seconds: number): string {
  return `${formatDuration(seconds)} left`;
}

/** Returns "4.2 MB/s · 8 s left", or as much of it as is known. */
export function formatRate(bytesPerSecond: number | null, secondsLeft: number | null): string {
  if (bytesPerSecond === null) return '';
  const speed = `${formatByteCount(bytesPerSecond)}/s`;
  return secondsLeft === null ? speed : speed + SEPARATOR + formatTimeLeft(secondsLeft);
}

/** Returns "302 of 420 KB" or "302 KB of 4.2 MB". */
function formatByteProgress(bytesDone: number, bytesTotal: number | null): string {
  const done = formatByteCount(bytesDone);
  if (bytesTotal === null) return done;
  const total = formatByteCount(bytesTotal);
  const [doneValue, doneUnit] = done.split(' ');
  return `${total.endsWith(` ${doneUnit}`) ? doneValue : done} of ${total}`;
}

export function describeProgress(progress: LiveProgress | undefined): string {
  if (!progress) return 'Starting…';
  const { bytesDone, bytesTotal, filesDone = 0, filesTotal, bytesPerSecond } = progress;
  const amount =
    filesTotal === undefined
      ? formatByteProgress(bytesDone, bytesTotal)
      : `${filesDone.toLocaleString('en-US')} of ${formatCount(filesTotal, 'file')}`;
  const bytesLeft = bytesTotal === null ? null : bytesTotal - bytesDone;
  const rate = formatRate(bytesPerSecond, getSecondsLeft(bytesLeft, bytesPerSecond));
  return rate === '' ? amount : amount + SEPARATOR + rate;
}

export function describeWaiting(transfer: Transfer, pauseReason: PauseReason | null): string {
  const status = transfer.state === 'paused' ? 'Paused' : 'Waiting';
  if (pauseReason === 'offline') return `${status}${SEPARATOR}No network`;
  if (transfer.bytesDone === 0) return status;
  return status + SEPARATOR + formatByteProgress(transfer.bytesDone, transfer.bytesTotal);
}

export function describeFailure({ error, failureCount, direction }: Transfer): string {
  if (error?.code === 'partial_failure') return `${formatCount(failureCount, 'item')} failed`;
  const title = error?.title ?? 'Failed';
  return direction === 'url' && error?.serverReply ? title + SEPARATOR + error.serverReply : title;
}

export function describeResult(transfer: Transfer, siteName: string): string {
  const time = formatDate(transfer.finishedAt ?? 0).replace('Today, ', '');
  if (transfer.state === 'cancelled') return `Cancelled${SEPARATOR}${time}`;
  const result = transfer.direction === 'up' ? `Uploaded to ${siteName}` : 'Saved to Local Files';
  return result + SEPARATOR + time;
}

export function describeWarning({ direction, warning }: Transfer): string {
  return direction === 'up'
    ? `The content was uploaded, but the server refused a step for ${warning?.path}, such as setting its permissions.`
    : `Links to folders and broken links were left out, such as ${warning?.path}.`;
}
