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

/** Identifies the files that a site reaches. Editing the site can change it. */
export function getAccountKey(site: { host: string; port: number; username: string }): string {
  return JSON.stringify([site.host, site.port, site.username]);
}

export function formatAddress(host: string, port: number): string {
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}
