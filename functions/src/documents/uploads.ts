import { randomUUID } from 'node:crypto';

import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';

import type { CallResponse, ParsedRequest } from '@/domain/api/calls';
import { ApiError } from '@/domain/api/errors';
import { UPLOAD_CHUNK_BYTES } from '@/domain/limits';

import { requireAccount } from '../accounts/account-record';
import { chargeAllowance, readAllowance } from '../accounts/allowance';
import { SCHEMA_VERSION, getAccountDirectory } from '../platform/account-scope';
import type { ServerContext } from '../platform/server-context';
import { assertByteCount } from '../rendering/render-limits';
import { type SourceFile, createSourceFile } from '../rendering/source-file';
import { UPLOAD_LIFETIME_MS, type UploadRecord, getCollection } from './records';
import { BINARY_CONTENT_TYPE, mapFileOperations } from './stored-files';

/** Makes the allowance limit the number of uploads as well as their bytes. */
const MIN_CHARGED_BYTES = 64 * 1024;

function createUploadMissingError(uploadId: string): ApiError {
  return new ApiError('upload_missing', `Upload ${uploadId} is incomplete or has expired`, {
    uploadId,
  });
}

function listChunkIndexes({ byteCount }: UploadRecord): number[] {
  return [...Array(Math.ceil(byteCount / UPLOAD_CHUNK_BYTES)).keys()];
}

function listMissingChunkIndexes(upload: UploadRecord): number[] {
  return listChunkIndexes(upload).filter((index) => !upload.storedChunkIndexes.includes(index));
}

function getChunkPath({ directory }: UploadRecord, chunkIndex: number): string {
  return `${directory}/${chunkIndex}`;
}

/** Creates the upload and charges its bytes, or extends the lifetime of one that exists. */
export async function startUpload(
  context: ServerContext,
  accountId: string,
  { uploadId, byteCount }: ParsedRequest<'startUpload'>,
): Promise<CallResponse<'startUpload'>> {
  if (byteCount === 0) throw new ApiError('file_empty', 'byteCount is 0');
  assertByteCount(byteCount);
  const { firestore, clock } = context;
  const uploadRef = getCollection(firestore, accountId, 'uploads').doc(uploadId);
  const account = await requireAccount(firestore, accountId);

  return firestore.runTransaction(async (transaction) => {
    const existingUpload = (await transaction.get(uploadRef)).data();
    if (!existingUpload) {
      const allowance = await readAllowance(context, transaction, account, 'uploadBytes');
      chargeAllowance(transaction, allowance, Math.max(byteCount, MIN_CHARGED_BYTES));
    } else if (existingUpload.byteCount !== byteCount) {
      throw new ApiError(
        'invalid_request',
        `Upload ${uploadId} was started with byteCount ${existingUpload.byteCount}`,
      );
    }
    const upload: UploadRecord = {
      schemaVersion: SCHEMA_VERSION,
      accountId,
      byteCount,
      directory: `${getAccountDirectory(accountId)}/uploads/${randomUUID()}`,
      storedChunkIndexes: [],
      ...existingUpload,
      expiresAt: clock.now() + UPLOAD_LIFETIME_MS,
    };
    transaction.set(uploadRef, upload);
    return { missingChunkIndexes: listMissingChunkIndexes(upload) };
  });
}

/** Idempotent: a chunk that is already stored is left as it is. */
export async function storeChunk(
  { firestore, fileStore }: ServerContext,
  accountId: string,
  { uploadId, chunkIndex, bytes }: { uploadId: string; chunkIndex: number; bytes: Uint8Array },
): Promise<void> {
  const uploadRef = getCollection(firestore, accountId, 'uploads').doc(uploadId);
  const upload = (await uploadRef.get()).data();
  if (!upload) throw createUploadMissingError(uploadId);
  if (!listChunkIndexes(upload).includes(chunkIndex)) {
    throw new ApiError('invalid_request', `chunkIndex ${chunkIndex} is outside the upload`);
  }
  const expectedByteCount = Math.min(
    UPLOAD_CHUNK_BYTES,
    upload.byteCount - chunkIndex * UPLOAD_CHUNK_BYTES,
  );
  if (bytes.length !== expectedByteCount) {
    throw new ApiError(
      'invalid_request',
      `Chunk ${chunkIndex} must be ${expectedByteCount} bytes of ${BINARY_CONTENT_TYPE}, not ${bytes.length}`,
    );
  }
  if (upload.storedChunkIndexes.includes(chunkIndex)) return;

  await fileStore.writeFile(getChunkPath(upload, chunkIndex), bytes, BINARY_CONTENT_TYPE);
  try {
    await uploadRef.update({ storedChunkIndexes: FieldValue.arrayUnion(chunkIndex) });
  } catch (error) {
    if ((error as { code?: unknown }).code !== GrpcStatus.NOT_FOUND) throw error;
    // The sweep deleted the upload while the chunk was being written.
    await fileStore.deleteDirectory(upload.directory);
    throw createUploadMissingError(uploadId);
  }
}

/** Throws `upload_missing` unless every chunk is stored. */
export async function readUpload(
  { firestore, fileStore }: ServerContext,
  accountId: string,
  uploadId: string,
): Promise<SourceFile> {
  const uploadRef = getCollection(firestore, accountId, 'uploads').doc(uploadId);
  const upload = (await uploadRef.get()).data();
  if (!upload || listMissingChunkIndexes(upload).length > 0)
    throw createUploadMissingError(uploadId);

  const chunks = await mapFileOperations(listChunkIndexes(upload), (chunkIndex) =>
    fileStore.readFile(getChunkPath(upload, chunkIndex)),
  );
  if (chunks.every((chunk) => chunk !== null)) return createSourceFile(upload.directory, chunks);

  // Correct the record, so that `startUpload` asks for the lost chunks again.
  const storedChunkIndexes = listChunkIndexes(upload).filter((index) => chunks[index] !== null);
  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(uploadRef)).exists)
      transaction.update(uploadRef, { storedChunkIndexes });
  });
  throw createUploadMissingError(uploadId);
}
