import type { Protocol } from '@engine';

interface ProtocolInfo {
  label: string;
  shortLabel: string;
  defaultPort: number;
  isEncrypted: boolean;
}

export const PROTOCOLS: Record<Protocol, ProtocolInfo> = {
  sftp: { label: 'SFTP', shortLabel: 'SFTP', defaultPort: 22, isEncrypted: true },
  ftps_explicit: { label: 'FTPS explicit', shortLabel: 'FTPS', defaultPort: 21, isEncrypted: true },
  ftps_implicit: {
    label: 'FTPS implicit',
    shortLabel: 'FTPS',
    defaultPort: 990,
    isEncrypted: true,
  },
  ftp: { label: 'FTP', shortLabel: 'FTP', defaultPort: 21, isEncrypted: false },
};

export function formatAddress(host: string, port: number): string {
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}
