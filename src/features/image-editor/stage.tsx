import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Rect, Size } from '@/platform/image-editing';
import { createStyles } from '@/ui';

import { getOutputSize, getRotatedSize, type ImageEdit } from './image-edit';

/** Keeps the crop handles inside the stage, and clear of the system's edge gestures. */
const STAGE_MARGIN = 28;

interface StageProps {
  uri: string;
  sourceSize: Size;
  edit: ImageEdit;
  /** Shows the whole rotated image instead of the result. */
  isUncropped: boolean;
  onAnimationFound: () => void;
  /** Receives the image's position in the stage, in points. */
  renderOverlay: (imageFrame: Rect) => ReactNode;
}

function fitFrame(image: Size, stage: Size): Rect {
  const scale = Math.min(
    Math.max(stage.width - 2 * STAGE_MARGIN, 1) / image.width,
    Math.max(stage.height - 2 * STAGE_MARGIN, 1) / image.height,
  );
  const width = image.width * scale;
  const height = image.height * scale;
  return { x: (stage.width - width) / 2, y: (stage.height - height) / 2, width, height };
}

/** Returns the style that puts the `visible` part of the rotated image into `frame`. */
function getImageStyle(rotatedSize: Size, rotation: number, visible: Rect, frame: Size) {
  const scaleX = frame.width / visible.width;
  const scaleY = frame.height / visible.height;
  const shownSize = { width: rotatedSize.width * scaleX, height: rotatedSize.height * scaleY };
  // A view turns around its center, so it is laid out with its sides not yet swapped.
  const size = getRotatedSize(shownSize, rotation);
  return {
    ...size,
    left: (shownSize.width - size.width) / 2 - visible.x * scaleX,
    top: (shownSize.height - size.height) / 2 - visible.y * scaleY,
    transform: [{ rotate: `${rotation}deg` }],
  };
}

export function Stage({ uri, sourceSize, edit, isUncropped, ...props }: StageProps) {
  const styles = useStyles();
  const [stageSize, setStageSize] = useState<Size>();
  const rotatedSize = getRotatedSize(sourceSize, edit.rotation);
  const visible = isUncropped ? { x: 0, y: 0, ...rotatedSize } : edit.crop;
  const frame = stageSize && fitFrame(isUncropped ? rotatedSize : getOutputSize(edit), stageSize);
  return (
    <View
      testID="editor-stage"
      onLayout={({ nativeEvent }) => setStageSize(nativeEvent.layout)}
      style={styles.stage}
    >
      {frame && (
        <View
          accessible
          role="img"
          aria-label="Preview"
          style={[
            styles.frame,
            { left: frame.x, top: frame.y, width: frame.width, height: frame.height },
          ]}
        >
          <View style={[styles.image, getImageStyle(rotatedSize, edit.rotation, visible, frame)]}>
            <Image
              source={{ uri }}
              contentFit="fill"
              cachePolicy="none"
              autoplay={false}
              onLoad={({ source }) => source.isAnimated && props.onAnimationFound()}
              style={styles.fill}
            />
          </View>
        </View>
      )}
      {frame && props.renderOverlay(frame)}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  stage: { flex: 1, minHeight: 110, backgroundColor: colors.background, userSelect: 'none' },
  frame: { position: 'absolute', overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  image: { position: 'absolute', pointerEvents: 'none' },
  fill: { flex: 1 },
}));
