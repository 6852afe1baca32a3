import { useEffect, useState } from 'react';

import { formatCount } from '@/ui';

import { LOCKOUT_MS, MAX_ATTEMPT_COUNT } from './password-rules';
import { useVaultState } from './vault-context';

const TICK_INTERVAL_MS = 250;

function getSecondsLeft(lockUntil: number | null, now: number): number {
  if (lockUntil === null) return 0;
  return Math.ceil(Math.min(Math.max(lockUntil - now, 0), LOCKOUT_MS) / 1000);
}

interface Lockout {
  isLockedOut: boolean;
  /** The countdown, or the number of tries left when `isRefused` is true. */
  message: string | undefined;
}

export function useLockout(isRefused: boolean): Lockout {
  const { lockUntil, failedAttempts } = useVaultState();
  const [now, setNow] = useState(() => Date.now());
  const secondsLeft = getSecondsLeft(lockUntil, now);
  const isLockedOut = secondsLeft > 0;

  useEffect(() => {
    if (!isLockedOut) return;
    const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isLockedOut]);

  if (isLockedOut)
    return { isLockedOut, message: `Too many tries. Try again in ${secondsLeft} s.` };
  const attemptsLeft = MAX_ATTEMPT_COUNT - failedAttempts;
  if (!isRefused || attemptsLeft <= 0) return { isLockedOut, message: undefined };
  const message = `Wrong password. ${formatCount(attemptsLeft, 'try', 'tries')} left.`;
  return { isLockedOut, message };
}
