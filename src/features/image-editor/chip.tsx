import { View } from 'react-native';

import { createStyles, HEADER_FONT_SCALE, MIN_TOUCH_SIZE, Text, Touchable } from '@/ui';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One preset in a grid of four columns. */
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
  target: { width: '25%', minHeight: MIN_TOUCH_SIZE, paddingVertical: 5, paddingHorizontal: 3 },
  chip: {
    flexGrow: 1,
    paddingHorizontal: 4,
    borderRadius: 99,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
  selectedChip: { backgroundColor: colors.accent },
}));
