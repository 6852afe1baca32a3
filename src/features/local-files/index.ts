import type { ReactNode } from 'react';
export function LocalFilesScreen(_props: Record<string, unknown>): ReactNode {
  return null;
}
