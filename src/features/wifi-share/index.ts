import type { ReactNode } from 'react';
export function WifiShareProvider({ children }: { children: ReactNode }) {
  return children;
}
export function WifiShareScreen(_props: Record<string, unknown>): ReactNode {
  return null;
}
