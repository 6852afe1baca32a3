// Importing the timers keeps them real while a test fakes the global ones.
import { clearTimeout, setTimeout } from 'node:timers';

import { createSystemError, toSystemError } from './system-error';

/** Settles as `result` does, or rejects with ETIMEDOUT or, on `closeSignal`, with ECANCELED. */
export function waitForResult<Result>(
  result: Promise<Result>,
  timeoutMs: number,
  closeSignal?: AbortSignal,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let cancel = () => {};
  return new Promise<Result>((resolve, reject) => {
    result.then(resolve, (error) => reject(toSystemError(error)));
    cancel = () => reject(createClosedError());
    if (closeSignal?.aborted) cancel();
    closeSignal?.addEventListener('abort', cancel);
    if (timeoutMs > 0) {
      const timeOut = () =>
        reject(createSystemError('ETIMEDOUT', `no activity for ${timeoutMs} ms`));
      timer = setTimeout(timeOut, timeoutMs);
    }
  }).finally(() => {
    clearTimeout(timer);
    closeSignal?.removeEventListener('abort', cancel);
  });
}

export function createClosedError(): Error {
  return createSystemError('ECANCELED', 'close() was called');
}
