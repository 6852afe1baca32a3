import { DriverFixture } from './driver-fixture';
import { FILE_CONTENT, type ScriptedClient } from './scripted-server';
import { waitUntil } from './wait-until';

const site = new DriverFixture();

/** Starts a download and never finishes it. */
async function stallDownload(client: ScriptedClient) {
  await client.startTransfer();
}

function startDownloads(count: number) {
  return Array.from({ length: count }, () => site.download());
}

test('runs three transfers at once and keeps a fourth connection for browsing', async () => {
  await site.connect({ handlers: { RETR: stallDownload } });
  void Promise.allSettled(startDownloads(6));
  await waitUntil(() => site.server.countCommands('RETR') === 3);

  expect(await site.listNames()).toEqual(['index.html']);
  expect(site.server.countCommands('RETR')).toBe(3);
  expect(site.server.clients).toHaveLength(4);
});

test('uses one connection for operations that follow each other', async () => {
  await site.connect();

  await site.listNames();
  await site.download();
  await site.upload();

  expect(site.server.clients).toHaveLength(1);
});

test('pipelines concurrent commands on one connection', async () => {
  async function DELE(client: ScriptedClient) {
    await waitUntil(() => site.server.countCommands('DELE') === 3);
    client.reply('250 Deleted');
  }
  await site.connect({ handlers: { DELE } });

  await Promise.all(['/a', '/b', '/c'].map((path) => site.driver.deleteFile(path)));

  expect(site.server.clients).toHaveLength(1);
});

test.each([
  ['greeting', '220 Ready', '421 Too many connections'],
  ['PASS', '230 Logged in', '530 Login incorrect.'],
])(
  'requeues transfers when the %s reply refuses further connections',
  async (verb, acceptance, refusal) => {
    const replyByIndex = (client: ScriptedClient) =>
      client.reply(client.index === 0 ? acceptance : refusal);
    await site.connect({ handlers: { [verb]: replyByIndex } });

    expect(await Promise.all(startDownloads(6))).toEqual(Array(6).fill(FILE_CONTENT));
    expect(site.server.clients.length).toBeLessThanOrEqual(3);
  },
);

test('tries again while the server still counts a closed connection', async () => {
  const greeting = (client: ScriptedClient) =>
    client.reply(client.index === 1 ? '421 Too many connections' : '220 Ready');
  await site.connect({ handlers: { greeting } });

  site.driver.discardConnections();

  expect(await site.listNames()).toEqual(['index.html']);
});

test('tries a password that stopped working once for all waiting calls', async () => {
  const PASS = (client: ScriptedClient) => client.reply(client.index === 0 ? '230 OK' : '530 No');
  await site.connect({ handlers: { PASS } });
  site.driver.discardConnections();

  const results = await Promise.allSettled(startDownloads(3));

  expect(results).toMatchObject(Array(3).fill({ reason: { code: 'login_refused' } }));
  expect(site.server.countCommands('PASS')).toBe(2);
});

test('reconnects in binary mode after an idle timeout', async () => {
  await site.connect();
  site.server.clients[0].socket.end('421 Timeout.\r\n');
  await waitUntil(() => site.getLogText().includes('421 Timeout.'));

  await site.driver.createDirectory('/images');

  expect(site.server.commands.filter((command) => command === 'TYPE I')).toHaveLength(2);
});

test('does not repeat a command whose reply was lost', async () => {
  await site.connect({ handlers: { DELE: (client) => client.socket.destroy() } });

  await expect(site.driver.deleteFile('/a')).rejects.toMatchObject({ code: 'connection_lost' });
  expect(site.server.countCommands('DELE')).toBe(1);
});

test('closes the idle connections too after a transport error', async () => {
  async function RETR(client: ScriptedClient) {
    await waitUntil(() => site.server.countCommands('RETR') === 3);
    await client.sendData(FILE_CONTENT);
  }
  await site.connect({ handlers: { RETR, DELE: (client) => client.socket.destroy() } });
  await Promise.all(startDownloads(3));

  await expect(site.driver.deleteFile('/a')).rejects.toThrow();

  await waitUntil(() => site.server.clients.every(({ socket }) => socket.destroyed));
});

test('fails a running transfer when the connections are discarded', async () => {
  await site.connect({ handlers: { RETR: stallDownload } });
  const download = site.download();
  await waitUntil(() => site.server.countCommands('RETR') === 1);

  site.driver.discardConnections();

  await expect(download).rejects.toMatchObject({ code: 'connection_lost' });
});

test('stays usable after a transfer is cancelled', async () => {
  await site.connect({ handlers: { RETR: stallDownload } });
  const abortController = new AbortController();
  const download = site.download({ signal: abortController.signal });
  await waitUntil(() => site.server.countCommands('RETR') === 1);

  abortController.abort();

  await expect(download).rejects.toMatchObject({ code: 'cancelled' });
  expect(await site.listNames()).toEqual(['index.html']);
});

test.each(['\r', '\n', '\0'])(
  'sends no part of a rename whose target contains %j',
  async (character) => {
    await site.connect();

    const rename = site.driver.renameEntry('/a', `/b${character}DELE /c`);

    await expect(rename).rejects.toMatchObject({ code: 'invalid_name' });
    await site.listNames();
    expect(site.server.countCommands('RNFR')).toBe(0);
  },
);

test('sends no RNTO after a refused RNFR once the server may hold an earlier source', async () => {
  const RNFR = (client: ScriptedClient, path: string) =>
    client.reply(path === '/a' ? '350 Ready' : '550 Failed');
  await site.connect({ handlers: { RNFR, RNTO: '550 Forbidden filename' } });
  await expect(site.driver.renameEntry('/a', '/forbidden')).rejects.toThrow();

  await expect(site.driver.renameEntry('/missing', '/index.html')).rejects.toThrow();

  expect(site.server.commands).not.toContain('RNTO /index.html');
});
