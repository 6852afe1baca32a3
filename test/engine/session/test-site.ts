import fs from 'node:fs';
import os from 'node:os';
import { dirname, join } from 'node:path';

import type {
  EngineDependencies,
  OpenSessionOptions,
  SessionOptions,
  SessionPrompts,
} from '@engine';
import { createProtocolEngine } from '@engine/create-protocol-engine';

import { createTestDependencies } from '../../support/test-dependencies';
import { FaultyNetwork } from './faulty-network';
import { CREDENTIALS, startScriptedServer, type ServerScript } from './scripted-server';

export const PROTOCOLS = ['sftp', 'ftp'] as const;

export type TestProtocol = (typeof PROTOCOLS)[number];
export type TestSite = Awaited<ReturnType<typeof startSite>>;

interface LaunchOptions extends OpenSessionOptions {
  options?: Partial<SessionOptions>;
  prompts?: Partial<SessionPrompts>;
  dependencies?: Partial<EngineDependencies>;
}

const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanUp of cleanups.splice(0).reverse()) await cleanUp();
});

export class TestDirectory {
  constructor(readonly path: string) {
    fs.mkdirSync(path);
  }

  getPath(name: string) {
    return join(this.path, name);
  }

  /** Returns the file's path. */
  writeFile(name: string, content: string | Uint8Array, mode = 0o644) {
    const path = this.getPath(name);
    fs.mkdirSync(dirname(path), { recursive: true });
    fs.writeFileSync(path, content);
    fs.chmodSync(path, mode);
    return path;
  }

  /** Returns null for a missing file. */
  readFile(name: string) {
    return fs.existsSync(this.getPath(name)) ? fs.readFileSync(this.getPath(name), 'utf8') : null;
  }

  getMode(name: string) {
    return (fs.statSync(this.getPath(name)).mode & 0o7777).toString(8);
  }

  /** Returns the sorted relative paths of all files and links. */
  listFiles(name = ''): string[] {
    return fs
      .readdirSync(this.getPath(name), { withFileTypes: true })
      .flatMap((entry) => {
        const path = join(name, entry.name);
        return entry.isDirectory() ? this.listFiles(path) : [path];
      })
      .sort();
  }

  readTree(name: string) {
    const paths = this.listFiles(name);
    return Object.fromEntries(paths.map((path) => [path.slice(name.length), this.readFile(path)]));
  }
}

/** Returns `byteCount` characters in which no block repeats, so that a wrong offset shows. */
export function createContent(label: string, byteCount: number) {
  const lineCount = Math.ceil(byteCount / 32);
  const lines = Array.from({ length: lineCount }, (_, index) => `${label}${index}`.padEnd(32, '.'));
  return lines.join('').slice(0, byteCount);
}

/** Starts a server and a device's directories, which are removed after the test. */
export async function startSite(protocol: TestProtocol, script: ServerScript = {}) {
  const directory = fs.mkdtempSync(join(os.tmpdir(), 'session-test-'));
  cleanups.push(() => fs.rmSync(directory, { recursive: true, force: true, maxRetries: 3 }));
  const [remote, local, state] = ['remote', 'local', 'state'].map(
    (name) => new TestDirectory(join(directory, name)),
  );
  let server = await startScriptedServer(protocol, remote.path, script);
  cleanups.push(() => server.close());

  /** Keeps the port. An SFTP server gets a new host key. */
  async function restartServer(changes: ServerScript = {}) {
    await server.close();
    server = await startScriptedServer(
      protocol,
      remote.path,
      { ...script, ...changes },
      server.port,
    );
  }

  /** Opens a session on a new engine, which shares only the state directory with earlier ones. */
  async function launchSession({
    options,
    prompts,
    dependencies,
    ...openOptions
  }: LaunchOptions = {}) {
    const testDependencies = { ...createTestDependencies(state.path), ...dependencies };
    const network = new FaultyNetwork(testDependencies.network);
    const engine = createProtocolEngine({ ...testDependencies, network });
    const address = { protocol, host: '127.0.0.1', port: server.port };
    const settings = { passive: true, compression: false, encoding: 'utf-8' };
    const session = await engine.openSession(
      { ...address, ...settings, ...CREDENTIALS, ...options },
      { verifyIdentity: async () => true, answerChallenge: async () => [], ...prompts },
      openOptions,
    );
    cleanups.push(() => session.close());
    return { session, network };
  }

  return { remote, local, state, launch: launchSession, restartServer };
}

/** Collects the resume state of a transfer, as the app's queue does. */
export function createResumeStore() {
  let resumeState: string | undefined;
  return {
    getOptions: () => ({ resumeState, onResumeState: (state: string) => (resumeState = state) }),
    getState: () => resumeState!,
  };
}
