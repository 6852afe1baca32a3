import { act, screen, waitFor } from '@testing-library/react-native';
import fs from 'node:fs';
import path from 'node:path';
import { BackHandler } from 'react-native';

import { matchRequest } from '../../../test/support/controlled-server';
import { pressControl, typeText } from '../../../test/support/render-app';
import { createSiteApp, runDirectoryAction } from '../../../test/support/render-site';

const findRow = (name) => screen.findByRole('button', { name });

async function goToPath(text) {
  await runDirectoryAction('Go to path');
  await typeText('Path', text);
  await pressControl('Go');
}

async function waitForSavedListing(app) {
  await waitFor(() => {
    const names = fs.readdirSync(path.join(app.dataDirectory, 'cache/listings'), {
      recursive: true,
    });
    expect(names).toContainEqual(expect.stringMatching(/\.json$/));
  });
}

afterEach(() => jest.restoreAllMocks());

test('a link to a directory opens as that directory', async () => {
  const app = await createSiteApp();
  fs.symlinkSync('assets', app.website.getPath('a-link'));
  await app.browseSite();

  await pressControl('a-link');

  expect(await findRow('harbor.svg')).toBeVisible();
});

test('the breadcrumb leads above the start path', async () => {
  const app = await createSiteApp();
  await app.browseSite();

  await pressControl('Go to var');

  expect(await screen.findByRole('heading', { name: 'var' })).toBeVisible();
});

test('Go to path names a path that does not exist', async () => {
  const app = await createSiteApp();
  await app.browseSite();

  await goToPath('/missing');

  expect(await screen.findByText('There is nothing at this path.')).toBeVisible();
});

test("Android's back button goes up one directory after Go to path", async () => {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const app = await createSiteApp();
  app.website.writeFile('assets/fonts/a.woff', '');
  await app.browseSite();
  await goToPath('assets/fonts/a.woff');
  await findRow('a.woff');

  await act(async () => [...listeners].reverse().some((listener) => listener()));

  expect(await findRow('harbor.svg')).toBeVisible();
});

test('after a relaunch, the saved listing shows before the server answers', async () => {
  const app = await createSiteApp();
  await app.browseSite();
  await waitForSavedListing(app);
  app.server.holdRequests(matchRequest('OPENDIR'));

  await app.launch();
  await pressControl(app.sites[0].name);

  expect(await findRow('about.html')).toBeVisible();
});

test('offline after a relaunch, the last listing is read-only', async () => {
  const app = await createSiteApp();
  await app.browseSite();
  await waitForSavedListing(app);
  await app.setDeviceState({ network: 'none' });

  await app.launch();
  await pressControl(app.sites[0].name);
  await screen.findByText(/^No network\. Showing/);
  await pressControl('Actions for about.html');

  expect(await screen.findByRole('button', { name: 'Delete' })).toBeDisabled();
});

test('a directory that was opened offline loads when the network returns', async () => {
  const app = await createSiteApp();
  await app.browseSite();
  await app.setDeviceState({ network: 'none' });
  await pressControl('assets');
  await screen.findByRole('heading', { name: 'No network' });

  await app.setDeviceState({ network: 'wifi' });

  expect(await findRow('harbor.svg')).toBeVisible();
});

test('a refused listing can be retried', async () => {
  const app = await createSiteApp();
  await app.browseSite();
  const stopRefusing = app.server.refuseRequests(matchRequest('OPENDIR', 'assets'));
  await pressControl('assets');
  await screen.findByRole('heading', { name: 'Permission denied' });

  stopRefusing();
  await pressControl('Retry');

  expect(await findRow('harbor.svg')).toBeVisible();
});

test('an incomplete listing says so', async () => {
  const app = await createSiteApp();
  const { engine } = await app.launch();
  const { openSession } = engine;
  engine.openSession = async (...parameters) => {
    const session = await openSession(...parameters);
    const listDirectory = async (directory) => ({
      ...(await session.listDirectory(directory)),
      isComplete: false,
    });
    return Object.assign(Object.create(session), { listDirectory });
  };

  await pressControl(app.sites[0].name);
  await pressControl(/^Trust/);

  expect(await screen.findByText(/^This listing is incomplete/)).toBeVisible();
});
