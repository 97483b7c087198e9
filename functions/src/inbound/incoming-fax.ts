import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

import { getOriginalFilePath } from '@/domain/api/file-paths';
import type { FaxDocument } from '@/domain/models/document';
import type { ReceivedEntry, ReceivedStatus } from '@/domain/models/entry';
import type { ReceivedFax } from '@/domain/models/fax';

import { createEntry, createFaxNotFoundError, getEntryRef } from '../archive/entry-record';
import { readDocument, releaseDocument } from '../documents/documents';
import { discardDirectory } from '../documents/stored-files';
import {
  SCHEMA_VERSION,
  getAccountCollection,
  getAccountDirectory,
} from '../platform/account-scope';
import type { ServerContext } from '../platform/server-context';

export const TIFF_CONTENT_TYPE = 'image/tiff';

/** Stored at `incomingFaxes/<id>`. The fax's `read` and `deleted` flags are on its entry. */
interface IncomingFaxRecord {
  schemaVersion: number;
  id: string;
  accountId: string;
  /** Null for an unknown sender. */
  fromNumber: string | null;
  /** Null when the original could not be converted. */
  documentId: string | null;
  receivedAt: number;
}

export interface NewIncomingFax extends Omit<IncomingFaxRecord, 'schemaVersion' | 'documentId'> {
  document: FaxDocument | null;
  isComplete: boolean;
}

function getIncomingFaxRef(
  firestore: Firestore,
  accountId: string,
  faxId: string,
): DocumentReference<IncomingFaxRecord> {
  return getAccountCollection<IncomingFaxRecord>(firestore, accountId, 'incomingFaxes').doc(faxId);
}

function getOriginalDirectory(accountId: string, faxId: string): string {
  return `${getAccountDirectory(accountId)}/received/${faxId}`;
}

export function getStoredOriginalPath(accountId: string, faxId: string): string {
  return `${getOriginalDirectory(accountId, faxId)}/original.tif`;
}

function getReceivedStatus({ document, isComplete }: NewIncomingFax): ReceivedStatus {
  if (!document) return 'unreadable';
  return isComplete ? 'received' : 'incomplete';
}

/** Writes the fax and its unread entry. The caller stores the original and attaches the Document. */
export function createIncomingFax(
  firestore: Firestore,
  transaction: Transaction,
  fax: NewIncomingFax,
): void {
  const { id, accountId, fromNumber, receivedAt, document } = fax;
  transaction.create(getIncomingFaxRef(firestore, accountId, id), {
    schemaVersion: SCHEMA_VERSION,
    id,
    accountId,
    fromNumber,
    documentId: document?.id ?? null,
    receivedAt,
  });
  createEntry(transaction, getEntryRef(firestore, accountId, id), {
    direction: 'received',
    status: getReceivedStatus(fax),
    createdAt: receivedAt,
    numbers: fromNumber === null ? [] : [fromNumber],
    pageCount: document?.pageCount ?? 0,
    thumbnailUrl: document?.pages[0].thumbnailUrl ?? null,
    read: false,
  });
}

export async function readReceivedFax(
  context: ServerContext,
  accountId: string,
  entry: ReceivedEntry,
): Promise<ReceivedFax> {
  const fax = (await getIncomingFaxRef(context.firestore, accountId, entry.id).get()).data();
  if (!fax) throw createFaxNotFoundError(entry.id);
  return {
    direction: 'received',
    entry,
    document: fax.documentId ? await readDocument(context, accountId, fax.documentId) : null,
    originalUrl: getOriginalFilePath(entry.id),
  };
}

/** Deletes the record and the original. The Document stays while a forward uses it. Idempotent. */
export function purgeIncomingFax(
  context: ServerContext,
  accountId: string,
  faxId: string,
): Promise<void> {
  const { firestore } = context;
  const faxRef = getIncomingFaxRef(firestore, accountId, faxId);
  return firestore.runTransaction(async (transaction) => {
    const fax = (await transaction.get(faxRef)).data();
    if (!fax) return;
    transaction.delete(faxRef);
    discardDirectory(firestore, transaction, getOriginalDirectory(accountId, faxId));
    if (fax.documentId) releaseDocument(context, transaction, accountId, fax.documentId, faxId);
  });
}
