export { CloudSyncProvider, useCloudSync } from './cloud-sync-provider';
export { CloudSyncSection } from './cloud-sync-section';
