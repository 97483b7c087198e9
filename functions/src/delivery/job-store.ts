import type { Firestore, Transaction } from 'firebase-admin/firestore';
import pLimit, { type LimitFunction } from 'p-limit';

import { type EntryRecord, createFaxNotFoundError, getEntryRef } from '../archive/entry-record';
import type { ServerContext } from '../platform/server-context';
import { runJobEffects } from './job-effects';
import {
  type DeliveryRecord,
  type Job,
  type JobKey,
  type OutgoingFaxRecord,
  findDelivery,
  getDeliveryRef,
  getOutgoingFaxRef,
  replaceDeliveries,
} from './job-records';
import { writeJobChange } from './job-writes';

export interface StoredJob {
  job: Job | null;
  /** Exists without a job for a received fax or a purged one. */
  entry: EntryRecord | null;
}

const mutexesByContext = new WeakMap<ServerContext, Map<string, LimitFunction>>();

/**
 * Conflicting transactions abort and back off for a second or more, so one instance runs an
 * account's transactions in sequence. Correctness across instances rests on Firestore alone.
 */
async function runWithAccountMutex<Result>(
  context: ServerContext,
  accountId: string,
  task: () => Promise<Result>,
): Promise<Result> {
  const mutexes = mutexesByContext.get(context) ?? new Map<string, LimitFunction>();
  const mutex = mutexes.get(accountId) ?? pLimit(1);
  mutexesByContext.set(context, mutexes.set(accountId, mutex));
  return mutex(() =>
    task().finally(() => {
      if (mutex.pendingCount === 0) mutexes.delete(accountId);
    }),
  );
}

export async function readJob(
  firestore: Firestore,
  transaction: Transaction,
  { accountId, faxId }: JobKey,
): Promise<StoredJob> {
  const [faxSnapshot, entrySnapshot] = await transaction.getAll<unknown, object>(
    getOutgoingFaxRef(firestore, { accountId, faxId }),
    getEntryRef(firestore, accountId, faxId),
  );
  const fax = faxSnapshot.data() as OutgoingFaxRecord | undefined;
  const entry = (entrySnapshot.data() as EntryRecord | undefined) ?? null;
  if (!fax || !entry) return { job: null, entry };

  const snapshots = await transaction.getAll(
    ...fax.deliveryIds.map((deliveryId) => getDeliveryRef(firestore, { accountId, deliveryId })),
  );
  // Records are missing only while a deleted account is being purged.
  const deliveries = snapshots.flatMap((snapshot) => snapshot.data() ?? []);
  return { job: { fax, deliveries }, entry };
}

/** Throws `not_found` unless the job exists and is not deleted. */
export function requireJob(
  { job, entry }: StoredJob,
  faxId: string,
): { job: Job; entry: EntryRecord } {
  if (!job || !entry || entry.deleted) throw createFaxNotFoundError(faxId);
  return { job, entry };
}

/**
 * Stores the job that `computeJob` returns, in one transaction with its attempts, lines and archive
 * entry, then enqueues the wake-ups that follow. A null result writes nothing.
 */
export async function changeJob<Result extends Job | null>(
  context: ServerContext,
  key: JobKey,
  computeJob: (stored: StoredJob, transaction: Transaction) => Result | Promise<Result>,
): Promise<Result> {
  const { before, after } = await runWithAccountMutex(context, key.accountId, () =>
    context.firestore.runTransaction(async (transaction) => {
      const stored = await readJob(context.firestore, transaction, key);
      const job = await computeJob(stored, transaction);
      if (job) writeJobChange(context, transaction, { before: stored.job, after: job });
      return { before: stored.job, after: job };
    }),
  );
  if (after) await runJobEffects(context, { before, after });
  return after;
}

/** Changes the current version of one delivery. Returns null when it no longer exists. */
export function changeDelivery(
  context: ServerContext,
  { id, accountId, faxId }: DeliveryRecord,
  computeDelivery: (
    delivery: DeliveryRecord,
    fax: OutgoingFaxRecord,
    transaction: Transaction,
  ) => DeliveryRecord | Promise<DeliveryRecord>,
): Promise<Job | null> {
  return changeJob(context, { accountId, faxId }, async ({ job }, transaction) => {
    const delivery = findDelivery(job, id);
    if (!job || !delivery) return null;
    return replaceDeliveries(job, [await computeDelivery(delivery, job.fax, transaction)]);
  });
}
