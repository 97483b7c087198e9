import { ApiError, IdempotencyStrategy, Storage, type StorageOptions } from '@google-cloud/storage';
import pLimit from 'p-limit';

import type { FileStore } from './file-store';

const MAX_CONCURRENT_DELETES = 16;

export function createCloudStorageFileStore(
  bucketName: string,
  clientOptions: StorageOptions = {},
): FileStore {
  const bucket = new Storage({
    ...clientOptions,
    // By default the library retries no write without a precondition. Ours are safe to repeat.
    retryOptions: { idempotencyStrategy: IdempotencyStrategy.RetryAlways },
  }).bucket(bucketName);

  return {
    async writeFile(path, bytes, contentType) {
      // A resumable upload costs a second round trip, and these files are already in memory.
      await bucket.file(path).save(bytes, { contentType, resumable: false });
    },

    async readFile(path) {
      try {
        const [bytes] = await bucket.file(path).download();
        return bytes;
      } catch (error) {
        if (error instanceof ApiError && error.code === 404) return null;
        throw error;
      }
    },

    async deleteDirectory(directoryPath) {
      // `deleteFiles` rejects when a concurrent deletion has removed a listed file.
      const [files] = await bucket.getFiles({ prefix: `${directoryPath}/` });
      await pLimit(MAX_CONCURRENT_DELETES).map(files, (file) =>
        file.delete({ ignoreNotFound: true }),
      );
    },
  };
}
