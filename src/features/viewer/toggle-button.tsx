import { View } from 'react-native';

import {
  createStyles,
  getTint,
  HEADER_FONT_SCALE,
  Icon,
  MIN_TOUCH_SIZE,
  Text,
  Touchable,
  type IconComponent,
} from '@/ui';

interface ToggleButtonProps {
  icon: IconComponent;
  label: string;
  hasVisibleLabel?: boolean;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function ToggleButton({ icon, label, hasVisibleLabel, isOn, onChange }: ToggleButtonProps) {
  const styles = useStyles();
  const color = isOn ? 'accent' : 'text';
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.body, isOn && styles.selectedBody]}>
        <Icon icon={icon} color={color} size={20} />
        {hasVisibleLabel && (
          <Text variant="label" color={color} maxFontSizeMultiplier={HEADER_FONT_SCALE}>
            {label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, padding: 4 },
  body: {
    flexGrow: 1,
    paddingHorizontal: 8,
    borderRadius: 9,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  selectedBody: { backgroundColor: getTint(colors.accent) },
}));
