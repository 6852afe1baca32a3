import { getParentPath } from '@engine';

import type { VersionRow } from '@/store/schema/editor';

import { keepVersion } from '../storage/versions';
import type { RemoteTarget } from './document-rows';
import type { EditorContext } from './editor-context';
import type { FetchedContent } from './fetch-content';

/** An upload that the server has confirmed. */
export interface Replacement {
  target: RemoteTarget;
  hash: string;
  modifiedAt: number | null;
  /** The overwritten content. Null when the file did not exist or already had this content. */
  previousVersion: VersionRow | null;
}

/** Keeps `current`, the server's content, as an earlier version, then uploads `hash` over it. */
export async function replaceRemoteFile(
  { connections, contents, store }: EditorContext,
  target: RemoteTarget,
  hash: string,
  current: FetchedContent | null,
): Promise<Replacement> {
  if (current?.hash === hash) {
    return { target, hash, modifiedAt: current.modifiedAt, previousVersion: null };
  }
  const previousVersion =
    current &&
    (await keepVersion(store, {
      ...target,
      contentHash: current.hash,
      byteCount: (await contents.getByteCount(current.hash)) ?? 0,
    }));
  const session = await connections.getSession(target.bookmarkId);
  await session.uploadFile(contents.getPath(hash), target.path);
  // The upload stands without the new time; the next conflict check then compares content alone.
  const entry = await session.getEntry(target.path).catch(() => null);
  connections.notifyRemoteChange(target.bookmarkId, getParentPath(target.path));
  return { target, hash, modifiedAt: entry?.modifiedAt ?? null, previousVersion };
}
