import { createStore } from 'zustand/vanilla';

import type { Lifecycle } from '@/platform/device-state';
import { bookmarksTable } from '@/store/schema/bookmarks';
import { credentialsTable } from '@/store/schema/credentials';

import { createNodeEngine } from '../../../dev/node-engine';
import { closeExtraServers, startExtraServer } from '../../../test/support/extra-servers';
import { createMemoryPhone } from '../../../test/support/memory-phone';
import { createSiteFields } from '../../../test/support/site-fields';
import { createTestEnvironment } from '../../../test/support/test-environment';
import { deleteBookmark, saveBookmark } from './bookmark-storage';
import { createConnections } from './connections';

const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  jest.restoreAllMocks();
  await closeExtraServers();
  for (const runCleanup of cleanups.splice(0).reverse()) await runCleanup();
});

async function createSite({ password = 'fresh-bread' as string | null, startPath = '' } = {}) {
  const environment = await createTestEnvironment([]);
  const server = await startExtraServer(environment, { protocol: 'ftp' });
  const { store, vault } = await createMemoryPhone().launch();
  const engine = createNodeEngine(environment.dataDirectory);
  const connectivity = createStore(() => ({ isConnected: true, isWifi: true }));
  const lifecycle = createStore<Lifecycle>(() => ({
    appState: 'active',
    isSystemDialogOpen: false,
  }));
  const prompts = { confirmIdentity: jest.fn(), answerChallenge: jest.fn(), askLogin: jest.fn() };
  const connections = createConnections({ engine, connectivity, lifecycle, store, vault, prompts });
  cleanups.push(environment.close, connections.startWatching());

  const { port } = server.site;
  const fields = createSiteFields({ protocol: 'ftp', host: '127.0.0.1', port, startPath });
  const credential = password === null ? null : { password };
  const { id } = await saveBookmark({ store, vault }, { fields, credential });
  return {
    ...{ id, fields, store, vault, connectivity, lifecycle, prompts, connections },
    environment,
    server,
    getSession: () => connections.getSession(id),
    getLoginCount: () =>
      connections.getLog(id).filter(({ text }) => text.startsWith('USER')).length,
  };
}

function advanceClock(offsetMs: number) {
  const time = Date.now() + offsetMs;
  jest.spyOn(Date, 'now').mockReturnValue(time);
}

test('parallel callers share one login', async () => {
  const site = await createSite();
  await Promise.all([site.getSession(), site.getSession(), site.getSession()]);
  expect(site.getLoginCount()).toBe(1);
});

test.each([
  ['', '/'],
  ['var/www', '/var/www'],
  ['~/var/www/', '/var/www'],
  ['/var//www/../www', '/var/www'],
])('the start path %j resolves to %j', async (startPath, expected) => {
  const site = await createSite({ startPath });
  await site.getSession();
  expect(site.store.getRow(bookmarksTable, site.id).resolvedStartPath).toBe(expected);
});

test('a new start path is resolved on the open session', async () => {
  const site = await createSite();
  await site.getSession();
  await saveBookmark(site, { id: site.id, fields: { ...site.fields, startPath: 'var' } });
  await site.getSession();
  expect(site.store.getRow(bookmarksTable, site.id).resolvedStartPath).toBe('/var');
  expect(site.getLoginCount()).toBe(1);
});

test('a new password replaces the session', async () => {
  const site = await createSite();
  await site.getSession();
  await saveBookmark(site, { id: site.id, fields: site.fields, credential: { password: 'other' } });
  await expect(site.getSession()).rejects.toMatchObject({ code: 'login_refused' });
});

test('a refused login is not repeated by the callers that follow', async () => {
  const site = await createSite({ password: 'wrong' });
  advanceClock(0);
  for (let index = 0; index < 10; index += 1) await site.getSession().catch(() => {});
  expect(site.getLoginCount()).toBe(1);
});

test('a refused login is repeated when the user asks', async () => {
  const site = await createSite({ password: 'wrong' });
  await site.getSession().catch(() => {});
  site.connections.forgetRefusal(site.id);
  await site.getSession().catch(() => {});
  expect(site.getLoginCount()).toBe(2);
});

test('a session whose reconnection was refused is replaced when the user asks', async () => {
  const site = await createSite();
  const { port } = site.fields;
  const session = await site.getSession();
  await site.server.close();
  const refusingServer = await startExtraServer(site.environment, { port, password: 'other' });
  await expect(session.listDirectory('/')).rejects.toMatchObject({ code: 'login_refused' });
  await refusingServer.close();
  await startExtraServer(site.environment, { port });

  site.connections.forgetRefusal(site.id);

  expect((await (await site.getSession()).listDirectory('/')).entries).toHaveLength(1);
});

test('offline, no connection is attempted', async () => {
  const site = await createSite();
  site.connectivity.setState({ isConnected: false });
  await expect(site.getSession()).rejects.toMatchObject({ reason: 'offline' });
});

test('a network change replaces the open connection', async () => {
  const site = await createSite();
  const session = await site.getSession();
  site.connectivity.setState({ isWifi: false });
  await session.listDirectory('/');
  expect(site.getLoginCount()).toBe(2);
});

test.each([
  [1000, 1],
  [60_000, 2],
])('after %i ms in the background, the login count is %i', async (elapsedMs, expected) => {
  const site = await createSite();
  const session = await site.getSession();
  advanceClock(0);
  site.lifecycle.setState({ appState: 'background' });
  advanceClock(elapsedMs);
  site.lifecycle.setState({ appState: 'active' });
  await session.listDirectory('/');
  expect(site.getLoginCount()).toBe(expected);
});

test('locking closes the session', async () => {
  const site = await createSite();
  await site.vault.setPassword('sourdough');
  const session = await site.getSession();
  site.vault.lock();
  await expect(session.listDirectory('/')).rejects.toMatchObject({ code: 'cancelled' });
});

test('locking cancels a login in progress', async () => {
  const site = await createSite();
  await site.vault.setPassword('sourdough');
  const opening = site.getSession();
  site.vault.lock();
  await expect(opening).rejects.toMatchObject({ reason: 'locked' });
});

test('deleting a site deletes its credential', async () => {
  const site = await createSite();
  deleteBookmark(site.store, site.id);
  expect(site.store.getRows(credentialsTable)).toEqual([]);
});

test.each([
  ['fresh-bread', true, 1],
  ['fresh-bread', false, 0],
  ['wrong', true, 0],
])(
  'the entered password %j with shouldSave %s stores %i',
  async (password, shouldSave, expected) => {
    const site = await createSite({ password: null });
    site.prompts.askLogin.mockResolvedValue({ credential: { password }, shouldSave });
    await site.getSession().catch(() => {});
    expect(site.store.getRows(credentialsTable)).toHaveLength(expected);
  },
);
