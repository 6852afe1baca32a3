import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { createStyles, radii, SCREEN_MARGIN } from './theme';

/** Distance from a row's edge to its text when the row starts with a tile or with an icon. */
export const TILE_ROW_INSET = 66;
export const ICON_ROW_INSET = 50;

export function Separator({ inset = 0 }: { inset?: number }) {
  const styles = useStyles();
  return <View style={[styles.separator, { marginLeft: inset }]} />;
}

interface CardProps {
  children: ReactNode;
  separatorInset?: number;
  style?: StyleProp<ViewStyle>;
}

/** Draws a separator between its direct children. */
export function Card({ children, separatorInset = SCREEN_MARGIN, style }: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Separator inset={separatorInset} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function Section({ title, footer, children }: SectionProps) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      {children}
      {footer !== undefined && (
        <Text variant="metadata" color="textSecondary" style={styles.caption}>
          {footer}
        </Text>
      )}
    </View>
  );
}

export function SectionTitle({ children }: { children: string }) {
  const styles = useStyles();
  return (
    <Text variant="label" color="textSecondary" role="heading" style={styles.caption}>
      {children}
    </Text>
  );
}

export function ErrorText({ children }: { children: string }) {
  const styles = useStyles();
  return (
    <View accessible role="alert" style={[styles.caption, styles.error]}>
      <Icon icon={CircleAlert} color="danger" size={16} />
      <Text variant="metadata" color="danger" style={styles.errorMessage}>
        {children}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { backgroundColor: colors.surface, borderRadius: radii.card, overflow: 'hidden' },
  separator: { height: 1, backgroundColor: colors.separator },
  section: { gap: 8 },
  caption: { paddingHorizontal: 4 },
  error: { flexDirection: 'row', gap: 6 },
  errorMessage: { flex: 1 },
}));
