import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import net from 'node:net';
import { createInterface } from 'node:readline';

import { startShareServer } from '@engine/share/start-share-server';

import { readTree, setUpWorkspace, writeTree } from '../archive/workspace';

export const ADDRESS = '127.0.0.1';
export const PASSWORD = 'k7m4 x9qp+ü';
export const SHARED_TREE = { 'index.html': '0123456789', 'css/Menü 🍞.css': 'body {}' };

export const requirePassword = (expected) => async (password) => password === expected;

export async function waitUntil(isSatisfied) {
  while (!isSatisfied()) await new Promise((resolve) => setTimeout(resolve, 10));
}

/** Resolves with all bytes that the peer sends before it closes, as text. */
export async function readToEnd(socket) {
  const chunks = [];
  socket.on('data', (chunk) => chunks.push(chunk));
  if (!socket.closed) await new Promise((resolve) => socket.on('close', resolve));
  return Buffer.concat(chunks).toString();
}

/** Shares SHARED_TREE on loopback. `secret.txt` is beside the shared directory. */
export function setUpShare() {
  const cleanups = [];
  afterEach(() => Promise.all(cleanups.splice(0).map((cleanUp) => cleanUp())));
  const workspace = setUpWorkspace();
  const { getPath } = workspace;
  let server;

  function openSocket(port, localAddress = ADDRESS) {
    const socket = net.connect({ host: ADDRESS, port, localAddress }).on('error', () => {});
    cleanups.push(() => socket.destroy());
    return socket;
  }

  async function startShare(options = {}) {
    writeTree(getPath('.'), { 'secret.txt': 'secret' });
    writeTree(getPath('files'), SHARED_TREE);
    server = await startShareServer(workspace.getDependencies(), {
      rootDirectory: getPath('files'),
      address: ADDRESS,
      httpPort: 0,
      ftpPort: 0,
      readOnly: false,
      ...options,
    });
    cleanups.push(server.close);
    return server;
  }

  async function sendRequest(method, path, { headers = {}, body = '' } = {}) {
    const options = { host: ADDRESS, port: server.httpPort, method, path, headers, agent: false };
    const [response] = await once(http.request(options).end(Buffer.from(body)), 'response');
    const text = Buffer.concat(await response.toArray()).toString();
    return { status: response.statusCode, headers: response.headers, text };
  }

  async function connectFtp({ password = '', localAddress = ADDRESS } = {}) {
    const socket = openSocket(server.ftpPort, localAddress);
    const lines = createInterface({ input: socket, crlfDelay: Infinity })[Symbol.asyncIterator]();

    /** Resolves with the reply's last line, or with undefined after a disconnection. */
    async function readReply() {
      const { value } = await lines.next().catch(() => ({}));
      return value === undefined || /^\d{3} /.test(value) ? value : readReply();
    }
    function sendCommand(command) {
      socket.write(`${command}\r\n`);
      return readReply();
    }
    async function enterPassiveMode() {
      return Number(/\|(\d+)\|/.exec(await sendCommand('EPSV'))[1]);
    }
    async function startTransfer(command) {
      const dataSocket = openSocket(await enterPassiveMode(), localAddress);
      const data = readToEnd(dataSocket);
      return { dataSocket, data, firstReply: await sendCommand(command) };
    }
    async function runTransfer(command, content) {
      const { dataSocket, data, firstReply } = await startTransfer(command);
      if (!firstReply.startsWith('150')) return { reply: firstReply };
      if (content !== undefined) dataSocket.end(content);
      return { text: await data, reply: await readReply() };
    }

    await readReply();
    await sendCommand('USER guest');
    const loginReply = await sendCommand(`PASS ${password}`);
    const commands = { readReply, sendCommand, enterPassiveMode, startTransfer, runTransfer };
    return { socket, loginReply, ...commands };
  }

  /** Listens on a free loopback port, as an FTP client in active mode does. */
  async function openListener() {
    const listener = net.createServer().listen(0, ADDRESS);
    cleanups.push(() => listener.close());
    await once(listener, 'listening');
    return { listener, port: listener.address().port };
  }

  return {
    ...workspace,
    startShare,
    openSocket,
    openListener,
    sendRequest,
    connectFtp,
    readSharedTree: () => readTree(getPath('files')),
    hasStagedUpload: () => fs.readdirSync(getPath('state/staging'), { recursive: true }).length > 1,
  };
}
