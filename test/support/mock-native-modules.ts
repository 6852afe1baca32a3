// Replaces the native side of each library that the phone's entry point calls during startup.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const mockContainerDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'ftp-client-container-'));

afterAll(() => fs.rmSync(mockContainerDirectory, { recursive: true, force: true }));

jest.mock('react-native-nitro-modules', () => {
  const constructors = {
    NativeFileAccess: jest.requireActual('../../dev/node/file-access').createNodeFileAccess,
    NativeNetwork: jest.requireActual('../../dev/node/network').createNodeNetwork,
  };
  return { NitroModules: { createHybridObject: (name) => constructors[name]() } };
});

jest.mock('react-native-quick-crypto', () => ({
  __esModule: true,
  default: jest.requireActual('node:crypto'),
}));

jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: {
      DocumentDir: `${mockContainerDirectory}/Documents`,
      LibraryDir: `${mockContainerDirectory}/Library`,
      CacheDir: `${mockContainerDirectory}/Caches`,
    },
  },
  ios: { excludeFromBackupKey: async () => {} },
}));

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => ({
    execAsync: async () => {},
    getFirstAsync: async () => null,
    runAsync: async () => {},
  }),
}));

const keychain = new Map();

const EXPO_MODULES = {
  ExpoNetwork: {
    getNetworkStateAsync: async () => ({ type: 'CELLULAR', isConnected: true }),
    addListener: () => ({ remove() {} }),
  },
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => void keychain.set(key, value),
    deleteValueWithKeyAsync: async (key) => void keychain.delete(key),
    canUseBiometricAuthentication: () => false,
  },
  ExpoSharing: { getSharedPayloads: () => [] },
  SystemServices: { hasCamera: () => true, takeOpenedFiles: async () => [] },
};

// jest-expo supplies the other Expo modules.
const expoCore = jest.requireMock('expo-modules-core');
const requirePresetModule = expoCore.requireNativeModule;
expoCore.requireNativeModule = (name) => EXPO_MODULES[name] ?? requirePresetModule(name);
