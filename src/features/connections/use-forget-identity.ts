import { useAppStore } from '@/store';
import { trustedIdentitiesTable, type TrustedIdentity } from '@/store/schema/trusted-identities';
import { useDialogs } from '@/ui';

import { getIdentityName } from './identity-card';
import { formatAddress } from './protocols';

/** Returns a function that asks for confirmation, then removes the identity from the trust store. */
export function useForgetIdentity(): (trusted: TrustedIdentity) => Promise<void> {
  const store = useAppStore();
  const dialogs = useDialogs();
  return async ({ id, host, port, identity }) => {
    const isConfirmed = await dialogs.confirmAction({
      title: `Forget the ${getIdentityName(identity)} of ${formatAddress(host, port)}?`,
      message: "You'll be asked to check the server's fingerprint on the next connection.",
      confirmLabel: 'Forget',
      isDestructive: true,
    });
    if (isConfirmed) store.deleteRow(trustedIdentitiesTable, id);
  };
}
