import type { ReactNode } from 'react';
export function SettingsScreen(_props: Record<string, unknown>): ReactNode {
  return null;
}
