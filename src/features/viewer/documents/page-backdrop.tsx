import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/ui';

/** The ground that white pages lie on. */
export function PageBackdrop({ children }: { children: ReactNode }) {
  const { colors, isDark } = useTheme();
  const backgroundColor = isDark ? colors.background : colors.surfaceMuted;
  return <View style={{ flex: 1, backgroundColor }}>{children}</View>;
}
