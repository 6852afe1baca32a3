import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { MIN_TOUCH_SIZE, radii, useTheme, type ColorName } from './theme';
import { Touchable } from './touchable';

const VARIANT_COLORS = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'surfaceMuted', content: 'text' },
  danger: { fill: 'surfaceMuted', content: 'danger' },
  link: { fill: undefined, content: 'accent' },
  plain: { fill: undefined, content: 'text' },
} satisfies Record<string, { fill: ColorName | undefined; content: ColorName }>;

export type ButtonVariant = keyof typeof VARIANT_COLORS;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconComponent;
  /** A pill for headers and rows. Its touch target keeps the minimum size. */
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, variant = 'primary', icon, isCompact, isBusy } = props;
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={props.isDisabled}
      onPress={isBusy ? undefined : props.onPress}
      style={[styles.target, props.style]}
    >
      <View
        style={[styles.body, isCompact && styles.pill, fill && { backgroundColor: colors[fill] }]}
      >
        {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[content]} />}
        {!isBusy && icon && <Icon icon={icon} color={content} size={isCompact ? 17 : 20} />}
        <Text
          variant="bodyStrong"
          color={content}
          isCentered
          maxFontSizeMultiplier={isCompact ? 1.3 : 2}
          style={[styles.label, isCompact && styles.pillLabel]}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton(props: IconButtonProps) {
  const { icon, label, onPress, color = 'accent', size = 24, isDisabled } = props;
  return (
    <Touchable label={label} onPress={onPress} disabled={isDisabled} style={styles.iconTarget}>
      <Icon icon={icon} color={color} size={size} />
    </Touchable>
  );
}

interface TextButtonProps {
  label: string;
  onPress: () => void;
  isStrong?: boolean;
  isDisabled?: boolean;
}

/** A text-only action for headers, such as Cancel or Save. */
export function TextButton({ label, onPress, isStrong, isDisabled }: TextButtonProps) {
  return (
    <Touchable label={label} onPress={onPress} disabled={isDisabled} style={styles.textTarget}>
      <Text variant={isStrong ? 'bodyStrong' : 'body'} color="accent" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  body: {
    minHeight: 50,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: radii.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  pill: { minHeight: 34, paddingHorizontal: 14, paddingVertical: 4, borderRadius: 99, gap: 6 },
  label: { flexShrink: 1 },
  pillLabel: { fontSize: 14 },
  iconTarget: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  textTarget: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    justifyContent: 'center',
  },
});
