import { hasErrorCode } from '@engine';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ConnectionErrorView, describeError } from '@/features/connections';
import type { FileReference } from '@/features/navigation';
import {
  Button,
  FileName,
  FileTile,
  formatByteCount,
  ProgressBar,
  StateView,
  Text,
  useTheme,
} from '@/ui';

/** Covers its parent, so that a view can load beneath it. */
export function LoadingView() {
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label="Opening" style={styles.loading}>
      <ActivityIndicator aria-hidden color={colors.textSecondary} />
      <Text variant="metadata" color="textSecondary">
        Opening…
      </Text>
    </View>
  );
}

interface DownloadProgressProps {
  name: string;
  bytesDone: number;
  size: number;
  onCancel: () => void;
}

export function DownloadProgress({ name, bytesDone, size, onCancel }: DownloadProgressProps) {
  return (
    <View style={styles.download}>
      <FileTile name={name} size={72} />
      <FileName name={name} />
      <View style={styles.progress}>
        <ProgressBar label="Downloading" fraction={size === 0 ? 0 : bytesDone / size} />
        <Text variant="metadata" color="textSecondary" isCentered>
          {formatByteCount(bytesDone)} of {formatByteCount(size)}
        </Text>
      </View>
      <Button label="Cancel" variant="secondary" onPress={onCancel} style={styles.cancel} />
    </View>
  );
}

interface FileErrorViewProps {
  file: FileReference;
  error: unknown;
  onRetry: () => void;
}

export function FileErrorView({ file, error, onRetry }: FileErrorViewProps) {
  const actions = [{ label: 'Retry', onPress: onRetry }];
  if (hasErrorCode(error, 'not_found')) {
    return (
      <StateView
        icon={FileQuestionMark}
        color="warning"
        title="File not found"
        message="It may have been moved, renamed or deleted."
        serverReply={error.serverReply}
        actions={actions}
      />
    );
  }
  if (file.kind === 'remote') {
    return <ConnectionErrorView bookmarkId={file.bookmarkId} error={error} onRetry={onRetry} />;
  }
  return (
    <StateView icon={CircleAlert} color="danger" {...describeError(error)} actions={actions} />
  );
}

const styles = StyleSheet.create({
  loading: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    pointerEvents: 'none',
  },
  download: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24, gap: 16 },
  progress: { width: '100%', maxWidth: 280, gap: 10 },
  cancel: { minWidth: 160, marginTop: 4 },
});
