import {
  getDocumentPdfPath,
  getOriginalFilePath,
  getPageImagePath,
  getPageThumbnailPath,
} from '@/domain/api/file-paths';
import { FAX_PAGE_HEIGHT, FAX_PAGE_WIDTH } from '@/domain/fax-page';
import { HOUR_MS } from '@/domain/limits';
import { INITIAL_SEND_DEFAULTS, sendOptionsSchema } from '@/domain/models/account';
import type { FaxDocument, Page } from '@/domain/models/document';
import type { Entry, ReceivedEntry, SentEntry } from '@/domain/models/entry';
import type { Fax } from '@/domain/models/fax';

export const FAX_TIME = Date.UTC(2026, 5, 15, 9);

function createEntryFields(id: string) {
  return {
    id,
    createdAt: FAX_TIME,
    updatedAtMicros: 1,
    numbers: ['+982188776655'],
    pageCount: 2,
    thumbnailUrl: getPageThumbnailPath(`${id}-0`),
    read: true,
    note: '',
    deleted: false,
  };
}

export function createReceivedEntry(
  id: string,
  overrides: Partial<ReceivedEntry> = {},
): ReceivedEntry {
  return { ...createEntryFields(id), direction: 'received', status: 'received', ...overrides };
}

export function createSentEntry(id: string, overrides: Partial<SentEntry> = {}): SentEntry {
  return {
    ...createEntryFields(id),
    direction: 'sent',
    status: 'delivered',
    deliveredCount: 1,
    pagesSent: 0,
    nextAttemptAt: null,
    lastError: null,
    finishedAt: FAX_TIME,
    ...overrides,
  };
}

/** Returns `fax-0`, the newest, and older ones an hour apart. */
export function createReceivedEntries(count: number): ReceivedEntry[] {
  return Array.from({ length: count }, (_, index) =>
    createReceivedEntry(`fax-${index}`, { createdAt: FAX_TIME - index * HOUR_MS }),
  );
}

export function createPage(id: string): Page {
  return {
    id,
    imageUrl: getPageImagePath(id),
    thumbnailUrl: getPageThumbnailPath(id),
    width: FAX_PAGE_WIDTH,
    height: FAX_PAGE_HEIGHT,
    isBlank: false,
    lineSeconds: 30,
  };
}

function createDocument({ id, pageCount, createdAt }: Entry): FaxDocument {
  const pages = Array.from({ length: pageCount }, (_, index) => createPage(`${id}-${index}`));
  return { id, pageCount, createdAt, pages, source: 'file', pdfUrl: getDocumentPdfPath(id) };
}

export function createFax(entry: Entry): Fax {
  if (entry.direction === 'received') {
    const document = entry.status === 'unreadable' ? null : createDocument(entry);
    return { direction: 'received', entry, document, originalUrl: getOriginalFilePath(entry.id) };
  }
  return {
    direction: 'sent',
    entry,
    document: createDocument(entry),
    options: sendOptionsSchema.parse(INITIAL_SEND_DEFAULTS),
    coverText: null,
    scheduledAt: null,
    replyToId: null,
    version: 1,
    deliveries: [],
    attempts: [],
  };
}
