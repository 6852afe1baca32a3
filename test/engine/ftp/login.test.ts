import { DriverFixture, SHORT_TIMEOUT_MS } from './driver-fixture';
import type { ScriptedClient } from './scripted-server';
import { waitUntil } from './wait-until';

const site = new DriverFixture();

test('sends credentials with @, # and % verbatim', async () => {
  await site.connect({}, { username: 'web@example.com', password: 'p@ss#50% ' });

  expect(site.server.commands.slice(0, 2)).toEqual(['USER web@example.com', 'PASS p@ss#50% ']);
});

test('logs in anonymously when the username is empty', async () => {
  await site.connect({}, { username: '', password: undefined });

  expect(site.server.commands.slice(0, 2)).toEqual(['USER anonymous', 'PASS anonymous@']);
});

test('tries a refused password only once', async () => {
  const login = site.connect({ handlers: { PASS: '530 Login incorrect.' } });

  await expect(login).rejects.toMatchObject({
    code: 'login_refused',
    serverReply: '530 Login incorrect.',
  });
  expect(site.server.countCommands('PASS')).toBe(1);
});

test('masks the password where the server repeats it', async () => {
  const login = site.connect({ handlers: { PASS: "500 'PASS secret' not understood" } });

  await expect(login).rejects.toMatchObject({ serverReply: "500 'PASS ********' not understood" });
  expect(site.getLogText()).not.toContain('secret');
});

test('withholds the password from a server that requires TLS', async () => {
  const login = site.connect({
    handlers: { USER: '530 Non-anonymous sessions must use encryption.' },
  });

  await expect(login).rejects.toMatchObject({ code: 'tls_required' });
  expect(site.server.countCommands('PASS')).toBe(0);
});

test.each([
  ['greeting', '421 Too many connections (8) from this IP'],
  ['PASS', '530 Sorry, the maximum number of clients (2) for this user are already connected.'],
])('reports a connection limit in the %s reply as such', async (verb, reply) => {
  const login = site.connect({ handlers: { [verb]: reply } });

  await expect(login).rejects.toMatchObject({ code: 'too_many_connections' });
});

test('does not mistake too many failed logins for a connection limit', async () => {
  const login = site.connect({ handlers: { PASS: '530 Too many failed login attempts' } });

  await expect(login).rejects.toMatchObject({ code: 'login_refused' });
});

test('reads a banner with blank and numeric lines that arrives byte by byte', async () => {
  async function sendGreeting(client: ScriptedClient) {
    for (const character of '220-Welcome\r\n\r\n230 users online\r\n220 Ready\r\n') {
      await new Promise((resolve) => client.socket.write(character, () => setImmediate(resolve)));
    }
  }

  await site.connect({
    handlers: { greeting: sendGreeting, PWD: '257 "/home/""web""" is current' },
  });

  expect(site.driver.homeDirectory).toBe('/home/"web"');
});

test('names an SSH server on the FTP port', async () => {
  const login = site.connect({ handlers: { greeting: 'SSH-2.0-OpenSSH_9.2' } });

  await expect(login).rejects.toMatchObject({
    code: 'protocol_mismatch',
    serverReply: 'SSH-2.0-OpenSSH_9.2',
  });
});

test('times out on a reply that never ends', async () => {
  const login = site.connect({ handlers: { USER: '331-Wait' } }, { timeoutMs: SHORT_TIMEOUT_MS });

  await expect(login).rejects.toMatchObject({ code: 'timeout' });
});

test.each([
  ['lines', '220-banner\r\n'],
  ['preliminary replies', '120 Soon\r\n'],
  ['bytes in one line', 'x'],
])('refuses a greeting with endless %s', async (_, text) => {
  const greeting = (client: ScriptedClient) => client.socket.write(text.repeat(100_000));

  await expect(site.connect({ handlers: { greeting } })).rejects.toMatchObject({
    code: 'limit_exceeded',
  });
});

test('closes the socket when the login is aborted', async () => {
  const abortController = new AbortController();

  const login = site.connect(
    { handlers: { USER: () => abortController.abort() } },
    { signal: abortController.signal },
  );

  await expect(login).rejects.toMatchObject({ code: 'cancelled' });
  await waitUntil(() => site.server.clients[0].socket.destroyed);
});

test.each([
  ['utf-8', 1],
  ['windows-1251', 0],
])('with the encoding %s, sends OPTS UTF8 ON %d times', async (encoding, expectedCount) => {
  await site.connect({}, { encoding });

  expect(site.server.commands.filter((line) => line === 'OPTS UTF8 ON')).toHaveLength(
    expectedCount,
  );
});

test('does not request compression unless the site asks for it', async () => {
  await site.connect();

  expect(site.server.countCommands('MODE')).toBe(0);
});

test('sends one command at a time to a server that drops pipelined commands', async () => {
  async function FEAT(client: ScriptedClient) {
    if (client.index === 0) await waitUntil(() => client.queuedLines.includes('EPSV'));
    client.queuedLines.length = 0;
    client.reply('211 No features');
  }

  await site.connect({ handlers: { FEAT } }, { timeoutMs: SHORT_TIMEOUT_MS });

  expect(await site.listNames()).toEqual(['index.html']);
  expect(site.server.clients).toHaveLength(2);
});

test('sends one command at a time to a server that reorders replies', async () => {
  async function FEAT(client: ScriptedClient) {
    if (client.index === 0) await waitUntil(() => client.queuedLines.includes('EPSV'));
    client.queuedLines.reverse();
    client.reply('211 No features');
  }

  await site.connect({ handlers: { FEAT, PWD: '257 "/home"' } });

  expect(site.driver.homeDirectory).toBe('/home');
});
