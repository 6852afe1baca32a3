import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Replace from 'lucide-react-native/icons/replace';
import X from 'lucide-react-native/icons/x';
import { useState, type Ref } from 'react';
import { View, type TextInput } from 'react-native';
import { useStore } from 'zustand';

import {
  createStyles,
  ErrorText,
  getTint,
  HEADER_FONT_SCALE,
  IconButton,
  MIN_TOUCH_SIZE,
  SearchField,
  Text,
  TextButton,
  Touchable,
} from '@/ui';

import type { SearchOptions, SearchResult } from '../code-view/bridge';
import type { ViewLink } from './view-link';

export const EMPTY_SEARCH: SearchOptions = {
  pattern: '',
  replacement: '',
  isCaseSensitive: false,
  isRegex: false,
};

function formatMatchCount({ matchCount, hasMoreMatches, selectedNumber }: SearchResult): string {
  if (matchCount === 0) return 'No matches';
  const total = `${matchCount.toLocaleString('en-US')}${hasMoreMatches ? '+' : ''}`;
  return selectedNumber === 0 ? `${total} found` : `${selectedNumber} of ${total}`;
}

interface OptionToggleProps {
  label: string;
  symbol: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function OptionToggle({ label, symbol, isOn, onChange }: OptionToggleProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.toggleTarget}
    >
      <View style={[styles.toggle, isOn && styles.activeToggle]}>
        <Text variant="mono" color={isOn ? 'accent' : 'textSecondary'} maxFontSizeMultiplier={1}>
          {symbol}
        </Text>
      </View>
    </Touchable>
  );
}

interface FindBarProps {
  search: SearchOptions;
  link: ViewLink;
  inputRef: Ref<TextInput>;
  onChange: (search: SearchOptions) => void;
  onClose: () => void;
}

/** The controls share a row with their field when the bar is wide enough, and wrap otherwise. */
export function FindBar({ search, link, inputRef, onChange, onClose }: FindBarProps) {
  const styles = useStyles();
  const [isReplacing, setIsReplacing] = useState(false);
  const lastResult = useStore(link.status, (status) => status.searchResult);
  const result = search.pattern === '' ? null : lastResult;
  const hasNoMatch = !result?.matchCount;
  const fieldProps = { isMono: true, maxFontSizeMultiplier: HEADER_FONT_SCALE };

  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <View style={styles.field}>
          <SearchField
            {...fieldProps}
            ref={inputRef}
            label="Find"
            autoFocus
            selectTextOnFocus
            value={search.pattern}
            onChangeText={(pattern) => onChange({ ...search, pattern })}
            submitBehavior="submit"
            blurOnSubmit={false}
            onSubmitEditing={() => !hasNoMatch && link.runCommand({ type: 'findNext' })}
            trailing={
              <Text
                role="status"
                aria-live="polite"
                variant="metadata"
                color="textSecondary"
                maxFontSizeMultiplier={HEADER_FONT_SCALE}
                style={styles.count}
              >
                {result?.isValid ? formatMatchCount(result) : ''}
              </Text>
            }
          />
        </View>
        <View style={styles.controls}>
          <OptionToggle
            label="Match case"
            symbol="Aa"
            isOn={search.isCaseSensitive}
            onChange={(isCaseSensitive) => onChange({ ...search, isCaseSensitive })}
          />
          <OptionToggle
            label="Regular expression"
            symbol=".*"
            isOn={search.isRegex}
            onChange={(isRegex) => onChange({ ...search, isRegex })}
          />
          <IconButton
            icon={ChevronUp}
            label="Previous match"
            color="text"
            size={20}
            isDisabled={hasNoMatch}
            onPress={() => link.runCommand({ type: 'findPrevious' })}
          />
          <IconButton
            icon={ChevronDown}
            label="Next match"
            color="text"
            size={20}
            isDisabled={hasNoMatch}
            onPress={() => link.runCommand({ type: 'findNext' })}
          />
          <View style={styles.spacer} />
          {!isReplacing && <TextButton label="Replace" onPress={() => setIsReplacing(true)} />}
          <IconButton
            icon={X}
            label="Close find"
            color="textSecondary"
            size={20}
            onPress={onClose}
          />
        </View>
      </View>
      {result?.isValid === false && (
        <View style={styles.error}>
          <ErrorText>This isn’t a valid regular expression.</ErrorText>
        </View>
      )}
      {isReplacing && (
        <View style={styles.replaceRow}>
          <View style={styles.replaceField}>
            <SearchField
              {...fieldProps}
              icon={Replace}
              label="Replace with"
              placeholder="With"
              autoFocus
              returnKeyType="done"
              value={search.replacement}
              onChangeText={(replacement) => onChange({ ...search, replacement })}
              trailing={false}
            />
          </View>
          <TextButton
            label="Replace"
            isDisabled={hasNoMatch}
            onPress={() => link.runCommand({ type: 'replaceNext' })}
          />
          <TextButton
            label="Replace all"
            isDisabled={hasNoMatch}
            onPress={() => link.runCommand({ type: 'replaceAll' })}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    paddingLeft: 8,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.separator,
    gap: 4,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  field: { flexGrow: 1000, flexBasis: 220, paddingRight: 8 },
  count: { paddingRight: 12 },
  controls: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  spacer: { flexGrow: 1 },
  toggleTarget: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  toggle: {
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  activeToggle: { backgroundColor: getTint(colors.accent), borderColor: colors.accent },
  error: { paddingBottom: 4 },
  replaceRow: { flexDirection: 'row', alignItems: 'center' },
  replaceField: { flex: 1 },
}));
