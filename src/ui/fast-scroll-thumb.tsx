import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useRef, useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { createStyles, MIN_TOUCH_SIZE } from './theme';

const THUMB_HEIGHT = 48;
const ACCESSIBILITY_STEP = 0.1;

interface FastScrollThumbProps {
  /** The scroll position, in 0..1. */
  fraction: number;
  /** Runs on every movement of a drag. */
  onScroll: (fraction: number) => void;
  /** Returns the text shown beside the thumb during a drag, such as "Page 4". */
  formatPosition?: (fraction: number) => string;
}

function clampFraction(fraction: number): number {
  return Math.min(Math.max(fraction, 0), 1);
}

/** A draggable thumb that overlays the right edge of its parent. */
export function FastScrollThumb({ fraction, onScroll, formatPosition }: FastScrollThumbProps) {
  const styles = useStyles();
  const [trackLength, setTrackLength] = useState(0);
  const [dragFraction, setDragFraction] = useState<number>();
  const dragStart = useRef({ pageY: 0, fraction: 0 });
  const isDragging = dragFraction !== undefined;
  const shownFraction = dragFraction ?? clampFraction(fraction);

  function startDrag({ nativeEvent }: GestureResponderEvent) {
    dragStart.current = { pageY: nativeEvent.pageY, fraction: shownFraction };
    setDragFraction(shownFraction);
    // Returning true from onResponderGrant stops a native scroll view from taking the touch.
    return true;
  }

  function moveDrag({ nativeEvent }: GestureResponderEvent) {
    const distance = nativeEvent.pageY - dragStart.current.pageY;
    const newFraction = clampFraction(dragStart.current.fraction + distance / trackLength);
    setDragFraction(newFraction);
    onScroll(newFraction);
  }

  function stepPosition(actionName: string) {
    const step = actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
    onScroll(clampFraction(fraction + step));
  }

  const top = shownFraction * trackLength;
  return (
    <View
      onLayout={({ nativeEvent }) => setTrackLength(nativeEvent.layout.height - THUMB_HEIGHT)}
      style={styles.track}
    >
      {isDragging && formatPosition && (
        <View style={[styles.position, { top: top + 8 }]}>
          <Text variant="label" color="onAccent" maxFontSizeMultiplier={1.3}>
            {formatPosition(shownFraction)}
          </Text>
        </View>
      )}
      <View
        accessible
        role="slider"
        aria-label="Fast scroll"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(shownFraction * 100)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => stepPosition(nativeEvent.actionName)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startDrag}
        onResponderMove={moveDrag}
        onResponderRelease={() => setDragFraction(undefined)}
        onResponderTerminate={() => setDragFraction(undefined)}
        style={[styles.target, { top }]}
      >
        <View style={[styles.thumb, isDragging && styles.draggedThumb]}>
          <Icon icon={ChevronsUpDown} color={isDragging ? 'onAccent' : 'textSecondary'} size={14} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { position: 'absolute', top: 8, bottom: 8, left: 0, right: 0, pointerEvents: 'box-none' },
  target: {
    position: 'absolute',
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: THUMB_HEIGHT,
    paddingRight: 6,
    alignItems: 'flex-end',
    userSelect: 'none',
  },
  thumb: {
    width: 22,
    height: THUMB_HEIGHT,
    borderRadius: 11,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
    boxShadow: '0 1px 3px rgba(12, 14, 18, 0.18)',
  },
  draggedThumb: { backgroundColor: colors.accent },
  position: {
    position: 'absolute',
    right: MIN_TOUCH_SIZE + 8,
    minHeight: 32,
    paddingHorizontal: 12,
    borderRadius: 16,
    justifyContent: 'center',
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
