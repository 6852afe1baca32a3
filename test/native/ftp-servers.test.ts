// Behavior that depends on how a real FTP server is configured.
import fs from 'node:fs';

import { readTree, SiteFixture, writeTree } from '../conformance/site-fixture';
import { waitUntil } from '../engine/ftp/wait-until';
import { startProftpd, startPureFtpd, startVsftpd } from './servers';

const TREE = Object.fromEntries(
  Array.from({ length: 12 }, (_, index) => [`files/${index}.txt`, `content ${index}`.repeat(1000)]),
);

describe.each([
  [
    'vsftpd allows 1 connection (421)',
    () => startVsftpd({ protocol: 'ftp', maxConnectionCount: 1 }),
  ],
  [
    'ProFTPD allows 2 connections (530)',
    () => startProftpd({ protocol: 'ftp', maxConnectionCount: 2 }),
  ],
])('when %s', (_, startServer) => {
  const site = new SiteFixture(startServer);

  test('a tree is uploaded while a directory is listed', async () => {
    writeTree(site.localDirectory, TREE);

    const upload = site.session.uploadDirectory(site.localDirectory, site.getRemotePath('www'));
    await Promise.all([upload, site.listNames()]);

    expect(readTree(site.getServerPath('www'))).toEqual(TREE);
  });
});

describe('when ProFTPD closes idle sessions', () => {
  const site = new SiteFixture(() =>
    startProftpd({ protocol: 'ftps_explicit', configLines: ['TimeoutIdle 3'] }),
  );

  test('a save after the timeout succeeds', async () => {
    site.writeServerTree({ 'index.html': 'old' });
    const hasTimedOut = async () =>
      (await site.session.getLog()).some(({ text }) => text.includes('closed the connection'));
    await waitUntil(hasTimedOut);

    await site.uploadContent('index.html', 'new');

    expect(site.readServerTree()).toEqual({ 'index.html': 'new' });
  });
});

describe('when ProFTPD limits the size of an upload', () => {
  const site = new SiteFixture(() =>
    startProftpd({ protocol: 'ftp', configLines: ['MaxStoreFileSize 10 Kb'] }),
  );

  test('a larger replacement names the cause and keeps the live file', async () => {
    site.writeServerTree({ 'index.html': 'old' });

    const upload = site.uploadContent('index.html', Buffer.alloc(5_000_000));

    await expect(upload).rejects.toMatchObject({ code: 'remote_disk_full' });
    expect(site.readServerTree()).toEqual({ 'index.html': 'old' });
  });
});

describe('when Pure-FTPd truncates listings', () => {
  const site = new SiteFixture(() => startPureFtpd({ protocol: 'ftp', maxListingEntryCount: 7 }));

  beforeEach(() => site.writeServerTree(TREE));

  test('the listing is marked incomplete', async () => {
    expect(await site.session.listDirectory(site.getRemotePath('files'))).toMatchObject({
      isComplete: false,
    });
  });

  test('a download of the directory does not report success', async () => {
    const download = site.session.downloadDirectory(site.getRemotePath(), site.getLocalPath('www'));

    await expect(download).rejects.toMatchObject({ failures: [{ code: 'listing_incomplete' }] });
  });

  test('nothing is deleted from the directory', async () => {
    await expect(site.session.deleteEntry(site.getRemotePath('files'))).rejects.toThrow();

    expect(site.readServerTree()).toEqual(TREE);
  });
});

describe.each([
  ['vsftpd', () => startVsftpd({ protocol: 'ftps_explicit' })],
  ['ProFTPD', () => startProftpd({ protocol: 'ftps_explicit' })],
  ['Pure-FTPd', () => startPureFtpd({ protocol: 'ftps_explicit' })],
])('%s over TLS', (_, startServer) => {
  const site = new SiteFixture(startServer);

  test('an unreadable directory is not shown as empty', async () => {
    site.writeServerTree({ 'private/file': '' });
    fs.chmodSync(site.getServerPath('private'), 0o100);

    await expect(site.listNames('private')).rejects.toMatchObject({ code: 'permission_denied' });
  });

  test('a tree download reports an unreadable directory', async () => {
    site.writeServerTree({ 'private/file': '' });
    fs.chmodSync(site.getServerPath('private'), 0o100);

    const download = site.session.downloadDirectory(site.getRemotePath(), site.getLocalPath('www'));

    await expect(download).rejects.toMatchObject({ failures: [{ code: 'permission_denied' }] });
  });

  test('a writable file in a read-only directory is replaced', async () => {
    site.writeServerTree({ 'locked/index.html': 'old version' });
    fs.chmodSync(site.getServerPath('locked'), 0o555);

    await site.uploadContent('locked/index.html', 'new');

    expect(site.readServerTree()).toEqual({ 'locked/index.html': 'new' });
  });

  test('a file makes the round trip in active mode', async () => {
    const session = await site.openSession({ passive: false });

    await site.uploadContent('index.html', 'page', session);

    expect(String(await site.downloadContent('index.html', session))).toBe('page');
  });

  test('a file makes the round trip with compression on, whether or not the server has it', async () => {
    const session = await site.openSession({ compression: true });

    await site.uploadContent('index.html', 'page'.repeat(100_000), session);

    expect(String(await site.downloadContent('index.html', session))).toBe('page'.repeat(100_000));
  });

  test('a Windows-1251 name with the Telnet escape byte 0xFF is kept', async () => {
    const session = await site.openSession({ encoding: 'windows-1251' });

    await site.uploadContent('статья.txt', 'text', session);

    expect(await site.listNames('', session)).toEqual(['статья.txt']);
  });
});

describe('when vsftpd requires TLS', () => {
  const site = new SiteFixture(() => startVsftpd({ protocol: 'ftps_explicit' }));

  test.each([
    ['ftp', 'tls_required'],
    ['ftps_implicit', 'tls_mode_mismatch'],
  ] as const)('a login with %s fails with %s', async (protocol, code) => {
    await expect(site.openSession({ protocol })).rejects.toMatchObject({ code });
  });
});
