import fs from 'node:fs';

import { expect, test } from './support/fixtures';

const LONG_NAME = 'Spring menu and wholesale price list for restaurants, final revision.pdf';

function addSampleFiles({ localFiles, website }) {
  localFiles.writeFile('Clients/notes.md', '# Notes\n');
  localFiles.writeFile('Clients/site.css', '');
  localFiles.writeFile('Photos/readme.txt', '');
  localFiles.writeFile('backup.zip', Buffer.alloc(2_400_000));
  localFiles.writeFile(LONG_NAME, Buffer.alloc(860_000));
  for (const path of [
    'error.log',
    'index.php',
    'prices.csv',
    'site.css',
    'uploads/storefront.jpg',
  ]) {
    localFiles.writeFile(path.replace('uploads/', ''), fs.readFileSync(website.getPath(path)));
  }
}

test('empty', async ({ app, page, captureScreen }) => {
  await app.launch();
  await app.pressControl('Local Files', 'tab');
  await expect(page.getByText('No files.')).toBeVisible();
  await captureScreen('local-files-empty');
  await app.pressControl('Download URL');
  await app.typeText('Address', 'not an address');
  await app.pressControl('Download');
  await captureScreen('local-files-download-url');
});

test.describe('with files', () => {
  test.beforeEach(async ({ app, captureScreen: _installsFont }) => {
    addSampleFiles(app);
    await app.launch();
    await app.pressControl('Local Files', 'tab');
    await expect(app.getControl('site.css')).toBeVisible();
  });

  test('list', async ({ app, captureScreen }) => {
    await captureScreen('local-files-list');
    await app.pressControl('Add');
    await captureScreen('local-files-add');
    await app.pressControl('Select items');
    await app.pressControl('Clients', 'checkbox');
    await app.pressControl('index.php', 'checkbox');
    await captureScreen('local-files-selection');
    await app.pressControl('Delete');
    await captureScreen('local-files-delete');
  });

  test('search and sort', async ({ app, captureScreen }) => {
    await app.pressControl('Search');
    await app.typeText('Filter by name', 'invoice');
    await captureScreen('local-files-no-matches');
    await app.pressControl('Sort');
    await captureScreen('local-files-sort');
  });

  test('move', async ({ app, page, captureScreen }) => {
    await app.pressControl('Actions for site.css');
    await captureScreen('local-files-actions');
    await app.pressControl('Move');
    await captureScreen('local-files-move');
    await app.pressControl('Clients');
    await expect(page.getByText('No folders here')).toBeVisible();
    await app.pressControl('Move here');
    await captureScreen('local-files-collision');
  });

  test('damaged archive', async ({ app, page, captureScreen }) => {
    await app.pressControl('backup.zip');
    await expect(page.getByText(/damaged/i).first()).toBeVisible();
    await captureScreen('local-files-damaged-archive');
  });
});

test('iCloud', async ({ app, page, captureScreen }) => {
  addSampleFiles(app);
  app.localFiles.writeFile('index (conflict).php', '<?php\n');
  await app.launch({ cloudAccount: 'signed_out' });
  await app.pressControl('Local Files', 'tab');
  await app.pressControl('Add');
  await app.pressControl('Sync to iCloud');
  await captureScreen('icloud-signed-out');
  await app.setDeviceState({ cloudAccount: 'signed_in', appState: 'inactive' });
  await app.setDeviceState({ appState: 'active' });
  await app.pressControl('Sync Local Files', 'switch');
  await expect(page.getByText('Local Files is up to date.')).toBeVisible();
  await captureScreen('icloud-synced');
});
