import { once } from 'node:events';
import net from 'node:net';
import { setImmediate } from 'node:timers/promises';

import { generatePrivateKey } from '@engine/keys/generate-private-key';

import { startSite, type TestSite } from '../session/test-site';

const key = generatePrivateKey('test');
const authorizedKeys = [key.publicKey];
const KEY_ONLY = { privateKey: key.privateKey, password: undefined };

async function expectLogin(launch: ReturnType<TestSite['launch']>) {
  expect(await (await launch).session.getHomeDirectory()).toBe('/');
}

describe('credentials', () => {
  test('logs in with a key', async () => {
    const site = await startSite('sftp', { sftp: { authorizedKeys } });

    await expectLogin(site.launch({ options: KEY_ONLY }));
  });

  test('passes URL delimiters in the username and password unchanged', async () => {
    const credentials = { username: 'me@example.com', password: 'p@ss:#1%2F/é ' };
    const site = await startSite('sftp', { sftp: credentials });

    await expectLogin(site.launch({ options: credentials }));
  });

  test('continues with the password after the key was accepted', async () => {
    const site = await startSite('sftp', {
      sftp: { authorizedKeys, requiresKeyAndPassword: true },
    });

    await expectLogin(site.launch({ options: { privateKey: key.privateKey } }));
  });

  test('names the missing method when a key alone is not enough', async () => {
    const site = await startSite('sftp', {
      sftp: { authorizedKeys, requiresKeyAndPassword: true },
    });

    await expect(site.launch({ options: KEY_ONLY })).rejects.toMatchObject({
      code: 'login_refused',
      message: expect.stringContaining('password'),
    });
  });

  test.each([
    ['a wrong password', { password: 'wrong' }, 'login_refused'],
    ['an unauthorized key', KEY_ONLY, 'login_refused'],
    ['a damaged key', { privateKey: 'not a key' }, 'key_invalid'],
  ])('refuses %s', async (_case, options, code) => {
    const site = await startSite('sftp');

    await expect(site.launch({ options })).rejects.toMatchObject({ code });
  });
});

describe('a one-time code', () => {
  const script = { sftp: { oneTimeCode: '123456' } };

  test('is asked for once, however many transfers run', async () => {
    const site = await startSite('sftp', script);
    const answerChallenge = jest.fn(async () => ['123456']);
    const { session } = await site.launch({ prompts: { answerChallenge } });
    const localPath = site.local.writeFile('file', 'content');

    await Promise.all(['/a', '/b', '/c'].map((path) => session.uploadFile(localPath, path)));

    const prompts = [{ text: 'Verification code: ', isSecret: true }];
    expect(answerChallenge.mock.calls).toEqual([[expect.objectContaining({ prompts })]]);
  });

  test('may take longer to type than the timeout', async () => {
    const site = await startSite('sftp', script);
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    async function answerChallenge() {
      await setImmediate();
      jest.advanceTimersByTime(60_000);
      jest.useRealTimers();
      return ['123456'];
    }

    await expectLogin(site.launch({ prompts: { answerChallenge } }));
  });

  test.each([
    ['wrong', ['000000'], 'login_refused'],
    ['declined', [], 'cancelled'],
  ])('ends the login when it is %s', async (_case, answers, code) => {
    const site = await startSite('sftp', script);

    const launch = site.launch({ prompts: { answerChallenge: async () => answers } });

    await expect(launch).rejects.toMatchObject({ code });
  });
});

describe('the host key', () => {
  test('is shown with the fingerprint that OpenSSH prints', async () => {
    const site = await startSite('sftp', { sftp: { hostKey: key.privateKey } });
    const verifyIdentity = jest.fn(async () => true);

    await site.launch({ prompts: { verifyIdentity } });

    const identity = { kind: 'host_key', keyType: 'ssh-ed25519', fingerprint: key.fingerprint };
    expect(verifyIdentity.mock.calls).toEqual([[identity]]);
  });

  test('when rejected, ends the login before any credential is sent', async () => {
    const site = await startSite('sftp');
    const onLogLine = jest.fn();

    const launch = site.launch({ prompts: { verifyIdentity: async () => false }, onLogLine });

    await expect(launch).rejects.toMatchObject({ code: 'identity_rejected' });
    expect(onLogLine).not.toHaveBeenCalledWith(expect.objectContaining({ kind: 'command' }));
  });

  test('is verified again when it changes between connections', async () => {
    const site = await startSite('sftp');
    const verifyIdentity = jest.fn().mockResolvedValueOnce(true).mockResolvedValue(false);
    const { session } = await site.launch({ prompts: { verifyIdentity } });

    await site.restartServer();

    await expect(session.listDirectory('/')).rejects.toMatchObject({ code: 'identity_rejected' });
  });
});

describe('a failed handshake', () => {
  async function launchAgainstGreeting(greeting: string, openOptions = {}) {
    const site = await startSite('sftp');
    const server = net.createServer((socket) =>
      socket
        .on('error', () => {})
        .resume()
        .write(greeting),
    );
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const { port } = server.address() as net.AddressInfo;
    return site.launch({ options: { port }, ...openOptions }).finally(() => server.close());
  }

  test('names the algorithm that could not be negotiated', async () => {
    const site = await startSite('sftp', { sftp: { algorithms: { cipher: ['aes128-cbc'] } } });

    await expect(site.launch()).rejects.toMatchObject({
      code: 'negotiation_failed',
      message: expect.stringContaining('cipher'),
    });
  });

  test("quotes a login script's output", async () => {
    const site = await startSite('sftp', { sftp: { shellOutput: 'Welcome back!\n' } });

    await expect(site.launch()).rejects.toMatchObject({
      code: 'shell_output',
      serverReply: 'Welcome back!',
    });
  });

  test('recognizes an FTP server', async () => {
    await expect(launchAgainstGreeting('220 FTP ready\r\n')).rejects.toMatchObject({
      code: 'protocol_mismatch',
      serverReply: '220 FTP ready',
    });
  });

  test('times out on a silent server', async () => {
    const launch = launchAgainstGreeting('', { timeoutMs: 200 });

    await expect(launch).rejects.toMatchObject({ code: 'timeout' });
  });

  test('can be cancelled', async () => {
    const launch = launchAgainstGreeting('', { signal: AbortSignal.timeout(100) });

    await expect(launch).rejects.toMatchObject({ code: 'cancelled' });
  });
});
