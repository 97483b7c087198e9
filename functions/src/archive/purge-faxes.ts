import { FieldValue } from 'firebase-admin/firestore';
import pLimit from 'p-limit';

import { purgeJob } from '../delivery/job-cleanup';
import { readDocumentRecord } from '../documents/documents';
import { purgeIncomingFax } from '../inbound/incoming-fax';
import { getOwnerId } from '../platform/account-scope';
import { runIsolated } from '../platform/run-isolated';
import type { ServerContext } from '../platform/server-context';
import { getEntryCollection, getEntryRef } from './entry-record';

const FAXES_PER_SWEEP = 200;
const MAX_CONCURRENT_PURGES = 4;

/** Removes all of a fax but its tombstone, if its `purgeAt` is at most `dueBy`. Resumable. */
async function purgeFax(
  context: ServerContext,
  accountId: string,
  faxId: string,
  dueBy: number,
): Promise<void> {
  const entryRef = getEntryRef(context.firestore, accountId, faxId);
  const direction = await context.firestore.runTransaction(async (transaction) => {
    const entry = (await transaction.get(entryRef)).data();
    if (entry?.purgeAt === undefined || entry.purgeAt > dueBy) return null;
    // From here on `restoreFax` refuses, whatever the clock of its instance says.
    transaction.update(entryRef, { purgeAt: 0 });
    return entry.direction;
  });
  if (direction === null) return;

  if (direction === 'sent') await purgeJob(context, accountId, faxId);
  else await purgeIncomingFax(context, accountId, faxId);
  // `updatedAt` is left alone, because devices have nothing to do for this change.
  await entryRef.update({
    numbers: [],
    searchTokens: [],
    note: '',
    thumbnailUrl: null,
    purgeAt: FieldValue.delete(),
  });
}

/** Purges the faxes that use a Document, if all are deleted, so that it can be deleted at once. */
export async function purgeDeletedFaxesOfDocument(
  context: ServerContext,
  accountId: string,
  documentId: string,
): Promise<void> {
  const { faxIds } = await readDocumentRecord(context, accountId, documentId);
  const entries = getEntryCollection(context.firestore, accountId);
  const { docs } = await entries.where('purgeAt', '>=', 0).select().get();
  const deletedFaxIds = new Set(docs.map((entry) => entry.id));
  if (!faxIds.every((faxId) => deletedFaxIds.has(faxId))) return;
  for (const faxId of faxIds) await purgeFax(context, accountId, faxId, Infinity);
}

export async function sweepDeletedFaxes(context: ServerContext): Promise<void> {
  const now = context.clock.now();
  const { docs } = await context.firestore
    .collectionGroup('entries')
    .where('purgeAt', '<=', now)
    .select()
    .limit(FAXES_PER_SWEEP)
    .get();
  await pLimit(MAX_CONCURRENT_PURGES).map(docs, ({ ref }) =>
    runIsolated(context.logger, 'Purging a fax failed', { path: ref.path }, () =>
      purgeFax(context, getOwnerId(ref), ref.id, now),
    ),
  );
}
