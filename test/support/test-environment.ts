import type { Protocol } from '@engine';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { startDemoServers } from '../../dev/demo/demo-servers';

/** Starts demo servers and creates the simulated phone's storage, in a temporary directory. */
export async function createTestEnvironment(protocols: Protocol[]) {
  const directory = fs.realpathSync(fs.mkdtempSync(path.join(os.tmpdir(), 'ftp-client-')));
  const servers = await startDemoServers({
    serverDirectory: path.join(directory, 'servers'),
    protocols,
  });
  const dataDirectory = path.join(directory, 'phone');

  return {
    /** Scratch space that is neither on the phone nor on the server. */
    directory,
    dataDirectory,
    /** Bookmarked at the first launch. A test may change the array before that. */
    sites: servers.sites,
    /** The files that the sites' start path and web root show. */
    website: createDirectoryAccess(servers.websiteDirectory),
    localFiles: createDirectoryAccess(path.join(dataDirectory, 'local-files')),
    async close() {
      await servers.close();
      fs.rmSync(directory, { recursive: true, force: true, maxRetries: 5 });
    },
  };
}

export type TestEnvironment = Awaited<ReturnType<typeof createTestEnvironment>>;

function createDirectoryAccess(directory: string) {
  const getPath = (relativePath: string) => path.join(directory, relativePath);
  return {
    getPath,
    hasPath: (relativePath: string) => fs.existsSync(getPath(relativePath)),
    listNames: (relativePath = '') => fs.readdirSync(getPath(relativePath)).sort(),
    readText: (relativePath: string) => fs.readFileSync(getPath(relativePath), 'utf8'),
    writeFile(relativePath: string, content: string | Uint8Array) {
      fs.mkdirSync(path.dirname(getPath(relativePath)), { recursive: true });
      fs.writeFileSync(getPath(relativePath), content);
    },
  };
}
