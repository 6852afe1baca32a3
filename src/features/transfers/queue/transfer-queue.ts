import { EngineError, hasErrorCode, type TransferProgress } from '@engine';
import { createStore } from 'zustand/vanilla';

import type { Observable } from '@/platform/device-state';
import type { AppStore } from '@/store';
import { transfersTable, type Transfer, type TransferError } from '@/store/schema/transfers';

import { createProgressTracker, type ProgressById } from './progress-tracker';
import { haveOverlappingTargets, isActive } from './transfer';

const MAX_RUNNING_COUNT = 3;
const MAX_RECONNECT_COUNT = 3;
const MAX_HISTORY_COUNT = 100;
const MAX_LISTED_FAILURE_COUNT = 100;

export type PauseReason = 'background' | 'locked' | 'offline';

export interface JobContext {
  signal: AbortSignal;
  onProgress: (progress: TransferProgress) => void;
  updateTransfer: (cells: Partial<Transfer>) => void;
}

/** Wraps a failure to connect or log in, which the site's other transfers would only repeat. */
export class SiteError extends Error {}

export interface TransferJobs {
  runJob(transfer: Transfer, context: JobContext): Promise<void>;
  /** Deletes partial data, but keeps an upload's source for a retry. Never rejects. */
  discardPartialData(transfer: Transfer): Promise<void>;
  /** Deletes everything that the queue stores for `transfer`. Never rejects. */
  discardAllData(transfer: Transfer): Promise<void>;
}

export interface QueueDependencies {
  store: AppStore;
  jobs: TransferJobs;
  describeError(error: unknown): TransferError;
  /** Receives every transfer that ran since the queue was last idle. */
  onBatchEnd(transfers: Transfer[]): void;
}

export interface QueueStatus {
  pauseReason: PauseReason | null;
  /** The transfers that have been active since the queue was last idle. */
  batchIds: ReadonlySet<string>;
}

export interface TransferQueue {
  status: Observable<QueueStatus>;
  progress: Observable<ProgressById>;
  /** The queue starts paused. Null lets it run. */
  setPauseReason(pauseReason: PauseReason | null): void;
  addTransfers(transfers: Transfer[]): void;
  cancelTransfers(ids: string[]): void;
  retryTransfer(id: string, cells?: Partial<Transfer>): void;
  removeTransfers(ids: string[]): void;
}

export function createTransferQueue(dependencies: QueueDependencies): TransferQueue {
  const { store, jobs } = dependencies;
  const tracker = createProgressTracker();
  const status = createStore<QueueStatus>(() => ({
    pauseReason: 'background',
    batchIds: new Set(),
  }));
  const runningJobs = new Map<string, { transfer: Transfer; controller: AbortController }>();
  /** Transfers whose partial data is being deleted. A retry waits for that. */
  const discardingIds = new Set<string>();
  const reconnectCounts = new Map<string, number>();

  const getTransfers = () => store.getRows(transfersTable);
  const getTransfer = (id: string) => store.getRow(transfersTable, id);
  const findTransfers = (ids: Iterable<string>) => [...ids].flatMap((id) => getTransfer(id) ?? []);

  function updateTransfer(id: string, cells: Partial<Transfer>) {
    store.updateRow(transfersTable, id, cells);
  }

  function addToBatch(ids: string[]) {
    status.setState(({ batchIds }) => ({ batchIds: new Set([...batchIds, ...ids]) }));
  }

  function canStart(transfer: Transfer): boolean {
    if (!isActive(transfer) || runningJobs.has(transfer.id)) return false;
    if (discardingIds.has(transfer.id)) return false;
    return ![...runningJobs.values()].some((job) => haveOverlappingTargets(job.transfer, transfer));
  }

  function advanceQueue() {
    if (status.getState().pauseReason !== null) return;
    for (const transfer of getTransfers()) {
      if (runningJobs.size >= MAX_RUNNING_COUNT) break;
      if (canStart(transfer)) void runTransfer(transfer);
    }
    if (!getTransfers().some(isActive)) endBatch();
  }

  function endBatch() {
    const { batchIds } = status.getState();
    if (batchIds.size === 0) return;
    status.setState({ batchIds: new Set() });
    reconnectCounts.clear();
    dependencies.onBatchEnd(findTransfers(batchIds));
    const history = getTransfers().filter((transfer) => transfer.state === 'done');
    deleteTransfers(history.slice(0, -MAX_HISTORY_COUNT));
  }

  async function runTransfer(transfer: Transfer) {
    const { id } = transfer;
    const controller = new AbortController();
    runningJobs.set(id, { transfer, controller });
    updateTransfer(id, { state: 'running', error: null });
    try {
      await jobs.runJob(transfer, {
        signal: controller.signal,
        onProgress(progress) {
          if (runningJobs.get(id)?.controller === controller) tracker.reportProgress(id, progress);
        },
        updateTransfer: (cells) => updateTransfer(id, cells),
      });
      // This overrides a cancellation that came too late to stop the transfer.
      updateTransfer(id, { state: 'done', failures: [], failureCount: 0, finishedAt: Date.now() });
    } catch (error) {
      if (!controller.signal.aborted) handleFailure(transfer, error);
    }

    runningJobs.delete(id);
    const progress = tracker.takeProgress(id);
    if (progress)
      updateTransfer(id, { bytesDone: progress.bytesDone, bytesTotal: progress.bytesTotal });
    const state = getTransfer(id)?.state;
    if (state === undefined || state === 'done') void jobs.discardAllData(transfer);
    if (state === 'cancelled') void discardPartialData(transfer);
    advanceQueue();
  }

  function handleFailure(transfer: Transfer, error: unknown) {
    const reconnectCount = reconnectCounts.get(transfer.id) ?? 0;
    if (hasErrorCode(error, 'connection_lost') && reconnectCount < MAX_RECONNECT_COUNT) {
      reconnectCounts.set(transfer.id, reconnectCount + 1);
      return updateTransfer(transfer.id, { state: 'queued' });
    }

    const isSiteError = error instanceof SiteError;
    const cells: Partial<Transfer> = {
      state: 'failed',
      error: dependencies.describeError(isSiteError ? error.cause : error),
      finishedAt: Date.now(),
    };
    store.runTransaction(() => {
      updateTransfer(transfer.id, cells);
      if (error instanceof EngineError && error.failures) {
        const failures = error.failures.slice(0, MAX_LISTED_FAILURE_COUNT);
        updateTransfer(transfer.id, { failures, failureCount: error.failures.length });
      }
      if (!isSiteError) return;
      for (const other of getTransfers()) {
        const isWaiting = isActive(other) && !runningJobs.has(other.id);
        if (isWaiting && other.bookmarkId === transfer.bookmarkId) updateTransfer(other.id, cells);
      }
    });
  }

  async function discardPartialData(transfer: Transfer) {
    discardingIds.add(transfer.id);
    updateTransfer(transfer.id, { bytesDone: 0 });
    await jobs.discardPartialData(transfer);
    discardingIds.delete(transfer.id);
    advanceQueue();
  }

  function deleteTransfers(transfers: Transfer[]) {
    store.runTransaction(() => transfers.forEach(({ id }) => store.deleteRow(transfersTable, id)));
    for (const transfer of transfers) {
      const job = runningJobs.get(transfer.id);
      if (job) job.controller.abort();
      else if (transfer.state !== 'done') void jobs.discardAllData(transfer);
    }
  }

  addToBatch(
    getTransfers()
      .filter(isActive)
      .map(({ id }) => id),
  );

  return {
    status,
    progress: tracker.progress,
    setPauseReason(pauseReason) {
      if (pauseReason !== status.getState().pauseReason) status.setState({ pauseReason });
      if (pauseReason === null) return advanceQueue();
      // This includes rows that were running when the app was killed.
      for (const { id } of getTransfers().filter(({ state }) => state === 'running')) {
        updateTransfer(id, { state: 'paused' });
        runningJobs.get(id)?.controller.abort();
      }
    },
    addTransfers(transfers) {
      addToBatch(transfers.map(({ id }) => id));
      store.runTransaction(() => transfers.forEach((row) => store.setRow(transfersTable, row)));
      advanceQueue();
    },
    cancelTransfers(ids) {
      store.runTransaction(() => {
        for (const transfer of findTransfers(ids).filter(isActive)) {
          updateTransfer(transfer.id, { state: 'cancelled', finishedAt: Date.now() });
          const job = runningJobs.get(transfer.id);
          if (job) job.controller.abort();
          else void discardPartialData(transfer);
        }
      });
      advanceQueue();
    },
    retryTransfer(id, cells) {
      const state = getTransfer(id)?.state;
      if (state !== 'failed' && state !== 'cancelled') return;
      reconnectCounts.delete(id);
      addToBatch([id]);
      updateTransfer(id, { ...cells, state: 'queued', error: null, finishedAt: null });
      advanceQueue();
    },
    removeTransfers(ids) {
      deleteTransfers(findTransfers(ids));
      advanceQueue();
    },
  };
}
