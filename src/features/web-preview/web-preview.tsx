import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Copy from 'lucide-react-native/icons/copy';
import GlobeX from 'lucide-react-native/icons/globe-x';
import Info from 'lucide-react-native/icons/info';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useNavigator } from '@/features/navigation';
import { usePlatform } from '@/platform';
import type { PageLocation, WebViewHandle } from '@/platform/web';
import { useRow } from '@/store';
import { bookmarksTable } from '@/store/schema/bookmarks';
import {
  BackButton,
  Banner,
  copyText,
  createStyles,
  IconButton,
  ProgressBar,
  Screen,
  StateView,
} from '@/ui';

import { AddressBar } from './address-bar';
import { MissingWebRoot } from './missing-web-root';
import { getPublicUrl } from './public-url';
import { usePage } from './use-page';

interface WebPreviewScreenProps {
  bookmarkId: string;
  /** When absent, the web root is shown. */
  path?: string;
}

interface WebPreviewProps extends WebPreviewScreenProps {
  /** A pane has a close button in place of the back button. */
  isPane?: boolean;
  onClose: () => void;
}

function PageError({ description, onRetry }: { description: string; onRetry: () => void }) {
  const isConnected = useStore(usePlatform().connectivity, (state) => state.isConnected);
  const actions = [{ label: 'Retry', onPress: onRetry }];
  if (!isConnected) {
    const message = 'Connect to Wi-Fi or mobile data to see this page.';
    return (
      <StateView icon={WifiOff} color="warning" title="No network" {...{ message, actions }} />
    );
  }
  return (
    <StateView
      icon={GlobeX}
      color="danger"
      title="Couldn't load the page"
      message="Check the address and that the site is running."
      serverReply={description}
      actions={actions}
    />
  );
}

export function WebPreview({ bookmarkId, path, isPane, onClose }: WebPreviewProps) {
  const styles = useStyles();
  const { WebView } = usePlatform().web;
  const bookmark = useRow(bookmarksTable, bookmarkId);
  const viewRef = useRef<WebViewHandle>(null);
  const webRootUrl = bookmark?.webRootUrl ?? null;
  const fileUrl = bookmark && path !== undefined ? getPublicUrl(bookmark, path) : null;
  const { page, loadUrl, updatePage } = usePage(bookmarkId, fileUrl ?? webRootUrl);
  const isOutsideWebRoot = path !== undefined && fileUrl === null && page?.url === webRootUrl;

  function reloadPage() {
    if (page?.errorDescription === null && (page.canGoBack || page.canGoForward)) {
      viewRef.current?.reload();
    } else if (page) {
      // Without history to keep, a new view also refreshes cached styles and scripts.
      loadUrl(page.url);
    }
  }

  function followNavigation(location: PageLocation) {
    // A web view reports `about:blank` before its first page and after a failed one.
    if (location.url.startsWith('http')) updatePage(location);
  }

  function goBack() {
    updatePage({ errorDescription: null });
    viewRef.current?.goBack();
  }

  return (
    <View style={styles.fill}>
      <View style={[styles.header, isPane && styles.paneHeader]}>
        {!isPane && <BackButton onPress={onClose} />}
        <AddressBar url={page?.url} onSubmit={loadUrl} />
        {isPane && <IconButton icon={X} label="Close preview" size={20} onPress={onClose} />}
      </View>
      {isOutsideWebRoot && (
        <Banner
          icon={Info}
          color="accent"
          message="This file is outside the web root, so this is the home page."
        />
      )}
      <View style={styles.fill}>
        {!page && bookmark && <MissingWebRoot bookmark={bookmark} />}
        {page && (
          <WebView
            key={page.viewKey}
            ref={viewRef}
            url={page.firstUrl}
            onNavigate={followNavigation}
            onProgress={(progress) => updatePage({ progress })}
            onError={(errorDescription) => updatePage({ errorDescription, progress: 1 })}
          />
        )}
        {page && page.errorDescription !== null && (
          <View style={styles.overlay}>
            <PageError description={page.errorDescription} onRetry={reloadPage} />
          </View>
        )}
        {page && page.progress < 1 && (
          <View style={styles.progress}>
            <ProgressBar label="Loading page" fraction={page.progress} />
          </View>
        )}
      </View>
      <View role="toolbar" style={styles.toolbar}>
        <IconButton
          icon={ArrowLeft}
          label="Previous page"
          size={22}
          isDisabled={!page?.canGoBack}
          onPress={goBack}
        />
        <IconButton
          icon={ArrowRight}
          label="Next page"
          size={22}
          isDisabled={!page?.canGoForward}
          onPress={() => viewRef.current?.goForward()}
        />
        <IconButton
          icon={Copy}
          label="Copy address"
          size={20}
          isDisabled={!page}
          onPress={() => page && void copyText(page.url, 'Address')}
        />
        <IconButton
          icon={RotateCw}
          label="Reload"
          size={20}
          isDisabled={!page}
          onPress={reloadPage}
        />
      </View>
    </View>
  );
}

export function WebPreviewScreen(props: WebPreviewScreenProps) {
  const navigator = useNavigator();
  return (
    <Screen color="surface" hasBottomInset>
      <WebPreview {...props} onClose={() => navigator.goBack()} />
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  header: {
    paddingVertical: 6,
    paddingLeft: 4,
    paddingRight: 16,
    borderBottomWidth: 1,
    borderBottomColor: colors.separator,
    flexDirection: 'row',
    alignItems: 'center',
  },
  paneHeader: { paddingLeft: 12, paddingRight: 4 },
  overlay: { position: 'absolute', inset: 0, backgroundColor: colors.surface },
  progress: { position: 'absolute', top: -2, left: -2, right: -2 },
  toolbar: {
    minHeight: 48,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
  },
}));
