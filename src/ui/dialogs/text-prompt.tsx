import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../button';
import { TextField, type InputProps } from '../field';
import { SheetHeading, type SheetHeadingProps } from './sheet-heading';

export interface TextPromptOptions extends SheetHeadingProps {
  input: InputProps;
  initialText?: string;
  /** Number of leading characters that are selected at first, such as a file name's stem. */
  initialSelectionLength?: number;
  confirmLabel: string;
  /** Returns a message for invalid text, which keeps the sheet open. It must not reject. */
  validateText?: (text: string) => string | undefined | Promise<string | undefined>;
}

interface TextPromptProps extends TextPromptOptions {
  onClose: (text?: string) => void;
}

export function TextPrompt(props: TextPromptProps) {
  const { input, initialText = '', confirmLabel, validateText, onClose } = props;
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();
  const [isBusy, setIsBusy] = useState(false);
  const [selection, setSelection] = useState(() =>
    props.initialSelectionLength ? { start: 0, end: props.initialSelectionLength } : undefined,
  );

  async function submitText() {
    if (isBusy) return;
    setIsBusy(true);
    const message = await validateText?.(text);
    setIsBusy(false);
    setError(message);
    if (message === undefined) onClose(text);
  }

  function changeText(newText: string) {
    setText(newText);
    setSelection(undefined);
    setError(undefined);
  }

  return (
    <>
      <SheetHeading {...props} />
      <TextField
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        {...input}
        value={text}
        selection={selection}
        onPressIn={() => setSelection(undefined)}
        error={error}
        onChangeText={changeText}
        onSubmitEditing={() => void submitText()}
      />
      <View style={styles.buttons}>
        <Button label="Cancel" variant="secondary" onPress={onClose} style={styles.button} />
        <Button
          label={confirmLabel}
          isBusy={isBusy}
          onPress={() => void submitText()}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, minWidth: '45%' },
});
