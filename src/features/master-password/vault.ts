import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import pLimit from 'p-limit';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import type { Security } from '@/platform/security';
import type { AppStore } from '@/store';
import { credentialsTable, dataKeyIdSetting } from '@/store/schema/credentials';

import {
  LOCKOUT_MS,
  masterPasswordSchema,
  MAX_ATTEMPT_COUNT,
  MIN_PASSWORD_LENGTH,
} from './password-rules';
import {
  createRecord,
  readRecord,
  unwrapDataKey,
  wrapDataKey,
  writeRecord,
  type PasswordProtection,
  type VaultRecord,
} from './vault-record';
import type { Credential, Vault, VaultState } from './vault-types';

interface VaultDependencies {
  store: AppStore;
  security: Security;
}

/** Replaces the data key, and deletes the credentials that only the old key could decrypt. */
async function replaceRecord({ store, security }: VaultDependencies): Promise<VaultRecord> {
  const record = await createRecord(security.cryptography);
  await writeRecord(security.secureStorage, record);
  store.runTransaction(() => {
    store.getRows(credentialsTable).forEach(({ id }) => store.deleteRow(credentialsTable, id));
    store.setSetting(dataKeyIdSetting, record.dataKeyId);
  });
  await store.flushChanges();
  return record;
}

/**
 * The record and the store disagree after a reinstall on iOS, which keeps the keychain, after
 * restoring a backup, which omits it, and after an interrupted reset.
 */
async function loadRecord(dependencies: VaultDependencies): Promise<VaultRecord> {
  const dataKeyId = dependencies.store.getSetting(dataKeyIdSetting);
  const record = dataKeyId === null ? null : await readRecord(dependencies.security.secureStorage);
  return record?.dataKeyId === dataKeyId ? record : replaceRecord(dependencies);
}

function getUnprotectedKey({ protection }: VaultRecord): Uint8Array | null {
  return protection.kind === 'none' ? fromBase64(protection.dataKey) : null;
}

export async function openVault(dependencies: VaultDependencies): Promise<Vault> {
  const { store, security } = dependencies;
  const { cryptography, secureStorage, biometricStorage } = security;
  const resetListeners = new Set<() => Promise<void>>();
  /** Serializes the operations that write the record. */
  const runExclusively = pLimit(1);
  let record = await loadRecord(dependencies);
  let dataKey = getUnprotectedKey(record);
  let isManualLock = false;

  function getState(): VaultState {
    const protection = record.protection.kind === 'password' ? record.protection : null;
    const lockUntil = protection?.lockUntil ?? null;
    return {
      isLocked: dataKey === null,
      isManualLock,
      hasPassword: protection !== null,
      hasBiometricKey: protection?.hasBiometricKey ?? false,
      failedAttempts: protection?.failedAttempts ?? 0,
      // Setting the clock back must not extend the lockout.
      lockUntil: lockUntil === null ? null : Math.min(lockUntil, Date.now() + LOCKOUT_MS),
    };
  }

  const state = createStore(getState);

  /** Returns a copy, because `lock` zeroes the original while operations may still be running. */
  function copyDataKey(): Uint8Array {
    if (!dataKey) throw new Error('The vault is locked');
    return dataKey.slice();
  }

  function getProtection(): PasswordProtection {
    if (record.protection.kind === 'none') throw new Error('The vault has no password');
    return record.protection;
  }

  async function saveProtection(protection: VaultRecord['protection']) {
    await writeRecord(secureStorage, { ...record, protection });
    record = { ...record, protection };
  }

  /** Runs `operation` after the earlier ones, and publishes the state that it leaves. */
  function runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    return runExclusively(() => operation().finally(() => state.setState(getState())));
  }

  /** Runs `onAccepted` with the data key if `password` is correct and no lockout is in effect. */
  function runWithPassword(
    password: string,
    onAccepted: (key: Uint8Array) => Promise<void> | void,
  ): Promise<boolean> {
    return runOperation(async () => {
      if (Date.now() < (state.getState().lockUntil ?? 0)) return false;
      // The attempt is counted before the check, so that killing the app cannot skip the count.
      const failedAttempts = getProtection().failedAttempts + 1;
      const lockUntil = failedAttempts >= MAX_ATTEMPT_COUNT ? Date.now() + LOCKOUT_MS : null;
      await saveProtection({ ...getProtection(), failedAttempts, lockUntil });
      const key = await unwrapDataKey(cryptography, getProtection(), password);
      if (!key) return false;
      await saveProtection({ ...getProtection(), failedAttempts: 0, lockUntil: null });
      await onAccepted(key);
      return true;
    });
  }

  async function protectDataKey(key: Uint8Array, newPassword: string) {
    if (!v.is(masterPasswordSchema, newPassword)) {
      throw new Error(`newPassword must have at least ${MIN_PASSWORD_LENGTH} characters`);
    }
    const protection = await wrapDataKey(cryptography, key, newPassword);
    await saveProtection({ ...protection, hasBiometricKey: getState().hasBiometricKey });
  }

  return {
    state,
    async getCredential(credentialRef) {
      const key = copyDataKey();
      const row = store.getRow(credentialsTable, credentialRef);
      if (!row) return undefined;
      // A damaged credential counts as missing, so that the site asks for its login.
      const plaintext = await cryptography.decryptBytes(key, row.ciphertext).catch(() => null);
      if (!plaintext) return undefined;
      return JSON.parse(new TextDecoder().decode(plaintext)) as Credential;
    },
    async encryptCredential(credential) {
      const plaintext = new TextEncoder().encode(JSON.stringify(credential));
      return await cryptography.encryptBytes(copyDataKey(), plaintext);
    },
    lock(options) {
      if (record.protection.kind === 'none' || !dataKey) return;
      dataKey.fill(0);
      dataKey = null;
      isManualLock = options?.isManual ?? false;
      state.setState(getState());
    },
    unlockWithPassword: (password) =>
      runWithPassword(password, (key) => {
        dataKey = key;
      }),
    unlockWithBiometrics: () =>
      runOperation(async () => {
        const secret = getProtection().hasBiometricKey ? await biometricStorage.getSecret() : null;
        if (secret === null) {
          await saveProtection({ ...getProtection(), hasBiometricKey: false });
          return false;
        }
        await saveProtection({ ...getProtection(), failedAttempts: 0, lockUntil: null });
        dataKey = fromBase64(secret);
        return true;
      }),
    setPassword: (newPassword) =>
      runOperation(async () => {
        const key = getUnprotectedKey(record);
        if (!key) throw new Error('The vault already has a password');
        await protectDataKey(key, newPassword);
      }),
    changePassword: (password, newPassword) =>
      runWithPassword(password, (key) => protectDataKey(key, newPassword)),
    removePassword: (password) =>
      runWithPassword(password, async (key) => {
        await biometricStorage.deleteSecret();
        await saveProtection({ kind: 'none', dataKey: toBase64(key) });
        dataKey = key;
      }),
    enableBiometrics: (password) =>
      runWithPassword(password, async (key) => {
        await biometricStorage.setSecret(toBase64(key));
        await saveProtection({ ...getProtection(), hasBiometricKey: true });
      }),
    disableBiometrics: () =>
      runOperation(async () => {
        await biometricStorage.deleteSecret();
        await saveProtection({ ...getProtection(), hasBiometricKey: false });
      }),
    reset: () =>
      runOperation(async () => {
        // The password goes last, so that an interruption leaves no cached secret unprotected.
        await Promise.all([...resetListeners].map((listener) => listener()));
        await biometricStorage.deleteSecret();
        record = await replaceRecord(dependencies);
        dataKey = getUnprotectedKey(record);
      }),
    subscribeToReset(listener) {
      resetListeners.add(listener);
      return () => resetListeners.delete(listener);
    },
  };
}
