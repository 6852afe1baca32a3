import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import type { Rect } from '@/platform/image-editing';
import { MIN_TOUCH_SIZE } from '@/ui';

import { DragArea } from '../drag-area';
import { clampCenter, type Caption } from './caption-layout';
import type { CaptionPreview } from './draw-caption';

/** In points. A caption this near the image's vertical axis snaps to it. */
const SNAP_DISTANCE = 6;

interface CaptionOverlayProps {
  center: Caption['center'];
  preview: CaptionPreview;
  /** The image's position in the parent, in points. */
  imageFrame: Rect;
  hasOutline: boolean;
  onMove: (center: Caption['center']) => void;
}

export function CaptionOverlay({
  preview,
  imageFrame,
  hasOutline,
  onMove,
  ...props
}: CaptionOverlayProps) {
  const center = clampCenter(props.center, preview.box);
  const size = {
    width: preview.box.width * imageFrame.width,
    height: preview.box.height * imageFrame.height,
  };
  const width = Math.max(size.width, MIN_TOUCH_SIZE);
  const height = Math.max(size.height, MIN_TOUCH_SIZE);
  const left = imageFrame.x + center.x * imageFrame.width - width / 2;
  const top = imageFrame.y + center.y * imageFrame.height - height / 2;

  function moveCaption(start: Caption['center'], offset: Caption['center']) {
    const x = start.x + offset.x / imageFrame.width;
    const y = start.y + offset.y / imageFrame.height;
    const isNearAxis = Math.abs(x - 0.5) * imageFrame.width < SNAP_DISTANCE;
    onMove(clampCenter({ x: isNearAxis ? 0.5 : x, y }, preview.box));
  }

  return (
    <DragArea
      label="Caption position"
      value={center}
      onDrag={moveCaption}
      style={[styles.target, { left, top, width, height }]}
    >
      <View style={[size, styles.box]}>
        <Image
          source={{ uri: preview.uri }}
          contentFit="fill"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
        {hasOutline && <View style={styles.outline} />}
      </View>
    </DragArea>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  box: { pointerEvents: 'none' },
  outline: {
    ...StyleSheet.absoluteFill,
    borderRadius: 6,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: 'rgba(255, 255, 255, 0.85)',
  },
});
