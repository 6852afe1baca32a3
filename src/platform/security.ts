export interface Cryptography {
  getRandomBytes(byteCount: number): Promise<Uint8Array>;
  /** Derives 32 bytes with scrypt, off the JavaScript thread. */
  deriveKey(password: string, salt: Uint8Array): Promise<Uint8Array>;
  /** Resolves with a scrypt hash that includes its random salt. */
  hashPassword(password: string): Promise<string>;
  verifyPassword(password: string, passwordHash: string): Promise<boolean>;
  /** AES-256-GCM. Resolves with the nonce, the ciphertext and the tag, in base64. */
  encryptBytes(key: Uint8Array, plaintext: Uint8Array): Promise<string>;
  /** Rejects when `key` is wrong or `ciphertext` was altered. */
  decryptBytes(key: Uint8Array, ciphertext: string): Promise<Uint8Array>;
}

/** The keychain or keystore. Each write is atomic. Items never leave the device. */
export interface SecureStorage {
  getItem(name: string): Promise<string | null>;
  setItem(name: string, value: string): Promise<void>;
  deleteItem(name: string): Promise<void>;
}

export type BiometricMethod = 'face_id' | 'touch_id' | 'generic';

/** One secret that the keychain releases only after a biometric match. */
export interface BiometricStorage {
  /** Resolves with null when the device has no enrolled biometrics. */
  getMethod(): Promise<BiometricMethod | null>;
  /** Rejects without a match. Resolves with null after the enrolled biometrics have changed. */
  getSecret(): Promise<string | null>;
  setSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}

export interface Security {
  cryptography: Cryptography;
  secureStorage: SecureStorage;
  biometricStorage: BiometricStorage;
  /** While enabled, the app switcher shows none of the app's content. */
  setAppSwitcherPrivacy(isEnabled: boolean): Promise<void>;
}
