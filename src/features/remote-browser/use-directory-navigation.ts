import { getParentPath, isWithinDirectory } from '@engine';
import { router, useNavigation } from 'expo-router';

import { createHref, useNavigator, type RemoteLocation } from '@/features/navigation';
import type { Bookmark } from '@/store/schema/bookmarks';

export interface DirectoryNavigation {
  /** Returns to the directory's screen when the stack has one, and pushes one otherwise. */
  goToDirectory: (path: string) => void;
  /** Below the start path this shows the parent directory. Elsewhere it leaves the screen. */
  goUp: () => void;
}

function getRouteData(location: RemoteLocation): unknown {
  return (createHref('/browse', location) as { params?: { data?: string } }).params?.data;
}

export function useDirectoryNavigation(
  bookmark: Bookmark,
  currentPath: string | null,
): DirectoryNavigation {
  const navigator = useNavigator();
  const navigation = useNavigation();
  const { id: bookmarkId, resolvedStartPath: startPath } = bookmark;

  /** Returns the number of screens above the one that shows `path`, or -1 when there is none. */
  function findStackDistance(path: string): number {
    const expectedData = [getRouteData({ bookmarkId, path })];
    if (path === startPath) expectedData.push(getRouteData({ bookmarkId }));
    const routes = [...(navigation.getState()?.routes ?? [])].reverse();
    return routes.findIndex(({ params }) =>
      expectedData.includes((params as { data?: string } | undefined)?.data),
    );
  }

  return {
    goToDirectory(path) {
      const distance = findStackDistance(path);
      if (distance === -1) navigator.pushRemoteDirectory({ bookmarkId, path });
      else if (distance > 0) router.dismiss(distance);
    },
    goUp() {
      const isBelowStart =
        currentPath !== null &&
        startPath !== null &&
        currentPath !== startPath &&
        isWithinDirectory(currentPath, startPath);
      if (!isBelowStart) return navigator.goBack();
      const path = getParentPath(currentPath);
      const distance = findStackDistance(path);
      if (distance === -1) router.replace(createHref('/browse', { bookmarkId, path }));
      else router.dismiss(distance);
    },
  };
}
