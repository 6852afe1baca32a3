import type { Credential, Vault } from '@/features/master-password';
import { createId, type AppStore } from '@/store';
import { bookmarksTable, type Bookmark } from '@/store/schema/bookmarks';
import { credentialsTable } from '@/store/schema/credentials';

import type { SiteFields } from './site-rules';

const START_PATH_INPUTS = ['protocol', 'host', 'port', 'username', 'startPath'] as const;

export interface BookmarkInput {
  /** When absent, a bookmark is created. */
  id?: string;
  /** The output of `validateSite`. */
  fields: SiteFields;
  /** Undefined keeps the stored credential. With null, the site asks for its login on use. */
  credential?: Credential | null;
}

/** Writes the bookmark and its credential in one transaction, and resolves when they are on disk. */
export async function saveBookmark(
  { store, vault }: { store: AppStore; vault: Vault },
  { id = createId(), fields, credential }: BookmarkInput,
): Promise<Bookmark> {
  const ciphertext = credential ? await vault.encryptCredential(credential) : undefined;
  const previous = store.getRow(bookmarksTable, id);
  const isSameStartPath = START_PATH_INPUTS.every((name) => previous?.[name] === fields[name]);
  const bookmark: Bookmark = {
    ...fields,
    id,
    // A new reference tells open sessions that the credential has changed.
    credentialRef: previous && credential === undefined ? previous.credentialRef : createId(),
    lastUsedAt: previous?.lastUsedAt ?? null,
    resolvedStartPath: previous && isSameStartPath ? previous.resolvedStartPath : null,
  };
  store.runTransaction(() => {
    if (previous && credential !== undefined) {
      store.deleteRow(credentialsTable, previous.credentialRef);
    }
    if (ciphertext) store.setRow(credentialsTable, { id: bookmark.credentialRef, ciphertext });
    store.setRow(bookmarksTable, bookmark);
  });
  await store.flushChanges();
  return bookmark;
}

export function deleteBookmark(store: AppStore, bookmarkId: string): void {
  const bookmark = store.getRow(bookmarksTable, bookmarkId);
  if (!bookmark) return;
  store.runTransaction(() => {
    store.deleteRow(credentialsTable, bookmark.credentialRef);
    store.deleteRow(bookmarksTable, bookmarkId);
  });
}
