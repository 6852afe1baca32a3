import { EngineError, hasErrorCode, type KeyPair } from '@engine';
import { getStringAsync } from 'expo-clipboard';
import KeyRound from 'lucide-react-native/icons/key-round';

import type { NamedKeyPair } from '@/features/master-password';
import { usePlatform } from '@/platform';
import { useDialogs } from '@/ui';

import { describeError } from './describe-error';

/** Above the engine's own limit, so that the engine reports a larger file as not being a key. */
const MAX_READ_BYTE_COUNT = 512 * 1024;

/** Each function resolves with undefined when the user cancels, and rejects for an invalid key. */
interface KeyImport {
  importKeyFile: () => Promise<NamedKeyPair | undefined>;
  importClipboardKey: () => Promise<NamedKeyPair | undefined>;
}

export function useKeyImport(): KeyImport {
  const { engine, fileExchange, fileSystem, runSystemDialog } = usePlatform();
  const dialogs = useDialogs();

  async function importWithPassphrase(keyText: string): Promise<KeyPair | undefined> {
    let keyPair: KeyPair | undefined;
    const passphrase = await dialogs.promptText({
      icon: KeyRound,
      title: "Enter the key's passphrase",
      message: "It's needed once. The key is then stored encrypted with your other logins.",
      input: { label: 'Passphrase', isSecret: true },
      confirmLabel: 'Unlock key',
      async validateText(text) {
        try {
          keyPair = await engine.importPrivateKey(keyText, text);
          return undefined;
        } catch (error) {
          const { title, message } = describeError(error);
          return `${title}. ${message}`;
        }
      },
    });
    return passphrase === undefined ? undefined : keyPair;
  }

  async function importKeyText(keyText: string, name: string) {
    const keyPair = await engine.importPrivateKey(keyText).catch((error: unknown) => {
      if (hasErrorCode(error, 'passphrase_required')) return importWithPassphrase(keyText);
      throw error;
    });
    return keyPair && { ...keyPair, name };
  }

  return {
    async importKeyFile() {
      const [file] = await fileExchange.pickDocuments({ allowsMultiple: false });
      if (!file) return undefined;
      const bytes = await fileSystem
        .readRange(file.path, 0, MAX_READ_BYTE_COUNT)
        .finally(() => fileSystem.removePath(file.path));
      return importKeyText(new TextDecoder().decode(bytes), file.name);
    },
    async importClipboardKey() {
      // iOS asks for permission to paste.
      const keyText = await runSystemDialog(() => getStringAsync());
      if (keyText === '') throw new EngineError('key_invalid', 'The clipboard holds no text');
      return importKeyText(keyText, 'Pasted key');
    },
  };
}
