import blobUtil from 'react-native-blob-util';

import { createNativeUrlDownloader } from './url-downloader';

jest.mock('react-native-blob-util', () => ({ __esModule: true, default: { config: jest.fn() } }));

const RESPONSE_INFO = {
  taskId: 'own',
  status: 200,
  headers: { 'Content-Type': 'text/plain' },
  redirects: ['https://example.com/a', 'https://example.com/b'],
};

/** Starts a request against a task that behaves as the library's fetch.js does. */
async function startRequest() {
  const task = { taskId: 'own' };
  const promise = new Promise((resolve, reject) => Object.assign(task, { resolve, reject }));
  const controller = new AbortController();
  const onResponse = jest.fn();
  const hasStarted = new Promise((resolve) => {
    task.stateChange = (listener) => resolve((task.emitState = listener));
  });
  task.cancel = jest.fn(() => task.reject(new Error('canceled')));
  blobUtil.config.mockReturnValue({ fetch: () => Object.assign(promise, task) });

  const result = createNativeUrlDownloader({}).appendToFile({
    url: 'https://example.com/a',
    headers: {},
    outputPath: '/private/download',
    signal: controller.signal,
    onResponse,
  });
  await hasStarted;
  return { task, controller, onResponse, result };
}

test('the body is appended to the output file', async () => {
  await startRequest();

  expect(blobUtil.config).toHaveBeenLastCalledWith(
    expect.objectContaining({ path: '/private/download', overwrite: false }),
  );
});

test('the response has lower-case header names and the last address', async () => {
  const { task, result } = await startRequest();

  task.resolve({ info: () => RESPONSE_INFO });

  expect(await result).toEqual({
    status: 200,
    headers: { 'content-type': 'text/plain' },
    url: 'https://example.com/b',
  });
});

test("only the first state event of the request's own task is reported", async () => {
  const { task, onResponse } = await startRequest();

  task.emitState({ ...RESPONSE_INFO, taskId: 'other', status: 404 });
  task.emitState(RESPONSE_INFO);
  task.emitState(RESPONSE_INFO);

  expect(onResponse.mock.calls).toMatchObject([[{ status: 200 }]]);
});

test('aborting cancels the task', async () => {
  const { task, controller, result } = await startRequest();

  controller.abort();

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  expect(task.cancel).toHaveBeenCalled();
});

test('a failure after the response is a lost connection', async () => {
  const { task, result } = await startRequest();

  task.emitState(RESPONSE_INFO);
  task.reject(new Error('Download interrupted.'));

  await expect(result).rejects.toMatchObject({
    code: 'connection_lost',
    serverReply: 'Download interrupted.',
  });
});
