import { useMemo } from 'react';

import { useRows } from '@/store';
import { documentsTable, versionsTable } from '@/store/schema/editor';
import { useDialogs } from '@/ui';

import { hasUnsentEdits } from './documents/document-rows';
import { clearCache, getCacheByteCount } from './documents/housekeeping';
import { VersionsSheet } from './sheets/versions-sheet';
import { selectVersions } from './storage/versions';
import { useEditor, useStoreValue } from './use-editor';

/** Counts the files whose edits would be lost with the site. Files in Local Files would not. */
export function useUnsentEditCount(bookmarkId: string): number {
  return useStoreValue((context) => {
    const rows = context.store.getRows(documentsTable);
    return rows.filter((row) => row.bookmarkId === bookmarkId && hasUnsentEdits(context, row))
      .length;
  });
}

interface EarlierVersions {
  getVersionCount: (bookmarkId: string, path: string) => number;
  showVersions: (bookmarkId: string, path: string) => void;
}

export function useEarlierVersions(): EarlierVersions {
  const versions = useRows(versionsTable);
  const dialogs = useDialogs();
  return useMemo(
    () => ({
      getVersionCount: (bookmarkId, path) => selectVersions(versions, bookmarkId, path).length,
      showVersions(bookmarkId, path) {
        void dialogs.showSheet({ label: 'Earlier versions', isTall: true }, (close) => (
          <VersionsSheet target={{ bookmarkId, path }} onClose={close} />
        ));
      },
    }),
    [versions, dialogs],
  );
}

interface EditorCache {
  getByteCount: () => Promise<number>;
  clearCache: () => Promise<void>;
}

export function useEditorCache(): EditorCache {
  const context = useEditor();
  return useMemo(
    () => ({
      getByteCount: () => getCacheByteCount(context),
      clearCache: () => clearCache(context),
    }),
    [context],
  );
}
