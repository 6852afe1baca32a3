import { createStore, type Content } from 'tinybase/store';

import { createAppStore, type AppStore } from './app-store';

/** Increase it, and migrate in `openStore`, when a released table or setting changes its shape. */
const SCHEMA_VERSION = 1;

/** Both methods reject on failure, unlike those of a TinyBase persister. */
export interface StorePersister {
  /** Resolves with undefined before the first save. */
  loadJson(): Promise<string | undefined>;
  saveJson(json: string): Promise<void>;
}

export type CreatePersister = () => Promise<StorePersister>;

/** Loads the store and saves it after every change. Nothing is saved if loading fails. */
export async function openStore(
  createPersister: CreatePersister,
  onSaveError: (error: unknown) => void,
): Promise<AppStore> {
  const store = createStore();
  const persister = await createPersister();
  const json = await persister.loadJson();
  if (json !== undefined) store.setContent(JSON.parse(json) as Content);

  const storedVersion = store.getValue('schemaVersion') ?? SCHEMA_VERSION;
  if (storedVersion !== SCHEMA_VERSION) {
    throw new Error(
      `schemaVersion must be ${SCHEMA_VERSION}, received ${JSON.stringify(storedVersion)}`,
    );
  }
  store.setValue('schemaVersion', SCHEMA_VERSION);

  let runningSave: Promise<unknown> = Promise.resolve();
  let queuedSave: Promise<void> | undefined;

  // Changes made during a save share the next one.
  function flushChanges(): Promise<void> {
    if (!queuedSave) {
      queuedSave = runningSave.then(() => {
        queuedSave = undefined;
        return persister.saveJson(JSON.stringify(store.getContent()));
      });
      runningSave = queuedSave.catch(onSaveError);
    }
    return queuedSave;
  }

  store.addTablesListener(() => void flushChanges());
  store.addValuesListener(() => void flushChanges());
  return createAppStore(store, flushChanges);
}
