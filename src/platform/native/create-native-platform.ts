import { joinPath } from '@engine';
import { getCloudContainer } from '@modules/icloud';

import { createSystemDialogRunner } from '../device-state';
import type { CorePlatform, Platform } from '../platform';
import { createNativeConnectivity, createNativeLifecycle } from './device-state';
import { createNativeEngine } from './engine';
import { createNativeFileExchange } from './file-exchange';
import { createNativeFileSystem, getDatabaseDirectory } from './file-system';
import { createNativeImageEditing } from './image-editing';
import { createNativeMedia } from './media';
import { createSqlitePersister } from './persister';
import { createNativeSecurity } from './security';
import { createNativeUrlDownloader } from './url-downloader';
import { createNativeViewers } from './viewers';
import { createNativeWeb } from './web';

export async function createNativePlatform(): Promise<Platform> {
  const [fileSystem, connectivity] = await Promise.all([
    createNativeFileSystem(),
    createNativeConnectivity(),
  ]);
  const lifecycle = createNativeLifecycle();
  const core: CorePlatform = {
    engine: createNativeEngine(joinPath(fileSystem.directories.privateData, 'engine')),
    fileSystem,
    createPersister: () => createSqlitePersister(getDatabaseDirectory()),
    connectivity,
    lifecycle,
    runSystemDialog: createSystemDialogRunner(lifecycle),
  };
  return {
    ...core,
    cloud: getCloudContainer(),
    fileExchange: createNativeFileExchange(core),
    imageEditing: createNativeImageEditing(core),
    media: createNativeMedia(core),
    security: createNativeSecurity(core),
    urlDownloader: createNativeUrlDownloader(core),
    viewers: createNativeViewers(core),
    web: createNativeWeb(core),
  };
}
