import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import type { FileExchange } from '../file-exchange';
import type { CorePlatform } from '../platform';
import { convertPathToUri, convertUriToPath } from './file-uri';

export function createNativeFileExchange({ runSystemDialog }: CorePlatform): FileExchange {
  return {
    async pickDocuments({ allowsMultiple }) {
      const { assets } = await runSystemDialog(() =>
        getDocumentAsync({ multiple: allowsMultiple }),
      );
      return (assets ?? []).map(({ name, uri }) => ({ name, path: convertUriToPath(uri) }));
    },
    shareFile: (path) => runSystemDialog(() => shareAsync(convertPathToUri(path))),
    takeIncomingFiles: () => Promise.resolve([]),
    subscribeToIncomingFiles: () => () => {},
  };
}
