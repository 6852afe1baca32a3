import type { Protocol } from '@engine';
import { test as baseTest, expect } from '@playwright/test';

import { createCapture } from './capture';
import { createPreviewApp, type PreviewApp } from './preview-app';

interface Fixtures {
  /** One real server and one bookmark per protocol, comma-separated. */
  protocols: string;
  /** Arrange its files, then call `launch`. An uncaught error in the page fails the test. */
  app: PreviewApp;
  captureScreen: (screenName: string) => Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  protocols: ['sftp', { option: true }],
  async app({ page, protocols }, provide) {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    const app = await createPreviewApp(page, protocols.split(',').filter(Boolean) as Protocol[]);
    await provide(app);
    const uncaughtErrors = [...pageErrors];
    if (baseTest.info().errors.length > 0) {
      await page.screenshot({ path: baseTest.info().outputPath('failure.png') });
    }
    await app.close();
    expect(uncaughtErrors).toEqual([]);
  },
  async captureScreen({ page }, provide, testInfo) {
    await provide(await createCapture(page, testInfo.project.name));
  },
});

export { expect };
