import { screen, waitFor } from '@testing-library/react-native';
import fs from 'node:fs';

import { createApp, pressControl } from '../../../test/support/render-app';

async function openSettings(cloudAccount) {
  const app = await createApp({ deviceState: { cloudAccount } });
  app.localFiles.writeFile('a.txt', 'text');
  await app.launch();
  await pressControl('Settings', 'tab');
  return app;
}

test('turning iCloud on mirrors Local Files', async () => {
  const app = await openSettings('signed_in');

  await pressControl('Sync Local Files', 'switch');

  await waitFor(() => expect(fs.existsSync(`${app.dataDirectory}/icloud/Files/a.txt`)).toBe(true));
});

test('signed out, the switch is disabled with the reason', async () => {
  await openSettings('signed_out');

  expect(await screen.findByText(/Sign in to iCloud/)).toBeVisible();
  expect(screen.getByRole('switch', { name: 'Sync Local Files' })).toBeDisabled();
});

test('a platform without iCloud does not offer it', async () => {
  await openSettings('unsupported');

  await screen.findByRole('heading', { name: 'About' });
  expect(screen.queryByText('iCloud')).toBeNull();
});
