import { getBaseName, joinPath } from '@engine';

import type { LocalLibrary } from '@/features/local-library';
import type { ExternalFile } from '@/platform/file-exchange';

const CONTROL_CHARACTERS_PATTERN = /[\0-\x1f\x7f]/g;

/** The sending app chooses `name`, so it may be empty or contain a path. */
function getSafeName(name: string): string {
  const baseName = getBaseName(name).replace(CONTROL_CHARACTERS_PATTERN, ' ').trim();
  return ['', '.', '..'].includes(baseName) ? 'Untitled' : baseName.normalize('NFC');
}

/** Moves `files` into `directory`. Rejects with the first error after trying every file. */
export async function importFiles(
  library: LocalLibrary,
  files: ExternalFile[],
  directory: string,
): Promise<string[]> {
  const additions = files.map((file) =>
    library.addEntry(file.path, joinPath(directory, getSafeName(file.name))),
  );
  await Promise.allSettled(additions);
  return Promise.all(additions);
}
