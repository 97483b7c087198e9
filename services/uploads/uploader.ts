import pLimit from 'p-limit';

import { ApiError, hasErrorCode } from '@/domain/api/errors';
import { getUploadChunkPath } from '@/domain/api/file-paths';
import type { DraftFile } from '@/domain/draft/draft';
import { UPLOAD_CHUNK_BYTES } from '@/domain/limits';

import type { ApiClient } from '../api/api-client';
import type { LocalFileStore } from '../files/local-file-store.types';

const MAX_PARALLEL_CHUNK_COUNT = 4;

interface UploaderOptions {
  api: ApiClient;
  files: LocalFileStore;
  /** An upload stops at the next chunk once this returns false. */
  isFileNeeded(fileId: string): boolean;
  onProgress(fileId: string, fraction: number): void;
}

export interface Uploader {
  /** Sends the chunks that the server lacks. Files go one at a time, each only once. */
  uploadFile(file: DraftFile): Promise<void>;
  /** Makes the next `uploadFile` ask the server again, for an upload that has expired there. */
  invalidateUpload(fileId: string): void;
}

export function createUploader({
  api,
  files,
  isFileNeeded,
  onProgress,
}: UploaderOptions): Uploader {
  const limitFiles = pLimit(1);
  const uploadByFileId = new Map<string, Promise<void>>();
  let parallelChunkCount = MAX_PARALLEL_CHUNK_COUNT;

  function assertFileNeeded(fileId: string): void {
    if (!isFileNeeded(fileId)) throw new Error(`The upload of file ${fileId} was cancelled`);
  }

  async function sendChunk(fileId: string, chunkIndex: number): Promise<void> {
    assertFileNeeded(fileId);
    const range = { offset: chunkIndex * UPLOAD_CHUNK_BYTES, length: UPLOAD_CHUNK_BYTES };
    const bytes = await files.readFile(fileId, range);
    if (!bytes) throw new ApiError('file_damaged', `File ${fileId} is missing from the device`);
    await api.uploadBytes(getUploadChunkPath(fileId, chunkIndex), bytes);
  }

  async function sendMissingChunks({ id, byteCount }: DraftFile): Promise<void> {
    assertFileNeeded(id);
    const { missingChunkIndexes } = await api.call('startUpload', { uploadId: id, byteCount });
    const chunkCount = Math.ceil(byteCount / UPLOAD_CHUNK_BYTES);
    let storedChunkCount = chunkCount - missingChunkIndexes.length;
    onProgress(id, storedChunkCount / chunkCount);

    const limitChunks = pLimit(parallelChunkCount);
    await limitChunks.map(missingChunkIndexes, async (chunkIndex) => {
      try {
        await sendChunk(id, chunkIndex);
      } catch (error) {
        limitChunks.clearQueue();
        // On a slow link, a chunk meets the timeout only when it has the whole bandwidth.
        if (hasErrorCode(error, 'timeout')) parallelChunkCount = 1;
        throw error;
      }
      storedChunkCount += 1;
      onProgress(id, storedChunkCount / chunkCount);
    });
  }

  return {
    uploadFile(file) {
      const upload =
        uploadByFileId.get(file.id) ??
        limitFiles(sendMissingChunks, file).catch((error: unknown) => {
          uploadByFileId.delete(file.id);
          throw error;
        });
      uploadByFileId.set(file.id, upload);
      return upload;
    },
    invalidateUpload(fileId) {
      uploadByFileId.delete(fileId);
    },
  };
}
