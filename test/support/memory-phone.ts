import crypto from 'node:crypto';
import { openVault } from '@/features/master-password/vault';
import { createCryptography, type CryptoModule } from '@/platform/cryptography';
import type { Security } from '@/platform/security';
import { openStore } from '@/store';

/** Real scrypt at a low cost, because these tests derive hundreds of keys. */
const quickCrypto = {
  ...crypto,
  scrypt: (password, salt, length, _options, callback) =>
    crypto.scrypt(password, salt, length, { N: 16 }, callback),
} as CryptoModule;

/** A phone's database and keychain in memory, for logic tests that relaunch or interrupt the app. */
export function createMemoryPhone() {
  const phone = {
    database: undefined as string | undefined,
    keychain: new Map<string, string>(),
    acceptsBiometrics: true,
    /** Once this reaches zero every write fails, as if the process had been killed. */
    remainingWriteCount: Infinity,
    launch: launchApp,
  };

  async function writeOrFail(write: () => unknown) {
    if (phone.remainingWriteCount <= 0) throw new Error('The process was killed');
    phone.remainingWriteCount -= 1;
    write();
  }

  const secureStorage: Security['secureStorage'] = {
    getItem: async (name) => phone.keychain.get(name) ?? null,
    setItem: (name, value) => writeOrFail(() => phone.keychain.set(name, value)),
    deleteItem: (name) => writeOrFail(() => phone.keychain.delete(name)),
  };

  const security: Security = {
    cryptography: createCryptography(async () => quickCrypto),
    secureStorage,
    biometricStorage: {
      getMethod: async () => 'face_id',
      async getSecret() {
        if (!phone.acceptsBiometrics) throw new Error('No biometric match');
        return secureStorage.getItem('biometric');
      },
      setSecret: (secret) => secureStorage.setItem('biometric', secret),
      deleteSecret: () => secureStorage.deleteItem('biometric'),
    },
    setAppSwitcherPrivacy: async () => {},
  };

  async function launchApp() {
    phone.remainingWriteCount = Infinity;
    const store = await openStore(
      async () => ({
        loadJson: async () => phone.database || undefined,
        saveJson: (json) => writeOrFail(() => (phone.database = json)),
      }),
      () => {},
    );
    return { store, security, vault: await openVault({ store, security }) };
  }

  return phone;
}
