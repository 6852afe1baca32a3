import type { Store, Value as TinyBaseValue } from 'tinybase/store';

import type { SettingDefinition, TableDefinition } from './definitions';

type Identified = { id: string };

/** Typed access to the TinyBase store. A returned value keeps its identity until it changes. */
export interface AppStore {
  getRow<Row extends Identified>(table: TableDefinition<Row>, id: string): Row | undefined;
  getRows<Row extends Identified>(table: TableDefinition<Row>): Row[];
  setRow<Row extends Identified>(table: TableDefinition<Row>, row: Row): void;
  /** Does nothing when the row does not exist. */
  updateRow<Row extends Identified>(
    table: TableDefinition<Row>,
    id: string,
    cells: Partial<Row>,
  ): void;
  deleteRow<Row extends Identified>(table: TableDefinition<Row>, id: string): void;
  getSetting<Value>(setting: SettingDefinition<Value>): Value;
  setSetting<Value>(setting: SettingDefinition<Value>, value: Value): void;
  /** Notifies listeners once, after `makeChanges` returns. */
  runTransaction(makeChanges: () => void): void;
  /** Calls `listener` after every change, and returns the function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
  /** Resolves when every change so far is on disk. Changes are also saved without this call. */
  flushChanges(): Promise<void>;
}

export function createAppStore(store: Store, flushChanges: () => Promise<void>): AppStore {
  const rowsByTable = new Map<string, Identified[]>();
  const rowsByKey = new Map<string, Identified>();
  const settingsByName = new Map<string, unknown>();
  const listeners = new Set<() => void>();

  store.addDidFinishTransactionListener(() => [...listeners].forEach((listener) => listener()));

  function getRow<Row extends Identified>(table: TableDefinition<Row>, id: string) {
    const key = `${table.name}/${id}`;
    if (!rowsByKey.has(key) && store.hasRow(table.name, id)) {
      rowsByKey.set(key, store.getRow(table.name, id) as Identified);
    }
    return rowsByKey.get(key) as Row | undefined;
  }

  function invalidateRow(tableName: string, id: string) {
    rowsByTable.delete(tableName);
    rowsByKey.delete(`${tableName}/${id}`);
  }

  function setRow<Row extends Identified>(table: TableDefinition<Row>, row: Row) {
    invalidateRow(table.name, row.id);
    store.setRow(table.name, row.id, { ...row });
  }

  return {
    getRow,
    getRows<Row extends Identified>(table: TableDefinition<Row>) {
      if (!rowsByTable.has(table.name)) {
        const rows = store.getRowIds(table.name).map((id) => getRow(table, id) as Row);
        rowsByTable.set(table.name, rows);
      }
      return rowsByTable.get(table.name) as Row[];
    },
    setRow,
    updateRow(table, id, cells) {
      const row = getRow(table, id);
      if (row) setRow(table, { ...row, ...cells });
    },
    deleteRow(table, id) {
      invalidateRow(table.name, id);
      store.delRow(table.name, id);
    },
    getSetting<Value>({ name, defaultValue }: SettingDefinition<Value>) {
      if (!settingsByName.has(name)) {
        settingsByName.set(name, store.hasValue(name) ? store.getValue(name) : defaultValue);
      }
      return settingsByName.get(name) as Value;
    },
    setSetting({ name }, value) {
      settingsByName.delete(name);
      store.setValue(name, value as TinyBaseValue);
    },
    runTransaction: (makeChanges) => store.transaction(makeChanges),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    flushChanges,
  };
}
