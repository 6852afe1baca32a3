import { fetch } from 'expo/fetch';
import { useImperativeHandle, useRef } from 'react';
import { WebView as NativeWebView } from 'react-native-webview';

import type { CorePlatform } from '../platform';
import type { Web, WebViewProps } from '../web';

function WebView({ url, ref, onNavigate, onProgress, onError }: WebViewProps) {
  const viewRef = useRef<NativeWebView>(null);
  useImperativeHandle(ref, () => ({
    goBack: () => viewRef.current?.goBack(),
    goForward: () => viewRef.current?.goForward(),
    reload: () => viewRef.current?.reload(),
  }));
  return (
    <NativeWebView
      ref={viewRef}
      source={{ uri: url }}
      // On iOS `incognito` gives the view a new, empty data store. Android needs `cacheEnabled`.
      incognito
      cacheEnabled={false}
      allowsInlineMediaPlayback
      setSupportMultipleWindows={false}
      onNavigationStateChange={(state) => {
        onNavigate({
          url: state.url,
          canGoBack: state.canGoBack,
          canGoForward: state.canGoForward,
        });
      }}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onLoadEnd={() => onProgress(1)}
      onError={({ nativeEvent }) => onError(nativeEvent.description)}
      onContentProcessDidTerminate={() => viewRef.current?.reload()}
      // Android cannot use a view again after its renderer has ended.
      onRenderProcessGone={() => onError('The system closed the page.')}
    />
  );
}

/** React Native's own `fetch` cannot leave a redirect unfollowed. */
async function requestStatus(url: string, signal?: AbortSignal) {
  const response = await fetch(url, {
    signal,
    redirect: 'manual',
    credentials: 'omit',
    headers: { 'Cache-Control': 'no-cache', Pragma: 'no-cache' },
  });
  await response.body?.cancel();
  return { status: response.status, location: response.headers.get('location') };
}

export function createNativeWeb(_core: CorePlatform): Web {
  return { WebView, requestStatus };
}
