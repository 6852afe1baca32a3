import Eye from 'lucide-react-native/icons/eye';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Search from 'lucide-react-native/icons/search';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { createStyles, HEADER_FONT_SCALE, IconButton, MIN_TOUCH_SIZE, Text, Touchable } from '@/ui';

import { getEncodingName } from '../encoding-names';
import type { ViewLink } from './view-link';

const MIN_ENCODING_WINDOW_WIDTH = 360;

interface PositionProps {
  link: ViewLink;
  encoding: string;
  onGoToLine: () => void;
}

function Position({ link, encoding, onGoToLine }: PositionProps) {
  const styles = useStyles();
  const cursor = useStore(link.status, (status) => status.cursor);
  const hasRoomForEncoding = useWindowDimensions().width >= MIN_ENCODING_WINDOW_WIDTH;
  const position = `Ln ${cursor?.lineNumber ?? 1}, Col ${cursor?.columnNumber ?? 1}`;
  return (
    <Touchable
      label="Go to line"
      accessibilityHint={position}
      onPress={onGoToLine}
      style={styles.position}
    >
      <Text
        variant="metadata"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={HEADER_FONT_SCALE}
      >
        {hasRoomForEncoding ? `${position} · ${getEncodingName(encoding)}` : position}
      </Text>
    </Touchable>
  );
}

interface ToolbarProps extends PositionProps {
  /** Shown before the cursor's position. */
  status?: ReactNode;
  onFind: () => void;
  /** Absent for a file that belongs to no site. */
  onPreview?: () => void;
}

export function Toolbar({ status, onFind, onPreview, ...positionProps }: ToolbarProps) {
  const styles = useStyles();
  const { link } = positionProps;
  const canUndo = useStore(link.status, ({ cursor }) => cursor?.canUndo);
  const canRedo = useStore(link.status, ({ cursor }) => cursor?.canRedo);
  const hasFocus = useStore(link.status, ({ cursor }) => cursor?.hasFocus);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const iconProps = { color: 'text', size: 21 } as const;
  return (
    <View role="toolbar" style={styles.toolbar}>
      <IconButton
        {...iconProps}
        icon={Undo2}
        label="Undo edit"
        isDisabled={!canUndo}
        onPress={() => link.runCommand({ type: 'undo' })}
      />
      <IconButton
        {...iconProps}
        icon={Redo2}
        label="Redo edit"
        isDisabled={!canRedo}
        onPress={() => link.runCommand({ type: 'redo' })}
      />
      <IconButton {...iconProps} icon={Search} label="Find and replace" onPress={onFind} />
      {onPreview && <IconButton {...iconProps} icon={Eye} label="Preview" onPress={onPreview} />}
      <View style={styles.spacer} />
      {status}
      <Position {...positionProps} />
      {hasFocus && isKeyboardVisible && (
        <IconButton
          {...iconProps}
          icon={KeyboardOff}
          label="Hide keyboard"
          onPress={() => link.runCommand({ type: 'blur' })}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  toolbar: {
    paddingHorizontal: 4,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
    flexDirection: 'row',
    alignItems: 'center',
  },
  spacer: { flexGrow: 1 },
  position: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    justifyContent: 'center',
  },
}));
