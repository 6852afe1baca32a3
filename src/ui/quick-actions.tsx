import { View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { createStyles, radii } from './theme';
import { Touchable } from './touchable';

export interface QuickAction {
  label: string;
  icon: IconComponent;
  onPress: () => void;
  isDisabled?: boolean;
}

/** A row of up to four large actions at the top of a sheet. */
export function QuickActions({ actions }: { actions: QuickAction[] }) {
  const styles = useStyles();
  return (
    <View style={styles.actions}>
      {actions.map(({ label, icon, onPress, isDisabled }) => (
        <Touchable
          key={label}
          label={label}
          onPress={onPress}
          disabled={isDisabled}
          style={styles.action}
        >
          <Icon icon={icon} color="accent" size={24} />
          <Text variant="label" isCentered style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: {
    flexGrow: 1,
    minWidth: '22%',
    minHeight: 68,
    paddingHorizontal: 4,
    paddingVertical: 10,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  label: { fontSize: 12, fontWeight: '500' },
}));
