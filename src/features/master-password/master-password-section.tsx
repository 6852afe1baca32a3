import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Timer from 'lucide-react-native/icons/timer';

import { useSetting } from '@/store';
import { autoLockSecSetting } from '@/store/schema/settings';
import { Card, ICON_ROW_INSET, Row, Section, showToast, SwitchRow, useDialogs } from '@/ui';

import { MIN_PASSWORD_LENGTH } from './password-rules';
import { PasswordSheet, type PasswordSheetOptions } from './password-sheet';
import { useBiometrics } from './use-biometrics';
import { useVault, useVaultState } from './vault-context';

const AUTO_LOCK_OPTIONS = [
  { delaySec: 0, label: 'Immediately', shortLabel: 'At once' },
  { delaySec: 60, label: 'After 1 minute', shortLabel: '1 min' },
  { delaySec: 300, label: 'After 5 minutes', shortLabel: '5 min' },
  { delaySec: 900, label: 'After 15 minutes', shortLabel: '15 min' },
  { delaySec: 3600, label: 'After 1 hour', shortLabel: '1 hour' },
];

function AutoLockRow({ isDisabled }: { isDisabled: boolean }) {
  const dialogs = useDialogs();
  const [autoLockSec, setAutoLockSec] = useSetting(autoLockSecSetting);

  function showOptions() {
    dialogs.showActionMenu({
      title: 'Lock after leaving the app',
      actions: AUTO_LOCK_OPTIONS.map(({ delaySec, label }) => ({
        label,
        isChecked: delaySec === autoLockSec,
        onPress: () => setAutoLockSec(delaySec),
      })),
    });
  }

  return (
    <Row
      icon={Timer}
      title="Auto-lock"
      value={AUTO_LOCK_OPTIONS.find(({ delaySec }) => delaySec === autoLockSec)?.shortLabel}
      hasChevron
      isDisabled={isDisabled}
      onPress={showOptions}
    />
  );
}

/** The Settings section for the master password, auto-lock and biometric unlock. */
export function MasterPasswordSection() {
  const vault = useVault();
  const dialogs = useDialogs();
  const biometrics = useBiometrics();
  const { hasPassword, hasBiometricKey } = useVaultState();

  function showPasswordSheet(successTitle: string, options: PasswordSheetOptions) {
    void dialogs
      .showSheet<true>({ label: options.title }, (close) => (
        <PasswordSheet {...options} onClose={close} />
      ))
      .then((isDone) => isDone && showToast({ tone: 'success', title: successTitle }));
  }

  const setPassword = () =>
    showPasswordSheet('Master password set', {
      title: 'Set a master password',
      message: `Use at least ${MIN_PASSWORD_LENGTH} characters. If you forget it, your saved logins can't be recovered.`,
      needsCurrentPassword: false,
      needsNewPassword: true,
      confirmLabel: 'Set password',
      submit: (_currentPassword, newPassword) => vault.setPassword(newPassword).then(() => true),
    });

  const changePassword = () =>
    showPasswordSheet('Master password changed', {
      title: 'Change the master password',
      message: 'Your saved logins are kept.',
      needsCurrentPassword: true,
      needsNewPassword: true,
      confirmLabel: 'Change password',
      submit: (currentPassword, newPassword) => vault.changePassword(currentPassword, newPassword),
    });

  const removePassword = () =>
    showPasswordSheet('Master password removed', {
      title: 'Remove the master password?',
      message: 'Your logins stay encrypted, but anyone who can unlock this device can use them.',
      needsCurrentPassword: true,
      needsNewPassword: false,
      confirmLabel: 'Remove password',
      confirmVariant: 'danger',
      submit: (currentPassword) => vault.removePassword(currentPassword),
    });

  const enableBiometrics = (name: string) =>
    showPasswordSheet(`You can now unlock with ${name}`, {
      title: `Unlock with ${name}`,
      message: 'Enter your master password to turn this on.',
      needsCurrentPassword: true,
      needsNewPassword: false,
      confirmLabel: 'Turn on',
      submit: (currentPassword) => vault.enableBiometrics(currentPassword),
    });

  function disableBiometrics() {
    vault.disableBiometrics().catch(() => {
      showToast({ tone: 'error', title: "Couldn't turn this off", message: 'Try again.' });
    });
  }

  if (!hasPassword) {
    return (
      <Section title="Security" footer="A master password locks the app and your saved logins.">
        <Card separatorInset={ICON_ROW_INSET}>
          <Row icon={KeyRound} title="Set master password" hasChevron onPress={setPassword} />
          <AutoLockRow isDisabled />
        </Card>
      </Section>
    );
  }
  return (
    <Section title="Security">
      <Card separatorInset={ICON_ROW_INSET}>
        <Row icon={KeyRound} title="Change master password" hasChevron onPress={changePassword} />
        <AutoLockRow isDisabled={false} />
        {biometrics && (
          <SwitchRow
            icon={biometrics.icon}
            title={`Unlock with ${biometrics.name}`}
            isOn={hasBiometricKey}
            onChange={(isOn) => (isOn ? enableBiometrics(biometrics.name) : disableBiometrics())}
          />
        )}
        <Row icon={Lock} title="Lock now" onPress={() => vault.lock({ isManual: true })} />
        <Row
          icon={LockOpen}
          title="Remove master password"
          isDestructive
          onPress={removePassword}
        />
      </Card>
    </Section>
  );
}
