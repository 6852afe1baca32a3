import {
  getBaseName,
  getParentPath,
  getUniqueName,
  isWithinDirectory,
  joinPath,
  resolvePath,
} from '@engine';
import { createStore } from 'zustand/vanilla';

import type { FileSystem } from '@/platform';
import type { Observable } from '@/platform/device-state';
import type { AppStore } from '@/store';
import { localFilesTable, type LocalFileMetadata } from '@/store/schema/local-files';

export interface LibraryChange {
  revision: number;
  /** Set when the change moved or renamed an entry. */
  move?: { sourcePath: string; targetPath: string };
}

/** The Local Files directory. Every `path` is relative to it; the root is the empty string. */
export interface LocalLibrary {
  changes: Observable<LibraryChange>;
  /** Call after writing under the directory by other means, so that lists and iCloud follow. */
  notifyChange(): void;
  /** The result is always inside the Local Files directory. */
  getAbsolutePath(path: string): string;
  /** Resolves with `path`, or with `name (1).ext` beside it when it is taken. */
  getUniquePath(path: string): Promise<string>;
  getMetadata(path: string): LocalFileMetadata;
  updateMetadata(path: string, cells: Partial<Omit<LocalFileMetadata, 'id'>>): void;
  /** Moves a private file or directory in, without overwriting, and resolves with its path. */
  addEntry(absoluteSourcePath: string, path: string): Promise<string>;
  /** Replaces a file at `targetPath`. Metadata moves along. */
  moveEntry(sourcePath: string, targetPath: string): Promise<void>;
  deleteEntry(path: string): Promise<void>;
}

/** Names that differ only in case or normalization collide on some volumes and in iCloud. */
export function getCollisionKey(name: string): string {
  return name.normalize('NFC').toLowerCase();
}

export function createLocalLibrary(fileSystem: FileSystem, store: AppStore): LocalLibrary {
  const changes = createStore<LibraryChange>(() => ({ revision: 0 }));

  function notifyChange(move?: LibraryChange['move']) {
    changes.setState(({ revision }) => ({ revision: revision + 1, move }));
  }

  function getAbsolutePath(path: string) {
    return joinPath(fileSystem.directories.localFiles, resolvePath('/', path).slice(1));
  }

  async function getUniquePath(path: string) {
    const directory = getParentPath(path);
    await fileSystem.createDirectory(getAbsolutePath(directory));
    const siblings = await fileSystem.listDirectory(getAbsolutePath(directory));
    const takenKeys = new Set(siblings.map((sibling) => getCollisionKey(sibling.name)));
    const isNameTaken = (name: string) => takenKeys.has(getCollisionKey(name));
    return joinPath(directory, getUniqueName(getBaseName(path), isNameTaken));
  }

  function getMetadata(path: string): LocalFileMetadata {
    return store.getRow(localFilesTable, path) ?? { id: path, origin: null, cloudState: 'none' };
  }

  function takeMetadata(path: string): LocalFileMetadata[] {
    const rows = store.getRows(localFilesTable).filter((row) => isWithinDirectory(row.id, path));
    store.runTransaction(() => rows.forEach((row) => store.deleteRow(localFilesTable, row.id)));
    return rows;
  }

  // Additions run one at a time, so that two of them cannot select the same free name.
  let lastAddition: Promise<unknown> = Promise.resolve();

  function addEntry(absoluteSourcePath: string, path: string) {
    const addition = lastAddition.then(async () => {
      const uniquePath = await getUniquePath(path);
      await fileSystem.renamePath(absoluteSourcePath, getAbsolutePath(uniquePath));
      takeMetadata(uniquePath);
      notifyChange();
      return uniquePath;
    });
    lastAddition = Promise.allSettled([addition]);
    return addition;
  }

  return {
    changes,
    notifyChange: () => notifyChange(),
    getAbsolutePath,
    getUniquePath,
    getMetadata,
    updateMetadata: (path, cells) =>
      store.setRow(localFilesTable, { ...getMetadata(path), ...cells }),
    addEntry,
    async moveEntry(sourcePath, targetPath) {
      await fileSystem.renamePath(getAbsolutePath(sourcePath), getAbsolutePath(targetPath));
      store.runTransaction(() => {
        const movedRows = takeMetadata(sourcePath);
        takeMetadata(targetPath);
        for (const row of movedRows) {
          const id = targetPath + row.id.slice(sourcePath.length);
          store.setRow(localFilesTable, { ...row, id });
        }
      });
      notifyChange({ sourcePath, targetPath });
    },
    async deleteEntry(path) {
      await fileSystem.removePath(getAbsolutePath(path));
      takeMetadata(path);
      notifyChange();
    },
  };
}
