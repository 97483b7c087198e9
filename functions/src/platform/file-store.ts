/** Private object storage. Paths are slash-separated and start with `accounts/<accountId>/`. */
export interface FileStore {
  /** Atomic: a reader sees the whole file or none of it. */
  writeFile(path: string, bytes: Uint8Array, contentType: string): Promise<void>;
  /** Returns null when the file does not exist. */
  readFile(path: string): Promise<Buffer | null>;
  /** Deletes every file whose path starts with `${directoryPath}/`. Idempotent. */
  deleteDirectory(directoryPath: string): Promise<void>;
}
