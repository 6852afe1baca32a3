import { AuthenticationType, supportedAuthenticationTypesAsync } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { createCryptography, type CryptoModule } from '../cryptography';
import type { CorePlatform } from '../platform';
import type { BiometricMethod, Security } from '../security';

const ITEM_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };
const BIOMETRIC_ITEM_NAME = 'biometric-secret';
// Android keeps one keystore key per service, and an authenticated key cannot serve other items.
const BIOMETRIC_OPTIONS = {
  ...ITEM_OPTIONS,
  keychainService: 'biometric',
  requireAuthentication: true,
  authenticationPrompt: 'Unlock your saved logins',
};
const MAX_BLUR_INTENSITY = 1;

async function loadCrypto(): Promise<CryptoModule> {
  // Its declarations use its own Buffer class in place of Node's.
  return (await import('react-native-quick-crypto')).default as unknown as CryptoModule;
}

async function getBiometricMethod(): Promise<BiometricMethod | null> {
  if (!SecureStore.canUseBiometricAuthentication()) return null;
  if (Platform.OS !== 'ios') return 'generic';
  const types = await supportedAuthenticationTypesAsync();
  return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? 'face_id' : 'touch_id';
}

function setAppSwitcherPrivacy(isEnabled: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    return isEnabled
      ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  }
  // FLAG_SECURE blanks the entry in Android's recent apps, and also blocks screenshots.
  return isEnabled
    ? ScreenCapture.preventScreenCaptureAsync()
    : ScreenCapture.allowScreenCaptureAsync();
}

export function createNativeSecurity({ runSystemDialog }: CorePlatform): Security {
  const deleteSecret = () => SecureStore.deleteItemAsync(BIOMETRIC_ITEM_NAME, BIOMETRIC_OPTIONS);
  return {
    cryptography: createCryptography(loadCrypto),
    secureStorage: {
      getItem: (name) => SecureStore.getItemAsync(name, ITEM_OPTIONS),
      setItem: (name, value) => SecureStore.setItemAsync(name, value, ITEM_OPTIONS),
      deleteItem: (name) => SecureStore.deleteItemAsync(name, ITEM_OPTIONS),
    },
    biometricStorage: {
      getMethod: getBiometricMethod,
      getSecret: () =>
        runSystemDialog(() => SecureStore.getItemAsync(BIOMETRIC_ITEM_NAME, BIOMETRIC_OPTIONS)),
      async setSecret(secret) {
        // Updating an item on iOS keeps its access control, which may name an earlier enrollment.
        await deleteSecret();
        await runSystemDialog(() =>
          SecureStore.setItemAsync(BIOMETRIC_ITEM_NAME, secret, BIOMETRIC_OPTIONS),
        );
      },
      deleteSecret,
    },
    setAppSwitcherPrivacy,
  };
}
