import { takeOpenedFiles } from '@modules/system-services';
import { getDocumentAsync } from 'expo-document-picker';
import { clearSharedPayloads, getSharedPayloads, shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { createNativeFileExchange } from './file-exchange';

jest.mock('@modules/system-services', () => ({ takeOpenedFiles: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({
  clearSharedPayloads: jest.fn(),
  getSharedPayloads: jest.fn(),
  shareAsync: jest.fn(),
}));

const lifecycle = createStore(() => ({ appState: 'background' }));
const fileSystem = {
  createTemporaryPath: async (name) => `/temporary/${name}`,
  copyFile: jest.fn(),
};
const fileExchange = createNativeFileExchange({
  fileSystem,
  lifecycle,
  runSystemDialog: (show) => show(),
});

beforeEach(() => {
  jest.restoreAllMocks();
  getSharedPayloads.mockReturnValue([]);
  takeOpenedFiles.mockResolvedValue([]);
  clearSharedPayloads.mockClear();
});

test('a picked document has a path, not a URI', async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ name: 'a é.txt', uri: 'file:///cache/a%20%C3%A9.txt' }],
  });

  expect(await fileExchange.pickDocuments({ allowsMultiple: true })).toEqual([
    { name: 'a é.txt', path: '/cache/a é.txt' },
  ]);
});

test('a cancelled picker gives no files', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await fileExchange.pickDocuments({ allowsMultiple: true })).toEqual([]);
});

test('a shared path is percent-encoded', async () => {
  await fileExchange.shareFile('/files/50% #1?.txt');

  expect(shareAsync).toHaveBeenCalledWith('file:///files/50%25%20%231%3F.txt');
});

test('returns the files that another app opened', async () => {
  takeOpenedFiles.mockResolvedValue([{ name: 'a.log', path: '/cache/1' }]);

  expect(await fileExchange.takeIncomingFiles()).toEqual([{ name: 'a.log', path: '/cache/1' }]);
});

test('announces files when the app returns to the foreground', () => {
  const listener = jest.fn();
  fileExchange.subscribeToIncomingFiles(listener);

  lifecycle.setState({ appState: 'active' });

  expect(listener).toHaveBeenCalledTimes(1);
});

describe('the iOS share extension', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    getSharedPayloads.mockReturnValue([
      { shareType: 'file', value: 'file:///group/my%20menu.pdf' },
    ]);
  });

  test('delivers a private copy', async () => {
    expect(await fileExchange.takeIncomingFiles()).toEqual([
      { name: 'my menu.pdf', path: '/temporary/my menu.pdf' },
    ]);
  });

  test('keeps its files when the copy fails', async () => {
    fileSystem.copyFile.mockRejectedValueOnce(new Error('disk is full'));

    await expect(fileExchange.takeIncomingFiles()).rejects.toThrow('disk is full');

    expect(clearSharedPayloads).not.toHaveBeenCalled();
  });
});
