import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/ui';

import { Chip } from '../chip';
import { createEdit, getRotatedSize, rotateEdit } from '../image-edit';
import type { PanelProps } from '../panel-props';
import { fitCropToRatio } from './crop-geometry';

const RATIO_TOLERANCE = 1e-6;
const PRESETS = [
  { label: 'Square', ratio: 1 },
  { label: '4:3', ratio: 4 / 3 },
  { label: '3:2', ratio: 3 / 2 },
  { label: '16:9', ratio: 16 / 9 },
  { label: '3:4', ratio: 3 / 4 },
  { label: '2:3', ratio: 2 / 3 },
  { label: '9:16', ratio: 9 / 16 },
];

export function CropPanel({ edit, sourceSize, onChange }: PanelProps) {
  const bounds = getRotatedSize(sourceSize, edit.rotation);

  const isCurrentRatio = (ratio: number) =>
    Math.abs(ratio - (edit.cropRatio ?? 0)) < RATIO_TOLERANCE;

  function resetCrop() {
    const { rotation, crop, cropRatio } = createEdit(sourceSize);
    onChange({ ...edit, rotation, crop, cropRatio });
  }

  return (
    <>
      <View role="radiogroup" aria-label="Crop ratio" style={styles.presets}>
        <Chip
          label="Free"
          isSelected={edit.cropRatio === null}
          onPress={() => onChange({ ...edit, cropRatio: null })}
        />
        {PRESETS.map(({ label, ratio }) => (
          <Chip
            key={label}
            label={label}
            isSelected={isCurrentRatio(ratio)}
            onPress={() =>
              onChange({
                ...edit,
                cropRatio: ratio,
                crop: fitCropToRatio(edit.crop, ratio, bounds),
              })
            }
          />
        ))}
      </View>
      <View style={styles.actions}>
        <Button
          isCompact
          variant="link"
          icon={RotateCwSquare}
          label="Rotate"
          onPress={() => onChange(rotateEdit(edit, sourceSize))}
        />
        <Button isCompact variant="link" icon={Undo2} label="Reset" onPress={resetCrop} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -3 },
  actions: { flexDirection: 'row', justifyContent: 'space-evenly' },
});
