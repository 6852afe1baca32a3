import fs from 'node:fs';

import { expect } from './support/fixtures';
import {
  chooseUploads,
  openGuestPage,
  openShareScreen,
  startSharing,
  test,
} from './wifi-share-fixtures';

test.use({ protocols: '' });

test.beforeEach(async ({ app, page }) => {
  app.localFiles.writeFile('menu.txt', 'Sourdough');
  await openShareScreen(app, page);
});

test('acceptance 9: a read-only share lists and serves files, and refuses uploads', async ({
  app,
  page,
  browser,
}) => {
  const guestPage = await openGuestPage(browser, await startSharing(app, page));

  const download = guestPage.waitForEvent('download');
  await guestPage.getByRole('link', { name: 'Download menu.txt' }).click();
  expect(fs.readFileSync(await (await download).path(), 'utf8')).toBe('Sourdough');

  await expect(guestPage.getByRole('button', { name: 'Upload' })).toHaveCount(0);
  const status = await guestPage.evaluate(async () => {
    return (await fetch('menu.txt', { method: 'PUT', body: 'changed' })).status;
  });
  expect(status).toBe(403);
  expect(app.localFiles.readText('menu.txt')).toBe('Sourdough');
  await guestPage.close();
});

test('lists a guest who has logged in', async ({ app, page, browser }) => {
  const guestPage = await openGuestPage(browser, await startSharing(app, page));
  await expect(page.getByText(/^Web browser · since/)).toBeVisible();
  await guestPage.close();
});

test("shows a guest's upload in Local Files at once", async ({ app, page, browser }) => {
  const guestPage = await openGuestPage(browser, await startSharing(app, page));
  await app.pressControl('Read-only', 'switch');
  await app.pressControl('Local Files', 'tab');
  await expect(app.getControl('menu.txt')).toBeVisible();
  await chooseUploads(guestPage, ['prices.txt']);
  await expect(app.getControl('prices.txt')).toBeVisible();
  await guestPage.close();
});

test('accepts a password that the user chose', async ({ app, page, browser }) => {
  const { httpUrl } = await startSharing(app, page);
  await app.pressControl('Password');
  await app.pressControl('Choose your own');
  await app.typeText('Share password', 'rye & spelt');
  await app.pressControl('Set password');
  await page.getByText('Your own', { exact: true }).waitFor();
  const guestPage = await openGuestPage(browser, { httpUrl, password: 'rye & spelt' });
  await expect(guestPage.getByRole('link', { name: 'menu.txt', exact: true })).toBeVisible();
  await guestPage.close();
});

test('copies the web address', async ({ app, page }) => {
  const { httpUrl } = await startSharing(app, page);
  await app.pressControl('Copy web address');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(httpUrl);
});

test('stops when the app goes to the background', async ({ app, page }) => {
  await startSharing(app, page);
  await app.setDeviceState({ appState: 'background' });
  await app.setDeviceState({ appState: 'active' });
  await expect(page.getByText('Sharing stopped when you left the app.')).toBeVisible();
  await expect(app.getControl('Share Local Files', 'switch')).not.toBeChecked();
});
