import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { IsCoveredContext, useBackButton } from '../use-back-button';
import { useIsTablet } from '../use-is-tablet';
import type { OpenSheet } from './dialog-stack';
import { useDialogContext } from './dialogs';
import { BottomSheetFrame, CenteredFrame } from './sheet-frames';

/** Longer than the closing animation. */
const REMOVAL_DELAY_MS = 300;

function SheetLayer({ sheet, isTop }: { sheet: OpenSheet; isTop: boolean }) {
  const { isClosing, remove, dismiss, options } = sheet;
  const Frame = useIsTablet() ? CenteredFrame : BottomSheetFrame;

  useBackButton(isTop, () => {
    if (options.isDismissible !== false) dismiss();
  });
  useEffect(() => {
    if (!isClosing) return;
    const timer = setTimeout(remove, REMOVAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isClosing, remove]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      aria-hidden={!isTop}
      style={[StyleSheet.absoluteFill, isClosing && styles.inert]}
    >
      <View role="dialog" aria-label={options.label} style={styles.fill}>
        <Frame sheet={sheet} />
      </View>
    </KeyboardAvoidingView>
  );
}

/** Draws the open sheets above `children`, which screen readers skip meanwhile. */
export function DialogHost({ children }: { children: ReactNode }) {
  const sheets = useStore(useDialogContext().stack.sheets);
  const topSheet = sheets.findLast((sheet) => !sheet.isClosing);
  return (
    <View style={styles.fill}>
      <View aria-hidden={topSheet !== undefined} collapsable={false} style={styles.fill}>
        <IsCoveredContext value={topSheet !== undefined}>{children}</IsCoveredContext>
      </View>
      {sheets.map((sheet) => (
        <SheetLayer key={sheet.id} sheet={sheet} isTop={sheet === topSheet} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, inert: { pointerEvents: 'none' } });
