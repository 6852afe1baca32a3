import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from './icon';
import { createStyles, getTint } from './theme';

const THUMB_TRAVEL = 20;

/** The drawing of a switch. The surrounding control has the role and handles the press. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.filled]}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );
}

/** The drawing of a checkbox. The surrounding control has the role and handles the press. */
export function CheckIndicator({ isChecked, isRound }: { isChecked: boolean; isRound?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, isRound && styles.roundBox, isChecked && styles.filled]}>
      {isChecked && <Icon icon={Check} color="onAccent" size={17} strokeWidth={2.4} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    width: 50,
    height: 30,
    padding: 2,
    borderRadius: 15,
    backgroundColor: getTint(colors.textSecondary, 0.4),
  },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: 13,
    backgroundColor: '#FFFFFF',
    boxShadow: '0 1px 3px rgba(12, 14, 18, 0.25)',
  },
  box: {
    width: 28,
    height: 28,
    borderRadius: 8,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
    alignItems: 'center',
    justifyContent: 'center',
  },
  roundBox: { width: 24, height: 24, borderRadius: 12 },
  filled: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
