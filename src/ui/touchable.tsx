import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { playImpactHaptic } from './haptics';
import { getTint, useTheme } from './theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'onLongPress'> {
  label: string;
  /** `highlight` suits full-width rows; `fade` suits everything else. */
  feedback?: 'fade' | 'highlight';
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
  onLongPress?: () => void;
}

/** The base of every control: a role, a label, a pressed state and a haptic on long press. */
export function Touchable({
  label,
  feedback = 'fade',
  style,
  onPress,
  onLongPress,
  ...props
}: TouchableProps) {
  const { colors } = useTheme();
  const pressedStyle =
    feedback === 'fade' ? { opacity: 0.6 } : { backgroundColor: getTint(colors.text, 0.07) };

  function handleLongPress() {
    playImpactHaptic();
    onLongPress?.();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress && (() => onPress())}
      onLongPress={onLongPress && handleLongPress}
      style={({ pressed }) => [style, pressed && pressedStyle, props.disabled && { opacity: 0.4 }]}
      {...props}
    />
  );
}
