import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { useVault } from '@/features/master-password';
import { usePlatform } from '@/platform';
import { useAppStore } from '@/store';
import { useDialogs, type Dialogs } from '@/ui';

import { ChallengeSheet } from './challenge-sheet';
import { confirmIdentity } from './confirm-identity';
import type { ConnectionPrompts, LoginAnswer } from './connection-prompts';
import { createConnections, type Connections } from './connections';
import { LoginSheet } from './login-sheet';

const ConnectionsContext = createContext<Connections | null>(null);

function createPrompts(dialogs: Dialogs): ConnectionPrompts {
  return {
    confirmIdentity: (question, signal) => confirmIdentity(dialogs, question, signal),
    answerChallenge: (site, challenge, signal) =>
      dialogs.showSheet<string[]>({ label: 'Finish logging in', signal }, (close) => (
        <ChallengeSheet host={site.host} challenge={challenge} onClose={close} />
      )),
    askLogin: (site, canSave, signal) =>
      dialogs.showSheet<LoginAnswer>({ label: 'Log in', signal }, (close) => (
        <LoginSheet site={site} canSave={canSave} onClose={close} />
      )),
  };
}

export function ConnectionsProvider({ children }: { children: ReactNode }) {
  const { engine, connectivity, lifecycle } = usePlatform();
  const store = useAppStore();
  const vault = useVault();
  const dialogs = useDialogs();
  const [connections] = useState(() => {
    const prompts = createPrompts(dialogs);
    return createConnections({ engine, connectivity, lifecycle, store, vault, prompts });
  });
  useEffect(() => connections.startWatching(), [connections]);
  return <ConnectionsContext value={connections}>{children}</ConnectionsContext>;
}

export function useConnections(): Connections {
  const connections = use(ConnectionsContext);
  if (!connections) throw new Error('useConnections requires a ConnectionsProvider ancestor');
  return connections;
}
