import { closeExtraServers, startExtraServer } from '../support/extra-servers';
import { test } from './support/fixtures';

test.use({ protocols: 'sftp,ftps_explicit,ftp' });
test.afterEach(closeExtraServers);

test('trust prompts', async ({ app, captureScreen }) => {
  await app.launch();
  await app.getControl('Harbor Bakery').first().click();
  await app.getControl('Trust and connect').waitFor();
  await captureScreen('connection-host-key');
  await app.launch();
  await app.getControl('Northside Dental').first().click();
  await app.getControl('Trust and connect').waitFor();
  await captureScreen('connection-certificate');
});

test('changed certificate @phone', async ({ app, captureScreen }) => {
  const server = await startExtraServer(app, { protocol: 'ftps_explicit' });
  app.sites.push(server.site);
  await app.launch();
  await app.openSite(server.site);
  await server.close();
  await startExtraServer(app, { protocol: 'ftps_explicit', port: server.site.port });
  await app.launch();
  await app.pressControl('Staging');
  await app.getControl("Don't connect").waitFor();
  await captureScreen('connection-identity-changed');
});

test('one-time code @phone', async ({ app, captureScreen }) => {
  const { site } = await startExtraServer(app, { protocol: 'sftp', oneTimeCode: '481516' });
  app.sites.push(site);
  await app.launch();
  await app.pressControl('Staging');
  await app.pressControl('Trust and connect');
  await app.getControl('Continue').waitFor();
  await captureScreen('connection-challenge');
});

test('refused login and the log', async ({ app, captureScreen }) => {
  app.sites[2].password = 'stale-bread';
  await app.launch();
  await app.getControl('Old Town Choir').first().click();
  await app.getControl('Edit login').waitFor();
  await captureScreen('connection-login-refused');
  await app.pressControl('Connection log');
  await captureScreen('connection-log');
});

test('wrong TLS mode @phone', async ({ app, captureScreen }) => {
  app.sites[1].protocol = 'ftps_implicit';
  await app.launch();
  await app.pressControl('Northside Dental');
  await app.getControl('Use FTPS explicit').waitFor();
  await captureScreen('connection-tls-mismatch');
});

test('missing login @phone', async ({ app, captureScreen }) => {
  await app.launch();
  await app.longPressControl('Old Town Choir');
  await app.pressControl('Edit');
  await app.pressControl('Remove saved password');
  await app.pressControl('Save');
  await app.pressControl('Old Town Choir');
  await app.getControl('Connect').waitFor();
  await captureScreen('connection-login');
});
