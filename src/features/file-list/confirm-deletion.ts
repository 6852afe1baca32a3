import Trash from 'lucide-react-native/icons/trash';

import { formatCount, type Dialogs } from '@/ui';

import type { ListEntry } from './list-entry';

const MAX_LISTED_NAME_COUNT = 3;

/** Returns `“index.php”` for one entry and `3 items` for several. */
export function describeEntries(entries: { name: string }[]): string {
  return entries.length === 1 ? `“${entries[0].name}”` : formatCount(entries.length, 'item');
}

/** `locationName` completes the sentence "It is removed from ...". */
export function confirmDeletion(
  dialogs: Dialogs,
  entries: ListEntry[],
  locationName: string,
): Promise<boolean> {
  const names = entries.slice(0, MAX_LISTED_NAME_COUNT).map((entry) => entry.name);
  if (entries.length > names.length) names.push(`${entries.length - names.length} more`);
  const isSingle = entries.length === 1;
  const subject = isSingle ? 'It' : `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
  const hasDirectory = entries.some((entry) => entry.type === 'dir');
  const scope = hasDirectory ? ', with everything inside' : '';
  return dialogs.confirmAction({
    icon: Trash,
    iconColor: 'danger',
    title: `Delete ${describeEntries(entries)}?`,
    message: `${subject} will be removed from ${locationName}${scope}. This can't be undone.`,
    confirmLabel: 'Delete',
    isDestructive: true,
  });
}
