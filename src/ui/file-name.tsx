import { splitExtension } from '@engine';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { MAX_FONT_SCALE } from './theme';

const MAX_EXTENSION_LENGTH = 9;
const LONG_STEM_LENGTH = 24;
const VISIBLE_TAIL_LENGTH = 3;

interface FileNameProps {
  name: string;
  isDirectory?: boolean;
  maxFontScale?: number;
}

/** One line. A long name is shortened in the middle, so that its extension stays visible. */
export function FileName({ name, isDirectory, maxFontScale = MAX_FONT_SCALE }: FileNameProps) {
  const parts = splitExtension(name);
  const hasExtension = !isDirectory && parts.extension.length <= MAX_EXTENSION_LENGTH;
  const stemCharacters = [...(hasExtension ? parts.stem : name)];
  const tailLength = stemCharacters.length > LONG_STEM_LENGTH ? VISIBLE_TAIL_LENGTH : 0;
  const tailIndex = stemCharacters.length - tailLength;
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: maxFontScale };
  return (
    <View style={styles.line}>
      <Text variant="bodyStrong" style={styles.head} {...textProps}>
        {stemCharacters.slice(0, tailIndex).join('')}
      </Text>
      {tailLength > 0 && (
        <Text variant="bodyStrong" style={styles.tail} {...textProps}>
          {stemCharacters.slice(tailIndex).join('')}
        </Text>
      )}
      {hasExtension && (
        <Text color="textSecondary" style={styles.tail} {...textProps}>
          {parts.extension}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', maxWidth: '100%' },
  head: { flexShrink: 1 },
  tail: { flexShrink: 0 },
});
