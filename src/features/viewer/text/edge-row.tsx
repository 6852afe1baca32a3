import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { HEADER_FONT_SCALE, Text, TextButton, useTheme } from '@/ui';

import { hasMoreText, type Direction, type TextState } from './text-reader';

interface EdgeRowProps {
  state: TextState;
  direction: Direction;
  width: number;
  onLoad: () => void;
}

/** The row before or after the loaded text. Its height is fixed, so that it never moves the text. */
export function EdgeRow({ state, direction, width, onLoad }: EdgeRowProps) {
  const { colors } = useTheme();

  function renderContent() {
    if (state.activity === direction) {
      return <ActivityIndicator aria-label="Loading text" color={colors.textSecondary} />;
    }
    if (hasMoreText(state, direction)) {
      const verb = state.filter === '' ? 'Load' : 'Search';
      return <TextButton label={`${verb} ${direction} text`} onPress={onLoad} />;
    }
    return (
      <Text variant="metadata" color="textSecondary" maxFontSizeMultiplier={HEADER_FONT_SCALE}>
        {direction === 'earlier' ? 'Start of file' : 'End of file'}
      </Text>
    );
  }

  return <View style={[styles.row, { width }]}>{renderContent()}</View>;
}

const styles = StyleSheet.create({
  row: { height: 44, alignItems: 'center', justifyContent: 'center' },
});
