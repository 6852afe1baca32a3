import { EngineError } from '@engine';
import type {
  FetchBlobResponse,
  ReactNativeBlobUtilResponseInfo,
  StatefulPromise,
} from 'react-native-blob-util';

import type { CorePlatform } from '../platform';
import type { UrlDownloader, UrlRequest, UrlResponse } from '../url-downloader';

/** fetch.js defines these members, but the library's type declarations omit them. */
interface FetchTask extends StatefulPromise<FetchBlobResponse> {
  taskId: string;
  stateChange(listener: (info: ReactNativeBlobUtilResponseInfo) => void): void;
}

/** iOS reports only the status when the request completes before its state event arrives. */
function toUrlResponse(info: Partial<ReactNativeBlobUtilResponseInfo>, url: string): UrlResponse {
  const headers = Object.entries((info.headers ?? {}) as Record<string, string>);
  return {
    status: info.status ?? 0,
    headers: Object.fromEntries(headers.map(([name, value]) => [name.toLowerCase(), value])),
    url: info.redirects?.at(-1) ?? url,
  };
}

async function appendToFile(request: UrlRequest): Promise<UrlResponse> {
  const { default: blobUtil } = await import('react-native-blob-util');
  const { url, signal } = request;
  if (signal.aborted) throw new EngineError('cancelled', 'The URL download was aborted');

  const task = blobUtil
    .config({ path: request.outputPath, overwrite: false, followRedirect: true })
    .fetch('GET', url, request.headers) as FetchTask;
  let hasResponse = false;
  task.stateChange((info) => {
    // Every task receives the state events of all tasks, and Android sends each one twice.
    if (info.taskId !== task.taskId || hasResponse) return;
    hasResponse = true;
    request.onResponse(toUrlResponse(info, url));
  });

  const cancelTask = () => void task.cancel();
  signal.addEventListener('abort', cancelTask);
  try {
    return toUrlResponse((await task).info(), url);
  } catch (error) {
    if (signal.aborted) throw new EngineError('cancelled', 'The URL download was aborted');
    // The library reports the system's localized message and no error code.
    const code = hasResponse ? 'connection_lost' : 'host_not_found';
    const serverReply = (error as Error).message;
    throw new EngineError(code, 'The GET request failed', { serverReply, cause: error });
  } finally {
    signal.removeEventListener('abort', cancelTask);
  }
}

export function createNativeUrlDownloader(_core: CorePlatform): UrlDownloader {
  return { appendToFile };
}
