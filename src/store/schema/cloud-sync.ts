import { defineSetting, defineTable } from '../definitions';

/** A file as it was when this device and iCloud last agreed on it. */
export interface SyncRecord {
  /** The path relative to the Local Files directory, in NFC. */
  id: string;
  contentHash: string;
  localVersion: string;
  cloudVersion: string;
  /** When the file was first absent from iCloud without a deletion marker. */
  missingSince: number | null;
}

export const syncRecordsTable = defineTable<SyncRecord>('syncRecords');

/** The account that the records belong to. */
export const cloudAccountIdSetting = defineSetting<string | null>('cloudAccountId', null);
