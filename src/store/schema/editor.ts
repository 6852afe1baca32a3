import { defineSetting, defineTable } from '../definitions';

/** A file that the editor has opened. Hashes name files in the editor's content store. */
export interface DocumentRow {
  id: string;
  /** Null for a file in Local Files. */
  bookmarkId: string | null;
  /** Absolute on the server, or relative to the Local Files directory. */
  path: string;
  /** The user's choice. Null selects the encoding of the BOM, or else the site's. */
  encoding: string | null;
  /** The content as last opened or saved. Null until the first load succeeds. */
  savedHash: string | null;
  /** The server's content that `savedHash` derives from. Null when there is none or it is unknown. */
  baseHash: string | null;
  baseModifiedAt: number | null;
  /** True while the text differs from the saved content. */
  hasDraft: boolean;
  /** Orders the tabs. Null when the document has no tab. */
  tabIndex: number | null;
  openedAt: number;
}

export const documentsTable = defineTable<DocumentRow>('editorDocuments');

/** A server file's content before the editor overwrote it. */
export interface VersionRow {
  id: string;
  bookmarkId: string;
  path: string;
  contentHash: string;
  byteCount: number;
  replacedAt: number;
}

export const versionsTable = defineTable<VersionRow>('editorVersions');

export const selectedDocumentIdSetting = defineSetting<string | null>('editorSelectedId', null);
export const wordWrapSetting = defineSetting('editorWordWrap', false);
