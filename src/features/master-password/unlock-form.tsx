import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { usePlatform } from '@/platform';
import { Button, playResultHaptic, Text, TextField, Tile } from '@/ui';

import { useBiometrics } from './use-biometrics';
import { useLockout } from './use-lockout';
import { useVault, useVaultState } from './vault-context';

/** Calls `onActive` once, as soon as the app is in the foreground. */
function useOnceWhenActive(isEnabled: boolean, onActive: () => void) {
  const { lifecycle } = usePlatform();
  const hasRun = useRef(false);
  const checkAppState = useEffectEvent(() => {
    if (hasRun.current || lifecycle.getState().appState !== 'active') return;
    hasRun.current = true;
    onActive();
  });
  useEffect(() => {
    if (!isEnabled) return;
    checkAppState();
    return lifecycle.subscribe(() => checkAppState());
  }, [isEnabled, lifecycle]);
}

export function UnlockForm({ onForgotPassword }: { onForgotPassword: () => void }) {
  const vault = useVault();
  const { hasBiometricKey, isManualLock } = useVaultState();
  const biometrics = useBiometrics();
  const [password, setPassword] = useState('');
  const [status, setStatus] = useState<'idle' | 'checking' | 'refused'>('idle');
  const [notice, setNotice] = useState<string>();
  const lockout = useLockout(status === 'refused');

  async function submitPassword() {
    if (password === '' || status === 'checking') return;
    setStatus('checking');
    setNotice(undefined);
    try {
      if (await vault.unlockWithPassword(password)) return;
      playResultHaptic(false);
      setPassword('');
      setStatus('refused');
    } catch {
      setNotice("The device's secure storage didn't answer. Try again.");
      setStatus('idle');
    }
  }

  async function unlockWithBiometrics() {
    try {
      if (await vault.unlockWithBiometrics()) return;
      setNotice("The device's biometrics changed. Enter your password, then turn them on again.");
    } catch {
      // The system has already told the user about a mismatch, or the user cancelled.
    }
  }

  const canUseBiometrics = hasBiometricKey && biometrics !== undefined;
  useOnceWhenActive(canUseBiometrics && !isManualLock, () => void unlockWithBiometrics());

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
        <Tile icon={Lock} color="accent" size={72} />
        <View style={styles.column}>
          <Text variant="heading" role="heading" isCentered>
            Enter your master password
          </Text>
          <Text color="textSecondary" isCentered>
            It protects your saved logins.
          </Text>
        </View>
        <View style={styles.column}>
          <TextField
            label="Master password"
            isSecret
            autoFocus={!hasBiometricKey}
            autoComplete="current-password"
            returnKeyType="go"
            submitBehavior="submit"
            editable={!lockout.isLockedOut}
            value={password}
            error={lockout.message ?? notice}
            onChangeText={setPassword}
            onSubmitEditing={() => void submitPassword()}
          />
          <Button
            label="Unlock"
            isBusy={status === 'checking'}
            isDisabled={lockout.isLockedOut}
            onPress={() => void submitPassword()}
            style={styles.unlockButton}
          />
          {canUseBiometrics && (
            <Button
              label={`Use ${biometrics.name}`}
              icon={biometrics.icon}
              variant="secondary"
              onPress={() => void unlockWithBiometrics()}
            />
          )}
          <Button label="Forgot password?" variant="link" onPress={onForgotPassword} />
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24, gap: 20 },
  column: { width: '100%', maxWidth: 400, gap: 8 },
  unlockButton: { marginTop: 4 },
});
