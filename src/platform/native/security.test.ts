import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { createSystemDialogRunner, type Lifecycle } from '../device-state';
import type { CorePlatform } from '../platform';
import { createNativeSecurity } from './security';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this-device-only',
  canUseBiometricAuthentication: jest.fn(),
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock('expo-local-authentication', () => ({
  AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2 },
  supportedAuthenticationTypesAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));
jest.mock('react-native-quick-crypto', () => ({
  __esModule: true,
  default: require('node:crypto'),
}));

const lifecycle = createStore<Lifecycle>(() => ({ appState: 'active', isSystemDialogOpen: false }));
const security = createNativeSecurity({
  runSystemDialog: createSystemDialogRunner(lifecycle),
} as CorePlatform);

afterEach(() => jest.resetAllMocks());

test('items are excluded from backups', async () => {
  await security.secureStorage.setItem('vault', 'record');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('vault', 'record', {
    keychainAccessible: 'this-device-only',
  });
});

test('the keychain requires authentication for the biometric secret', async () => {
  await security.biometricStorage.setSecret('key');
  expect(jest.mocked(SecureStore.setItemAsync).mock.calls[0][2]).toMatchObject({
    requireAuthentication: true,
  });
});

test('the biometric prompt counts as a system dialog', async () => {
  jest
    .mocked(SecureStore.getItemAsync)
    .mockImplementation(async () => `${lifecycle.getState().isSystemDialogOpen}`);
  expect(await security.biometricStorage.getSecret()).toBe('true');
});

test('a device without enrolled biometrics has no method', async () => {
  jest.mocked(SecureStore.canUseBiometricAuthentication).mockReturnValue(false);
  expect(await security.biometricStorage.getMethod()).toBeNull();
});

test('face recognition is called Face ID only on iOS', async () => {
  jest.mocked(SecureStore.canUseBiometricAuthentication).mockReturnValue(true);
  jest.mocked(LocalAuthentication.supportedAuthenticationTypesAsync).mockResolvedValue([2]);
  expect(await security.biometricStorage.getMethod()).toBe(
    Platform.select({ ios: 'face_id', android: 'generic' }),
  );
});

test("app switcher privacy uses the platform's mechanism", async () => {
  await security.setAppSwitcherPrivacy(true);
  expect(
    Platform.select({
      ios: ScreenCapture.enableAppSwitcherProtectionAsync,
      android: ScreenCapture.preventScreenCaptureAsync,
    }),
  ).toHaveBeenCalled();
});

test('encrypting the same bytes twice gives different ciphertexts that both decrypt', async () => {
  const { getRandomBytes, encryptBytes, decryptBytes } = security.cryptography;
  const key = await getRandomBytes(32);
  const ciphertexts = await Promise.all([1, 2].map(() => encryptBytes(key, Uint8Array.of(7, 8))));
  expect(ciphertexts[0]).not.toBe(ciphertexts[1]);
  for (const ciphertext of ciphertexts)
    expect([...(await decryptBytes(key, ciphertext))]).toEqual([7, 8]);
});

test('hashes of the same password have different salts', async () => {
  const { hashPassword } = security.cryptography;
  const [firstHash, secondHash] = await Promise.all([hashPassword('rye'), hashPassword('rye')]);
  expect(firstHash).not.toBe(secondHash);
});
