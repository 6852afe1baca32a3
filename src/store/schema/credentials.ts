import { defineSetting, defineTable } from '../definitions';

export interface EncryptedCredential {
  /** A bookmark's `credentialRef`. */
  id: string;
  ciphertext: string;
}

export const credentialsTable = defineTable<EncryptedCredential>('credentials');

/** Identifies the data key that encrypted `credentialsTable`. Null until the first launch. */
export const dataKeyIdSetting = defineSetting<string | null>('dataKeyId', null);
