import type { ServerRequest, ServerScript } from './scripted-server';
import { PROTOCOLS, startSite } from './test-site';

describe.each(PROTOCOLS)('recovery over %s', (protocol) => {
  /** Starts a save, and takes the network offline at the first request that `isCutPoint` accepts. */
  async function interruptSave(
    script: ServerScript,
    isCutPoint: (request: ServerRequest, hasTarget: boolean) => boolean,
  ) {
    const site = await startSite(protocol, {
      ...script,
      onRequest(request) {
        if (launch.network.wasCut || !isCutPoint(request, site.remote.readFile('a.php') !== null)) {
          return script.onRequest?.(request);
        }
        launch.network.goOffline();
        return 'permission';
      },
    });
    site.remote.writeFile('a.php', 'the old content');
    const launch = await site.launch();
    const save = launch.session.uploadFile(site.local.writeFile('a.php', 'new content'), '/a.php');
    await expect(save).rejects.toMatchObject({ code: 'network_unreachable' });
    return { ...site, ...launch };
  }

  function interruptBetweenRenames() {
    return interruptSave(
      { refusesOverwritingRename: true },
      ({ kind }, hasTarget) => kind === 'rename' && !hasTarget,
    );
  }

  function interruptInPlaceWrite() {
    return interruptSave(
      { onRequest: ({ kind }) => (kind === 'rename' ? 'permission' : undefined) },
      ({ kind, path }) => kind === 'write' && path === '/a.php',
    );
  }

  test('renames the backup back before the next call of the same session', async () => {
    const { session, network } = await interruptBetweenRenames();
    network.isOffline = false;

    const { entries } = await session.listDirectory('/');

    expect(entries).toMatchObject([{ name: 'a.php', size: 'the old content'.length }]);
  });

  test('keeps a file that someone created after the original was moved aside', async () => {
    const { remote, launch } = await interruptBetweenRenames();
    remote.writeFile('a.php', 'a later change');

    await launch();

    expect(remote.readFile('a.php')).toBe('a later change');
  });

  test('restores a partly written file', async () => {
    const { remote, launch } = await interruptInPlaceWrite();
    remote.writeFile('a.php', 'new con');

    await launch();

    expect(remote.readTree('')).toEqual({ 'a.php': 'the old content' });
  });

  test('keeps a change that someone made after an interrupted in-place write', async () => {
    const { remote, launch, state } = await interruptInPlaceWrite();
    remote.writeFile('a.php', 'fix');

    await launch();

    expect([remote.readTree(''), state.listFiles()]).toEqual([{ 'a.php': 'fix' }, []]);
  });

  test('touches no name that the journal lacks', async () => {
    const { remote, launch } = await interruptBetweenRenames();
    const foreignName = `.${'0'.repeat(24)}.a.php`;
    remote.writeFile(foreignName, "another device's upload");

    await launch();

    expect(remote.listFiles()).toEqual([foreignName, 'a.php']);
  });

  test("leaves another site's records alone", async () => {
    const { state, launch } = await interruptBetweenRenames();
    const records = state.listFiles();

    await launch({ options: { host: 'localhost' } });

    expect(state.listFiles()).toEqual(records);
  });

  test('ignores a damaged record', async () => {
    const { state, launch } = await startSite(protocol);
    state.writeFile(`journal/${'0'.repeat(24)}.json`, '{"version":1,"si');

    const { session } = await launch();

    await expect(session.listDirectory('/')).resolves.toMatchObject({ entries: [] });
  });
});
