import { screen, waitFor } from '@testing-library/react-native';
import fs from 'node:fs';

import { createApp, pressControl } from '../../../test/support/render-app';
import {
  createFileZillaFile,
  createFileZillaServer,
  FILEZILLA_FILE,
} from '../../../test/support/site-exports';

async function chooseFile(app, content) {
  app.localFiles.writeFile('sitemanager.xml', content);
  app.device.setState({ pickedPaths: [app.localFiles.getPath('sitemanager.xml')] });
  await app.launch();
  await pressControl('Import from another app');
  await pressControl('Choose files');
}

test('imports only the selected sites', async () => {
  await chooseFile(await createApp(), FILEZILLA_FILE);

  await pressControl('Old mirror', 'checkbox');
  await pressControl('Import 2 sites');

  expect(await screen.findByRole('button', { name: 'Choir archive' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Old mirror' })).toBeNull();
});

test('an imported site logs in with its imported password', async () => {
  const app = await createApp({ protocols: ['ftp'] });
  const [{ port, username, password }] = app.sites.splice(0);
  const fields = { Host: '127.0.0.1', Port: port, Protocol: 6, User: username, Name: 'Imported' };
  await chooseFile(
    app,
    createFileZillaFile(createFileZillaServer(fields, `<Pass>${password}</Pass>`)),
  );

  await pressControl('Import 1 site');
  await pressControl('Imported');

  expect(await screen.findByRole('button', { name: 'var' })).toBeVisible();
});

test('the source file is not left in Local Files', async () => {
  const app = await createApp();
  await chooseFile(app, FILEZILLA_FILE);

  await pressControl('Import 3 sites');

  await waitFor(() => expect(app.localFiles.listNames()).toEqual([]));
});

test('a copy of the source file in a subdirectory of Local Files is deleted', async () => {
  const app = await createApp();
  app.localFiles.writeFile('Mail/export.xml', FILEZILLA_FILE);
  await chooseFile(app, FILEZILLA_FILE);

  await pressControl('Import 3 sites');

  await waitFor(() => expect(app.localFiles.listNames('Mail')).toEqual([]));
});

test('a damaged file gets a message', async () => {
  await chooseFile(await createApp(), FILEZILLA_FILE.slice(0, 300));

  expect(await screen.findByText(/damaged or incomplete/)).toBeVisible();
});

test('an export holds the host and no password', async () => {
  const app = await createApp({ protocols: ['sftp'] });
  await app.launch();

  await pressControl('Settings', 'tab');
  await pressControl(/^Export/);

  await waitFor(() => expect(app.device.getState().sharedPaths).toHaveLength(1));
  const xml = fs.readFileSync(app.device.getState().sharedPaths[0], 'utf8');
  expect(xml).toContain('<Host>127.0.0.1</Host>');
  expect(xml).not.toContain('<Pass');
});
