import { View } from 'react-native';

import { createStyles, MIN_TOUCH_SIZE, Slider, Text, TextField, Touchable } from '@/ui';

import type { PanelProps } from '../panel-props';
import type { Caption } from './caption-layout';

const MAX_TEXT_LENGTH = 300;
const SWATCHES = [
  { label: 'White', color: '#FFFFFF' },
  { label: 'Black', color: '#000000' },
  { label: 'Yellow', color: '#FFD60A' },
  { label: 'Red', color: '#FF3B30' },
  { label: 'Green', color: '#30C85A' },
  { label: 'Blue', color: '#2F7BFF' },
];

export function CaptionPanel({ edit, onChange }: PanelProps) {
  const styles = useStyles();
  const { caption } = edit;
  const changeCaption = (change: Partial<Caption>) =>
    onChange({ ...edit, caption: { ...caption, ...change } });
  return (
    <>
      <TextField
        isProse
        label="Caption text"
        placeholder="Add a caption, then drag it"
        value={caption.text}
        maxLength={MAX_TEXT_LENGTH}
        returnKeyType="done"
        onChangeText={(text) => changeCaption({ text })}
      />
      <View style={styles.size}>
        <Text aria-hidden>Size</Text>
        <Slider
          label="Caption size"
          value={caption.sizePercent}
          min={3}
          max={24}
          step={0.5}
          onChange={(sizePercent) => changeCaption({ sizePercent })}
        />
      </View>
      <View role="radiogroup" aria-label="Caption color" style={styles.swatches}>
        {SWATCHES.map(({ label, color }) => (
          <Touchable
            key={label}
            role="radio"
            label={label}
            aria-checked={color === caption.color}
            onPress={() => changeCaption({ color })}
            style={[styles.ring, color === caption.color && styles.selectedRing]}
          >
            <View style={[styles.swatch, { backgroundColor: color }]} />
          </Touchable>
        ))}
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  size: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  swatches: { flexDirection: 'row', justifyContent: 'space-between' },
  ring: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 4,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.accent },
  swatch: { flex: 1, borderRadius: 99, borderWidth: 1, borderColor: 'rgba(128, 134, 146, 0.5)' },
}));
