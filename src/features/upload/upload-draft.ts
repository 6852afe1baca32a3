import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Platform } from '@/platform';

import { createUploadItem, type PickedEntry, type UploadItem } from './upload-item';

interface DraftState {
  items: UploadItem[];
  removesLocation: boolean;
}

/** The selection of one upload. It outlives its sheet, which closes while the camera shows. */
export interface UploadDraft {
  state: StoreApi<DraftState>;
  addEntries(entries: PickedEntry[]): Promise<void>;
  /** Also deletes their private copies. */
  removeItems(items: UploadItem[]): Promise<void>;
}

export function createUploadDraft(platform: Pick<Platform, 'fileSystem' | 'media'>): UploadDraft {
  const state = createStore<DraftState>(() => ({ items: [], removesLocation: true }));
  return {
    state,
    async addEntries(entries) {
      const selectedPaths = new Set(state.getState().items.map(({ path }) => path));
      const newItems: UploadItem[] = [];
      for (const entry of entries) {
        if (!selectedPaths.has(entry.path)) newItems.push(await createUploadItem(platform, entry));
      }
      state.setState(({ items }) => ({ items: [...items, ...newItems] }));
    },
    async removeItems(removedItems) {
      const removedSet = new Set(removedItems);
      state.setState(({ items }) => ({ items: items.filter((item) => !removedSet.has(item)) }));
      for (const { origin, path } of removedItems) {
        if (origin !== 'local') await platform.fileSystem.removePath(path);
      }
    },
  };
}
