import { randomBytes } from 'node:crypto';

import type { EngineDependencies } from '@engine';

import { deriveArgon2Key, createTestFileAccess, createTestNetwork } from './node-implementations';

export { createTestFileAccess, createTestNetwork };

/** The system trusts no certificate, so every FTPS login reaches `verifyIdentity`. */
export function createTestDependencies(stateDirectory: string): EngineDependencies {
  return {
    network: createTestNetwork(),
    fileAccess: createTestFileAccess(),
    stateDirectory,
    verifyCertificateChain: async () => false,
    runBackgroundTask: (task) => task(),
    getRandomBytes: (byteCount) => randomBytes(byteCount),
    deriveArgon2Key,
  };
}
