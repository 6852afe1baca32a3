import { getBaseName, getParentPath, hasErrorCode, joinPath, splitExtension } from '@engine';

import { canCopyOnServer } from '@/features/file-list';

import type { RemoteTarget } from './document-rows';
import type { EditorContext } from './editor-context';

export interface SavedCopy {
  location: 'server' | 'local';
  name: string;
}

/** Keeps the extension, so that a web server does not serve a script's source as text. */
function getCopyPath(path: string, copyNumber: number): string {
  const { stem, extension } = splitExtension(getBaseName(path));
  const suffix = copyNumber === 1 ? 'copy' : `copy ${copyNumber}`;
  return joinPath(getParentPath(path), `${stem} (${suffix})${extension}`);
}

/** `path` is the original's, relative to Local Files. */
export async function saveLocalCopy(
  { fileSystem, library, contents }: EditorContext,
  hash: string,
  path: string,
): Promise<SavedCopy> {
  const temporaryPath = await fileSystem.createTemporaryPath('copy');
  await fileSystem.copyFile(contents.getPath(hash), temporaryPath);
  const copyPath = await library.addEntry(temporaryPath, getCopyPath(path, 1));
  return { location: 'local', name: getBaseName(copyPath) };
}

/** The copy gets `mode`, so that a private file's copy is as private. */
export async function saveRemoteCopy(
  context: EditorContext,
  hash: string,
  target: RemoteTarget,
  mode: string | null,
): Promise<SavedCopy> {
  const fileName = getBaseName(target.path);
  if (!canCopyOnServer(fileName)) return saveLocalCopy(context, hash, fileName);

  const session = await context.connections.getSession(target.bookmarkId);
  let copyNumber = 1;
  while (await session.getEntry(getCopyPath(target.path, copyNumber))) copyNumber += 1;
  const copyPath = getCopyPath(target.path, copyNumber);
  await session.uploadFile(context.contents.getPath(hash), copyPath);
  if (mode !== null) {
    await session.changeMode(copyPath, mode).catch((error: unknown) => {
      if (!hasErrorCode(error, 'unsupported', 'permission_denied', 'server_refused')) throw error;
    });
  }
  context.connections.notifyRemoteChange(target.bookmarkId, getParentPath(copyPath));
  return { location: 'server', name: getBaseName(copyPath) };
}
