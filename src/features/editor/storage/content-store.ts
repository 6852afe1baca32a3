import { getParentPath, joinPath } from '@engine';

import type { FileSystem } from '@/platform';
import type { AppStore } from '@/store';
import { documentsTable, versionsTable } from '@/store/schema/editor';

/**
 * Immutable files named by their SHA-256. A save adds a file and then changes one store row, so an
 * interruption at any point leaves the row naming complete content.
 */
export interface ContentStore {
  getPath(hash: string): string;
  /** Calls `writeFile` with a temporary path, takes that file in, and resolves with its hash. */
  addFile(writeFile: (path: string) => Promise<void>): Promise<string>;
  addBytes(bytes: Uint8Array): Promise<string>;
  readBytes(hash: string): Promise<Uint8Array>;
  /** Resolves with undefined when the store does not have the content. */
  getByteCount(hash: string): Promise<number | undefined>;
  /** Content that no row names is deleted after the last running operation, and never during one. */
  runOperation<Result>(operation: () => Promise<Result>): Promise<Result>;
}

export function createContentStore(fileSystem: FileSystem, store: AppStore): ContentStore {
  const directory = joinPath(fileSystem.directories.privateData, 'editor/content');
  const getPath = (hash: string) => joinPath(directory, hash);
  let operationCount = 0;
  let collection: Promise<unknown> = Promise.resolve();

  async function addFile(writeFile: (path: string) => Promise<void>) {
    const temporaryPath = await fileSystem.createTemporaryPath('content');
    try {
      await writeFile(temporaryPath);
      const hash = await fileSystem.hashFile(temporaryPath);
      await fileSystem.createDirectory(directory);
      await fileSystem.renamePath(temporaryPath, getPath(hash));
      return hash;
    } finally {
      await fileSystem.removePath(getParentPath(temporaryPath));
    }
  }

  async function collectGarbage() {
    const usedHashes = new Set([
      ...store.getRows(documentsTable).flatMap((row) => [row.savedHash, row.baseHash]),
      ...store.getRows(versionsTable).map((row) => row.contentHash),
    ]);
    const entries = await fileSystem.listDirectory(directory);
    const unusedEntries = entries.filter((entry) => !usedHashes.has(entry.name));
    if (unusedEntries.length === 0) return;
    // The rows on disk may still name these files.
    await store.flushChanges();
    await Promise.all(unusedEntries.map((entry) => fileSystem.removePath(getPath(entry.name))));
  }

  return {
    getPath,
    addFile,
    addBytes: (bytes) => addFile((path) => fileSystem.writeRange(path, 0, bytes)),
    readBytes: (hash) => fileSystem.readFile(getPath(hash)),
    getByteCount: async (hash) => (await fileSystem.getFileStatus(getPath(hash)))?.size,
    async runOperation(operation) {
      operationCount += 1;
      try {
        await collection;
        return await operation();
      } finally {
        operationCount -= 1;
        // A failed collection leaves files for the next one.
        if (operationCount === 0) await (collection = Promise.allSettled([collectGarbage()]));
      }
    },
  };
}
