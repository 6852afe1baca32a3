import { useRef, type ReactNode } from 'react';
import { View, type GestureResponderEvent, type StyleProp, type ViewStyle } from 'react-native';

import type { Offset } from './crop/crop-geometry';

const ACCESSIBILITY_STEP = 12;
const ACCESSIBILITY_MOVES = [
  { name: 'left', label: 'Move left', x: -ACCESSIBILITY_STEP, y: 0 },
  { name: 'right', label: 'Move right', x: ACCESSIBILITY_STEP, y: 0 },
  { name: 'up', label: 'Move up', x: 0, y: -ACCESSIBILITY_STEP },
  { name: 'down', label: 'Move down', x: 0, y: ACCESSIBILITY_STEP },
];

interface DragAreaProps<Value> {
  label: string;
  value: Value;
  /** Receives `value` as it was when the drag began, and the distance since then, in points. */
  onDrag: (startValue: Value, offset: Offset) => void;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function DragArea<Value>({ label, value, onDrag, style, children }: DragAreaProps<Value>) {
  const start = useRef({ value, x: 0, y: 0 });

  function startDrag({ nativeEvent }: GestureResponderEvent) {
    start.current = { value, x: nativeEvent.pageX, y: nativeEvent.pageY };
    return true;
  }

  function moveDrag({ nativeEvent }: GestureResponderEvent) {
    const { x, y } = start.current;
    onDrag(start.current.value, { x: nativeEvent.pageX - x, y: nativeEvent.pageY - y });
  }

  function moveByAction(actionName: string) {
    const move = ACCESSIBILITY_MOVES.find(({ name }) => name === actionName);
    if (move) onDrag(value, move);
  }

  return (
    <View
      accessible
      role="button"
      aria-label={label}
      accessibilityActions={ACCESSIBILITY_MOVES}
      onAccessibilityAction={({ nativeEvent }) => moveByAction(nativeEvent.actionName)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={moveDrag}
      style={style}
    >
      {children}
    </View>
  );
}
