import { getBaseName } from '@engine';
import { useEffect, useEffectEvent } from 'react';

import { useErrorToast } from '@/features/connections';
import { describeEntries } from '@/features/file-list';
import { useLocalLibrary } from '@/features/local-library';
import { useVaultState } from '@/features/master-password';
import { useNavigator } from '@/features/navigation';
import { usePlatform } from '@/platform';
import { showToast } from '@/ui';

import { importFiles } from './import-files';

/** Moves the files that other apps send into Local Files, once the app is unlocked. */
export function IncomingFilesReceiver() {
  const { fileExchange } = usePlatform();
  const library = useLocalLibrary();
  const navigator = useNavigator();
  const showError = useErrorToast();
  const { isLocked } = useVaultState();

  async function importIncomingFiles() {
    const paths = await importFiles(library, await fileExchange.takeIncomingFiles(), '');
    if (paths.length === 0) return;
    showToast({
      tone: 'success',
      title: `Saved ${describeEntries(paths.map((path) => ({ name: getBaseName(path) })))}`,
      message: 'In Local Files',
      action: { label: 'Show', onPress: () => navigator.openLocalDirectory('') },
    });
  }

  const receiveFiles = useEffectEvent(() => void importIncomingFiles().catch(showError));
  useEffect(() => {
    if (isLocked) return;
    receiveFiles();
    return fileExchange.subscribeToIncomingFiles(() => receiveFiles());
  }, [fileExchange, isLocked]);
  return null;
}
