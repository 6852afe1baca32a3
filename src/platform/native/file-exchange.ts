import { getBaseName } from '@engine';
import { takeOpenedFiles } from '@modules/system-services';
import { getDocumentAsync } from 'expo-document-picker';
import { clearSharedPayloads, getSharedPayloads, shareAsync } from 'expo-sharing';
import pLimit from 'p-limit';
import { Linking, Platform } from 'react-native';

import type { ExternalFile, FileExchange } from '../file-exchange';
import type { FileSystem } from '../file-system';
import type { CorePlatform } from '../platform';
import { convertPathToUri, convertUriToPath } from './file-uri';

/** The iOS share extension leaves files in the app group's container, and text inline. */
async function takeExtensionFiles(fileSystem: FileSystem): Promise<ExternalFile[]> {
  const payloads = getSharedPayloads();
  const files: ExternalFile[] = [];
  for (const { shareType, value } of payloads) {
    const isInline = shareType === 'text' || !value.startsWith('file:');
    const name = isInline ? 'Shared text.txt' : getBaseName(convertUriToPath(value));
    const path = await fileSystem.createTemporaryPath(name);
    if (isInline) await fileSystem.writeFile(path, value);
    else await fileSystem.copyFile(convertUriToPath(value), path);
    files.push({ name, path });
  }
  if (payloads.length > 0) clearSharedPayloads();
  return files;
}

export function createNativeFileExchange(core: CorePlatform): FileExchange {
  const { fileSystem, lifecycle, runSystemDialog } = core;
  // A link and the return to the foreground both announce the same files.
  const runExclusively = pLimit(1);

  async function takeIncomingFiles() {
    const extensionFiles = Platform.OS === 'ios' ? await takeExtensionFiles(fileSystem) : [];
    return [...extensionFiles, ...(await takeOpenedFiles())];
  }

  return {
    async pickDocuments({ allowsMultiple }) {
      const { assets } = await runSystemDialog(() =>
        getDocumentAsync({ multiple: allowsMultiple }),
      );
      return (assets ?? []).map(({ name, uri }) => ({ name, path: convertUriToPath(uri) }));
    },
    shareFile: (path) => runSystemDialog(() => shareAsync(convertPathToUri(path))),
    takeIncomingFiles: () => runExclusively(takeIncomingFiles),
    subscribeToIncomingFiles(listener) {
      const linkSubscription = Linking.addEventListener('url', listener);
      const unsubscribe = lifecycle.subscribe(
        ({ appState }) => appState === 'active' && listener(),
      );
      return () => {
        linkSubscription.remove();
        unsubscribe();
      };
    },
  };
}
