import type { AuthChallenge, ServerIdentity } from '@engine';

import type { Credential } from '@/features/master-password';
import type { TrustedIdentity } from '@/store/schema/trusted-identities';

import type { SiteFields } from './site-rules';

export interface IdentityQuestion {
  site: Pick<SiteFields, 'host' | 'port'>;
  identity: ServerIdentity;
  /** The stored identity, when it differs from `identity`. */
  trusted: TrustedIdentity | undefined;
}

export interface LoginAnswer {
  credential: Credential;
  shouldSave: boolean;
}

/** The questions that connecting can raise. Aborting `signal` declines the question. */
export interface ConnectionPrompts {
  confirmIdentity(question: IdentityQuestion, signal: AbortSignal): Promise<boolean>;
  answerChallenge(
    site: SiteFields,
    challenge: AuthChallenge,
    signal: AbortSignal,
  ): Promise<string[] | undefined>;
  askLogin(
    site: SiteFields,
    canSave: boolean,
    signal: AbortSignal,
  ): Promise<LoginAnswer | undefined>;
}
