import { StyleSheet, View } from 'react-native';

import { TextButton } from './button';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { getTint, MIN_TOUCH_SIZE, SCREEN_MARGIN, useTheme, type ColorName } from './theme';

interface BannerProps {
  icon: IconComponent;
  color?: ColorName;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** A full-width notice above content that is still usable. */
export function Banner({ icon, color = 'warning', message, action }: BannerProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.banner, { backgroundColor: getTint(colors[color], 0.1) }]}>
      <Icon icon={icon} color={color} size={18} />
      <Text role="alert" variant="metadata" style={styles.message}>
        {message}
      </Text>
      {action && <TextButton isStrong {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  message: { flex: 1, paddingVertical: 8 },
});
