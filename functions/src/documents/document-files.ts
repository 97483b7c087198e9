// pdf-lib and sharp are imported on first use, because most requests need neither.
import { ApiError } from '@/domain/api/errors';
import { MAX_PAGE_COUNT } from '@/domain/limits';

import { requireAccount } from '../accounts/account-record';
import { chargeRenderedPages } from '../accounts/allowance';
import type { FileStore } from '../platform/file-store';
import type { ServerContext } from '../platform/server-context';
import { buildFaxTiff } from '../rendering/formats/tiff-writer';
import type { Report } from '../rendering/text/report-layout';
import { readDocumentRecord } from './documents';
import { findPage, readPageData } from './pages';
import { type DocumentRecord, getCollection } from './records';
import { mapFileOperations } from './stored-files';

export type { Report, ReportSection } from '../rendering/text/report-layout';

export const PDF_CONTENT_TYPE = 'application/pdf';

function readDocumentData(fileStore: FileStore, { pages }: DocumentRecord): Promise<Buffer[]> {
  return mapFileOperations(pages, (page) => readPageData(fileStore, page));
}

async function readPageDataById(
  context: ServerContext,
  accountId: string,
  pageId: string,
): Promise<Buffer> {
  const page = await findPage(context, accountId, pageId);
  if (!page) throw new ApiError('not_found', `Page ${pageId} does not exist`);
  return readPageData(context.fileStore, page);
}

/** Returns the multi-page Group 4 TIFF that the carrier transmits. */
export async function buildDocumentTiff(
  context: ServerContext,
  accountId: string,
  documentId: string,
): Promise<Buffer> {
  const record = await readDocumentRecord(context, accountId, documentId);
  return buildFaxTiff(await readDocumentData(context.fileStore, record));
}

/** Returns the A4 PDF, which is built and stored on the first request. */
export async function readDocumentPdf(
  context: ServerContext,
  accountId: string,
  documentId: string,
): Promise<Uint8Array> {
  const { firestore, fileStore } = context;
  const record = await readDocumentRecord(context, accountId, documentId);
  const path = `${record.directory}/document.pdf`;
  const storedPdf = await fileStore.readFile(path);
  if (storedPdf) return storedPdf;

  // Each edit of a job can make a new Document, and so a new file. The charge has a ceiling
  // because the account does not choose the length of a received fax.
  const account = await requireAccount(firestore, accountId);
  await chargeRenderedPages(context, account, Math.min(record.pageCount, MAX_PAGE_COUNT));

  const { buildFaxPdf } = await import('../rendering/formats/pdf-writer');
  const pageData = await readDocumentData(fileStore, record);
  const pdf = await buildFaxPdf(
    record.pages.map((page) => ({ ...page, data: pageData[page.index] })),
  );
  await fileStore.writeFile(path, pdf, PDF_CONTENT_TYPE);
  // A Document that was deleted in the meantime must leave no file behind.
  const { exists } = await getCollection(firestore, accountId, 'documents').doc(documentId).get();
  if (!exists) await fileStore.deleteDirectory(record.directory);
  return pdf;
}

export async function buildPageImage(
  context: ServerContext,
  accountId: string,
  pageId: string,
): Promise<Buffer> {
  const { createPageImage } = await import('../rendering/previews');
  return createPageImage(await readPageDataById(context, accountId, pageId));
}

export async function buildPageThumbnail(
  context: ServerContext,
  accountId: string,
  pageId: string,
): Promise<Buffer> {
  const { createPageThumbnail } = await import('../rendering/previews');
  return createPageThumbnail(await readPageDataById(context, accountId, pageId));
}

/** Lays out a transmission report, followed by a reduced copy of the fax's first page. */
export async function buildReportPdf(
  context: ServerContext,
  accountId: string,
  report: Report,
  firstPageId: string,
): Promise<Uint8Array> {
  const { buildFaxPdf } = await import('../rendering/formats/pdf-writer');
  const firstPageData = await readPageDataById(context, accountId, firstPageId);
  return buildFaxPdf(await context.renderer.runTask('renderReport', [report, firstPageData]));
}
