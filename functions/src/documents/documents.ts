import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { ApiError } from '@/domain/api/errors';
import { getDocumentPdfPath } from '@/domain/api/file-paths';
import { type FaxDocument, faxDocumentSchema, pageSchema } from '@/domain/models/document';

import { SCHEMA_VERSION, getAccountDirectory } from '../platform/account-scope';
import type { ServerContext } from '../platform/server-context';
import { getFaxTiffByteCount } from '../rendering/formats/tiff-writer';
import { assertByteCount, assertPageCount } from '../rendering/render-limits';
import { createPageMissingError } from './pages';
import {
  type DocumentRecord,
  type PageRecord,
  UNUSED_PAGE_LIFETIME_MS,
  deriveId,
  getCollection,
} from './records';

/** A Document that a transaction has read, or is ready to create. */
export interface PreparedDocument {
  document: FaxDocument;
  /** The length of the file that `buildDocumentTiff` returns. */
  tiffByteCount: number;
  /** Writes the Document, if it is new, and the fax's reference to it. */
  attachFax(faxId: string): void;
}

export function createDocumentNotFoundError(documentId: string): ApiError {
  return new ApiError('not_found', `Document ${documentId} does not exist`);
}

/** An upload counts once, however many of its pages are used. */
function sumUploadBytes(pages: PageRecord[]): number {
  const uploads = pages.flatMap(({ origin }) => origin.upload ?? []);
  const byteCounts = new Map(uploads.map(({ id, byteCount }) => [id, byteCount]));
  return [...byteCounts.values()].reduce((sum, byteCount) => sum + byteCount, 0);
}

function createDocumentRecord(id: string, pages: PageRecord[], createdAt: number): DocumentRecord {
  const { accountId } = pages[0];
  return {
    schemaVersion: SCHEMA_VERSION,
    id,
    accountId,
    pageCount: pages.length,
    pdfUrl: getDocumentPdfPath(id),
    createdAt,
    // A cover is text, so the first page of any other kind says more.
    source: pages.find(({ origin }) => origin.source !== 'text')?.origin.source ?? 'text',
    pages: pages.map((page, index) => ({
      ...pageSchema.parse(page),
      documentId: id,
      index,
      directory: page.directory,
      byteCount: page.byteCount,
      hasMarginInk: page.hasMarginInk,
    })),
    pageIds: pages.map((page) => page.id),
    signatureIds: [...new Set(pages.flatMap(({ origin }) => origin.signatureIds))],
    faxIds: [],
    directory: `${getAccountDirectory(accountId)}/documents/${id}`,
    expiresAt: null,
  };
}

/** Like `prepareDocument`, without the limit on pages. */
export async function prepareReceivedDocument(
  { firestore, clock }: ServerContext,
  transaction: Transaction,
  accountId: string,
  pageIds: string[],
): Promise<PreparedDocument> {
  if (pageIds.length === 0) throw new ApiError('invalid_request', 'pageIds is empty');
  const documentRef = getCollection(firestore, accountId, 'documents').doc(deriveId(...pageIds));
  const pageCollection = getCollection(firestore, accountId, 'pages');

  // Reading the pages in the transaction keeps the sweep from deleting one before the commit.
  async function readPages(): Promise<PageRecord[]> {
    const snapshots = await transaction.getAll(...pageIds.map((id) => pageCollection.doc(id)));
    const pages = snapshots.map((snapshot) => {
      const page = snapshot.data();
      if (!page) throw createPageMissingError(snapshot.id);
      return page;
    });
    assertByteCount(sumUploadBytes(pages));
    return pages;
  }

  const existingRecord = (await transaction.get(documentRef)).data();
  const record =
    existingRecord ?? createDocumentRecord(documentRef.id, await readPages(), clock.now());
  return {
    document: faxDocumentSchema.parse(record),
    tiffByteCount: getFaxTiffByteCount(record.pages.map((page) => page.byteCount)),
    attachFax(faxId) {
      if (existingRecord) {
        transaction.update(documentRef, { faxIds: FieldValue.arrayUnion(faxId), expiresAt: null });
      } else {
        transaction.set(documentRef, { ...record, faxIds: [faxId] });
      }
    },
  };
}

/**
 * Finds or builds the Document of `pageIds`. It only reads: call `attachFax` among the
 * transaction's writes. Throws `page_missing`, `too_many_pages` or `too_many_bytes`.
 */
export async function prepareDocument(
  context: ServerContext,
  transaction: Transaction,
  accountId: string,
  pageIds: string[],
): Promise<PreparedDocument> {
  assertPageCount(pageIds.length);
  return prepareReceivedDocument(context, transaction, accountId, pageIds);
}

/**
 * Removes the reference that `attachFax` wrote. It only writes, and must precede an `attachFax` in
 * the same transaction. The sweep later deletes a Document that no fax uses.
 */
export function releaseDocument(
  { firestore, clock }: ServerContext,
  transaction: Transaction,
  accountId: string,
  documentId: string,
  faxId: string,
): void {
  transaction.update(getCollection(firestore, accountId, 'documents').doc(documentId), {
    faxIds: FieldValue.arrayRemove(faxId),
    expiresAt: clock.now() + UNUSED_PAGE_LIFETIME_MS,
  });
}

export async function readDocumentRecord(
  { firestore }: ServerContext,
  accountId: string,
  documentId: string,
): Promise<DocumentRecord> {
  const snapshot = await getCollection(firestore, accountId, 'documents').doc(documentId).get();
  const record = snapshot.data();
  if (!record) throw createDocumentNotFoundError(documentId);
  return record;
}

/** Returns a Document with its pages, in one read. */
export async function readDocument(
  context: ServerContext,
  accountId: string,
  documentId: string,
): Promise<FaxDocument> {
  return faxDocumentSchema.parse(await readDocumentRecord(context, accountId, documentId));
}
