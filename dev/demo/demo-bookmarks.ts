import { saveBookmark } from '@/features/connections';
import { openVault } from '@/features/master-password';
import type { Platform } from '@/platform';
import { openStore } from '@/store';

import type { DemoSite } from './demo-sites';

const DEMO_DEFAULTS = {
  host: '127.0.0.1',
  authType: 'password',
  passive: true,
  compression: false,
  encoding: 'utf-8',
} as const;

/** Writes the bookmarks before the app opens its store. */
export async function addDemoBookmarks(platform: Platform, sites: DemoSite[]): Promise<void> {
  const store = await openStore(platform.createPersister, console.error);
  const vault = await openVault({ store, security: platform.security });
  await Promise.all(
    sites.map(({ password, ...site }) =>
      saveBookmark(
        { store, vault },
        { fields: { ...DEMO_DEFAULTS, ...site }, credential: { password } },
      ),
    ),
  );
}
