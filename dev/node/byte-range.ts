import { createSystemError } from './system-error';

/** Copies the range, so that the caller may reuse `data` as soon as its call returns. */
export function copyByteRange(data: ArrayBuffer, offset: number, byteCount: number): Uint8Array {
  if (!(offset >= 0 && byteCount >= 0 && offset + byteCount <= data.byteLength)) {
    throw createSystemError(
      'EINVAL',
      `offset ${offset} and byteCount ${byteCount} exceed a buffer of ${data.byteLength} bytes`,
    );
  }
  return new Uint8Array(data, offset, byteCount).slice();
}
