export { getUniqueId as createId } from 'tinybase/common';

export type { AppStore } from './app-store';
export { StoreContext, useAppStore, useRow, useRows, useSetting } from './hooks';
export { openStore, type CreatePersister } from './open-store';
