import { type SentFax, sentFaxSchema } from '@/domain/models/fax';

import { convertToEntry } from '../archive/entry-record';
import { readDocument } from '../documents/documents';
import type { ServerContext } from '../platform/server-context';
import { readJob, requireJob } from './job-reads';
import { queryJobAttempts } from './job-records';

/** Returns one consistent snapshot of a job. Throws `not_found` for a missing or deleted one. */
export async function readSentFax(
  context: ServerContext,
  accountId: string,
  faxId: string,
): Promise<SentFax> {
  const { firestore } = context;
  const [stored, attemptSnapshots] = await firestore.runTransaction(
    (transaction) =>
      Promise.all([
        readJob(firestore, transaction, { accountId, faxId }),
        transaction.get(queryJobAttempts(firestore, { accountId, faxId })),
      ]),
    { readOnly: true },
  );
  const { job, entry } = requireJob(stored, faxId);
  const attempts = attemptSnapshots.docs.map((snapshot) => snapshot.data());

  // Parsing drops the fields that only the server uses.
  return sentFaxSchema.parse({
    ...job.fax,
    direction: 'sent',
    entry: convertToEntry(entry),
    document: await readDocument(context, accountId, job.fax.documentId),
    options: job.fax,
    deliveries: job.deliveries,
    attempts: attempts.sort((first, second) => first.startedAt - second.startedAt),
  });
}
