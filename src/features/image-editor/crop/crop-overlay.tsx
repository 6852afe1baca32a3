import { StyleSheet, View } from 'react-native';

import type { Rect, Size } from '@/platform/image-editing';
import { createStyles, MIN_TOUCH_SIZE } from '@/ui';

import { DragArea } from '../drag-area';
import { moveCrop, resizeCrop, type CropHandle, type Offset } from './crop-geometry';

/** In points, so that opposite handles stay apart. */
const MIN_FRAME_LENGTH = 48;
const CORNER_SIZE = 18;
const EDGE_LENGTH = 26;
const EDGE_THICKNESS = 8;

// The corners come last, so that they win where a small frame's handles overlap.
const HANDLES: (CropHandle & { label: string })[] = [
  { x: 0, y: -1, label: 'Top edge' },
  { x: 0, y: 1, label: 'Bottom edge' },
  { x: -1, y: 0, label: 'Left edge' },
  { x: 1, y: 0, label: 'Right edge' },
  { x: -1, y: -1, label: 'Top left corner' },
  { x: 1, y: -1, label: 'Top right corner' },
  { x: -1, y: 1, label: 'Bottom left corner' },
  { x: 1, y: 1, label: 'Bottom right corner' },
];

interface CropOverlayProps {
  crop: Rect;
  ratio: number | null;
  /** The rotated image's size in pixels. */
  bounds: Size;
  /** The image's position in the parent, in points. */
  imageFrame: Rect;
  onChange: (crop: Rect) => void;
}

function getHandleSize({ x, y }: CropHandle): Size {
  if (x === 0) return { width: EDGE_LENGTH, height: EDGE_THICKNESS };
  if (y === 0) return { width: EDGE_THICKNESS, height: EDGE_LENGTH };
  return { width: CORNER_SIZE, height: CORNER_SIZE };
}

export function CropOverlay({ crop, ratio, bounds, imageFrame, onChange }: CropOverlayProps) {
  const styles = useStyles();
  const scale = imageFrame.width / bounds.width;
  const limits = { bounds, ratio, minLength: Math.max(MIN_FRAME_LENGTH / scale, 1) };
  const convertToPixels = ({ x, y }: Offset) => ({ x: x / scale, y: y / scale });
  const frame = {
    left: imageFrame.x + crop.x * scale,
    top: imageFrame.y + crop.y * scale,
    width: crop.width * scale,
    height: crop.height * scale,
  };
  const shade = {
    left: imageFrame.x,
    top: imageFrame.y,
    width: imageFrame.width,
    height: imageFrame.height,
    borderLeftWidth: crop.x * scale,
    borderTopWidth: crop.y * scale,
    borderRightWidth: Math.max(bounds.width - crop.x - crop.width, 0) * scale,
    borderBottomWidth: Math.max(bounds.height - crop.y - crop.height, 0) * scale,
  };

  function renderHandle(handle: (typeof HANDLES)[number]) {
    const position = {
      left: frame.left + (frame.width * (handle.x + 1) - MIN_TOUCH_SIZE) / 2,
      top: frame.top + (frame.height * (handle.y + 1) - MIN_TOUCH_SIZE) / 2,
    };
    return (
      <DragArea
        key={handle.label}
        label={handle.label}
        value={crop}
        onDrag={(start, offset) =>
          onChange(resizeCrop(start, handle, convertToPixels(offset), limits))
        }
        style={[styles.handleTarget, position]}
      >
        <View style={[styles.handle, getHandleSize(handle)]} />
      </DragArea>
    );
  }

  return (
    <>
      <View style={[styles.shade, shade]} />
      <DragArea
        label="Crop area"
        value={crop}
        onDrag={(start, offset) => onChange(moveCrop(start, convertToPixels(offset), bounds))}
        style={[styles.frame, frame]}
      >
        <View style={[styles.thirds, styles.verticalThirds]} />
        <View style={[styles.thirds, styles.horizontalThirds]} />
      </DragArea>
      {HANDLES.map(renderHandle)}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  shade: { position: 'absolute', borderColor: 'rgba(12, 14, 18, 0.6)', pointerEvents: 'none' },
  frame: { position: 'absolute', borderWidth: 2, borderColor: colors.accent },
  thirds: { ...StyleSheet.absoluteFill, borderColor: 'rgba(255, 255, 255, 0.45)' },
  verticalThirds: { left: '33.3%', right: '33.3%', borderLeftWidth: 1, borderRightWidth: 1 },
  horizontalThirds: { top: '33.3%', bottom: '33.3%', borderTopWidth: 1, borderBottomWidth: 1 },
  handleTarget: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: {
    borderRadius: CORNER_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: '#FFFFFF',
    boxShadow: '0 1px 3px rgba(12, 14, 18, 0.3)',
  },
}));
