const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** Uses decimal units, as the file managers of both platforms do. */
export function formatByteCount(byteCount: number): string {
  let value = byteCount;
  let unitIndex = 0;
  while (value >= 999.5 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  const fractionDigitCount = unitIndex > 0 && value < 10 ? 1 : 0;
  return `${Number(value.toFixed(fractionDigitCount))} ${BYTE_UNITS[unitIndex]}`;
}

export function formatTime(time: number): string {
  const date = new Date(time);
  return [date.getHours(), date.getMinutes()].map((part) => `${part}`.padStart(2, '0')).join(':');
}

/** Returns "Today, 09:38", "Yesterday, 18:02", "2 Jan" or "4 Nov 2026". */
export function formatDate(time: number, now = Date.now()): string {
  const date = new Date(time);
  const today = new Date(now);
  const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
  if (date.toDateString() === today.toDateString()) return `Today, ${formatTime(time)}`;
  if (date.toDateString() === yesterday.toDateString()) return `Yesterday, ${formatTime(time)}`;
  const dayAndMonth = `${date.getDate()} ${MONTH_NAMES[date.getMonth()]}`;
  const isCurrentYear = date.getFullYear() === today.getFullYear();
  return isCurrentYear ? dayAndMonth : `${dayAndMonth} ${date.getFullYear()}`;
}

/** Returns "1 file" or "1,200 files". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}
