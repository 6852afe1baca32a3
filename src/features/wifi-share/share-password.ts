import type { ShareAccess } from '@engine';

import type { Cryptography } from '@/platform/security';

export type SharePassword =
  { kind: 'generated'; text: string } | { kind: 'custom'; hash: string } | { kind: 'none' };

export type PasswordCryptography = Pick<
  Cryptography,
  'getRandomBytes' | 'hashPassword' | 'verifyPassword'
>;

export const MIN_PASSWORD_LENGTH = 6;
const MAX_PASSWORD_LENGTH = 128;
/** Leaves out 0, 1, l and o, which are misread. Its 32 characters divide a byte without bias. */
const ALPHABET = '23456789abcdefghijkmnpqrstuvwxyz';

/** Returns 40 random bits in the form `k7m4-x9qp`. */
export async function generatePassword(cryptography: PasswordCryptography): Promise<SharePassword> {
  const bytes = await cryptography.getRandomBytes(8);
  const characters = Array.from(bytes, (byte) => ALPHABET[byte % ALPHABET.length]).join('');
  return { kind: 'generated', text: `${characters.slice(0, 4)}-${characters.slice(4)}` };
}

export function getPasswordError(text: string): string | undefined {
  if (text.length < MIN_PASSWORD_LENGTH) return `Use at least ${MIN_PASSWORD_LENGTH} characters.`;
  if (text.length > MAX_PASSWORD_LENGTH) return `Use at most ${MAX_PASSWORD_LENGTH} characters.`;
  return undefined;
}

export function createPasswordVerifier(
  password: SharePassword,
  cryptography: PasswordCryptography,
): ShareAccess['verifyPassword'] {
  switch (password.kind) {
    case 'generated':
      return (text) => Promise.resolve(text === password.text);
    case 'custom':
      return (text) => cryptography.verifyPassword(text, password.hash);
    case 'none':
      return undefined;
  }
}
