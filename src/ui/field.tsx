import CircleX from 'lucide-react-native/icons/circle-x';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { IconButton } from './button';
import { ErrorText } from './card';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import {
  createStyles,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  SCREEN_MARGIN,
  typography,
  useTheme,
} from './theme';

export interface InputProps extends Omit<TextInputProps, 'secureTextEntry'> {
  label: string;
  /** Hides the text and adds a button that reveals it. */
  isSecret?: boolean;
  isMono?: boolean;
  /** Enables capitalization and autocorrection, which hosts, paths and code must not get. */
  isProse?: boolean;
  ref?: Ref<TextInput>;
}

function Input({ label, isSecret, isMono, isProse = false, style, ...props }: InputProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <>
      <TextInput
        aria-label={label}
        autoCapitalize={isProse ? 'sentences' : 'none'}
        autoCorrect={isProse}
        spellCheck={isProse}
        smartInsertDelete={isProse}
        // iOS substitutes typographic quotes and dashes on every keyboard but the ASCII one.
        keyboardType={isMono && Platform.OS === 'ios' ? 'ascii-capable' : 'default'}
        autoComplete="off"
        secureTextEntry={isSecret && !isRevealed}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        style={[styles.input, isMono && typography.mono, style]}
        {...props}
      />
      {isSecret && (
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          label={isRevealed ? 'Hide text' : 'Show text'}
          color="textSecondary"
          size={20}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
    </>
  );
}

interface FieldProps extends InputProps {
  error?: string;
  trailing?: ReactNode;
}

/** A labeled input for a Card. */
export function FieldRow({ error, trailing, ...props }: FieldProps) {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.row}>
        <Text aria-hidden color="textSecondary" style={styles.rowLabel}>
          {props.label}
        </Text>
        <View style={styles.rowInput}>
          <Input style={error !== undefined && styles.invalidText} {...props} />
          {trailing}
        </View>
      </View>
      {error !== undefined && (
        <View style={styles.rowError}>
          <ErrorText>{error}</ErrorText>
        </View>
      )}
    </View>
  );
}

/** A stand-alone input with a border, for sheets and single-field screens. */
export function TextField({ error, trailing, ...props }: FieldProps) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <View style={[styles.box, error !== undefined && styles.invalidBox]}>
        <Input placeholder={props.label} {...props} />
        {trailing}
      </View>
      {error !== undefined && <ErrorText>{error}</ErrorText>}
    </View>
  );
}

interface SearchFieldProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
  icon?: IconComponent;
  /** Replaces the clear button. */
  trailing?: ReactNode;
}

export function SearchField({ icon = Search, trailing, ...props }: SearchFieldProps) {
  const styles = useStyles();
  const clearButton = props.value !== '' && (
    <IconButton
      icon={CircleX}
      label="Clear"
      color="textSecondary"
      size={18}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <View style={styles.search}>
      <Icon icon={icon} color="textSecondary" size={18} />
      <Input role="searchbox" placeholder={props.label} returnKeyType="search" {...props} />
      {trailing ?? clearButton}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 8,
    paddingLeft: 0,
    paddingRight: 8,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  invalidText: { color: colors.danger },
  // With large text the input wraps below its label.
  row: {
    minHeight: 48,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
  },
  rowLabel: { minWidth: 104, paddingRight: 12 },
  rowInput: {
    flexGrow: 1,
    flexBasis: 160,
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
  },
  rowError: { paddingHorizontal: 12, paddingBottom: 10 },
  field: { gap: 8 },
  box: {
    minHeight: 52,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 4,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    alignItems: 'center',
  },
  invalidBox: { borderColor: colors.danger },
  search: {
    paddingLeft: 12,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
}));
