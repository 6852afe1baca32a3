import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';

import type { RemoteSession } from '@engine';

import { prepareRealSite } from './real-session';
import { startDropbear, startOpenSsh, startProftpd } from './servers';

type RealSite = Awaited<ReturnType<typeof prepareRealSite>>;

function createKey(type: string) {
  const directory = fs.mkdtempSync(`${os.tmpdir()}/client-key-`);
  execFileSync('ssh-keygen', ['-q', '-N', '', '-t', type, '-f', `${directory}/key`]);
  const privateKey = fs.readFileSync(`${directory}/key`, 'utf8');
  const authorizedKeys = [fs.readFileSync(`${directory}/key.pub`, 'utf8')];
  fs.rmSync(directory, { recursive: true });
  return { privateKey, authorizedKeys };
}

async function expectRoundTrip(
  { server, directory }: RealSite,
  session: RemoteSession,
  name = 'a',
) {
  const expected = randomBytes(600_000);
  fs.writeFileSync(`${directory}/${name}`, expected);
  await session.uploadFile(`${directory}/${name}`, `${server.remoteRoot}/${name}`);
  await session.downloadFile(`${server.remoteRoot}/${name}`, `${directory}/${name}.copy`);
  expect(expected.equals(fs.readFileSync(`${server.rootDirectory}/${name}`))).toBe(true);
  expect(expected.equals(fs.readFileSync(`${directory}/${name}.copy`))).toBe(true);
}

describe('login', () => {
  test.each(['ed25519', 'ecdsa', 'rsa'])('OpenSSH accepts an %s key', async (type) => {
    const { privateKey, authorizedKeys } = createKey(type);
    const site = await prepareRealSite(startOpenSsh({ authorizedKeys }));

    const session = await site.openSession({ privateKey, password: undefined });

    expect(await session.getHomeDirectory()).toBe(site.server.remoteRoot);
  });

  test.each(['publickey,password', 'password,publickey'])(
    'OpenSSH accepts both credentials in the order %s',
    async (methods) => {
      const { privateKey, authorizedKeys } = createKey('ed25519');
      const configLines = [`AuthenticationMethods ${methods}`];
      const site = await prepareRealSite(startOpenSsh({ authorizedKeys, configLines }));

      const session = await site.openSession({ privateKey });

      expect(await session.getHomeDirectory()).toBe(site.server.remoteRoot);
    },
  );

  test('works on an account that may only use SFTP', async () => {
    const site = await prepareRealSite(
      startOpenSsh({ configLines: ['ForceCommand internal-sftp'] }),
    );

    await expectRoundTrip(site, await site.openSession());
  });

  test('reports text that the account prints instead of starting SFTP', async () => {
    const site = await prepareRealSite(
      startOpenSsh({ configLines: ['ForceCommand echo No access'] }),
    );

    await expect(site.openSession()).rejects.toMatchObject({
      code: 'shell_output',
      serverReply: 'No access',
    });
  });

  test.each([
    ['OpenSSH', () => startOpenSsh()],
    ['Dropbear', () => startDropbear()],
    ['ProFTPD', () => startProftpd({ protocol: 'sftp' })],
  ])('%s refuses a wrong password', async (_name, startServer) => {
    const site = await prepareRealSite(startServer());

    await expect(site.openSession({ password: 'wrong' })).rejects.toMatchObject({
      code: 'login_refused',
    });
  });
});

describe('algorithms', () => {
  test.each([
    'KexAlgorithms ecdh-sha2-nistp256',
    'KexAlgorithms ecdh-sha2-nistp521',
    'KexAlgorithms diffie-hellman-group14-sha256',
    'KexAlgorithms diffie-hellman-group16-sha512',
    'HostKeyAlgorithms ecdsa-sha2-nistp256',
    'HostKeyAlgorithms rsa-sha2-512',
    'Ciphers aes256-gcm@openssh.com',
    'Ciphers aes256-ctr',
    'Ciphers chacha20-poly1305@openssh.com',
  ])('transfers a file with %s', async (configLine) => {
    const site = await prepareRealSite(
      startOpenSsh({ hostKeyTypes: ['ed25519', 'ecdsa', 'rsa'], configLines: [configLine] }),
    );

    await expectRoundTrip(site, await site.openSession());
  });

  test('names a key exchange that cannot be negotiated', async () => {
    const configLines = ['KexAlgorithms diffie-hellman-group1-sha1'];
    const site = await prepareRealSite(startOpenSsh({ configLines }));

    await expect(site.openSession()).rejects.toMatchObject({
      code: 'negotiation_failed',
      message: expect.stringContaining('key exchange'),
    });
  });

  test('keeps one connection through many key re-exchanges', async () => {
    const site = await prepareRealSite(startOpenSsh({ configLines: ['RekeyLimit 256K'] }));
    const session = await site.openSession();

    await Promise.all(['a', 'b', 'c', 'd'].map((name) => expectRoundTrip(site, session, name)));

    const lines = (await session.getLog()).map(({ text }) => text);
    expect(lines.filter((line) => line.startsWith('Negotiated')).length).toBeGreaterThan(2);
    expect(lines.filter((line) => line.startsWith('Connecting'))).toHaveLength(1);
  });
});
