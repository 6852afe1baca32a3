import { EngineError } from '@engine';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { describeError, useConnections } from '@/features/connections';
import { useLocalLibrary } from '@/features/local-library';
import { useVault } from '@/features/master-password';
import { usePlatform } from '@/platform';
import { useAppStore } from '@/store';
import { transfersTable, type TransferError } from '@/store/schema/transfers';
import { showToast } from '@/ui';

import { createTransferJobs } from './jobs/transfer-jobs';
import { removeOrphanedDirectories } from './jobs/work-directory';
import {
  followAccountChanges,
  followBookmarkDeletions,
  followLocalMoves,
} from './queue/follow-references';
import { followPauseConditions } from './queue/pause-conditions';
import { createTransferQueue } from './queue/transfer-queue';
import { TransferQueueContext } from './transfers-context';
import { getBatchToast } from './views/transfer-toasts';
import { useTransfersSheet } from './views/transfers-sheet';

function toTransferError(error: unknown): TransferError {
  const { title, message, serverReply = null } = describeError(error);
  return { code: error instanceof EngineError ? error.code : null, title, message, serverReply };
}

function KeepAwake() {
  useKeepAwake('transfers', { suppressDeactivateWarnings: true });
  return null;
}

export function TransfersProvider({ children }: { children: ReactNode }) {
  const { fileSystem, urlDownloader, lifecycle, connectivity } = usePlatform();
  const store = useAppStore();
  const library = useLocalLibrary();
  const connections = useConnections();
  const vault = useVault().state;
  const showSheet = useTransfersSheet();

  const [queue] = useState(() =>
    createTransferQueue({
      store,
      jobs: createTransferJobs({ store, fileSystem, library, urlDownloader, connections }),
      describeError: toTransferError,
      onBatchEnd(batch) {
        const toast = getBatchToast(store, batch, showSheet);
        if (toast) showToast(toast);
      },
    }),
  );

  useEffect(() => {
    const isInUse = (id: string) => (store.getRow(transfersTable, id)?.state ?? 'done') !== 'done';
    void Promise.allSettled([removeOrphanedDirectories(fileSystem, isInUse)]);
  }, [fileSystem, store]);
  useEffect(() => followBookmarkDeletions(queue, store), [queue, store]);
  useEffect(() => followAccountChanges(queue, store), [queue, store]);
  useEffect(() => followLocalMoves(library, store), [library, store]);
  useEffect(
    () => followPauseConditions(queue, { lifecycle, connectivity, vault }),
    [queue, lifecycle, connectivity, vault],
  );

  const isRunning = useStore(
    queue.status,
    (status) => status.pauseReason === null && status.batchIds.size > 0,
  );
  return (
    <TransferQueueContext value={queue}>
      {children}
      {isRunning && <KeepAwake />}
    </TransferQueueContext>
  );
}
