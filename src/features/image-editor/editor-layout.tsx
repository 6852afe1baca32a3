import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { createStyles, SCREEN_MARGIN } from '@/ui';

/** Every panel is this tall, so that the image stays put when the tool changes. */
const PANEL_HEIGHT = 180;

interface EditorLayoutProps {
  stage: ReactNode;
  toolPicker: ReactNode;
  panel: ReactNode;
  isDisabled: boolean;
}

/** Puts the controls beneath the stage, or beside it in a wide window. */
export function EditorLayout({ stage, toolPicker, panel, isDisabled }: EditorLayoutProps) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isWide = width > height;
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.container}>
      <View style={[styles.container, isWide && styles.row, isDisabled && styles.disabled]}>
        {stage}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={isWide ? styles.sideControls : styles.bottomControls}
          contentContainerStyle={styles.controls}
        >
          {toolPicker}
          <View style={styles.panel}>{panel}</View>
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1 },
  row: { flexDirection: 'row' },
  disabled: { opacity: 0.6, pointerEvents: 'none' },
  bottomControls: {
    flexGrow: 0,
    maxHeight: '66%',
    borderTopWidth: 1,
    borderTopColor: colors.separator,
  },
  sideControls: { flexGrow: 0, width: 330, borderLeftWidth: 1, borderLeftColor: colors.separator },
  controls: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 12,
    paddingBottom: 4,
    gap: 12,
  },
  panel: { minHeight: PANEL_HEIGHT, gap: 6 },
}));
