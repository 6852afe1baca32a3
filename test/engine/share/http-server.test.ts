import fs from 'node:fs';

import { writeTree } from '../archive/workspace';
import { ADDRESS, readToEnd, setUpShare, SHARED_TREE, waitUntil } from './share-fixture';

const { startShare, sendRequest, openSocket, getPath, readSharedTree, hasStagedUpload } =
  setUpShare();

const WRITE_REQUESTS = [
  ['PUT', '/new.txt', { body: 'x' }],
  ['MKCOL', '/new', {}],
  ['MOVE', '/index.html', { headers: { Destination: '/new.html' } }],
  ['DELETE', '/css', {}],
  ['POST', '/', { body: 'x' }],
];

describe('reading', () => {
  let server;
  beforeEach(async () => (server = await startShare()));

  test('links each entry of a directory', async () => {
    const { text } = await sendRequest('GET', '/css/');
    expect(text).toContain('href="Men%C3%BC%20%F0%9F%8D%9E.css"');
  });

  test('redirects to the address of a directory', async () => {
    expect((await sendRequest('GET', '//css')).headers.location).toBe('/css/');
  });

  test('serves a file that has a non-ASCII name', async () => {
    expect((await sendRequest('GET', encodeURI('/css/Menü 🍞.css'))).text).toBe('body {}');
  });

  test.each([
    ['bytes=2-4', 206, '234'],
    ['bytes=7-', 206, '789'],
    ['bytes=-2', 206, '89'],
    ['bytes=-99', 206, '0123456789'],
    ['bytes=8-99', 206, '89'],
    ['bytes=10-', 416, ''],
    ['bytes=0-1,4-5', 200, '0123456789'],
  ])('answers the range %s with %d', async (range, status, text) => {
    const response = await sendRequest('GET', '/index.html', { headers: { Range: range } });
    expect(response).toMatchObject({ status, text });
  });

  test('sends the whole file when it changed since the first part', async () => {
    const headers = { Range: 'bytes=5-', 'If-Range': '"earlier"' };
    expect((await sendRequest('GET', '/index.html', { headers })).text).toBe('0123456789');
  });

  test('answers pipelined requests in order', async () => {
    const socket = openSocket(server.httpPort);
    const host = `Host: ${ADDRESS}\r\n`;
    socket.write(
      `PUT /a.txt HTTP/1.1\r\n${host}Content-Length: 5\r\n\r\nfirst` +
        `GET /a.txt HTTP/1.1\r\n${host}Connection: close\r\n\r\n`,
    );
    expect(await readToEnd(socket)).toMatch(/^HTTP\/1.1 201 [^]*HTTP\/1.1 200 [^]*first$/);
  });

  test('keeps markup in a name as text', async () => {
    writeTree(getPath('files'), { '"><img src=x>.txt': '' });
    expect((await sendRequest('GET', '/')).text).not.toContain('<img');
  });

  test('keeps a line break in a name out of the headers', async () => {
    writeTree(getPath('files'), { 'a\r\nSet-Cookie: b': '' });
    const { headers } = await sendRequest('GET', '/a%0D%0ASet-Cookie:%20b');
    expect(headers['content-disposition']).toContain('a%0D%0ASet-Cookie%3A%20b');
  });

  test.each(['a.html', 'a.svg', 'a.xhtml'])('serves %s only as a download', async (name) => {
    writeTree(getPath('files'), { [name]: '<script></script>' });
    expect((await sendRequest('GET', `/${name}`)).headers).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': expect.stringMatching(/^attachment/),
      'content-security-policy': expect.stringContaining('sandbox'),
    });
  });

  test.each([
    '/../secret.txt',
    '/%2e%2e/secret.txt',
    '/css/..%2f..%2fsecret.txt',
    '/..%5csecret.txt',
    '/index.html%00',
    '/link/secret.txt',
  ])('finds nothing at %s', async (path) => {
    fs.symlinkSync(getPath('.'), getPath('files/link'));
    const { status } = await sendRequest('GET', path);
    fs.unlinkSync(getPath('files/link'));
    expect(status).toBe(404);
  });

  test.each([
    ["another website's host name", '/', { Host: 'other.example' }, 403],
    ["another website's origin", '/', { Origin: 'http://other.example' }, 403],
    ['an opaque origin', '/', { Origin: 'null' }, 403],
    ['an invalid escape', '/%c0%ae', {}, 400],
    ['oversized headers', '/', { Padding: 'x'.repeat(20_000) }, 431],
  ])('refuses a request with %s', async (_title, path, headers, status) => {
    expect((await sendRequest('GET', path, { headers })).status).toBe(status);
  });
});

describe('writing', () => {
  test.each(WRITE_REQUESTS)('refuses %s in read-only mode', async (method, path, options) => {
    await startShare({ readOnly: true });
    expect((await sendRequest(method, path, options)).status).toBe(403);
    expect(readSharedTree()).toEqual(SHARED_TREE);
  });

  test.each([0, 10, 1_000_000])('stores an upload of %d bytes', async (size) => {
    await startShare();
    await sendRequest('PUT', '/index.html', { body: 'x'.repeat(size) });
    expect(readSharedTree()['index.html']).toBe('x'.repeat(size));
  });

  test('creates, renames and deletes', async () => {
    await startShare();
    await sendRequest('MKCOL', '/new');
    await sendRequest('MOVE', '/index.html', { headers: { Destination: '/new/%C3%BC.html' } });
    await sendRequest('DELETE', '/css');
    expect(readSharedTree()).toEqual({ 'new/ü.html': '0123456789' });
  });

  test.each([
    ['a replacement not asked for', 'PUT', '/index.html', { 'If-None-Match': '*' }, 409],
    ['a file over a directory', 'PUT', '/css', {}, 409],
    ['a partial upload', 'PUT', '/index.html', { 'Content-Range': 'bytes 5-9/10' }, 400],
    ['an upload without a length', 'PUT', '/a', { 'Transfer-Encoding': 'chunked' }, 411],
    ['an upload that would not fit', 'PUT', '/a', { 'Content-Length': '9'.repeat(15) }, 507],
    ['a control character in a name', 'MKCOL', '/a%0Ab', {}, 400],
    ['a rename over an entry', 'MOVE', '/css', { Destination: '/index.html' }, 409],
    ['a move into itself', 'MOVE', '/css', { Destination: '/css/css' }, 400],
    ['the deletion of the root', 'DELETE', '/', {}, 400],
  ])('refuses %s', async (_title, method, path, headers, status) => {
    await startShare();
    expect((await sendRequest(method, path, { headers })).status).toBe(status);
    expect(readSharedTree()).toEqual(SHARED_TREE);
  });

  test('does not write through a link', async () => {
    await startShare();
    fs.symlinkSync(getPath('secret.txt'), getPath('files/link'));
    expect((await sendRequest('PUT', '/link', { body: 'x' })).status).toBe(409);
  });

  async function startPartialUpload(server) {
    const socket = openSocket(server.httpPort);
    const headers = `Host: ${ADDRESS}\r\nConnection: close\r\nContent-Length: 6`;
    socket.write(`PUT /index.html HTTP/1.1\r\n${headers}\r\n\r\nabc`);
    await waitUntil(hasStagedUpload);
    return socket;
  }

  test('keeps the existing file when an upload is interrupted', async () => {
    const socket = await startPartialUpload(await startShare());
    socket.end();
    await waitUntil(() => !hasStagedUpload());
    expect(readSharedTree()).toEqual(SHARED_TREE);
  });

  test('refuses a running upload after a switch to read-only', async () => {
    const server = await startShare();
    const socket = await startPartialUpload(server);
    await server.updateOptions({ readOnly: true });
    socket.write('def');
    expect(await readToEnd(socket)).toMatch(/^HTTP\/1.1 403/);
    expect(readSharedTree()).toEqual(SHARED_TREE);
  });

  test('discards a running upload when the server closes', async () => {
    const server = await startShare();
    await startPartialUpload(server);
    await server.close();
    expect(fs.readdirSync(getPath('state/staging'))).toEqual([]);
    expect(readSharedTree()).toEqual(SHARED_TREE);
  });
});
