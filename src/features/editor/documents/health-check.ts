import { getPublicUrl } from '@/features/web-preview';
import { bookmarksTable } from '@/store/schema/bookmarks';

import type { RemoteTarget } from './document-rows';
import type { EditorContext } from './editor-context';

const REQUEST_TIMEOUT_MS = 10_000;
const MAX_REDIRECT_COUNT = 3;
/** The longest that an upload waits for the first request, counted from the start of the save. */
const MAX_UPLOAD_DELAY_MS = 300;
/** PHP's opcode cache serves a replaced script for up to 2 s by default. */
const RECHECK_DELAY_MS = 2500;

export interface HealthCheck {
  /** Resolves when the site has answered, or soon enough not to hold up the upload. */
  waitForBaseline(): Promise<unknown>;
  /** Call after the upload. Resolves with the 5xx status of a site that worked before, or null. */
  findFailure(): Promise<number | null>;
}

function waitFor(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Follows redirects, but never to `editedUrl`: requesting a script runs it. Null is no answer. */
async function requestFinalStatus(
  context: EditorContext,
  rootUrl: string,
  editedUrl: string | null,
) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    let url = rootUrl;
    for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
      const { status, location } = await context.web.requestStatus(url, controller.signal);
      if (status < 300 || status >= 400 || location === null) return status;
      const nextUrl = new URL(location, url);
      if (editedUrl !== null && nextUrl.pathname === new URL(editedUrl).pathname) return status;
      url = nextUrl.href;
    }
    return null;
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}

/** Sends the first request. Returns null for a site without a web root. */
export function startHealthCheck(context: EditorContext, target: RemoteTarget): HealthCheck | null {
  const bookmark = context.store.getRow(bookmarksTable, target.bookmarkId);
  if (!bookmark?.webRootUrl) return null;
  const rootUrl = bookmark.webRootUrl;
  const editedUrl = getPublicUrl(bookmark, target.path);
  const requestStatus = () => requestFinalStatus(context, rootUrl, editedUrl);

  async function requestFailure() {
    const status = await requestStatus();
    return status !== null && status >= 500 ? status : null;
  }

  const baseline = requestStatus();
  const deadline = waitFor(MAX_UPLOAD_DELAY_MS);
  return {
    waitForBaseline: () => Promise.race([baseline, deadline]),
    async findFailure() {
      const baselineStatus = await baseline;
      if (baselineStatus === null || baselineStatus >= 500) return null;
      return (await requestFailure()) ?? waitFor(RECHECK_DELAY_MS).then(requestFailure);
    },
  };
}
