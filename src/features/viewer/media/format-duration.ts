/** Returns "0:07", "12:40" or "1:02:03". */
export function formatDuration(totalSeconds: number): string {
  const wholeSeconds = Math.max(Math.floor(totalSeconds), 0);
  const hours = Math.floor(wholeSeconds / 3600);
  const minutes = Math.floor(wholeSeconds / 60) % 60;
  const seconds = String(wholeSeconds % 60).padStart(2, '0');
  if (hours === 0) return `${minutes}:${seconds}`;
  return `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`;
}
