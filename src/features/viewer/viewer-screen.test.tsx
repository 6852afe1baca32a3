import { screen, waitFor } from '@testing-library/react-native';
import fs from 'node:fs';

import { createApp, openSite, pressControl } from '../../../test/support/render-app';

async function openRemoteFile(name, content) {
  const app = await createApp({ protocols: ['sftp'] });
  app.website.writeFile(name, content);
  await app.launch();
  await openSite(app.sites[0]);
  await pressControl(name);
  return app;
}

async function shareFile(app) {
  const shareCount = app.device.getState().sharedPaths.length;
  await pressControl('Open in another app');
  await waitFor(() => expect(app.device.getState().sharedPaths).toHaveLength(shareCount + 1));
  return app.device.getState().sharedPaths[shareCount];
}

test('a remote file without a preview goes to another app under its own name', async () => {
  const app = await openRemoteFile('a.psd', 'layers');

  const path = await shareFile(app);

  expect(path).toMatch(/\/a\.psd$/);
  expect(fs.readFileSync(path, 'utf8')).toBe('layers');
});

test('a file that changed on the server is downloaded again', async () => {
  const app = await openRemoteFile('a.psd', 'layers');
  await shareFile(app);

  app.website.writeFile('a.psd', 'more layers');

  expect(fs.readFileSync(await shareFile(app), 'utf8')).toBe('more layers');
});

test('a remote file can be saved to Local Files', async () => {
  const app = await openRemoteFile('a.log', 'entry\n');

  await pressControl('Save to Local Files');

  await waitFor(() => expect(app.localFiles.readText('a.log')).toBe('entry\n'));
});

test('a large binary file of an unknown type is not shown as text', async () => {
  await openRemoteFile('a.dat', new Uint8Array(6_000_000));

  expect(await screen.findByRole('heading', { name: 'No preview' })).toBeVisible();
});

test('a local log opens without a network', async () => {
  const app = await createApp({ deviceState: { network: 'none' } });
  app.localFiles.writeFile('a.log', '');
  await app.launch();

  await pressControl('Local Files', 'tab');
  await pressControl('a.log');

  expect(await screen.findByRole('heading', { name: 'Nothing here yet' })).toBeVisible();
});
