import { screen } from '@testing-library/react-native';

import { createApp, pressControl } from '../../../test/support/render-app';

test('a tab opens its section', async () => {
  const app = await createApp({ protocols: ['sftp'] });
  await app.launch();

  await pressControl('Settings', 'tab');

  expect(await screen.findByRole('tab', { name: 'Settings', selected: true })).toBeVisible();
});

test('a tablet window has the sidebar', async () => {
  const app = await createApp({ window: 'tablet' });
  await app.launch();

  expect(screen.getByRole('button', { name: 'Transfers' })).toBeVisible();
});
