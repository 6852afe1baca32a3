import { joinPath } from '@engine';
import { createNativeFileAccess } from '@engine/native/hybrid-objects';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { createFileSystem, type Directories, type FileSystem } from '../file-system';
import { convertPathToUri } from './file-uri';

/** On iOS the Files app shows Documents, so private data lives in Application Support. */
function getPrivateRoot(): string {
  const { LibraryDir, DocumentDir } = BlobUtil.fs.dirs;
  return Platform.OS === 'ios' ? joinPath(LibraryDir, 'Application Support') : DocumentDir;
}

/** Backed up, unlike `privateData`: bookmarks survive a restore. */
export function getDatabaseDirectory(): string {
  return joinPath(getPrivateRoot(), 'database');
}

// plugins/with-backup-rules.js names the Android directories too.
function getDirectories(): Directories {
  const { DocumentDir, CacheDir } = BlobUtil.fs.dirs;
  return {
    localFiles: Platform.OS === 'ios' ? DocumentDir : joinPath(DocumentDir, 'local-files'),
    privateData: joinPath(getPrivateRoot(), 'private'),
    cache: joinPath(CacheDir, 'app'),
  };
}

export async function createNativeFileSystem(): Promise<FileSystem> {
  const directories = getDirectories();
  const fileSystem = await createFileSystem(createNativeFileAccess(), directories, {
    async copyFile(sourcePath, targetPath) {
      await BlobUtil.fs.cp(sourcePath, targetPath);
    },
    hashFile: (path) => BlobUtil.fs.hash(path, 'sha256'),
    getFileUri: convertPathToUri,
  });
  await fileSystem.createDirectory(getDatabaseDirectory());
  if (Platform.OS === 'ios') {
    // The library parses `file://` + path as a URL, and iOS 16 rejects one that contains a space.
    await BlobUtil.ios.excludeFromBackupKey(encodeURI(directories.privateData));
  }
  return fileSystem;
}
