import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createNodeEngine } from '../../dev/node-engine';
import { expect, test as appTest } from './support/fixtures';

const PASSWORD = 'k7m4-x9qp';
export const verifyPassword = async (password) => password === PASSWORD;

const SAMPLE_FILE_SIZES = {
  'Harbor Bakery/assets/logo.svg': 2100,
  'Photos/bread.jpg': 1_400_000,
  '.htaccess': 612,
  'Backup.zip': 5_200_000,
  'error.log': 1_900_000,
  'index.php': 3400,
  'menu.pdf': 860_000,
  'Opening hours for the winter season, second draft.docx': 30_000,
  'site.css': 12_000,
  'storefront.jpg': 214_000,
};

/** Adds `share`: a writable share without a password, for tests of the guest's page alone. */
export const test = appTest.extend({
  async share({ page }, provide) {
    const directory = fs.mkdtempSync(path.join(tmpdir(), 'share-page-'));
    const getPath = (name) => path.join(directory, 'files', name);
    for (const [name, size] of Object.entries(SAMPLE_FILE_SIZES)) {
      fs.mkdirSync(path.dirname(getPath(name)), { recursive: true });
      fs.writeFileSync(getPath(name), 'x'.repeat(size));
    }
    const server = await createNodeEngine(path.join(directory, 'state')).startShareServer({
      rootDirectory: getPath(''),
      address: '127.0.0.1',
      httpPort: 0,
      ftpPort: 0,
      readOnly: false,
    });
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provide({ server, getPath, directory, url: `http://127.0.0.1:${server.httpPort}/` });
    await server.close();
    fs.rmSync(directory, { recursive: true });
    expect(pageErrors).toEqual([]);
  },
});

export async function openShareScreen(app, page) {
  await app.launch();
  const name = 'Wi-Fi Share';
  await page.getByRole('tab', { name }).or(page.getByRole('button', { name })).click();
}

/** Resolves with the addresses and the password that the screen shows. */
export async function startSharing(app, page) {
  await app.pressControl('Share Local Files', 'switch');
  return {
    httpUrl: await page.getByText(/^http:\/\/127\.0\.0\.1:\d+$/).innerText(),
    ftpUrl: await page.getByText(/^ftp:\/\/127\.0\.0\.1:\d+$/).innerText(),
    password: await app.getControl('Password').getByText('-').innerText(),
  };
}

export async function submitPassword(page, password) {
  await page.getByLabel('Password').fill(password);
  await Promise.all([page.waitForEvent('load'), page.keyboard.press('Enter')]);
}

export async function openGuestPage(browser, { httpUrl, password }) {
  const guestPage = await browser.newPage();
  await guestPage.goto(httpUrl);
  await submitPassword(guestPage, password);
  return guestPage;
}

export async function chooseUploads(page, names) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Upload', exact: true }).click();
  const buffer = Buffer.from('uploaded');
  await (
    await fileChooser
  ).setFiles(names.map((name) => ({ name, mimeType: 'text/plain', buffer })));
}

/** Drags real files from the disk over the page. Resolves with the function that drops them. */
export async function dragPaths(page, files) {
  const devTools = await page.context().newCDPSession(page);
  const data = { items: [], files, dragOperationsMask: 1 };
  const sendEvent = (type) =>
    devTools.send('Input.dispatchDragEvent', { type, x: 99, y: 99, data });
  await sendEvent('dragEnter');
  await sendEvent('dragOver');
  return () => sendEvent('drop');
}
