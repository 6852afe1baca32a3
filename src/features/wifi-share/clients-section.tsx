import type { ShareClient } from '@engine';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Laptop from 'lucide-react-native/icons/laptop';

import { Card, formatTime, Row, Section, Tile, TILE_ROW_INSET } from '@/ui';

const PROTOCOL_STYLES = {
  http: { name: 'Web browser', icon: Laptop, color: 'accent' },
  ftp: { name: 'FTP client', icon: ArrowDownUp, color: 'teal' },
} as const;

function ClientRow({ client }: { client: ShareClient }) {
  const { name, icon, color } = PROTOCOL_STYLES[client.protocol];
  return (
    <Row
      title={client.ip}
      subtitle={`${name} · since ${formatTime(client.since)}`}
      leading={<Tile icon={icon} color={color} />}
    />
  );
}

export function ClientsSection({ clients }: { clients: ShareClient[] }) {
  return (
    <Section title="Connected now">
      <Card separatorInset={TILE_ROW_INSET}>
        {clients.length === 0 && (
          <Row
            title="No one yet"
            subtitle="Open an address above on the same Wi-Fi"
            leading={<Tile icon={Laptop} color="textSecondary" />}
          />
        )}
        {clients.map((client) => (
          <ClientRow key={`${client.protocol} ${client.ip}`} client={client} />
        ))}
      </Card>
    </Section>
  );
}
