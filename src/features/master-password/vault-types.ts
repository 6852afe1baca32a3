import type { KeyPair } from '@engine';

import type { Observable } from '@/platform/device-state';

export interface NamedKeyPair extends KeyPair {
  /** The name of the imported file, or a description of the key's origin. */
  name: string;
}

/** A server can require both. */
export interface Credential {
  password?: string;
  key?: NamedKeyPair;
}

export interface VaultState {
  isLocked: boolean;
  /** True when the user locked the vault, and so does not expect an unlock prompt at once. */
  isManualLock: boolean;
  hasPassword: boolean;
  hasBiometricKey: boolean;
  failedAttempts: number;
  /** Passwords are refused until this time. */
  lockUntil: number | null;
}

/** A method that takes the current password resolves with false when it is refused. */
export interface Vault {
  state: Observable<VaultState>;
  /** Resolves with undefined when none is stored. Rejects while locked. */
  getCredential(credentialRef: string): Promise<Credential | undefined>;
  /** Resolves with the `ciphertext` for a row of `credentialsTable`. Rejects while locked. */
  encryptCredential(credential: Credential): Promise<string>;
  /** Does nothing when no password is set. */
  lock(options?: { isManual: boolean }): void;
  unlockWithPassword(password: string): Promise<boolean>;
  /** Rejects without a match. Resolves with false when the keychain has invalidated the key. */
  unlockWithBiometrics(): Promise<boolean>;
  setPassword(newPassword: string): Promise<void>;
  changePassword(password: string, newPassword: string): Promise<boolean>;
  removePassword(password: string): Promise<boolean>;
  enableBiometrics(password: string): Promise<boolean>;
  disableBiometrics(): Promise<void>;
  /** Runs the reset listeners, then deletes the password and every credential. */
  reset(): Promise<void>;
  /** `listener` deletes cached data that can contain secrets. */
  subscribeToReset(listener: () => Promise<void>): () => void;
}
