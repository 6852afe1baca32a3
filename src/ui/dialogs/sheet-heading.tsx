import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconComponent } from '../icon';
import { Text } from '../text';
import type { ColorName } from '../theme';
import { Tile } from '../tile';

export interface SheetHeadingProps {
  title: string;
  message?: string;
  icon?: IconComponent;
  iconColor?: ColorName;
  /** An action beside the title. */
  trailing?: ReactNode;
}

export function SheetHeading(props: SheetHeadingProps) {
  const { title, message, icon, iconColor = 'accent', trailing } = props;
  return (
    <View style={styles.heading}>
      {icon && (
        <View style={styles.tile}>
          <Tile icon={icon} color={iconColor} />
        </View>
      )}
      <View style={styles.titleLine}>
        <Text variant="heading" role="heading" style={styles.title}>
          {title}
        </Text>
        {trailing}
      </View>
      {message !== undefined && <Text color="textSecondary">{message}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 6 },
  tile: { marginBottom: 6 },
  titleLine: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
