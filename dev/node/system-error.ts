import {
  getSystemErrorCode,
  isSystemErrorCode,
  type SystemErrorCode,
} from '@engine/native/system-error';

export function createSystemError(code: SystemErrorCode, message: string): Error {
  return new Error(`${code}: ${message}`);
}

const NOT_TLS_CODES = ['ERR_SSL_WRONG_VERSION_NUMBER', 'ERR_SSL_PACKET_LENGTH_TOO_LONG'];

function translateCode(nodeCode: string): SystemErrorCode {
  if (isSystemErrorCode(nodeCode)) return nodeCode;
  if (NOT_TLS_CODES.includes(nodeCode)) return 'ENOTTLS';
  if (/^(ERR_SSL_|ERR_TLS_|EPROTO$)/.test(nodeCode)) return 'ETLS';
  if (nodeCode.startsWith('EAI_')) return 'ENOTFOUND';
  if (nodeCode.startsWith('Z_')) return 'EZLIB';
  if (nodeCode.startsWith('ERR_STREAM_')) return 'EPIPE';
  if (nodeCode.startsWith('ERR_')) return 'EINVAL';
  return 'EIO';
}

/** Gives one of Node's errors the message format of the native module. */
export function toSystemError(error: unknown): Error {
  if (getSystemErrorCode(error)) return error as Error;
  const { code = '', message } = error as NodeJS.ErrnoException;
  return createSystemError(translateCode(code), message);
}

export async function translateErrors<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw toSystemError(error);
  }
}
