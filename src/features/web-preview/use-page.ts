import { useEffect, useEffectEvent, useState } from 'react';

import { useConnections } from '@/features/connections';
import type { PageLocation } from '@/platform/web';

export interface Page extends PageLocation {
  /** The address that the web view was mounted with. */
  firstUrl: string;
  /** A new value mounts a new web view, whose cache is empty. */
  viewKey: number;
  progress: number;
  errorDescription: string | null;
}

const INITIAL_PROGRESS = 0.1;

function createPage(url: string, viewKey: number): Page {
  return {
    url,
    firstUrl: url,
    viewKey,
    canGoBack: false,
    canGoForward: false,
    progress: INITIAL_PROGRESS,
    errorDescription: null,
  };
}

/** Shows `startUrl` whenever it changes, and loads the page afresh after a write to the site. */
export function usePage(bookmarkId: string, startUrl: string | null) {
  const connections = useConnections();
  const [page, setPage] = useState(() => (startUrl === null ? null : createPage(startUrl, 0)));
  const [shownStartUrl, setShownStartUrl] = useState(startUrl);

  function loadUrl(url: string) {
    setPage((oldPage) => createPage(url, (oldPage?.viewKey ?? 0) + 1));
  }

  if (startUrl !== shownStartUrl) {
    setShownStartUrl(startUrl);
    if (startUrl === null) setPage(null);
    else loadUrl(startUrl);
  }

  const handleRemoteChange = useEffectEvent((changedBookmarkId: string) => {
    if (page && changedBookmarkId === bookmarkId) loadUrl(page.url);
  });
  useEffect(() => connections.subscribeToRemoteChanges(handleRemoteChange), [connections]);

  function updatePage(cells: Partial<Page>) {
    setPage((oldPage) => oldPage && { ...oldPage, ...cells });
  }

  return { page, loadUrl, updatePage };
}
