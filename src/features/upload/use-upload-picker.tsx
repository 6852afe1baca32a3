import { getBaseName, hasErrorCode } from '@engine';

import { useErrorToast } from '@/features/connections';
import { runWithProgress } from '@/features/file-list';
import { useLocalLibrary } from '@/features/local-library';
import { useTransferActions } from '@/features/transfers';
import { usePlatform } from '@/platform';
import { useAppStore } from '@/store';
import { bookmarksTable } from '@/store/schema/bookmarks';
import { uploadOptionsSetting } from '@/store/schema/upload';
import { showToast, useDialogs } from '@/ui';

import { useCameraCapture } from './camera/use-camera-capture';
import { describeItemCount } from './describe-selection';
import { prepareBatch, removeOutputs } from './prepare-batch';
import { askAboutCaptures, confirmPartialUpload } from './prompts';
import { createUploadDraft, type UploadDraft } from './upload-draft';
import type { PickedEntry } from './upload-item';
import { UploadSheet, type SheetAction } from './views/upload-sheet';

interface UploadTarget {
  bookmarkId: string;
  path: string;
  /** Selected when the sheet opens. */
  entries?: PickedEntry[];
}

export function useUploadPicker(): (target: UploadTarget) => void {
  const platform = usePlatform();
  const { fileSystem } = platform;
  const store = useAppStore();
  const library = useLocalLibrary();
  const dialogs = useDialogs();
  const transfers = useTransferActions();
  const showError = useErrorToast();
  const captureMedia = useCameraCapture();

  async function addCapture(draft: UploadDraft) {
    const file = await captureMedia?.();
    if (file) await draft.addEntries([{ ...file, origin: 'camera' }]);
  }

  /** Resolves with false when the user goes back to the sheet. */
  async function queueDraft(draft: UploadDraft, { bookmarkId, path }: UploadTarget) {
    const { items, removesLocation } = draft.state.getState();
    const options = { ...store.getSetting(uploadOptionsSetting), removesLocation };
    const batch = await runWithProgress(
      dialogs,
      `Preparing ${describeItemCount(items)}`,
      (operation) => prepareBatch(platform, items, options, operation),
    );
    try {
      if (batch.failures.length > 0 && !(await confirmPartialUpload(dialogs, batch))) return false;
      const sources = batch.prepared.map(({ source }) => source);
      await transfers.uploadEntries({ bookmarkId, remoteDirectory: path, sources });
      // The queue moves the private files that it takes, so one that remains was skipped.
      for (const { item, source } of batch.prepared) {
        if (!(await fileSystem.getFileStatus(source.localPath))) await draft.removeItems([item]);
      }
      return true;
    } finally {
      await removeOutputs(fileSystem, batch);
    }
  }

  /** Resolves with false when the user goes back to the sheet. */
  async function closeDraft(draft: UploadDraft) {
    const { items } = draft.state.getState();
    const captures = items.filter(({ origin }) => origin === 'camera');
    const answer = captures.length > 0 ? await askAboutCaptures(dialogs, captures) : 'discard';
    if (answer === undefined) return false;
    if (answer === 'save') {
      for (const capture of captures) {
        await library.addEntry(capture.path, capture.name);
        await draft.removeItems([capture]);
      }
      showToast({ tone: 'success', title: 'Saved to Local Files' });
    }
    await draft.removeItems(items);
    return true;
  }

  /** Shows the sheet once and runs its action. Resolves with true when the upload is settled. */
  async function runSheet(draft: UploadDraft, target: UploadTarget) {
    const siteName = store.getRow(bookmarksTable, target.bookmarkId)?.name;
    const title = `Upload to ${getBaseName(target.path) || siteName}`;
    const action = await dialogs.showSheet<SheetAction>({ label: title }, (close) => (
      <UploadSheet title={title} draft={draft} onClose={close} />
    ));
    if (action === 'camera') {
      await addCapture(draft);
      return false;
    }
    if (action === 'upload' && !(await queueDraft(draft, target))) return false;
    return closeDraft(draft);
  }

  async function runUpload(target: UploadTarget) {
    const draft = createUploadDraft(platform);
    await draft.addEntries(target.entries ?? []).catch(showError);
    let isSettled = false;
    while (!isSettled) {
      try {
        isSettled = await runSheet(draft, target);
      } catch (error) {
        if (!hasErrorCode(error, 'cancelled')) showError(error);
      }
    }
  }

  return (target) => void runUpload(target);
}
