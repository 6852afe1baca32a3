import fs from 'node:fs';

import type { ServerRequest, ServerScript } from './scripted-server';
import { PROTOCOLS, startSite } from './test-site';

function refuseTemporaryFiles({ kind, path }: ServerRequest) {
  return kind === 'write' && path.startsWith('/.') ? 'permission' : undefined;
}

describe.each(PROTOCOLS)('uploading over an existing file over %s', (protocol) => {
  async function startWithFile(script: ServerScript = {}, mode = 0o644) {
    const site = await startSite(protocol, script);
    site.remote.writeFile('index.php', 'the old content', mode);
    const { session } = await site.launch();
    const save = (content: string, remotePath = '/index.php', options = {}) =>
      session.uploadFile(site.local.writeFile('draft', content), remotePath, options);
    return { ...site, session, save };
  }

  test('writes to an unguessable sibling that keeps the extension', async () => {
    const writtenPaths: string[] = [];
    const { save } = await startWithFile({
      onRequest: ({ kind, path }) => void (kind === 'write' && writtenPaths.push(path)),
    });

    await save('new');

    expect(writtenPaths).toEqual([expect.stringMatching(/^\/\.[0-9a-f]{24}\.index\.php$/)]);
  });

  test.each(['755', '600', '666', '2755'])('keeps the mode %s', async (mode) => {
    const { save, remote } = await startWithFile({}, parseInt(mode, 8));

    await save('new');

    expect([remote.readFile('index.php'), remote.getMode('index.php')]).toEqual(['new', mode]);
  });

  test.each([
    ['shorter', 'a rename', 'x', {}],
    ['empty', 'a rename', '', {}],
    ['shorter', 'an in-place write', 'x', { onRequest: refuseTemporaryFiles }],
    ['empty', 'an in-place write', '', { onRequest: refuseTemporaryFiles }],
  ])('leaves no old bytes when %s content is saved by %s', async (_size, _how, content, script) => {
    const { save, remote } = await startWithFile(script);

    await save(content);

    expect(remote.readTree('')).toEqual({ 'index.php': content });
  });

  test('names a full disk as the cause, and does not write in place', async () => {
    const { save, remote } = await startWithFile({
      onRequest: ({ kind, path }) =>
        kind === 'write' && path !== '/index.php' ? 'quota' : undefined,
    });

    await expect(save('new')).rejects.toMatchObject({ code: 'remote_disk_full' });

    expect(remote.readTree('')).toEqual({ 'index.php': 'the old content' });
  });

  test('restores a file that the server deleted when an in-place write hit the quota', async () => {
    let isOverQuota = true;
    const site = await startWithFile(
      {
        onRequest(request) {
          if (request.kind !== 'write' || request.path !== '/index.php' || !isOverQuota) {
            return refuseTemporaryFiles(request);
          }
          isOverQuota = false;
          fs.rmSync(site.remote.getPath('index.php'));
          return 'quota';
        },
      },
      0o644,
    );

    await expect(site.save('new')).rejects.toMatchObject({ code: 'remote_disk_full' });

    expect(site.remote.readTree('')).toEqual({ 'index.php': 'the old content' });
  });

  test('writes in place, with a warning, when the server refuses to set the mode', async () => {
    const { save, remote } = await startWithFile(
      { onRequest: ({ kind }) => (kind === 'chmod' ? 'permission' : undefined) },
      0o666,
    );
    const onWarning = jest.fn();

    await save('new', '/index.php', { onWarning });

    expect([remote.readTree(''), remote.getMode('index.php')]).toEqual([
      { 'index.php': 'new' },
      '666',
    ]);
    expect(onWarning).toHaveBeenCalledWith(expect.objectContaining({ path: '/index.php' }));
  });

  test('writes in place when the server refuses every rename', async () => {
    const { save, remote } = await startWithFile({
      onRequest: ({ kind }) => (kind === 'rename' ? 'permission' : undefined),
    });

    await save('new');

    expect(remote.readTree('')).toEqual({ 'index.php': 'new' });
  });

  test('keeps the file when the server refuses every write', async () => {
    const { save, remote, state } = await startWithFile({
      onRequest: ({ kind }) => (kind === 'write' ? 'permission' : undefined),
    });

    await expect(save('new')).rejects.toMatchObject({ code: 'permission_denied' });

    expect([remote.readTree(''), state.listFiles()]).toEqual([
      { 'index.php': 'the old content' },
      [],
    ]);
  });

  test('creates a new file directly when the server refuses dotfiles', async () => {
    const { save, remote } = await startWithFile({ onRequest: refuseTemporaryFiles });

    await save('new', '/about.php');

    expect(remote.readFile('about.php')).toBe('new');
  });

  test('removes a directly written new file that hit the quota', async () => {
    const { save, remote } = await startWithFile({
      onRequest: (request) =>
        refuseTemporaryFiles(request) ?? (request.kind === 'write' ? 'quota' : undefined),
    });

    await expect(save('new', '/about.php')).rejects.toMatchObject({ code: 'remote_disk_full' });

    expect(remote.listFiles()).toEqual(['index.php']);
  });

  test('writes to the target of a chain of links and keeps the links', async () => {
    const { save, remote } = await startWithFile();
    fs.mkdirSync(remote.getPath('current'));
    fs.symlinkSync('../index.php', remote.getPath('current/second.php'));
    fs.symlinkSync('current/second.php', remote.getPath('first.php'));

    await save('new', '/first.php');

    expect(remote.readFile('index.php')).toBe('new');
    expect(fs.readlinkSync(remote.getPath('first.php'))).toBe('current/second.php');
    expect(fs.readlinkSync(remote.getPath('current/second.php'))).toBe('../index.php');
  });

  test('follows a relative link from its real directory when the parent is a link', async () => {
    const { save, remote } = await startWithFile();
    remote.writeFile('releases/index.php', 'the shared file');
    fs.mkdirSync(remote.getPath('releases/5'));
    fs.symlinkSync('releases/5', remote.getPath('current'));
    fs.symlinkSync('../index.php', remote.getPath('releases/5/link.php'));
    fs.utimesSync(remote.getPath('index.php'), 1000, 1000);

    await save('new', '/current/link.php');

    expect([remote.readFile('releases/index.php'), remote.readFile('index.php')]).toEqual([
      'new',
      'the old content',
    ]);
  });

  test('ends at a loop of links', async () => {
    const { save, remote } = await startWithFile();
    fs.symlinkSync('loop', remote.getPath('loop'));

    await expect(save('new', '/loop')).rejects.toMatchObject({ code: 'limit_exceeded' });
  });

  test('refuses to replace a directory', async () => {
    const { save, remote } = await startWithFile();
    remote.writeFile('images/logo.png', 'logo');

    await expect(save('new', '/images')).rejects.toMatchObject({ code: 'already_exists' });
  });

  test('replaces a file whose name has the maximum length', async () => {
    const { save, remote } = await startWithFile();
    const name = `${'n'.repeat(251)}.php`;
    remote.writeFile(name, 'old');

    await save('new', `/${name}`);

    expect(remote.readFile(name)).toBe('new');
  });

  test('applies simultaneous saves of one file in call order', async () => {
    const { session, local, remote } = await startWithFile({ refusesOverwritingRename: true });
    const paths = [local.writeFile('first', 'x'.repeat(500_000)), local.writeFile('last', 'last')];

    await Promise.all(paths.map((path) => session.uploadFile(path, '/index.php')));

    expect(remote.readTree('')).toEqual({ 'index.php': 'last' });
  });

  test('removes its temporary file when it is cancelled', async () => {
    const controller = new AbortController();
    const { save, remote } = await startWithFile({
      onRequest: ({ kind }) => void (kind === 'chmod' && controller.abort()),
    });

    const result = save('new', '/index.php', { signal: controller.signal });

    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    expect(remote.readTree('')).toEqual({ 'index.php': 'the old content' });
  });

  test('changes the target only inside a background task', async () => {
    let isInBackgroundTask = false;
    const renameStates: boolean[] = [];
    const site = await startSite(protocol, {
      refusesOverwritingRename: true,
      onRequest: ({ kind }) => void (kind === 'rename' && renameStates.push(isInBackgroundTask)),
    });
    site.remote.writeFile('index.php', 'old');
    function runBackgroundTask<Result>(task: () => Promise<Result>) {
      isInBackgroundTask = true;
      return task().finally(() => (isInBackgroundTask = false));
    }
    const { session } = await site.launch({ dependencies: { runBackgroundTask } });

    await session.uploadFile(site.local.writeFile('draft', 'new'), '/index.php');

    expect(renameStates).toEqual([true, true, true]);
  });
});
