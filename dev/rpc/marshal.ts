// Adapts values to capnweb, on both sides of the connection. It carries no AbortSignal, restores
// no error class, and disposes a callback as soon as the call that received it returns.
import { EngineError, type EngineErrorCode, type EngineErrorDetails } from '@engine';
import { RpcStub } from 'capnweb';

type Callable = (...parameters: unknown[]) => unknown;

interface SignalMessage {
  isAborted: boolean;
  waitForAbort: () => Promise<void>;
}

function mapChildren(value: unknown, mapValue: (child: unknown) => unknown): unknown {
  if (Array.isArray(value)) return value.map(mapValue);
  if (!value || Object.getPrototypeOf(value) !== Object.prototype) return value;
  return Object.fromEntries(Object.entries(value).map(([key, child]) => [key, mapValue(child)]));
}

function encodeSignal(signal: AbortSignal): SignalMessage {
  return {
    isAborted: signal.aborted,
    waitForAbort: () =>
      new Promise((resolve) => {
        if (signal.aborted) resolve();
        signal.addEventListener('abort', () => resolve());
      }),
  };
}

function decodeSignal({ isAborted, waitForAbort }: SignalMessage): AbortSignal {
  if (isAborted) return AbortSignal.abort();
  const controller = new AbortController();
  const abortSignal = () => controller.abort();
  waitForAbort().then(abortSignal, abortSignal);
  return controller.signal;
}

function decodeError(error: unknown): unknown {
  const fields = error as Error & EngineErrorDetails & { code: EngineErrorCode };
  const isEngineError = error instanceof Error && 'serverReply' in error;
  return isEngineError ? new EngineError(fields.code, fields.message, fields) : error;
}

export function encodeValue(value: unknown): unknown {
  if (value instanceof AbortSignal) return encodeSignal(value);
  if (typeof value !== 'function') return mapChildren(value, encodeValue);
  return async (...parameters: unknown[]) =>
    encodeValue(await (value as Callable)(...parameters.map(decodeValue)));
}

export function decodeValue(value: unknown): unknown {
  if (value instanceof RpcStub) {
    const callRemote = (value as unknown as { dup(): Callable }).dup();
    return (...parameters: unknown[]) => {
      const result = Promise.resolve(callRemote(...parameters.map(encodeValue))).then(
        decodeValue,
        (error: unknown) => Promise.reject(decodeError(error) as Error),
      );
      // Callers ignore the result of a notification, which rejects once the page has closed.
      result.catch(() => {});
      return result;
    };
  }
  const decoded = mapChildren(value, decodeValue);
  const isSignal = typeof decoded === 'object' && decoded !== null && 'waitForAbort' in decoded;
  return isSignal ? decodeSignal(decoded as SignalMessage) : decoded;
}
