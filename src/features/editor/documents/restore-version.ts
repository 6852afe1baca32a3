import { bookmarksTable } from '@/store/schema/bookmarks';
import { documentsTable, type VersionRow } from '@/store/schema/editor';

import { getDiff, type Diff } from '../text/diff-rows';
import { readTextContent } from './conflict';
import { findDocument, getRemoteTarget, setBase } from './document-rows';
import { getDocumentState, updateDocumentState, type EditorContext } from './editor-context';
import { fetchRemoteContent } from './fetch-content';
import { loadDocument } from './load-document';
import { replaceRemoteFile, type Replacement } from './replace-remote-file';

const MAX_DIFF_ROW_COUNT = 200;

interface VersionComparison {
  /** Null when the file is no longer on the server. */
  serverHash: string | null;
  /** From the server's content to the version. Null when either is not text. */
  diff: Diff | null;
}

export function compareVersion(context: EditorContext, version: VersionRow) {
  const { bookmarkId, path } = version;
  const row = findDocument(context, { kind: 'remote', bookmarkId, path });
  const choice = {
    chosenEncoding: row?.encoding ?? null,
    defaultEncoding: context.store.getRow(bookmarksTable, bookmarkId)?.encoding ?? 'utf-8',
  };
  return context.contents.runOperation(async (): Promise<VersionComparison> => {
    const serverHash = (await fetchRemoteContent(context, version))?.hash ?? null;
    const serverFile = await readTextContent(context, serverHash, choice);
    const versionFile = await readTextContent(context, version.contentHash, choice);
    const serverContent = serverHash === null ? '' : serverFile?.content;
    if (serverContent === undefined || !versionFile) return { serverHash, diff: null };
    return { serverHash, diff: getDiff(serverContent, versionFile.content, MAX_DIFF_ROW_COUNT) };
  });
}

interface RestoreOptions {
  /** The server's content as the user knows it. */
  expectedHash: string | null;
  /** Asked when the server has other content. */
  confirmOverwrite: () => Promise<boolean>;
}

/** Resolves with null when the user declines. The replaced content becomes a version itself. */
function uploadVersion(context: EditorContext, version: VersionRow, options: RestoreOptions) {
  const target = { bookmarkId: version.bookmarkId, path: version.path };
  return context.contents.runOperation(async (): Promise<Replacement | null> => {
    let { expectedHash } = options;
    for (;;) {
      const current = await fetchRemoteContent(context, target);
      const currentHash = current?.hash ?? null;
      if (currentHash === expectedHash || currentHash === version.contentHash) {
        return replaceRemoteFile(context, target, version.contentHash, current);
      }
      if (!(await options.confirmOverwrite())) return null;
      expectedHash = currentHash;
    }
  });
}

/** Puts `version` back on the server. An open tab without edits follows. */
export async function restoreVersion(
  context: EditorContext,
  version: VersionRow,
  options: RestoreOptions,
): Promise<Replacement | null> {
  const replacement = await uploadVersion(context, version, options);
  const { bookmarkId, path } = version;
  const row = findDocument(context, { kind: 'remote', bookmarkId, path });
  if (replacement && row && getDocumentState(context, row.id).buffer) {
    await loadDocument(context, row.id);
  }
  return replacement;
}

/** Reverts an upload on the server. Its document keeps the edits, marked as not uploaded. */
export async function undoUpload(
  context: EditorContext,
  id: string,
  previousVersion: VersionRow,
  options: RestoreOptions,
): Promise<Replacement | null> {
  const replacement = await uploadVersion(context, previousVersion, options);
  const row = context.store.getRow(documentsTable, id);
  if (replacement && row && getRemoteTarget(context, row)) {
    setBase(context, row, replacement);
    updateDocumentState(context, id, { upload: undefined });
  }
  return replacement;
}
