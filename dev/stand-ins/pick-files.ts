import { getBaseName } from '@engine';

import type { ExternalFile } from '@/platform/file-exchange';

import type { StandInContext } from './stand-in-context';

interface PickOptions {
  allowsMultiple: boolean;
  /** The `accept` attribute of the browser's file dialog. */
  accept?: string;
}

function showFileDialog({ allowsMultiple, accept = '' }: PickOptions): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', multiple: allowsMultiple, accept });
  return new Promise((resolve) => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

/** Copies the device's `pickedPaths`, or the files of the browser's dialog, to private paths. */
export async function pickFiles(
  { core: { fileSystem }, device }: StandInContext,
  options: PickOptions,
): Promise<ExternalFile[]> {
  async function copyHostFile(sourcePath: string) {
    const name = getBaseName(sourcePath);
    const path = await fileSystem.createTemporaryPath(name);
    await fileSystem.copyFile(sourcePath, path);
    return { name, path };
  }

  async function copyBrowserFile(file: File) {
    const path = await fileSystem.createTemporaryPath(file.name);
    await fileSystem.writeFile(path, new Uint8Array(await file.arrayBuffer()));
    return { name: file.name, path };
  }

  const { pickedPaths } = device.getState();
  if (pickedPaths) return Promise.all(pickedPaths.map(copyHostFile));
  return Promise.all((await showFileDialog(options)).map(copyBrowserFile));
}
