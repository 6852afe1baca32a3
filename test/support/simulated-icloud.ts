import fs from 'node:fs';
import path from 'node:path';

interface Item {
  content: string;
  version: string;
  /** Contents that lost a concurrent edit. */
  conflicts: string[];
}

/**
 * iCloud as several devices see it: each has a replica of the container, and changes cross only when
 * the test calls `exchangeChanges`. Of two concurrent edits the later wins, and the other is kept as
 * a conflict version.
 */
export function createSimulatedICloud() {
  const serverItems = new Map<string, Item>();
  let versionCount = 0;

  return function createReplica() {
    const items = new Map<string, Item>();
    /** For each path that changed here, the server version that the change was based on. */
    const baseVersions = new Map<string, string | undefined>();
    const state = {
      accountId: 'account' as string | null,
      isReachable: true,
      evictedPaths: new Set<string>(),
    };

    function changeItem(itemPath: string, item: Item | undefined) {
      if (!baseVersions.has(itemPath)) baseVersions.set(itemPath, items.get(itemPath)?.version);
      if (item) items.set(itemPath, item);
      else items.delete(itemPath);
    }

    function assertVersion(itemPath: string, expectedVersion: string | null) {
      if ((items.get(itemPath)?.version ?? null) !== expectedVersion)
        throw new Error('version changed');
    }

    function exchangeChanges() {
      for (const [itemPath, baseVersion] of baseVersions) {
        const item = items.get(itemPath);
        const serverItem = serverItems.get(itemPath);
        const rivalItem = serverItem?.version === baseVersion ? undefined : serverItem;
        if (item && rivalItem) item.conflicts.push(rivalItem.content, ...rivalItem.conflicts);
        if (item) serverItems.set(itemPath, item);
        else if (!rivalItem) serverItems.delete(itemPath);
      }
      baseVersions.clear();
      items.clear();
      for (const [itemPath, item] of serverItems) items.set(itemPath, item);
    }

    const container = {
      getAccountId: async () => state.accountId,
      async listFiles() {
        if (!state.isReachable) throw new Error('container is unreachable');
        return [...items].map(([itemPath, { version, conflicts }]) => ({
          path: itemPath.normalize('NFD'),
          version: state.evictedPaths.has(itemPath) ? '' : version,
          isDownloaded: !state.evictedPaths.has(itemPath),
          isUploaded: !baseVersions.has(itemPath),
          hasConflict: conflicts.length > 0,
        }));
      },
      requestDownload: async (itemPath: string) => void state.evictedPaths.delete(itemPath),
      async readFile(itemPath: string, targetPath: string) {
        const { content, version } = items.get(itemPath)!;
        fs.writeFileSync(targetPath, content);
        return version;
      },
      async writeFile(sourcePath: string, itemPath: string, expectedVersion: string | null) {
        assertVersion(itemPath, expectedVersion);
        const version = `v${++versionCount}`;
        const conflicts = items.get(itemPath)?.conflicts ?? [];
        changeItem(itemPath, { content: fs.readFileSync(sourcePath, 'utf8'), version, conflicts });
        return version;
      },
      async deleteFile(itemPath: string, expectedVersion: string | null) {
        if (expectedVersion !== null) assertVersion(itemPath, expectedVersion);
        changeItem(itemPath, undefined);
      },
      async takeConflictVersion(itemPath: string, targetPath: string) {
        const content = items.get(itemPath)?.conflicts.shift();
        if (content === undefined) return false;
        fs.mkdirSync(path.dirname(targetPath), { recursive: true });
        fs.writeFileSync(targetPath, content);
        return true;
      },
    };
    return { container, state, items, exchangeChanges };
  };
}
