import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { joinPath, type RemoteSession, type SessionOptions, type SessionPrompts } from '@engine';
import { createProtocolEngine } from '@engine/create-protocol-engine';

import { createTestDependencies } from '../support/test-dependencies';

export interface ConformanceServer {
  sessionOptions: SessionOptions;
  /** The served directory on disk. */
  rootDirectory: string;
  /** The path of `rootDirectory` as a client sees it. */
  remoteRoot: string;
  /** Gives the files that a test created to the server's account. */
  transferOwnership?(): void;
  stop(): Promise<void>;
}

export const ACCEPTING_PROMPTS: SessionPrompts = {
  verifyIdentity: async () => true,
  answerChallenge: async () => [],
};

/** File contents by relative path. A path that ends with `/` is a directory. */
export type Tree = Record<string, string | Buffer>;

export function writeTree(directory: string, tree: Tree) {
  for (const [name, content] of Object.entries(tree)) {
    const filePath = `${directory}/${name}`;
    fs.mkdirSync(name.endsWith('/') ? filePath : path.dirname(filePath), { recursive: true });
    if (!name.endsWith('/')) fs.writeFileSync(filePath, content);
  }
}

/** Returns every file and empty directory below `directory`, in the format of `writeTree`. */
export function readTree(directory: string, prefix = ''): Tree {
  const entries = fs.readdirSync(`${directory}/${prefix}`, { withFileTypes: true });
  if (entries.length === 0 && prefix !== '') return { [prefix]: '' };
  const subtrees = entries.map((entry) =>
    entry.isDirectory()
      ? readTree(directory, `${prefix}${entry.name}/`)
      : { [prefix + entry.name]: fs.readFileSync(`${directory}/${prefix}${entry.name}`, 'utf8') },
  );
  return Object.assign({}, ...subtrees);
}

/** One server and one session, with an empty remote and local directory for each test. */
export class SiteFixture {
  server!: ConformanceServer;
  session!: RemoteSession;
  /** The test's remote directory, on the server's disk. */
  serverDirectory!: string;
  localDirectory!: string;

  private scratchDirectory!: string;
  private sessions: RemoteSession[] = [];

  /** Registers the hooks of the enclosing `describe` block. */
  constructor(startServer: () => Promise<ConformanceServer>) {
    beforeAll(async () => {
      this.scratchDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'conformance-'));
      this.server = await startServer();
      this.session = await this.openSession();
    });
    beforeEach(() => {
      this.localDirectory = fs.mkdtempSync(`${this.scratchDirectory}/local-`);
      this.serverDirectory = fs.mkdtempSync(`${this.server.rootDirectory}/site-`);
      fs.chmodSync(this.serverDirectory, 0o755);
      this.server.transferOwnership?.();
    });
    afterEach(() => Promise.all(this.sessions.splice(1).map((session) => session.close())));
    afterAll(async () => {
      await this.session?.close();
      await this.server?.stop();
      fs.rmSync(this.scratchDirectory, { recursive: true });
    });
  }

  /** The session is closed after the test. */
  async openSession(options: Partial<SessionOptions> = {}, prompts = ACCEPTING_PROMPTS) {
    const stateDirectory = fs.mkdtempSync(`${this.scratchDirectory}/state-`);
    const engine = createProtocolEngine(createTestDependencies(stateDirectory));
    const session = await engine.openSession(
      { ...this.server.sessionOptions, ...options },
      prompts,
    );
    this.sessions.push(session);
    return session;
  }

  getRemotePath(name = '') {
    return joinPath(joinPath(this.server.remoteRoot, path.basename(this.serverDirectory)), name);
  }

  getServerPath(name: string) {
    return `${this.serverDirectory}/${name}`;
  }

  getLocalPath(name: string) {
    return `${this.localDirectory}/${name}`;
  }

  writeServerTree(tree: Tree) {
    writeTree(this.serverDirectory, tree);
    this.server.transferOwnership?.();
  }

  readServerTree() {
    return readTree(this.serverDirectory);
  }

  createServerLink(name: string, target: string) {
    fs.symlinkSync(target, this.getServerPath(name));
    this.server.transferOwnership?.();
  }

  getServerMode(name: string) {
    return (fs.statSync(this.getServerPath(name)).mode & 0o7777).toString(8);
  }

  async uploadContent(name: string, content: string | Buffer, session = this.session) {
    fs.writeFileSync(this.getLocalPath('upload'), content);
    await session.uploadFile(this.getLocalPath('upload'), this.getRemotePath(name));
  }

  async downloadContent(name: string, session = this.session) {
    await session.downloadFile(this.getRemotePath(name), this.getLocalPath('download'));
    return fs.readFileSync(this.getLocalPath('download'));
  }

  async listNames(name = '', session = this.session) {
    const { entries } = await session.listDirectory(this.getRemotePath(name));
    return entries.map((entry) => entry.name).sort();
  }
}
