import { once } from 'node:events';
import net from 'node:net';
import zlib from 'node:zlib';

import { createTestNetwork } from '../../support/test-dependencies';
import { DriverFixture, SHORT_TIMEOUT_MS } from './driver-fixture';
import { FILE_CONTENT, type ScriptedClient } from './scripted-server';

const site = new DriverFixture();

async function getClosedPort() {
  const listener = await site.server.createListener();
  const { port } = listener.address() as net.AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

function parsePortArgument(argument: string) {
  const [highByte, lowByte] = argument.split(',').slice(4).map(Number);
  return highByte * 256 + lowByte;
}

describe('passive mode', () => {
  test("connects to the control connection's peer, not to the address that PASV announces", async () => {
    // The server does not listen on this loopback address.
    const PASV = (client: ScriptedClient) => client.replyToPasv('127.0.0.9');
    await site.connect({ handlers: { EPSV: '500 Unknown command', PASV } });

    expect(await site.listNames()).toEqual(['index.html']);
  });

  test('falls back to PASV when the port of EPSV is refused, and remembers that', async () => {
    const EPSV = async (client: ScriptedClient) =>
      client.reply(`229 (|||${await getClosedPort()}|)`);
    await site.connect({ handlers: { EPSV } });

    await site.listNames();
    site.driver.discardConnections();

    expect(await site.listNames()).toEqual(['index.html']);
    expect(site.server.countCommands('EPSV')).toBe(1);
  });

  test('falls back to PASV when the port of EPSV is filtered', async () => {
    const FILTERED_PORT = 1;
    const network = createTestNetwork();
    const filteringNetwork = Object.create(network, {
      connectSocket: {
        value: (host: string, port: number, timeoutMs: number) =>
          port === FILTERED_PORT
            ? Promise.reject(new Error(`ETIMEDOUT: no answer within ${timeoutMs} ms`))
            : network.connectSocket(host, port, timeoutMs),
      },
    });
    const handlers = { EPSV: `229 (|||${FILTERED_PORT}|)` };
    await site.connect({ handlers }, { dependencies: { network: filteringNetwork } });

    expect(await site.listNames()).toEqual(['index.html']);
  });

  test('names the data connection when neither command works', async () => {
    await site.connect({ handlers: { EPSV: '500 Unknown command', PASV: '425 No free port' } });

    await expect(site.listNames()).rejects.toMatchObject({ code: 'data_connection_failed' });
  });

  test('uses EPSV over IPv6', async () => {
    await site.connect({ host: '::1', handlers: { PASV: '522 Use EPSV' } }, { host: '::1' });

    expect(await site.listNames()).toEqual(['index.html']);
  });
});

describe('active mode', () => {
  test("accepts a data connection from the server's address only", async () => {
    async function PORT(client: ScriptedClient, argument: string) {
      const target = { host: '127.0.0.1', port: parsePortArgument(argument) };
      const otherSocket = net.connect({ ...target, localAddress: '127.0.0.2' });
      await once(otherSocket.on('error', () => {}).end('content from another host'), 'connect');
      client.dataSocket = Promise.resolve(net.connect(target));
      client.reply('200 OK');
    }
    await site.connect({ handlers: { PORT } }, { passive: false });

    expect(await site.download()).toBe(FILE_CONTENT);
  });

  test('names the data connection when the server cannot reach the client', async () => {
    const handlers = { PORT: '200 OK', RETR: '425 Failed to establish connection.' };
    await site.connect({ handlers }, { passive: false });

    await expect(site.download()).rejects.toMatchObject({ code: 'data_connection_failed' });
  });
});

describe('completion', () => {
  async function sendWithoutReply(client: ScriptedClient) {
    await client.sendData(FILE_CONTENT, null);
    client.socket.destroy();
  }

  test('confirms a download by its size when the final reply is lost', async () => {
    await site.connect({ handlers: { RETR: sendWithoutReply } });

    expect(await site.download()).toBe(FILE_CONTENT);
  });

  test('fails a short download when the final reply is lost', async () => {
    await site.connect({ handlers: { RETR: sendWithoutReply, SIZE: '213 5000' } });

    await expect(site.download()).rejects.toMatchObject({ code: 'connection_lost' });
  });

  test('confirms an upload by its size when the final reply never comes', async () => {
    const STOR = (client: ScriptedClient) => client.receiveData(null);
    await site.connect({ handlers: { STOR } }, { timeoutMs: SHORT_TIMEOUT_MS });

    expect(await site.upload()).toMatchObject({ size: FILE_CONTENT.length });
  });

  test('fails a download that the server reports as aborted', async () => {
    const RETR = (client: ScriptedClient) => client.sendData('01234', '451 Read error');
    await site.connect({ handlers: { RETR } });

    await expect(site.download()).rejects.toMatchObject({ serverReply: '451 Read error' });
  });

  test('waits for the data when the final reply comes first', async () => {
    async function RETR(client: ScriptedClient) {
      const socket = await client.startTransfer();
      client.socket.write('226 Done\r\n', () => setTimeout(() => socket.end(FILE_CONTENT), 50));
    }
    await site.connect({ handlers: { RETR } });

    expect(await site.download()).toBe(FILE_CONTENT);
  });

  test('times out when the data stops', async () => {
    const RETR = async (client: ScriptedClient) => (await client.startTransfer()).write('01234');
    await site.connect({ handlers: { RETR } }, { timeoutMs: SHORT_TIMEOUT_MS });

    await expect(site.download()).rejects.toMatchObject({ code: 'timeout' });
  });

  test.each(['552 Quota exceeded', '451 Write error: No space left on device'])(
    'names a full disk after the reply %j',
    async (reply) => {
      await site.connect({ handlers: { STOR: (client) => client.receiveData(reply) } });

      await expect(site.upload()).rejects.toMatchObject({ code: 'remote_disk_full' });
    },
  );

  test('reports an unknown size when SIZE is refused after an upload', async () => {
    await site.connect({ handlers: { SIZE: '550 SIZE not allowed in ASCII mode' } });

    expect(await site.upload()).toMatchObject({ size: null });
  });
});

describe('restart', () => {
  test('does not send STOR after a refused REST', async () => {
    await site.connect({ handlers: { REST: '502 Not implemented' } });

    await expect(site.upload({ offset: 4 })).rejects.toMatchObject({ code: 'unsupported' });
    expect(site.server.countCommands('STOR')).toBe(0);
  });

  test('reports a restart that is refused at STOR as unsupported', async () => {
    const handlers = { REST: '350 OK', STOR: '451 Append/Restart not permitted, try again' };
    await site.connect({ handlers });

    await expect(site.upload({ offset: 4 })).rejects.toMatchObject({ code: 'unsupported' });
  });
});

describe('MODE Z', () => {
  test('inflates a download', async () => {
    const RETR = (client: ScriptedClient) => client.sendData(zlib.deflateSync(FILE_CONTENT));
    await site.connect({ handlers: { MODE: '200 OK', RETR } }, { compression: true });

    expect(await site.download()).toBe(FILE_CONTENT);
  });

  test('deflates an upload', async () => {
    await site.connect({ handlers: { MODE: '200 OK' } }, { compression: true });

    await site.upload();

    expect(String(zlib.inflateSync(site.server.uploads[0]))).toBe(FILE_CONTENT);
  });

  test('fails a download whose compressed stream is cut short', async () => {
    const RETR = (client: ScriptedClient) =>
      client.sendData(zlib.deflateSync(FILE_CONTENT).subarray(0, 8));
    await site.connect({ handlers: { MODE: '200 OK', RETR } }, { compression: true });

    await expect(site.download()).rejects.toMatchObject({ code: 'protocol_error' });
  });

  test('transfers uncompressed when the server refuses it', async () => {
    await site.connect({ handlers: { MODE: '504 Bad MODE command' } }, { compression: true });

    expect(await site.download()).toBe(FILE_CONTENT);
  });
});
