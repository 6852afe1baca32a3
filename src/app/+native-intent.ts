/**
 * No external link selects a screen. Files that other apps send arrive through
 * `FileExchange.takeIncomingFiles`. An empty result makes the router ignore the link.
 */
export function redirectSystemPath({ initial }: { initial: boolean }): string {
  return initial ? '/' : '';
}
