import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import pLimit from 'p-limit';

import { runIsolated } from '../platform/run-isolated';
import type { ServerContext } from '../platform/server-context';
import { removeDocument } from './deletion';
import {
  type DocumentRecord,
  type ExpiringRecord,
  type PageRecord,
  type UploadRecord,
  getCollection,
} from './records';
import { deleteDiscardedFiles, discardDirectory } from './stored-files';

/** The most records of one collection that a sweep examines. The next sweep takes the rest. */
const BATCH_SIZE = 500;
const MAX_CONCURRENT_TRANSACTIONS = 16;

type ExpiryHandler<StoredRecord> = (
  context: ServerContext,
  transaction: Transaction,
  due: { ref: DocumentReference; record: StoredRecord },
) => Promise<void> | void;

const expireUpload: ExpiryHandler<UploadRecord> = ({ firestore }, transaction, { ref, record }) => {
  transaction.delete(ref);
  discardDirectory(firestore, transaction, record.directory);
};

const expireDocument: ExpiryHandler<DocumentRecord> = (context, transaction, { ref, record }) => {
  if (record.faxIds.length > 0) transaction.update(ref, { expiresAt: null });
  else removeDocument(context, transaction, record);
};

/** `submitFax` writes to no page, which keeps it fast, so a page's use is looked up here. */
const expirePage: ExpiryHandler<PageRecord> = async (
  { firestore },
  transaction,
  { ref, record },
) => {
  const { id, accountId, directory } = record;
  const documents = await transaction.get(
    getCollection(firestore, accountId, 'documents')
      .where('pageIds', 'array-contains', id)
      .select()
      .limit(1),
  );
  if (!documents.empty) {
    transaction.update(ref, { expiresAt: null });
    return;
  }
  const annotations = await transaction.get(
    getCollection(firestore, accountId, 'annotations').where('pageId', '==', id),
  );
  for (const annotation of annotations.docs) transaction.delete(annotation.ref);
  transaction.delete(ref);
  discardDirectory(firestore, transaction, directory);
};

async function expireDueRecords<StoredRecord extends ExpiringRecord>(
  context: ServerContext,
  collectionName: 'uploads' | 'documents' | 'pages',
  handleExpiry: ExpiryHandler<StoredRecord>,
): Promise<void> {
  const { firestore, clock, logger } = context;
  const now = clock.now();
  const { docs } = await firestore
    .collectionGroup(collectionName)
    .where('expiresAt', '<=', now)
    .select()
    .limit(BATCH_SIZE)
    .get();
  await pLimit(MAX_CONCURRENT_TRANSACTIONS).map(docs, ({ ref }) =>
    runIsolated(logger, 'Expiring a record failed', { path: ref.path }, () =>
      firestore.runTransaction(async (transaction) => {
        // A request may have extended the lifetime since the query.
        const record = (await transaction.get(ref)).data() as StoredRecord | undefined;
        if (!record || record.expiresAt === null || record.expiresAt > now) return;
        await handleExpiry(context, transaction, { ref, record });
      }),
    ),
  );
}

/** Deletes expired uploads, and the Documents and pages that no fax uses. */
export async function sweepDocuments(context: ServerContext): Promise<void> {
  await expireDueRecords(context, 'uploads', expireUpload);
  await expireDueRecords(context, 'documents', expireDocument);
  await expireDueRecords(context, 'pages', expirePage);
  await deleteDiscardedFiles(context, 3 * BATCH_SIZE);
}
