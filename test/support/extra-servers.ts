import path from 'node:path';

import { DEMO_LOGIN, DEMO_START_PATH, type DemoSite } from '../../dev/demo/demo-sites';
import { startFtpServer, type FtpServerConfig } from '../../dev/demo/ftp-server';
import { startSftpServer, type SftpServerConfig } from '../../dev/demo/sftp-server';
import type { TestEnvironment } from './test-environment';

type ServerConfig = Partial<FtpServerConfig> | ({ protocol: 'sftp' } & Partial<SftpServerConfig>);

const runningServers = new Set<{ close(): Promise<void> }>();

/** Starts a specially configured server for the sample website, and describes its bookmark. */
export async function startExtraServer(
  environment: Pick<TestEnvironment, 'website'>,
  overrides: ServerConfig,
) {
  const rootDirectory = path.resolve(environment.website.getPath(''), '../../..');
  const config = { ...DEMO_LOGIN, protocol: 'ftp', rootDirectory, port: 0, ...overrides } as const;
  const server = await (config.protocol === 'sftp'
    ? startSftpServer(config)
    : startFtpServer(config));
  runningServers.add(server);
  const site: DemoSite = {
    name: 'Staging',
    groupName: 'Personal',
    protocol: config.protocol,
    port: server.port,
    username: config.username,
    password: config.password,
    startPath: DEMO_START_PATH,
    webRootUrl: null,
  };
  return {
    site,
    async close() {
      runningServers.delete(server);
      await server.close();
    },
  };
}

export async function closeExtraServers() {
  await Promise.all([...runningServers].map((server) => server.close()));
  runningServers.clear();
}
