import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { ApiError } from '@/domain/api/errors';

import { getEntryCollection } from '../archive/entry-record';
import type { ServerContext } from '../platform/server-context';
import { createDocumentNotFoundError } from './documents';
import { type DocumentRecord, getCollection } from './records';
import { createSignatureNotFoundError } from './signatures';
import { discardDirectory } from './stored-files';

/** Deletes an unused Document. The next sweep deletes those of its pages that no other has. */
export function removeDocument(
  { firestore, clock }: ServerContext,
  transaction: Transaction,
  { id, accountId, directory, pageIds }: DocumentRecord,
): void {
  transaction.delete(getCollection(firestore, accountId, 'documents').doc(id));
  discardDirectory(firestore, transaction, directory);
  const pageCollection = getCollection(firestore, accountId, 'pages');
  for (const pageId of new Set(pageIds)) {
    transaction.update(pageCollection.doc(pageId), { expiresAt: clock.now() });
  }
}

/** Throws `item_in_use` while a sent or received fax uses the Document. */
export function deleteDocument(
  context: ServerContext,
  accountId: string,
  documentId: string,
): Promise<void> {
  const documentRef = getCollection(context.firestore, accountId, 'documents').doc(documentId);
  return context.firestore.runTransaction(async (transaction) => {
    const record = (await transaction.get(documentRef)).data();
    if (!record) throw createDocumentNotFoundError(documentId);
    if (record.faxIds.length > 0) {
      throw new ApiError('item_in_use', `Fax ${record.faxIds[0]} uses Document ${documentId}`);
    }
    removeDocument(context, transaction, record);
  });
}

/** Reads in proportion to the unfinished jobs, not to the archive. */
async function listUnfinishedJobDocuments(
  firestore: Firestore,
  accountId: string,
): Promise<DocumentRecord[]> {
  const documents = getCollection(firestore, accountId, 'documents');
  const jobs = await getEntryCollection(firestore, accountId).where('finishedAt', '==', null).get();
  const results = await Promise.all(
    jobs.docs.map((job) => documents.where('faxIds', 'array-contains', job.id).get()),
  );
  return results.flatMap(({ docs }) => docs.map((snapshot) => snapshot.data()));
}

/**
 * Throws `item_in_use` while an unfinished job carries the Signature. Pages hold its pixels, so a
 * job that is submitted concurrently is unaffected.
 */
export async function deleteSignature(
  { firestore }: ServerContext,
  accountId: string,
  signatureId: string,
): Promise<void> {
  const signatureRef = getCollection(firestore, accountId, 'signatures').doc(signatureId);
  if (!(await signatureRef.get()).exists) throw createSignatureNotFoundError(signatureId);
  const documents = await listUnfinishedJobDocuments(firestore, accountId);
  if (documents.some(({ signatureIds }) => signatureIds.includes(signatureId))) {
    throw new ApiError('item_in_use', `An unfinished job carries Signature ${signatureId}`);
  }
  await signatureRef.delete();
}
