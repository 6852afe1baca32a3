import fs from 'node:fs';

import { startHttpServer } from '../../../../dev/http-server';
import { createTransferHarness, waitUntil } from '../../../../test/support/transfer-harness';

let server;

afterEach(() => server.close());

async function startDownload(path, handleRequest) {
  server = await startHttpServer(0, handleRequest);
  const harness = await createTransferHarness();
  harness.planner.downloadUrl({
    url: `http://127.0.0.1:${server.port}${path}`,
    localDirectory: '',
  });
  return harness;
}

test('a redirect is followed, and the final address names the file', async () => {
  const harness = await startDownload('/latest', (request, response) => {
    if (request.url === '/latest') response.writeHead(302, { Location: '/theme-2.zip' }).end();
    else response.end('archive');
  });

  await harness.waitUntilIdle();

  expect(harness.localFiles.readText('theme-2.zip')).toBe('archive');
});

test('an HTTP error is reported and saves no body', async () => {
  const harness = await startDownload('/missing.zip', (_request, response) =>
    response.writeHead(404).end('Not here'),
  );

  const transfers = await harness.waitUntilIdle();

  expect(transfers).toMatchObject([
    { state: 'failed', error: { code: 'not_found', serverReply: 'HTTP 404' } },
  ]);
  expect(harness.localFiles.listNames()).toEqual([]);
});

test('an existing file of the same name is kept', async () => {
  let sendBody;
  const harness = await startDownload(
    '/a.txt',
    (_request, response) => (sendBody = () => response.end('new')),
  );
  harness.localFiles.writeFile('a.txt', 'old');
  await waitUntil(() => sendBody !== undefined);

  sendBody();
  await harness.waitUntilIdle();

  expect(harness.localFiles.listNames()).toEqual(['a (1).txt', 'a.txt']);
});

test('a body that is always cut short saves nothing', async () => {
  const harness = await startDownload('/a.txt', (_request, response) =>
    response.writeHead(200, { 'Content-Length': 10 }).write('01234', () => response.destroy()),
  );

  const transfers = await harness.waitUntilIdle();

  expect(transfers).toMatchObject([{ state: 'failed', error: { code: 'connection_lost' } }]);
  expect(harness.localFiles.listNames()).toEqual([]);
});

describe('after a pause', () => {
  /** Sends half of the body, pauses, and answers the following requests with `handleResume`. */
  async function pauseAndResume(handleResume) {
    let isPaused = false;
    const harness = await startDownload('/a.txt', (request, response) => {
      if (isPaused) handleResume(request, response);
      else response.writeHead(200, { 'Content-Length': 10, ETag: '"v1"' }).write('01234');
    });
    const [{ id }] = harness.getTransfers();
    await waitUntil(() => harness.queue.progress.getState()[id]?.bytesDone === 5);
    isPaused = true;
    harness.queue.setPauseReason('background');
    harness.queue.setPauseReason(null);
    await harness.waitUntilIdle();
    return fs.readFileSync(harness.localFiles.getPath('a.txt'), 'utf8');
  }

  test('an unchanged file resumes from its offset', async () => {
    const content = await pauseAndResume(({ headers }, response) => {
      const isResume = headers.range === 'bytes=5-' && headers['if-range'] === '"v1"';
      if (isResume) response.writeHead(206, { 'Content-Range': 'bytes 5-9/10' }).end('56789');
      else response.end('restarted');
    });

    expect(content).toBe('0123456789');
  });

  test('a changed file starts again', async () => {
    const content = await pauseAndResume((_request, response) => response.end('abcdefghij'));

    expect(content).toBe('abcdefghij');
  });
});
