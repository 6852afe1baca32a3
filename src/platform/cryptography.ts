import type * as NodeCrypto from 'node:crypto';

import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

import type { Cryptography } from './security';

/** The part of Node's `crypto` API that is used here. react-native-quick-crypto implements it. */
export type CryptoModule = Pick<
  typeof NodeCrypto,
  'createCipheriv' | 'createDecipheriv' | 'randomBytes' | 'scrypt' | 'timingSafeEqual'
>;

const CIPHER = 'aes-256-gcm';
const KEY_LENGTH = 32;
const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;
const SALT_LENGTH = 16;
/** 32 MiB for each derivation. Changing N, r or p invalidates every stored hash and wrapped key. */
const SCRYPT_OPTIONS = { N: 2 ** 15, r: 8, p: 3, maxmem: 64 * 1024 * 1024 };

function concatenateBytes(...parts: Uint8Array[]): Uint8Array {
  return Uint8Array.from(parts.flatMap((part) => [...part]));
}

export function createCryptography(loadCrypto: () => Promise<CryptoModule>): Cryptography {
  async function getRandomBytes(byteCount: number) {
    return Uint8Array.from((await loadCrypto()).randomBytes(byteCount));
  }

  async function deriveKey(password: string, salt: Uint8Array) {
    const crypto = await loadCrypto();
    // Keyboards differ in whether they compose accented letters.
    const passwordBytes = new TextEncoder().encode(password.normalize('NFC'));
    return new Promise<Uint8Array>((resolve, reject) => {
      crypto.scrypt(passwordBytes, salt, KEY_LENGTH, SCRYPT_OPTIONS, (error, key) =>
        error ? reject(error) : resolve(Uint8Array.from(key)),
      );
    });
  }

  return {
    getRandomBytes,
    deriveKey,
    async hashPassword(password) {
      const salt = await getRandomBytes(SALT_LENGTH);
      return toBase64(concatenateBytes(salt, await deriveKey(password, salt)));
    },
    async verifyPassword(password, passwordHash) {
      const bytes = fromBase64(passwordHash);
      const actualHash = await deriveKey(password, bytes.slice(0, SALT_LENGTH));
      return (await loadCrypto()).timingSafeEqual(actualHash, bytes.slice(SALT_LENGTH));
    },
    async encryptBytes(key, plaintext) {
      const nonce = await getRandomBytes(NONCE_LENGTH);
      const cipher = (await loadCrypto()).createCipheriv(CIPHER, key, nonce);
      const body = concatenateBytes(cipher.update(plaintext), cipher.final());
      return toBase64(concatenateBytes(nonce, body, cipher.getAuthTag()));
    },
    async decryptBytes(key, ciphertext) {
      const bytes = fromBase64(ciphertext);
      const nonce = bytes.slice(0, NONCE_LENGTH);
      const decipher = (await loadCrypto()).createDecipheriv(CIPHER, key, nonce);
      decipher.setAuthTag(bytes.slice(-TAG_LENGTH));
      const body = bytes.slice(NONCE_LENGTH, -TAG_LENGTH);
      return concatenateBytes(decipher.update(body), decipher.final());
    },
  };
}
