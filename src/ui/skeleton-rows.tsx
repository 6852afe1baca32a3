import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createStyles, radii, SCREEN_MARGIN } from './theme';
import { TILE_SIZE } from './tile';

const LINE_WIDTHS = ['46%', '62%', '38%', '54%', '70%', '42%', '58%', '50%'] as const;

export function SkeletonRows({ label }: { label: string }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  // Reanimated skips the animation when the system asks for reduced motion.
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={[styles.rows, pulse]}>
      {LINE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, { width }]} />
            <View style={[styles.line, styles.detailLine]} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  rows: { flexGrow: 1, flexShrink: 1, overflow: 'hidden' },
  row: {
    height: 60,
    paddingHorizontal: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  lines: { flex: 1, gap: 8 },
  line: { height: 12, borderRadius: 6, backgroundColor: colors.surfaceMuted },
  detailLine: { width: '28%', height: 9 },
}));
