import { View } from 'react-native';

import { createStyles, formatCount, getTint, radii, Text, type ColorName } from '@/ui';

import type { Diff, DiffRow } from '../text/diff-rows';

const MAX_CODE_FONT_SCALE = 1.4;
const MARKERS = { context: '', gap: '⋯', removed: '−', added: '+' };
const LABEL_PREFIXES = {
  context: '',
  gap: 'Unchanged lines',
  removed: 'Removed: ',
  added: 'Added: ',
};

/** A few lines out of context cannot be parsed, so only tokens common to web files get a color. */
const TOKEN_PATTERN = /('[^']*'|"[^"]*"|<\/?[a-z][\w-]*|\$\w+)/i;
const TOKEN_COLORS: Record<string, ColorName> = { '<': 'pink', $: 'orange' };

function DiffLine({ row }: { row: DiffRow }) {
  const styles = useStyles();
  const textProps = { variant: 'monoSmall', maxFontSizeMultiplier: MAX_CODE_FONT_SCALE } as const;
  return (
    <View
      accessible
      aria-label={LABEL_PREFIXES[row.kind] + row.text}
      style={[
        styles.line,
        row.kind === 'removed' && styles.removed,
        row.kind === 'added' && styles.added,
      ]}
    >
      <Text {...textProps} color="textSecondary" style={styles.gutter}>
        {row.lineNumber ?? MARKERS[row.kind]}
      </Text>
      <Text {...textProps} style={styles.code}>
        {row.text.split(TOKEN_PATTERN).map((part, index) =>
          // The capture group puts each token at an odd index.
          index % 2 === 0 ? (
            part
          ) : (
            <Text key={index} {...textProps} color={TOKEN_COLORS[part[0]] ?? 'success'}>
              {part}
            </Text>
          ),
        )}
      </Text>
    </View>
  );
}

export function DiffView({ diff }: { diff: Diff }) {
  const styles = useStyles();
  const notes = [
    diff.isLineEndingChange && 'Only the line endings differ.',
    !diff.isLineEndingChange && diff.rows.length === 0 && 'The text is the same.',
    diff.omittedLineCount > 0 && `And ${formatCount(diff.omittedLineCount, 'more changed line')}.`,
  ];
  const note = notes.find(Boolean);
  return (
    <View style={styles.card}>
      {diff.rows.map((row, index) => (
        <DiffLine key={index} row={row} />
      ))}
      {note && (
        <Text variant="metadata" color="textSecondary" style={styles.note}>
          {note}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    paddingVertical: 8,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  line: { paddingVertical: 2, paddingRight: 12, flexDirection: 'row', gap: 12 },
  removed: { backgroundColor: getTint(colors.danger) },
  added: { backgroundColor: getTint(colors.success) },
  gutter: { minWidth: 36, paddingLeft: 4, textAlign: 'right' },
  code: { flex: 1 },
  note: { paddingHorizontal: 16, paddingVertical: 6 },
}));
