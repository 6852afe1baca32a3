import { screen, waitFor } from '@testing-library/react-native';
import fs from 'node:fs';

import { startFtpServer } from '../../../../dev/demo/ftp-server';
import { matchRequest } from '../../../../test/support/controlled-server';
import { createApp, openSite, pressControl, typeText } from '../../../../test/support/render-app';
import { createSiteApp, runEntryAction, selectEntries } from '../../../../test/support/render-site';

const getMode = (app, path) => (fs.statSync(app.website.getPath(path)).mode & 0o7777).toString(8);

async function openPermissions(name) {
  const app = await createSiteApp();
  fs.chmodSync(app.website.getPath('about.html'), 0o644);
  await app.browseSite();
  await runEntryAction(name, 'Permissions');
  return app;
}

test('the digits and the checkboxes stay in step', async () => {
  await openPermissions('about.html');

  await typeText('Mode', '0600');
  await pressControl('Group: Write', 'checkbox');

  expect(screen.getByLabelText('Mode')).toHaveDisplayValue('620');
  expect(screen.getByRole('checkbox', { name: 'Everyone: Read' })).not.toBeChecked();
});

test('an invalid mode cannot be applied', async () => {
  await openPermissions('about.html');

  await typeText('Mode', '999');

  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

test("a refusal shows the server's message", async () => {
  const app = await openPermissions('about.html');
  app.server.refuseRequests(matchRequest('SETSTAT'));

  await pressControl('Apply');

  expect(await screen.findByText(/here\. Permission denied$/)).toBeOnTheScreen();
});

test('a recursive change gives files and directories their own modes, and keeps setgid', async () => {
  const app = await openPermissions('assets');
  app.website.writeFile('assets/fonts/a.woff', 'font');
  fs.chmodSync(app.website.getPath('assets/fonts'), 0o2777);

  await pressControl('Apply to everything inside', 'switch');
  await typeText('Mode', '750');
  await pressControl(/^Files/, 'radio');
  await typeText('Mode', '640');
  await pressControl('Apply');

  const paths = ['assets', 'assets/fonts', 'assets/fonts/a.woff'];
  await waitFor(() =>
    expect(paths.map((path) => getMode(app, path))).toEqual(['750', '2750', '640']),
  );
});

test('a selection gets one mode', async () => {
  const app = await createSiteApp();
  await app.browseSite();

  await selectEntries('about.html', 'app.js');
  await pressControl('Permissions');
  await typeText('Mode', '600');
  await pressControl('Apply');

  await waitFor(() =>
    expect([getMode(app, 'about.html'), getMode(app, 'app.js')]).toEqual(['600', '600']),
  );
});

test('a server without CHMOD is offered no permissions', async () => {
  const app = await createApp({ protocols: ['ftp'] });
  const server = await startFtpServer({
    ...app.sites[0],
    port: 0,
    rootDirectory: app.website.getPath('../../..'),
    refuseCommand: (line) =>
      line.startsWith('SITE') ? { code: 550, text: 'Permission denied.' } : undefined,
  });
  app.sites[0].port = server.port;
  await app.launch();
  await openSite(app.sites[0]);

  await selectEntries('about.html');

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Permissions' })).toBeNull());
  await server.close();
});
