import * as v from 'valibot';

export const READ_BIT = 4;
export const WRITE_BIT = 2;
export const EXECUTE_BIT = 1;

const modeSchema = v.pipe(
  v.string(),
  v.regex(/^[0-7]{3}$/, 'Enter three digits from 0 to 7, such as 644.'),
);

/** Returns the message for an invalid `mode`. */
export function validateMode(mode: string): string | undefined {
  return v.safeParse(modeSchema, mode).issues?.[0].message;
}

/** `digitIndex` is 0 for the owner, 1 for the group and 2 for everyone else. */
export function hasPermission(mode: string, digitIndex: number, bit: number): boolean {
  return (Number(mode[digitIndex]) & bit) !== 0;
}

export function togglePermission(mode: string, digitIndex: number, bit: number): string {
  return [...mode]
    .map((digit, index) => (index === digitIndex ? Number(digit) ^ bit : digit))
    .join('');
}

/** Replaces the last three digits of `currentMode`, as the server will. */
export function keepSpecialBits(currentMode: string | null, mode: string): string {
  return (currentMode ?? '').slice(0, -3) + mode;
}

function getVerbs(digit: number, isDirectory: boolean): string[] {
  const [canRead, canWrite, canExecute] = [READ_BIT, WRITE_BIT, EXECUTE_BIT].map(
    (bit) => (digit & bit) !== 0,
  );
  if (isDirectory) {
    // Without the execute bit, nothing inside a directory can be reached or changed.
    if (!canExecute) return canRead ? ['list'] : [];
    return [canRead ? 'open' : 'pass through', ...(canWrite ? ['change'] : [])];
  }
  const accessVerbs = canWrite ? [canRead ? 'edit' : 'overwrite'] : canRead ? ['read'] : [];
  return canExecute ? [...accessVerbs, 'run'] : accessVerbs;
}

/** Returns sentences such as "You can edit it. Everyone can read it." */
export function describeMode(mode: string, isDirectory: boolean): string {
  const [owner, group, others] = [...mode].map((digit) =>
    getVerbs(Number(digit), isDirectory).join(' and '),
  );
  const describeAccess = (subject: string, verbs: string) =>
    verbs === '' ? `${subject} can't use it.` : `${subject} can ${verbs} it.`;

  if (owner === group && group === others) {
    return owner === '' ? 'Nobody can use it.' : describeAccess('Everyone', owner);
  }
  if (group === '' && others === '') return describeAccess('Only you', owner);
  const sentences =
    group === others
      ? [describeAccess('You', owner), describeAccess('Everyone', others)]
      : [
          describeAccess('You', owner),
          describeAccess('The group', group),
          describeAccess('Others', others),
        ];
  return sentences.join(' ');
}
