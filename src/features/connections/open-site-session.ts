import {
  hasErrorCode,
  resolvePath,
  type LogLine,
  type ProtocolEngine,
  type RemoteSession,
  type SessionOptions,
} from '@engine';

import type { Credential } from '@/features/master-password';

import { ConnectionError } from './connection-error';
import type { ConnectionPrompts } from './connection-prompts';
import type { SiteFields } from './site-rules';
import type { DecideTrust, TrustDecision } from './trust-store';

interface SessionDependencies {
  engine: ProtocolEngine;
  prompts: ConnectionPrompts;
  decideTrust: DecideTrust;
}

export interface SessionRequest {
  site: SiteFields;
  credential: Credential;
  /** Aborting cancels the login and closes its prompts, also those of later reconnections. */
  signal: AbortSignal;
  onLogLine: (line: LogLine) => void;
  onChallengeChange?: (isPending: boolean) => void;
  /** Runs when a reconnection is refused, after which the session rejects every call. */
  onLoginRefused?: () => void;
}

function getSessionOptions(site: SiteFields, credential: Credential): SessionOptions {
  const { protocol, host, port, username, passive, encoding } = site;
  return {
    protocol,
    host,
    port,
    username,
    password: credential.password,
    privateKey: site.authType === 'key' ? credential.key?.privateKey : undefined,
    passive,
    compression: site.compression && protocol !== 'sftp',
    encoding,
  };
}

export function isLoginMissing(site: SiteFields, credential: Credential | undefined): boolean {
  if (site.authType === 'key') return credential?.key === undefined;
  const isAnonymous = site.protocol !== 'sftp' && ['', 'anonymous'].includes(site.username);
  return !isAnonymous && credential?.password === undefined;
}

export async function openSiteSession(
  { engine, prompts, decideTrust }: SessionDependencies,
  { site, credential, signal, onLogLine, onChallengeChange, onLoginRefused }: SessionRequest,
): Promise<RemoteSession> {
  let trustDecision: TrustDecision | undefined;
  try {
    return await engine.openSession(
      getSessionOptions(site, credential),
      {
        async verifyIdentity(identity) {
          trustDecision = await decideTrust(site, identity, signal);
          return trustDecision === 'trusted';
        },
        async answerChallenge(challenge) {
          onChallengeChange?.(true);
          const answers = await prompts.answerChallenge(site, challenge, signal);
          onChallengeChange?.(false);
          return answers ?? [];
        },
      },
      { signal, onLogLine, onLoginRefused },
    );
  } catch (error) {
    const isChanged = hasErrorCode(error, 'identity_rejected') && trustDecision === 'changed';
    throw isChanged ? new ConnectionError('identity_changed') : error;
  }
}

/** An absolute `startPath` costs no round trip. `~` names the home directory, as in a shell. */
export async function resolveStartPath(session: RemoteSession, startPath: string): Promise<string> {
  if (startPath.startsWith('/')) return resolvePath('/', startPath);
  return resolvePath(await session.getHomeDirectory(), startPath.replace(/^~(\/+|$)/, ''));
}
