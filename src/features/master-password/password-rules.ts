import * as v from 'valibot';

export const MIN_PASSWORD_LENGTH = 6;
export const MAX_ATTEMPT_COUNT = 5;
export const LOCKOUT_MS = 30_000;

export const masterPasswordSchema = v.pipe(
  v.string(),
  v.check(
    (password) => [...password.normalize('NFC')].length >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  ),
);
