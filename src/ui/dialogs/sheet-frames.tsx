import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, FLOATING_SHADOW, getTint, radii, SCREEN_MARGIN } from '../theme';
import type { OpenSheet } from './dialog-stack';

const BACKDROP_OPACITY = 0.45;
const TALL_SNAP_POINTS = ['88%'];
/** Only a vertical drag moves the sheet, so a sideways one can scroll or select text inside it. */
const DRAG_THRESHOLDS: [number, number] = [-8, 8];
const ANIMATION = { duration: 240 };

/** The phone's sheet: rises from the bottom edge and can be dragged down. */
export function BottomSheetFrame({ sheet }: { sheet: OpenSheet }) {
  const { isTall = false, isDismissible = true } = sheet.options;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const safeArea = { marginLeft: insets.left, marginRight: insets.right };

  useEffect(() => {
    if (sheet.isClosing) sheetRef.current?.forceClose();
  }, [sheet.isClosing]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={BACKDROP_OPACITY}
        pressBehavior={isDismissible ? 'close' : 'none'}
        accessible={isDismissible}
        accessibilityLabel="Dismiss"
      />
    ),
    [isDismissible],
  );

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION}
      topInset={insets.top + 8}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      enableDynamicSizing={!isTall}
      enableContentPanningGesture={!isTall}
      activeOffsetY={DRAG_THRESHOLDS}
      enablePanDownToClose={isDismissible}
      onClose={sheet.dismiss}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      style={safeArea}
    >
      {isTall ? (
        <View style={[styles.tallContent, { paddingBottom: insets.bottom }]}>{sheet.content}</View>
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: Math.max(insets.bottom, SCREEN_MARGIN) }]}>
            {sheet.content}
          </View>
        </BottomSheetScrollView>
      )}
    </BottomSheet>
  );
}

function SheetBackground() {
  return <View style={[StyleSheet.absoluteFill, useStyles().sheetBackground]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

/** The tablet's sheet: a centered dialog. */
export function CenteredFrame({ sheet }: { sheet: OpenSheet }) {
  const { isTall, isDismissible = true } = sheet.options;
  const styles = useStyles();
  if (sheet.isClosing) return null;
  return (
    <View style={styles.backdrop}>
      {isDismissible && (
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={sheet.dismiss}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[styles.dialog, isTall && styles.tallDialog]}>
        {isTall ? (
          <View style={styles.tallContent}>{sheet.content}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" style={styles.dialogScroll}>
            <View style={[styles.content, styles.dialogContent]}>{sheet.content}</View>
          </ScrollView>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  sheetBackground: {
    backgroundColor: colors.background,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: `0 -1px 0 ${colors.separator}`,
    pointerEvents: 'none',
  },
  handle: { height: 24, paddingTop: 8, alignItems: 'center' },
  handleIndicator: {
    width: 36,
    height: 5,
    borderRadius: 3,
    backgroundColor: getTint(colors.textSecondary, 0.4),
  },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, gap: 16 },
  tallContent: { flex: 1 },
  backdrop: {
    flex: 1,
    padding: 32,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: getTint('#000000', BACKDROP_OPACITY),
  },
  dialog: {
    width: 480,
    maxHeight: '100%',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.background,
    boxShadow: FLOATING_SHADOW,
    overflow: 'hidden',
  },
  tallDialog: { width: 560, height: 680, paddingTop: 16 },
  dialogScroll: { flexGrow: 0 },
  dialogContent: { paddingHorizontal: 20, paddingTop: 24, paddingBottom: 20 },
}));
