import FileQuestion from 'lucide-react-native/icons/file-question-mark';
import Import from 'lucide-react-native/icons/import';

import { saveBookmark } from '@/features/connections';
import { listLocalEntries, type LocalLibrary } from '@/features/local-library';
import type { Vault } from '@/features/master-password';
import type { Platform } from '@/platform';
import type { ExternalFile } from '@/platform/file-exchange';
import type { AppStore } from '@/store';
import { bookmarksTable } from '@/store/schema/bookmarks';
import { Card, formatCount, ICON_ROW_INSET, Row, showToast, type Dialogs } from '@/ui';

import { ImportPreview, SkippedRow } from './import-preview';
import type { ImportCandidate, SkippedItem } from './plan-import';
import { readImportFiles } from './read-import-files';

const MAX_LISTED_SKIPPED_COUNT = 20;

export interface ImportContext {
  platform: Platform;
  store: AppStore;
  vault: Vault;
  library: LocalLibrary;
  dialogs: Dialogs;
}

function confirmInstructions(dialogs: Dialogs): Promise<boolean> {
  return dialogs.confirmAction({
    icon: Import,
    title: 'Import from another app',
    message: 'Export your sites on your computer, then send the file to this device.',
    confirmLabel: 'Choose files',
    details: (
      <Card>
        <Row title="FileZilla" subtitle="File › Export, or sitemanager.xml" />
        <Row title="WinSCP" subtitle="Tools › Export/Backup Configuration" />
        <Row title="Cyberduck" subtitle="Drag bookmarks out as .duck files" />
      </Card>
    ),
  });
}

function confirmRetry(dialogs: Dialogs, skippedItems: SkippedItem[]): Promise<boolean> {
  return dialogs.confirmAction({
    icon: FileQuestion,
    iconColor: 'warning',
    title: 'Nothing to import',
    confirmLabel: 'Choose other files',
    details: (
      <Card separatorInset={ICON_ROW_INSET}>
        {skippedItems.slice(0, MAX_LISTED_SKIPPED_COUNT).map((item, index) => (
          <SkippedRow key={index} item={item} />
        ))}
      </Card>
    ),
  });
}

/** A file that was sent to the app is in Local Files, where Wi-Fi Share would expose its passwords. */
async function deleteLocalCopies(
  { platform: { fileSystem }, library }: ImportContext,
  files: ExternalFile[],
) {
  let deletedCount = 0;
  for (const file of files) {
    const byteCount = (await fileSystem.getFileStatus(file.path))?.size;
    const contentHash = await fileSystem.hashFile(file.path);
    const entries = await listLocalEntries({ fileSystem, library }, '', true);
    for (const { path, type, size } of entries) {
      if (type !== 'file' || size !== byteCount) continue;
      if ((await fileSystem.hashFile(library.getAbsolutePath(path))) !== contentHash) continue;
      await library.deleteEntry(path);
      deletedCount += 1;
    }
  }
  return deletedCount;
}

/** Resolves with true when the user asks to choose other files. */
async function importFiles(context: ImportContext, files: ExternalFile[]): Promise<boolean> {
  const { platform, store, dialogs } = context;
  const plan = await readImportFiles(platform.fileSystem, files, store.getRows(bookmarksTable));
  if (plan.candidates.length === 0) return confirmRetry(dialogs, plan.skippedItems);

  const candidates = await dialogs.showSheet<ImportCandidate[]>(
    { label: 'Import sites', isTall: true },
    (close) => <ImportPreview plan={plan} onClose={close} />,
  );
  if (!candidates) return false;
  await Promise.all(
    candidates.map(({ fields, password }) =>
      saveBookmark(context, { fields, credential: password === undefined ? null : { password } }),
    ),
  );
  const deletedCount = await deleteLocalCopies(context, plan.siteFiles);
  showToast({
    tone: 'success',
    title: `Imported ${formatCount(candidates.length, 'site')}`,
    message: deletedCount > 0 ? 'The export was removed from Local Files.' : undefined,
  });
  return false;
}

export async function importSites(context: ImportContext): Promise<void> {
  const { fileExchange, fileSystem } = context.platform;
  let isChoosing = await confirmInstructions(context.dialogs);
  while (isChoosing) {
    const files = await fileExchange.pickDocuments({ allowsMultiple: true });
    try {
      isChoosing = files.length > 0 && (await importFiles(context, files));
    } finally {
      await Promise.all(files.map(({ path }) => fileSystem.removePath(path)));
    }
  }
}
