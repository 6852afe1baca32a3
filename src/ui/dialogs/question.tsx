import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonVariant } from '../button';
import { SheetHeading, type SheetHeadingProps } from './sheet-heading';

export interface QuestionOptions<Value> extends SheetHeadingProps {
  /** Shown between the message and the buttons. */
  details?: ReactNode;
  /** The first is primary and the others are secondary, unless they set `variant`. */
  choices: { label: string; value: Value; variant?: ButtonVariant }[];
  cancelLabel?: string;
  signal?: AbortSignal;
}

interface QuestionProps<Value> extends QuestionOptions<Value> {
  onClose: (value?: Value) => void;
}

export function Question<Value>(props: QuestionProps<Value>) {
  const { details, choices, cancelLabel = 'Cancel', onClose } = props;
  return (
    <>
      <SheetHeading {...props} />
      {details}
      <View style={styles.buttons}>
        {choices.map(({ label, value, variant }, index) => (
          <Button
            key={label}
            label={label}
            variant={variant ?? (index === 0 ? 'primary' : 'secondary')}
            onPress={() => onClose(value)}
          />
        ))}
        <Button label={cancelLabel} variant="plain" onPress={onClose} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ buttons: { gap: 8 } });
