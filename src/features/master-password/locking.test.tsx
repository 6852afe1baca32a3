import { screen } from '@testing-library/react-native';
import fs from 'node:fs';

import { createApp, openSite, pressControl, typeText } from '../../../test/support/render-app';
import {
  chooseSiteAction,
  fillFields,
  MASTER_PASSWORD,
  setMasterPassword,
  submitMasterPassword,
} from '../../../test/support/site-actions';

/** Starts on the Sites tab, with a master password and the shortest auto-lock delay. */
async function launchProtectedApp() {
  const app = await createApp({ protocols: ['ftp'] });
  const platform = await app.launch();
  await setMasterPassword();
  await pressControl('Auto-lock');
  await pressControl('Immediately', 'radio');
  await pressControl('Sites', 'tab');
  async function leaveAndReturn() {
    await app.setDeviceState({ appState: 'background' });
    await app.setDeviceState({ appState: 'active' });
  }
  return { app, platform, site: app.sites[0], leaveAndReturn };
}

async function resetPassword() {
  await pressControl('Forgot password?');
  await pressControl('Delete logins and reset');
  await screen.findByRole('tab', { name: 'Sites' });
}

test('locking hides the screens and the open sheet', async () => {
  const { site, leaveAndReturn } = await launchProtectedApp();
  await chooseSiteAction(site.name, 'Delete');

  await leaveAndReturn();

  expect(screen.getByText('Enter your master password')).toBeVisible();
  expect(screen.queryByText(new RegExp(site.name))).toBeNull();
});

test('unlocking returns to a half-filled form', async () => {
  const { leaveAndReturn } = await launchProtectedApp();
  await pressControl('Add site');
  await typeText('Name', 'Draft');

  await leaveAndReturn();
  await submitMasterPassword();

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Draft');
});

test('browsing continues after unlocking', async () => {
  const { site, leaveAndReturn } = await launchProtectedApp();
  await openSite(site);

  await leaveAndReturn();
  await submitMasterPassword();
  await pressControl('uploads');

  expect(await screen.findByRole('button', { name: 'storefront.jpg' })).toBeVisible();
});

test('biometrics unlock the app at launch', async () => {
  const { app, site } = await launchProtectedApp();
  await pressControl('Settings', 'tab');
  await pressControl('Unlock with Face ID', 'switch');
  await typeText('Current password', MASTER_PASSWORD);
  await pressControl('Turn on');
  await screen.findByRole('switch', { name: 'Unlock with Face ID', checked: true });

  await app.launch();

  expect(await screen.findByRole('button', { name: site.name })).toBeVisible();
});

test('after a reset the site stays and asks for its login', async () => {
  const { app, site } = await launchProtectedApp();
  await app.launch();

  await resetPassword();
  await pressControl(site.name);
  await fillFields({ Password: site.password });
  await pressControl('Connect');

  expect(await screen.findByRole('button', { name: 'assets' })).toBeVisible();
});

test('a reset closes the listing that was open and empties the cache', async () => {
  const { platform, site, leaveAndReturn } = await launchProtectedApp();
  const { cache } = platform.fileSystem.directories;
  await openSite(site);
  fs.writeFileSync(`${cache}/wp-config.php`, 'secret');
  await leaveAndReturn();

  await resetPassword();

  expect(screen.queryByRole('button', { name: 'assets' })).toBeNull();
  expect(fs.readdirSync(cache)).toEqual([]);
});

test('a reset clears a password that was typed but not saved', async () => {
  const { leaveAndReturn } = await launchProtectedApp();
  await pressControl('Add site');
  await fillFields({ Name: 'Draft', Password: 'typed secret' });
  await leaveAndReturn();

  await pressControl('Forgot password?');
  await pressControl('Delete logins and reset');
  await pressControl('Keep editing');

  expect(screen.queryByDisplayValue('typed secret')).toBeNull();
});
