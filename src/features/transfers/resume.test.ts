import { randomBytes } from 'node:crypto';
import fs from 'node:fs';

import { matchRequestsAfter } from '../../../test/support/controlled-server';
import { createTransferHarness, hashTree, waitUntil } from '../../../test/support/transfer-harness';

const FILE_COUNT = 200;
const LARGE_BYTE_COUNT = 8_000_000;

function writeTree(files) {
  for (let index = 0; index < FILE_COUNT; index += 1) {
    files.writeFile(`tree/directory-${index % 20}/file-${index}.bin`, randomBytes(8000));
  }
}

const DIRECTIONS = [
  { direction: 'upload', source: 'localFiles', startTransfer: 'uploadEntry', request: 'WRITE' },
  { direction: 'download', source: 'website', startTransfer: 'downloadEntry', request: 'READ' },
];

describe.each(DIRECTIONS)('$direction', ({ direction, source, startTransfer, request }) => {
  function getTargetPath(harness, launch, name) {
    return direction === 'upload'
      ? harness.website.getPath(name)
      : launch.library.getAbsolutePath(name);
  }

  async function holdAfter(harness, requestCount) {
    const hold = harness.server.holdRequests(matchRequestsAfter(request, requestCount));
    await hold.waitUntilHeld();
    return hold;
  }

  test('a 200-file directory survives backgrounding, a dropped connection and a relaunch', async () => {
    const harness = await createTransferHarness();
    writeTree(harness[source]);
    await harness[startTransfer]('tree');

    const firstHold = await holdAfter(harness, 20);
    harness.queue.setPauseReason('background');
    firstHold.release();
    harness.queue.setPauseReason(null);
    const secondHold = await holdAfter(harness, 70);
    harness.server.disconnectClients();
    secondHold.release();
    const thirdHold = await holdAfter(harness, 70);
    const relaunch = await harness.killAndRelaunch(thirdHold.release);

    expect(await relaunch.waitUntilIdle()).toMatchObject([{ state: 'done' }]);
    const hashes = hashTree(getTargetPath(harness, relaunch, 'tree'));
    expect(Object.keys(hashes)).toHaveLength(FILE_COUNT);
    expect(hashes).toEqual(hashTree(harness[source].getPath('tree')));
  });

  /** Transfers a large file once to count its requests, then holds a second one near its end. */
  async function interruptLargeFile() {
    const harness = await createTransferHarness();
    harness[source].writeFile('reference.bin', randomBytes(LARGE_BYTE_COUNT));
    harness[source].writeFile('large.bin', randomBytes(LARGE_BYTE_COUNT));
    await harness[startTransfer]('reference.bin');
    await harness.waitUntilIdle();
    const fullRequestCount = harness.server.countRequests(request);
    await harness[startTransfer]('large.bin');
    const hold = await holdAfter(harness, fullRequestCount * 0.8);
    const { id } = harness.getTransfers()[1];
    await waitUntil(() => harness.queue.progress.getState()[id]?.bytesDone > 0);
    // The resume state is written in the background; a kill before that restarts from zero.
    const { privateData } = harness.fileSystem.directories;
    await waitUntil(() => fs.existsSync(`${privateData}/transfers/${id}/resume.json`));
    return { harness, hold, fullRequestCount };
  }

  test('a file resumes from its offset after the app was killed', async () => {
    const { harness, hold, fullRequestCount } = await interruptLargeFile();

    const relaunch = await harness.killAndRelaunch(hold.release);
    harness.server.operations.length = 0;
    await relaunch.waitUntilIdle();

    const content = fs.readFileSync(getTargetPath(harness, relaunch, 'large.bin'));
    expect(content.equals(fs.readFileSync(harness[source].getPath('large.bin')))).toBe(true);
    expect(harness.server.countRequests(request)).toBeLessThan(fullRequestCount);
  });

  test('a file whose source changed during the pause starts again', async () => {
    const { harness, hold } = await interruptLargeFile();
    const newContent = randomBytes(LARGE_BYTE_COUNT + 1);

    harness.queue.setPauseReason('background');
    hold.release();
    harness[source].writeFile('large.bin', newContent);
    harness.queue.setPauseReason(null);
    await harness.waitUntilIdle();

    expect(fs.readFileSync(getTargetPath(harness, harness, 'large.bin')).equals(newContent)).toBe(
      true,
    );
  });

  test('an unfinished file is absent under its final name', async () => {
    const { harness } = await interruptLargeFile();

    expect(fs.existsSync(getTargetPath(harness, harness, 'large.bin'))).toBe(false);
  });

  test('a cancelled file leaves no partial data', async () => {
    const { harness, hold } = await interruptLargeFile();
    const listPartialFiles = (directory) =>
      fs
        .readdirSync(directory, { recursive: true })
        .filter((name) => /\.large\.bin$|\.part$/.test(name));

    harness.queue.cancelTransfers([harness.getTransfers()[1].id]);
    hold.release();
    await waitUntil(() => listPartialFiles(harness.directory).length === 0);

    expect(harness.getTransfers()[1].state).toBe('cancelled');
    expect(fs.existsSync(getTargetPath(harness, harness, 'large.bin'))).toBe(false);
  });
});
