import { useQuery } from '@tanstack/react-query';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';

import { usePlatform } from '@/platform';
import type { BiometricMethod } from '@/platform/security';
import type { IconComponent } from '@/ui';

interface Biometrics {
  name: string;
  icon: IconComponent;
}

const BIOMETRICS: Record<BiometricMethod, Biometrics> = {
  face_id: { name: 'Face ID', icon: ScanFace },
  touch_id: { name: 'Touch ID', icon: Fingerprint },
  generic: { name: 'fingerprint or face', icon: Fingerprint },
};

/** Returns undefined when the device has no enrolled biometrics. */
export function useBiometrics(): Biometrics | undefined {
  const { biometricStorage } = usePlatform().security;
  const { data: method } = useQuery({
    queryKey: ['biometric-method'],
    queryFn: () => biometricStorage.getMethod(),
  });
  return method ? BIOMETRICS[method] : undefined;
}
