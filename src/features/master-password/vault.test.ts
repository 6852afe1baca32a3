import { fromBase64 } from '@exodus/bytes/base64.js';

import { credentialsTable } from '@/store/schema/credentials';

import { createMemoryPhone } from '../../../test/support/memory-phone';
import type { Vault } from './vault-types';

const CREDENTIAL = { password: 'p@ss #1% ü' };
const PASSWORD = 'sourdough';
const NEW_PASSWORD = 'pumpernickel';

async function createPhone({ hasPassword = true } = {}) {
  const phone = createMemoryPhone();
  const { store, vault, security } = await phone.launch();
  const ciphertext = await vault.encryptCredential(CREDENTIAL);
  store.setRow(credentialsTable, { id: 'site', ciphertext });
  await store.flushChanges();
  if (hasPassword) await vault.setPassword(PASSWORD);
  const relaunch = async () => (await phone.launch()).vault;
  return { phone, store, vault, security, relaunch };
}

async function failAttempts(vault: Vault, attemptCount: number) {
  for (let index = 0; index < attemptCount; index += 1) await vault.unlockWithPassword('wrong');
}

function setClock(time: number) {
  jest.spyOn(Date, 'now').mockReturnValue(time);
}

afterEach(() => jest.restoreAllMocks());

describe('credentials', () => {
  test('are readable after a relaunch without a master password', async () => {
    const { relaunch } = await createPhone({ hasPassword: false });
    expect(await (await relaunch()).getCredential('site')).toEqual(CREDENTIAL);
  });

  test('are unreadable at launch with a master password', async () => {
    const { relaunch } = await createPhone();
    await expect((await relaunch()).getCredential('site')).rejects.toThrow('locked');
  });

  test('are unreadable after locking', async () => {
    const { vault } = await createPhone();
    vault.lock();
    await expect(vault.getCredential('site')).rejects.toThrow('locked');
  });

  test('that are being encrypted when the vault locks stay readable', async () => {
    const { vault, store } = await createPhone();
    const encryption = vault.encryptCredential({ password: 'late' });
    vault.lock();
    store.setRow(credentialsTable, { id: 'late', ciphertext: await encryption });
    await vault.unlockWithPassword(PASSWORD);
    expect(await vault.getCredential('late')).toEqual({ password: 'late' });
  });

  test('that were altered count as missing', async () => {
    const { vault, store } = await createPhone();
    const { ciphertext } = store.getRow(credentialsTable, 'site');
    const firstCharacter = ciphertext.startsWith('A') ? 'B' : 'A';
    store.updateRow(credentialsTable, 'site', { ciphertext: firstCharacter + ciphertext.slice(1) });
    expect(await vault.getCredential('site')).toBeUndefined();
  });
});

describe('master password', () => {
  test('must have 6 characters', async () => {
    const { vault } = await createPhone({ hasPassword: false });
    await expect(vault.setPassword('12345')).rejects.toThrow('at least 6');
  });

  test('replaces the data key in the keychain', async () => {
    const { phone, vault } = await createPhone({ hasPassword: false });
    const { dataKey } = JSON.parse(phone.keychain.get('vault')).protection;
    await vault.setPassword(PASSWORD);
    expect(phone.keychain.get('vault')).not.toContain(dataKey);
  });

  test('has a hash that does not unwrap the data key', async () => {
    const { phone, security } = await createPhone();
    const { passwordHash, wrappedDataKey } = JSON.parse(phone.keychain.get('vault')).protection;
    const hashBytes = fromBase64(passwordHash).slice(-32);
    await expect(security.cryptography.decryptBytes(hashBytes, wrappedDataKey)).rejects.toThrow();
  });

  test('matches whether or not its accents are composed', async () => {
    const { vault, relaunch } = await createPhone({ hasPassword: false });
    await vault.setPassword('crème brûlée'.normalize('NFC'));
    expect(await (await relaunch()).unlockWithPassword('crème brûlée'.normalize('NFD'))).toBe(true);
  });

  test('is refused after it was changed', async () => {
    const { vault, relaunch } = await createPhone();
    await vault.changePassword(PASSWORD, NEW_PASSWORD);
    expect(await (await relaunch()).unlockWithPassword(PASSWORD)).toBe(false);
  });

  test('is not removed with a wrong password', async () => {
    const { vault, relaunch } = await createPhone();
    await vault.removePassword('wrong');
    expect((await relaunch()).state.getState().isLocked).toBe(true);
  });
});

describe.each([
  ['setting the password', false, (vault: Vault) => vault.setPassword(PASSWORD)],
  ['changing it', true, (vault: Vault) => vault.changePassword(PASSWORD, NEW_PASSWORD)],
  ['removing it', true, (vault: Vault) => vault.removePassword(PASSWORD)],
  ['enabling biometrics', true, (vault: Vault) => vault.enableBiometrics(PASSWORD)],
])('an interruption while %s', (_name, hasPassword, runOperation) => {
  test.each([0, 1, 2, 3, 4])('after %i writes loses no credential', async (writeCount) => {
    const { phone, vault, relaunch } = await createPhone({ hasPassword });
    phone.remainingWriteCount = writeCount;
    await runOperation(vault).catch(() => {});

    const relaunchedVault = await relaunch();
    for (const password of [PASSWORD, NEW_PASSWORD]) {
      if (relaunchedVault.state.getState().isLocked)
        await relaunchedVault.unlockWithPassword(password);
    }
    expect(await relaunchedVault.getCredential('site')).toEqual(CREDENTIAL);
  });
});

describe('lockout', () => {
  test('does not start before the fifth failure', async () => {
    const { vault } = await createPhone();
    await failAttempts(vault, 4);
    expect(await vault.unlockWithPassword(PASSWORD)).toBe(true);
  });

  test('counts failures across a relaunch', async () => {
    const { vault, relaunch } = await createPhone();
    await failAttempts(vault, 3);
    const relaunchedVault = await relaunch();
    await failAttempts(relaunchedVault, 2);
    expect(await relaunchedVault.unlockWithPassword(PASSWORD)).toBe(false);
  });

  test.each([
    [29_999, false],
    [30_000, true],
  ])('%i ms later, after a relaunch, acceptance is %s', async (elapsedMs, isAccepted) => {
    const { vault, relaunch } = await createPhone();
    setClock(1_000_000);
    await failAttempts(vault, 5);
    setClock(1_000_000 + elapsedMs);
    expect(await (await relaunch()).unlockWithPassword(PASSWORD)).toBe(isAccepted);
  });

  test('counts an attempt that the app was killed during', async () => {
    const { phone, vault, relaunch } = await createPhone();
    phone.remainingWriteCount = 1;
    await vault.unlockWithPassword(PASSWORD).catch(() => {});
    expect((await relaunch()).state.getState().failedAttempts).toBe(1);
  });

  test('applies to parallel attempts', async () => {
    const { vault } = await createPhone();
    const passwords = ['1', '2', '3', '4', '5', PASSWORD];
    const results = await Promise.all(passwords.map((text) => vault.unlockWithPassword(text)));
    expect(results).not.toContain(true);
  });

  test('lasts 30 s when the clock was set back', async () => {
    const { vault, relaunch } = await createPhone();
    setClock(9_000_000);
    await failAttempts(vault, 5);
    setClock(1_000_000);
    const relaunchedVault = await relaunch();
    setClock(1_030_000);
    expect(await relaunchedVault.unlockWithPassword(PASSWORD)).toBe(true);
  });
});

describe('biometrics', () => {
  async function createEnrolledPhone() {
    const context = await createPhone();
    await context.vault.enableBiometrics(PASSWORD);
    return context;
  }

  test('release the credentials, also after a password change', async () => {
    const { vault, relaunch } = await createEnrolledPhone();
    await vault.changePassword(PASSWORD, NEW_PASSWORD);
    const relaunchedVault = await relaunch();
    await relaunchedVault.unlockWithBiometrics();
    expect(await relaunchedVault.getCredential('site')).toEqual(CREDENTIAL);
  });

  test('that do not match leave the vault locked', async () => {
    const { phone, relaunch } = await createEnrolledPhone();
    phone.acceptsBiometrics = false;
    const vault = await relaunch();
    await vault.unlockWithBiometrics().catch(() => {});
    expect(vault.state.getState().isLocked).toBe(true);
  });

  test('switch off when the keychain has invalidated the key', async () => {
    const { phone, relaunch } = await createEnrolledPhone();
    phone.keychain.delete('biometric');
    const vault = await relaunch();
    await vault.unlockWithBiometrics();
    expect(vault.state.getState()).toMatchObject({ isLocked: true, hasBiometricKey: false });
  });

  test('leave no key in the keychain when switched off', async () => {
    const { phone, vault } = await createEnrolledPhone();
    await vault.disableBiometrics();
    expect([...phone.keychain.keys()]).toEqual(['vault']);
  });
});

describe('reset', () => {
  test.each([0, 1, 2, 3])('after %i writes exposes no credential', async (writeCount) => {
    const { phone, relaunch } = await createPhone();
    const vault = await relaunch();
    phone.remainingWriteCount = writeCount;
    await vault.reset().catch(() => {});

    const { store, vault: relaunchedVault } = await phone.launch();
    const credentialCount = store.getRows(credentialsTable).length;
    expect(credentialCount).toBe(relaunchedVault.state.getState().isLocked ? 1 : 0);
  });

  test('keeps the password when cached data cannot be deleted', async () => {
    const { vault, relaunch } = await createPhone();
    vault.subscribeToReset(() => Promise.reject(new Error('EIO: input/output error')));
    await vault.reset().catch(() => {});
    expect((await relaunch()).state.getState().isLocked).toBe(true);
  });
});

describe('launch', () => {
  test('after a reinstall clears the password that the keychain kept', async () => {
    const { phone, relaunch } = await createPhone();
    phone.database = undefined;
    expect((await relaunch()).state.getState().hasPassword).toBe(false);
  });

  test('from a backup without the keychain has no credentials', async () => {
    const { phone, relaunch } = await createPhone();
    phone.keychain.clear();
    expect(await (await relaunch()).getCredential('site')).toBeUndefined();
  });

  test('with a record of a later version changes nothing', async () => {
    const { phone, relaunch } = await createPhone();
    phone.keychain.set('vault', '{"version":2}');
    await expect(relaunch()).rejects.toThrow('version 1');
    expect(phone.keychain.get('vault')).toBe('{"version":2}');
  });
});
