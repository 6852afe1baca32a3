import { randomBytes } from 'node:crypto';

import {
  closeAfterTest,
  connectTo,
  connectToPeer,
  getRejectionCode,
  network,
  readPeerToEnd,
  readText,
  readToEnd,
  SHORT_TIMEOUT_MS,
  TIMEOUT_MS,
  writeTo,
} from './fixtures';

/** More than the kernel buffers for a peer that does not read. */
const UNBUFFERABLE_BYTE_COUNT = 48 * 1024 * 1024;

describe('connectSocket', () => {
  test('reports both ends of the connection', async () => {
    const { socket, peer } = await connectToPeer();

    expect([socket.localAddress, socket.localPort]).toEqual(['127.0.0.1', peer.remotePort]);
    expect([socket.remoteAddress, socket.remotePort]).toEqual(['127.0.0.1', peer.localPort]);
  });

  test('resolves a host name to the address that answers', async () => {
    const listener = closeAfterTest(await network.createListener('127.0.0.1', 0));

    const socket = await connectTo(listener.port, 'localhost');

    expect(socket.remoteAddress).toBe('127.0.0.1');
  });

  test('rejects with ECONNREFUSED when nothing listens', async () => {
    const listener = await network.createListener('127.0.0.1', 0);
    listener.close();

    expect(await getRejectionCode(connectTo(listener.port))).toBe('ECONNREFUSED');
  });

  test('rejects an empty host with ENOTFOUND', async () => {
    expect(await getRejectionCode(connectTo(21, ''))).toBe('ENOTFOUND');
  });

  test('rejects a port above 65535 with EINVAL', async () => {
    expect(await getRejectionCode(connectTo(70_000))).toBe('EINVAL');
  });
});

describe('readBytes', () => {
  test('returns at most maxByteCount bytes and keeps the rest', async () => {
    const { socket, peer } = await connectToPeer();
    peer.write('abcdef');

    expect([await readText(socket, 4), await readText(socket, 4)]).toEqual(['abcd', 'ef']);
  });

  test('resolves with undefined on every read after the end of the stream', async () => {
    const { socket, peer } = await connectToPeer();
    peer.end();

    expect([await readText(socket), await readText(socket)]).toEqual([undefined, undefined]);
  });

  test('leaves the socket usable after a timeout', async () => {
    const { socket, peer } = await connectToPeer();
    expect(await getRejectionCode(socket.readBytes(1, SHORT_TIMEOUT_MS))).toBe('ETIMEDOUT');

    peer.write('late');

    expect(await readText(socket)).toBe('late');
  });

  test('rejects with ECONNRESET when the peer resets the connection', async () => {
    const { socket, peer } = await connectToPeer();
    peer.resetAndDestroy();

    expect(await getRejectionCode(readText(socket))).toBe('ECONNRESET');
  });

  test('applies back-pressure to the peer while nothing reads', async () => {
    const { socket, peer } = await connectToPeer();
    peer.write(Buffer.alloc(UNBUFFERABLE_BYTE_COUNT));

    await readText(socket, 1);
    await new Promise((resolve) => setTimeout(resolve, 200));

    expect(peer.writableLength).toBeGreaterThan(0);
  });

  test('serves 60 sockets that wait at the same time', async () => {
    const pairs = await Promise.all(Array.from({ length: 60 }, connectToPeer));
    const reads = pairs.map(({ socket }) => readText(socket));

    for (let index = pairs.length - 1; index >= 0; index--) {
      pairs[index].peer.write(String(index));
      expect(await reads[index]).toBe(String(index));
    }
  });
});

describe('writeBytes', () => {
  test('sends concurrent writes in call order', async () => {
    const { socket, peer } = await connectToPeer();
    const received = readPeerToEnd(peer);
    const chunks = [3_000_000, 1, 70_000, 0, 5].map((byteCount) => randomBytes(byteCount));

    await Promise.all(chunks.map((chunk) => writeTo(socket, chunk)));
    await socket.shutdownOutput(TIMEOUT_MS);

    expect((await received).equals(Buffer.concat(chunks))).toBe(true);
  });

  test('sends the given range as it was at the time of the call', async () => {
    const { socket, peer } = await connectToPeer();
    const bytes = Uint8Array.of(1, 2, 3, 4);

    const write = socket.writeBytes(bytes.buffer, 1, 2, TIMEOUT_MS);
    bytes.fill(0);
    await write;
    await socket.shutdownOutput(TIMEOUT_MS);

    expect([...(await readPeerToEnd(peer))]).toEqual([2, 3]);
  });

  test.each([
    [3, 2],
    [-1, 1],
    [0, NaN],
  ])('rejects offset %d and byteCount %d of 4 bytes with EINVAL', async (offset, byteCount) => {
    const { socket } = await connectToPeer();

    const write = socket.writeBytes(new ArrayBuffer(4), offset, byteCount, TIMEOUT_MS);

    expect(await getRejectionCode(write)).toBe('EINVAL');
  });

  test('times out when the peer does not read', async () => {
    const { socket } = await connectToPeer();

    const write = writeTo(socket, new Uint8Array(UNBUFFERABLE_BYTE_COUNT), SHORT_TIMEOUT_MS);

    expect(await getRejectionCode(write)).toBe('ETIMEDOUT');
  });

  test('rejects when the peer has gone', async () => {
    const { socket, peer } = await connectToPeer();
    peer.destroy();

    const code = await getRejectionCode(writeTo(socket, new Uint8Array(UNBUFFERABLE_BYTE_COUNT)));

    expect(['EPIPE', 'ECONNRESET']).toContain(code);
  });
});

describe('shutdownOutput', () => {
  test('leaves reading possible', async () => {
    const { socket, peer } = await connectToPeer();

    await socket.shutdownOutput(TIMEOUT_MS);
    await readPeerToEnd(peer);
    peer.end('reply');

    expect((await readToEnd(socket)).toString()).toBe('reply');
  });

  test('makes a later write reject with EPIPE', async () => {
    const { socket } = await connectToPeer();

    await socket.shutdownOutput(TIMEOUT_MS);

    expect(await getRejectionCode(writeTo(socket, 'late'))).toBe('EPIPE');
  });
});

describe('close', () => {
  test('rejects a pending read and a pending write with ECANCELED', async () => {
    const { socket } = await connectToPeer();
    const calls = [
      socket.readBytes(1, 0),
      writeTo(socket, new Uint8Array(UNBUFFERABLE_BYTE_COUNT), 0),
    ];
    const codes = Promise.all(calls.map(getRejectionCode));
    await new Promise((resolve) => setTimeout(resolve, SHORT_TIMEOUT_MS));

    socket.close();

    expect(await codes).toEqual(['ECANCELED', 'ECANCELED']);
  });

  test('rejects later calls with ECANCELED, also after a second close', async () => {
    const { socket } = await connectToPeer();

    socket.close();
    socket.close();

    const calls = [readText(socket), writeTo(socket, 'late'), socket.shutdownOutput(TIMEOUT_MS)];
    expect(await Promise.all(calls.map(getRejectionCode))).toEqual(Array(3).fill('ECANCELED'));
  });

  test('delivers the writes that had resolved', async () => {
    const { socket, peer } = await connectToPeer();
    await writeTo(socket, 'goodbye');

    socket.close();

    expect((await readPeerToEnd(peer)).toString()).toBe('goodbye');
  });
});
