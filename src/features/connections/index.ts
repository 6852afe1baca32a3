export { deleteBookmark, saveBookmark } from './bookmark-storage';
export { ConnectionErrorView, getErrorGlyph } from './connection-error-view';
export { showConnectionLog, useConnectionLog } from './connection-log';
export type { RemoteMove } from './connections';
export { ConnectionsProvider, useConnections } from './connections-provider';
export { describeError, getSuggestedProtocol } from './describe-error';
export { ENCODING_LABELS } from './encodings';
export { getIdentityName, IdentityCard } from './identity-card';
export { KeyRow } from './key-row';
export { formatAddress, getAccountKey, PROTOCOLS } from './protocols';
export {
  getUniqueSiteName,
  groupNameSchema,
  MAX_NAME_LENGTH,
  validateSite,
  type SiteErrors,
  type SiteFields,
} from './site-rules';
export { getEncryptionGlyph, SiteSubtitle } from './site-subtitle';
export { getIdentityId } from './trust-store';
export { useErrorToast } from './use-error-toast';
export { useForgetIdentity } from './use-forget-identity';
