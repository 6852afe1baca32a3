import { hasErrorCode } from '@engine';
import { createStore } from 'zustand/vanilla';

import type { Observable } from '@/platform/device-state';

import { getVersionKey, type FileSource, type FileVersion } from '../file/file-source';
import { createChunkReader, type ChunkRequest } from './text-chunks';
import {
  appendChunk,
  EMPTY_WINDOW,
  narrowWindow,
  prependChunk,
  type TextWindow,
} from './text-window';

const CHUNK_BYTE_COUNT = 64 * 1024;
const SEARCH_CHUNK_BYTE_COUNT = 256 * 1024;
/** One request to search reads at most this much, so that a filter cannot download a whole log. */
export const MAX_SEARCH_BYTE_COUNT = 4 * 1024 * 1024;
/** A request reads until it has found this many rows, which is more than a screen shows. */
const MIN_NEW_ROW_COUNT = 80;
/** When a followed file has grown by more, the reader skips to its end. */
const MAX_CATCH_UP_BYTE_COUNT = 512 * 1024;

export type Direction = 'earlier' | 'later';

export interface TextState {
  window: TextWindow;
  version: FileVersion;
  /** In lower case. */
  filter: string;
  /** Increases each time `window` is replaced rather than extended. Zero before the first load. */
  revision: number;
  /** The edge of a replaced `window` that the list shows first. */
  anchor: 'start' | 'end';
  activity: Direction | 'jump' | 'refresh' | null;
  /** True after the file was rotated or truncated, until `dismissReplacement`. */
  wasReplaced: boolean;
  error: unknown;
}

/** Methods never reject: a failure is stored in `error`, and `retry` repeats the request. */
export interface TextReader {
  state: Observable<TextState>;
  /** `fraction` is 0 for the start of the file and 1 for its end. */
  jumpTo(fraction: number): Promise<void>;
  loadMore(direction: Direction): Promise<void>;
  setFilter(filter: string): Promise<void>;
  /** Appends what has been written since the last read, and detects rotation and truncation. */
  refresh(): Promise<void>;
  retry(): Promise<void>;
  dismissReplacement(): void;
  /** Stops the running request after its current read. */
  cancel(): void;
}

interface TextReaderOptions {
  source: Pick<FileSource, 'getVersion' | 'readRange'>;
  version: FileVersion;
  encoding: string;
  /** Where the file opens, and where a search begins. */
  home: 'start' | 'end';
}

/** Thrown at an await inside a request that a newer request has replaced. */
class SupersededError extends Error {}

type Await = <Value>(promise: Promise<Value>) => Promise<Value>;
type Request = (awaitCurrent: Await) => Promise<unknown>;

export function hasMoreText({ window, version }: TextState, direction: Direction): boolean {
  return direction === 'earlier' ? window.start.offset > 0 : window.readOffset < version.size;
}

export function createTextReader({
  source,
  version,
  encoding,
  home,
}: TextReaderOptions): TextReader {
  const chunks = createChunkReader(source, encoding);
  const homeFraction = home === 'end' ? 1 : 0;
  const state = createStore<TextState>(() => ({
    window: EMPTY_WINDOW,
    version,
    filter: '',
    revision: 0,
    anchor: home,
    activity: null,
    wasReplaced: false,
    error: null,
  }));
  let currentRequestId = 0;
  let repeatRequest = () => Promise.resolve();

  async function runRequest(activity: TextState['activity'], request: Request): Promise<void> {
    const requestId = ++currentRequestId;
    repeatRequest = () => runRequest(activity, request);
    const awaitCurrent: Await = async (promise) => {
      const value = await promise;
      if (requestId !== currentRequestId) throw new SupersededError();
      return value;
    };
    state.setState({ activity });
    let error: unknown = null;
    try {
      await request(awaitCurrent);
    } catch (caughtError) {
      error = caughtError;
    }
    if (requestId === currentRequestId) state.setState({ activity: null, error });
  }

  function getChunkRequest(filter: string): ChunkRequest {
    const byteCount = filter === '' ? CHUNK_BYTE_COUNT : SEARCH_CHUNK_BYTE_COUNT;
    return { byteCount, filter, fileSize: state.getState().version.size };
  }

  function replaceWindow(window: TextWindow, filter: string, anchor: TextState['anchor']) {
    state.setState(({ revision }) => ({ window, filter, anchor, revision: revision + 1 }));
  }

  async function loadWindow(awaitCurrent: Await, fraction: number, filter: string) {
    const request = getChunkRequest(filter);
    const lastOffset = Math.max(request.fileSize - request.byteCount, 0);
    const offset = Math.min(Math.floor(fraction * request.fileSize), lastOffset);
    const isAtEnd = fraction === 1;
    const chunk = await awaitCurrent(
      chunks.readAround(offset, request, isAtEnd ? 'last' : 'first'),
    );
    replaceWindow(chunk, filter, isAtEnd ? 'end' : 'start');
    await fillWindow(awaitCurrent);
  }

  async function fillWindow(awaitCurrent: Await) {
    const { window, anchor, filter } = state.getState();
    if (filter === '') return;
    const direction = anchor === 'end' ? 'earlier' : 'later';
    await extendWindow(awaitCurrent, direction, MIN_NEW_ROW_COUNT - window.rows.length);
  }

  async function reloadReplacedFile(awaitCurrent: Await) {
    state.setState({ version: await awaitCurrent(source.getVersion()), wasReplaced: true });
    await loadWindow(awaitCurrent, homeFraction, state.getState().filter);
  }

  async function extendWindow(awaitCurrent: Await, direction: Direction, rowCount: number) {
    if (state.getState().activity !== 'refresh') state.setState({ activity: direction });
    let missingRowCount = rowCount;
    let byteCount = 0;
    while (missingRowCount > 0 && byteCount < MAX_SEARCH_BYTE_COUNT) {
      if (!hasMoreText(state.getState(), direction)) return;
      const { window, filter } = state.getState();
      const request = getChunkRequest(filter);
      const isEarlier = direction === 'earlier';
      const chunk = await awaitCurrent(
        isEarlier
          ? chunks.readBefore(window.start, request)
          : chunks.readAfter(window.end, request),
      );
      if (!chunk) return reloadReplacedFile(awaitCurrent);
      state.setState({ window: (isEarlier ? prependChunk : appendChunk)(window, chunk) });
      missingRowCount -= chunk.rows.length;
      byteCount += request.byteCount;
    }
  }

  async function readNewText(awaitCurrent: Await) {
    const previous = state.getState();
    const newVersion = await awaitCurrent(source.getVersion());
    const wasAtEnd = !hasMoreText(previous, 'later');
    if (newVersion.size < previous.version.size) return reloadReplacedFile(awaitCurrent);
    if (getVersionKey(newVersion) === getVersionKey(previous.version)) return;

    const { window, filter } = previous;
    if (!wasAtEnd) return state.setState({ version: newVersion });
    if (newVersion.size - window.readOffset > MAX_CATCH_UP_BYTE_COUNT) {
      state.setState({ version: newVersion });
      return loadWindow(awaitCurrent, 1, filter);
    }
    // The version changes together with the window, so that a failed read is repeated next time.
    const request = { byteCount: Infinity, filter, fileSize: newVersion.size };
    const chunk = await awaitCurrent(chunks.readAfter(window.end, request));
    if (!chunk) return reloadReplacedFile(awaitCurrent);
    if (chunk.readOffset < newVersion.size) {
      state.setState({ version: newVersion });
      return loadWindow(awaitCurrent, 1, filter);
    }
    state.setState({ version: newVersion, window: appendChunk(window, chunk) });
  }

  /** A poll gives way to any request of the user's. */
  const isBusy = () => ![null, 'refresh'].includes(state.getState().activity);

  return {
    state,
    jumpTo: (fraction) =>
      runRequest('jump', async (awaitCurrent) => {
        if (state.getState().revision > 0 && fraction === 1) {
          state.setState({ version: await awaitCurrent(source.getVersion()) });
        }
        await loadWindow(awaitCurrent, fraction, state.getState().filter);
      }),
    async loadMore(direction) {
      if (isBusy() || !hasMoreText(state.getState(), direction)) return;
      const rowCount = state.getState().filter === '' ? 1 : MIN_NEW_ROW_COUNT;
      await runRequest(direction, (awaitCurrent) =>
        extendWindow(awaitCurrent, direction, rowCount),
      );
    },
    setFilter(text) {
      const filter = text.toLowerCase();
      return runRequest('jump', async (awaitCurrent) => {
        const current = state.getState();
        const includesHome = !hasMoreText(current, home === 'end' ? 'later' : 'earlier');
        if (!includesHome || !filter.includes(current.filter)) {
          return loadWindow(awaitCurrent, homeFraction, filter);
        }
        replaceWindow(narrowWindow(current.window, filter), filter, home);
        await fillWindow(awaitCurrent);
      });
    },
    async refresh() {
      if (state.getState().activity !== null) return;
      await runRequest('refresh', (awaitCurrent) =>
        readNewText(awaitCurrent).catch((error: unknown) => {
          // During rotation the name is briefly missing; the next poll finds the new file.
          if (!hasErrorCode(error, 'not_found')) throw error;
        }),
      );
    },
    retry: () => repeatRequest(),
    dismissReplacement: () => state.setState({ wasReplaced: false }),
    cancel() {
      currentRequestId += 1;
      state.setState({ activity: null });
    },
  };
}
