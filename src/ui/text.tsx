import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MAX_FONT_SCALE, typography, useTheme, type ColorName } from './theme';

const variantStyles = StyleSheet.create(typography);

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        variantStyles[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
