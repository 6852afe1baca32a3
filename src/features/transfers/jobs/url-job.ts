import { EngineError, getParentPath, hasErrorCode, joinPath, type EngineErrorCode } from '@engine';

import type { UrlResponse } from '@/platform/url-downloader';

import { getDownloadName } from '../download-url';
import { throwIfAborted, type Job } from './job';

const POLL_INTERVAL_MS = 200;
const INACTIVITY_TIMEOUT_MS = 30_000;
const DISK_PROBE_BYTE_COUNT = 256 * 1024;

const HTTP_ERROR_CODES: Record<number, EngineErrorCode | undefined> = {
  401: 'permission_denied',
  403: 'permission_denied',
  404: 'not_found',
  410: 'not_found',
};

interface ResumePoint {
  offset: number;
  /** The ETag or Last-Modified value of the response that the staged bytes came from. */
  validator: string;
}

async function getStagedByteCount({ fileSystem, workDirectory }: Job): Promise<number> {
  return (await fileSystem.getFileStatus(workDirectory.stagingPath))?.size ?? 0;
}

/** If-Range accepts no weak ETag (RFC 9110, section 13.1.5). */
function getValidator({ headers }: UrlResponse): string | undefined {
  if (headers['content-encoding']) return undefined;
  return headers.etag?.startsWith('"') ? headers.etag : headers['last-modified'];
}

function getTotalByteCount({ headers }: UrlResponse, offset: number): number | null {
  const hasLength = headers['content-length'] !== undefined && !headers['content-encoding'];
  return hasLength ? offset + Number(headers['content-length']) : null;
}

/** Returns the reason why the body of `response` must not be kept, if there is one. */
function findResponseError({ status, headers }: UrlResponse, offset: number) {
  const isRequestedRange =
    status === 206 && headers['content-range']?.startsWith(`bytes ${offset}-`);
  if (offset > 0 ? isRequestedRange : status >= 200 && status < 300) return undefined;
  const code = offset > 0 ? 'verification_failed' : (HTTP_ERROR_CODES[status] ?? 'server_refused');
  return new EngineError(code, `Unexpected status ${status} for offset ${offset}`, {
    serverReply: `HTTP ${status}`,
  });
}

/**
 * Reports progress from the staged file's size and detects a stall. The phone's library reports
 * no progress for a chunked response, and has no read timeout on Android.
 */
function watchStagedFile(job: Job, getBytesTotal: () => number | null, onStall: () => void) {
  let lastByteCount = -1;
  let lastChangeTime = performance.now();

  function reportByteCount(bytesDone: number) {
    job.onProgress({ bytesDone, bytesTotal: getBytesTotal() });
    if (bytesDone !== lastByteCount) lastChangeTime = performance.now();
    else if (performance.now() - lastChangeTime > INACTIVITY_TIMEOUT_MS) onStall();
    lastByteCount = bytesDone;
  }

  const timer = setInterval(
    () => void getStagedByteCount(job).then(reportByteCount, onStall),
    POLL_INTERVAL_MS,
  );
  return () => clearInterval(timer);
}

/** The phone's library hides write errors, so a full disk is detected with a write of our own. */
async function assertDiskHasSpace({ fileSystem, workDirectory }: Job): Promise<void> {
  const probePath = joinPath(workDirectory.path, 'probe');
  await fileSystem.writeFile(probePath, new Uint8Array(DISK_PROBE_BYTE_COUNT));
  await fileSystem.removePath(probePath);
}

async function fetchBody(job: Job, resumePoint?: ResumePoint): Promise<UrlResponse> {
  const { workDirectory } = job;
  const offset = resumePoint?.offset ?? 0;
  // Any body is appended, so the staged bytes are not resumable until the status is known.
  workDirectory.saveResumeState(undefined);
  await workDirectory.flushResumeState();
  if (!resumePoint) await job.fileSystem.writeFile(workDirectory.stagingPath, '');
  throwIfAborted(job.signal);

  const controller = new AbortController();
  let abortReason: EngineError | undefined;
  let bytesTotal: number | null = null;

  function abortRequest(reason?: EngineError) {
    abortReason ??= reason;
    controller.abort();
  }

  function checkResponse(response: UrlResponse) {
    const error = findResponseError(response, offset);
    if (error) return abortRequest(error);
    bytesTotal = getTotalByteCount(response, offset);
    workDirectory.saveResumeState(getValidator(response));
  }

  job.signal.addEventListener('abort', () => abortRequest());
  const stopWatching = watchStagedFile(
    job,
    () => bytesTotal,
    () => abortRequest(new EngineError('timeout', `No data for ${INACTIVITY_TIMEOUT_MS} ms`)),
  );
  const rangeHeaders = resumePoint && {
    Range: `bytes=${offset}-`,
    'If-Range': resumePoint.validator,
  };
  try {
    const response = await job.urlDownloader.appendToFile({
      url: job.transfer.remotePath,
      // Without a content coding, lengths and ranges count the bytes of the saved file.
      headers: { 'Accept-Encoding': 'identity', ...rangeHeaders },
      outputPath: workDirectory.stagingPath,
      signal: controller.signal,
      onResponse: checkResponse,
    });
    await verifyBody(job, response, offset);
    return response;
  } catch (error) {
    if (hasErrorCode(error, 'connection_lost')) await assertDiskHasSpace(job);
    throw abortReason ?? error;
  } finally {
    stopWatching();
  }
}

async function verifyBody(job: Job, response: UrlResponse, offset: number): Promise<void> {
  const responseError = findResponseError(response, offset);
  if (responseError) throw responseError;
  const bytesDone = await getStagedByteCount(job);
  const bytesTotal = getTotalByteCount(response, offset);
  if (bytesDone !== bytesTotal) await assertDiskHasSpace(job);
  if (bytesTotal !== null && bytesDone !== bytesTotal) {
    throw new EngineError(
      'verification_failed',
      `Expected ${bytesTotal} bytes, saved ${bytesDone}`,
    );
  }
  job.onProgress({ bytesDone, bytesTotal: bytesDone });
}

async function resumeOrFetchBody(job: Job): Promise<UrlResponse> {
  const offset = await getStagedByteCount(job);
  if (job.resumeState === undefined || offset === 0) return fetchBody(job);
  try {
    return await fetchBody(job, { offset, validator: job.resumeState });
  } catch (error) {
    if (!hasErrorCode(error, 'verification_failed')) throw error;
    return fetchBody(job);
  }
}

export async function runUrlDownload(job: Job): Promise<void> {
  const { url, headers } = await resumeOrFetchBody(job);
  const path = joinPath(getParentPath(job.transfer.localPath), getDownloadName(url, headers));
  job.updateTransfer({
    localPath: await job.library.addEntry(job.workDirectory.stagingPath, path),
  });
}
