import type { ServerIdentity } from '@engine';
import { StyleSheet, View } from 'react-native';

import { Card, formatDate, SCREEN_MARGIN, Text, type ColorName } from '@/ui';

export function getIdentityName(identity: ServerIdentity): string {
  return identity.kind === 'host_key' ? 'host key' : 'certificate';
}

/** Breaks a certificate's hexadecimal fingerprint after every eighth byte, for comparing by eye. */
function formatFingerprint({ kind, fingerprint }: ServerIdentity): string {
  return kind === 'certificate' ? fingerprint.replace(/(?:\w\w:){8}/g, '$&\n') : fingerprint;
}

function getDetails(identity: ServerIdentity): string {
  if (identity.kind === 'host_key') return identity.keyType;
  const expiry = identity.expiresAt < Date.now() ? 'Expired' : 'Expires';
  return [
    `Issued to ${identity.subject}`,
    identity.issuer === identity.subject ? 'Self-signed' : `Issued by ${identity.issuer}`,
    `${expiry} ${formatDate(identity.expiresAt)}`,
  ].join('\n');
}

interface IdentityCardProps {
  identity: ServerIdentity;
  title?: string;
  titleColor?: ColorName;
}

export function IdentityCard(props: IdentityCardProps) {
  const { identity, title = 'Fingerprint', titleColor = 'textSecondary' } = props;
  return (
    <Card>
      <View style={styles.content}>
        <Text variant="label" color={titleColor}>
          {title}
        </Text>
        <Text variant="monoSmall" selectable>
          {formatFingerprint(identity)}
        </Text>
        <Text variant="metadata" color="textSecondary" numberOfLines={8}>
          {getDetails(identity)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12, gap: 6 },
});
