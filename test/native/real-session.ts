import fs from 'node:fs';
import os from 'node:os';

import type { SessionOptions, SessionPrompts } from '@engine';
import { createProtocolEngine } from '@engine/create-protocol-engine';

import { createTestDependencies } from '../support/test-dependencies';
import type { RealServer } from './servers';

const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanUp of cleanups.splice(0).reverse()) await cleanUp();
});

/** Takes a starting server, which is stopped after the test. */
export async function prepareRealSite(startingServer: Promise<RealServer>) {
  const server = await startingServer;
  cleanups.push(() => server.stop());
  const directory = fs.mkdtempSync(`${os.tmpdir()}/real-session-`);
  cleanups.push(() => fs.rmSync(directory, { recursive: true }));
  const engine = createProtocolEngine(createTestDependencies(`${directory}/state`));

  async function openSession(options?: Partial<SessionOptions>, prompts?: Partial<SessionPrompts>) {
    const session = await engine.openSession(
      { ...server.sessionOptions, ...options },
      { verifyIdentity: async () => true, answerChallenge: async () => [], ...prompts },
    );
    cleanups.push(() => session.close());
    return session;
  }

  return { server, directory, openSession };
}
