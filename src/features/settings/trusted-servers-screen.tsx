import FileBadge from 'lucide-react-native/icons/file-badge';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import {
  formatAddress,
  getIdentityName,
  IdentityCard,
  useForgetIdentity,
} from '@/features/connections';
import { useNavigator } from '@/features/navigation';
import { useRows } from '@/store';
import { trustedIdentitiesTable, type TrustedIdentity } from '@/store/schema/trusted-identities';
import {
  BackButton,
  Card,
  formatDate,
  Header,
  Row,
  Screen,
  ScrollContent,
  Section,
  StateView,
  Tile,
  TILE_ROW_INSET,
  useDialogs,
} from '@/ui';

const KINDS = [
  { kind: 'host_key', title: 'SFTP host keys', icon: KeyRound, color: 'teal' },
  { kind: 'certificate', title: 'FTPS certificates', icon: FileBadge, color: 'violet' },
] as const;

export function TrustedServersScreen() {
  const dialogs = useDialogs();
  const navigator = useNavigator();
  const forgetIdentity = useForgetIdentity();
  const identities = [...useRows(trustedIdentitiesTable)].sort((left, right) =>
    left.id < right.id ? -1 : 1,
  );

  async function showDetails(trusted: TrustedIdentity) {
    const shouldForget = await dialogs.confirmAction({
      title: formatAddress(trusted.host, trusted.port),
      details: <IdentityCard identity={trusted.identity} />,
      confirmLabel: `Forget this ${getIdentityName(trusted.identity)}`,
      cancelLabel: 'Close',
      isDestructive: true,
    });
    if (shouldForget) await forgetIdentity(trusted);
  }

  function renderSection({ kind, title, icon, color }: (typeof KINDS)[number]) {
    const rows = identities.filter(({ identity }) => identity.kind === kind);
    if (rows.length === 0) return null;
    return (
      <Section key={kind} title={title}>
        <Card separatorInset={TILE_ROW_INSET}>
          {rows.map((trusted) => (
            <Row
              key={trusted.id}
              leading={<Tile icon={icon} color={color} />}
              title={formatAddress(trusted.host, trusted.port)}
              subtitle={`Trusted · ${formatDate(trusted.trustedAt)}`}
              hasChevron
              onPress={() => void showDetails(trusted)}
            />
          ))}
        </Card>
      </Section>
    );
  }

  return (
    <Screen>
      <Header title="Trusted servers" left={<BackButton onPress={() => navigator.goBack()} />} />
      {identities.length === 0 ? (
        <StateView
          icon={ShieldCheck}
          title="No trusted servers"
          message="Host keys and self-signed certificates appear here once you accept them."
        />
      ) : (
        <ScrollContent>{KINDS.map(renderSection)}</ScrollContent>
      )}
    </Screen>
  );
}
