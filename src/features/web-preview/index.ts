import type { ReactNode } from 'react';

export { getPublicUrl } from './public-url';
export function WebPreviewScreen(_props: { bookmarkId: string; path?: string }): ReactNode {
  return null;
}
