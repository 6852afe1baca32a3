import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { useLocalLibrary } from '@/features/local-library';
import { usePlatform } from '@/platform';
import { useAppStore, useSetting } from '@/store';
import { icloudSetting } from '@/store/schema/settings';

import { createCloudSync, type CloudSync } from './cloud-sync';

const CHANGE_DELAY_MS = 1000;
/** The container reports no events here, so it is polled: often while files are in transit. */
const BUSY_POLL_INTERVAL_MS = 4000;
const IDLE_POLL_INTERVAL_MS = 60_000;

const CloudSyncContext = createContext<CloudSync | null>(null);

/** Runs a pass at launch, after each change, and periodically while the app is in the foreground. */
function useSyncSchedule(sync: CloudSync | null) {
  const { connectivity, lifecycle } = usePlatform();
  const library = useLocalLibrary();
  const [isEnabled] = useSetting(icloudSetting);

  useEffect(() => {
    if (!sync) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const schedulePass = (delayMs: number) => {
      clearTimeout(timer);
      if (lifecycle.getState().appState !== 'active') return;
      timer = setTimeout(() => void sync.syncFiles(), delayMs);
    };
    const unsubscribeFunctions = [lifecycle.subscribe(() => schedulePass(0))];
    if (isEnabled) {
      let hasChange = false;
      unsubscribeFunctions.push(
        connectivity.subscribe(() => schedulePass(0)),
        library.changes.subscribe(() => {
          hasChange = true;
          schedulePass(CHANGE_DELAY_MS);
        }),
        sync.state.subscribe(({ status }) => {
          const isBusy = hasChange || status === 'syncing';
          hasChange = false;
          schedulePass(isBusy ? BUSY_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS);
        }),
      );
    }
    schedulePass(0);
    return () => {
      clearTimeout(timer);
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  }, [sync, isEnabled, connectivity, lifecycle, library]);
}

export function CloudSyncProvider({ children }: { children: ReactNode }) {
  const { cloud, fileSystem, connectivity } = usePlatform();
  const library = useLocalLibrary();
  const store = useAppStore();
  const [sync] = useState(
    () => cloud && createCloudSync({ cloud, fileSystem, library, store }, connectivity),
  );
  useSyncSchedule(sync);
  return <CloudSyncContext value={sync}>{children}</CloudSyncContext>;
}

/** Returns null on a platform without iCloud. */
export function useCloudSync(): CloudSync | null {
  return use(CloudSyncContext);
}
