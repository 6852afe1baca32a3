import type { Protocol } from '@engine';

export const DEMO_LOGIN = { username: 'deploy', password: 'fresh-bread' };
export const DEMO_START_PATH = '/var/www/public_html';

export const DEMO_SITE_NAMES: Record<Protocol, { name: string; groupName: string }> = {
  sftp: { name: 'Harbor Bakery', groupName: 'Clients' },
  ftps_explicit: { name: 'Northside Dental', groupName: 'Clients' },
  ftp: { name: 'Old Town Choir', groupName: 'Clients' },
  ftps_implicit: { name: 'Portfolio', groupName: 'Personal' },
};

/** A site that is bookmarked at the first launch. */
export interface DemoSite {
  name: string;
  groupName: string | null;
  protocol: Protocol;
  port: number;
  username: string;
  password: string;
  startPath: string;
  webRootUrl: string | null;
}
