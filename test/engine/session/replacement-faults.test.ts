// Cuts the connection after the first socket call of an operation, then after the second, and so
// on until the operation completes uncut.
import fs from 'node:fs';

import type { ServerScript } from './scripted-server';
import { createContent, PROTOCOLS, startSite, type TestSite } from './test-site';

jest.setTimeout(240_000);

const OLD_CONTENT = createContent('old', 50_000);
const NEW_CONTENT = createContent('new', 70_000);

const SCRIPTS: Record<string, ServerScript> = {
  'a rename': {},
  'a backup rename': { refusesOverwritingRename: true },
  'an in-place write': {
    onRequest: ({ kind, path }) =>
      kind === 'write' && path !== '/index.php' ? 'permission' : undefined,
  },
};

type Launch = Awaited<ReturnType<TestSite['launch']>>;

function describeContent(content: string | null) {
  if (content === OLD_CONTENT) return 'old';
  return content === NEW_CONTENT ? 'new' : `${content?.length} other bytes`;
}

/** Resolves with the distinct results of `getOutcome`, and the number of runs. */
async function collectOutcomes(
  site: TestSite,
  staysOffline: boolean,
  runOperation: (launch: Launch) => Promise<unknown>,
  getOutcome: () => Promise<string> | string,
) {
  const outcomes = new Set<string>();
  for (let stepCount = 1; ; stepCount += 1) {
    const launch = await site.launch();
    launch.network.scheduleCut(stepCount, { staysOffline });
    await runOperation(launch);
    launch.network.cancelCut();
    await launch.session.close();
    outcomes.add(await getOutcome());
    if (!launch.network.wasCut) return { outcomes: [...outcomes].sort(), stepCount };
  }
}

function uploadOverOldContent(site: TestSite, { session }: Launch) {
  site.remote.writeFile('index.php', OLD_CONTENT, 0o640);
  return session.uploadFile(site.local.writeFile('index.php', NEW_CONTENT), '/index.php');
}

function describeSite({ remote, state }: TestSite) {
  const content = describeContent(remote.readFile('index.php'));
  const otherFiles = [...remote.listFiles(), ...state.listFiles()].filter((n) => n !== 'index.php');
  return `${content}, mode ${remote.getMode('index.php')}, ${otherFiles.length} other files`;
}

const WHOLE_NEW_FILE = 'new, mode 640, 0 other files';
const WHOLE_OLD_FILE = 'old, mode 640, 0 other files';

describe.each(PROTOCOLS)('over %s', (protocol) => {
  describe.each(Object.keys(SCRIPTS))('a replacement by %s', (method) => {
    test('reconnects and completes after a cut at any step', async () => {
      const site = await startSite(protocol, SCRIPTS[method]);

      const { outcomes, stepCount } = await collectOutcomes(
        site,
        false,
        (launch) => uploadOverOldContent(site, launch),
        () => describeSite(site),
      );

      expect(outcomes).toEqual([WHOLE_NEW_FILE]);
      expect(stepCount).toBeGreaterThan(6);
    });

    test('is whole after a relaunch when the network fails at any step', async () => {
      const site = await startSite(protocol, SCRIPTS[method]);

      const { outcomes } = await collectOutcomes(
        site,
        true,
        (launch) => uploadOverOldContent(site, launch).catch(() => {}),
        async () => {
          await (await site.launch()).session.close();
          return describeSite(site);
        },
      );

      expect(outcomes).toEqual([WHOLE_NEW_FILE, WHOLE_OLD_FILE]);
    });
  });

  test('a replacement by a rename is whole before any recovery', async () => {
    const site = await startSite(protocol);

    const { outcomes } = await collectOutcomes(
      site,
      true,
      (launch) => uploadOverOldContent(site, launch).catch(() => {}),
      () =>
        `${describeContent(site.remote.readFile('index.php'))} ${site.remote.getMode('index.php')}`,
    );

    expect(outcomes).toEqual(['new 640', 'old 640']);
  });

  function downloadOverOldContent(site: TestSite, { session }: Launch) {
    site.remote.writeFile('index.php', NEW_CONTENT);
    return session.downloadFile('/index.php', site.local.writeFile('index.php', OLD_CONTENT));
  }

  function describeDevice({ local, state }: TestSite) {
    const fileCount = local.listFiles().length + state.listFiles().length;
    return `${describeContent(local.readFile('index.php'))}, ${fileCount} file`;
  }

  test('a download reconnects and completes after a cut at any step', async () => {
    const site = await startSite(protocol);

    const { outcomes } = await collectOutcomes(
      site,
      false,
      (launch) => downloadOverOldContent(site, launch),
      () => describeDevice(site),
    );

    expect(outcomes).toEqual(['new, 1 file']);
  });

  test('a download leaves the local file whole when the network fails at any step', async () => {
    const site = await startSite(protocol);

    const { outcomes } = await collectOutcomes(
      site,
      true,
      (launch) => downloadOverOldContent(site, launch).catch(() => {}),
      () => describeDevice(site),
    );

    expect(outcomes).toEqual(['new, 1 file', 'old, 1 file']);
  });

  test('a move over an existing file completes after a cut at any step', async () => {
    const site = await startSite(protocol, SCRIPTS['a backup rename']);

    const { outcomes } = await collectOutcomes(
      site,
      false,
      ({ session }) => {
        site.remote.writeFile('index.php', OLD_CONTENT);
        site.remote.writeFile('draft.php', NEW_CONTENT, 0o640);
        return session.renameEntry('/draft.php', '/index.php', { canReplace: true });
      },
      () => describeSite(site),
    );

    expect(outcomes).toEqual([WHOLE_NEW_FILE]);
  });

  test('a recursive delete completes after a cut at any step', async () => {
    const site = await startSite(protocol);

    const { outcomes } = await collectOutcomes(
      site,
      false,
      ({ session }) => {
        site.remote.writeFile('cache/pages/home.html', 'home');
        return session.deleteEntry('/cache');
      },
      () => `${fs.readdirSync(site.remote.path).length} entries`,
    );

    expect(outcomes).toEqual(['0 entries']);
  });
});
