import { launchEditor } from './support/editor';
import { expect, test } from './support/fixtures';

test('page and errors @phone', async ({ app, page, captureScreen }) => {
  await launchEditor(app, page, 'index.html');
  await app.pressControl('Preview');
  await page.frameLocator('iframe').getByText('Fresh every morning').waitFor();
  await captureScreen('web-preview-page');
  // The SFTP server does not speak HTTP.
  await app.typeText('Address', `127.0.0.1:${app.sites[0].port}`);
  await page.keyboard.press('Enter');
  await expect(page.getByText("Couldn't load the page")).toBeVisible();
  await captureScreen('web-preview-error');
  await app.setDeviceState({ network: 'none' });
  await captureScreen('web-preview-offline');
});

test('no web root @phone', async ({ app, page, captureScreen }) => {
  app.sites[0].webRootUrl = null;
  await launchEditor(app, page, 'index.html');
  await app.pressControl('Preview');
  await captureScreen('web-preview-no-web-root');
  await app.pressControl('Add web root');
  await captureScreen('web-preview-add-web-root');
});
