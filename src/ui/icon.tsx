import type { LucideIcon } from 'lucide-react-native';

import { useTheme, type ColorName } from './theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
}

export function Icon({ icon: Glyph, color = 'text', size = 22, strokeWidth = 1.8 }: IconProps) {
  const { colors } = useTheme();
  return <Glyph aria-hidden color={colors[color]} size={size} strokeWidth={strokeWidth} />;
}
