import { openDatabaseAsync } from 'expo-sqlite';

import type { StorePersister } from '@/store/open-store';

import { convertPathToUri } from './file-uri';

/**
 * Keeps the store as JSON in one row. TinyBase's own SQLite persister swallows errors, so a failed
 * load would look like an empty app and the next save would overwrite the user's data.
 */
export async function createSqlitePersister(directory: string): Promise<StorePersister> {
  // expo-sqlite parses the directory as a URL, and the iOS path contains a space.
  const database = await openDatabaseAsync('store.db', {}, convertPathToUri(directory));
  // secure_delete overwrites freed pages, so that a deleted credential leaves no ciphertext.
  await database.execAsync(`
    PRAGMA secure_delete = ON;
    CREATE TABLE IF NOT EXISTS store (id INTEGER PRIMARY KEY, json TEXT NOT NULL);
  `);
  return {
    async loadJson() {
      const row = await database.getFirstAsync<{ json: string }>('SELECT json FROM store');
      return row?.json;
    },
    async saveJson(json) {
      await database.runAsync('REPLACE INTO store (id, json) VALUES (1, ?)', json);
    },
  };
}
