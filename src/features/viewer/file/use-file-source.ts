import { getParentPath } from '@engine';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { useConnections } from '@/features/connections';
import { useLocalLibrary } from '@/features/local-library';
import { getFileKey, type FileReference } from '@/features/navigation';
import { usePlatform } from '@/platform';
import { useRow } from '@/store';
import { bookmarksTable } from '@/store/schema/bookmarks';

import {
  createLocalSource,
  createRemoteSource,
  getVersionKey,
  type FileSource,
  type FileVersion,
} from './file-source';

export function getBookmarkId(file: FileReference): string | undefined {
  return file.kind === 'remote' ? file.bookmarkId : undefined;
}

export function getVersionQueryKey(file: FileReference): string[] {
  return ['file-version', getFileKey(file)];
}

export function useFileSource(file: FileReference): FileSource {
  const { fileSystem } = usePlatform();
  const library = useLocalLibrary();
  const connections = useConnections();
  const bookmarkId = getBookmarkId(file);
  const { path } = file;
  return useMemo(() => {
    if (bookmarkId === undefined) {
      return createLocalSource(fileSystem, library.getAbsolutePath(path));
    }
    const getSession = () => connections.getSession(bookmarkId);
    return createRemoteSource(fileSystem, getSession, { bookmarkId, path });
  }, [fileSystem, library, connections, bookmarkId, path]);
}

/** The file's size and modification time, read again after the app has written beside it. */
export function useFileVersion(file: FileReference): UseQueryResult<FileVersion> {
  const source = useFileSource(file);
  const library = useLocalLibrary();
  const connections = useConnections();
  const query = useQuery({
    queryKey: getVersionQueryKey(file),
    queryFn: () => source.getVersion(),
    gcTime: 0,
    refetchOnWindowFocus: false,
  });

  const { refetch } = query;
  const bookmarkId = getBookmarkId(file);
  const directory = getParentPath(file.path);
  useEffect(() => {
    if (bookmarkId === undefined) return library.changes.subscribe(() => void refetch());
    return connections.subscribeToRemoteChanges((changedBookmarkId, changedDirectory) => {
      if (changedBookmarkId === bookmarkId && changedDirectory === directory) void refetch();
    });
  }, [library, connections, bookmarkId, directory, refetch]);
  return query;
}

/** Downloads a remote file. Unmounting cancels the download. */
export function useLocalCopy(
  file: FileReference,
  version: FileVersion,
): { query: UseQueryResult<string>; bytesDone: number | undefined } {
  const source = useFileSource(file);
  const [bytesDone, setBytesDone] = useState<number>();
  const query = useQuery({
    queryKey: ['local-copy', getFileKey(file), getVersionKey(version)],
    queryFn: ({ signal }) =>
      source.getLocalPath(version, {
        signal,
        onProgress: (progress) => setBytesDone(progress.bytesDone),
      }),
    gcTime: 0,
    staleTime: Infinity,
  });
  return { query, bytesDone };
}

/** The text encoding of the site that the file is on, or was downloaded from. */
export function useFileEncoding(file: FileReference): string {
  const library = useLocalLibrary();
  const bookmarkId = getBookmarkId(file) ?? library.getMetadata(file.path).origin?.bookmarkId;
  return useRow(bookmarksTable, bookmarkId)?.encoding ?? 'utf-8';
}
