import { openDatabaseAsync } from 'expo-sqlite';

import { createSqlitePersister } from './persister';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

function installDatabase(methods = {}) {
  openDatabaseAsync.mockResolvedValue({ execAsync: async () => {}, ...methods });
}

test('passes the directory as a URI, which iOS can parse despite its space', async () => {
  installDatabase();

  await createSqlitePersister('/Library/Application Support/database');

  expect(openDatabaseAsync.mock.lastCall[2]).toBe('file:///Library/Application%20Support/database');
});

test('loads the JSON of the stored row', async () => {
  installDatabase({ getFirstAsync: async () => ({ json: '[{},{}]' }) });
  const persister = await createSqlitePersister('/database');

  expect(await persister.loadJson()).toBe('[{},{}]');
});

test('loads undefined before the first save', async () => {
  installDatabase({ getFirstAsync: async () => null });
  const persister = await createSqlitePersister('/database');

  expect(await persister.loadJson()).toBeUndefined();
});

test('binds the JSON as a parameter', async () => {
  const runAsync = jest.fn();
  installDatabase({ runAsync });
  const persister = await createSqlitePersister('/database');

  await persister.saveJson(`["it's"]`);

  expect(runAsync).toHaveBeenCalledWith(expect.stringContaining('?'), `["it's"]`);
});

test('rejects when a save fails', async () => {
  installDatabase({ runAsync: () => Promise.reject(new Error('database or disk is full')) });
  const persister = await createSqlitePersister('/database');

  await expect(persister.saveJson('[]')).rejects.toThrow('disk is full');
});
