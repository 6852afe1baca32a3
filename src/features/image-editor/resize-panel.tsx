import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/platform/image-editing';
import { ErrorText, SwitchIndicator, Text, TextField, Touchable } from '@/ui';

import { Chip } from './chip';
import { getOutputSize, getPixelCrop, resizeEdit } from './image-edit';
import type { PanelProps } from './panel-props';
import { getSizeError, parseLength } from './size-rules';

const SIDES = [
  { side: 'width', label: 'Width' },
  { side: 'height', label: 'Height' },
] as const;
const PRESET_PERCENTS = [25, 50, 75, 100];

/** The text of the field being typed in, which may not be a valid length yet. */
export interface LengthDraft {
  side: keyof Size;
  text: string;
  error?: string;
}

interface ResizePanelProps extends PanelProps {
  draft: LengthDraft | null;
  onDraftChange: (draft: LengthDraft | null) => void;
}

export function ResizePanel({ edit, onChange, draft, onDraftChange }: ResizePanelProps) {
  const [isRatioLocked, setIsRatioLocked] = useState(edit.scale.x === edit.scale.y);
  const size = getOutputSize(edit);
  const crop = getPixelCrop(edit);
  const error = draft?.error ?? getSizeError(size);

  function changeLength(side: keyof Size, text: string) {
    const result = parseLength(text);
    if ('error' in result) return onDraftChange({ side, text, error: result.error });
    onDraftChange({ side, text });
    onChange(resizeEdit(edit, side, result.length, isRatioLocked));
  }

  function setScale(factor: number) {
    onDraftChange(null);
    onChange({ ...edit, scale: { x: factor, y: factor } });
  }

  function toggleLock() {
    if (!isRatioLocked) setScale(edit.scale.x);
    setIsRatioLocked(!isRatioLocked);
  }

  return (
    <>
      <View style={styles.fields}>
        {SIDES.map(({ side, label }) => (
          <View key={side} style={styles.field}>
            <Text aria-hidden variant="label" color="textSecondary">
              {label}
            </Text>
            <TextField
              label={label}
              value={draft?.side === side ? draft.text : String(size[side])}
              onChangeText={(text) => changeLength(side, text)}
              keyboardType="number-pad"
              returnKeyType="done"
              selectTextOnFocus
              trailing={
                <Text aria-hidden variant="metadata" color="textSecondary" style={styles.unit}>
                  px
                </Text>
              }
            />
          </View>
        ))}
      </View>
      {error !== undefined && <ErrorText>{error}</ErrorText>}
      <Touchable
        role="switch"
        label="Lock ratio"
        aria-checked={isRatioLocked}
        onPress={toggleLock}
        style={styles.lock}
      >
        <Text>Lock ratio</Text>
        <SwitchIndicator isOn={isRatioLocked} />
      </Touchable>
      <View role="radiogroup" aria-label="Scale" style={styles.presets}>
        {PRESET_PERCENTS.map((percent) => (
          <Chip
            key={percent}
            label={`${percent}%`}
            isSelected={SIDES.every(
              ({ side }) => size[side] === Math.round((crop[side] * percent) / 100),
            )}
            onPress={() => setScale(percent / 100)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: 12 },
  field: { flex: 1, gap: 4 },
  unit: { paddingRight: 10 },
  lock: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  presets: { flexDirection: 'row', marginHorizontal: -3 },
});
