import { EngineError, getBaseName, hasErrorCode, type Protocol } from '@engine';
import { getSystemErrorCode, toEngineError } from '@engine/native/system-error';

import { formatCount } from '@/ui';

import { ConnectionError } from './connection-error';
import { CONNECTION_ERROR_TEXTS, ENGINE_ERROR_TEXTS, UNKNOWN_ERROR_TEXT } from './error-texts';
import type { SiteFields } from './site-rules';

interface ErrorDescription {
  title: string;
  message: string;
  serverReply?: string;
}

function getErrorText(error: unknown) {
  if (error instanceof ConnectionError) return CONNECTION_ERROR_TEXTS[error.reason];
  return error instanceof EngineError ? ENGINE_ERROR_TEXTS[error.code] : UNKNOWN_ERROR_TEXT;
}

/** Turns any error into the user's words. With `site`, a refused login names the account. */
export function describeError(cause: unknown, site?: SiteFields): ErrorDescription {
  // The file system rejects with system errors, such as ENOSPC.
  const error = getSystemErrorCode(cause) ? toEngineError(cause) : cause;
  const [title, message] = getErrorText(error);
  if (!(error instanceof EngineError)) return { title, message };
  const { serverReply, failures = [] } = error;

  if (error.code === 'login_refused' && site?.username) {
    const secretName = site.authType === 'key' ? 'key' : 'password';
    const refusal = `The server didn't accept the username or ${secretName} for ${site.username}.`;
    return { title, message: refusal, serverReply };
  }
  if (error.code === 'partial_failure' && failures.length > 0) {
    const [firstFailure] = failures;
    const [reason] = ENGINE_ERROR_TEXTS[firstFailure.code];
    return {
      title: `${formatCount(failures.length, 'item')} failed`,
      message: `${getBaseName(firstFailure.path)}: ${reason}. ${message}`,
      serverReply: firstFailure.serverReply,
    };
  }
  return { title, message, serverReply };
}

/** Returns the protocol that `error` indicates the server expects. It is never plain FTP. */
export function getSuggestedProtocol(error: unknown, protocol: Protocol): Protocol | undefined {
  if (hasErrorCode(error, 'tls_required') && protocol === 'ftp') return 'ftps_explicit';
  if (!hasErrorCode(error, 'tls_mode_mismatch')) return undefined;
  return protocol === 'ftps_implicit' ? 'ftps_explicit' : 'ftps_implicit';
}
