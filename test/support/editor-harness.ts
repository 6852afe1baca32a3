import { ChangeSet } from '@codemirror/state';

import { applyEdit } from '@/features/editor/documents/buffers';
import { hasUnsentEdits } from '@/features/editor/documents/document-rows';
import { createEditorContext, getDocumentState } from '@/features/editor/documents/editor-context';
import { watchBookmarks, watchLocalFiles } from '@/features/editor/documents/housekeeping';
import { openTab } from '@/features/editor/documents/tabs';
import { createLocalLibrary } from '@/features/local-library/local-library';
import { openStore } from '@/store';
import { bookmarksTable } from '@/store/schema/bookmarks';
import { documentsTable } from '@/store/schema/editor';

import { DEMO_START_PATH } from '../../dev/demo/demo-sites';
import { startLaunch } from '../../dev/host/host-launch';
import { createStandInPlatform } from '../../dev/stand-ins/create-stand-in-platform';
import { createDevice } from '../../dev/stand-ins/device';
import { startControlledServer } from './controlled-server';
import { createTestEnvironment } from './test-environment';

const cleanups: (() => Promise<unknown>)[] = [];

afterEach(async () => {
  for (const runCleanup of cleanups.splice(0).reverse()) await runCleanup();
});

async function launchEditor(environment, askAboutConflict) {
  const { host, endLaunch } = await startLaunch(environment.dataDirectory, environment.sites);
  const { engine, fileSystem, web, createPersister } = await createStandInPlatform(
    host,
    createDevice(),
  );
  const store = await openStore(createPersister, () => {});
  const [{ id: bookmarkId }] = store.getRows(bookmarksTable);
  store.updateRow(bookmarksTable, bookmarkId, { resolvedStartPath: DEMO_START_PATH });
  const session = await engine.openSession(
    { ...environment.sites[0], host: '127.0.0.1', passive: true, encoding: 'utf-8' },
    { verifyIdentity: async () => true, answerChallenge: async () => [] },
  );
  const connections = { getSession: jest.fn(async () => session), notifyRemoteChange: jest.fn() };
  const library = createLocalLibrary(fileSystem, store);
  const dependencies = { store, fileSystem, library, web, connections, askAboutConflict };
  const context = createEditorContext(dependencies);
  watchBookmarks(context);
  watchLocalFiles(context);

  function describeDocument(id) {
    const getState = () => getDocumentState(context, id);
    const getText = () => getState().buffer.getContent().text;
    return {
      id,
      getState,
      getText,
      getRow: () => store.getRow(documentsTable, id),
      isUnsent: () => hasUnsentEdits(context, store.getRow(documentsTable, id)),
      /** Sends the edit as the code view does. */
      replaceText(oldText, insert) {
        const { buffer } = getState();
        const { text, revision } = buffer.getContent();
        const from = text.indexOf(oldText);
        const changes = ChangeSet.of({ from, to: from + oldText.length, insert }, text.length);
        applyEdit(context, buffer.id, { revision: revision + 1, changes: changes.toJSON() });
      },
    };
  }

  const getRemoteFile = (name) => ({
    kind: 'remote',
    bookmarkId,
    path: `${DEMO_START_PATH}/${name}`,
  });
  const openFile = async (file) => describeDocument(await openTab(context, file));
  let hasEnded = false;

  /** Lets the writes that have started finish, and saves nothing else. */
  async function endProcess() {
    if (hasEnded) return;
    hasEnded = true;
    await Promise.all(context.documentTasks.values());
    const states = Object.values(context.documentStates.getState());
    await Promise.all(states.map((state) => state?.buffer?.close()));
    await store.flushChanges();
    await endLaunch();
  }
  cleanups.push(endProcess);

  return {
    ...dependencies,
    context,
    bookmarkId,
    endProcess,
    getRemoteFile,
    openRemote: (name) => openFile(getRemoteFile(name)),
    openLocal: (path) => openFile({ kind: 'local', path }),
  };
}

/** The editor's logic, without screens, on a real SFTP server that serves `page.txt`. */
export async function createEditorHarness() {
  const environment = await createTestEnvironment(['sftp']);
  const server = await startControlledServer(environment);
  cleanups.push(environment.close, server.close);
  environment.sites[0].webRootUrl = null;
  environment.website.writeFile('page.txt', 'one\ntwo\nthree\n');
  const askAboutConflict = jest.fn();
  const harness = {
    ...environment,
    ...(await launchEditor(environment, askAboutConflict)),
    server,
    addCleanup: (runCleanup) => cleanups.push(runCleanup),
    async relaunch() {
      await harness.endProcess();
      Object.assign(harness, await launchEditor(environment, askAboutConflict));
    },
  };
  return harness;
}
