import type { ReactNode } from 'react';
export function CloudSyncProvider({ children }: { children: ReactNode }) {
  return children;
}
export function CloudSyncSection(_props: Record<string, unknown>): ReactNode {
  return null;
}
