import type { ReactNode } from 'react';

import type { EditorRequest } from '@/features/navigation';

export function EditorProvider({ children }: { children: ReactNode }) {
  return children;
}
export function EditorScreen(_props: {
  request: EditorRequest;
  isPane: boolean;
  onClose: () => void;
}): ReactNode {
  return null;
}
export function RecentFiles(): ReactNode {
  return null;
}
export function useUnsentEditCount(_bookmarkId: string): number {
  return 0;
}
export function useEarlierVersions(): {
  getVersionCount: (bookmarkId: string, path: string) => number;
  showVersions: (bookmarkId: string, path: string) => void;
} {
  return { getVersionCount: () => 0, showVersions: () => {} };
}
export function useEditorCache(): {
  getByteCount: () => Promise<number>;
  clearCache: () => Promise<void>;
} {
  return { getByteCount: () => Promise.resolve(0), clearCache: () => Promise.resolve() };
}
