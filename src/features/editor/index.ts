import type { ReactNode } from 'react';
export function EditorProvider({ children }: { children: ReactNode }) {
  return children;
}
export function EditorScreen(_props: Record<string, unknown>): ReactNode {
  return null;
}
