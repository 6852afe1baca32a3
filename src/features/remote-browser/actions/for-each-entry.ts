import {
  EngineError,
  hasErrorCode,
  type EntryFailure,
  type OperationOptions,
  type RemoteEntry,
} from '@engine';
import { createProgressThrottle } from '@engine/session/progress-throttle';
import pLimit from 'p-limit';

/** Hides the link's latency; the session decides how many requests really run at once. */
const ENTRY_CONCURRENCY = 8;

/** Failures of one entry. Any other error would recur for every remaining entry. */
const ENTRY_ERROR_CODES = [
  'not_found',
  'already_exists',
  'permission_denied',
  'invalid_name',
  'server_refused',
  'listing_incomplete',
  'partial_failure',
] as const;

export interface BulkResult {
  succeededPaths: string[];
  /** Undefined when every entry succeeded. */
  error: Error | undefined;
}

function combineErrors(errorsByPath: Map<string, EngineError>): EngineError | undefined {
  if (errorsByPath.size <= 1) return [...errorsByPath.values()].at(0);
  const failures = [...errorsByPath].flatMap(
    ([path, { code, serverReply, failures }]): EntryFailure[] =>
      failures ?? [{ path, code, serverReply }],
  );
  return new EngineError('partial_failure', `${failures.length} entries failed`, { failures });
}

/** Continues after a refused entry. Progress counts items, including those inside directories. */
export async function forEachEntry(
  entries: RemoteEntry[],
  { signal, onProgress }: OperationOptions,
  processEntry: (entry: RemoteEntry, options: OperationOptions) => Promise<void>,
): Promise<BulkResult> {
  const throttle = createProgressThrottle(onProgress);
  const succeededPaths: string[] = [];
  const errorsByPath = new Map<string, EngineError>();
  let fatalError: Error | undefined;
  let filesDone = 0;
  let filesTotal = entries.length;

  async function runEntry(entry: RemoteEntry) {
    if (signal?.aborted) fatalError ??= new EngineError('cancelled', 'The operation was aborted');
    if (fatalError !== undefined) return;
    let counts = { done: 0, total: 1 };

    function updateCounts(done: number, total: number) {
      filesDone += done - counts.done;
      filesTotal += total - counts.total;
      counts = { done, total };
      throttle.report({ bytesDone: 0, bytesTotal: null, filesDone, filesTotal });
    }

    try {
      await processEntry(entry, {
        signal,
        onProgress: (progress) => updateCounts(progress.filesDone ?? 0, progress.filesTotal ?? 1),
      });
      succeededPaths.push(entry.path);
    } catch (error) {
      if (hasErrorCode(error, ...ENTRY_ERROR_CODES)) errorsByPath.set(entry.path, error);
      else fatalError ??= error as Error;
    }
    updateCounts(counts.total, counts.total);
  }

  const limitConcurrency = pLimit(ENTRY_CONCURRENCY);
  await Promise.all(entries.map((entry) => limitConcurrency(runEntry, entry)));
  return { succeededPaths, error: fatalError ?? combineErrors(errorsByPath) };
}
