import { EngineError, getBaseName, hasErrorCode } from '@engine';

import { useConnections, useErrorToast } from '@/features/connections';
import { runWithProgress } from '@/features/file-list';
import type { FileReference } from '@/features/navigation';
import { useTransferActions } from '@/features/transfers';
import { usePlatform } from '@/platform';
import { useDialogs } from '@/ui';

import { getBookmarkId, useFileSource } from './use-file-source';

interface FileActions {
  /** Opens the system share sheet, after downloading a remote file. */
  shareFile: () => void;
  /** Queues a download of a remote file. Undefined for a local file. */
  saveToLocalFiles: (() => void) | undefined;
}

export function useFileActions(file: FileReference): FileActions {
  const { fileExchange } = usePlatform();
  const source = useFileSource(file);
  const connections = useConnections();
  const transferActions = useTransferActions();
  const dialogs = useDialogs();
  const showErrorToast = useErrorToast();
  const bookmarkId = getBookmarkId(file);

  function reportError(error: unknown) {
    if (!hasErrorCode(error, 'cancelled')) showErrorToast(error, bookmarkId);
  }

  async function shareFile() {
    const title = `Downloading ${getBaseName(file.path)}`;
    const path = await runWithProgress(dialogs, title, async (options) =>
      source.getLocalPath(await source.getVersion(), options),
    );
    await fileExchange.shareFile(path);
  }

  async function queueDownload(siteId: string) {
    const entry = await (await connections.getSession(siteId)).getEntry(file.path);
    if (!entry) throw new EngineError('not_found', `no file at ${file.path}`);
    // For a link, getEntry describes the target, but the copy keeps the name that the user opened.
    const entries = [{ ...entry, name: getBaseName(file.path) }];
    await transferActions.downloadEntries({ bookmarkId: siteId, entries, localDirectory: '' });
  }

  return {
    shareFile: () => void shareFile().catch(reportError),
    saveToLocalFiles:
      bookmarkId === undefined
        ? undefined
        : () => void queueDownload(bookmarkId).catch(reportError),
  };
}
