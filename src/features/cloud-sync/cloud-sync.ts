import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { Connectivity, Observable } from '@/platform/device-state';
import { cloudAccountIdSetting } from '@/store/schema/cloud-sync';
import { icloudSetting } from '@/store/schema/settings';

import type { SyncContext } from './sync-context';
import { forgetSyncState, markUnsyncedFiles, runSyncPass } from './sync-pass';

export type SyncStatus =
  | 'off'
  | 'signed_out'
  | 'account_changed'
  | 'unreachable'
  | 'syncing'
  | 'incomplete'
  | 'up_to_date';

export interface CloudSync {
  state: Observable<{ status: SyncStatus }>;
  /** Checks the account, and runs one pass when iCloud is on. Never rejects. */
  syncFiles(): Promise<void>;
  /** Deletes no file, here or in iCloud. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

export function createCloudSync(
  context: SyncContext,
  connectivity: Observable<Connectivity>,
): CloudSync {
  const { cloud, store } = context;
  const state = createStore<{ status: SyncStatus }>(() => ({ status: 'off' }));
  const runExclusively = pLimit(1);
  let passController = new AbortController();
  let queuedPass: Promise<void> | undefined;

  function resetSync() {
    forgetSyncState(context);
    store.setSetting(cloudAccountIdSetting, null);
  }

  async function runPass(): Promise<SyncStatus> {
    const accountId = await cloud.getAccountId();
    if (accountId === null) {
      await markUnsyncedFiles(context);
      return 'signed_out';
    }
    if (!store.getSetting(icloudSetting)) {
      return state.getState().status === 'account_changed' ? 'account_changed' : 'off';
    }
    // Files go to another account only after the user has turned iCloud on again.
    if (![null, accountId].includes(store.getSetting(cloudAccountIdSetting))) {
      store.setSetting(icloudSetting, false);
      resetSync();
      return 'account_changed';
    }
    store.setSetting(cloudAccountIdSetting, accountId);
    if (!connectivity.getState().isConnected) throw new Error('isConnected is false');

    passController = new AbortController();
    const { pendingCount, failedCount } = await runSyncPass(context, passController.signal);
    if (failedCount > 0) return 'incomplete';
    return pendingCount > 0 ? 'syncing' : 'up_to_date';
  }

  async function handleFailedPass(): Promise<SyncStatus> {
    await Promise.allSettled([markUnsyncedFiles(context)]);
    return 'unreachable';
  }

  function syncFiles() {
    queuedPass ??= runExclusively(async () => {
      queuedPass = undefined;
      state.setState({ status: await runPass().catch(handleFailedPass) });
    });
    return queuedPass;
  }

  return {
    state,
    syncFiles,
    async setEnabled(isEnabled) {
      store.setSetting(icloudSetting, isEnabled);
      state.setState({ status: isEnabled ? 'syncing' : 'off' });
      passController.abort();
      await runExclusively(resetSync);
      await syncFiles();
    },
  };
}
