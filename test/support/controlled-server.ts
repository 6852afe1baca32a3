import { setTimeout as delay } from 'node:timers/promises';

import { DEMO_LOGIN } from '../../dev/demo/demo-sites';
import type { SftpOperation } from '../../dev/demo/sftp-file-system';
import { startSftpServer } from '../../dev/demo/sftp-server';
import type { TestEnvironment } from './test-environment';

type RequestFilter = (operation: SftpOperation) => boolean;
type Interceptor = (operation: SftpOperation) => void | Promise<void>;

/** Points the environment's first site at an SFTP server whose requests a test can hold or refuse. */
export async function startControlledServer(
  environment: Pick<TestEnvironment, 'sites' | 'website'>,
) {
  const interceptors = new Set<Interceptor>();
  /** The requests that the server has run. */
  const operations: SftpOperation[] = [];
  const server = await startSftpServer({
    ...DEMO_LOGIN,
    rootDirectory: environment.website.getPath('../../..'),
    port: 0,
    async interceptRequest(operation) {
      for (const intercept of interceptors) await intercept(operation);
      operations.push(operation);
      return operation.run();
    },
  });
  environment.sites[0].port = server.port;

  return {
    ...server,
    operations,
    countRequests: (name: string) =>
      operations.filter((operation) => operation.name === name).length,
    /** Leaves matching requests unanswered until `release` is called. */
    holdRequests(isMatch: RequestFilter) {
      let reportHeld = () => {};
      let resumeRequests = () => {};
      const firstHeld = new Promise<void>((resolve) => (reportHeld = resolve));
      const released = new Promise<void>((resolve) => (resumeRequests = resolve));
      const intercept: Interceptor = (operation) => {
        if (!isMatch(operation)) return;
        reportHeld();
        return released;
      };
      interceptors.add(intercept);
      return {
        waitUntilHeld: () => firstHeld,
        release() {
          interceptors.delete(intercept);
          resumeRequests();
        },
      };
    },
    delayRequests(isMatch: RequestFilter, delayMs: number) {
      interceptors.add((operation) => (isMatch(operation) ? delay(delayMs) : undefined));
    },
    /** Answers matching requests with "Permission denied" until the returned function is called. */
    refuseRequests(isMatch: RequestFilter) {
      const intercept: Interceptor = (operation) => {
        if (isMatch(operation)) throw Object.assign(new Error('Refused'), { code: 'EACCES' });
      };
      interceptors.add(intercept);
      return () => void interceptors.delete(intercept);
    },
  };
}

export type ControlledServer = Awaited<ReturnType<typeof startControlledServer>>;

/** Matches requests of one type, optionally for paths that end with `pathSuffix`. */
export function matchRequest(name: string, pathSuffix = ''): RequestFilter {
  return (operation) => operation.name === name && operation.path.endsWith(pathSuffix);
}

/** Matches the requests of one type that follow the first `skipCount`. */
export function matchRequestsAfter(name: string, skipCount: number): RequestFilter {
  let requestCount = 0;
  return (operation) => operation.name === name && ++requestCount > skipCount;
}
