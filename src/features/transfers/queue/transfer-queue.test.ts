import { EngineError } from '@engine';
import { createStore as createTinyBaseStore } from 'tinybase/store';
import { createStore } from 'zustand/vanilla';

import { createAppStore } from '@/store/app-store';
import { bookmarksTable } from '@/store/schema/bookmarks';
import { transfersTable } from '@/store/schema/transfers';

import { followAccountChanges, followBookmarkDeletions } from './follow-references';
import { followPauseConditions } from './pause-conditions';
import { createTransfer } from './transfer';
import { createTransferQueue, SiteError } from './transfer-queue';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

/** A queue whose jobs end when the test says so. */
function createQueue(...ids) {
  const store = createAppStore(createTinyBaseStore(), async () => {});
  const jobsById = {};
  const onBatchEnd = jest.fn();
  const queue = createTransferQueue({
    store,
    onBatchEnd,
    describeError: (error) => ({
      code: error.code,
      title: error.message,
      message: '',
      serverReply: null,
    }),
    jobs: {
      runJob: ({ id }, context) =>
        new Promise((resolve, reject) => {
          jobsById[id] = { ...context, resolve, reject };
          context.signal.addEventListener('abort', () =>
            reject(new EngineError('cancelled', 'Aborted')),
          );
        }),
      discardPartialData: async () => {},
      discardAllData: async () => {},
    },
  });
  const addUpload = (id, cells) =>
    queue.addTransfers([
      createTransfer({
        id,
        bookmarkId: 'site',
        direction: 'up',
        remotePath: `/${id}`,
        localPath: id,
        ...cells,
      }),
    ]);
  queue.setPauseReason(null);
  ids.forEach((id) => addUpload(id));

  return {
    store,
    queue,
    jobsById,
    onBatchEnd,
    addUpload,
    async getStates() {
      await jest.advanceTimersByTimeAsync(0);
      return store.getRows(transfersTable).map(({ state }) => state);
    },
  };
}

test('at most three transfers run at once', async () => {
  const { getStates } = createQueue('a', 'b', 'c', 'd');

  expect(await getStates()).toEqual(['running', 'running', 'running', 'queued']);
});

test('the oldest queued transfer takes a free slot', async () => {
  const { getStates, jobsById } = createQueue('a', 'b', 'c', 'd', 'e');

  jobsById.b.resolve();

  expect(await getStates()).toEqual(['running', 'done', 'running', 'running', 'queued']);
});

test.each(['/a', '/a/inner.txt'])(
  'an upload to %s waits for the upload to /a',
  async (remotePath) => {
    const { getStates, addUpload } = createQueue('a');

    addUpload('b', { remotePath });

    expect(await getStates()).toEqual(['running', 'queued']);
  },
);

test('a cancelled transfer frees its slot', async () => {
  const { getStates, queue } = createQueue('a', 'b', 'c', 'd');

  queue.cancelTransfers(['a']);

  expect(await getStates()).toEqual(['cancelled', 'running', 'running', 'running']);
});

test('a failed transfer runs again only when it is retried', async () => {
  const { getStates, queue, jobsById } = createQueue('a');
  jobsById.a.reject(new EngineError('remote_disk_full', 'Full'));
  expect(await getStates()).toEqual(['failed']);

  queue.retryTransfer('a');

  expect(await getStates()).toEqual(['running']);
});

test('a lost connection is retried three times, then reported', async () => {
  const { getStates, jobsById } = createQueue('a');
  const states = [];

  for (let index = 0; index < 4; index += 1) {
    jobsById.a.reject(new EngineError('connection_lost', 'Lost'));
    states.push(...(await getStates()));
  }

  expect(states).toEqual(['running', 'running', 'running', 'failed']);
});

test('a refused login fails the queued transfers of that site without trying them', async () => {
  const { getStates, jobsById, addUpload } = createQueue('a', 'b', 'c', 'd');
  addUpload('e', { bookmarkId: 'other-site' });

  jobsById.a.reject(
    new SiteError('No session', { cause: new EngineError('login_refused', 'Refused') }),
  );

  expect(await getStates()).toEqual(['failed', 'running', 'running', 'failed', 'running']);
  expect(jobsById.d).toBeUndefined();
});

test('a batch is reported once, when its last transfer ends', async () => {
  const { getStates, jobsById, onBatchEnd } = createQueue('a', 'b');

  jobsById.a.resolve();
  await getStates();
  jobsById.b.resolve();
  await getStates();

  expect(onBatchEnd.mock.calls).toMatchObject([[[{ id: 'a' }, { id: 'b' }]]]);
});

test('progress does not touch the store', async () => {
  const { store, jobsById } = createQueue('a');
  const onStoreChange = jest.fn();
  store.subscribe(onStoreChange);

  jobsById.a.onProgress({ bytesDone: 5, bytesTotal: 10 });
  await jest.advanceTimersByTimeAsync(1000);

  expect(onStoreChange).not.toHaveBeenCalled();
});

test("a progress tick keeps the identity of another transfer's progress", async () => {
  const { queue, jobsById } = createQueue('a', 'b');
  jobsById.b.onProgress({ bytesDone: 0, bytesTotal: 10 });
  await jest.advanceTimersByTimeAsync(200);
  const progressOfB = queue.progress.getState().b;

  jobsById.a.onProgress({ bytesDone: 5, bytesTotal: 10 });
  await jest.advanceTimersByTimeAsync(200);

  expect(queue.progress.getState().a.bytesDone).toBe(5);
  expect(queue.progress.getState().b).toBe(progressOfB);
});

test('the speed of a resumed transfer excludes its offset', async () => {
  const { queue, jobsById } = createQueue('a');

  for (const bytesDone of [0, 1_000_000, 1_000_200]) {
    jobsById.a.onProgress({ bytesDone, bytesTotal: 2_000_000 });
    await jest.advanceTimersByTimeAsync(200);
  }

  expect(queue.progress.getState().a.bytesPerSecond).toBe(1000);
});

test("changing a site's host cancels its upload and withdraws Replace", async () => {
  const { store, queue, addUpload } = createQueue();
  store.setRow(bookmarksTable, { id: 'site', host: 'staging.example' });
  followAccountChanges(queue, store);
  addUpload('a', { canReplace: true });

  store.updateRow(bookmarksTable, 'site', { host: 'live.example' });
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getRows(transfersTable)).toMatchObject([{ state: 'cancelled', canReplace: false }]);
});

test('deleting a site removes its transfers', async () => {
  const { store, queue, getStates } = createQueue();
  store.setRow(bookmarksTable, { id: 'site' });
  followBookmarkDeletions(queue, store);
  queue.addTransfers([
    createTransfer({
      id: 'a',
      bookmarkId: 'site',
      direction: 'up',
      remotePath: '/a',
      localPath: 'a',
    }),
  ]);

  store.deleteRow(bookmarksTable, 'site');

  expect(await getStates()).toEqual([]);
});

describe('pause conditions', () => {
  function followConditions(queue) {
    const conditions = {
      lifecycle: createStore(() => ({ appState: 'active', isSystemDialogOpen: false })),
      connectivity: createStore(() => ({ isConnected: true, isWifi: true })),
      vault: createStore(() => ({ isLocked: false })),
    };
    followPauseConditions(queue, conditions);
    return conditions;
  }

  test.each([
    ['lifecycle', { appState: 'background' }],
    ['connectivity', { isConnected: false }],
    ['vault', { isLocked: true }],
  ])('%s %j pauses transfers until it ends', async (name, state) => {
    const { queue, getStates } = createQueue('a', 'b', 'c', 'd');
    const condition = followConditions(queue)[name];

    condition.setState(state);
    expect(await getStates()).toEqual(['paused', 'paused', 'paused', 'queued']);
    condition.setState(condition.getInitialState());

    expect(await getStates()).toEqual(['running', 'running', 'running', 'queued']);
  });

  test('a system picker does not pause transfers', async () => {
    const { queue, getStates } = createQueue('a');

    followConditions(queue).lifecycle.setState({
      appState: 'background',
      isSystemDialogOpen: true,
    });

    expect(await getStates()).toEqual(['running']);
  });
});
