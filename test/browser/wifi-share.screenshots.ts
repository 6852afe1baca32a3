import { Client as FtpClient } from 'basic-ftp';
import fs from 'node:fs';
import path from 'node:path';

import {
  chooseUploads,
  dragPaths,
  openGuestPage,
  openShareScreen,
  startSharing,
  submitPassword,
  test,
  verifyPassword,
} from './wifi-share-fixtures';

test.use({ protocols: '' });

test('sharing', async ({ app, page, browser, captureScreen }) => {
  await openShareScreen(app, page);
  await captureScreen('wifi-share-off');
  const details = await startSharing(app, page);
  await captureScreen('wifi-share-on');

  const guestPage = await openGuestPage(browser, details);
  const ftpClient = new FtpClient();
  const port = Number(new URL(details.ftpUrl).port);
  await ftpClient.access({ host: '127.0.0.1', port, password: details.password });
  await page.getByText(/^FTP client · since/).waitFor();
  await captureScreen('wifi-share-clients');
  ftpClient.close();
  await guestPage.close();

  await app.setDeviceState({ network: 'cellular' });
  await captureScreen('wifi-share-no-wifi');
  await app.setDeviceState({ network: 'wifi' });
  await captureScreen('wifi-share-stopped');
});

test('password', async ({ app, page, captureScreen }) => {
  await openShareScreen(app, page);
  await app.pressControl('Read-only', 'switch');
  await app.pressControl('Password');
  await captureScreen('wifi-share-password-menu');
  await app.pressControl('Choose your own');
  await app.typeText('Share password', 'rye');
  await app.pressControl('Set password');
  await captureScreen('wifi-share-password-error');
  await app.pressControl('Cancel');
  await app.pressControl('Password');
  await app.pressControl('Turn off password');
  await page.getByText('Share without a password?').waitFor();
  await captureScreen('wifi-share-password-removal');
  await app.pressControl('Turn off password');
  await captureScreen('wifi-share-no-password');
});

test('failure to start', async ({ app, page, captureScreen }) => {
  await openShareScreen(app, page);
  // A file in the place of the staging directory makes the start fail.
  fs.mkdirSync(path.join(app.dataDirectory, 'private/engine'), { recursive: true });
  fs.writeFileSync(path.join(app.dataDirectory, 'private/engine/staging'), '');
  await app.pressControl('Share Local Files', 'switch');
  await page.getByText(/^Sharing couldn't start/).waitFor();
  await captureScreen('wifi-share-failed');
});

test('web page: reading', async ({ page, share, captureScreen }) => {
  await share.server.updateOptions({ readOnly: true });
  fs.mkdirSync(share.getPath('Harbor Bakery/drafts'));
  await page.goto(`${share.url}Harbor Bakery/drafts/`);
  await captureScreen('share-page-empty');
  await page.goto(`${share.url}missing`);
  await captureScreen('share-page-not-found');
  await page.goto(share.url);
  await captureScreen('share-page-read-only');
  await page.getByRole('searchbox').fill('croissant');
  await captureScreen('share-page-no-matches');
  await page.getByRole('searchbox').fill('');
  await share.server.close();
  await page.getByText('Sharing has stopped.').waitFor();
  await captureScreen('share-page-offline');
});

test('web page: login', async ({ page, share, captureScreen }) => {
  await share.server.updateOptions({ readOnly: true, verifyPassword });
  await page.goto(share.url);
  await captureScreen('share-page-login');
  await submitPassword(page, 'wrong');
  await captureScreen('share-page-login-refused');
  for (const password of ['a', 'b', 'c', 'd', 'e']) await submitPassword(page, password);
  await captureScreen('share-page-login-locked');
});

test('web page: dialogs', async ({ page, share, captureScreen }) => {
  await page.goto(share.url);
  await captureScreen('share-page-writable');
  await page.getByRole('button', { name: 'New folder' }).click();
  await captureScreen('share-page-new-directory');
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Rename Photos' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Harbor Bakery');
  await page.keyboard.press('Enter');
  await captureScreen('share-page-rename-refused');
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Delete Photos' }).click();
  await captureScreen('share-page-delete');
  await page.keyboard.press('Escape');
  await chooseUploads(page, ['index.php']);
  await captureScreen('share-page-replace');
});

test('web page: uploads', async ({ page, share, captureScreen }) => {
  const devTools = await page.context().newCDPSession(page);
  const sizes = { 'prices.csv': 10, 'tour.mp4': 20_000_000, 'invalid\tname.txt': 10 };
  const paths = Object.entries(sizes).map(([name, size]) => {
    fs.writeFileSync(path.join(share.directory, name), Buffer.alloc(size));
    return path.join(share.directory, name);
  });
  await page.goto(share.url);
  await devTools.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 1_500_000,
  });
  const dropPaths = await dragPaths(page, paths);
  await captureScreen('share-page-drop');
  await dropPaths();
  await page.getByText(/^[1-9]\d%$/).waitFor();
  await captureScreen('share-page-uploading');
});
