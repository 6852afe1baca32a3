import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Button, type ButtonProps } from './button';
import type { IconComponent } from './icon';
import { Text } from './text';
import { createStyles, type ColorName } from './theme';
import { Tile } from './tile';

export interface StateViewProps {
  icon: IconComponent;
  /** `accent` for an empty state, `danger` for an error, `warning` for offline. */
  color?: ColorName;
  title: string;
  message: string;
  serverReply?: string;
  /** The first is primary and the others are secondary, unless they set `variant`. */
  actions?: ButtonProps[];
  children?: ReactNode;
}

/** An empty, error or offline state that fills its parent. */
export function StateView(props: StateViewProps) {
  const { icon, color = 'accent', title, message, serverReply, actions = [] } = props;
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.container} keyboardShouldPersistTaps="handled">
      <Tile icon={icon} color={color} size={72} />
      <View style={styles.texts}>
        <Text variant="heading" role="heading" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
        {serverReply !== undefined && <ServerReply>{serverReply}</ServerReply>}
      </View>
      {props.children}
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <Button key={action.label} variant={index === 0 ? 'primary' : 'secondary'} {...action} />
        ))}
      </View>
    </ScrollView>
  );
}

export function ServerReply({ children }: { children: string }) {
  const styles = useStyles();
  return (
    <View style={styles.reply}>
      <Text variant="monoSmall" color="textSecondary" numberOfLines={6} selectable>
        {children}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24, gap: 20 },
  texts: { width: '100%', maxWidth: 340, alignItems: 'center', gap: 8 },
  reply: {
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 8,
    backgroundColor: colors.surfaceMuted,
  },
  actions: { minWidth: 220, maxWidth: '100%', gap: 10 },
}));
