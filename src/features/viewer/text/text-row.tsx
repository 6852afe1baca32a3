import { memo, type ReactNode } from 'react';
import { Text as NativeText, View } from 'react-native';

import { createStyles, getTint, Text } from '@/ui';

import { getLogLevel } from './log-level';

export const ROW_PADDING = 12;
const TAB_TEXT = '    ';
const LINE_HEIGHT_RATIO = 1.5;
const LEVEL_COLORS = { error: 'danger', warning: 'warning', normal: 'text' } as const;

interface TextRowViewProps {
  text: string;
  /** In lower case. Its occurrences are highlighted. */
  filter: string;
  isLog: boolean;
  fontSize: number;
}

/** Returns the text between occurrences at even indexes, and the occurrences at odd indexes. */
function splitAtMatches(text: string, filter: string): string[] {
  if (filter === '') return [text];
  const escapedFilter = filter.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  return text.split(new RegExp(`(${escapedFilter})`, 'i'));
}

export const TextRowView = memo(function TextRowView(props: TextRowViewProps) {
  const { filter, isLog, fontSize } = props;
  const styles = useStyles();
  const text = props.text.replaceAll('\t', TAB_TEXT) || ' ';
  const level = isLog ? getLogLevel(text) : 'normal';

  function renderPart(part: string, index: number): ReactNode {
    if (index % 2 === 0) return part;
    return (
      <NativeText key={index} style={styles.match}>
        {part}
      </NativeText>
    );
  }

  return (
    <View style={[styles.row, isLog && styles.logRow, styles[level]]}>
      <Text
        selectable
        variant="monoSmall"
        color={LEVEL_COLORS[level]}
        style={{ fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) }}
      >
        {splitAtMatches(text, filter).map(renderPart)}
      </Text>
    </View>
  );
});

const MARKER_WIDTH = 3;

const useStyles = createStyles((colors) => ({
  row: {
    paddingLeft: ROW_PADDING - MARKER_WIDTH,
    paddingRight: ROW_PADDING,
    borderLeftWidth: MARKER_WIDTH,
  },
  logRow: { paddingVertical: 3 },
  normal: { borderLeftColor: 'transparent' },
  warning: { borderLeftColor: 'transparent', backgroundColor: getTint(colors.warning, 0.07) },
  error: { borderLeftColor: colors.danger, backgroundColor: getTint(colors.danger, 0.07) },
  match: { color: colors.text, backgroundColor: getTint(colors.accent, 0.28) },
}));
