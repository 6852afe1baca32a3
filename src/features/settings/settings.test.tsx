import { act, fireEvent, screen } from '@testing-library/react-native';
import fs from 'node:fs';

import { createApp, openSite, pressControl } from '../../../test/support/render-app';

async function openSettings() {
  const app = await createApp();
  const platform = await app.launch();
  await pressControl('Settings', 'tab');
  return { app, platform };
}

test('the default transfer mode applies to a new site', async () => {
  await openSettings();

  await pressControl('Active', 'radio');
  await pressControl('Sites', 'tab');
  await pressControl('Add');
  await pressControl('FTP', 'radio');

  expect(screen.getByRole('switch', { name: 'Passive mode' })).not.toBeChecked();
});

test('the sample follows the font size', async () => {
  await openSettings();

  const event = { nativeEvent: { actionName: 'increment' } };
  await act(async () => fireEvent(screen.getByRole('slider'), 'accessibilityAction', event));

  expect(screen.getByLabelText('Font sample')).toHaveStyle({ fontSize: 15 });
});

test('clearing the cache deletes cached files and no local file', async () => {
  const { app, platform } = await openSettings();
  const { cache } = platform.fileSystem.directories;
  fs.writeFileSync(`${cache}/photo.jpg`, 'cached');
  app.localFiles.writeFile('notes.txt', 'mine');

  await pressControl('Clear cache');
  await pressControl('Clear');
  await screen.findByText('Cache cleared');

  expect(fs.readdirSync(cache)).toEqual([]);
  expect(app.localFiles.listNames()).toContain('notes.txt');
});

test('a trusted host key can be forgotten', async () => {
  const app = await createApp({ protocols: ['sftp'] });
  await app.launch();
  await openSite(app.sites[0]);

  await pressControl('Settings', 'tab');
  await pressControl('Trusted servers');
  await pressControl(`127.0.0.1:${app.sites[0].port}`);
  await pressControl('Forget this host key');
  await pressControl('Forget');

  expect(await screen.findByText('No trusted servers')).toBeVisible();
});

test('a license opens with its text', async () => {
  await openSettings();

  await pressControl('Open-source licenses');
  await pressControl('@babel/core');

  expect(await screen.findByText(/Permission is hereby granted/)).toBeVisible();
});
