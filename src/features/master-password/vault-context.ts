import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Vault, VaultState } from './vault-types';

export const VaultContext = createContext<Vault | null>(null);

export function useVault(): Vault {
  const vault = use(VaultContext);
  if (!vault) throw new Error('useVault requires a MasterPasswordProvider ancestor');
  return vault;
}

export function useVaultState(): VaultState {
  return useStore(useVault().state);
}
