import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { createNativeFileSystem, getDatabaseDirectory } from './file-system';

jest.mock('@engine/native/hybrid-objects', () => ({
  createNativeFileAccess: () => ({ createDirectory: async () => {}, removePath: async () => {} }),
}));
jest.mock('react-native-blob-util', () => ({ fs: {}, ios: { excludeFromBackupKey: jest.fn() } }));

afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    BlobUtil.fs.dirs = {
      DocumentDir: '/app/Documents',
      LibraryDir: '/app/Library',
      CacheDir: '/app/Library/Caches',
    };
  });

  test('only Local Files is in Documents, which the Files app shows', async () => {
    const { directories } = await createNativeFileSystem();

    expect({ ...directories, database: getDatabaseDirectory() }).toEqual({
      localFiles: '/app/Documents',
      privateData: '/app/Library/Application Support/private',
      database: '/app/Library/Application Support/database',
      cache: '/app/Library/Caches/app',
    });
  });

  test('private data is excluded from backups', async () => {
    await createNativeFileSystem();

    expect(BlobUtil.ios.excludeFromBackupKey).toHaveBeenLastCalledWith(
      '/app/Library/Application%20Support/private',
    );
  });
});

test('on Android the directories have the names that the backup rules use', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  BlobUtil.fs.dirs = { DocumentDir: '/app/files', CacheDir: '/app/cache' };

  const { directories } = await createNativeFileSystem();

  expect({ ...directories, database: getDatabaseDirectory() }).toEqual({
    localFiles: '/app/files/local-files',
    privateData: '/app/files/private',
    database: '/app/files/database',
    cache: '/app/cache/app',
  });
});
