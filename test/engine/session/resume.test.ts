import fs from 'node:fs';

import type { RemoteSession, TransferOptions } from '@engine';

import type { ServerScript } from './scripted-server';
import {
  createContent,
  createResumeStore,
  PROTOCOLS,
  startSite,
  type TestProtocol,
} from './test-site';

const CONTENT = createContent('first', 300_000);
const KEPT_BYTE_COUNT = 100_000;
// Only a resumed transfer keeps these bytes, which a test puts at the start of the partial file.
const MARKER = 'RESUMED';
const RESUMED_CONTENT = MARKER + CONTENT.slice(MARKER.length);

/** Leaves a partial file of KEPT_BYTE_COUNT bytes, as a dropped connection would. */
async function interruptTransfer(
  protocol: TestProtocol,
  direction: 'upload' | 'download',
  script: ServerScript = {},
) {
  const partialPaths: string[] = [];
  const site = await startSite(protocol, {
    ...script,
    onRequest({ kind, path }) {
      if (launch.network.wasCut || (kind !== 'write' && kind !== 'read')) return undefined;
      partialPaths.push(site.remote.getPath(path));
      launch.network.goOffline();
      return 'permission';
    },
  });
  const isUpload = direction === 'upload';
  const [source, target] = isUpload ? [site.local, site.remote] : [site.remote, site.local];
  source.writeFile('video', CONTENT);
  const store = createResumeStore();
  function runTransfer(session: RemoteSession, options: TransferOptions = store.getOptions()) {
    const localPath = site.local.getPath('video');
    if (isUpload) return session.uploadFile(localPath, '/video', options);
    return session.downloadFile('/video', localPath, options);
  }
  const launch = await site.launch();
  await expect(runTransfer(launch.session)).rejects.toMatchObject({ code: 'network_unreachable' });

  const [logPath] = site.state.listFiles('transfers').filter((path) => path.endsWith('.jsonl'));
  const { id } = JSON.parse(site.state.readFile(logPath)!);
  const downloadPath = site.state.getPath(logPath.replace('progress.jsonl', `${id}.part`));
  const partialPath = isUpload ? partialPaths[0] : downloadPath;
  fs.writeFileSync(partialPath, RESUMED_CONTENT.slice(0, KEPT_BYTE_COUNT));
  const resume = async (options?: TransferOptions) =>
    runTransfer((await site.launch()).session, options);
  return { ...site, source, target, store, partialPath, resume };
}

describe.each(PROTOCOLS)('over %s', (protocol) => {
  describe.each(['upload', 'download'] as const)('an interrupted %s', (direction) => {
    test('has nothing under its final name', async () => {
      const { target } = await interruptTransfer(protocol, direction);

      expect(target.readFile('video')).toBeNull();
    });

    test('continues from the stored bytes after a relaunch', async () => {
      const { target, state, resume } = await interruptTransfer(protocol, direction);

      await resume();

      expect([target.readTree(''), state.listFiles()]).toEqual([{ video: RESUMED_CONTENT }, []]);
    });

    test('restarts when its source has changed at the same size', async () => {
      const { source, target, resume } = await interruptTransfer(protocol, direction);
      const changedContent = `CHANGED${CONTENT.slice(7)}`;
      fs.utimesSync(source.writeFile('video', changedContent), 1e9, 1e9);

      await resume();

      expect(target.readTree('')).toEqual({ video: changedContent });
    });

    test('restarts when its resume state is damaged', async () => {
      const { target, resume } = await interruptTransfer(protocol, direction);

      await resume({ resumeState: '{"version":1,"id":"../../local"}' });

      expect(target.readFile('video')).toBe(CONTENT);
    });

    test('leaves no partial data once its resume state is discarded', async () => {
      const { target, state, store, launch } = await interruptTransfer(protocol, direction);
      const { session } = await launch();

      await session.discardResumeState(store.getState());

      expect([target.listFiles(), state.listFiles()]).toEqual([[], []]);
    });
  });

  test('an upload restarts when the bytes before its offset are wrong', async () => {
    const { target, partialPath, resume } = await interruptTransfer(protocol, 'upload');
    fs.appendFileSync(partialPath, Buffer.alloc(100));

    await resume();

    expect(target.readTree('')).toEqual({ video: CONTENT });
  });

  test('an upload that stored every byte is finished without being sent again', async () => {
    const { target, partialPath, resume } = await interruptTransfer(protocol, 'upload');
    fs.writeFileSync(partialPath, RESUMED_CONTENT);

    await resume();

    expect(target.readTree('')).toEqual({ video: RESUMED_CONTENT });
  });
});

test.each(['upload', 'download'] as const)(
  'an interrupted %s restarts when the FTP server refuses restarts',
  async (direction) => {
    const { target, resume } = await interruptTransfer('ftp', direction, { refusesRestart: true });

    await resume();

    expect(target.readTree('')).toEqual({ video: CONTENT });
  },
);
