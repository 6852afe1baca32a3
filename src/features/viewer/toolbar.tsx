import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, HEADER_FONT_SCALE, Text } from '@/ui';

/** The bar beneath a viewer's content. */
export function Toolbar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.toolbar}>{children}</View>;
}

interface ToolbarStatusProps {
  children: string;
  alignment?: 'center' | 'right';
}

export function ToolbarStatus({ children, alignment = 'center' }: ToolbarStatusProps) {
  const styles = useStyles();
  return (
    <Text
      variant="metadata"
      color="textSecondary"
      numberOfLines={1}
      maxFontSizeMultiplier={HEADER_FONT_SCALE}
      style={[styles.status, { textAlign: alignment }]}
    >
      {children}
    </Text>
  );
}

const useStyles = createStyles((colors) => ({
  toolbar: {
    minHeight: 48,
    paddingHorizontal: 4,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    alignItems: 'center',
  },
  status: { flex: 1, paddingHorizontal: 12 },
}));
