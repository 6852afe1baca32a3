import { MAX_CONNECTIONS_PER_ADDRESS } from '@engine/share/limits';

import { PASSWORD, readToEnd, requirePassword, setUpShare, waitUntil } from './share-fixture';

const { startShare, sendRequest, connectFtp, openSocket, openListener } = setUpShare();

const verifyPassword = requirePassword(PASSWORD);

function getWithPassword(password) {
  const credentials = Buffer.from(`guest:${password}`).toString('base64');
  return sendRequest('GET', '/index.html', { headers: { Authorization: `Basic ${credentials}` } });
}

async function logInWithForm() {
  const body = new URLSearchParams({ password: PASSWORD }).toString();
  const { headers } = await sendRequest('POST', '/?login', { body });
  return { headers: { Cookie: headers['set-cookie'][0].split(';')[0] } };
}

function guessPasswords(count) {
  return Promise.all(Array.from({ length: count }, (_, index) => getWithPassword(`${index}`)));
}

afterEach(() => jest.restoreAllMocks());

describe('with a password', () => {
  let server;
  beforeEach(async () => (server = await startShare({ verifyPassword })));

  test('challenges a command-line client', async () => {
    const { headers } = await sendRequest('GET', '/index.html');
    expect(headers['www-authenticate']).toMatch(/^Basic/);
  });

  test('shows a browser the login form', async () => {
    const { text } = await sendRequest('GET', '/', { headers: { Accept: 'text/html' } });
    expect(text).toContain('type="password"');
    expect(text).not.toContain('index.html');
  });

  test('accepts Basic authentication', async () => {
    expect((await getWithPassword(PASSWORD)).status).toBe(200);
  });

  test("accepts the login form's cookie", async () => {
    expect((await sendRequest('GET', '/', await logInWithForm())).status).toBe(200);
  });

  test('refuses FTP commands after a wrong password', async () => {
    const client = await connectFtp({ password: 'wrong' });
    expect(await client.sendCommand('SIZE index.html')).toMatch(/^530/);
  });

  test('checks only five of many parallel guesses', async () => {
    const responses = await guessPasswords(12);
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(7);
  });

  test('applies a lockout to both protocols', async () => {
    await guessPasswords(5);
    expect((await connectFtp({ password: PASSWORD })).loginReply).toMatch(/^530 Too many/);
  });

  test('ends a lockout after 30 seconds', async () => {
    await guessPasswords(5);
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);
    expect((await getWithPassword(PASSWORD)).status).toBe(200);
  });

  test('counts a repeated wrong password once', async () => {
    for (let count = 0; count < 8; count += 1) await connectFtp({ password: 'anonymous@' });
    expect((await getWithPassword(PASSWORD)).status).toBe(200);
  });

  test('logs out every guest when the password changes', async () => {
    const session = await logInWithForm();
    const client = await connectFtp({ password: PASSWORD });
    await server.updateOptions({ readOnly: false, verifyPassword: requirePassword('new') });
    expect(await client.readReply()).toBeUndefined();
    expect((await sendRequest('GET', '/', session)).status).toBe(401);
    expect((await getWithPassword(PASSWORD)).status).toBe(401);
  });

  test('keeps guests logged in when only the read-only switch changes', async () => {
    const client = await connectFtp({ password: PASSWORD });
    await server.updateOptions({ readOnly: true, verifyPassword: requirePassword(PASSWORD) });
    expect(await client.sendCommand('PWD')).toMatch(/^257/);
  });
});

test('logs out guests when a password is first set', async () => {
  const server = await startShare();
  const client = await connectFtp();
  await server.updateOptions({ readOnly: false, verifyPassword });
  expect(await client.readReply()).toBeUndefined();
});

test('lists a client from its login until it disconnects', async () => {
  const onClientsChange = jest.fn();
  await startShare({ onClientsChange });
  (await connectFtp()).socket.end();
  await waitUntil(() => onClientsChange.mock.calls.length === 2);
  expect(onClientsChange.mock.calls).toEqual([
    [[{ ip: '127.0.0.1', protocol: 'ftp', since: expect.any(Number) }]],
    [[]],
  ]);
});

test('reports a change of the files', async () => {
  const onFilesChange = jest.fn();
  await startShare({ onFilesChange });
  await sendRequest('PUT', '/new.txt', { body: 'x' });
  expect(onFilesChange).toHaveBeenCalledTimes(1);
});

test('takes a later port when the first one is busy', async () => {
  const { port } = await openListener();
  expect((await startShare({ httpPort: port })).httpPort).toBeGreaterThan(port);
});

test('refuses a connection over the limit', async () => {
  const server = await startShare();
  await Promise.all(Array.from({ length: MAX_CONNECTIONS_PER_ADDRESS }, () => connectFtp()));
  expect(await readToEnd(openSocket(server.ftpPort))).toMatch(/^421/);
});

test('closes every client when it closes', async () => {
  const server = await startShare();
  const client = await connectFtp();
  await server.close();
  expect(await client.readReply()).toBeUndefined();
});
