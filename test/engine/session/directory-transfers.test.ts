import fs from 'node:fs';

import type { RemoteSession, TransferOptions, TransferProgress } from '@engine';

import type { ServerScript } from './scripted-server';
import {
  createContent,
  createResumeStore,
  PROTOCOLS,
  startSite,
  type TestDirectory,
} from './test-site';

function writeTree(directory: TestDirectory, fileCount: number) {
  for (let index = 0; index < fileCount; index += 1) {
    directory.writeFile(`site/d${index % 20}/f${index}`, createContent(`${index}:`, 2000));
  }
}

describe.each(PROTOCOLS)('over %s', (protocol) => {
  describe.each(['write', 'read'] as const)('a directory transfer that will %s files', (kind) => {
    async function startTransfer(script: ServerScript = {}) {
      const site = await startSite(protocol, script);
      const isUpload = kind === 'write';
      const [source, target] = isUpload ? [site.local, site.remote] : [site.remote, site.local];
      function runTransfer(session: RemoteSession, options?: TransferOptions) {
        const localPath = site.local.getPath('site');
        if (isUpload) return session.uploadDirectory(localPath, '/site', options);
        return session.downloadDirectory('/site', localPath, options);
      }
      return { ...site, ...(await site.launch()), source, target, transfer: runTransfer };
    }

    test('resumes 200 files after a relaunch without repeating the finished ones', async () => {
      let requestCount = 0;
      const site = await startTransfer({
        onRequest(request) {
          if (request.kind !== kind) return;
          requestCount += 1;
          if (requestCount === 180 && !site.network.wasCut) site.network.goOffline();
        },
      });
      writeTree(site.source, 200);
      const store = createResumeStore();
      await expect(site.transfer(site.session, store.getOptions())).rejects.toBeDefined();
      const { session } = await site.launch();
      requestCount = 0;

      await site.transfer(session, store.getOptions());

      expect(site.target.readTree('site')).toEqual(site.source.readTree('site'));
      // At most 100 files are in flight, so at least 80 had finished.
      expect(requestCount).toBeLessThanOrEqual(120);
      expect(store.getState().length).toBeLessThan(100);
    });

    test('survives a dropped connection', async () => {
      let requestCount = 0;
      const site = await startTransfer({
        onRequest(request) {
          if (request.kind === kind && ++requestCount === 15) site.network.cutConnections();
        },
      });
      writeTree(site.source, 30);

      await site.transfer(site.session);

      expect(site.target.readTree('site')).toEqual(site.source.readTree('site'));
    });

    test('continues after a refused file, and lists it', async () => {
      const { source, target, session, transfer } = await startTransfer({
        onRequest: (request) =>
          request.kind === kind && request.path === '/site/d1/f1' ? 'permission' : undefined,
      });
      writeTree(source, 3);

      await expect(transfer(session)).rejects.toMatchObject({
        code: 'partial_failure',
        failures: [{ path: '/site/d1/f1', code: 'permission_denied' }],
      });
      expect(target.listFiles()).toEqual(['site/d0/f0', 'site/d2/f2']);
    });

    test('merges into an existing directory', async () => {
      const { source, target, session, transfer } = await startTransfer();
      source.writeFile('site/shared', 'new');
      target.writeFile('site/shared', 'the old content');
      target.writeFile('site/other', 'other');

      await transfer(session);

      expect(target.readTree('site')).toEqual({ '/other': 'other', '/shared': 'new' });
    });

    test('ends with progress that equals its totals', async () => {
      const { source, session, transfer } = await startTransfer();
      writeTree(source, 3);
      source.writeFile('site/large', createContent('large', 1_500_000));
      const reports: TransferProgress[] = [];

      await transfer(session, { onProgress: (progress) => reports.push(progress) });

      const bytesTotal = 1_506_000;
      expect(reports.at(-1)).toEqual({
        bytesDone: bytesTotal,
        bytesTotal,
        filesDone: 4,
        filesTotal: 4,
      });
    });

    test('refuses a tree deeper than 64 levels', async () => {
      const { source, session, transfer } = await startTransfer();
      source.writeFile(`site/${'d/'.repeat(65)}file`, 'deep');

      await expect(transfer(session)).rejects.toMatchObject({ code: 'limit_exceeded' });
    });
  });

  test('an upload stops at a full disk and leaves no partial file', async () => {
    const { local, remote, launch } = await startSite(protocol, {
      onRequest: ({ kind }) => (kind === 'write' ? 'quota' : undefined),
    });
    writeTree(local, 3);
    const { session } = await launch();

    const upload = session.uploadDirectory(local.getPath('site'), '/site');

    await expect(upload).rejects.toMatchObject({ code: 'remote_disk_full' });
    expect(remote.listFiles()).toEqual([]);
  });

  test('a download copies a linked file and skips a linked directory with a warning', async () => {
    const { local, remote, launch } = await startSite(protocol);
    remote.writeFile('site/file', 'content');
    fs.symlinkSync('file', remote.getPath('site/alias'));
    fs.symlinkSync('.', remote.getPath('site/loop'));
    const { session } = await launch();
    const onWarning = jest.fn();

    await session.downloadDirectory('/site', local.getPath('site'), { onWarning });

    expect(local.readTree('site')).toEqual({ '/alias': 'content', '/file': 'content' });
    expect(onWarning.mock.calls).toEqual([[{ path: '/site/loop' }]]);
  });
});
