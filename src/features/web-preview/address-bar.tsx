import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState } from 'react';
import { TextInput, View } from 'react-native';

import {
  createStyles,
  HEADER_FONT_SCALE,
  Icon,
  MIN_TOUCH_SIZE,
  radii,
  showToast,
  useTheme,
} from '@/ui';

import { parseTypedUrl } from './typed-url';

interface AddressBarProps {
  url: string | undefined;
  onSubmit: (url: string) => void;
}

export function AddressBar({ url, onSubmit }: AddressBarProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  /** Undefined while the bar shows the page's address. */
  const [typedText, setTypedText] = useState<string>();
  const isEncrypted = url?.startsWith('https:');

  function submitText() {
    const typedUrl = parseTypedUrl(typedText ?? url ?? '', url);
    if (typedUrl === null) {
      const message = 'Enter an address such as example.com/about.';
      showToast({ tone: 'error', title: "That isn't a web address", message });
      return;
    }
    setTypedText(undefined);
    onSubmit(typedUrl);
  }

  return (
    <View style={styles.bar}>
      {url !== undefined && (
        <View accessible role="img" aria-label={isEncrypted ? 'Encrypted' : 'Not encrypted'}>
          <Icon
            icon={isEncrypted ? Lock : LockOpen}
            color={isEncrypted ? 'success' : 'warning'}
            size={15}
          />
        </View>
      )}
      <TextInput
        aria-label="Address"
        placeholder="Enter an address"
        placeholderTextColor={colors.textSecondary}
        value={typedText ?? url ?? ''}
        onBlur={() => typedText === '' && setTypedText(undefined)}
        onChangeText={setTypedText}
        onSubmitEditing={submitText}
        selectTextOnFocus
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        autoComplete="url"
        inputMode="url"
        returnKeyType="go"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={HEADER_FONT_SCALE}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flex: 1,
    paddingLeft: 12,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
    flexDirection: 'row',
    alignItems: 'center',
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 8,
    fontSize: 15,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
