import { View } from 'react-native';

import { Text } from './text';
import { createStyles, MIN_TOUCH_SIZE, radii } from './theme';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.track}>
      {props.options.map((option) => {
        const isSelected = option.value === props.value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => props.onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text variant="label" isCentered style={!isSelected && styles.unselectedLabel}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
  target: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: { flexGrow: 1, paddingHorizontal: 4, borderRadius: 9, justifyContent: 'center' },
  selectedSegment: {
    backgroundColor: colors.surfaceRaised,
    boxShadow: '0 1px 3px rgba(12, 14, 18, 0.14)',
  },
  unselectedLabel: { fontWeight: '500' },
}));
