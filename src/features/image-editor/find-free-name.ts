import { joinPath, splitExtension, type RemoteSession } from '@engine';

/**
 * Resolves with `name`, or the first of `stem-2.ext`, `stem-3.ext`, ... that `directory` does not
 * have. The suffix has no space, because the name becomes part of a URL.
 */
export async function findFreeName(
  session: Pick<RemoteSession, 'getEntry'>,
  directory: string,
  name: string,
): Promise<string> {
  const { stem, extension } = splitExtension(name);
  let freeName = name;
  for (let index = 2; await session.getEntry(joinPath(directory, freeName)); index += 1) {
    freeName = `${stem}-${index}${extension}`;
  }
  return freeName;
}
