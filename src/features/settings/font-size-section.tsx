import { ScrollView, StyleSheet, View } from 'react-native';

import { useSetting } from '@/store';
import { fontSizeSetting } from '@/store/schema/settings';
import { Card, SCREEN_MARGIN, Section, Slider, Text, type ColorName } from '@/ui';

const MIN_FONT_SIZE = 10;
const MAX_FONT_SIZE = 28;

const SAMPLE_TOKENS: [text: string, color: ColorName][] = [
  ['<a ', 'pink'],
  ['href=', 'text'],
  ['"/menu"', 'success'],
  ['>', 'pink'],
  ['Menu', 'text'],
  ['</a>', 'pink'],
];

export function FontSizeSection() {
  const [fontSize, setFontSize] = useSetting(fontSizeSetting);
  return (
    <Section title="Editor">
      <Card>
        <View style={styles.row}>
          <Text aria-hidden>Font size</Text>
          <Slider
            label="Font size"
            value={fontSize}
            min={MIN_FONT_SIZE}
            max={MAX_FONT_SIZE}
            step={1}
            onChange={setFontSize}
          />
          <Text aria-hidden color="textSecondary" style={styles.value}>
            {fontSize}
          </Text>
        </View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.sample}
        >
          <Text
            aria-label="Font sample"
            variant="mono"
            maxFontSizeMultiplier={1}
            style={{ fontSize }}
          >
            {SAMPLE_TOKENS.map(([text, color]) => (
              <Text
                key={text}
                variant="mono"
                color={color}
                maxFontSizeMultiplier={1}
                style={{ fontSize }}
              >
                {text}
              </Text>
            ))}
          </Text>
        </ScrollView>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    paddingHorizontal: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
  },
  value: { fontVariant: ['tabular-nums'] },
  // Tall enough for the largest size, so that the screen does not move under the slider.
  sample: { height: 56, paddingHorizontal: SCREEN_MARGIN, alignItems: 'center' },
});
