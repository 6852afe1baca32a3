import type { ReactNode } from 'react';
export function WebPreviewScreen(_props: Record<string, unknown>): ReactNode {
  return null;
}
