import { randomUUID } from 'node:crypto';

import { ApiError } from '@/domain/api/errors';
import { getPageImagePath, getPageThumbnailPath } from '@/domain/api/file-paths';
import { FAX_PAGE_HEIGHT, FAX_PAGE_WIDTH } from '@/domain/fax-page';
import { type Annotation, type Page, pageSchema } from '@/domain/models/document';

import { SCHEMA_VERSION, getAccountDirectory } from '../platform/account-scope';
import type { FileStore } from '../platform/file-store';
import type { ServerContext } from '../platform/server-context';
import type { EncodedPage } from '../rendering/encoded-page';
import {
  type PageFile,
  type PageOrigin,
  type PageRecord,
  UNUSED_PAGE_LIFETIME_MS,
  deriveId,
  getCollection,
} from './records';
import { BINARY_CONTENT_TYPE, discardDirectory, mapFileOperations } from './stored-files';

/** V.17 at 14,400 bit/s, less the framing of error correction mode. */
const LINE_BYTES_PER_SECOND = 1680;
/** The T.30 exchange between two pages. */
const PAGE_HANDSHAKE_SECONDS = 3;

export interface NewPages {
  /** Identifies the input, so that equal pixels from two sources get distinct ids. */
  sourceKey: string;
  origin: PageOrigin;
  pages: EncodedPage[];
  /** The index in its source of the first of `pages`. */
  firstPageIndex?: number;
  /** Stored with each of `pages`. */
  annotations?: Annotation[];
}

export function createPageMissingError(pageId: string): ApiError {
  return new ApiError('page_missing', `Page ${pageId} does not exist or has expired`, { pageId });
}

function getPageDataPath({ directory }: PageFile): string {
  return `${directory}/page.g4`;
}

export async function findPage(
  { firestore }: ServerContext,
  accountId: string,
  pageId: string,
): Promise<PageRecord | null> {
  return (await getCollection(firestore, accountId, 'pages').doc(pageId).get()).data() ?? null;
}

export async function requirePage(
  context: ServerContext,
  accountId: string,
  pageId: string,
): Promise<PageRecord> {
  const page = await findPage(context, accountId, pageId);
  if (!page) throw createPageMissingError(pageId);
  return page;
}

/** Returns the page's Group 4 data. */
export async function readPageData(
  fileStore: FileStore,
  page: PageFile & { id: string },
): Promise<Buffer> {
  const data = await fileStore.readFile(getPageDataPath(page));
  if (!data) throw createPageMissingError(page.id);
  return data;
}

function createPageRecord(
  id: string,
  { data, isBlank, hasMarginInk }: EncodedPage,
  fields: Pick<PageRecord, 'accountId' | 'origin' | 'createdAt'>,
): PageRecord {
  return {
    ...fields,
    schemaVersion: SCHEMA_VERSION,
    id,
    imageUrl: getPageImagePath(id),
    thumbnailUrl: getPageThumbnailPath(id),
    width: FAX_PAGE_WIDTH,
    height: FAX_PAGE_HEIGHT,
    isBlank,
    hasMarginInk,
    lineSeconds: Math.ceil(PAGE_HANDSHAKE_SECONDS + data.length / LINE_BYTES_PER_SECOND),
    byteCount: data.length,
    // Random, so that deleting an expired page can never remove the file of a later render of it.
    directory: `${getAccountDirectory(fields.accountId)}/pages/${randomUUID()}`,
    expiresAt: fields.createdAt + UNUSED_PAGE_LIFETIME_MS,
  };
}

/** Stores rendered pages. A page that already exists only has its lifetime extended. */
export async function savePages(
  { firestore, fileStore, clock }: ServerContext,
  accountId: string,
  { sourceKey, origin, pages, firstPageIndex = 0, annotations = [] }: NewPages,
): Promise<Page[]> {
  if (pages.length === 0) return [];
  const records = await mapFileOperations([...pages.entries()], async ([offset, page]) => {
    const id = deriveId(accountId, sourceKey, String(firstPageIndex + offset), page.data);
    const record = createPageRecord(id, page, { accountId, origin, createdAt: clock.now() });
    await fileStore.writeFile(getPageDataPath(record), page.data, BINARY_CONTENT_TYPE);
    return record;
  });

  const pageRefs = records.map(({ id }) => getCollection(firestore, accountId, 'pages').doc(id));
  const annotationCollection = getCollection(firestore, accountId, 'annotations');
  await firestore.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(...pageRefs);
    for (const [index, record] of records.entries()) {
      if (snapshots[index].exists) {
        transaction.update(pageRefs[index], { expiresAt: record.expiresAt });
        discardDirectory(firestore, transaction, record.directory);
        continue;
      }
      transaction.set(pageRefs[index], record);
      for (const annotation of annotations) {
        transaction.set(annotationCollection.doc(`${record.id}_${annotation.id}`), {
          ...annotation,
          schemaVersion: SCHEMA_VERSION,
          accountId,
          pageId: record.id,
        });
      }
    }
  });
  return records.map((record) => pageSchema.parse(record));
}
