import { MAX_EDITABLE_BYTE_COUNT } from '@/features/navigation';

import { EditorError } from '../editor-error';
import type { RemoteTarget } from './document-rows';
import type { EditorContext } from './editor-context';

/** A file's current content, copied into the content store. */
export interface FetchedContent {
  hash: string;
  modifiedAt: number | null;
  mode: string | null;
}

function checkSize(byteCount: number): void {
  if (byteCount <= MAX_EDITABLE_BYTE_COUNT) return;
  throw new EditorError(
    { code: 'too_large' },
    `file size must be at most ${MAX_EDITABLE_BYTE_COUNT} bytes, received ${byteCount}`,
  );
}

/** Resolves with null when the file does not exist. */
export async function fetchRemoteContent(
  { connections, contents }: EditorContext,
  { bookmarkId, path }: RemoteTarget,
): Promise<FetchedContent | null> {
  const session = await connections.getSession(bookmarkId);
  // The download starts beside the size check, which saves its round trips.
  const controller = new AbortController();
  const entryRequest = session.getEntry(path);
  const download = contents.addFile((localPath) =>
    session.downloadFile(path, localPath, { signal: controller.signal }),
  );
  const settledDownload = Promise.allSettled([download]);
  try {
    const entry = await entryRequest;
    if (!entry) return null;
    checkSize(entry.size);
    const hash = await download;
    // A server that refuses SIZE reports no size.
    checkSize((await contents.getByteCount(hash)) ?? 0);
    return { hash, modifiedAt: entry.modifiedAt, mode: entry.mode };
  } finally {
    controller.abort();
    await settledDownload;
  }
}

/** `path` is relative to Local Files. Resolves with null when the file does not exist. */
export async function fetchLocalContent(
  { fileSystem, library, contents }: EditorContext,
  path: string,
): Promise<FetchedContent | null> {
  const absolutePath = library.getAbsolutePath(path);
  const status = await fileSystem.getFileStatus(absolutePath);
  if (!status) return null;
  checkSize(status.size);
  const hash = await contents.addFile((copyPath) => fileSystem.copyFile(absolutePath, copyPath));
  return { hash, modifiedAt: status.modifiedAt, mode: null };
}
