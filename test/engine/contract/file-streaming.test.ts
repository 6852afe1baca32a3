import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import zlib from 'node:zlib';

import {
  connectToPeer,
  createTemporaryPath,
  getRejectionCode,
  ignoreProgress,
  readPeerToEnd,
  readText,
  readToEnd,
  SHORT_TIMEOUT_MS,
  TIMEOUT_MS,
  writeTo,
} from './fixtures';

function createOptions(path: string, overrides = {}) {
  return { path, offset: 0, timeoutMs: TIMEOUT_MS, ...overrides };
}

describe('sendFile', () => {
  test.each([0, 1, 3_000_001])('sends a file of %d bytes', async (byteCount) => {
    const { socket, peer } = await connectToPeer();
    const expected = randomBytes(byteCount);
    const received = readPeerToEnd(peer);

    const sentByteCount = await socket.sendFile(
      createOptions(createTemporaryPath(expected)),
      ignoreProgress,
    );
    await socket.shutdownOutput(TIMEOUT_MS);

    expect(sentByteCount).toBe(byteCount);
    expect((await received).equals(expected)).toBe(true);
  });

  test('sends byteCount bytes from an offset beyond 4 GB', async () => {
    const { socket, peer } = await connectToPeer();
    const path = createTemporaryPath('');
    const offset = 5 * 1024 ** 3;
    fs.truncateSync(path, offset);
    fs.appendFileSync(path, 'abcdef');

    await socket.sendFile(
      createOptions(path, { offset: offset + 1, byteCount: 3 }),
      ignoreProgress,
    );
    await socket.shutdownOutput(TIMEOUT_MS);

    expect((await readPeerToEnd(peer)).toString()).toBe('bcd');
  });

  test('rejects a missing file with ENOENT', async () => {
    const { socket } = await connectToPeer();

    const send = socket.sendFile(createOptions(createTemporaryPath()), ignoreProgress);

    expect(await getRejectionCode(send)).toBe('ENOENT');
  });
});

describe('receiveFile', () => {
  test.each([0, 1, 3_000_001])('creates a file of %d bytes', async (byteCount) => {
    const { socket, peer } = await connectToPeer();
    const path = createTemporaryPath();
    const expected = randomBytes(byteCount);
    peer.end(expected);

    expect(await socket.receiveFile(createOptions(path), ignoreProgress)).toBe(byteCount);
    expect(fs.readFileSync(path).equals(expected)).toBe(true);
  });

  test('keeps the bytes before the offset and drops the old ones after it', async () => {
    const { socket, peer } = await connectToPeer();
    const path = createTemporaryPath('kept, stale tail');
    peer.end('new');

    await socket.receiveFile(createOptions(path, { offset: 6 }), ignoreProgress);

    expect(fs.readFileSync(path, 'utf8')).toBe('kept, new');
  });

  test('leaves the bytes after byteCount in the socket', async () => {
    const { socket, peer } = await connectToPeer();
    peer.write('bodyNEXT');

    await socket.receiveFile(
      createOptions(createTemporaryPath(), { byteCount: 4 }),
      ignoreProgress,
    );

    expect(await readText(socket)).toBe('NEXT');
  });

  test('rejects with ETIMEDOUT when the peer stalls', async () => {
    const { socket } = await connectToPeer();
    const options = createOptions(createTemporaryPath(), { timeoutMs: SHORT_TIMEOUT_MS });

    expect(await getRejectionCode(socket.receiveFile(options, ignoreProgress))).toBe('ETIMEDOUT');
  });

  test('rejects with ECANCELED, not as complete, when closed after some progress', async () => {
    const { socket, peer } = await connectToPeer();
    const timer = setInterval(() => peer.write('x'), 20);

    const code = await getRejectionCode(
      socket.receiveFile(createOptions(createTemporaryPath()), () => socket.close()),
    );
    clearInterval(timer);

    expect(code).toBe('ECANCELED');
  });
});

describe('enableCompression', () => {
  const content = Buffer.concat([randomBytes(600_000), Buffer.alloc(2_000_000, 'text ')]);

  async function connectCompressed() {
    const pair = await connectToPeer();
    pair.socket.enableCompression();
    return pair;
  }

  test('sends writes and files as one zlib stream', async () => {
    const { socket, peer } = await connectCompressed();
    const received = readPeerToEnd(peer);

    await writeTo(socket, 'head');
    await socket.sendFile(createOptions(createTemporaryPath(content)), ignoreProgress);
    await socket.shutdownOutput(TIMEOUT_MS);

    const expected = Buffer.concat([Buffer.from('head'), content]);
    expect(zlib.inflateSync(await received).equals(expected)).toBe(true);
  });

  test('sends a valid zlib stream for no bytes', async () => {
    const { socket, peer } = await connectCompressed();

    await socket.shutdownOutput(TIMEOUT_MS);

    expect(zlib.inflateSync(await readPeerToEnd(peer))).toHaveLength(0);
  });

  test('inflates what it reads', async () => {
    const { socket, peer } = await connectCompressed();
    peer.end(zlib.deflateSync(content));

    expect((await readToEnd(socket)).equals(content)).toBe(true);
  });

  test('reads a connection without any bytes as empty', async () => {
    const { socket, peer } = await connectCompressed();
    peer.end();

    expect(await readToEnd(socket)).toHaveLength(0);
  });

  test.each([
    ['truncated', zlib.deflateSync(content).subarray(0, -5)],
    ['damaged', Buffer.from('not a zlib stream')],
  ])('rejects a %s stream with EZLIB', async (_description, bytes) => {
    const { socket, peer } = await connectCompressed();
    peer.end(bytes);

    expect(await getRejectionCode(readToEnd(socket))).toBe('EZLIB');
  });
});
