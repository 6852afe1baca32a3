import { act, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { matchRequest } from '../../../test/support/controlled-server';
import { createApp, openSite, pressControl, typeText } from '../../../test/support/render-app';
import { createSiteApp, runDirectoryAction } from '../../../test/support/render-site';
import { chooseSiteAction, fillFields, saveSite } from '../../../test/support/site-actions';

jest.mock('expo-clipboard');

async function launchApp() {
  const app = await createApp({ protocols: ['ftp'] });
  await app.launch();
  return { app, site: app.sites[0] };
}

async function openKeyMenu() {
  await launchApp();
  await pressControl('Add site');
  await pressControl('Private key', 'radio');
  await pressControl('Key');
}

test('a duplicate has its own login, which survives deleting the original', async () => {
  const { site } = await launchApp();

  await chooseSiteAction(site.name, 'Duplicate');
  await screen.findByRole('button', { name: `${site.name} (1)` });
  await chooseSiteAction(site.name, 'Delete');
  await pressControl('Delete site');
  await openSite({ ...site, name: `${site.name} (1)` });

  expect(screen.getByRole('button', { name: 'index.html' })).toBeVisible();
});

test('deleting a site warns about its unfinished upload', async () => {
  const app = await createSiteApp();
  app.localFiles.writeFile('menu.txt', 'Menu');
  app.server.refuseRequests(matchRequest('OPEN'));
  await app.browseSite();
  await runDirectoryAction('Upload');
  await pressControl('Local Files');
  await pressControl('menu.txt', 'checkbox');
  await pressControl('Add 1 item');
  await screen.findByRole('button', { name: 'Upload 1 file', disabled: false });
  await pressControl('Upload 1 file');
  await screen.findByText("Couldn't upload menu.txt");
  await act(async () => jest.requireActual('expo-router').router.dismissTo('/'));

  await chooseSiteAction(app.sites[0].name, 'Delete');

  expect(await screen.findByText(/1 unfinished upload/)).toBeVisible();
});

test('a site moves to a new folder', async () => {
  const { site } = await launchApp();

  await chooseSiteAction(site.name, 'Move to folder');
  await pressControl('New folder…');
  await typeText('Folder name', ' Archive ');
  await pressControl('Move');

  expect(await screen.findByRole('heading', { name: 'Archive' })).toBeVisible();
});

test('a search without a match says so', async () => {
  await launchApp();
  await typeText('Search', 'garage');
  expect(await screen.findByText('No matching sites')).toBeVisible();
});

test('renaming a site keeps its password', async () => {
  const { site } = await launchApp();

  await chooseSiteAction(site.name, 'Edit');
  await typeText('Name', 'Choir');
  await saveSite();
  await openSite({ ...site, name: 'Choir' });

  expect(screen.getByRole('button', { name: 'index.html' })).toBeVisible();
});

test('the editor does not show the saved password', async () => {
  const { site } = await launchApp();
  await chooseSiteAction(site.name, 'Edit');
  expect(await screen.findByPlaceholderText('Saved')).toHaveDisplayValue('');
});

test('saving an invalid form shows each error', async () => {
  await launchApp();

  await pressControl('Add site');
  await fillFields({ Host: 'bakery .example', Port: '70000' });
  await pressControl('Save');

  expect(screen.getAllByRole('alert')).toHaveLength(4);
});

test.each([
  ['Cancel', () => pressControl('Cancel')],
  [
    'the system back action',
    () => act(async () => jest.requireActual('expo-router').router.back()),
  ],
])('%s keeps typed text until the user discards it', async (_name, leaveScreen) => {
  await launchApp();
  await pressControl('Add site');
  await typeText('Name', 'Draft');

  await leaveScreen();
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Draft');
  await leaveScreen();
  await pressControl('Discard');

  await waitFor(() => expect(screen.queryByLabelText('Name')).toBeNull());
});

test('a pasted URL is enough to test the connection', async () => {
  const { site } = await launchApp();
  const { username, password, port, startPath } = site;

  await pressControl('Add site');
  await typeText('Host', `ftp://${username}:${password}@127.0.0.1:${port}${startPath}`);
  await pressControl('Test connection');

  expect(await screen.findByText(new RegExp(`items in ${startPath}`))).toBeOnTheScreen();
});

test('a pasted public key is named as the mistake', async () => {
  jest.mocked(Clipboard.getStringAsync).mockResolvedValue('ssh-ed25519 AAAAC3NzaC1lZDI1NTE5 me');
  await openKeyMenu();
  await pressControl('Paste from clipboard');
  expect(await screen.findByText(/This is a public key/)).toBeVisible();
});

test('only the public half of a generated key is copied', async () => {
  await openKeyMenu();
  await pressControl('Generate a new key');
  await pressControl('Copy public key');
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^ssh-ed25519 \S+ \w+$/),
  );
});
