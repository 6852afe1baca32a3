import type { ReactNode } from 'react';
export function RemoteBrowserScreen(_props: Record<string, unknown>): ReactNode {
  return null;
}
