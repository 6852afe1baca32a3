import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import type { Protocol } from '@engine';

import { startFtpServer } from '../../dev/demo/ftp-server';
import { startSftpServer } from '../../dev/demo/sftp-server';
import { describeConformance } from './conformance-suite';
import type { ConformanceServer } from './site-fixture';

const PROTOCOLS: Protocol[] = ['ftp', 'ftps_explicit', 'ftps_implicit', 'sftp'];

async function startServer(protocol: Protocol): Promise<ConformanceServer> {
  const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'demo-server-'));
  const account = { username: 'webmaster', password: 'p@ss #1%' };
  const config = { ...account, rootDirectory, port: 0 };
  const server =
    protocol === 'sftp'
      ? await startSftpServer(config)
      : await startFtpServer({ ...config, protocol });
  const settings = { passive: true, compression: false, encoding: 'utf-8' };
  return {
    sessionOptions: { protocol, host: '127.0.0.1', port: server.port, ...account, ...settings },
    rootDirectory,
    remoteRoot: '/',
    async stop() {
      await server.close();
      fs.rmSync(rootDirectory, { recursive: true });
    },
  };
}

for (const protocol of PROTOCOLS) {
  describeConformance({
    name: protocol,
    startServer: () => startServer(protocol),
    canUseLegacyNames: false,
  });
}
