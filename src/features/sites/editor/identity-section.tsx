import {
  getIdentityId,
  getIdentityName,
  IdentityCard,
  useForgetIdentity,
} from '@/features/connections';
import { useRow } from '@/store';
import { trustedIdentitiesTable } from '@/store/schema/trusted-identities';
import { Card, Row, Section } from '@/ui';

import { getPort, type SiteForm } from './site-form';

/** The identity that is trusted for the server in `form`, if there is one. */
export function IdentitySection({ form }: { form: SiteForm }) {
  const server = { protocol: form.protocol, host: form.host.trim(), port: getPort(form) };
  const trusted = useRow(trustedIdentitiesTable, getIdentityId(server));
  const forgetIdentity = useForgetIdentity();
  if (!trusted || form.protocol === 'ftp') return null;
  const name = getIdentityName(trusted.identity);
  return (
    <Section title={`Trusted ${name}`}>
      <IdentityCard identity={trusted.identity} />
      <Card>
        <Row
          title={`Forget this ${name}`}
          isDestructive
          onPress={() => void forgetIdentity(trusted)}
        />
      </Card>
    </Section>
  );
}
