import { defineTable } from '../definitions';

/** The remote file that a local file was downloaded from. */
export interface FileOrigin {
  bookmarkId: string;
  remotePath: string;
  /** From `RemoteSession.getEntry` at the time of the download. */
  remoteModifiedAt: number | null;
  /** SHA-256 of the downloaded content, or null for a file too large to edit. */
  contentHash: string | null;
}

export type CloudState = 'none' | 'uploading' | 'synced' | 'conflict';

/** What the file system does not record about a file. Files with nothing to record have no row. */
export interface LocalFileMetadata {
  /** The path relative to the Local Files directory. */
  id: string;
  origin: FileOrigin | null;
  cloudState: CloudState;
}

export const localFilesTable = defineTable<LocalFileMetadata>('localFiles');
