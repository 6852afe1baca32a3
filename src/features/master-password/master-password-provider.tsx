import KeyRound from 'lucide-react-native/icons/key-round';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';

import { usePlatform } from '@/platform';
import { useAppStore } from '@/store';
import { autoLockSecSetting } from '@/store/schema/settings';
import { Screen, StateView } from '@/ui';

import { startAutoLock } from './auto-lock';
import { openVault } from './vault';
import { VaultContext } from './vault-context';
import type { Vault } from './vault-types';

/** Renders `children` once the vault is open, so that its state is known from their first render. */
export function MasterPasswordProvider({ children }: { children: ReactNode }) {
  const { security, lifecycle } = usePlatform();
  const store = useAppStore();
  const [vault, setVault] = useState<Vault>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) openVault({ store, security }).then(setVault, () => setHasFailed(true));
  }, [store, security, hasFailed]);

  // A layout effect subscribes before the effects of the children, so that on returning to the
  // foreground the vault locks before they resume their work.
  useLayoutEffect(() => {
    if (!vault) return;
    const getDelayMs = () => store.getSetting(autoLockSecSetting) * 1000;
    return startAutoLock({ lifecycle, getDelayMs, lock: () => vault.lock() });
  }, [vault, store, lifecycle]);

  if (hasFailed) {
    return (
      <Screen hasBottomInset>
        <StateView
          icon={KeyRound}
          color="danger"
          title="Can't open your saved logins"
          message="The device's secure storage didn't answer. Unlock the device and try again."
          actions={[{ label: 'Retry', onPress: () => setHasFailed(false) }]}
        />
      </Screen>
    );
  }
  return vault ? <VaultContext value={vault}>{children}</VaultContext> : null;
}
