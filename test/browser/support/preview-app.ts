import type { Protocol } from '@engine';
import type { Page } from '@playwright/test';

import { createStaticHandler, startHttpServer } from '../../../dev/http-server';
import { serveHost } from '../../../dev/rpc/serve-host';
import type { DeviceState } from '../../../dev/stand-ins/device';
import { createTestEnvironment } from '../../support/test-environment';
import { PREVIEW_DIRECTORY } from './export-preview';

/** Serves the exported preview with its host and demo servers. Benchmarks use it too. */
export async function createPreviewApp(page: Page, protocols: Protocol[]) {
  const environment = await createTestEnvironment(protocols);
  const pageServer = await startHttpServer(0, createStaticHandler(PREVIEW_DIRECTORY));
  const pageUrl = `http://127.0.0.1:${pageServer.port}`;
  const hostServer = await serveHost({
    port: 0,
    dataDirectory: environment.dataDirectory,
    demoSites: environment.sites,
    allowedOrigins: [pageUrl],
  });

  function getControl(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') {
    return page.getByRole(role, { name, exact: true });
  }

  return {
    ...environment,
    getControl,
    pressControl: (...query: Parameters<typeof getControl>) => getControl(...query).click(),
    longPressControl: (name: string) => getControl(name).click({ delay: 800 }),
    typeText: (label: string, text: string) =>
      page
        .getByLabel(label, { exact: true })
        .and(page.locator('input, textarea'))
        .filter({ visible: true })
        .fill(text),
    setDeviceState: (state: Partial<DeviceState>) =>
      page.evaluate((newState) => globalThis.device.setState(newState), state),
    getDeviceState: () => page.evaluate(() => globalThis.device.getState()),
    /** Loads the app. A second call is a relaunch. */
    async launch(deviceState: Partial<DeviceState> = {}) {
      const options = { hostUrl: `http://127.0.0.1:${hostServer.port}`, deviceState };
      await page.addInitScript(`globalThis.previewOptions = ${JSON.stringify(options)}`);
      await page.goto(pageUrl);
      await page.getByRole('heading').or(page.getByRole('tab')).first().waitFor();
    },
    /** Opens a bookmarked site for the first time, accepting its certificate or host key. */
    async openSite(site = environment.sites[0]) {
      await getControl(site.name).first().click();
      if (site.protocol !== 'ftp') await getControl(/^Trust/).click();
      await getControl('assets').waitFor();
    },
    async close() {
      await page.close();
      await hostServer.close();
      await pageServer.close();
      await environment.close();
    },
  };
}

export type PreviewApp = Awaited<ReturnType<typeof createPreviewApp>>;
