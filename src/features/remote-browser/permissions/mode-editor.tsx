import { TextInput, View } from 'react-native';

import {
  Card,
  CheckIndicator,
  createStyles,
  HEADER_FONT_SCALE,
  SCREEN_MARGIN,
  Text,
  Touchable,
  typography,
  useTheme,
} from '@/ui';

import {
  describeMode,
  EXECUTE_BIT,
  hasPermission,
  READ_BIT,
  togglePermission,
  validateMode,
  WRITE_BIT,
} from './mode';

const CLASS_NAMES = ['Owner', 'Group', 'Everyone'];
const OTHERS_DIGIT_INDEX = 2;
const PERMISSIONS = [
  { name: 'Read', bit: READ_BIT },
  { name: 'Write', bit: WRITE_BIT },
  { name: 'Execute', bit: EXECUTE_BIT },
];

export interface ModeDraft {
  /** What the field holds. */
  text: string;
  /** The last valid value of `text`, which the checkboxes show. */
  mode: string;
}

interface ModeEditorProps {
  draft: ModeDraft;
  isDirectory: boolean;
  onChange: (draft: ModeDraft) => void;
}

function PermissionGrid({ mode, onChange }: { mode: string; onChange: (mode: string) => void }) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.gridRow}>
        <View style={styles.className} />
        {PERMISSIONS.map(({ name }) => (
          <Text
            key={name}
            variant="metadata"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={1.15}
            style={styles.column}
          >
            {name}
          </Text>
        ))}
      </View>
      <Card>
        {CLASS_NAMES.map((className, digitIndex) => (
          <View key={className} style={styles.gridRow}>
            <Text
              aria-hidden
              numberOfLines={1}
              maxFontSizeMultiplier={HEADER_FONT_SCALE}
              style={styles.className}
            >
              {className}
            </Text>
            {PERMISSIONS.map(({ name, bit }) => (
              <Touchable
                key={name}
                role="checkbox"
                label={`${className}: ${name}`}
                aria-checked={hasPermission(mode, digitIndex, bit)}
                onPress={() => onChange(togglePermission(mode, digitIndex, bit))}
                style={[styles.column, styles.checkbox]}
              >
                <CheckIndicator isChecked={hasPermission(mode, digitIndex, bit)} />
              </Touchable>
            ))}
          </View>
        ))}
      </Card>
    </View>
  );
}

/** Three octal digits and nine checkboxes that stay in step. */
export function ModeEditor({ draft, isDirectory, onChange }: ModeEditorProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const error = validateMode(draft.text);
  const isWorldWritable = hasPermission(draft.mode, OTHERS_DIGIT_INDEX, WRITE_BIT);

  function changeText(typedText: string) {
    // chmod commands often write the mode with a leading zero.
    const text = typedText.trim().replace(/^0(?=\d{3}$)/, '');
    onChange({ text, mode: validateMode(text) === undefined ? text : draft.mode });
  }

  return (
    <>
      <View style={styles.summary}>
        <TextInput
          aria-label="Mode"
          value={draft.text}
          onChangeText={changeText}
          inputMode="numeric"
          returnKeyType="done"
          autoComplete="off"
          maxLength={4}
          selectTextOnFocus
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={HEADER_FONT_SCALE}
          style={[styles.digits, isWorldWritable && { color: colors.warning }]}
        />
        {error === undefined ? (
          <Text variant="metadata" color={isWorldWritable ? 'warning' : 'textSecondary'} isCentered>
            {describeMode(draft.mode, isDirectory)}
          </Text>
        ) : (
          <Text role="alert" variant="metadata" color="danger" isCentered>
            {error}
          </Text>
        )}
      </View>
      <PermissionGrid mode={draft.mode} onChange={(mode) => onChange({ text: mode, mode })} />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  summary: { gap: 2 },
  digits: {
    ...typography.mono,
    alignSelf: 'center',
    width: 200,
    padding: 0,
    fontSize: 44,
    letterSpacing: 6,
    textAlign: 'center',
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  grid: { gap: 8 },
  gridRow: {
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 8,
    flexDirection: 'row',
    alignItems: 'center',
  },
  className: { flex: 1 },
  column: { width: '21%' },
  checkbox: { minHeight: 48, alignItems: 'center', justifyContent: 'center' },
}));
