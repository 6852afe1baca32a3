import type { ReactNode } from 'react';
export function SitesScreen(_props: Record<string, unknown>): ReactNode {
  return null;
}
export function SiteEditorScreen(_props: Record<string, unknown>): ReactNode {
  return null;
}
export function SidebarSites(_props: Record<string, unknown>): ReactNode {
  return null;
}
