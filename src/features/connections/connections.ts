import type { LogLine, RemoteSession } from '@engine';

import type { Credential, Vault } from '@/features/master-password';
import type { Platform } from '@/platform';
import type { AppStore } from '@/store';
import { bookmarksTable, type Bookmark } from '@/store/schema/bookmarks';
import { credentialsTable } from '@/store/schema/credentials';

import { ConnectionError } from './connection-error';
import type { ConnectionPrompts, LoginAnswer } from './connection-prompts';
import {
  isLoginMissing,
  openSiteSession,
  resolveStartPath,
  type SessionRequest,
} from './open-site-session';
import { createSessionPool, type SessionControls } from './session-pool';
import { createTrustStore } from './trust-store';

const MAX_LOG_LINE_COUNT = 1000;
/** iOS suspends an app, and may reclaim its sockets, a few seconds after it leaves the screen. */
const SUSPENSION_DELAY_MS = 5000;

type RemoteChangeListener = (bookmarkId: string, directoryPath: string) => void;

export interface RemoteMove {
  bookmarkId: string;
  sourcePath: string;
  targetPath: string;
}

export interface ConnectionTest extends Pick<SessionRequest, 'site' | 'signal' | 'onLogLine'> {
  credential: Credential | undefined;
}

export interface Connections {
  /** One shared session per site. Rejects while offline or locked. */
  getSession(bookmarkId: string): Promise<RemoteSession>;
  /** Call it when the user asks to connect again, so that a recent refusal is not reused. */
  forgetRefusal(bookmarkId: string): void;
  /** Logs in on a separate session, and lists the start path to test the data connection. */
  testConnection(test: ConnectionTest): Promise<{ path: string; entryCount: number }>;
  /** The most recent lines of every session that the site had since launch, oldest first. */
  getLog(bookmarkId: string): LogLine[];
  /** Call it after any write, so that listings of `directoryPath` refresh. */
  notifyRemoteChange(bookmarkId: string, directoryPath: string): void;
  subscribeToRemoteChanges(listener: RemoteChangeListener): () => void;
  /** Call it after the server has confirmed a rename or a move. */
  notifyRemoteMove(move: RemoteMove): void;
  subscribeToRemoteMoves(listener: (move: RemoteMove) => void): () => void;
  /** Follows the lock, the network and the bookmarks. Returns the function that stops it. */
  startWatching(): () => void;
}

interface ConnectionsDependencies extends Pick<Platform, 'engine' | 'connectivity' | 'lifecycle'> {
  store: AppStore;
  vault: Vault;
  prompts: ConnectionPrompts;
}

export function createConnections(dependencies: ConnectionsDependencies): Connections {
  const { engine, connectivity, lifecycle, store, vault, prompts } = dependencies;
  const sessionDependencies = { engine, prompts, decideTrust: createTrustStore(store, prompts) };
  const pool = createSessionPool(openBookmark);
  const logs = new Map<string, LogLine[]>();
  /** The start path that each session last resolved. */
  const resolvedPaths = new WeakMap<RemoteSession, string>();
  const changeListeners = new Set<RemoteChangeListener>();
  const moveListeners = new Set<(move: RemoteMove) => void>();

  function addLogLine(bookmarkId: string, line: LogLine) {
    const lines = logs.get(bookmarkId) ?? [];
    lines.push(line);
    // Trimming in batches keeps the cost per line constant.
    const isFull = lines.length >= 2 * MAX_LOG_LINE_COUNT;
    logs.set(bookmarkId, isFull ? lines.slice(-MAX_LOG_LINE_COUNT) : lines);
  }

  function assertCanConnect() {
    if (vault.state.getState().isLocked) throw new ConnectionError('locked');
    if (!connectivity.getState().isConnected) throw new ConnectionError('offline');
  }

  function getBookmark(bookmarkId: string): Bookmark {
    const bookmark = store.getRow(bookmarksTable, bookmarkId);
    if (!bookmark) throw new ConnectionError('site_deleted');
    return bookmark;
  }

  async function completeLogin(
    { site, credential, signal }: Omit<ConnectionTest, 'onLogLine'>,
    canSave: boolean,
  ): Promise<LoginAnswer> {
    if (!isLoginMissing(site, credential)) {
      return { credential: credential ?? {}, shouldSave: false };
    }
    const answer = await prompts.askLogin(site, canSave, signal);
    if (!answer) throw new ConnectionError('login_cancelled');
    return { ...answer, credential: { ...credential, ...answer.credential } };
  }

  async function openBookmark(bookmark: Bookmark, controls: SessionControls) {
    const { id, credentialRef } = bookmark;
    const credential = await vault.getCredential(credentialRef);
    const login = await completeLogin(
      { site: bookmark, credential, signal: controls.signal },
      true,
    );
    const ciphertext = login.shouldSave ? await vault.encryptCredential(login.credential) : null;
    const session = await openSiteSession(sessionDependencies, {
      ...controls,
      site: bookmark,
      credential: login.credential,
      onLogLine: (line) => addLogLine(id, line),
    });
    // Only a login that the server has accepted is saved.
    if (ciphertext && !controls.signal.aborted) {
      store.setRow(credentialsTable, { id: credentialRef, ciphertext });
    }
    store.updateRow(bookmarksTable, id, { lastUsedAt: Date.now() });
    return session;
  }

  async function getSession(bookmarkId: string) {
    assertCanConnect();
    const session = await pool.getSession(getBookmark(bookmarkId));
    const { startPath, resolvedStartPath } = getBookmark(bookmarkId);
    if (resolvedPaths.get(session) !== resolvedStartPath) {
      const path = await resolveStartPath(session, startPath);
      resolvedPaths.set(session, path);
      store.updateRow(bookmarksTable, bookmarkId, { resolvedStartPath: path });
    }
    return session;
  }

  async function testConnection(test: ConnectionTest) {
    assertCanConnect();
    const { credential } = await completeLogin(test, false);
    const session = await openSiteSession(sessionDependencies, { ...test, credential });
    const closeSession = () => void session.close().catch(() => {});
    test.signal.addEventListener('abort', closeSession);
    try {
      const path = await resolveStartPath(session, test.site.startPath);
      return { path, entryCount: (await session.listDirectory(path)).entries.length };
    } finally {
      test.signal.removeEventListener('abort', closeSession);
      closeSession();
    }
  }

  function watchSuspension() {
    let backgroundTime: number | undefined;
    return lifecycle.subscribe(({ appState, isSystemDialogOpen }) => {
      if (appState === 'background') {
        if (!isSystemDialogOpen) backgroundTime ??= Date.now();
        return;
      }
      const wasSuspended =
        backgroundTime !== undefined && Date.now() - backgroundTime >= SUSPENSION_DELAY_MS;
      backgroundTime = undefined;
      if (wasSuspended) pool.discardConnections();
    });
  }

  return {
    getSession,
    testConnection,
    forgetRefusal: (bookmarkId) => pool.forgetRefusal(bookmarkId),
    getLog: (bookmarkId) => (logs.get(bookmarkId) ?? []).slice(-MAX_LOG_LINE_COUNT),
    notifyRemoteChange(bookmarkId, directoryPath) {
      changeListeners.forEach((listener) => listener(bookmarkId, directoryPath));
    },
    subscribeToRemoteChanges(listener) {
      changeListeners.add(listener);
      return () => changeListeners.delete(listener);
    },
    notifyRemoteMove: (move) => moveListeners.forEach((listener) => listener(move)),
    subscribeToRemoteMoves(listener) {
      moveListeners.add(listener);
      return () => moveListeners.delete(listener);
    },
    startWatching() {
      const unsubscribers = [
        watchSuspension(),
        connectivity.subscribe(() => pool.discardConnections()),
        store.subscribe(() => pool.closeOutdatedSessions((id) => store.getRow(bookmarksTable, id))),
        vault.state.subscribe(({ isLocked }) => {
          if (isLocked) pool.closeAllSessions(new ConnectionError('locked'));
        }),
        vault.subscribeToReset(() => Promise.resolve(logs.clear())),
      ];
      return () => {
        unsubscribers.forEach((unsubscribe) => unsubscribe());
        pool.closeAllSessions(new ConnectionError('locked'));
      };
    },
  };
}
