import { getBaseName, getParentPath, joinPath } from '@engine';
import Folder from 'lucide-react-native/icons/folder';

import {
  confirmDeletion,
  describeEntries,
  pickDirectory,
  promptCollisions,
  promptName,
} from '@/features/file-list';
import { getCollisionKey, listLocalEntries, type LocalEntry } from '@/features/local-library';
import { showToast } from '@/ui';

import type { ActionContext } from './action-context';
import { importFiles } from './import-files';

export const ROOT_LABEL = 'Local Files';

function listEntries({ platform: { fileSystem }, library }: ActionContext, directory: string) {
  return listLocalEntries({ fileSystem, library }, directory);
}

/** `ownName` may be reused, so that a rename can change only the case. */
async function createNameCheck(context: ActionContext, directory: string, ownName?: string) {
  const siblings = (await listEntries(context, directory)).filter(({ name }) => name !== ownName);
  const takenKeys = new Set(siblings.map(({ name }) => getCollisionKey(name)));
  return (name: string) => takenKeys.has(getCollisionKey(name));
}

async function makeDirectory({ platform, library }: ActionContext, path: string) {
  await platform.fileSystem.createDirectory(library.getAbsolutePath(path));
  library.notifyChange();
}

export async function createDirectory(context: ActionContext): Promise<void> {
  const name = await promptName(context.dialogs, {
    title: 'New folder',
    confirmLabel: 'Create',
    isNameTaken: await createNameCheck(context, context.directory),
  });
  if (name !== undefined) await makeDirectory(context, joinPath(context.directory, name));
}

export async function createFile(context: ActionContext): Promise<void> {
  const { fileSystem } = context.platform;
  const name = await promptName(context.dialogs, {
    title: 'New file',
    confirmLabel: 'Create',
    isNameTaken: await createNameCheck(context, context.directory),
  });
  if (name === undefined) return;
  const temporaryPath = await fileSystem.createTemporaryPath(name);
  await fileSystem.writeFile(temporaryPath, '');
  const path = await context.library.addEntry(temporaryPath, joinPath(context.directory, name));
  context.navigator.openEditor({ kind: 'local', path });
}

export async function importDocuments({
  platform,
  library,
  directory,
}: ActionContext): Promise<void> {
  const files = await platform.fileExchange.pickDocuments({ allowsMultiple: true });
  if (files.length === 0) return;
  await importFiles(library, files, directory);
  showToast({ tone: 'success', title: `Imported ${describeEntries(files)}` });
}

export async function renameEntry(context: ActionContext, { path }: LocalEntry): Promise<void> {
  const directory = getParentPath(path);
  const name = await promptName(context.dialogs, {
    title: 'Rename',
    confirmLabel: 'Rename',
    initialName: getBaseName(path),
    isRename: true,
    isNameTaken: await createNameCheck(context, directory, getBaseName(path)),
  });
  if (name !== undefined) await context.library.moveEntry(path, joinPath(directory, name));
}

export async function duplicateFile(context: ActionContext, { path }: LocalEntry): Promise<void> {
  const { platform, library } = context;
  const temporaryPath = await platform.fileSystem.createTemporaryPath(getBaseName(path));
  await platform.fileSystem.copyFile(library.getAbsolutePath(path), temporaryPath);
  await library.addEntry(temporaryPath, path);
}

/** Drops entries inside another one of `entries`, as a selection of search results can have. */
export function getTopmostEntries(entries: LocalEntry[]): LocalEntry[] {
  const directoryPrefixes = entries.filter((it) => it.type === 'dir').map((it) => `${it.path}/`);
  return entries.filter(({ path }) => !directoryPrefixes.some((prefix) => path.startsWith(prefix)));
}

function convertToNamedItem({ path, type }: LocalEntry) {
  return { name: getBaseName(path), isDirectory: type === 'dir', path };
}

export async function moveEntries(context: ActionContext, entries: LocalEntry[]): Promise<void> {
  const { dialogs, library } = context;
  const parentPaths = new Set(entries.map(({ path }) => getParentPath(path)));
  const targetDirectory = await pickDirectory(dialogs, {
    title: `Move ${describeEntries(entries)}`,
    confirmLabel: 'Move here',
    initialPath: context.directory,
    rootIcon: Folder,
    rootLabel: ROOT_LABEL,
    listEntries: (path) => listEntries(context, path),
    createDirectory: (path) => makeDirectory(context, path),
    excludedPaths: entries.map(({ path }) => path),
    unselectablePath: parentPaths.size === 1 ? [...parentPaths][0] : undefined,
  });
  if (targetDirectory === undefined) return;

  const directoryName = getBaseName(targetDirectory) || ROOT_LABEL;
  const resolutions = await promptCollisions(dialogs, {
    directoryName,
    items: entries
      .filter((it) => getParentPath(it.path) !== targetDirectory)
      .map(convertToNamedItem),
    existingItems: (await listEntries(context, targetDirectory)).map(convertToNamedItem),
    getNameKey: getCollisionKey,
    canReplaceFilesOnly: true,
  });
  if (!resolutions?.length) return;
  for (const { item, targetName } of resolutions) {
    await library.moveEntry(item.path, joinPath(targetDirectory, targetName));
  }
  showToast({ tone: 'success', title: `Moved to ${directoryName}` });
}

export async function deleteEntries(context: ActionContext, entries: LocalEntry[]): Promise<void> {
  if (!(await confirmDeletion(context.dialogs, entries, ROOT_LABEL))) return;
  for (const { path } of entries) await context.library.deleteEntry(path);
}
