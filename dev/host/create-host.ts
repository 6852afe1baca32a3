import type { ProtocolEngine } from '@engine';
import { createHash } from 'node:crypto';
import { constants, createReadStream } from 'node:fs';
import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { pathToFileURL } from 'node:url';

import { createFileSystem, type SystemFileOperations } from '@/platform/file-system';

import type { DemoSite } from '../demo/demo-sites';
import { createNodeEngine } from '../node-engine';
import { createNodeFileAccess } from '../node/file-access';
import { createHostImageEditing } from './image-editing';
import { createHostMedia } from './media';
import { createHostSecurity } from './security';
import { createHostUrlDownloader } from './url-downloader';
import { createHostWeb } from './web';

/** Reported as the Wi-Fi interface, so that Wi-Fi Share binds to loopback. */
const LOOPBACK_INTERFACE = { interfaceName: 'en0', address: '127.0.0.1', isIpv6: false };

const nodeFileOperations: SystemFileOperations = {
  copyFile: (sourcePath, targetPath) => copyFile(sourcePath, targetPath, constants.COPYFILE_EXCL),
  async hashFile(filePath) {
    const hash = createHash('sha256');
    await pipeline(createReadStream(filePath), hash);
    return hash.digest('hex');
  },
  getFileUri: (filePath) => pathToFileURL(filePath).href,
};

/** Creates the services that need Node, for one launch of the app on `dataDirectory`. */
export async function createHost(dataDirectory: string, demoSites: DemoSite[]) {
  const directories = {
    localFiles: path.join(dataDirectory, 'local-files'),
    privateData: path.join(dataDirectory, 'private'),
    cache: path.join(dataDirectory, 'cache'),
  };
  const context = { dataDirectory, directories };
  const engine: ProtocolEngine = {
    ...createNodeEngine(path.join(directories.privateData, 'engine')),
    getInterfaceAddresses: () => Promise.resolve([LOOPBACK_INTERFACE]),
  };
  return {
    demoSites,
    cloudDirectory: path.join(dataDirectory, 'icloud'),
    storePath: path.join(dataDirectory, 'store.json'),
    fileSystem: await createFileSystem(createNodeFileAccess(), directories, nodeFileOperations),
    engine,
    imageEditing: createHostImageEditing(context),
    media: createHostMedia(context),
    security: createHostSecurity(context),
    urlDownloader: createHostUrlDownloader(context),
    web: createHostWeb(context),
  };
}

export type Host = Awaited<ReturnType<typeof createHost>>;
