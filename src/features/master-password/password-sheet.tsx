import { useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import * as v from 'valibot';

import { Button, ErrorText, SheetHeading, TextField, type ButtonVariant } from '@/ui';

import { masterPasswordSchema } from './password-rules';
import { useLockout } from './use-lockout';

export interface PasswordSheetOptions {
  title: string;
  message: string;
  needsCurrentPassword: boolean;
  needsNewPassword: boolean;
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  /** Resolves with false when `currentPassword` is refused. */
  submit: (currentPassword: string, newPassword: string) => Promise<boolean>;
}

function getNewPasswordErrors(newPassword: string, repetition: string) {
  const lengthError = v.safeParse(masterPasswordSchema, newPassword).issues?.[0].message;
  if (lengthError) return { newPassword: lengthError };
  return newPassword === repetition ? undefined : { repetition: "The passwords don't match." };
}

export function PasswordSheet(props: PasswordSheetOptions & { onClose: (isDone?: true) => void }) {
  const { needsCurrentPassword, needsNewPassword, onClose } = props;
  const [currentPassword, setCurrentPassword] = useState('');
  const [newPassword, setNewPassword] = useState('');
  const [repetition, setRepetition] = useState('');
  const [status, setStatus] = useState<'idle' | 'invalid' | 'running' | 'refused' | 'failed'>(
    'idle',
  );
  const newPasswordInput = useRef<TextInput>(null);
  const repetitionInput = useRef<TextInput>(null);
  const lockout = useLockout(status === 'refused');
  const errors = needsNewPassword ? getNewPasswordErrors(newPassword, repetition) : undefined;
  const shownErrors = status === 'invalid' ? errors : undefined;

  function submitPasswords() {
    if (status === 'running' || (needsCurrentPassword && currentPassword === '')) return;
    if (errors) return setStatus('invalid');
    setStatus('running');
    props.submit(currentPassword, newPassword).then(
      (isAccepted) => (isAccepted ? onClose(true) : setStatus('refused')),
      () => setStatus('failed'),
    );
  }

  return (
    <>
      <SheetHeading title={props.title} message={props.message} />
      <View style={styles.group}>
        {needsCurrentPassword && (
          <TextField
            label="Current password"
            isSecret
            autoFocus
            autoComplete="current-password"
            returnKeyType={needsNewPassword ? 'next' : 'done'}
            submitBehavior="submit"
            editable={!lockout.isLockedOut}
            value={currentPassword}
            error={lockout.message}
            onChangeText={setCurrentPassword}
            onSubmitEditing={() =>
              needsNewPassword ? newPasswordInput.current?.focus() : submitPasswords()
            }
          />
        )}
        {needsNewPassword && (
          <>
            <TextField
              ref={newPasswordInput}
              label="New password"
              isSecret
              autoFocus={!needsCurrentPassword}
              autoComplete="new-password"
              returnKeyType="next"
              submitBehavior="submit"
              value={newPassword}
              error={shownErrors?.newPassword}
              onChangeText={setNewPassword}
              onSubmitEditing={() => repetitionInput.current?.focus()}
            />
            <TextField
              ref={repetitionInput}
              label="Repeat new password"
              isSecret
              autoComplete="new-password"
              returnKeyType="done"
              submitBehavior="submit"
              value={repetition}
              error={shownErrors?.repetition}
              onChangeText={setRepetition}
              onSubmitEditing={submitPasswords}
            />
          </>
        )}
        {status === 'failed' && (
          <ErrorText>{"That didn't work, and nothing was changed. Try again."}</ErrorText>
        )}
      </View>
      <View style={styles.group}>
        <Button
          label={props.confirmLabel}
          variant={props.confirmVariant}
          isBusy={status === 'running'}
          isDisabled={lockout.isLockedOut}
          onPress={submitPasswords}
        />
        <Button label="Cancel" variant="plain" onPress={onClose} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ group: { gap: 8 } });
