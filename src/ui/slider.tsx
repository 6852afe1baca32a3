import { useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { createStyles, MIN_TOUCH_SIZE } from './theme';

const THUMB_SIZE = 22;

interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

export function Slider({ label, value, min, max, step, onChange }: SliderProps) {
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(0);
  const thumbOffset = ((value - min) / (max - min)) * trackWidth;

  function changeValue(rawValue: number) {
    const steppedValue = min + Math.round((rawValue - min) / step) * step;
    onChange(Math.min(Math.max(steppedValue, min), max));
  }

  function handleTouch({ nativeEvent }: GestureResponderEvent) {
    changeValue(min + ((nativeEvent.locationX - THUMB_SIZE / 2) / trackWidth) * (max - min));
    // Returning true from onResponderGrant stops a native scroll view from taking the touch.
    return true;
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      // React Native declares these props as integers.
      aria-valuemin={Math.round(min)}
      aria-valuemax={Math.round(max)}
      aria-valuenow={Math.round(value)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        changeValue(nativeEvent.actionName === 'increment' ? value + step : value - step)
      }
      onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width - THUMB_SIZE)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
      style={styles.slider}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: thumbOffset + THUMB_SIZE / 2 }]} />
        <View style={[styles.thumb, { left: thumbOffset }]} />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  slider: { flexGrow: 1, minWidth: 96, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    height: 4,
    borderRadius: 2,
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
    pointerEvents: 'none',
  },
  fill: { height: 4, borderRadius: 2, backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: '#FFFFFF',
    boxShadow: '0 1px 4px rgba(12, 14, 18, 0.35)',
  },
}));
