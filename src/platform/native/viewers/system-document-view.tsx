import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { SystemDocumentViewProps } from '../../viewers';

/** Quick Look serves the parts of a converted document under `x-apple-ql-id`. */
const LOCAL_URL_PATTERN = /^(file|about|x-apple-ql-id2?):/;

/** WKWebView converts Office and iWork files with Quick Look. */
export default function SystemDocumentView({ uri, onLoad, onError }: SystemDocumentViewProps) {
  return (
    <WebView
      source={{ uri }}
      allowingReadAccessToURL={uri}
      // react-native-webview hands a URL outside this list to another app without asking.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url, navigationType }) =>
        navigationType !== 'click' && LOCAL_URL_PATTERN.test(url)
      }
      javaScriptEnabled={false}
      allowsLinkPreview={false}
      dataDetectorTypes="none"
      incognito
      onLoad={() => onLoad()}
      onError={() => onError()}
      onContentProcessDidTerminate={() => onError()}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({ webView: { flex: 1, backgroundColor: 'transparent' } });
