import { hasErrorCode, type RemoteSession } from '@engine';

import type { Bookmark } from '@/store/schema/bookmarks';

import type { SessionRequest } from './open-site-session';

/**
 * For this long, a refused or declined login is reported again without contacting the server.
 * Otherwise each queued transfer would repeat the login, and hosts ban addresses that do so.
 */
const REFUSAL_LIFETIME_MS = 5000;

const SESSION_INPUTS = [
  'protocol',
  'host',
  'port',
  'username',
  'credentialRef',
  'authType',
  'passive',
  'compression',
  'encoding',
] as const;

/** Returns a string that changes when an open session no longer matches `bookmark`. */
export function getSessionKey(bookmark: Bookmark): string {
  return JSON.stringify(SESSION_INPUTS.map((name) => bookmark[name]));
}

export type SessionControls = Pick<
  SessionRequest,
  'signal' | 'onChallengeChange' | 'onLoginRefused'
>;

interface PoolEntry {
  bookmark: Bookmark;
  controller: AbortController;
  opening: Promise<RemoteSession>;
  session?: RemoteSession;
  refusedAt?: number;
  isChallengePending: boolean;
}

export interface SessionPool {
  getSession(bookmark: Bookmark): Promise<RemoteSession>;
  forgetRefusal(bookmarkId: string): void;
  /** Closes each session whose bookmark is missing or connects differently now. */
  closeOutdatedSessions(getBookmark: (bookmarkId: string) => Bookmark | undefined): void;
  /** Logins in progress reject with `reason`. */
  closeAllSessions(reason: Error): void;
  discardConnections(): void;
}

// The session is unusable after either call, whether or not the call succeeds.
function ignoreError(): void {}

export function createSessionPool(
  openSession: (bookmark: Bookmark, controls: SessionControls) => Promise<RemoteSession>,
): SessionPool {
  const entries = new Map<string, PoolEntry>();
  const closeReasons = new WeakMap<AbortController, Error>();

  function closeEntry(entry: PoolEntry, reason?: Error) {
    entries.delete(entry.bookmark.id);
    if (reason) closeReasons.set(entry.controller, reason);
    entry.controller.abort();
    entry.opening.then((session) => session.close()).catch(ignoreError);
  }

  function recordFailure(entry: PoolEntry, error: unknown) {
    if (entries.get(entry.bookmark.id) !== entry) return;
    const isRefusal = hasErrorCode(error, 'login_refused', 'identity_rejected', 'cancelled');
    if (isRefusal) entry.refusedAt = Date.now();
    else entries.delete(entry.bookmark.id);
  }

  function createEntry(bookmark: Bookmark): PoolEntry {
    const controller = new AbortController();
    const opening = openSession(bookmark, {
      signal: controller.signal,
      onChallengeChange: (isPending) => (entry.isChallengePending = isPending),
      onLoginRefused: () => (entry.refusedAt = Date.now()),
    }).then(
      (session) => (entry.session = session),
      (error: unknown) => {
        recordFailure(entry, error);
        throw closeReasons.get(controller) ?? error;
      },
    );
    const entry: PoolEntry = { bookmark, controller, opening, isChallengePending: false };
    entries.set(bookmark.id, entry);
    return entry;
  }

  return {
    getSession(bookmark) {
      const entry = entries.get(bookmark.id);
      if (!entry) return createEntry(bookmark).opening;
      if (entry.refusedAt === undefined || Date.now() - entry.refusedAt < REFUSAL_LIFETIME_MS) {
        return entry.opening;
      }
      closeEntry(entry);
      return createEntry(bookmark).opening;
    },
    forgetRefusal(bookmarkId) {
      const entry = entries.get(bookmarkId);
      if (entry?.refusedAt !== undefined) closeEntry(entry);
    },
    closeOutdatedSessions(getBookmark) {
      for (const entry of entries.values()) {
        const bookmark = getBookmark(entry.bookmark.id);
        if (bookmark === entry.bookmark) continue;
        if (bookmark && getSessionKey(bookmark) === getSessionKey(entry.bookmark)) {
          entry.bookmark = bookmark;
        } else {
          closeEntry(entry);
        }
      }
    },
    closeAllSessions: (reason) => entries.forEach((entry) => closeEntry(entry, reason)),
    discardConnections() {
      for (const { session, isChallengePending } of entries.values()) {
        // The user leaves the app to fetch a one-time code for the login that is waiting.
        if (!isChallengePending) session?.discardConnections().catch(ignoreError);
      }
    },
  };
}
