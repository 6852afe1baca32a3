import type { Protocol } from '@engine';
import { cpSync, existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createStaticHandler, startHttpServer, type RunningServer } from '../http-server';
import { createCertificate, type Certificate } from './certificate';
import { DEMO_LOGIN, DEMO_SITE_NAMES, DEMO_START_PATH, type DemoSite } from './demo-sites';
import { startFtpServer } from './ftp-server';
import { createHostKey, startSftpServer } from './sftp-server';

interface DemoServerOptions {
  /** Holds the servers' files, certificate and host key. Filled on first use. */
  serverDirectory: string;
  protocols: Protocol[];
  /** A server without an entry listens on a free port. */
  ports?: Partial<Record<Protocol | 'website', number>>;
}

export interface DemoServers {
  sites: DemoSite[];
  /** The directory on disk that the sites' start path and web root show. */
  websiteDirectory: string;
  close(): Promise<void>;
}

function loadOrCreate(filePath: string, createContent: () => string): string {
  if (!existsSync(filePath)) writeFileSync(filePath, createContent());
  return readFileSync(filePath, 'utf8');
}

/** Starts one server per protocol and a web server, all showing the same sample website. */
export async function startDemoServers(options: DemoServerOptions): Promise<DemoServers> {
  const { serverDirectory, protocols, ports = {} } = options;
  const rootDirectory = path.join(serverDirectory, 'root');
  const websiteDirectory = path.join(rootDirectory, DEMO_START_PATH);
  if (!existsSync(websiteDirectory)) {
    cpSync(path.join(__dirname, 'website'), websiteDirectory, { recursive: true });
  }

  function startServer(protocol: Protocol): Promise<RunningServer> {
    const config = { ...DEMO_LOGIN, rootDirectory, port: ports[protocol] ?? 0 };
    if (protocol === 'ftp') return startFtpServer({ ...config, protocol });
    if (protocol === 'sftp') {
      const hostKey = loadOrCreate(path.join(serverDirectory, 'host-key'), createHostKey);
      return startSftpServer({ ...config, hostKey });
    }
    const certificateJson = loadOrCreate(path.join(serverDirectory, 'certificate.json'), () =>
      JSON.stringify(createCertificate()),
    );
    const certificate = JSON.parse(certificateJson) as Certificate;
    return startFtpServer({ ...config, protocol, certificate });
  }

  const website = await startHttpServer(ports.website ?? 0, createStaticHandler(websiteDirectory));
  const servers = await Promise.all(protocols.map(startServer));
  return {
    websiteDirectory,
    sites: protocols.map((protocol, index) => ({
      ...DEMO_SITE_NAMES[protocol],
      ...DEMO_LOGIN,
      protocol,
      port: servers[index].port,
      startPath: DEMO_START_PATH,
      webRootUrl: `http://127.0.0.1:${website.port}`,
    })),
    async close() {
      await Promise.all([website, ...servers].map((server) => server.close()));
    },
  };
}
