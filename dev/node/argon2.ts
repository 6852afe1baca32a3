import type { DeriveArgon2Key } from '@engine/keys/argon2';

/** Node 20 has no Argon2. */
export const deriveArgon2Key: DeriveArgon2Key = async (parameters) => {
  const algorithms = await import('@noble/hashes/argon2.js');
  return algorithms[parameters.algorithm](parameters.password, parameters.salt, {
    m: parameters.memoryKib,
    t: parameters.passCount,
    p: parameters.parallelism,
    dkLen: parameters.keyLength,
  });
};
