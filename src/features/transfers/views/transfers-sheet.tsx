import { FlashList } from '@shopify/flash-list';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useCallback } from 'react';
import { View } from 'react-native';

import { useRows } from '@/store';
import { transfersTable, type Transfer } from '@/store/schema/transfers';
import {
  createStyles,
  MIN_TOUCH_SIZE,
  radii,
  SCREEN_MARGIN,
  SectionTitle,
  Separator,
  SheetHeading,
  StateView,
  TextButton,
  TILE_ROW_INSET,
  useDialogs,
} from '@/ui';

import { isActive } from '../queue/transfer';
import { useTransferQueue } from '../transfers-context';
import { useTransferPlanner } from '../use-transfer-actions';
import { removeTransfers } from './remove-transfers';
import { TransferRow } from './transfer-row';

type SectionAction = { label: string; onPress: () => void };

type ListItem =
  | { type: 'title'; key: string; action?: SectionAction }
  | { type: 'row'; key: string; transfer: Transfer; isFirst: boolean; isLast: boolean };

const getIds = (transfers: Transfer[]) => transfers.map(({ id }) => id);

/** `action` applies to the whole section, so it shows only for two or more transfers. */
function createSection(title: string, transfers: Transfer[], action?: SectionAction): ListItem[] {
  if (transfers.length === 0) return [];
  const rows = transfers.map((transfer, index): ListItem => ({
    type: 'row',
    key: transfer.id,
    transfer,
    isFirst: index === 0,
    isLast: index === transfers.length - 1,
  }));
  return [
    { type: 'title', key: title, action: transfers.length > 1 ? action : undefined },
    ...rows,
  ];
}

function ListCell({ item }: { item: ListItem }) {
  const styles = useStyles();
  if (item.type === 'title') {
    return (
      <View style={styles.sectionTitle}>
        <SectionTitle>{item.key}</SectionTitle>
        {item.action && <TextButton {...item.action} />}
      </View>
    );
  }
  return (
    <View style={[styles.cell, item.isFirst && styles.firstCell, item.isLast && styles.lastCell]}>
      {!item.isFirst && <Separator inset={TILE_ROW_INSET} />}
      <TransferRow transfer={item.transfer} />
    </View>
  );
}

function TransfersSheet() {
  const styles = useStyles();
  const queue = useTransferQueue();
  const dialogs = useDialogs();
  const planner = useTransferPlanner();
  const transfers = useRows(transfersTable);

  const running = transfers.filter(({ state }) => state === 'running');
  const active = [
    ...running,
    ...transfers.filter((row) => isActive(row) && row.state !== 'running'),
  ];
  const failed = transfers.filter(({ state }) => state === 'failed');
  const finished = transfers
    .filter(({ state }) => state === 'done' || state === 'cancelled')
    .sort((first, second) => (second.finishedAt ?? 0) - (first.finishedAt ?? 0));
  const items = [
    ...createSection(running.length > 0 ? 'Running' : 'Waiting', active, {
      label: 'Cancel all',
      onPress: () => queue.cancelTransfers(getIds(active)),
    }),
    ...createSection('Needs attention', failed, {
      label: 'Retry all',
      onPress: () => void planner.retryTransfers(failed),
    }),
    ...createSection('Finished', finished),
  ];
  const clearButton = finished.length > 0 && (
    <TextButton
      label="Clear finished"
      onPress={() => void removeTransfers(queue, dialogs, finished)}
    />
  );

  return (
    <>
      <View style={styles.heading}>
        <SheetHeading title="Transfers" trailing={clearButton} />
      </View>
      {items.length === 0 ? (
        <StateView
          icon={ArrowDownUp}
          title="No transfers"
          message="Uploads and downloads appear here."
        />
      ) : (
        <FlashList
          data={items}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.type}
          renderItem={({ item }) => <ListCell item={item} />}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
        />
      )}
    </>
  );
}

export function useTransfersSheet(): () => void {
  const { showSheet } = useDialogs();
  return useCallback(
    () => void showSheet({ label: 'Transfers', isTall: true }, () => <TransfersSheet />),
    [showSheet],
  );
}

const useStyles = createStyles((colors) => ({
  heading: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 4,
    justifyContent: 'center',
  },
  list: { paddingBottom: SCREEN_MARGIN },
  sectionTitle: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
  },
  cell: { marginHorizontal: SCREEN_MARGIN, backgroundColor: colors.surface },
  firstCell: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastCell: {
    marginBottom: 4,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
