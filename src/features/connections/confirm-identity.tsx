import type { ServerIdentity } from '@engine';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldQuestion from 'lucide-react-native/icons/shield-question-mark';
import { StyleSheet, View } from 'react-native';

import type { TrustedIdentity } from '@/store/schema/trusted-identities';
import { Button, formatDate, SheetHeading, type Dialogs } from '@/ui';

import type { IdentityQuestion } from './connection-prompts';
import { getIdentityName, IdentityCard } from './identity-card';

function getDistrustReason(identity: ServerIdentity, host: string): string {
  if (identity.kind === 'host_key') return `This is your first connection to ${host}.`;
  if (!identity.isHostNameMatched) return `The certificate wasn't issued for ${host}.`;
  if (identity.expiresAt < Date.now()) return `The certificate of ${host} has expired.`;
  return `No authority that this device knows vouches for ${host}.`;
}

async function confirmReplacement(
  dialogs: Dialogs,
  trusted: TrustedIdentity,
  identity: ServerIdentity,
  signal: AbortSignal,
): Promise<boolean> {
  const name = getIdentityName(identity);
  const title = `The ${name} changed`;
  const isReplacementRequested = await dialogs.showSheet<true>(
    { label: title, signal },
    (close) => (
      <>
        <SheetHeading
          icon={ShieldAlert}
          iconColor="danger"
          title={title}
          message={`Someone may be posing as ${trusted.host}, or your host replaced its ${name}. The connection is blocked, and your login wasn't sent.`}
        />
        <IdentityCard
          title={`Trusted · ${formatDate(trusted.trustedAt)}`}
          identity={trusted.identity}
        />
        <IdentityCard title="Received now" titleColor="danger" identity={identity} />
        <View style={styles.buttons}>
          <Button label="Don't connect" onPress={close} />
          <Button label={`Replace the ${name}…`} variant="danger" onPress={() => close(true)} />
        </View>
      </>
    ),
  );
  if (!isReplacementRequested) return false;
  return dialogs.confirmAction({
    title: `Trust the new ${name}?`,
    message: 'Continue only if your host has confirmed this fingerprint. Your login will be sent.',
    details: <IdentityCard identity={identity} />,
    confirmLabel: 'Replace and connect',
    isDestructive: true,
    signal,
  });
}

export function confirmIdentity(
  dialogs: Dialogs,
  { site, identity, trusted }: IdentityQuestion,
  signal: AbortSignal,
): Promise<boolean> {
  if (trusted) return confirmReplacement(dialogs, trusted, identity, signal);
  return dialogs.confirmAction({
    icon: ShieldQuestion,
    iconColor: identity.kind === 'host_key' ? 'accent' : 'warning',
    title: identity.kind === 'host_key' ? 'Trust this server?' : 'Trust this certificate?',
    message: `${getDistrustReason(identity, site.host)} Compare the fingerprint with the one from your host.`,
    details: <IdentityCard identity={identity} />,
    confirmLabel: 'Trust and connect',
    signal,
  });
}

const styles = StyleSheet.create({ buttons: { gap: 8 } });
