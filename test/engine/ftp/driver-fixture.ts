import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import type { EngineDependencies, SessionOptions, SessionPrompts } from '@engine';
import { createFtpDriver } from '@engine/ftp/ftp-driver';
import type { Driver, DownloadRequest, UploadRequest } from '@engine/session/driver';
import { loadNameCodec } from '@engine/session/name-codec';
import { createSessionLog } from '@engine/session/session-log';

import { createTestDependencies } from '../../support/test-dependencies';
import { FILE_CONTENT, ScriptedServer, type ServerScript } from './scripted-server';

/** For tests that wait for a timeout. An attempt that has a fallback gets a quarter of it. */
export const SHORT_TIMEOUT_MS = 3000;

interface DriverOverrides extends Partial<SessionOptions> {
  timeoutMs?: number;
  signal?: AbortSignal;
  verifyIdentity?: SessionPrompts['verifyIdentity'];
  dependencies?: Partial<EngineDependencies>;
}

/** An FTP driver and a scripted server for each test. */
export class DriverFixture {
  server!: ScriptedServer;
  driver!: Driver;
  log = createSessionLog();
  directory!: string;

  /** Registers the hooks of the enclosing file. */
  constructor() {
    beforeEach(() => {
      this.directory = fs.mkdtempSync(path.join(os.tmpdir(), 'ftp-driver-'));
      this.log = createSessionLog();
    });
    afterEach(async () => {
      await this.driver?.close();
      this.server?.close();
      fs.rmSync(this.directory, { recursive: true });
    });
  }

  async startServer(script: ServerScript) {
    this.server = new ScriptedServer(script);
    await this.server.start();
  }

  async connect(script: ServerScript = {}, overrides: DriverOverrides = {}) {
    await this.startServer(script);
    const protocol = script.certificate ? 'ftps_explicit' : 'ftp';
    await this.openDriver({ protocol, port: this.server.port, ...overrides });
  }

  async openDriver(overrides: DriverOverrides) {
    const {
      timeoutMs = 20_000,
      signal,
      verifyIdentity,
      dependencies,
      ...optionOverrides
    } = overrides;
    const options: SessionOptions = {
      protocol: 'ftp',
      host: '127.0.0.1',
      port: 0,
      username: 'web',
      password: 'secret',
      passive: true,
      compression: false,
      encoding: 'utf-8',
      ...optionOverrides,
    };
    this.driver = await createFtpDriver({
      options,
      prompts: {
        verifyIdentity: verifyIdentity ?? (async () => true),
        answerChallenge: async () => [],
      },
      dependencies: { ...createTestDependencies(this.directory), ...dependencies },
      nameCodec: await loadNameCodec(options.encoding),
      log: this.log,
      timeoutMs,
      signal,
    });
  }

  listDirectory(isTreeWalk = false) {
    return this.driver.listDirectory({ path: '/', isTreeWalk });
  }

  async listNames(isTreeWalk = false) {
    return (await this.listDirectory(isTreeWalk)).entries.map((entry) => entry.name);
  }

  /** Resolves with the downloaded text. */
  async download(request: Partial<DownloadRequest> = {}) {
    const localPath = path.join(fs.mkdtempSync(`${this.directory}/download-`), 'file');
    const defaults = { remotePath: '/index.html', localPath, offset: 0, onProgress: () => {} };
    await this.driver.downloadFile({ ...defaults, ...request });
    return fs.readFileSync(localPath, 'utf8');
  }

  upload(request: Partial<UploadRequest> = {}) {
    const localPath = path.join(this.directory, 'upload');
    fs.writeFileSync(localPath, FILE_CONTENT);
    const defaults = { remotePath: '/index.html', localPath, offset: 0, onProgress: () => {} };
    return this.driver.uploadFile({
      ...defaults,
      size: FILE_CONTENT.length,
      isNewFile: true,
      ...request,
    });
  }

  getLogText() {
    return this.log
      .getLines()
      .map((line) => line.text)
      .join('\n');
  }
}
