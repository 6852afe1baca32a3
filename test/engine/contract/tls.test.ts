import { randomBytes, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import tls from 'node:tls';

import type { Socket } from '@engine/native/interfaces';

import { createCertificate } from '../../../dev/demo/certificate';
import {
  connectTo,
  connectToPeer,
  getRejectionCode,
  readPeerToEnd,
  readText,
  readToEnd,
  SHORT_TIMEOUT_MS,
  startTlsServer,
  TIMEOUT_MS,
  writeTo,
} from './fixtures';

const certificate = createCertificate();

function startTls(socket: Socket, sessionSource?: Socket, serverName = 'localhost') {
  return socket.startTls({ serverName, timeoutMs: TIMEOUT_MS }, sessionSource);
}

describe('handshake', () => {
  test('describes the certificate of the server', async () => {
    const expected = new X509Certificate(certificate.cert);
    const socket = await connectTo(await startTlsServer(certificate, () => {}));

    const { certificateChain, ...info } = await startTls(socket);

    const hexChain = certificateChain.map((der) => Buffer.from(der).toString('hex'));
    expect(hexChain).toEqual([expected.raw.toString('hex')]);
    expect(info).toEqual({
      fingerprint: expected.fingerprint256,
      subject: 'CN=localhost',
      issuer: 'CN=localhost',
      expiresAt: Date.parse(expected.validTo),
      isHostNameMatched: true,
      isSessionReused: false,
      protocolVersion: 'TLSv1.3',
    });
  });

  test.each([
    ['LOCALHOST', true],
    ['127.0.0.1', true],
    ['example.com', false],
    ['www.localhost', false],
    ['127.0.0.2', false],
  ])('matches the server name %s: %s', async (serverName, expected) => {
    const socket = await connectTo(await startTlsServer(certificate, () => {}));

    expect((await startTls(socket, undefined, serverName)).isHostNameMatched).toBe(expected);
  });

  test.each([
    ['ftp.example.com', 'ftp.example.com'],
    ['127.0.0.1', 'false'],
  ])('for the server name %s, the SNI is %s', async (serverName, expected) => {
    const port = await startTlsServer(certificate, (peer) => peer.end(String(peer.servername)));
    const socket = await connectTo(port);

    await startTls(socket, undefined, serverName);

    expect(await readText(socket)).toBe(expected);
  });

  test('upgrades a connection in place while a read is pending', async () => {
    const { socket, peer } = await connectToPeer();
    peer.write('234 ready');
    await readText(socket);
    const pendingRead = readText(socket);
    const securePeer = new tls.TLSSocket(peer, { isServer: true, ...certificate });
    securePeer.on('error', () => {}).on('secure', () => securePeer.write('secret'));

    await startTls(socket);

    expect(await pendingRead).toBe('secret');
  });

  test('rejects with ENOTTLS when the peer answers in plain text', async () => {
    const { socket, peer } = await connectToPeer();
    peer.once('data', () => peer.write('500 Command not understood\r\n')).resume();

    expect(await getRejectionCode(startTls(socket))).toBe('ENOTTLS');
  });

  test('rejects with ENOTTLS when unread plain text precedes the handshake', async () => {
    const { socket, peer } = await connectToPeer();
    peer.write('234 ready\r\n230 injected\r\n');
    await readText(socket, '234 ready\r\n'.length);

    expect(await getRejectionCode(startTls(socket))).toBe('ENOTTLS');
  });

  test('lets no write fall back to plain text after a failure', async () => {
    const { socket, peer } = await connectToPeer();
    peer.write('220 Welcome\r\n');
    await readText(socket, 1);
    await getRejectionCode(startTls(socket));

    expect(await getRejectionCode(writeTo(socket, 'PASS secret\r\n'))).toBe('ENOTTLS');
  });

  test('rejects with ETLS when the server offers only TLS 1.1', async () => {
    const versions = { minVersion: 'TLSv1', maxVersion: 'TLSv1.1' } as const;
    const socket = await connectTo(await startTlsServer({ ...certificate, ...versions }, () => {}));

    expect(await getRejectionCode(startTls(socket))).toBe('ETLS');
  });

  test('rejects with ECONNRESET when the peer closes', async () => {
    const { socket, peer } = await connectToPeer();
    peer.once('data', () => peer.end()).resume();

    expect(await getRejectionCode(startTls(socket))).toBe('ECONNRESET');
  });

  test('rejects with ETIMEDOUT when the peer is silent', async () => {
    const { socket } = await connectToPeer();

    const handshake = socket.startTls({ serverName: 'localhost', timeoutMs: SHORT_TIMEOUT_MS });

    expect(await getRejectionCode(handshake)).toBe('ETIMEDOUT');
  });

  test('rejects with ECANCELED on close', async () => {
    const { socket, peer } = await connectToPeer();
    const handshake = startTls(socket);
    await once(peer.resume(), 'data');

    socket.close();

    expect(await getRejectionCode(handshake)).toBe('ECANCELED');
  });
});

describe.each(['TLSv1.2', 'TLSv1.3'] as const)('%s', (maxVersion) => {
  const serverOptions = { ...certificate, maxVersion };

  test('resumes one session on several connections to another port', async () => {
    const options = { ...serverOptions, ticketKeys: randomBytes(48) };
    const control = await connectTo(await startTlsServer(options, (peer) => peer.write('220')));
    const { fingerprint } = await startTls(control);
    await readText(control);
    const dataPort = await startTlsServer(options, () => {});

    for (let index = 0; index < 3; index++) {
      const data = await connectTo(dataPort);
      expect(await startTls(data, control)).toMatchObject({
        isSessionReused: true,
        fingerprint,
        protocolVersion: maxVersion,
      });
      data.close();
    }
  });

  test("reports the other server's certificate when it does not resume the session", async () => {
    const control = await connectTo(
      await startTlsServer(serverOptions, (peer) => peer.write('220')),
    );
    await startTls(control);
    await readText(control);
    const other = createCertificate('other.example');
    const data = await connectTo(await startTlsServer({ ...other, maxVersion }, () => {}));

    expect(await startTls(data, control)).toMatchObject({
      isSessionReused: false,
      subject: 'CN=other.example',
    });
  });

  test('reads and writes at the same time', async () => {
    const socket = await connectTo(await startTlsServer(serverOptions, (peer) => peer.pipe(peer)));
    await startTls(socket);
    const expected = randomBytes(20_000_000);

    const echo = readToEnd(socket);
    await writeTo(socket, expected);
    await socket.shutdownOutput(TIMEOUT_MS);

    expect((await echo).equals(expected)).toBe(true);
  });

  test('sends each write in its own record', async () => {
    const { socket, peer } = await connectToPeer();
    const securePeer = new tls.TLSSocket(peer, { isServer: true, ...serverOptions });
    const records: string[] = [];
    securePeer.on('data', (record) => records.push(String(record)));
    const end = readPeerToEnd(securePeer);
    await startTls(socket);

    await Promise.all(['DELE a', 'DELE b', 'DELE c'].map((command) => writeTo(socket, command)));
    await socket.shutdownOutput(TIMEOUT_MS);
    await end;

    expect(records).toEqual(['DELE a', 'DELE b', 'DELE c']);
  });

  test('reads a close without close_notify as the end of the stream', async () => {
    const port = await startTlsServer(serverOptions, (peer) => {
      peer.write('listing', () => peer.destroy());
    });
    const socket = await connectTo(port);
    await startTls(socket);

    expect((await readToEnd(socket)).toString()).toBe('listing');
  });
});
