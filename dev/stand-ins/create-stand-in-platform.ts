import { createStore } from 'zustand/vanilla';

import {
  createSystemDialogRunner,
  type Connectivity,
  type Lifecycle,
} from '@/platform/device-state';
import type { CorePlatform, Platform } from '@/platform/platform';
import type { CreatePersister } from '@/store';

import { addDemoBookmarks } from '../demo/demo-bookmarks';
import type { Host } from '../host/create-host';
import { createCloudStandIn } from './cloud';
import type { Device, DeviceState } from './device';
import { createFileExchangeStandIn } from './file-exchange';
import { createImageEditingStandIn } from './image-editing';
import { createMediaStandIn } from './media';
import { createSecurityStandIn } from './security';
import { createUrlDownloaderStandIn } from './url-downloader';
import { createViewersStandIn } from './viewers';
import { createWebStandIn } from './web';

function createFilePersister({ fileSystem, storePath }: Host): CreatePersister {
  return () =>
    Promise.resolve({
      loadJson: () => fileSystem.readText(storePath),
      saveJson: (json) => fileSystem.writeFile(storePath, json),
    });
}

function getConnectivity({ network }: DeviceState): Connectivity {
  return { isConnected: network !== 'none', isWifi: network === 'wifi' };
}

function createCorePlatform(host: Host, device: Device): CorePlatform {
  const connectivity = createStore(() => getConnectivity(device.getState()));
  const lifecycle = createStore<Lifecycle>(() => ({
    appState: device.getState().appState,
    isSystemDialogOpen: false,
  }));
  device.subscribe((state, previous) => {
    if (state.network !== previous.network) connectivity.setState(getConnectivity(state));
    if (state.appState !== previous.appState) lifecycle.setState({ appState: state.appState });
  });
  return {
    engine: host.engine,
    fileSystem: host.fileSystem,
    createPersister: createFilePersister(host),
    connectivity,
    lifecycle,
    runSystemDialog: createSystemDialogRunner(lifecycle),
  };
}

/** The Platform of the browser preview and of the screen tests. */
export async function createStandInPlatform(host: Host, device: Device): Promise<Platform> {
  const core = createCorePlatform(host, device);
  const context = { core, host, device };
  const platform: Platform = {
    ...core,
    cloud: createCloudStandIn(context),
    fileExchange: createFileExchangeStandIn(context),
    imageEditing: createImageEditingStandIn(context),
    media: createMediaStandIn(context),
    security: createSecurityStandIn(context),
    urlDownloader: createUrlDownloaderStandIn(context),
    viewers: createViewersStandIn(context),
    web: createWebStandIn(context),
  };
  const isFirstLaunch = !(await host.fileSystem.getFileStatus(host.storePath));
  if (isFirstLaunch && host.demoSites.length > 0) await addDemoBookmarks(platform, host.demoSites);
  return platform;
}
