export { LockGate } from './lock-gate';
export { MasterPasswordProvider } from './master-password-provider';
export { MasterPasswordSection } from './master-password-section';
export { openVault } from './vault';
export { useVault, useVaultState } from './vault-context';
export type { Credential, NamedKeyPair, Vault } from './vault-types';
