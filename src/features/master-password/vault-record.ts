import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import * as v from 'valibot';

import type { Cryptography, SecureStorage } from '@/platform/security';

const RECORD_NAME = 'vault';
const DATA_KEY_LENGTH = 32;
const SALT_LENGTH = 16;

const protectionSchema = v.object({
  kind: v.literal('password'),
  /** Has its own salt, so it shares nothing with the key that wraps the data key. */
  passwordHash: v.string(),
  keySalt: v.string(),
  wrappedDataKey: v.string(),
  failedAttempts: v.number(),
  lockUntil: v.nullable(v.number()),
  hasBiometricKey: v.boolean(),
});

const recordSchema = v.object({
  version: v.literal(1),
  dataKeyId: v.string(),
  protection: v.variant('kind', [
    v.object({ kind: v.literal('none'), dataKey: v.string() }),
    protectionSchema,
  ]),
});

export type PasswordProtection = v.InferOutput<typeof protectionSchema>;
/** The whole state of the vault, so that every change to it is one atomic write. */
export type VaultRecord = v.InferOutput<typeof recordSchema>;

export async function readRecord(storage: SecureStorage): Promise<VaultRecord | null> {
  const text = await storage.getItem(RECORD_NAME);
  if (text === null) return null;
  const result = v.safeParse(recordSchema, JSON.parse(text));
  // Valibot's own error would quote the record, which can hold the data key.
  if (!result.success) throw new Error('The vault record does not match the version 1 format');
  return result.output;
}

export function writeRecord(storage: SecureStorage, record: VaultRecord): Promise<void> {
  return storage.setItem(RECORD_NAME, JSON.stringify(record));
}

export async function createRecord(cryptography: Cryptography): Promise<VaultRecord> {
  const dataKey = toBase64(await cryptography.getRandomBytes(DATA_KEY_LENGTH));
  const dataKeyId = toBase64(await cryptography.getRandomBytes(SALT_LENGTH));
  return { version: 1, dataKeyId, protection: { kind: 'none', dataKey } };
}

export async function wrapDataKey(
  cryptography: Cryptography,
  dataKey: Uint8Array,
  password: string,
): Promise<PasswordProtection> {
  const keySalt = await cryptography.getRandomBytes(SALT_LENGTH);
  const [passwordHash, wrappingKey] = await Promise.all([
    cryptography.hashPassword(password),
    cryptography.deriveKey(password, keySalt),
  ]);
  const wrappedDataKey = await cryptography.encryptBytes(wrappingKey, dataKey);
  wrappingKey.fill(0);
  return {
    kind: 'password',
    passwordHash,
    keySalt: toBase64(keySalt),
    wrappedDataKey,
    failedAttempts: 0,
    lockUntil: null,
    hasBiometricKey: false,
  };
}

/** Resolves with null when `password` is wrong. */
export async function unwrapDataKey(
  cryptography: Cryptography,
  protection: PasswordProtection,
  password: string,
): Promise<Uint8Array | null> {
  const [isCorrect, wrappingKey] = await Promise.all([
    cryptography.verifyPassword(password, protection.passwordHash),
    cryptography.deriveKey(password, fromBase64(protection.keySalt)),
  ]);
  if (!isCorrect) return null;
  const dataKey = await cryptography.decryptBytes(wrappingKey, protection.wrappedDataKey);
  wrappingKey.fill(0);
  return dataKey;
}
