import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

interface PaneProps {
  isHidden: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * A view that keeps its native children while hidden. On iOS `display: 'none'` destroys them, which
 * would reload the editor's web view and reset every scroll position.
 */
export function Pane({ isHidden, style, children }: PaneProps) {
  // A hidden field or web view would keep the keyboard, and take its keys.
  useEffect(() => {
    if (isHidden) void KeyboardController.dismiss();
  }, [isHidden]);

  return (
    <View aria-hidden={isHidden} collapsable={false} style={[style, isHidden && styles.hidden]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { ...StyleSheet.absoluteFill, opacity: 0, pointerEvents: 'none', zIndex: -1 },
});
