import { joinPath } from '@engine';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Link from 'lucide-react-native/icons/link';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { usePlatform } from '@/platform';
import { useAppStore, useRow } from '@/store';
import { bookmarksTable } from '@/store/schema/bookmarks';
import type { Transfer } from '@/store/schema/transfers';
import {
  Button,
  copyText,
  FileName,
  FileTile,
  getFileCategory,
  Icon,
  IconButton,
  ProgressBar,
  SCREEN_MARGIN,
  Text,
  Tile,
  Touchable,
  type ColorName,
} from '@/ui';

import { getTransferName, isActive } from '../queue/transfer';
import { useTransferQueue } from '../transfers-context';
import { useTransferPlanner } from '../use-transfer-actions';
import { useTransferDetails } from './transfer-details';
import {
  describeFailure,
  describeProgress,
  describeResult,
  describeWaiting,
} from './transfer-text';
import { getUploadUrl } from './transfer-toasts';

interface TransferProps {
  transfer: Transfer;
}

function TransferTile({ transfer }: TransferProps) {
  const { fileSystem } = usePlatform();
  if (transfer.state === 'failed') return <Tile icon={CircleAlert} color="danger" />;
  const name = getTransferName(transfer);
  const isOnDevice =
    transfer.state === 'done' ? transfer.localRoot === 'localFiles' : transfer.direction === 'up';
  const localPath = joinPath(fileSystem.directories[transfer.localRoot], transfer.localPath);
  const hasThumbnail = isOnDevice && getFileCategory(name) === 'image';
  const thumbnailUri = hasThumbnail ? fileSystem.getFileUri(localPath) : undefined;
  return <FileTile name={name} isDirectory={transfer.isDirectory} thumbnailUri={thumbnailUri} />;
}

function Status({ color = 'textSecondary', children }: { color?: ColorName; children: string }) {
  return (
    <Text variant="metadata" color={color} numberOfLines={2}>
      {children}
    </Text>
  );
}

/** The only part of the sheet that a progress tick renders. */
function RunningStatus({ transfer }: TransferProps) {
  const progress = useStore(useTransferQueue().progress, (byId) => byId[transfer.id]);
  const { bytesDone, bytesTotal } = progress ?? transfer;
  return (
    <>
      <View style={styles.progress}>
        <ProgressBar
          label={getTransferName(transfer)}
          fraction={bytesTotal ? bytesDone / bytesTotal : 0}
        />
      </View>
      <Status>{describeProgress(progress)}</Status>
    </>
  );
}

function TransferStatus({ transfer }: TransferProps) {
  const pauseReason = useStore(useTransferQueue().status, (status) => status.pauseReason);
  const siteName = useRow(bookmarksTable, transfer.bookmarkId ?? undefined)?.name ?? '';
  if (transfer.state === 'running') return <RunningStatus transfer={transfer} />;
  if (transfer.state === 'failed')
    return <Status color="danger">{describeFailure(transfer)}</Status>;
  if (isActive(transfer)) return <Status>{describeWaiting(transfer, pauseReason)}</Status>;
  return <Status>{describeResult(transfer, siteName)}</Status>;
}

function TransferControl({ transfer }: TransferProps): ReactNode {
  const store = useAppStore();
  const queue = useTransferQueue();
  const planner = useTransferPlanner();
  const name = getTransferName(transfer);

  if (isActive(transfer)) {
    const cancelTransfer = () => queue.cancelTransfers([transfer.id]);
    return (
      <IconButton
        icon={X}
        label={`Cancel ${name}`}
        color="textSecondary"
        size={20}
        onPress={cancelTransfer}
      />
    );
  }
  if (transfer.state !== 'done') {
    const retryTransfer = () => void planner.retryTransfers([transfer]);
    return (
      <Button
        isCompact
        label="Retry"
        variant="secondary"
        onPress={retryTransfer}
        style={styles.retry}
      />
    );
  }
  const url = getUploadUrl(store, transfer);
  return (
    <>
      {url !== null && (
        <IconButton
          icon={Link}
          label={`Copy URL of ${name}`}
          size={20}
          onPress={() => void copyText(url, 'URL')}
        />
      )}
      <View style={styles.result}>
        {transfer.warning === null ? (
          <Icon icon={CircleCheck} color="success" />
        ) : (
          <Icon icon={TriangleAlert} color="warning" />
        )}
      </View>
    </>
  );
}

export const TransferRow = memo(function TransferRow({ transfer }: TransferProps) {
  const showDetails = useTransferDetails();
  const name = getTransferName(transfer);
  const summary = (
    <>
      <TransferTile transfer={transfer} />
      <View style={styles.texts}>
        <FileName name={name} isDirectory={transfer.isDirectory} />
        <TransferStatus transfer={transfer} />
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {transfer.state === 'failed' || transfer.warning !== null ? (
        <Touchable
          label={`Details of ${name}`}
          accessibilityHint={
            transfer.state === 'failed' ? describeFailure(transfer) : 'Has a warning'
          }
          onPress={() => showDetails(transfer)}
          style={styles.summary}
        >
          {summary}
        </Touchable>
      ) : (
        <View accessible style={styles.summary}>
          {summary}
        </View>
      )}
      <TransferControl transfer={transfer} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 60, paddingRight: 4, flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    paddingLeft: SCREEN_MARGIN,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  texts: { flex: 1, gap: 2 },
  progress: { paddingVertical: 4 },
  retry: { marginHorizontal: 8 },
  result: { paddingLeft: 4, paddingRight: 11 },
});
