import type { ServerIdentity } from '@engine';

import type { AppStore } from '@/store';
import { trustedIdentitiesTable } from '@/store/schema/trusted-identities';

import type { ConnectionPrompts } from './connection-prompts';
import type { SiteFields } from './site-rules';

type Server = Pick<SiteFields, 'protocol' | 'host' | 'port'>;

/** `changed` means that another identity is stored and the user did not replace it. */
export type TrustDecision = 'trusted' | 'declined' | 'changed';
export type DecideTrust = (
  server: Server,
  identity: ServerIdentity,
  signal: AbortSignal,
) => Promise<TrustDecision>;

/** Sites on one server share its identity. */
export function getIdentityId({ protocol, host, port }: Server): string {
  return `${protocol === 'sftp' ? 'host_key' : 'certificate'}:${host.toLowerCase()}:${port}`;
}

export function createTrustStore(
  store: AppStore,
  prompts: Pick<ConnectionPrompts, 'confirmIdentity'>,
): DecideTrust {
  const pendingDecisions = new Map<string, Promise<TrustDecision>>();

  const askUser: DecideTrust = async (server, identity, signal) => {
    const id = getIdentityId(server);
    const trusted = store.getRow(trustedIdentitiesTable, id);
    if (!(await prompts.confirmIdentity({ site: server, identity, trusted }, signal))) {
      return trusted ? 'changed' : 'declined';
    }
    const { host, port } = server;
    store.setRow(trustedIdentitiesTable, { id, host, port, identity, trustedAt: Date.now() });
    return 'trusted';
  };

  return (server, identity, signal) => {
    const id = getIdentityId(server);
    const trusted = store.getRow(trustedIdentitiesTable, id);
    if (trusted?.identity.fingerprint === identity.fingerprint) return Promise.resolve('trusted');

    // Parallel connections that meet the same identity share one question.
    const key = `${id}/${identity.fingerprint}`;
    const decision =
      pendingDecisions.get(key) ??
      askUser(server, identity, signal).finally(() => pendingDecisions.delete(key));
    pendingDecisions.set(key, decision);
    return decision;
  };
}
