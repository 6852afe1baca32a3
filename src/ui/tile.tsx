import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { getTint, useTheme, type ColorName } from './theme';

export const TILE_SIZE = 38;

interface TileProps {
  color: ColorName;
  icon?: IconComponent;
  /** A monogram or a file extension, shown when there is no `icon`. */
  text?: string;
  size?: number;
}

/** A tinted rounded square. It is decorative, so screen readers skip it. */
export const Tile = memo(function Tile({ color, icon, text = '', size = TILE_SIZE }: TileProps) {
  const { colors } = useTheme();
  const isMonogram = [...text].length === 1;
  const shape = { width: size, height: size, borderRadius: Math.round(size * 0.27) };
  return (
    <View aria-hidden style={[styles.tile, shape, { backgroundColor: getTint(colors[color]) }]}>
      {icon ? (
        <Icon icon={icon} color={color} size={Math.round(size * 0.54)} />
      ) : (
        <Text
          color={color}
          maxFontSizeMultiplier={1}
          style={{ fontWeight: '700', fontSize: size * (isMonogram ? 0.44 : 0.27) }}
        >
          {text}
        </Text>
      )}
    </View>
  );
});

interface BadgeProps {
  label: string;
  color: ColorName;
  icon?: IconComponent;
}

export function Badge({ label, color, icon }: BadgeProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: getTint(colors[color], 0.1) }]}>
      {icon && <Icon icon={icon} color={color} size={12} strokeWidth={2} />}
      <Text variant="badge" color={color} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  badge: {
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: 7,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
});
