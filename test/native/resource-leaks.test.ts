import fs from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Socket } from '@engine/native/interfaces';

import {
  createTemporaryPath,
  fileAccess,
  getRejectionCode,
  ignoreProgress,
  network,
  TIMEOUT_MS,
} from '../engine/contract/fixtures';

const CYCLE_COUNT = 1000;

function countResources() {
  return {
    descriptorCount: fs.readdirSync('/proc/self/fd').length,
    threadCount: fs.readdirSync('/proc/self/task').length,
  };
}

/** Threads exit shortly after their last promise settles, so the counts are polled. */
async function waitForExcessResources(baseline: ReturnType<typeof countResources>) {
  const deadline = Date.now() + TIMEOUT_MS;
  for (;;) {
    const { descriptorCount, threadCount } = countResources();
    const excess = {
      descriptorCount: Math.max(0, descriptorCount - baseline.descriptorCount),
      threadCount: Math.max(0, threadCount - baseline.threadCount),
    };
    if (excess.descriptorCount + excess.threadCount === 0 || Date.now() > deadline) return excess;
    await sleep(20);
  }
}

/** Runs `cycle` repeatedly and keeps its results, so that garbage collection frees nothing. */
async function measureLeaks(cycle: (index: number) => Promise<object[]>) {
  const retainedObjects = [await cycle(0)];
  const baseline = countResources();
  for (let index = 0; index < CYCLE_COUNT; index++) retainedObjects.push(await cycle(index));
  const excess = await waitForExcessResources(baseline);
  return { ...excess, cycleCount: retainedObjects.length - 1 };
}

const NO_LEAKS = { descriptorCount: 0, threadCount: 0, cycleCount: CYCLE_COUNT };

test('connect-and-cancel cycles leak no descriptor or thread', async () => {
  const path = createTemporaryPath();
  const pendingCalls = [
    (socket: Socket) => socket.readBytes(1, 0),
    (socket: Socket) => socket.startTls({ serverName: 'localhost', timeoutMs: 0 }),
    (socket: Socket) => socket.receiveFile({ path, offset: 0, timeoutMs: 0 }, ignoreProgress),
  ];

  const leaks = await measureLeaks(async (index) => {
    const listener = await network.createListener('127.0.0.1', 0);
    const client = await network.connectSocket('127.0.0.1', listener.port, TIMEOUT_MS);
    const peer = await listener.acceptSocket(TIMEOUT_MS);
    const calls = [pendingCalls[index % pendingCalls.length](client), listener.acceptSocket(0)];
    const codes = Promise.all(calls.map(getRejectionCode));
    // Half of the cycles let the calls start to wait before they are cancelled.
    if (index % 2 === 0) await sleep(1);
    client.close();
    listener.close();
    expect(await codes).toEqual(['ECANCELED', 'ECANCELED']);
    peer.close();
    return [listener, client, peer];
  });

  expect(leaks).toEqual(NO_LEAKS);
}, 180_000);

test('open-and-close cycles of a file leak no descriptor or thread', async () => {
  const path = createTemporaryPath('content');

  const leaks = await measureLeaks(async () => {
    const file = await fileAccess.openFile(path, 'read');
    await file.readBytes(0, 1);
    file.close();
    return [file];
  });

  expect(leaks).toEqual(NO_LEAKS);
}, 180_000);
