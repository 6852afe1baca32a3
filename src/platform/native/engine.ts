import type { ProtocolEngine } from '@engine';
import { createProtocolEngine } from '@engine/create-protocol-engine';
import { createNativeFileAccess, createNativeNetwork } from '@engine/native/hybrid-objects';
import { runBackgroundTask, verifyCertificateChain } from '@modules/system-services';

type QuickCryptoModule = typeof import('react-native-quick-crypto');

// quick-crypto is slow to load, so both of its uses load it on demand and not at the app's start.

function getRandomBytes(byteCount: number): Uint8Array {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- `import()` is asynchronous
  const quickCrypto = (require('react-native-quick-crypto') as QuickCryptoModule).default;
  return Uint8Array.from(quickCrypto.randomBytes(byteCount));
}

/** `stateDirectory` is a file-system path, not a URI. */
export function createNativeEngine(stateDirectory: string): ProtocolEngine {
  return createProtocolEngine({
    network: createNativeNetwork(),
    fileAccess: createNativeFileAccess(),
    stateDirectory,
    verifyCertificateChain,
    runBackgroundTask,
    getRandomBytes,
    async deriveArgon2Key(parameters) {
      const { deriveArgon2Key } = await import('@engine/keys/native-argon2');
      return deriveArgon2Key(parameters);
    },
  });
}
