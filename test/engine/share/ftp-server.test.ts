import { once } from 'node:events';
import fs from 'node:fs';

import { writeTree } from '../archive/workspace';
import { ADDRESS, readToEnd, setUpShare, SHARED_TREE, waitUntil } from './share-fixture';

const { startShare, connectFtp, openListener, getPath, readSharedTree, hasStagedUpload } =
  setUpShare();

let server;
let client;
beforeEach(async () => {
  server = await startShare();
  client = await connectFtp();
});

test.each([
  ['LIST -la css', '-rw-r--r-- 1 owner group            7 Mar 04  2020 Menü 🍞.css\r\n'],
  ['MLSD css', 'type=file;size=7;modify=20200304050607; Menü 🍞.css\r\n'],
  ['NLST css', 'Menü 🍞.css\r\n'],
])('answers %s', async (command, expectedText) => {
  const date = new Date('2020-03-04T05:06:07Z');
  fs.utimesSync(getPath('files/css/Menü 🍞.css'), date, date);
  expect((await client.runTransfer(command)).text).toBe(expectedText);
});

test('leaves a name with a line break out of a listing', async () => {
  writeTree(getPath('files/css'), { 'a\r\nforged': '' });
  expect((await client.runTransfer('NLST css')).text).toBe('Menü 🍞.css\r\n');
});

test.each([
  ['size index.html', /^213 10$/],
  ['MDTM index.html', /^213 \d{14}$/],
  ['OPTS UTF8 ON', /^200/],
  ['CWD index.html', /^550/],
  ['SIZE ../secret.txt', /^550/],
  ['RMD css', /^550/],
  ['DELE css', /^550/],
  ['RNTO a', /^503/],
  ['constructor', /^502/],
])('replies to %s', async (command, expectedReply) => {
  expect(await client.sendCommand(command)).toMatch(expectedReply);
});

test('stays in the root on CDUP', async () => {
  await client.sendCommand('CDUP');
  expect(await client.sendCommand('PWD')).toMatch(/^257 "\/"/);
});

test('resumes a download', async () => {
  await client.sendCommand('REST 6');
  expect((await client.runTransfer('RETR index.html')).text).toBe('6789');
});

test.each([
  ['PORT', (port) => `PORT 127,0,0,1,${port >> 8},${port & 0xff}`],
  ['EPRT', (port) => `EPRT |1|${ADDRESS}|${port}|`],
])('downloads in active mode with %s', async (_verb, formatCommand) => {
  const { listener, port } = await openListener();
  const data = once(listener, 'connection').then(([socket]) => readToEnd(socket));
  await client.sendCommand(formatCommand(port));
  await client.sendCommand('RETR index.html');
  expect(await data).toBe('0123456789');
});

test('refuses a transfer without a data connection', async () => {
  await client.sendCommand('RETR index.html');
  expect(await client.readReply()).toMatch(/^425/);
});

test.each([
  ['STOR', 'NOOP', 'abc'],
  ['STOR', 'REST 4', '0123abc'],
  ['APPE', 'NOOP', '0123456789abc'],
])('stores with %s after %s', async (verb, firstCommand, expectedContent) => {
  await client.sendCommand(firstCommand);
  expect((await client.runTransfer(`${verb} index.html`, 'abc')).reply).toMatch(/^226/);
  expect(readSharedTree()['index.html']).toBe(expectedContent);
});

test('keeps the spaces at either end of a name', async () => {
  await client.runTransfer('STOR  a.txt ', 'abc');
  expect(readSharedTree()[' a.txt ']).toBe('abc');
});

test('creates, renames and deletes', async () => {
  const commands = ['MKD a', 'RNFR index.html', 'RNTO a/b', 'DELE css/Menü 🍞.css', 'RMD css'];
  for (const command of commands) await client.sendCommand(command);
  expect(readSharedTree()).toEqual({ 'a/b': '0123456789' });
});

test.each([
  'STOR a',
  'APPE a',
  'DELE index.html',
  'MKD a',
  'RMD css',
  'RNFR css',
  'SITE CHMOD 7 a',
])('refuses %s after a switch to read-only', async (command) => {
  await server.updateOptions({ readOnly: true });
  expect((await client.runTransfer(command, 'x')).reply).toBe('550 This share is read-only.');
  expect(readSharedTree()).toEqual(SHARED_TREE);
});

describe('an unfinished upload', () => {
  let dataSocket;
  beforeEach(async () => {
    ({ dataSocket } = await client.startTransfer('STOR index.html'));
    dataSocket.write('abc');
    await waitUntil(hasStagedUpload);
  });

  test('is discarded when the client disconnects', async () => {
    client.socket.destroy();
    dataSocket.end();
    await waitUntil(() => !hasStagedUpload());
    expect(readSharedTree()).toEqual(SHARED_TREE);
  });

  test.each([
    ['ABOR', 'ABOR\r\n'],
    ["ABOR after Telnet's signals", '\xff\xf4\xffABOR\r\n'],
    ['ABOR after another command', 'NOOP\r\nABOR\r\n'],
  ])('is discarded on %s', async (_title, bytes) => {
    client.socket.write(bytes, 'latin1');
    expect(await client.readReply()).toMatch(/^426/);
    expect(readSharedTree()).toEqual(SHARED_TREE);
  });
});

test('refuses a name that is not UTF-8', async () => {
  client.socket.write('MKD Men\xfc\r\n', 'latin1');
  expect(await client.readReply()).toMatch(/^501/);
});

test('disconnects a client whose line is too long', async () => {
  expect(await client.sendCommand('x'.repeat(5000))).toBeUndefined();
});
