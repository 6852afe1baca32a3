import { useIsFocused } from 'expo-router';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';

import { useSetting } from '@/store';
import { sortOrderSetting } from '@/store/schema/file-list';
import { useBackButton } from '@/ui';

import type { ListEntry } from './list-entry';
import { filterEntries, indexEntries, sortEntries, type IndexedEntry } from './sort-entries';

/** The sorting, filter and selection of one directory screen. */
export interface FileListState<Entry> {
  visibleEntries: Entry[];
  /** Null while the filter field is closed. */
  filterText: string | null;
  setFilterText: (filterText: string | null) => void;
  /** Null outside selection mode. */
  selectedNames: ReadonlySet<string> | null;
  /** The selected entries that are visible. */
  selectedEntries: Entry[];
  /** Enters selection mode if necessary. */
  selectEntries: (entries: Entry[]) => void;
  toggleEntry: (entry: Entry) => void;
  endSelection: () => void;
}

type FilterState = [string | null, (filterText: string | null) => void];

/** Outlives a screen, so that returning to a cached directory does not sort it by name again. */
const indexesByEntries = new WeakMap<ListEntry[], IndexedEntry<ListEntry>[]>();

function getIndexedEntries<Entry extends ListEntry>(entries: Entry[]): IndexedEntry<Entry>[] {
  if (!indexesByEntries.has(entries)) indexesByEntries.set(entries, indexEntries(entries));
  return indexesByEntries.get(entries) as IndexedEntry<Entry>[];
}

/** `entries` must keep its identity between renders. Pass `filter` when it selects `entries`. */
export function useFileList<Entry extends ListEntry>(
  entries: Entry[] | undefined,
  filter?: FilterState,
): FileListState<Entry> {
  const [sortOrder] = useSetting(sortOrderSetting);
  const ownFilter = useState<string | null>(null);
  const [filterText, setFilterText] = filter ?? ownFilter;
  const [selectedNames, setSelectedNames] = useState<ReadonlySet<string> | null>(null);
  const query = useDeferredValue(filterText ?? '');

  const indexedEntries = useMemo(() => getIndexedEntries(entries ?? []), [entries]);
  const sortedEntries = useMemo(
    () => sortEntries(indexedEntries, sortOrder),
    [indexedEntries, sortOrder],
  );
  const visibleEntries = useMemo(() => filterEntries(sortedEntries, query), [sortedEntries, query]);
  const selectedEntries = useMemo(
    () => (selectedNames ? visibleEntries.filter(({ name }) => selectedNames.has(name)) : []),
    [visibleEntries, selectedNames],
  );

  const toggleEntry = useCallback(({ name }: Entry) => {
    setSelectedNames((names) => {
      const newNames = new Set(names);
      if (!newNames.delete(name)) newNames.add(name);
      return newNames;
    });
  }, []);

  useBackButton(useIsFocused() && (selectedNames !== null || filterText !== null), () =>
    selectedNames ? setSelectedNames(null) : setFilterText(null),
  );

  return {
    visibleEntries,
    filterText,
    setFilterText,
    selectedNames,
    selectedEntries,
    selectEntries: (newEntries) => setSelectedNames(new Set(newEntries.map(({ name }) => name))),
    toggleEntry,
    endSelection: () => setSelectedNames(null),
  };
}
