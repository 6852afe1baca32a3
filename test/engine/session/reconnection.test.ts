import { CREDENTIALS } from './scripted-server';
import { PROTOCOLS, startSite } from './test-site';

describe.each(PROTOCOLS)('a session over %s', (protocol) => {
  test('reconnects when a save finds its connection dead', async () => {
    const { launch, local, remote } = await startSite(protocol);
    const { session, network } = await launch();
    network.cutConnections();

    await session.uploadFile(local.writeFile('draft', 'saved'), '/index.html');

    expect(remote.readFile('index.html')).toBe('saved');
  });

  test('works again once the network is back', async () => {
    const { session, network } = await (await startSite(protocol)).launch();
    network.goOffline();
    await expect(session.listDirectory('/')).rejects.toMatchObject({ code: 'network_unreachable' });

    network.isOffline = false;

    await expect(session.listDirectory('/')).resolves.toMatchObject({ entries: [] });
  });

  test('never repeats a refused login', async () => {
    const site = await startSite(protocol);
    const onLoginRefused = jest.fn();
    const { session, network } = await site.launch({ onLoginRefused });
    await session.discardConnections();
    await site.restartServer({ password: 'changed' });

    await expect(session.listDirectory('/')).rejects.toMatchObject({ code: 'login_refused' });
    await expect(session.getEntry('/')).rejects.toMatchObject({ code: 'login_refused' });

    expect(network.connectionCount).toBe(2);
    expect(onLoginRefused).toHaveBeenCalledTimes(1);
  });

  test('rejects calls after it was closed', async () => {
    const { session } = await (await startSite(protocol)).launch();

    await session.close();

    await expect(session.listDirectory('/')).rejects.toMatchObject({ code: 'cancelled' });
  });

  test('logs the login without the password', async () => {
    const { session } = await (await startSite(protocol)).launch();

    const logText = (await session.getLog()).map(({ text }) => text).join('\n');

    expect(logText).toContain(CREDENTIALS.username);
    expect(logText).not.toContain(CREDENTIALS.password);
  });
});
