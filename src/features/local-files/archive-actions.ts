import { getBaseName, getParentPath, joinPath, splitExtension } from '@engine';

import { describeEntries, promptName, runWithProgress } from '@/features/file-list';
import type { LocalEntry } from '@/features/local-library';
import { getExtension, showToast } from '@/ui';

import type { ActionContext } from './action-context';

const DEFAULT_ARCHIVE_NAME = 'Archive.zip';

export function isZipArchive({ type, name }: LocalEntry): boolean {
  return type === 'file' && getExtension(name) === 'zip';
}

async function createTemporaryArchive(context: ActionContext, entries: LocalEntry[], name: string) {
  const { engine, fileSystem } = context.platform;
  const archivePath = await fileSystem.createTemporaryPath(name);
  const sourcePaths = entries.map(({ path }) => context.library.getAbsolutePath(path));
  await runWithProgress(context.dialogs, `Zipping ${describeEntries(entries)}`, (options) =>
    engine.createArchive(sourcePaths, archivePath, options),
  );
  return archivePath;
}

export async function zipEntries(context: ActionContext, entries: LocalEntry[]): Promise<void> {
  const typedName = await promptName(context.dialogs, {
    title: `Zip ${describeEntries(entries)}`,
    confirmLabel: 'Create',
    initialName: DEFAULT_ARCHIVE_NAME,
  });
  if (typedName === undefined) return;
  const name = getExtension(typedName) === 'zip' ? typedName : `${typedName}.zip`;
  const archivePath = await createTemporaryArchive(context, entries, name);
  const path = await context.library.addEntry(archivePath, joinPath(context.directory, name));
  showToast({ tone: 'success', title: `Created “${getBaseName(path)}”` });
}

export async function unzipArchive(context: ActionContext, entry: LocalEntry): Promise<void> {
  const { platform, library, dialogs, navigator } = context;
  const directoryName = splitExtension(getBaseName(entry.path)).stem.replace(
    /^\.{1,2}$/,
    'Archive',
  );
  const outputDirectory = await platform.fileSystem.createTemporaryPath(directoryName);
  await runWithProgress(dialogs, `Unzipping ${describeEntries([entry])}`, (options) =>
    platform.engine.extractArchive(library.getAbsolutePath(entry.path), outputDirectory, options),
  );
  const targetPath = joinPath(getParentPath(entry.path), directoryName);
  const path = await library.addEntry(outputDirectory, targetPath);
  showToast({
    tone: 'success',
    title: `Unzipped to “${getBaseName(path)}”`,
    action: { label: 'Open', onPress: () => navigator.openLocalDirectory(path) },
  });
}

/** The share sheet takes one file, so a directory or several entries are shared as an archive. */
export async function shareEntries(context: ActionContext, entries: LocalEntry[]): Promise<void> {
  const [{ path, type }] = entries;
  const isSingle = entries.length === 1;
  const archiveName = isSingle ? `${getBaseName(path)}.zip` : DEFAULT_ARCHIVE_NAME;
  const sharedPath =
    isSingle && type === 'file'
      ? context.library.getAbsolutePath(path)
      : await createTemporaryArchive(context, entries, archiveName);
  await context.platform.fileExchange.shareFile(sharedPath);
}
