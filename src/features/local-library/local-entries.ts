import { joinPath } from '@engine';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePlatform, type FileSystem } from '@/platform';
import { getFileCategory } from '@/ui';

import type { LocalLibrary } from './local-library';
import { useLocalLibrary } from './local-library-provider';

export interface LocalEntry {
  /** The path below the listed directory, which has slashes in a recursive listing. */
  name: string;
  /** Relative to the Local Files directory. */
  path: string;
  type: 'file' | 'dir';
  size: number;
  modifiedAt: number;
  /** Changes with the content, so that an image cache does not show an old version. */
  thumbnailUri?: string;
}

/** Where the iOS Files app moves what it deletes. */
const SYSTEM_TRASH_PATH = '.Trash';

export async function listLocalEntries(
  { fileSystem, library }: { fileSystem: FileSystem; library: LocalLibrary },
  directory: string,
  isRecursive = false,
): Promise<LocalEntry[]> {
  const entries: LocalEntry[] = [];
  const pendingNames = [''];
  for (const parentName of pendingNames) {
    const absoluteParent = library.getAbsolutePath(joinPath(directory, parentName));
    for (const status of await fileSystem.listDirectory(absoluteParent)) {
      const { kind, size, modifiedAt } = status;
      const name = joinPath(parentName, status.name);
      const path = joinPath(directory, name);
      if ((kind !== 'file' && kind !== 'dir') || path === SYSTEM_TRASH_PATH) continue;
      const isImage = kind === 'file' && getFileCategory(status.name) === 'image';
      const thumbnailUri = isImage
        ? `${fileSystem.getFileUri(joinPath(absoluteParent, status.name))}?${modifiedAt}`
        : undefined;
      entries.push({ name, path, type: kind, size, modifiedAt, thumbnailUri });
      if (isRecursive && kind === 'dir') pendingNames.push(name);
    }
  }
  return entries;
}

/** Lists a directory again after each change, and when the app returns from the Files app. */
export function useLocalEntries(
  directory: string,
  isRecursive = false,
): UseQueryResult<LocalEntry[]> {
  const { fileSystem, lifecycle } = usePlatform();
  const library = useLocalLibrary();
  const query = useQuery({
    queryKey: ['local-entries', directory, isRecursive],
    queryFn: () => listLocalEntries({ fileSystem, library }, directory, isRecursive),
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });

  const { refetch } = query;
  useEffect(() => library.changes.subscribe(() => void refetch()), [library, refetch]);
  useEffect(
    () => lifecycle.subscribe(({ appState }) => appState === 'active' && void refetch()),
    [lifecycle, refetch],
  );
  return query;
}
