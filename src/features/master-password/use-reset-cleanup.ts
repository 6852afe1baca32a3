import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useWorkspace } from '@/features/navigation';
import { usePlatform } from '@/platform';
import { clearCacheDirectory } from '@/platform/cache-directory';
import { useDialogs } from '@/ui';

import { useVault } from './vault-context';

/** A reset needs no password, so it must reveal nothing that was open behind the Unlock screen. */
export function useResetCleanup(): void {
  const { fileSystem } = usePlatform();
  const vault = useVault();
  const dialogs = useDialogs();
  const workspace = useWorkspace();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      vault.subscribeToReset(async () => {
        dialogs.dismissAll();
        workspace.setState({ viewerRequest: null, isFullScreen: false });
        router.dismissTo('/');
        queryClient.clear();
        await clearCacheDirectory(fileSystem);
      }),
    [vault, dialogs, workspace, queryClient, fileSystem],
  );
}
