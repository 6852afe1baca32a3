import { screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { matchRequest } from '../../../../test/support/controlled-server';
import { pressControl } from '../../../../test/support/render-app';
import { createSiteApp, runEntryAction, selectEntries } from '../../../../test/support/render-site';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

async function startHeldDownload() {
  const app = await createSiteApp();
  await app.browseSite();
  const hold = app.server.holdRequests(matchRequest('READ'));
  await runEntryAction('about.html', 'Download');
  await screen.findByText('Downloading about.html');
  return { app, hold };
}

test('a batch of downloads ends with one toast', async () => {
  const app = await createSiteApp();
  await app.browseSite();

  await selectEntries('assets', 'about.html');
  await pressControl('Download');

  await screen.findByText('Downloaded 2 items');
  expect(app.localFiles.listNames()).toEqual(['about.html', 'assets']);
});

test('the screen stays awake while a transfer runs', async () => {
  useKeepAwake.mockClear();

  await startHeldDownload();

  expect(useKeepAwake).toHaveBeenCalledWith('transfers', expect.anything());
});

test('a transfer can be cancelled and retried from the sheet', async () => {
  const { app, hold } = await startHeldDownload();
  await pressControl('Show transfers');

  await pressControl('Cancel about.html');
  hold.release();
  await screen.findByText(/^Cancelled/);
  await pressControl('Retry');

  await screen.findByText(/^Saved to Local Files ·/);
  expect(app.localFiles.listNames()).toEqual(['about.html']);
});

test('the bar says why transfers are paused', async () => {
  const { app } = await startHeldDownload();

  await app.setDeviceState({ network: 'none' });

  expect(await screen.findByText('Transfers paused')).toBeVisible();
});

test('an unfinished transfer continues after a relaunch', async () => {
  const { app, hold } = await startHeldDownload();
  await hold.waitUntilHeld();

  await app.launch();
  hold.release();

  await waitFor(() => expect(app.localFiles.listNames()).toEqual(['about.html']));
});

test('the failed files of a directory are listed', async () => {
  const app = await createSiteApp();
  await app.browseSite();
  app.server.refuseRequests(matchRequest('OPEN', 'harbor.svg'));
  await runEntryAction('assets', 'Download');

  await pressControl('Show');
  await pressControl('Details of assets');

  expect(await screen.findByText('harbor.svg')).toBeVisible();
});
