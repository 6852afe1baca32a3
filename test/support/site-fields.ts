import type { SiteFields } from '@/features/connections';

export function createSiteFields(overrides: Partial<SiteFields> = {}): SiteFields {
  return {
    name: 'Harbor Bakery',
    groupName: 'Clients',
    protocol: 'sftp',
    host: 'bakery.example',
    port: 22,
    username: 'deploy',
    authType: 'password',
    startPath: '',
    passive: true,
    compression: false,
    encoding: 'utf-8',
    webRootUrl: null,
    ...overrides,
  };
}
