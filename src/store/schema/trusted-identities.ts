import type { ServerIdentity } from '@engine';

import { defineTable } from '../definitions';

/** A host key, or a certificate that the system rejects, which the user has accepted. */
export interface TrustedIdentity {
  /** `<kind>:<host>:<port>` */
  id: string;
  host: string;
  port: number;
  identity: ServerIdentity;
  trustedAt: number;
}

export const trustedIdentitiesTable = defineTable<TrustedIdentity>('trustedIdentities');
