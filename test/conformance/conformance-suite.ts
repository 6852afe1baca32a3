// One suite for every protocol and server. It uses only RemoteSession and the server's disk.
import { describeConnections } from './connection-cases';
import { describeEntryChanges, describeModeChanges } from './entry-change-cases';
import { describeListings } from './listing-cases';
import { describeLegacyNames, describeNames } from './name-cases';
import { type ConformanceServer, SiteFixture } from './site-fixture';
import { describeTransfers } from './transfer-cases';
import { describeTrees } from './tree-cases';

/** What a server is configured or able to do. */
export interface ServerFeatures {
  hasPassword: boolean;
  canChangeMode: boolean;
  /** The server passes names through as bytes, whether or not they are UTF-8. */
  canUseLegacyNames: boolean;
  /** False when the server would rename a link's target, so that the engine refuses. */
  canRenameLinks: boolean;
  /** Names that the server can list, read and delete, but not create. */
  refusedFileNames: string[];
  refusedDirectoryNames: string[];
}

export interface ConformanceTarget extends Partial<ServerFeatures> {
  name: string;
  startServer: () => Promise<ConformanceServer>;
}

const DEFAULT_FEATURES: ServerFeatures = {
  hasPassword: true,
  canChangeMode: true,
  canUseLegacyNames: true,
  canRenameLinks: true,
  refusedFileNames: [],
  refusedDirectoryNames: [],
};

export function describeConformance(target: ConformanceTarget) {
  const features = { ...DEFAULT_FEATURES, ...target };
  describe(target.name, () => {
    const site = new SiteFixture(target.startServer);
    describeConnections(site, features);
    describeListings(site);
    describeTransfers(site);
    describeNames(site, features);
    describeEntryChanges(site, features);
    describeTrees(site);
    if (features.canChangeMode) describeModeChanges(site);
    if (features.canUseLegacyNames) describeLegacyNames(site);
  });
}
