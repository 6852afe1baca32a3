import type { ReactNode } from 'react';
export function MasterPasswordProvider({ children }: { children: ReactNode }) {
  return children;
}
export function LockGate({ children }: { children: ReactNode }) {
  return children;
}
