import type { ReactNode } from 'react';
export function ViewerScreen(_props: Record<string, unknown>): ReactNode {
  return null;
}
