import { createHash } from 'node:crypto';
import fs from 'node:fs';

import { matchRequest } from '../../../test/support/controlled-server';
import { createTransferHarness, waitUntil } from '../../../test/support/transfer-harness';
import { getWorkDirectory } from './jobs/work-directory';
import { followLocalMoves } from './queue/follow-references';

const hashText = (text) => createHash('sha256').update(text).digest('hex');

describe('upload', () => {
  test.each([
    ['replace', { 'note.txt': 'local' }],
    ['keep_both', { 'note.txt': 'remote', 'note (1).txt': 'local' }],
    ['skip', { 'note.txt': 'remote' }],
  ])('the choice %s settles a name collision', async (choice, expectedFiles) => {
    const harness = await createTransferHarness();
    harness.website.writeFile('note.txt', 'remote');
    harness.localFiles.writeFile('note.txt', 'local');
    harness.chooseForCollision.mockReturnValue(choice);

    await harness.uploadEntry('note.txt');
    await harness.waitUntilIdle();

    const names = harness.website.listNames().filter((name) => name.includes('note'));
    expect(Object.fromEntries(names.map((name) => [name, harness.website.readText(name)]))).toEqual(
      expectedFiles,
    );
  });

  test('the target of a queued upload counts as a collision', async () => {
    const harness = await createTransferHarness();
    harness.localFiles.writeFile('first/note.txt', 'first');
    harness.localFiles.writeFile('second/note.txt', 'second');
    harness.chooseForCollision.mockReturnValue('keep_both');
    harness.queue.setPauseReason('background');

    await harness.uploadEntry('first/note.txt');
    await harness.uploadEntry('second/note.txt');
    harness.queue.setPauseReason(null);
    await harness.waitUntilIdle();

    expect(harness.website.readText('note.txt')).toBe('first');
    expect(harness.website.readText('note (1).txt')).toBe('second');
  });

  async function queueUploadAndTakeItsName() {
    const harness = await createTransferHarness();
    harness.localFiles.writeFile('note.txt', 'local');
    harness.queue.setPauseReason('background');
    await harness.uploadEntry('note.txt');
    harness.website.writeFile('note.txt', 'remote');
    harness.queue.setPauseReason(null);
    await harness.waitUntilIdle();
    return harness;
  }

  test('a name that was taken after queueing is not overwritten', async () => {
    const harness = await queueUploadAndTakeItsName();

    expect(harness.getTransfers()).toMatchObject([
      { state: 'failed', error: { code: 'already_exists' } },
    ]);
    expect(harness.website.readText('note.txt')).toBe('remote');
  });

  test('retrying a taken name asks about the collision', async () => {
    const harness = await queueUploadAndTakeItsName();
    harness.chooseForCollision.mockReturnValue('keep_both');

    await harness.planner.retryTransfers(harness.getTransfers());
    await harness.waitUntilIdle();

    expect(harness.website.readText('note (1).txt')).toBe('local');
  });

  test('retrying asks about a file that the listing omits', async () => {
    const harness = await queueUploadAndTakeItsName();
    const session = await harness.connections.getSession();
    jest.spyOn(session, 'listDirectory').mockResolvedValue({ entries: [], isComplete: false });
    harness.chooseForCollision.mockReturnValue('replace');

    await harness.planner.retryTransfers(harness.getTransfers());
    await harness.waitUntilIdle();

    expect(harness.website.readText('note.txt')).toBe('local');
  });

  test('a queued upload follows its source to a new name', async () => {
    const harness = await createTransferHarness();
    followLocalMoves(harness.library, harness.store);
    harness.localFiles.writeFile('drafts/note.txt', 'local');
    harness.queue.setPauseReason('background');
    await harness.uploadEntry('drafts/note.txt');

    await harness.library.moveEntry('drafts', 'final');
    harness.queue.setPauseReason(null);
    await harness.waitUntilIdle();

    expect(harness.website.readText('note.txt')).toBe('local');
  });

  async function queueTemporarySource(harness) {
    const localPath = await harness.fileSystem.createTemporaryPath('photo.jpg');
    fs.writeFileSync(localPath, 'pixels');
    const sources = [{ name: 'photo.jpg', localPath, isDirectory: false, isTemporary: true }];
    await harness.planner.uploadEntries({
      bookmarkId: 'site',
      remoteDirectory: '/var/www/public_html',
      sources,
    });
  }

  test('a temporary source survives a relaunch', async () => {
    const harness = await createTransferHarness();
    harness.queue.setPauseReason('background');
    await queueTemporarySource(harness);

    await (await harness.killAndRelaunch()).waitUntilIdle();

    expect(harness.website.readText('photo.jpg')).toBe('pixels');
  });

  test('a temporary source is deleted after its upload', async () => {
    const harness = await createTransferHarness();
    const listCopies = () =>
      fs
        .readdirSync(harness.dataDirectory, { recursive: true })
        .filter((name) => name.endsWith('photo.jpg'));
    await queueTemporarySource(harness);

    await harness.waitUntilIdle();
    await waitUntil(
      () => fs.readdirSync(`${harness.dataDirectory}/private/transfers`).length === 0,
    );

    expect(listCopies()).toEqual([]);
  });

  test('one refused file does not stop its directory, and a retry completes it', async () => {
    const harness = await createTransferHarness();
    harness.localFiles.writeFile('theme/a.css', 'a');
    harness.localFiles.writeFile('theme/b.css', 'b');
    const stopRefusing = harness.server.refuseRequests(matchRequest('OPEN', 'a.css'));
    await harness.uploadEntry('theme');
    const [failed] = await harness.waitUntilIdle();
    expect(failed.failures).toMatchObject([{ path: '/var/www/public_html/theme/a.css' }]);
    expect(harness.website.listNames('theme')).toEqual(['b.css']);

    stopRefusing();
    await harness.planner.retryTransfers([failed]);

    expect(await harness.waitUntilIdle()).toMatchObject([{ state: 'done', failureCount: 0 }]);
    expect(harness.website.listNames('theme')).toEqual(['a.css', 'b.css']);
  });
});

describe('download', () => {
  test('a file records its origin and content hash', async () => {
    const harness = await createTransferHarness();
    harness.website.writeFile('note.txt', 'remote');

    await harness.downloadEntry('note.txt');
    await harness.waitUntilIdle();

    expect(harness.library.getMetadata('note.txt').origin).toEqual({
      bookmarkId: 'site',
      remotePath: '/var/www/public_html/note.txt',
      remoteModifiedAt: expect.any(Number),
      contentHash: hashText('remote'),
    });
  });

  test('a source file inside a directory records its origin', async () => {
    const harness = await createTransferHarness();
    harness.website.writeFile('theme/css/a.css', 'a');

    await harness.downloadEntry('theme');
    await harness.waitUntilIdle();

    expect(harness.library.getMetadata('theme/css/a.css').origin).toMatchObject({
      remotePath: '/var/www/public_html/theme/css/a.css',
      contentHash: hashText('a'),
    });
  });

  test('a link is saved with the content of its target', async () => {
    const harness = await createTransferHarness();
    harness.website.writeFile('theme/a.css', 'a');
    fs.symlinkSync('theme', harness.website.getPath('current'));

    await harness.downloadEntry('current');
    await harness.waitUntilIdle();

    expect(harness.localFiles.readText('current/a.css')).toBe('a');
  });

  test('a local file that was renamed after choosing Replace is kept', async () => {
    const harness = await createTransferHarness();
    followLocalMoves(harness.library, harness.store);
    harness.website.writeFile('note.txt', 'remote');
    harness.localFiles.writeFile('note.txt', 'local');
    harness.chooseForCollision.mockReturnValue('replace');
    harness.queue.setPauseReason('background');
    await harness.downloadEntry('note.txt');

    await harness.library.moveEntry('note.txt', 'backup.txt');
    harness.queue.setPauseReason(null);
    await harness.waitUntilIdle();

    expect(harness.localFiles.readText('backup.txt')).toBe('local');
  });

  test('a local file that appeared after queueing is kept', async () => {
    const harness = await createTransferHarness();
    harness.website.writeFile('note.txt', 'remote');
    harness.queue.setPauseReason('background');
    await harness.downloadEntry('note.txt');

    harness.localFiles.writeFile('note.txt', 'local');
    harness.queue.setPauseReason(null);
    await harness.waitUntilIdle();

    expect(harness.localFiles.readText('note.txt')).toBe('local');
    expect(harness.localFiles.readText('note (1).txt')).toBe('remote');
  });

  test('replacing a directory keeps the local files that the server lacks', async () => {
    const harness = await createTransferHarness();
    harness.website.writeFile('theme/css/a.css', 'remote');
    harness.localFiles.writeFile('theme/css/a.css', 'local');
    harness.localFiles.writeFile('theme/css/b.css', 'local');
    harness.chooseForCollision.mockReturnValue('replace');

    await harness.downloadEntry('theme');
    await harness.waitUntilIdle();

    expect(harness.localFiles.readText('theme/css/a.css')).toBe('remote');
    expect(harness.localFiles.readText('theme/css/b.css')).toBe('local');
  });

  test('retrying a directory fetches its failed file and keeps edits to the others', async () => {
    const harness = await createTransferHarness();
    harness.website.writeFile('theme/a.css', 'a');
    harness.website.writeFile('theme/b.css', 'b');
    const stopRefusing = harness.server.refuseRequests(matchRequest('OPEN', 'a.css'));
    await harness.downloadEntry('theme');
    const failedTransfers = await harness.waitUntilIdle();
    harness.localFiles.writeFile('theme/b.css', 'edited');

    stopRefusing();
    await harness.planner.retryTransfers(failedTransfers);
    await harness.waitUntilIdle();

    expect(harness.localFiles.readText('theme/a.css')).toBe('a');
    expect(harness.localFiles.readText('theme/b.css')).toBe('edited');
  });
});

test('a resume state does not apply to another account', async () => {
  const { fileSystem } = await createTransferHarness();
  const workDirectory = getWorkDirectory(fileSystem, 'id', 'staging');
  workDirectory.saveResumeState('state');
  await workDirectory.flushResumeState();

  expect(await getWorkDirectory(fileSystem, 'id', 'live').readResumeState()).toBeUndefined();
});
