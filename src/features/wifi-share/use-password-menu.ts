import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockOpen from 'lucide-react-native/icons/lock-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { useErrorToast } from '@/features/connections';
import { copyText, useDialogs } from '@/ui';

import { getPasswordError, MIN_PASSWORD_LENGTH } from './share-password';
import { useShareController } from './wifi-share-provider';

export function usePasswordMenu(): () => void {
  const controller = useShareController();
  const dialogs = useDialogs();
  const showError = useErrorToast();

  async function choosePassword() {
    const text = await dialogs.promptText({
      title: 'Choose a password',
      message: `At least ${MIN_PASSWORD_LENGTH} characters. It crosses the Wi-Fi unencrypted, so don't use one that protects anything else.`,
      input: { label: 'Share password', isSecret: true },
      confirmLabel: 'Set password',
      validateText: getPasswordError,
    });
    if (text !== undefined) await controller.setCustomPassword(text);
  }

  async function confirmRemoval() {
    const isConfirmed = await dialogs.confirmAction({
      icon: LockOpen,
      iconColor: 'warning',
      title: 'Share without a password?',
      message: 'Anyone on this Wi-Fi will be able to open your Local Files while sharing is on.',
      confirmLabel: 'Turn off password',
      isDestructive: true,
    });
    if (isConfirmed) await controller.removePassword();
  }

  return () => {
    const { password } = controller.state.getState();
    dialogs.showActionMenu({
      title: 'Password',
      actions: [
        password?.kind === 'generated' && {
          label: 'Copy password',
          icon: Copy,
          onPress: () => void copyText(password.text, 'Password'),
        },
        {
          label: 'Generate a new password',
          icon: RefreshCw,
          onPress: () => void controller.generateNewPassword().catch(showError),
        },
        {
          label: 'Choose your own',
          icon: KeyRound,
          onPress: () => void choosePassword().catch(showError),
        },
        password?.kind !== 'none' && {
          label: 'Turn off password',
          icon: LockOpen,
          isDestructive: true,
          onPress: () => void confirmRemoval().catch(showError),
        },
      ],
    });
  };
}
