import { StyleSheet, View } from 'react-native';

import type { UploadOptions } from '@/store/schema/upload';
import { Card, SCREEN_MARGIN, Section, SegmentedControl, Slider, SwitchRow, Text } from '@/ui';

import { BEST_QUALITY, DEFAULT_RESIZE_QUALITY, getOutputFormat } from '../plan-conversion';
import type { UploadItem } from '../upload-item';

const SIZE_OPTIONS = [
  ...[640, 1024, 1600, 2048].map((value) => ({ value, label: `${value}` })),
  { value: null, label: 'Original' },
];

interface UploadOptionsFormProps {
  items: UploadItem[];
  options: UploadOptions;
  onChangeOptions: (options: UploadOptions) => void;
  removesLocation: boolean;
  onChangeRemovesLocation: (isOn: boolean) => void;
}

function QualityRow({
  quality,
  onChange,
}: {
  quality: number;
  onChange: (quality: number) => void;
}) {
  return (
    <View style={styles.qualityRow}>
      <Text aria-hidden style={styles.qualityLabel}>
        JPEG quality
      </Text>
      <View style={styles.qualityControl}>
        <View style={styles.slider}>
          <Slider
            label="JPEG quality"
            value={quality}
            min={40}
            max={BEST_QUALITY}
            step={5}
            onChange={onChange}
          />
        </View>
        <Text color="textSecondary" style={styles.qualityValue}>
          {quality === BEST_QUALITY ? 'Best' : `${quality}%`}
        </Text>
      </View>
    </View>
  );
}

/** Shows only the options that affect one of `items`. */
export function UploadOptionsForm(props: UploadOptionsFormProps) {
  const { items, options, onChangeOptions } = props;
  const outputFormats = new Set(items.map(getOutputFormat).filter(Boolean));
  if (items.every(({ kind }) => kind === 'file')) return null;

  /** Leaving or choosing Original also selects the quality that suits it. */
  function selectSize(maxSidePx: number | null) {
    let { jpegQuality } = options;
    if (maxSidePx === null) jpegQuality = BEST_QUALITY;
    else if (options.maxSidePx === null)
      jpegQuality = Math.min(jpegQuality, DEFAULT_RESIZE_QUALITY);
    onChangeOptions({ ...options, maxSidePx, jpegQuality });
  }

  return (
    <>
      {outputFormats.size > 0 && (
        <Section title="Longest side">
          <SegmentedControl
            label="Longest side"
            options={SIZE_OPTIONS}
            value={options.maxSidePx}
            onChange={selectSize}
          />
        </Section>
      )}
      <Card>
        {(outputFormats.has('jpeg') || outputFormats.has('webp')) && (
          <QualityRow
            quality={options.jpegQuality}
            onChange={(jpegQuality) => onChangeOptions({ ...options, jpegQuality })}
          />
        )}
        {items.some(({ kind }) => kind === 'video') && (
          <SwitchRow
            title="Compress videos"
            isOn={options.compressesVideos}
            onChange={(compressesVideos) => onChangeOptions({ ...options, compressesVideos })}
          />
        )}
        <SwitchRow
          title="Remove location"
          isOn={props.removesLocation}
          onChange={props.onChangeRemovesLocation}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  qualityRow: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 3,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
  },
  qualityLabel: { flexGrow: 1 },
  slider: { flex: 1 },
  qualityControl: { flexGrow: 3, width: 140, flexDirection: 'row', alignItems: 'center', gap: 4 },
  qualityValue: { minWidth: 40, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
