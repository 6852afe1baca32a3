import type { ReactNode } from 'react';
export function ImageEditorScreen(_props: Record<string, unknown>): ReactNode {
  return null;
}
