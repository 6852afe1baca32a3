import { getBaseName, getParentPath, hasErrorCode, joinPath } from '@engine';
import { useState } from 'react';

import { useConnections, useErrorToast } from '@/features/connections';
import { runWithProgress } from '@/features/file-list';
import { useLocalLibrary } from '@/features/local-library';
import type { FileReference } from '@/features/navigation';
import { getLocalName, getVersionKey, useFileSource, type FileVersion } from '@/features/viewer';
import { usePlatform } from '@/platform';
import { showToast, useDialogs } from '@/ui';

import { findFreeName } from './find-free-name';
import { getOutputSize, type ImageEdit } from './image-edit';
import { getOutputFormat } from './output-format';
import { CaptionError, renderEdit, type DrawCaption } from './render-edit';
import { askAboutConflict, askDestination, type Destination } from './save-questions';

interface SaveOptions {
  file: FileReference;
  /** The version that the editor opened. */
  version: FileVersion;
  sourcePath: string;
  isAnimated: boolean;
  drawCaption: DrawCaption;
}

type SaveStatus = 'editing' | 'saving' | 'saved';

/** After a failure or a cancellation the status is `editing` again, and the edit is kept. */
export function useSaveImage(options: SaveOptions): {
  status: SaveStatus;
  saveImage: (edit: ImageEdit) => Promise<void>;
} {
  const { file, version, sourcePath, isAnimated, drawCaption } = options;
  const { fileSystem, imageEditing } = usePlatform();
  const source = useFileSource(file);
  const library = useLocalLibrary();
  const connections = useConnections();
  const dialogs = useDialogs();
  const showErrorToast = useErrorToast();
  const [status, setStatus] = useState<SaveStatus>('editing');
  const name = getBaseName(file.path);
  const directory = getParentPath(file.path);
  const isRemote = file.kind === 'remote';
  const { format, isSourceFormat, copyName } = getOutputFormat(name);

  function getCopyOnlyReason() {
    if (isAnimated) return 'The copy is a still picture, so the animated original stays as it is.';
    if (!isSourceFormat)
      return `This format can't be written, so the copy is a ${format.toUpperCase()} file.`;
    return undefined;
  }

  async function hasSourceChanged() {
    try {
      return getVersionKey(await source.getVersion()) !== getVersionKey(version);
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) return true;
      throw error;
    }
  }

  async function saveLocally(resultPath: string, destination: Destination) {
    if (destination === 'overwrite') {
      await fileSystem.renamePath(resultPath, library.getAbsolutePath(file.path));
      library.notifyChange();
      return `Saved ${name}`;
    }
    const copyPath = isRemote ? getLocalName(copyName) : joinPath(directory, copyName);
    const savedName = getBaseName(await library.addEntry(resultPath, copyPath));
    return isRemote ? `Saved ${savedName} to Local Files` : `Saved ${savedName}`;
  }

  async function uploadResult(bookmarkId: string, resultPath: string, destination: Destination) {
    const session = await connections.getSession(bookmarkId);
    const targetName =
      destination === 'copy' ? await findFreeName(session, directory, copyName) : name;
    await runWithProgress(dialogs, `Uploading ${targetName}`, (progressOptions) =>
      session.uploadFile(resultPath, joinPath(directory, targetName), progressOptions),
    );
    connections.notifyRemoteChange(bookmarkId, directory);
    return `Uploaded ${targetName}`;
  }

  /** Resolves with the confirmation to show, or undefined when the user cancels. */
  async function writeImage(edit: ImageEdit, requested: Destination, outputDirectory: string) {
    const resultPath = await renderEdit(edit, {
      imageEditing,
      drawCaption,
      sourcePath,
      outputDirectory,
      format,
    });
    const hasConflict = requested === 'overwrite' && (await hasSourceChanged());
    const destination = hasConflict ? await askAboutConflict(dialogs, name, isRemote) : requested;
    if (destination === undefined) return undefined;
    return file.kind === 'local' || destination === 'local_files'
      ? saveLocally(resultPath, destination)
      : uploadResult(file.bookmarkId, resultPath, destination);
  }

  function reportError(error: unknown) {
    if (error instanceof CaptionError) {
      showToast({
        tone: 'error',
        title: "Couldn't add the caption",
        message: 'The image may be too large for this device. Resize it and try again.',
      });
    } else if (!hasErrorCode(error, 'cancelled')) {
      showErrorToast(error, file.kind === 'remote' ? file.bookmarkId : undefined);
    }
  }

  async function saveImage(edit: ImageEdit) {
    const destination = await askDestination(dialogs, {
      name,
      size: getOutputSize(edit),
      isRemote,
      copyOnlyReason: getCopyOnlyReason(),
    });
    if (destination === undefined) return;
    setStatus('saving');
    let outputDirectory: string | undefined;
    try {
      outputDirectory = getParentPath(await fileSystem.createTemporaryPath('image'));
      const confirmation = await writeImage(edit, destination, outputDirectory);
      if (confirmation !== undefined) showToast({ tone: 'success', title: confirmation });
      setStatus(confirmation === undefined ? 'editing' : 'saved');
    } catch (error) {
      reportError(error);
      setStatus('editing');
    }
    // The next launch removes whatever is left.
    if (outputDirectory !== undefined) await fileSystem.removePath(outputDirectory).catch(() => {});
  }

  return { status, saveImage };
}
