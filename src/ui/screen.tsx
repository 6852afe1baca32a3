import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './text';
import { FLOATING_BAR_CLEARANCE, MAX_CONTENT_WIDTH, SCREEN_MARGIN, useTheme } from './theme';

interface ScreenProps {
  /** `background` sits behind cards; `surface` is for file lists, the editor and viewers. */
  color?: 'background' | 'surface';
  /** Set on a screen that has no tab bar beneath it. */
  hasBottomInset?: boolean;
  children: ReactNode;
}

export function Screen({ color = 'background', hasBottomInset, children }: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={{
        flex: 1,
        backgroundColor: colors[color],
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: hasBottomInset ? insets.bottom : 0,
      }}
    >
      {children}
    </View>
  );
}

/** A scrolling column of sections that keeps the focused field above the keyboard. */
export function ScrollContent({ children }: { children: ReactNode }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={72}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.scrollContent}
    >
      <View style={styles.column}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

export function LargeTitle({ children }: { children: string }) {
  return (
    <Text variant="largeTitle" role="heading" maxFontSizeMultiplier={1.4}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
    paddingBottom: FLOATING_BAR_CLEARANCE,
  },
  column: { flexGrow: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, gap: 20 },
});
