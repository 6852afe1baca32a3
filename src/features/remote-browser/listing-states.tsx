import type { DirectoryListing } from '@engine';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Upload from 'lucide-react-native/icons/upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useConnectionLog } from '@/features/connections';
import { useNavigator } from '@/features/navigation';
import { useUploadPicker } from '@/features/upload';
import { Banner, formatCount, SCREEN_MARGIN, SkeletonRows, StateView, Text, useTheme } from '@/ui';

/** With `host`, the connection is still being opened. */
export function LoadingState({ host }: { host?: string }) {
  const { colors } = useTheme();
  if (host === undefined) return <SkeletonRows label="Listing" />;
  return (
    <>
      <SkeletonRows label="Connecting" />
      <View aria-hidden style={styles.status}>
        <ActivityIndicator size="small" color={colors.textSecondary} />
        <Text variant="metadata" color="textSecondary" style={styles.statusText}>
          Connecting to {host}…
        </Text>
      </View>
    </>
  );
}

export function OfflineState() {
  const navigator = useNavigator();
  return (
    <StateView
      icon={WifiOff}
      color="warning"
      title="No network"
      message="This folder opens by itself as soon as you're back online."
      actions={[{ label: 'Open Local Files', onPress: () => navigator.openLocalDirectory('') }]}
    />
  );
}

interface EmptyStateProps {
  bookmarkId: string;
  path: string;
  isReadOnly: boolean;
  onCreateFile: () => void;
}

export function EmptyState({
  bookmarkId,
  path,
  isReadOnly: isDisabled,
  onCreateFile,
}: EmptyStateProps) {
  const showUploadPicker = useUploadPicker();
  return (
    <StateView
      icon={FolderOpen}
      title="This folder is empty"
      message="Upload something, or start a new file."
      actions={[
        {
          label: 'Upload',
          icon: Upload,
          isDisabled,
          onPress: () => showUploadPicker({ bookmarkId, path }),
        },
        { label: 'New file', isDisabled, onPress: onCreateFile },
      ]}
    />
  );
}

interface ListingBannerProps {
  bookmarkId: string;
  listing: DirectoryListing;
  isOffline: boolean;
}

export function ListingBanner({ bookmarkId, listing, isOffline }: ListingBannerProps) {
  const showLog = useConnectionLog();
  if (isOffline)
    return <Banner icon={WifiOff} message="No network. Showing the last listing, read-only." />;
  if (listing.isComplete) return null;
  const cause =
    listing.unparsedLineCount > 0
      ? `${formatCount(listing.unparsedLineCount, 'item')} couldn't be read.`
      : 'The server cut it short.';
  const action = { label: 'Log', onPress: () => showLog(bookmarkId) };
  return (
    <Banner icon={TriangleAlert} message={`This listing is incomplete. ${cause}`} action={action} />
  );
}

const styles = StyleSheet.create({
  status: {
    padding: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  statusText: { flexShrink: 1 },
});
