import type { EngineErrorCode, EntryFailure } from '@engine';

import { defineTable } from '../definitions';

export type TransferState = 'queued' | 'running' | 'paused' | 'done' | 'failed' | 'cancelled';

/** Why a transfer failed, in the user's words. */
export interface TransferError {
  code: EngineErrorCode | null;
  title: string;
  message: string;
  serverReply: string | null;
}

/** One file or one whole directory. Rows are in queue order. */
export interface Transfer {
  id: string;
  /** Null for a URL download. */
  bookmarkId: string | null;
  direction: 'up' | 'down' | 'url';
  /** An absolute path, or the URL of a URL download. */
  remotePath: string;
  /** The platform directory that `localPath` is relative to. */
  localRoot: 'localFiles' | 'privateData' | 'cache';
  /** A download's final name can differ; this cell holds it once the download has been saved. */
  localPath: string;
  isDirectory: boolean;
  /** True when the user chose Replace for the target. */
  canReplace: boolean;
  /** True when this transfer created its target directory, so that a retry may merge into it. */
  hasCreatedTarget: boolean;
  state: TransferState;
  /** Written when the state changes, not on progress. */
  bytesDone: number;
  bytesTotal: number | null;
  error: TransferError | null;
  /** The first entries of a directory that failed. `failureCount` counts all of them. */
  failures: EntryFailure[];
  failureCount: number;
  /** The last skipped link, or the last step that the server refused without failing the transfer. */
  warning: { path: string; serverReply?: string } | null;
  resizeMaxPx: number | null;
  finishedAt: number | null;
}

export const transfersTable = defineTable<Transfer>('transfers');
