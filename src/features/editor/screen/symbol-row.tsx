import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import { ScrollView, View } from 'react-native';

import { createStyles, Icon, MIN_TOUCH_SIZE, Text, Touchable } from '@/ui';

import type { ViewLink } from './view-link';

const SYMBOLS = [...`<>/"'={}();$#.`];

/** Its keys are not text inputs, so the code view keeps the focus and the keyboard stays open. */
export function SymbolRow({ link, bottomInset }: { link: ViewLink; bottomInset: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, { paddingBottom: bottomInset }]}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.keys}
      >
        <Touchable
          label="Insert tab"
          onPress={() => link.runCommand({ type: 'indent' })}
          style={styles.key}
        >
          <Icon icon={ArrowRightToLine} size={18} />
        </Touchable>
        {SYMBOLS.map((text) => (
          <Touchable
            key={text}
            label={`Insert ${text}`}
            onPress={() => link.runCommand({ type: 'insertText', text })}
            style={styles.key}
          >
            <Text variant="mono" maxFontSizeMultiplier={1.3} style={styles.symbol}>
              {text}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { borderTopWidth: 1, borderTopColor: colors.separator, backgroundColor: colors.background },
  keys: { flexGrow: 1, padding: 6, gap: 3 },
  key: {
    flexGrow: 1,
    minWidth: 35,
    height: MIN_TOUCH_SIZE,
    borderRadius: 8,
    backgroundColor: colors.surfaceMuted,
    alignItems: 'center',
    justifyContent: 'center',
  },
  symbol: { fontSize: 17 },
}));
