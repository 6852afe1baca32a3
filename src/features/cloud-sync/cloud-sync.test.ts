import fc from 'fast-check';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createStore } from 'zustand/vanilla';

import { createLocalLibrary } from '@/features/local-library/local-library';
import { openStore } from '@/store';

import { createHost } from '../../../dev/host/create-host';
import { createSimulatedICloud } from '../../../test/support/simulated-icloud';
import { createCloudSync } from './cloud-sync';
import { MISSING_FILE_TIMEOUT_MS } from './sync-file';

const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'cloud-sync-'));
let writeCount = 0;

afterEach(() => jest.restoreAllMocks());
afterAll(() => fs.rmSync(rootDirectory, { recursive: true }));

async function createPhone(replica) {
  const { fileSystem } = await createHost(fs.mkdtempSync(`${rootDirectory}/`), []);
  const persister = { loadJson: async () => undefined, saveJson: async () => {} };
  const store = await openStore(async () => persister, jest.fn());
  const library = createLocalLibrary(fileSystem, store);
  const connectivity = createStore(() => ({ isConnected: true, isWifi: true }));
  const sync = createCloudSync(
    { cloud: replica.container, fileSystem, library, store },
    connectivity,
  );
  await sync.setEnabled(true);
  const getPath = library.getAbsolutePath;
  return {
    ...sync,
    replica,
    connectivity,
    getCloudState: (name) => library.getMetadata(name).cloudState,
    deleteFile: library.deleteEntry,
    writeFile(name, content) {
      fs.mkdirSync(path.dirname(getPath(name)), { recursive: true });
      fs.writeFileSync(getPath(name), content);
      fs.utimesSync(getPath(name), ++writeCount, writeCount);
    },
    readFiles() {
      const names = fs.readdirSync(getPath(''), { recursive: true });
      const fileNames = names.filter((name) => fs.statSync(getPath(name)).isFile());
      return Object.fromEntries(
        fileNames.map((name) => [name, fs.readFileSync(getPath(name), 'utf8')]),
      );
    },
  };
}

async function syncAll(...phones) {
  for (let round = 0; round < 4; round += 1) {
    for (const phone of phones) {
      await phone.syncFiles();
      phone.replica.exchangeChanges();
    }
  }
}

/** Two phones that both hold `files`. */
async function createPhones(files = { 'a.txt': 'original' }) {
  const createReplica = createSimulatedICloud();
  const phones = [await createPhone(createReplica()), await createPhone(createReplica())];
  for (const [name, content] of Object.entries(files)) phones[0].writeFile(name, content);
  await syncAll(...phones);
  return phones;
}

test('a new file with a non-ASCII path reaches the other device', async () => {
  const [, tablet] = await createPhones({ 'Menüs/café.txt': 'menu' });

  expect(tablet.readFiles()).toEqual({ 'Menüs/café.txt': 'menu' });
});

test('an edit reaches the other device', async () => {
  const [phone, tablet] = await createPhones();

  tablet.writeFile('a.txt', 'edited');
  await syncAll(phone, tablet);

  expect(phone.readFiles()).toEqual({ 'a.txt': 'edited' });
});

test('a deletion reaches the other device', async () => {
  const [phone, tablet] = await createPhones();

  await phone.deleteFile('a.txt');
  await syncAll(phone, tablet);

  expect(tablet.readFiles()).toEqual({});
});

test('a file is uploading until iCloud has it', async () => {
  const [phone] = await createPhones({});
  phone.writeFile('a.txt', 'new');
  await phone.syncFiles();
  await phone.syncFiles();
  const delayedState = phone.getCloudState('a.txt');

  await syncAll(phone);

  expect([delayedState, phone.getCloudState('a.txt')]).toEqual(['uploading', 'synced']);
});

test.each([
  ['before either has synced', async () => {}],
  ['after one has synced', (phone) => syncAll(phone)],
])('edits on two devices %s keep both copies on both', async (_title, syncFirstEdit) => {
  const [phone, tablet] = await createPhones();
  phone.writeFile('a.txt', 'from phone');
  await syncFirstEdit(phone);
  tablet.replica.exchangeChanges();
  tablet.writeFile('a.txt', 'from tablet');

  await syncAll(phone, tablet);

  const expectedFiles = { 'a.txt': 'from tablet', 'a (conflict).txt': 'from phone' };
  expect([phone.readFiles(), tablet.readFiles()]).toEqual([expectedFiles, expectedFiles]);
  expect(phone.getCloudState('a (conflict).txt')).toBe('conflict');
});

test('an edit outlives a deletion on the other device', async () => {
  const [phone, tablet] = await createPhones();
  await phone.deleteFile('a.txt');
  await syncAll(phone);
  tablet.replica.exchangeChanges();
  tablet.writeFile('a.txt', 'edited');

  await syncAll(tablet, phone);

  expect(phone.readFiles()).toEqual({ 'a.txt': 'edited' });
});

test.each([
  ['evicted', ({ replica }) => replica.state.evictedPaths.add('Files/a.txt')],
  ['not listed yet', ({ replica }) => replica.items.clear()],
  ['unreachable', ({ replica }) => (replica.state.isReachable = false)],
  ['behind a sign-out', ({ replica }) => (replica.state.accountId = null)],
  ['no longer synced', (phone) => phone.setEnabled(false)],
])('a cloud file that is %s is not taken for a deletion', async (_title, arrange) => {
  const [phone] = await createPhones();
  await arrange(phone);

  await phone.syncFiles();

  expect(phone.readFiles()).toEqual({ 'a.txt': 'original' });
});

test('a file that stays missing from iCloud is uploaded again', async () => {
  const [phone] = await createPhones();
  phone.replica.items.clear();
  await phone.syncFiles();
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + MISSING_FILE_TIMEOUT_MS);

  await phone.syncFiles();

  expect([...phone.replica.items.keys()]).toEqual(['Files/a.txt']);
});

test('a file edited offline has no cloud state', async () => {
  const [phone] = await createPhones();
  phone.connectivity.setState({ isConnected: false });
  phone.writeFile('a.txt', 'edited');

  await phone.syncFiles();

  expect(phone.getCloudState('a.txt')).toBe('none');
});

test('a change of account keeps the files and uploads nothing', async () => {
  const [phone] = await createPhones();
  phone.replica.state.accountId = 'other account';
  phone.replica.items.clear();

  await phone.syncFiles();
  await phone.syncFiles();

  expect(phone.readFiles()).toEqual({ 'a.txt': 'original' });
  expect(phone.replica.items.size).toBe(0);
});

test('under any delays, two devices converge and keep the last edit of each', async () => {
  const steps = fc.array(fc.tuple(fc.constantFrom(0, 1), fc.constantFrom('sync', 'exchange')), {
    maxLength: 6,
  });
  const property = fc.asyncProperty(steps, async (delays) => {
    const phones = await createPhones();
    phones.forEach((phone, index) => phone.writeFile('a.txt', `edit ${index}`));
    for (const [index, step] of delays) {
      if (step === 'sync') await phones[index].syncFiles();
      else phones[index].replica.exchangeChanges();
    }

    await syncAll(...phones);

    expect(phones[0].readFiles()).toEqual(phones[1].readFiles());
    expect(Object.values(phones[0].readFiles())).toEqual(
      expect.arrayContaining(['edit 0', 'edit 1']),
    );
  });
  await fc.assert(property, { seed: 1, numRuns: 20 });
});
