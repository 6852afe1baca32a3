import { randomBytes } from 'node:crypto';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { EngineDependencies, ProtocolEngine } from '@engine';
import { createProtocolEngine } from '@engine/create-protocol-engine';

import { deriveArgon2Key } from './node/argon2';
import { verifyCertificateChain } from './node/certificate-chain';
import { createNodeFileAccess } from './node/file-access';
import { createNodeNetwork } from './node/network';

export function createNodeDependencies(stateDirectory: string): EngineDependencies {
  return {
    network: createNodeNetwork(),
    fileAccess: createNodeFileAccess(),
    stateDirectory,
    verifyCertificateChain: (chain, host) => Promise.resolve(verifyCertificateChain(chain, host)),
    runBackgroundTask: (task) => task(),
    getRandomBytes: randomBytes,
    deriveArgon2Key,
  };
}

/** Without `stateDirectory`, the journal and partial files go to a new temporary directory. */
export function createNodeEngine(
  stateDirectory = mkdtempSync(join(tmpdir(), 'ftp-client-engine-')),
): ProtocolEngine {
  return createProtocolEngine(createNodeDependencies(stateDirectory));
}
