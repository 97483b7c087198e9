import { releaseDocument } from '../documents/documents';
import type { ServerContext } from '../platform/server-context';
import { getDeliveryRef, getOutgoingFaxRef, queryJobAttempts } from './job-records';

/** Deletes a finished job's records, except its entry, and releases its document. Idempotent. */
export function purgeJob(context: ServerContext, accountId: string, faxId: string): Promise<void> {
  const { firestore } = context;
  const faxRef = getOutgoingFaxRef(firestore, { accountId, faxId });
  return firestore.runTransaction(async (transaction) => {
    const fax = (await transaction.get(faxRef)).data();
    if (!fax) return;
    const attempts = await transaction.get(queryJobAttempts(firestore, { accountId, faxId }));

    for (const { ref } of attempts.docs) transaction.delete(ref);
    for (const deliveryId of fax.deliveryIds) {
      transaction.delete(getDeliveryRef(firestore, { accountId, deliveryId }));
    }
    transaction.delete(faxRef);
    releaseDocument(context, transaction, accountId, fax.documentId, faxId);
  });
}
