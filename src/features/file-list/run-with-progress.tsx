import type { OperationOptions, TransferProgress } from '@engine';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  Button,
  formatByteCount,
  formatCount,
  ProgressBar,
  SheetHeading,
  type Dialogs,
} from '@/ui';

/** Work that ends sooner shows no sheet. */
const SHEET_DELAY_MS = 400;

interface ProgressSheetProps {
  title: string;
  progress: StoreApi<TransferProgress>;
  onCancel: () => void;
}

function describeProgress({ bytesDone, bytesTotal, filesDone, filesTotal }: TransferProgress) {
  if (bytesTotal) return `${formatByteCount(bytesDone)} of ${formatByteCount(bytesTotal)}`;
  if (filesTotal) return `${filesDone ?? 0} of ${formatCount(filesTotal, 'item')}`;
  return filesDone ? `${formatCount(filesDone, 'item')} so far` : 'Starting…';
}

function ProgressSheet({ title, progress, onCancel }: ProgressSheetProps) {
  const state = useStore(progress);
  const total = state.bytesTotal || state.filesTotal;
  const done = state.bytesTotal ? state.bytesDone : (state.filesDone ?? 0);
  return (
    <>
      <SheetHeading
        title={title}
        message={describeProgress(state)}
        trailing={!total && <ActivityIndicator aria-label={title} />}
      />
      {!!total && <ProgressBar label={title} fraction={done / total} />}
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </>
  );
}

/** Runs `task`, with a sheet that shows its progress and can abort it. Settles as `task` does. */
export async function runWithProgress<Result>(
  dialogs: Dialogs,
  title: string,
  task: (options: Required<OperationOptions>) => Promise<Result>,
): Promise<Result> {
  const taskController = new AbortController();
  const sheetController = new AbortController();
  const progress = createStore<TransferProgress>(() => ({ bytesDone: 0, bytesTotal: null }));
  const timer = setTimeout(() => {
    const options = { label: title, isDismissible: false, signal: sheetController.signal };
    void dialogs.showSheet(options, () => (
      <ProgressSheet title={title} progress={progress} onCancel={() => taskController.abort()} />
    ));
  }, SHEET_DELAY_MS);

  try {
    return await task({
      signal: taskController.signal,
      onProgress: (newProgress) => progress.setState(newProgress, true),
    });
  } finally {
    clearTimeout(timer);
    sheetController.abort();
  }
}
