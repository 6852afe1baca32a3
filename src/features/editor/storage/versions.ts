import { createId, type AppStore } from '@/store';
import { versionsTable, type VersionRow } from '@/store/schema/editor';

export const MAX_VERSIONS_PER_FILE = 20;
export const MAX_VERSION_BYTE_COUNT = 100_000_000;

/** Newest first. `rows` are in the order of their creation. */
export function selectVersions(rows: VersionRow[], bookmarkId: string, path: string): VersionRow[] {
  return rows
    .filter((row) => row.bookmarkId === bookmarkId && row.path === path)
    .reverse()
    .sort((left, right) => right.replacedAt - left.replacedAt);
}

function getExcessVersions(rows: VersionRow[], added: VersionRow): VersionRow[] {
  const excessRows = selectVersions(rows, added.bookmarkId, added.path).slice(
    MAX_VERSIONS_PER_FILE,
  );
  const retainedRows = rows.filter((row) => !excessRows.includes(row));
  let byteCount = retainedRows.reduce((total, row) => total + row.byteCount, 0);
  for (const row of retainedRows.sort((left, right) => left.replacedAt - right.replacedAt)) {
    if (byteCount <= MAX_VERSION_BYTE_COUNT) break;
    byteCount -= row.byteCount;
    excessRows.push(row);
  }
  return excessRows;
}

/** Resolves when the version is on disk. The oldest versions beyond the limits are deleted. */
export async function keepVersion(
  store: AppStore,
  content: Omit<VersionRow, 'id' | 'replacedAt'>,
): Promise<VersionRow> {
  const [newest] = selectVersions(store.getRows(versionsTable), content.bookmarkId, content.path);
  // Each retry of a failed upload keeps the same content again.
  const id = newest?.contentHash === content.contentHash ? newest.id : createId();
  const version = { ...content, id, replacedAt: Date.now() };
  store.runTransaction(() => {
    store.setRow(versionsTable, version);
    for (const row of getExcessVersions(store.getRows(versionsTable), version)) {
      store.deleteRow(versionsTable, row.id);
    }
  });
  await store.flushChanges();
  return version;
}
