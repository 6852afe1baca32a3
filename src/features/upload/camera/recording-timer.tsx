import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/ui';

import { CAMERA_COLORS } from './camera-controls';

/** Counts from the moment that it mounts. */
export function RecordingTimer() {
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const startTime = Date.now();
    const timer = setInterval(() => setSeconds(Math.round((Date.now() - startTime) / 1000)), 1000);
    return () => clearInterval(timer);
  }, []);
  return (
    <Text role="timer" variant="bodyStrong" maxFontSizeMultiplier={1.4} style={styles.timer}>
      {`${Math.floor(seconds / 60)}:${`${seconds % 60}`.padStart(2, '0')}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  timer: {
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: 8,
    overflow: 'hidden',
    color: '#FFFFFF',
    backgroundColor: CAMERA_COLORS.recording,
    fontVariant: ['tabular-nums'],
  },
});
