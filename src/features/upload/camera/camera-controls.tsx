import { StyleSheet, View } from 'react-native';

import { darkTheme, MIN_TOUCH_SIZE, Text, Touchable, type IconComponent } from '@/ui';

/** The camera is dark in both color schemes, so that its frame does not tint the picture. */
export const CAMERA_COLORS = { ...darkTheme.colors, recording: '#D92D26' };

const SHUTTER_SIZE = 72;

interface RoundButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  isActive?: boolean;
  isDisabled?: boolean;
}

export function RoundButton({
  icon: Glyph,
  label,
  onPress,
  isActive,
  isDisabled,
}: RoundButtonProps) {
  const color = isActive ? CAMERA_COLORS.warning : CAMERA_COLORS.text;
  return (
    <Touchable label={label} onPress={onPress} disabled={isDisabled} style={styles.roundButton}>
      <Glyph aria-hidden color={color} size={22} strokeWidth={1.8} />
    </Touchable>
  );
}

const SHUTTER_LABELS = {
  photo: 'Take photo',
  video: 'Start recording',
  recording: 'Stop recording',
};

interface ShutterProps {
  state: keyof typeof SHUTTER_LABELS;
  isDisabled: boolean;
  onPress: () => void;
}

export function Shutter({ state, isDisabled, onPress }: ShutterProps) {
  return (
    <Touchable
      label={SHUTTER_LABELS[state]}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.shutter}
    >
      <View
        style={[
          styles.disc,
          state !== 'photo' && styles.videoDisc,
          state === 'recording' && styles.stopSquare,
        ]}
      />
    </Touchable>
  );
}

interface ModeOptionProps {
  label: string;
  isChecked: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function ModeOption({ label, isChecked, isDisabled, onPress }: ModeOptionProps) {
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.modeTarget}
    >
      <Text
        variant="label"
        maxFontSizeMultiplier={1.4}
        style={[styles.mode, isChecked && styles.checkedMode]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  roundButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: CAMERA_COLORS.surfaceMuted,
    alignItems: 'center',
    justifyContent: 'center',
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    borderRadius: SHUTTER_SIZE / 2,
    borderWidth: 4,
    borderColor: CAMERA_COLORS.text,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { width: 58, height: 58, borderRadius: 29, backgroundColor: CAMERA_COLORS.text },
  videoDisc: { backgroundColor: CAMERA_COLORS.recording },
  stopSquare: { width: 28, height: 28, borderRadius: 6 },
  modeTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  mode: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: 99,
    overflow: 'hidden',
    color: CAMERA_COLORS.textSecondary,
  },
  checkedMode: { color: CAMERA_COLORS.text, backgroundColor: CAMERA_COLORS.surfaceMuted },
});
