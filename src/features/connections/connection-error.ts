import { EngineError, type EngineErrorCode } from '@engine';

const ENGINE_CODES = {
  offline: 'network_unreachable',
  locked: 'cancelled',
  site_deleted: 'cancelled',
  login_cancelled: 'cancelled',
  identity_changed: 'identity_rejected',
} satisfies Record<string, EngineErrorCode>;

export type ConnectionErrorReason = keyof typeof ENGINE_CODES;

/** A failure that the app detects. Callers can handle it by `code`, like any engine error. */
export class ConnectionError extends EngineError {
  readonly reason: ConnectionErrorReason;

  constructor(reason: ConnectionErrorReason) {
    super(ENGINE_CODES[reason], `Cannot open the session: ${reason}`);
    this.reason = reason;
  }
}

export function hasErrorReason(error: unknown, reason: ConnectionErrorReason): boolean {
  return error instanceof ConnectionError && error.reason === reason;
}
