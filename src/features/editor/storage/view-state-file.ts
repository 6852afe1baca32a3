import type { FileSystem } from '@/platform';

import type { ViewState } from '../code-view/bridge';

const FORMAT_VERSION = 1;

interface StoredViewState {
  /** Identifies the text that `viewState` belongs to. */
  textId: string;
  viewState: ViewState;
}

export async function readViewState(
  fileSystem: FileSystem,
  path: string,
): Promise<StoredViewState | undefined> {
  const content = await fileSystem.readText(path);
  return content === undefined ? undefined : (JSON.parse(content) as StoredViewState);
}

export function writeViewState(
  fileSystem: FileSystem,
  path: string,
  stored: StoredViewState,
): Promise<void> {
  return fileSystem.writeFile(path, JSON.stringify({ version: FORMAT_VERSION, ...stored }));
}
