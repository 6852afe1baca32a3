import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';

import type { Web, WebViewProps } from '@/platform/web';

import type { StandInContext } from './stand-in-context';

export function createWebStandIn({ host }: StandInContext): Web {
  /** An iframe hides its location and its errors, so it has no history and the host probes `url`. */
  function WebView({ url, ref, onProgress, onError }: WebViewProps) {
    const [loadCount, setLoadCount] = useState(0);
    const reportError = useEffectEvent((error: Error) => onError(error.message));
    useImperativeHandle(ref, () => ({
      goBack() {},
      goForward() {},
      reload: () => setLoadCount(loadCount + 1),
    }));
    useEffect(() => void host.web.requestStatus(url).catch(reportError), [url, loadCount]);
    return (
      <iframe
        key={loadCount}
        title="Web page"
        src={url}
        sandbox="allow-forms allow-same-origin allow-scripts"
        onLoad={() => onProgress(1)}
        style={{ flex: 1, border: 0, background: 'white' }}
      />
    );
  }
  return { WebView, requestStatus: (url, signal) => host.web.requestStatus(url, signal) };
}
