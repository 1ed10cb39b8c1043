export interface TextFile {
  name: string;
  mime: string;
  /** Written as UTF-8. */
  content: string;
}

export interface RemoteFile {
  url: string;
  name: string;
  mime: string;
}

/** The device's share sheet and file viewer. A dismissed sheet resolves normally. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareTextFile(file: TextFile): Promise<void>;
  /** Rejects when `file.url` cannot be fetched. */
  shareRemoteFile(file: RemoteFile): Promise<void>;
  /** Rejects when `file.url` cannot be fetched or no app opens `file.mime`. */
  openRemoteFile(file: RemoteFile): Promise<void>;
  /** Deletes the local copies of the files that were shared or opened. */
  clearCachedFiles(): Promise<void>;
}
