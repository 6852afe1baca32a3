import type { ReactNode } from 'react';
export function TransfersProvider({ children }: { children: ReactNode }) {
  return children;
}
export function TransferBar(_props: Record<string, unknown>): ReactNode {
  return null;
}
export function useTransfersSheet(): () => void {
  return () => {};
}
