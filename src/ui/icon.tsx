import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';

import { useTheme, type ColorName } from './theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
}

/** Memoized, because the SVG elements are the most expensive part of a recycled list row. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'text',
  size = 22,
  strokeWidth = 1.8,
}: IconProps) {
  const { colors } = useTheme();
  return <Glyph aria-hidden color={colors[color]} size={size} strokeWidth={strokeWidth} />;
});
