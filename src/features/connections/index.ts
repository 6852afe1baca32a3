import type { ReactNode } from 'react';
export function ConnectionsProvider({ children }: { children: ReactNode }) {
  return children;
}
