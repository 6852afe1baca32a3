import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { CloudSyncProvider } from '@/features/cloud-sync';
import { ConnectionsProvider } from '@/features/connections';
import { EditorProvider } from '@/features/editor';
import { LocalLibraryProvider } from '@/features/local-library';
import { MasterPasswordProvider } from '@/features/master-password';
import { WorkspaceProvider } from '@/features/navigation';
import { TransfersProvider } from '@/features/transfers';
import { WifiShareProvider } from '@/features/wifi-share';
import { DialogProvider } from '@/ui';

/** Outermost first. A provider may use the services of those before it. */
const PROVIDERS = [
  DialogProvider,
  WorkspaceProvider,
  LocalLibraryProvider,
  MasterPasswordProvider,
  ConnectionsProvider,
  TransfersProvider,
  EditorProvider,
  CloudSyncProvider,
  WifiShareProvider,
];

function createQueryClient() {
  // The engine retries what is safe to retry, and a LAN without internet access is not offline.
  return new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: 'always', refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export function ServiceProviders({ children }: { children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  let content = children;
  for (const Provider of [...PROVIDERS].reverse()) content = <Provider>{content}</Provider>;
  return <QueryClientProvider client={queryClient}>{content}</QueryClientProvider>;
}
