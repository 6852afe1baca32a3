/** A private copy of a file from another app. The receiver moves or removes it. */
export interface ExternalFile {
  name: string;
  path: string;
}

export interface FileExchange {
  /** Resolves with an empty array when the user cancels. */
  pickDocuments(options: { allowsMultiple: boolean }): Promise<ExternalFile[]>;
  /** Opens the system share sheet, which also offers mail and "Open in". */
  shareFile(path: string): Promise<void>;
  /** Resolves with the files that other apps have sent since the last call. */
  takeIncomingFiles(): Promise<ExternalFile[]>;
  /** Calls `listener` when `takeIncomingFiles` may have new files. */
  subscribeToIncomingFiles(listener: () => void): () => void;
}
