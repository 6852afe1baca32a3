import { getUniqueName } from '@engine';

export type CollisionChoice = 'replace' | 'keep_both' | 'skip';

export interface Collision {
  name: string;
  isDirectory: boolean;
  /** False when a file would replace a directory, or the reverse. */
  canReplace: boolean;
  /** False when a numbered name would expose the item. */
  canKeepBoth: boolean;
  /** Number of collisions after this one. */
  remainingCount: number;
}

export interface CollisionAnswer {
  choice: CollisionChoice;
  appliesToAll: boolean;
}

interface NamedItem {
  name: string;
  isDirectory: boolean;
}

export interface Resolution<Item> {
  item: Item;
  /** The name to write: the existing entry's when replacing, else a free one. */
  targetName: string;
  isReplacing: boolean;
}

export interface CollisionOptions<Item> {
  items: Item[];
  existingItems: NamedItem[];
  /** Maps names that collide to the same key. Defaults to the name itself. */
  getNameKey?: (name: string) => string;
  /** True where directories cannot be merged, as in a move. */
  canReplaceFilesOnly?: boolean;
  /** True when the target directory is on a server. */
  isRemote?: boolean;
}

/** A web server's deny rule for a name such as `.env` or `.git` does not cover `.env (1)`. */
export function canCopyOnServer(name: string): boolean {
  return !name.startsWith('.');
}

/** Resolves with the items that were not skipped, or with undefined when the user cancels. */
export async function resolveCollisions<Item extends NamedItem>(
  options: CollisionOptions<Item>,
  askUser: (collision: Collision) => Promise<CollisionAnswer | undefined>,
): Promise<Resolution<Item>[] | undefined> {
  const { items, existingItems, getNameKey = (name) => name } = options;
  const existingByKey = new Map(existingItems.map((item) => [getNameKey(item.name), item]));
  const assignedKeys = new Set<string>();
  const reservedKeys = new Set([
    ...existingByKey.keys(),
    ...items.map((it) => getNameKey(it.name)),
  ]);
  const resolutions: Resolution<Item>[] = [];
  let remainingCount = items.filter((item) => existingByKey.has(getNameKey(item.name))).length;
  let standingChoice: CollisionChoice | undefined;

  function assignName(item: Item, targetName: string, isReplacing = false) {
    assignedKeys.add(getNameKey(targetName));
    reservedKeys.add(getNameKey(targetName));
    resolutions.push({ item, targetName, isReplacing });
  }

  function assignFreeName(item: Item) {
    assignName(
      item,
      getUniqueName(item.name, (name) => reservedKeys.has(getNameKey(name))),
    );
  }

  async function getChoice(collision: Collision) {
    const isOffered = {
      replace: collision.canReplace,
      keep_both: collision.canKeepBoth,
      skip: true,
    };
    if (standingChoice && isOffered[standingChoice]) return standingChoice;
    const answer = await askUser(collision);
    if (answer?.appliesToAll) standingChoice = answer.choice;
    return answer?.choice;
  }

  for (const item of items) {
    const { name, isDirectory } = item;
    const existing = existingByKey.get(getNameKey(name));
    if (existing) remainingCount -= 1;

    if (assignedKeys.has(getNameKey(name))) assignFreeName(item);
    else if (!existing) assignName(item, name);
    else {
      const isSameKind = existing.isDirectory === isDirectory;
      const canReplace = isSameKind && !(isDirectory && options.canReplaceFilesOnly);
      const canKeepBoth = !options.isRemote || canCopyOnServer(name);
      const choice = await getChoice({
        name,
        isDirectory,
        canReplace,
        canKeepBoth,
        remainingCount,
      });
      if (choice === undefined) return undefined;
      if (choice === 'replace') assignName(item, existing.name, true);
      if (choice === 'keep_both') assignFreeName(item);
    }
  }
  return resolutions;
}
