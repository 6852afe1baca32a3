import { createContext, use, useSyncExternalStore } from 'react';

import type { AppStore } from './app-store';
import type { SettingDefinition, TableDefinition } from './definitions';

export const StoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  const store = use(StoreContext);
  if (!store) throw new Error('useAppStore requires a StoreContext ancestor');
  return store;
}

export function useRows<Row extends { id: string }>(table: TableDefinition<Row>): Row[] {
  const store = useAppStore();
  return useSyncExternalStore(store.subscribe, () => store.getRows(table));
}

export function useRow<Row extends { id: string }>(
  table: TableDefinition<Row>,
  id: string | undefined,
): Row | undefined {
  const store = useAppStore();
  return useSyncExternalStore(store.subscribe, () =>
    id === undefined ? undefined : store.getRow(table, id),
  );
}

export function useSetting<Value>(
  setting: SettingDefinition<Value>,
): [Value, (value: Value) => void] {
  const store = useAppStore();
  const value = useSyncExternalStore(store.subscribe, () => store.getSetting(setting));
  return [value, (newValue) => store.setSetting(setting, newValue)];
}
