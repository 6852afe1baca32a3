import { View } from 'react-native';

import { createStyles, HEADER_FONT_SCALE, MIN_TOUCH_SIZE, Text, Touchable } from '@/ui';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One preset in a row of presets. */
export function Chip({ label, isSelected, onPress }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Text
          variant="label"
          color={isSelected ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={HEADER_FONT_SCALE}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: 5, paddingHorizontal: 3 },
  chip: {
    flexGrow: 1,
    paddingHorizontal: 13,
    borderRadius: 99,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
  selectedChip: { backgroundColor: colors.accent },
}));
