export type FileReference =
  /** `path` is relative to the Local Files directory. */
  | { kind: 'local'; path: string }
  /** `path` is absolute. */
  | { kind: 'remote'; bookmarkId: string; path: string };

/** Returns a string that is equal for two references to the same file. */
export function getFileKey(file: FileReference): string {
  return file.kind === 'local' ? `local:${file.path}` : `${file.bookmarkId}:${file.path}`;
}
