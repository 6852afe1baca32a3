import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './button';
import { Text } from './text';
import { MIN_TOUCH_SIZE, useTheme } from './theme';

/** Header text grows less than body text, so that the controls beside it stay on screen. */
export const HEADER_FONT_SCALE = 1.3;

interface HeaderProps {
  /** A string gets the standard style. */
  title?: ReactNode;
  subtitle?: ReactNode;
  left?: ReactNode;
  right?: ReactNode;
  titleAlignment?: 'center' | 'left';
  hasSeparator?: boolean;
}

export function Header(props: HeaderProps) {
  const { title, subtitle, left, right, titleAlignment = 'center', hasSeparator } = props;
  const { colors } = useTheme();
  const isCentered = titleAlignment === 'center';
  const separatorStyle = { borderBottomWidth: 1, borderBottomColor: colors.separator };
  return (
    <View style={[styles.header, hasSeparator && separatorStyle]}>
      <View style={[styles.side, isCentered && styles.balancedSide]}>{left}</View>
      <View style={isCentered ? styles.centeredTitle : styles.leftTitle}>
        {typeof title === 'string' ? (
          <Text
            variant="bodyStrong"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={HEADER_FONT_SCALE}
            style={styles.line}
          >
            {title}
          </Text>
        ) : (
          title
        )}
        {typeof subtitle === 'string' ? (
          <Text
            variant="metadata"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={HEADER_FONT_SCALE}
            style={styles.line}
          >
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      <View style={[styles.side, styles.rightSide, isCentered && styles.balancedSide]}>
        <View style={styles.side}>{right}</View>
      </View>
    </View>
  );
}

export function BackButton({ onPress }: { onPress: () => void }) {
  return <IconButton icon={ChevronLeft} label="Back" size={28} onPress={onPress} />;
}

const styles = StyleSheet.create({
  header: { minHeight: 52, paddingHorizontal: 4, flexDirection: 'row', alignItems: 'center' },
  side: { flexDirection: 'row', alignItems: 'center' },
  balancedSide: { flexGrow: 1, flexBasis: 2 * MIN_TOUCH_SIZE },
  rightSide: { justifyContent: 'flex-end' },
  centeredTitle: { flexShrink: 1, alignItems: 'center', gap: 1 },
  leftTitle: { flex: 1, gap: 1, paddingRight: 8 },
  line: { maxWidth: '100%' },
});
