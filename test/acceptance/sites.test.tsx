import { screen } from '@testing-library/react-native';

import { createApp, pressControl } from '../support/render-app';
import { chooseSiteAction, fillFields, saveSite } from '../support/site-actions';

test('acceptance 1: an SFTP site added with a blank port appears and uses port 22', async () => {
  const app = await createApp();
  const { engine } = await app.launch();
  // Port 22 does not belong to this test, so the attempt is recorded and never made.
  const openSession = jest
    .spyOn(engine, 'openSession')
    .mockRejectedValue(new Error('Not attempted'));
  expect(await screen.findByText('No sites yet')).toBeVisible();

  await pressControl('Add');
  await fillFields({ Name: 'Bakery', Host: '127.0.0.1', Username: 'deploy', Password: 'rye' });
  await saveSite();
  await pressControl('Bakery');

  await screen.findByRole('button', { name: 'Retry' });
  expect(openSession.mock.calls[0][0]).toMatchObject({ protocol: 'sftp', port: 22 });
});

test('acceptance 2: a wrong FTP password shows "Login refused" and is not retried', async () => {
  const app = await createApp({ protocols: ['ftp'] });
  app.sites[0].password = 'stale-bread';
  await app.launch();

  await pressControl(app.sites[0].name);
  expect(await screen.findByText('Login refused')).toBeVisible();
  await pressControl('Back');
  await chooseSiteAction(app.sites[0].name, 'Connection log');

  expect(await screen.findAllByText(/^> PASS/)).toHaveLength(1);
});
