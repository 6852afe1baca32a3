import fs from 'node:fs';

import type { ServerScript } from './scripted-server';
import { PROTOCOLS, startSite } from './test-site';

const NFC_NAME = 'caf\u00e9';
const NFD_NAME = 'cafe\u0301';

describe.each(PROTOCOLS)('over %s', (protocol) => {
  async function openSite(script?: ServerScript) {
    const site = await startSite(protocol, script);
    return { ...site, ...(await site.launch()) };
  }

  async function openSiteWithLink() {
    const site = await openSite();
    site.remote.writeFile('site/page', 'page');
    site.remote.writeFile('uploads/photo', 'photo');
    fs.symlinkSync('../uploads', site.remote.getPath('site/link'));
    return site;
  }

  describe('deleteEntry', () => {
    test.each(['/site', '/site/link', '/site/link/'])('of %s follows no link', async (path) => {
      const { session, remote } = await openSiteWithLink();

      await session.deleteEntry(path);

      expect(remote.listFiles().filter((name) => name !== 'site/page')).toEqual(['uploads/photo']);
    });

    test('continues after a refused file and lists only that file', async () => {
      const { session, remote } = await openSite({
        onRequest: ({ path }) => (path === '/site/a/b/locked' ? 'permission' : undefined),
      });
      remote.writeFile('site/a/b/locked', '');
      remote.writeFile('site/c/free', '');

      await expect(session.deleteEntry('/site')).rejects.toMatchObject({
        code: 'partial_failure',
        failures: [{ path: '/site/a/b/locked' }],
      });
      expect(fs.readdirSync(remote.getPath('site'))).toEqual(['a']);
    });

    test.each(['', '/', '/site/..', 'site'])('refuses the path %j', async (path) => {
      const { session } = await openSiteWithLink();

      await expect(session.deleteEntry(path)).rejects.toMatchObject({ code: 'invalid_name' });
    });
  });

  describe('changing modes', () => {
    test('keeps the setgid bit when given three digits', async () => {
      const { session, remote } = await openSiteWithLink();
      fs.chmodSync(remote.getPath('site'), 0o2755);

      await session.changeMode('/site', '775');

      expect(remote.getMode('site')).toBe('2775');
    });

    test('recursively gives files and directories their own modes, and skips links', async () => {
      const { session, remote } = await openSiteWithLink();
      fs.chmodSync(remote.getPath('uploads'), 0o755);

      await session.changeModeRecursively('/site', { fileMode: '600', directoryMode: '700' });

      const modes = ['site', 'site/page', 'uploads', 'uploads/photo'].map((p) => remote.getMode(p));
      expect(modes).toEqual(['700', '600', '755', '644']);
    });

    test.each(['', '64', '888', '644\r\nDELE /site/page'])('refuses the mode %j', async (mode) => {
      const { session } = await openSiteWithLink();

      await expect(session.changeMode('/site', mode)).rejects.toThrow('octal digits');
    });
  });

  describe('renameEntry', () => {
    test('refuses an existing target, although the server would overwrite it', async () => {
      const { session, remote } = await openSiteWithLink();

      const rename = session.renameEntry('/site/page', '/uploads/photo');

      await expect(rename).rejects.toMatchObject({ code: 'already_exists' });
      expect(remote.readFile('uploads/photo')).toBe('photo');
    });

    test('merges a directory into the one that it may replace', async () => {
      const { session, remote } = await openSite();
      remote.writeFile('new/css/site.css', 'new');
      remote.writeFile('old/css/site.css', 'old');
      remote.writeFile('old/css/print.css', 'print');

      await session.renameEntry('/new', '/old', { canReplace: true });

      expect(remote.readTree('')).toEqual({
        'old/css/print.css': 'print',
        'old/css/site.css': 'new',
      });
    });

    test('never replaces a directory with a file', async () => {
      const { session } = await openSiteWithLink();

      const rename = session.renameEntry('/site/page', '/uploads', { canReplace: true });

      await expect(rename).rejects.toMatchObject({ code: 'already_exists' });
    });

    test('refuses to move a directory into itself', async () => {
      const { session } = await openSiteWithLink();

      await expect(session.renameEntry('/site', '/site/inner')).rejects.toMatchObject({
        code: 'invalid_name',
      });
    });
  });

  test('createDirectory names an existing entry as the cause', async () => {
    const { session } = await openSiteWithLink();

    await expect(session.createDirectory('/site')).rejects.toMatchObject({
      code: 'already_exists',
    });
  });

  test('getEntry resolves a link that the listing marks as one', async () => {
    const { session } = await openSiteWithLink();

    const { entries } = await session.listDirectory('/site');

    expect(entries.find(({ name }) => name === 'link')?.type).toBe('link');
    expect((await session.getEntry('/site/link'))?.type).toBe('dir');
  });

  describe('Unicode normalization', () => {
    test('gives a new directory and a new file in it NFC names', async () => {
      const { session, local, remote } = await openSite();

      await session.createDirectory(`/${NFD_NAME}`);
      await session.uploadFile(local.writeFile('file', 'new'), `/${NFD_NAME}/${NFD_NAME}`);

      expect(remote.listFiles()).toEqual([`${NFC_NAME}/${NFC_NAME}`]);
    });

    test('gives the files of an uploaded directory NFC names', async () => {
      const { session, local, remote } = await openSite();
      local.writeFile(`site/${NFD_NAME}/${NFD_NAME}`, 'new');

      await session.uploadDirectory(local.getPath('site'), '/site');

      expect(remote.listFiles()).toEqual([`site/${NFC_NAME}/${NFC_NAME}`]);
    });

    test('keeps the NFD name of an existing file', async () => {
      const { session, local, remote } = await openSite();
      remote.writeFile(NFD_NAME, 'old');

      await session.uploadFile(local.writeFile('file', 'new'), `/${NFD_NAME}`);

      expect(remote.readTree('')).toEqual({ [NFD_NAME]: 'new' });
    });
  });

  test('transfers every byte value and line ending unchanged, also after reconnecting', async () => {
    const { session, local } = await openSite();
    const bytes = Buffer.from([13, 10, 10, 13, ...Array.from({ length: 256 }, (_, byte) => byte)]);
    await session.discardConnections();

    await session.uploadFile(local.writeFile('image', bytes), '/image');
    await session.downloadFile('/image', local.getPath('copy'));

    expect(fs.readFileSync(local.getPath('copy'))).toEqual(bytes);
  });

  test('a download of a missing file keeps the local copy', async () => {
    const { session, local } = await openSite();

    const download = session.downloadFile('/missing', local.writeFile('copy', 'valid'));

    await expect(download).rejects.toMatchObject({ code: 'not_found' });
    expect(local.readTree('')).toEqual({ copy: 'valid' });
  });
});
