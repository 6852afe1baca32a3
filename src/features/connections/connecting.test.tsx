import { screen } from '@testing-library/react-native';

import { createNodeEngine } from '../../../dev/node-engine';
import { closeExtraServers, startExtraServer } from '../../../test/support/extra-servers';
import { createApp, openSite, pressControl } from '../../../test/support/render-app';
import { chooseSiteAction, fillFields, saveSite } from '../../../test/support/site-actions';

afterEach(closeExtraServers);

const findListing = () => screen.findByRole('button', { name: 'assets' });

async function launchWithServer(config: Parameters<typeof startExtraServer>[1]) {
  const app = await createApp();
  const server = await startExtraServer(app, config);
  app.sites.push(server.site);
  await app.launch();
  return { app, server };
}

/** Trusts a server, then relaunches after another one has taken over its port. */
async function launchWithChangedIdentity(protocol: 'sftp' | 'ftps_explicit') {
  const { app, server } = await launchWithServer({ protocol });
  await openSite(server.site);
  await server.close();
  await startExtraServer(app, { protocol, port: server.site.port });
  await app.launch();
}

test.each(['sftp', 'ftps_explicit'] as const)(
  'a changed %s identity shows both fingerprints and blocks the connection',
  async (protocol) => {
    await launchWithChangedIdentity(protocol);

    await pressControl('Staging');
    await screen.findByText('Received now');
    const fingerprints = screen.getAllByText(/^SHA256:|^([\dA-F]{2}:){8}/i);
    expect(new Set(fingerprints.map(({ props }) => props.children)).size).toBe(2);
    await pressControl("Don't connect");

    expect(await screen.findByText("The server's identity changed")).toBeVisible();
  },
);

test('a changed certificate can be replaced explicitly', async () => {
  await launchWithChangedIdentity('ftps_explicit');

  await pressControl('Staging');
  await pressControl('Replace the certificate…');
  await pressControl('Replace and connect');

  expect(await findListing()).toBeVisible();
});

test('a host key that was forgotten in the Site Editor is asked about as a new one', async () => {
  await launchWithChangedIdentity('sftp');

  await chooseSiteAction('Staging', 'Edit');
  await pressControl('Forget this host key');
  await pressControl('Forget');
  await pressControl('Cancel');
  await pressControl('Staging');

  expect(await screen.findByText('Trust this server?')).toBeVisible();
});

test('a declined certificate receives no login', async () => {
  await launchWithServer({ protocol: 'ftps_explicit' });

  await pressControl('Staging');
  await pressControl('Cancel');
  await pressControl('Connection log');

  await screen.findByText(/AUTH TLS/);
  expect(screen.queryByText(/^> (USER|PASS)/)).toBeNull();
});

test('a wrong TLS mode offers the other one, which then connects', async () => {
  const app = await createApp({ protocols: ['ftps_explicit'] });
  app.sites[0].protocol = 'ftps_implicit';
  await app.launch();

  await pressControl(app.sites[0].name);
  await pressControl('Use FTPS explicit');
  await pressControl('Trust and connect');

  expect(await findListing()).toBeVisible();
});

test('a one-time code is asked for, and completes the login', async () => {
  await launchWithServer({ protocol: 'sftp', oneTimeCode: '481516' });

  await pressControl('Staging');
  await pressControl('Trust and connect');
  await fillFields({ 'Verification code': '481516' });
  await pressControl('Continue');

  expect(await findListing()).toBeVisible();
});

test('a server that requires a key and a password gets both without a prompt', async () => {
  const app = await createApp();
  const keyPair = await createNodeEngine(app.directory).generatePrivateKey('test');
  const { site } = await startExtraServer(app, {
    protocol: 'sftp',
    authorizedKeys: [keyPair.publicKey],
    requiresKeyAndPassword: true,
  });
  app.sites.push(site);
  app.localFiles.writeFile('id_ed25519', keyPair.privateKey);
  await app.setDeviceState({ pickedPaths: [app.localFiles.getPath('id_ed25519')] });
  await app.launch();

  await chooseSiteAction('Staging', 'Edit');
  await pressControl('Private key', 'radio');
  await pressControl('Key');
  await pressControl('Choose a file');
  await screen.findByText('id_ed25519');
  await saveSite();
  await openSite(site);

  expect(await findListing()).toBeVisible();
});

test('a login with special characters is entered after a refusal and then connects', async () => {
  const login = { username: 'me@bakery.example', password: ' p@ss #1%/ü ' };
  const app = await createApp();
  const { site } = await startExtraServer(app, { protocol: 'ftp', ...login });
  app.sites.push({ ...site, username: 'deploy' });
  await app.launch();

  await pressControl('Staging');
  await pressControl('Edit login');
  await fillFields({ Username: login.username, Password: login.password });
  await saveSite();

  expect(await findListing()).toBeVisible();
});

test('a site that was opened offline connects when the network returns', async () => {
  const app = await createApp({ protocols: ['ftp'], deviceState: { network: 'none' } });
  await app.launch();
  await pressControl(app.sites[0].name);
  await screen.findByText('No network');

  await app.setDeviceState({ network: 'cellular' });

  expect(await findListing()).toBeVisible();
});

test('browsing continues after a network change', async () => {
  const app = await createApp({ protocols: ['sftp'] });
  await app.launch();
  await openSite(app.sites[0]);

  await app.setDeviceState({ network: 'cellular' });
  await pressControl('uploads');

  expect(await screen.findByRole('button', { name: 'storefront.jpg' })).toBeVisible();
});
