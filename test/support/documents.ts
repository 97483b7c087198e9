import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getUploadChunkPath } from '@/domain/api/file-paths';
import { UPLOAD_CHUNK_BYTES } from '@/domain/limits';
import type { Page } from '@/domain/models/document';
import type { PageSource } from '@/domain/models/page-source';
import type { Rotation } from '@/domain/models/primitives';
import { prepareDocument } from '@/functions/src/documents/documents';
import type { ServerContext } from '@/functions/src/platform/server-context';

import type { ApiUser } from './api-user';
import { retryWhileBusy } from './page-retry';

const LINES_PER_TEXT_PAGE = 38;

/** `path` is relative to test/fixtures, such as `received/fine-g4.tif`. */
export function readFixture(path: string): Buffer {
  return readFileSync(join(__dirname, '../fixtures', path));
}

export function uploadChunk(
  user: ApiUser,
  uploadId: string,
  bytes: Uint8Array,
  chunkIndex: number,
) {
  const offset = chunkIndex * UPLOAD_CHUNK_BYTES;
  const chunk = bytes.subarray(offset, offset + UPLOAD_CHUNK_BYTES);
  return user.putFile(getUploadChunkPath(uploadId, chunkIndex), chunk);
}

/** Returns the upload's id. */
export async function uploadBytes(
  user: ApiUser,
  bytes: Uint8Array,
  uploadId: string = randomUUID(),
) {
  const { missingChunkIndexes } = await user.call('startUpload', {
    uploadId,
    byteCount: bytes.length,
  });
  for (const chunkIndex of missingChunkIndexes)
    await uploadChunk(user, uploadId, bytes, chunkIndex);
  return uploadId;
}

/** Calls `renderPages` until it has every page of `source`. */
export async function renderSource(user: ApiUser, source: PageSource, rotation: Rotation = 0) {
  const pages: Page[] = [];
  let pageCount = 1;
  while (pages.length < pageCount) {
    const batch = await retryWhileBusy(() =>
      user.call('renderPages', {
        source,
        rotation,
        firstPageIndex: pages.length,
      }),
    );
    pageCount = batch.sourcePageCount;
    pages.push(...batch.pages);
  }
  return pages;
}

/** Uploads a PDF, JPEG or PNG and returns its pages. */
export async function renderBytes(user: ApiUser, bytes: Uint8Array) {
  return renderSource(user, { kind: 'file', uploadId: await uploadBytes(user, bytes) });
}

/** Returns the page ids of a fixture, such as `awkward/mixed-sizes.pdf`. */
export async function renderFixture(user: ApiUser, path: string) {
  return (await renderBytes(user, readFixture(path))).map((page) => page.id);
}

/** Returns the ids of `pageCount` text pages. The same arguments give the same ids. */
export async function renderTextPages(user: ApiUser, pageCount = 1, label = 'Page') {
  const pageTexts = Array.from({ length: pageCount }, (_, index) => `${label} ${index + 1}`);
  // Each label lies in the middle of its page, clear of both page breaks.
  const text =
    '\n'.repeat(LINES_PER_TEXT_PAGE / 2) + pageTexts.join('\n'.repeat(LINES_PER_TEXT_PAGE));
  return (await renderSource(user, { kind: 'text', text })).map((page) => page.id);
}

/** Creates or reuses the Document of `pageIds` for a fax that need not exist. */
export function attachDocument(
  context: ServerContext,
  user: ApiUser,
  pageIds: string[],
  faxId: string = randomUUID(),
) {
  return context.firestore.runTransaction(async (transaction) => {
    const prepared = await prepareDocument(context, transaction, user.accountId, pageIds);
    prepared.attachFax(faxId);
    return prepared;
  });
}
