import * as crypto from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createCryptography } from '@/platform/cryptography';
import type { Security } from '@/platform/security';

import type { HostContext } from './host-context';

export function createHostSecurity({
  dataDirectory,
}: HostContext): Pick<Security, 'cryptography' | 'secureStorage'> {
  const keychainDirectory = join(dataDirectory, 'keychain');
  const getItemPath = (name: string) => join(keychainDirectory, name);
  return {
    cryptography: createCryptography(() => Promise.resolve(crypto)),
    secureStorage: {
      getItem: async (name) =>
        existsSync(getItemPath(name)) ? await readFile(getItemPath(name), 'utf8') : null,
      async setItem(name, value) {
        const temporaryPath = getItemPath(crypto.randomUUID());
        await mkdir(keychainDirectory, { recursive: true });
        await writeFile(temporaryPath, value, { mode: 0o600 });
        await rename(temporaryPath, getItemPath(name));
      },
      deleteItem: (name) => rm(getItemPath(name), { force: true }),
    },
  };
}
