import type { DOMProps } from 'expo/dom';

/** The component's own page: bundled in a release, and served by Metro in development. */
const OWN_PAGE_PATTERN =
  /^(file:.*\/www\.bundle\/[\w.-]+\.html|https?:\/\/[^/]+\/_expo\/@dom\/.*)$/;

/** Returns web view settings under which the page can load nothing but itself. */
export function createDomProps(onCrash: () => void): DOMProps {
  return {
    // Only react-native-webview can refuse a navigation.
    useExpoDOMWebView: false,
    onShouldStartLoadWithRequest: ({ url, navigationType }) =>
      url.startsWith('about:') || (navigationType !== 'click' && isOwnPage(url)),
    // With a handler, a new window is reported instead of being opened in the system's browser.
    onOpenWindow: () => {},
    // Android still serves the app's assets.
    allowFileAccess: false,
    // iOS would otherwise load a link's target on a long press.
    allowsLinkPreview: false,
    contentInsetAdjustmentBehavior: 'never',
    bounces: false,
    onContentProcessDidTerminate: onCrash,
    onRenderProcessGone: onCrash,
    style: { flex: 1 },
  };
}

function isOwnPage(url: string): boolean {
  return OWN_PAGE_PATTERN.test(url) && (__DEV__ || url.startsWith('file:'));
}
