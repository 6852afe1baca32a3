import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { SwitchIndicator } from './switch';
import { Text } from './text';
import { SCREEN_MARGIN } from './theme';
import { Touchable } from './touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  /** A tile or another element before the text. Makes the title semibold. */
  leading?: ReactNode;
  value?: string;
  isValueMono?: boolean;
  /** An element after the text. It must not be a control when the row has `onPress`. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
}

function RowContent(props: RowContentProps) {
  const color = props.isDestructive ? 'danger' : 'text';
  return (
    <>
      {props.leading}
      {props.icon && <Icon icon={props.icon} color={color} />}
      <View style={styles.texts}>
        <Text variant={props.leading ? 'bodyStrong' : 'body'} color={color} numberOfLines={2}>
          {props.title}
        </Text>
        {props.subtitle !== undefined && (
          <Text variant="metadata" color="textSecondary" numberOfLines={3}>
            {props.subtitle}
          </Text>
        )}
      </View>
      {props.value !== undefined && (
        <Text
          variant={props.isValueMono ? 'mono' : 'body'}
          color="textSecondary"
          numberOfLines={2}
          style={styles.value}
        >
          {props.value}
        </Text>
      )}
      {props.trailing}
      {props.hasChevron && <Icon icon={ChevronRight} color="textSecondary" size={18} />}
    </>
  );
}

interface RowProps extends RowContentProps {
  onPress?: () => void;
  onLongPress?: () => void;
  isDisabled?: boolean;
  /** Makes the row one option of a single choice. */
  isChecked?: boolean;
}

export function Row({ onPress, onLongPress, isDisabled, isChecked, ...content }: RowProps) {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Touchable
      label={content.title}
      accessibilityHint={content.value ?? content.subtitle}
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      feedback="highlight"
      disabled={isDisabled}
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.row}
    >
      <RowContent {...content} />
      {isChecked && <Icon icon={Check} color="accent" size={20} strokeWidth={2.2} />}
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<RowContentProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, which gives it a large touch target. */
export function SwitchRow({ isOn, onChange, isDisabled, ...content }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={isOn}
      feedback="highlight"
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowContent {...content} trailing={<SwitchIndicator isOn={isOn} />} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  texts: { flex: 1, gap: 2 },
  value: { maxWidth: '55%', textAlign: 'right' },
});
