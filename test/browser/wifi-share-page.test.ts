import fs from 'node:fs';
import path from 'node:path';

import { createStaticHandler, startHttpServer } from '../../dev/http-server';
import { expect } from './support/fixtures';
import { chooseUploads, dragPaths, test, verifyPassword } from './wifi-share-fixtures';

test.use({ viewport: { width: 1200, height: 900 }, hasTouch: false });

const getLink = (page, name) => page.getByRole('link', { name, exact: true });
const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function submitName(page, name) {
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.keyboard.press('Enter');
}

test.beforeEach(({ page, share }) => page.goto(share.url));

test('goes up through the breadcrumb', async ({ page }) => {
  await getLink(page, 'Harbor Bakery').click();
  await getLink(page, 'assets').click();
  await getLink(page, 'Local Files').click();
  await expect(getLink(page, 'menu.pdf')).toBeVisible();
});

test('filters by name', async ({ page }) => {
  await page.getByRole('searchbox').fill('MENU');
  await expect(page.getByRole('listitem')).toHaveText([/menu\.pdf/]);
});

test('sorts the largest file first, after the directories', async ({ page }) => {
  await page.getByRole('button', { name: 'Size' }).click();
  await expect(page.getByRole('listitem').nth(2)).toContainText('Backup.zip');
});

test('creates a directory', async ({ page }) => {
  await pressButton(page, 'New folder');
  await submitName(page, '50% <b>off #1?');
  await getLink(page, '50% <b>off #1?').click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('50% <b>off #1?');
});

test('renames a file', async ({ page, share }) => {
  await pressButton(page, 'Rename menu.pdf');
  await submitName(page, 'Menü 🍞.pdf');
  await expect(getLink(page, 'Menü 🍞.pdf')).toBeVisible();
  expect(fs.existsSync(share.getPath('menu.pdf'))).toBe(false);
});

test('deletes a directory after a confirmation', async ({ page, share }) => {
  await pressButton(page, 'Delete Photos');
  await pressButton(page, 'Delete');
  await expect(getLink(page, 'Photos')).toHaveCount(0);
  expect(fs.existsSync(share.getPath('Photos'))).toBe(false);
});

test('asks before an upload replaces a file', async ({ page, share }) => {
  await chooseUploads(page, ['index.php']);
  await pressButton(page, 'Replace');
  await page.getByText('1 file uploaded').waitFor();
  expect(fs.readFileSync(share.getPath('index.php'), 'utf8')).toBe('uploaded');
});

test('uploads a dropped directory', async ({ page, share }) => {
  fs.mkdirSync(path.join(share.directory, 'theme/css'), { recursive: true });
  fs.writeFileSync(path.join(share.directory, 'theme/css/a.css'), 'dropped');
  const dropPaths = await dragPaths(page, [path.join(share.directory, 'theme')]);
  await dropPaths();
  await page.getByText('1 file uploaded').waitFor();
  expect(fs.readFileSync(share.getPath('theme/css/a.css'), 'utf8')).toBe('dropped');
});

test('asks for the password as soon as one is set', async ({ page, share }) => {
  await share.server.updateOptions({ readOnly: false, verifyPassword });
  await expect(page.getByLabel('Password')).toBeVisible();
});

test('downloads shared HTML instead of running it', async ({ page, share }) => {
  fs.writeFileSync(share.getPath('page.html'), '<script>document.title = "ran"</script>');
  await page.reload();
  const download = page.waitForEvent('download');
  await getLink(page, 'page.html').click();
  expect((await download).suggestedFilename()).toBe('page.html');
});

test('lets another website neither read nor write', async ({ page, share }) => {
  fs.writeFileSync(path.join(share.directory, 'index.html'), '<title>Other</title>');
  const otherSite = await startHttpServer(0, createStaticHandler(share.directory));
  await page.goto(`http://127.0.0.1:${otherSite.port}/`);
  const results = await page.evaluate(async (url) => {
    const requests = [{}, { mode: 'no-cors' }, { method: 'DELETE' }].map((init) =>
      fetch(url, init),
    );
    return (await Promise.allSettled(requests)).map(({ status }) => status);
  }, `${share.url}index.php`);
  await otherSite.close();
  expect(results).toEqual(['rejected', 'rejected', 'rejected']);
  expect(fs.existsSync(share.getPath('index.php'))).toBe(true);
});
