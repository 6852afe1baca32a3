import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import tls from 'node:tls';

import type { Socket } from '@engine/native/interfaces';
import { getSystemErrorCode } from '@engine/native/system-error';

import { createTestFileAccess, createTestNetwork } from '../../support/test-dependencies';

export const TIMEOUT_MS = 30_000;
/** For a call that is expected to time out. */
export const SHORT_TIMEOUT_MS = 50;

export const network = createTestNetwork();
export const fileAccess = createTestFileAccess();

const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
});

export function closeAfterTest<Resource extends { close(): unknown }>(resource: Resource) {
  cleanups.push(() => resource.close());
  return resource;
}

/** Returns a path in a new temporary directory, and creates the file if `content` is given. */
export function createTemporaryPath(content?: string | Uint8Array) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'contract-'));
  cleanups.push(() => fs.rmSync(directory, { recursive: true }));
  const filePath = path.join(directory, 'é 🙂.bin');
  if (content !== undefined) fs.writeFileSync(filePath, content);
  return filePath;
}

/** Resolves with the error code of a rejection. */
export function getRejectionCode(promise: Promise<unknown>) {
  return promise.then(() => 'resolved', getSystemErrorCode);
}

export async function connectTo(port: number, host = '127.0.0.1') {
  return closeAfterTest(await network.connectSocket(host, port, TIMEOUT_MS));
}

/** Starts one of Node's servers on loopback and returns its port. */
export async function startPeerServer(server: net.Server) {
  server.on('connection', (peer) => {
    peer.on('error', () => {});
    cleanups.push(() => peer.destroy());
  });
  await once(closeAfterTest(server).listen(0, '127.0.0.1'), 'listening');
  return (server.address() as net.AddressInfo).port;
}

/** Connects the implementation under test to one of Node's sockets, which starts paused. */
export async function connectToPeer() {
  const server = net.createServer({ allowHalfOpen: true, pauseOnConnect: true });
  const port = await startPeerServer(server);
  const [socket, [peer]] = await Promise.all([connectTo(port), once(server, 'connection')]);
  return { socket, peer: peer as net.Socket };
}

export function startTlsServer(options: tls.TlsOptions, onSecure: (peer: tls.TLSSocket) => void) {
  const server = tls.createServer({ allowHalfOpen: true, ...options }, (peer) => {
    peer.on('error', () => {});
    onSecure(peer);
  });
  return startPeerServer(server);
}

export function writeTo(socket: Socket, content: string | Uint8Array, timeoutMs = TIMEOUT_MS) {
  const { buffer } = new Uint8Array(Buffer.from(content));
  return socket.writeBytes(buffer, 0, buffer.byteLength, timeoutMs);
}

export async function readText(socket: Socket, maxByteCount = 1024) {
  const bytes = await socket.readBytes(maxByteCount, TIMEOUT_MS);
  return bytes && Buffer.from(bytes).toString();
}

export async function readToEnd(socket: Socket) {
  const chunks = [];
  for (;;) {
    const chunk = await socket.readBytes(64 * 1024, TIMEOUT_MS);
    if (!chunk) return Buffer.concat(chunks);
    chunks.push(new Uint8Array(chunk));
  }
}

export async function readPeerToEnd(peer: net.Socket) {
  const chunks: Buffer[] = [];
  peer.on('data', (chunk) => chunks.push(chunk)).resume();
  await once(peer, 'end');
  return Buffer.concat(chunks);
}

export function ignoreProgress() {}
