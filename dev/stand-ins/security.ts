import type { Security } from '@/platform/security';

import type { StandInContext } from './stand-in-context';

const BIOMETRIC_ITEM_NAME = 'biometric-secret';

export function createSecurityStandIn({ host, device }: StandInContext): Security {
  const { cryptography, secureStorage } = host.security;
  return {
    cryptography,
    secureStorage,
    biometricStorage: {
      getMethod: () => Promise.resolve(device.getState().biometrics === 'none' ? null : 'face_id'),
      getSecret: () =>
        device.getState().biometrics === 'accepts'
          ? secureStorage.getItem(BIOMETRIC_ITEM_NAME)
          : Promise.reject(new Error('Biometric authentication failed')),
      setSecret: (secret) => secureStorage.setItem(BIOMETRIC_ITEM_NAME, secret),
      deleteSecret: () => secureStorage.deleteItem(BIOMETRIC_ITEM_NAME),
    },
    setAppSwitcherPrivacy: () => Promise.resolve(),
  };
}
