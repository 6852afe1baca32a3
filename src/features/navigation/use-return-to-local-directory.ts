import { router, useNavigation } from 'expo-router';

import { createHref, decodeRouteParams } from './route-params';

/** Returns a function that pops to a directory's screen, or replaces this one if there is none. */
export function useReturnToLocalDirectory(): (path: string) => void {
  const navigation = useNavigation();
  return (path) => {
    const routes = navigation.getState()?.routes ?? [];
    const index = routes.findLastIndex(
      ({ params }) => (decodeRouteParams<{ path?: string }>(params).path ?? '') === path,
    );
    if (index === -1) router.replace(createHref('/local/browse', { path }));
    else router.dismiss(routes.length - 1 - index);
  };
}
