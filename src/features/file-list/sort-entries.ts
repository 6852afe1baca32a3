import type { SortOrder } from '@/store/schema/file-list';

import type { ListEntry } from './list-entry';

const NUMBER_WIDTH = 12;
const DIGITS_PATTERN = /\d+/g;
const NON_ASCII_PATTERN = /[^ -~]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/** Lower case without accents, so that `É` matches and sorts as `e`. */
export function foldName(name: string): string {
  const lowerCaseName = name.toLowerCase();
  if (!NON_ASCII_PATTERN.test(name)) return lowerCaseName;
  return lowerCaseName.normalize('NFD').replace(COMBINING_MARK_PATTERN, '');
}

function padNumber(digits: string): string {
  return digits.padStart(NUMBER_WIDTH, '0');
}

/** An entry with the key that filtering compares. */
export interface IndexedEntry<Entry> {
  entry: Entry;
  foldedName: string;
}

/**
 * Sorts by name, with `page2` before `page10`. Each entry becomes one string so that the sort
 * needs no comparator: without a JIT, calling one (or Intl.Collator) dominates the time.
 */
export function indexEntries<Entry extends ListEntry>(entries: Entry[]): IndexedEntry<Entry>[] {
  const foldedNames = entries.map((entry) => foldName(entry.name));
  const sortKeys = foldedNames.map(
    (foldedName, index) => `${foldedName.replace(DIGITS_PATTERN, padNumber)}\0${index}`,
  );
  return sortKeys.sort().map((sortKey) => {
    const index = Number(sortKey.slice(sortKey.lastIndexOf('\0') + 1));
    return { entry: entries[index], foldedName: foldedNames[index] };
  });
}

/** Orders the result of `indexEntries`. Directories come first, and have no size to sort by. */
export function sortEntries<Entry extends ListEntry>(
  entriesByName: IndexedEntry<Entry>[],
  { key, isAscending }: SortOrder,
): IndexedEntry<Entry>[] {
  const directories = entriesByName.filter(({ entry }) => entry.type === 'dir');
  const files = entriesByName.filter(({ entry }) => entry.type !== 'dir');
  const sign = isAscending ? 1 : -1;

  if (key === 'size') files.sort((left, right) => sign * (left.entry.size - right.entry.size));
  for (const group of [directories, files]) {
    if (key === 'name' && !isAscending) group.reverse();
    if (key === 'date') {
      group.sort(
        (left, right) => sign * ((left.entry.modifiedAt ?? 0) - (right.entry.modifiedAt ?? 0)),
      );
    }
  }
  return directories.concat(files);
}

export function filterEntries<Entry>(entries: IndexedEntry<Entry>[], filterText: string): Entry[] {
  const query = foldName(filterText.trim());
  return entries.filter(({ foldedName }) => foldedName.includes(query)).map(({ entry }) => entry);
}
