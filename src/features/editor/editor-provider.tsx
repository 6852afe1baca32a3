import { useEffect, useState, type ReactNode } from 'react';

import { useConnections } from '@/features/connections';
import { useLocalLibrary } from '@/features/local-library';
import { useVault } from '@/features/master-password';
import { useWorkspace } from '@/features/navigation';
import { usePlatform } from '@/platform';
import { useAppStore } from '@/store';
import { documentsTable } from '@/store/schema/editor';
import { useDialogs, useIsTablet } from '@/ui';

import { selectTabs } from './documents/document-rows';
import { createEditorContext } from './documents/editor-context';
import {
  deleteServerContent,
  followRemoteMove,
  watchBookmarks,
  watchLocalFiles,
} from './documents/housekeeping';
import { askAboutConflict } from './sheets/conflict-question';
import { EditorReactContext } from './use-editor';

export function EditorProvider({ children }: { children: ReactNode }) {
  const { fileSystem, web } = usePlatform();
  const store = useAppStore();
  const library = useLocalLibrary();
  const connections = useConnections();
  const dialogs = useDialogs();
  const vault = useVault();
  const workspace = useWorkspace();
  const [isTabletAtLaunch] = useState(useIsTablet());
  const [context] = useState(() =>
    createEditorContext({
      store,
      fileSystem,
      library,
      web,
      connections,
      askAboutConflict: (conflict) => askAboutConflict(dialogs, conflict),
    }),
  );

  useEffect(() => watchBookmarks(context), [context]);
  useEffect(() => watchLocalFiles(context), [context]);
  useEffect(
    () => connections.subscribeToRemoteMoves((move) => followRemoteMove(context, move)),
    [connections, context],
  );
  useEffect(() => vault.subscribeToReset(() => deleteServerContent(context)), [vault, context]);
  useEffect(() => {
    const hasTabs = selectTabs(store.getRows(documentsTable)).length > 0;
    if (isTabletAtLaunch && hasTabs) workspace.setState({ editorRequest: {} });
  }, [isTabletAtLaunch, store, workspace]);

  return <EditorReactContext value={context}>{children}</EditorReactContext>;
}
