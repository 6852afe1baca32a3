import { useLocalSearchParams, type Href } from 'expo-router';
import { useMemo } from 'react';

// File names may contain `%` and lone surrogates, which the router's URL coding would alter.
// JSON escapes the surrogates, and `~` replaces `%` so that the router finds nothing to decode.

export function createHref(pathname: string, params: object = {}): Href {
  const percentEncoded = encodeURIComponent(JSON.stringify(params));
  return { pathname, params: { data: percentEncoded.replaceAll('~', '%7E').replaceAll('%', '~') } };
}

/** Returns the `params` that `createHref` encoded. */
export function decodeRouteParams<Params extends object>({
  data = '{}',
}: { data?: string } = {}): Params {
  return JSON.parse(decodeURIComponent(data.replaceAll('~', '%'))) as Params;
}

export function useRouteParams<Params extends object>(): Params {
  const { data } = useLocalSearchParams<{ data?: string }>();
  return useMemo(() => decodeRouteParams<Params>({ data }), [data]);
}
