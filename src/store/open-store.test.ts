import { defineSetting, defineTable } from './definitions';
import { openStore } from './open-store';

const notesTable = defineTable('notes');
const sizeSetting = defineSetting('size', 14);

function createDisk(json) {
  const disk = {
    json,
    saveError: undefined,
    createPersister: async () => ({
      loadJson: async () => disk.json,
      async saveJson(newJson) {
        if (disk.saveError) throw disk.saveError;
        disk.json = newJson;
      },
    }),
  };
  return disk;
}

test('a row with null, object and array cells is the same after reopening', async () => {
  const disk = createDisk();
  const row = { id: 'a', group: null, origin: { path: '/é\udce9', time: null }, tags: ['x'] };
  const store = await openStore(disk.createPersister, jest.fn());
  store.setRow(notesTable, row);
  await store.flushChanges();

  const reopenedStore = await openStore(disk.createPersister, jest.fn());

  expect(reopenedStore.getRows(notesTable)).toEqual([row]);
});

test('a setting has its default until it is set', async () => {
  const store = await openStore(createDisk().createPersister, jest.fn());
  const defaultSize = store.getSetting(sizeSetting);

  store.setSetting(sizeSetting, 18);

  expect([defaultSize, store.getSetting(sizeSetting)]).toEqual([14, 18]);
});

test('an unchanged row keeps its identity when another row changes', async () => {
  const store = await openStore(createDisk().createPersister, jest.fn());
  store.setRow(notesTable, { id: 'a', text: 'first' });
  const row = store.getRow(notesTable, 'a');

  store.setRow(notesTable, { id: 'b', text: 'second' });

  expect(store.getRows(notesTable)[0]).toBe(row);
});

test('refuses data of a newer schema version without overwriting it', async () => {
  const json = JSON.stringify([{}, { schemaVersion: 2 }]);
  const disk = createDisk(json);

  await expect(openStore(disk.createPersister, jest.fn())).rejects.toThrow('received 2');

  expect(disk.json).toBe(json);
});

test('reports a failed save', async () => {
  const disk = createDisk();
  const onSaveError = jest.fn();
  const store = await openStore(disk.createPersister, onSaveError);
  disk.saveError = new Error('disk is full');

  store.setSetting(sizeSetting, 18);

  await expect(store.flushChanges()).rejects.toBe(disk.saveError);
  expect(onSaveError).toHaveBeenCalledWith(disk.saveError);
});

test('the save after a failed one includes the unsaved change', async () => {
  const disk = createDisk();
  const store = await openStore(disk.createPersister, jest.fn());
  disk.saveError = new Error('disk is full');
  store.setSetting(sizeSetting, 18);
  await Promise.allSettled([store.flushChanges()]);
  disk.saveError = undefined;

  await store.flushChanges();

  expect((await openStore(disk.createPersister, jest.fn())).getSetting(sizeSetting)).toBe(18);
});
