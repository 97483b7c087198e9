export interface LocalFileInfo {
  name: string;
  byteCount: number;
  modifiedAt: number;
}

export interface ByteRange {
  offset: number;
  length: number;
}

/** A flat directory of files on this device. Names must match `[\w.-]+`. */
export interface LocalFileStore {
  /** Atomic. Rejects when the disk is full. */
  writeFile(name: string, bytes: Uint8Array): Promise<void>;
  /** Copies the file at a camera or picker URI, and resolves to its byte count. */
  importFile(name: string, sourceUri: string): Promise<number>;
  /** Resolves to null when the file does not exist. A range is clamped to the file's end. */
  readFile(name: string, range?: ByteRange): Promise<Uint8Array | null>;
  /** Resolves to a URI that expo-image can show, or null when the file does not exist. */
  getFileUri(name: string): Promise<string | null>;
  listFiles(): Promise<LocalFileInfo[]>;
  deleteFiles(names: string[]): Promise<void>;
}

/** The system may evict files in `cache`, and never those in `drafts`. */
export type StorageArea = 'drafts' | 'cache';

export type CreateLocalFileStore = (accountId: string, area: StorageArea) => LocalFileStore;
