import { EngineError } from '@engine';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { describeError, useConnectionLog } from '@/features/connections';
import type { Transfer } from '@/store/schema/transfers';
import {
  Button,
  Card,
  formatCount,
  Row,
  Section,
  ServerReply,
  SheetHeading,
  useDialogs,
} from '@/ui';

import { getTransferName } from '../queue/transfer';
import { useTransferQueue } from '../transfers-context';
import { useTransferPlanner } from '../use-transfer-actions';
import { removeTransfers } from './remove-transfers';
import { describeWarning } from './transfer-text';

function FailureList({ transfer }: { transfer: Transfer }) {
  const unlistedCount = transfer.failureCount - transfer.failures.length;
  return (
    <Section
      footer={unlistedCount > 0 ? `And ${formatCount(unlistedCount, 'more item')}.` : undefined}
    >
      <Card>
        {transfer.failures.map(({ path, code, serverReply }) => (
          <Row
            key={path}
            title={path.slice(transfer.remotePath.length + 1) || getTransferName(transfer)}
            subtitle={serverReply ?? describeError(new EngineError(code, path)).title}
          />
        ))}
      </Card>
    </Section>
  );
}

function FailureHeading({ transfer }: { transfer: Transfer }) {
  const { error, failureCount } = transfer;
  const name = getTransferName(transfer);
  const heading = { icon: CircleAlert, iconColor: 'danger' } as const;
  if (error?.code === 'partial_failure') {
    const title = `${formatCount(failureCount, 'item')} in ${name} failed`;
    return <SheetHeading {...heading} title={title} message="Everything else was transferred." />;
  }
  return <SheetHeading {...heading} title={error?.title ?? name} message={error?.message} />;
}

function TransferDetails({ transfer, onClose }: { transfer: Transfer; onClose: () => void }) {
  const queue = useTransferQueue();
  const dialogs = useDialogs();
  const planner = useTransferPlanner();
  const showLog = useConnectionLog();
  const { bookmarkId, error } = transfer;
  const isFailed = transfer.state === 'failed';
  const isPartial = error?.code === 'partial_failure';
  const serverReply = isFailed ? error?.serverReply : transfer.warning?.serverReply;

  function retryTransfer() {
    onClose();
    void planner.retryTransfers([transfer]);
  }

  function removeTransfer() {
    onClose();
    void removeTransfers(queue, dialogs, [transfer]);
  }

  return (
    <>
      {isFailed ? (
        <FailureHeading transfer={transfer} />
      ) : (
        <SheetHeading
          icon={TriangleAlert}
          iconColor="warning"
          title={getTransferName(transfer)}
          message={describeWarning(transfer)}
        />
      )}
      {isPartial && <FailureList transfer={transfer} />}
      {!isPartial && !!serverReply && <ServerReply>{serverReply}</ServerReply>}
      <View style={styles.buttons}>
        {isFailed && <Button label="Retry" onPress={retryTransfer} />}
        {bookmarkId !== null && (
          <Button label="Connection log" variant="secondary" onPress={() => showLog(bookmarkId)} />
        )}
        {isFailed && <Button label="Remove from list" variant="danger" onPress={removeTransfer} />}
      </View>
    </>
  );
}

export function useTransferDetails(): (transfer: Transfer) => void {
  const { showSheet } = useDialogs();
  return (transfer) =>
    void showSheet({ label: getTransferName(transfer) }, (close) => (
      <TransferDetails transfer={transfer} onClose={close} />
    ));
}

const styles = StyleSheet.create({ buttons: { gap: 8 } });
