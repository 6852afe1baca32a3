import { useMemo } from 'react';

import { useConnections } from '@/features/connections';
import { promptCollisions } from '@/features/file-list';
import { useLocalLibrary } from '@/features/local-library';
import { usePlatform } from '@/platform';
import { useAppStore } from '@/store';
import { useDialogs } from '@/ui';

import {
  createTransferPlanner,
  type TransferActions,
  type TransferPlanner,
} from './transfer-planner';
import { useTransferQueue } from './transfers-context';

export function useTransferPlanner(): TransferPlanner {
  const { fileSystem } = usePlatform();
  const store = useAppStore();
  const library = useLocalLibrary();
  const connections = useConnections();
  const queue = useTransferQueue();
  const dialogs = useDialogs();
  return useMemo(
    () =>
      createTransferPlanner({
        store,
        fileSystem,
        library,
        connections,
        queue,
        askAboutCollisions: (options) => promptCollisions(dialogs, options),
      }),
    [store, fileSystem, library, connections, queue, dialogs],
  );
}

export function useTransferActions(): TransferActions {
  return useTransferPlanner();
}
