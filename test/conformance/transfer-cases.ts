import { randomBytes } from 'node:crypto';
import fs from 'node:fs';

import type { TransferOptions } from '@engine';

import { readTree, type SiteFixture } from './site-fixture';

const CONTENTS: [string, Buffer][] = [
  ['an empty file', Buffer.alloc(0)],
  ['mixed line endings', Buffer.from('a\nb\r\nc\r\0\x1a')],
  ['3 MB of binary data', randomBytes(3_000_000)],
];

/** Large enough that a transfer is still running at its first progress report. */
const LARGE_CONTENT = Buffer.alloc(24_000_000, randomBytes(100_003));

/** Cancels `transfer` once bytes have moved, and resolves with its resume state. */
async function interruptTransfer(transfer: (options: TransferOptions) => Promise<void>) {
  const abortController = new AbortController();
  let resumeState: string | undefined;
  await transfer({
    signal: abortController.signal,
    onResumeState: (state) => (resumeState = state),
    onProgress: ({ bytesDone }) => bytesDone > 0 && abortController.abort(),
  }).catch((error) => expect(error).toMatchObject({ code: 'cancelled' }));
  return resumeState;
}

export function describeTransfers(site: SiteFixture) {
  describe('downloadFile', () => {
    test.each(CONTENTS)('copies %s byte for byte', async (_, content) => {
      site.writeServerTree({ file: content });

      expect((await site.downloadContent('file')).equals(content)).toBe(true);
    });

    test('leaves none of a longer local file', async () => {
      site.writeServerTree({ file: 'short' });
      fs.writeFileSync(site.getLocalPath('download'), 'a much longer version');

      expect(String(await site.downloadContent('file'))).toBe('short');
    });

    test('keeps the local file when the remote file is missing', async () => {
      fs.writeFileSync(site.getLocalPath('download'), 'valid copy');

      await expect(site.downloadContent('missing')).rejects.toMatchObject({ code: 'not_found' });

      expect(readTree(site.localDirectory)).toEqual({ download: 'valid copy' });
    });

    test('reports progress up to the size of the file', async () => {
      site.writeServerTree({ file: Buffer.alloc(500_000) });
      const onProgress = jest.fn();

      await site.session.downloadFile(site.getRemotePath('file'), site.getLocalPath('file'), {
        onProgress,
      });

      expect(onProgress.mock.lastCall[0]).toMatchObject({
        bytesDone: 500_000,
        bytesTotal: 500_000,
      });
    });

    test('completes an interrupted download from its resume state', async () => {
      site.writeServerTree({ file: LARGE_CONTENT });
      const download = (options: TransferOptions) =>
        site.session.downloadFile(site.getRemotePath('file'), site.getLocalPath('file'), options);
      const resumeState = await interruptTransfer(download);

      await download({ resumeState });

      expect(fs.readFileSync(site.getLocalPath('file')).equals(LARGE_CONTENT)).toBe(true);
    });
  });

  describe('uploadFile', () => {
    test.each(CONTENTS)('copies %s byte for byte', async (_, content) => {
      await site.uploadContent('file', content);

      expect(fs.readFileSync(site.getServerPath('file')).equals(content)).toBe(true);
    });

    test.each([
      ['longer', 'a much longer version'],
      ['shorter', 'new'],
      ['empty', ''],
    ])('replaces a file with %s content and leaves nothing else', async (_, content) => {
      site.writeServerTree({ 'index.php': 'old version' });

      await site.uploadContent('index.php', content);

      expect(site.readServerTree()).toEqual({ 'index.php': content });
    });

    test.each([0o600, 0o755])('keeps the mode of a replaced file (%d)', async (mode) => {
      site.writeServerTree({ 'run.cgi': 'old' });
      fs.chmodSync(site.getServerPath('run.cgi'), mode);

      await site.uploadContent('run.cgi', 'new');

      expect(site.readServerTree()).toEqual({ 'run.cgi': 'new' });
      expect(site.getServerMode('run.cgi')).toBe(mode.toString(8));
    });

    test('writes through a link without replacing it', async () => {
      site.writeServerTree({ 'shared/config.php': 'old' });
      site.createServerLink('config.php', 'shared/config.php');

      await site.uploadContent('config.php', 'new');

      expect(fs.readlinkSync(site.getServerPath('config.php'))).toBe('shared/config.php');
      expect(fs.readFileSync(site.getServerPath('shared/config.php'), 'utf8')).toBe('new');
    });

    test('does not replace a directory', async () => {
      site.writeServerTree({ 'images/logo.png': 'logo' });

      await expect(site.uploadContent('images', 'text')).rejects.toThrow();

      expect(site.readServerTree()).toEqual({ 'images/logo.png': 'logo' });
    });

    test('runs more uploads at once than it has connections', async () => {
      const tree = Object.fromEntries([...'abcdefgh'].map((name) => [name, name.repeat(50_000)]));
      for (const name in tree) fs.writeFileSync(site.getLocalPath(name), tree[name]);

      await Promise.all(
        Object.keys(tree).map((name) =>
          site.session.uploadFile(site.getLocalPath(name), site.getRemotePath(name)),
        ),
      );

      expect(site.readServerTree()).toEqual(tree);
    });

    test('completes an interrupted upload from its resume state', async () => {
      fs.writeFileSync(site.getLocalPath('file'), LARGE_CONTENT);
      const upload = (options: TransferOptions) =>
        site.session.uploadFile(site.getLocalPath('file'), site.getRemotePath('file'), options);
      const resumeState = await interruptTransfer(upload);

      await upload({ resumeState });

      expect(fs.readdirSync(site.serverDirectory)).toEqual(['file']);
      expect(fs.readFileSync(site.getServerPath('file')).equals(LARGE_CONTENT)).toBe(true);
    });
  });

  describe('readRange', () => {
    test.each([
      ['at the start', 0, 4, '0123'],
      ['in the middle', 3, 4, '3456'],
      ['up to the end', 6, 4, '6789'],
      ['across the end', 8, 100, '89'],
      ['past the end', 20, 4, ''],
    ])('reads %s', async (_, offset, byteCount, expected) => {
      site.writeServerTree({ 'error.log': '0123456789' });

      const bytes = await site.session.readRange(
        site.getRemotePath('error.log'),
        offset,
        byteCount,
      );

      expect(Buffer.from(bytes).toString()).toBe(expected);
    });

    test('leaves the session usable after stopping early in a large file', async () => {
      site.writeServerTree({ 'error.log': LARGE_CONTENT });

      const bytes = await site.session.readRange(site.getRemotePath('error.log'), 1000, 100_000);

      expect(LARGE_CONTENT.subarray(1000, 101_000).equals(bytes)).toBe(true);
      expect(await site.listNames()).toEqual(['error.log']);
    });
  });
}
