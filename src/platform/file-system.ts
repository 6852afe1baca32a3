import { getParentPath, joinPath, type FileAccess } from '@engine';
import { getUniqueId } from 'tinybase/common';

/** Absolute paths, which change between launches on iOS: persist paths relative to them. */
export interface Directories {
  /** The user's files. Wi-Fi Share, iCloud and the Files app expose this directory and no other. */
  localFiles: string;
  /** Working copies, drafts, earlier versions and engine state. Persistent, and not backed up. */
  privateData: string;
  /** Files that can be fetched or made again. The system or the user may clear it. */
  cache: string;
}

/** The operations that each platform implements with its own library. */
export interface SystemFileOperations {
  /** Copies one file. `targetPath` must not exist. */
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Resolves with the SHA-256 of the content, in lower-case hexadecimal. */
  hashFile(path: string): Promise<string>;
  /** Returns the URI that image, video and web views load `path` from. */
  getFileUri(path: string): string;
}

export interface FileSystem
  extends
    SystemFileOperations,
    Pick<
      FileAccess,
      'getFileStatus' | 'listDirectory' | 'createDirectory' | 'renamePath' | 'removePath'
    > {
  directories: Directories;
  readFile(path: string): Promise<Uint8Array>;
  /** Resolves with fewer than `byteCount` bytes only at the end of the file. */
  readRange(path: string, offset: number, byteCount: number): Promise<Uint8Array>;
  /** Atomic and durable: `path` holds the whole old or new content. Creates missing parents. */
  writeFile: (path: string, content: Uint8Array | string) => Promise<void>;
  /** Writes `content` at `offset`, creating the file when it is missing. Not atomic. */
  writeRange(path: string, offset: number, content: Uint8Array): Promise<void>;
  /** Decodes as UTF-8. Resolves with undefined when the file does not exist. */
  readText(path: string): Promise<string | undefined>;
  /** Resolves with a new private path for `name`, which the next launch deletes. */
  createTemporaryPath(name: string): Promise<string>;
}

export async function createFileSystem(
  fileAccess: FileAccess,
  directories: Directories,
  operations: SystemFileOperations,
): Promise<FileSystem> {
  const temporaryDirectory = joinPath(directories.privateData, 'temporary');
  await fileAccess.removePath(temporaryDirectory);
  await Promise.all(
    [directories.localFiles, directories.cache, temporaryDirectory].map((path) =>
      fileAccess.createDirectory(path),
    ),
  );

  async function readRange(path: string, offset: number, byteCount: number) {
    const file = await fileAccess.openFile(path, 'read');
    try {
      return new Uint8Array(await file.readBytes(offset, byteCount));
    } finally {
      file.close();
    }
  }

  async function readFile(path: string) {
    const status = await fileAccess.getFileStatus(path);
    return readRange(path, 0, status?.size ?? 0);
  }

  async function writeRange(path: string, offset: number, content: Uint8Array) {
    const file = await fileAccess.openFile(path, 'update');
    try {
      const buffer = content.buffer as ArrayBuffer;
      await file.writeBytes(offset, buffer, content.byteOffset, content.length);
      await file.syncFile();
    } finally {
      file.close();
    }
  }

  async function writeFile(path: string, content: Uint8Array | string) {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    const temporaryPath = joinPath(temporaryDirectory, getUniqueId());
    try {
      await writeRange(temporaryPath, 0, bytes);
      await fileAccess.createDirectory(getParentPath(path));
      await fileAccess.renamePath(temporaryPath, path);
    } catch (error) {
      await fileAccess.removePath(temporaryPath);
      throw error;
    }
  }

  return {
    ...operations,
    directories,
    getFileStatus: (path) => fileAccess.getFileStatus(path),
    listDirectory: (path) => fileAccess.listDirectory(path),
    createDirectory: (path) => fileAccess.createDirectory(path),
    renamePath: (sourcePath, targetPath) => fileAccess.renamePath(sourcePath, targetPath),
    removePath: (path) => fileAccess.removePath(path),
    readFile,
    readRange,
    writeFile,
    writeRange,
    async readText(path) {
      if (!(await fileAccess.getFileStatus(path))) return undefined;
      return new TextDecoder().decode(await readFile(path));
    },
    async createTemporaryPath(name) {
      const directory = joinPath(temporaryDirectory, getUniqueId());
      await fileAccess.createDirectory(directory);
      return joinPath(directory, name);
    },
  };
}
