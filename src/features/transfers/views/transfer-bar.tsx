import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pause from 'lucide-react-native/icons/pause';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { useRows } from '@/store';
import { transfersTable, type Transfer } from '@/store/schema/transfers';
import {
  createStyles,
  FLOATING_SHADOW,
  HEADER_FONT_SCALE,
  ProgressBar,
  radii,
  Text,
  Tile,
  Touchable,
} from '@/ui';

import { summarizeBatch, type BatchSummary } from '../queue/batch-summary';
import { getTransferName, isActive } from '../queue/transfer';
import { useTransferQueue } from '../transfers-context';
import { formatRate, formatTimeLeft } from './transfer-text';
import { useTransfersSheet } from './transfers-sheet';

const DIRECTIONS = {
  up: { icon: ArrowUp, verb: 'Uploading' },
  down: { icon: ArrowDown, verb: 'Downloading' },
  mixed: { icon: ArrowDownUp, verb: 'Transferring' },
};

/** A narrower bar leaves out the speed, to keep its title whole. */
const MIN_WIDTH_FOR_SPEED = 340;

function describeRate({ bytesPerSecond, secondsLeft }: BatchSummary, isNarrow: boolean): string {
  return isNarrow && secondsLeft !== null
    ? formatTimeLeft(secondsLeft)
    : formatRate(bytesPerSecond, secondsLeft);
}

function BatchCard({ batch }: { batch: Transfer[] }) {
  const styles = useStyles();
  const queue = useTransferQueue();
  const showSheet = useTransfersSheet();
  const pauseReason = useStore(queue.status, (status) => status.pauseReason);
  const { fontScale } = useWindowDimensions();
  const [isNarrow, setIsNarrow] = useState(false);
  const summary = summarizeBatch(batch, useStore(queue.progress));

  const isPaused = pauseReason !== null;
  const { icon, verb } = DIRECTIONS[summary.direction];
  const subject =
    batch.length === 1
      ? getTransferName(batch[0])
      : `${summary.position} of ${summary.transferCount}`;
  const title = isPaused ? 'Transfers paused' : `${verb} ${subject}`;
  const detail = pauseReason === 'offline' ? 'No network' : describeRate(summary, isNarrow);
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: HEADER_FONT_SCALE };
  return (
    <Touchable
      label="Show transfers"
      accessibilityHint={title}
      onPress={showSheet}
      onLayout={({ nativeEvent }) =>
        setIsNarrow(nativeEvent.layout.width < MIN_WIDTH_FOR_SPEED * fontScale)
      }
      style={styles.card}
    >
      <Tile icon={isPaused ? Pause : icon} color={isPaused ? 'warning' : 'accent'} />
      <View style={styles.content}>
        <View style={styles.line}>
          <Text variant="label" style={styles.title} {...textProps}>
            {title}
          </Text>
          <Text variant="metadata" color="textSecondary" style={styles.detail} {...textProps}>
            {detail}
          </Text>
        </View>
        <ProgressBar label="All transfers" fraction={summary.fraction} />
      </View>
    </Touchable>
  );
}

/** Shows while any transfer is unfinished. The shell positions it. */
export function TransferBar() {
  const batchIds = useStore(useTransferQueue().status, (status) => status.batchIds);
  const batch = useRows(transfersTable).filter(({ id }) => batchIds.has(id));
  return batch.some(isActive) ? <BatchCard batch={batch} /> : null;
}

const useStyles = createStyles((colors) => ({
  card: {
    minHeight: 58,
    margin: 12,
    paddingHorizontal: 12,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  content: { flex: 1, gap: 8 },
  line: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', gap: 8 },
  title: { flexShrink: 1, fontSize: 14 },
  detail: { maxWidth: '55%', flexShrink: 0 },
}));
