import type { LocalFile } from './FilePicker';

export interface UploadFile extends LocalFile {
  /** Storage key in the form `{workspace}/{task}/{uuid}`. */
  key: string;
}

/** Storage for attachment content. The deploying team supplies the implementation. */
export interface FileStore {
  /** Stores `file` under `file.key`. `onProgress` receives a fraction from 0 to 1. */
  upload(file: UploadFile, onProgress: (fraction: number) => void): Promise<void>;
  /** Rejects when no file is stored under `key`. */
  getUrl(key: string): Promise<string>;
  /** Resolves also when no file is stored under `key`. */
  remove(key: string): Promise<void>;
}
