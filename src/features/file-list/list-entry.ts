/** What the list needs of a remote or local entry. `name` is unique within a list. */
export interface ListEntry {
  name: string;
  type: 'file' | 'dir' | 'link';
  size: number;
  modifiedAt: number | null;
  /** Octal digits. Local entries have none. */
  mode?: string | null;
}

const WORLD_WRITE_BIT = 0o2;

/** A link's own mode is always 777 and grants nothing. */
export function isWorldWritable({ type, mode }: ListEntry): boolean {
  return type !== 'link' && !!mode && (parseInt(mode, 8) & WORLD_WRITE_BIT) !== 0;
}
