// The last listing of each directory, kept on the device for offline use and the next launch.

import { joinPath, type DirectoryListing } from '@engine';
import { getHash } from 'tinybase/common';

import type { FileSystem } from '@/platform';

const FORMAT_VERSION = 1;

export interface ListingAddress {
  bookmarkId: string;
  /** Identifies the server and the login, which an edit of the bookmark can change. */
  account: string;
  path: string;
}

interface ListingFile {
  version: number;
  account: string;
  path: string;
  listing: DirectoryListing;
}

function getRootDirectory(fileSystem: FileSystem): string {
  return joinPath(fileSystem.directories.cache, 'listings');
}

function getFilePath(fileSystem: FileSystem, { bookmarkId, path }: ListingAddress): string {
  return joinPath(
    getRootDirectory(fileSystem),
    `${bookmarkId}/${getHash(JSON.stringify(path))}.json`,
  );
}

export async function readListingFile(
  fileSystem: FileSystem,
  address: ListingAddress,
): Promise<DirectoryListing | null> {
  const text = await fileSystem.readText(getFilePath(fileSystem, address));
  if (text === undefined) return null;
  const { version, account, path, listing } = JSON.parse(text) as ListingFile;
  // Two paths can have the same hash.
  const isMatch =
    version === FORMAT_VERSION && account === address.account && path === address.path;
  return isMatch ? listing : null;
}

export function writeListingFile(
  fileSystem: FileSystem,
  address: ListingAddress,
  listing: DirectoryListing,
): Promise<void> {
  const { account, path } = address;
  const file: ListingFile = { version: FORMAT_VERSION, account, path, listing };
  return fileSystem.writeFile(getFilePath(fileSystem, address), JSON.stringify(file));
}

/** Removes the listings of every site for which `shouldRemove` returns true. */
export async function removeListingFiles(
  fileSystem: FileSystem,
  shouldRemove: (bookmarkId: string) => boolean,
): Promise<void> {
  const rootDirectory = getRootDirectory(fileSystem);
  if (!(await fileSystem.getFileStatus(rootDirectory))) return;
  for (const { name } of await fileSystem.listDirectory(rootDirectory)) {
    if (shouldRemove(name)) await fileSystem.removePath(joinPath(rootDirectory, name));
  }
}
