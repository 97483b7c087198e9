import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import pLimit, { type LimitFunction } from 'p-limit';

import type { DeliveryEvent } from '@/domain/delivery/delivery-state';

import { type EntryRecord, createFaxNotFoundError, getEntryRef } from '../archive/entry-record';
import type { ServerContext } from '../platform/server-context';
import { runJobEffects } from './job-effects';
import {
  type DeliveryRecord,
  type Job,
  type JobKey,
  type OutgoingFaxRecord,
  getDeliveryKey,
  getDeliveryRef,
  getOutgoingFaxRef,
  replaceDeliveries,
  transitionDelivery,
} from './job-records';
import { isVisibleChange, writeJobChange } from './job-writes';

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

/** Reads two records of different types in one round trip. */
async function readRecordPair<First, Second>(
  transaction: Transaction,
  firstRef: DocumentReference<First>,
  secondRef: DocumentReference<Second>,
): Promise<[First | undefined, Second | undefined]> {
  const [first, second] = await transaction.getAll<unknown, object>(firstRef, secondRef);
  return [first.data() as First | undefined, second.data() as Second | undefined];
}

async function readDeliveries(
  firestore: Firestore,
  transaction: Transaction,
  { accountId, deliveryIds }: OutgoingFaxRecord,
): Promise<DeliveryRecord[]> {
  const snapshots = await transaction.getAll(
    ...deliveryIds.map((deliveryId) => getDeliveryRef(firestore, { accountId, deliveryId })),
  );
  // Records are missing only while a deleted account is being purged.
  return snapshots.flatMap((snapshot) => snapshot.data() ?? []);
}

export async function readJob(
  firestore: Firestore,
  transaction: Transaction,
  key: JobKey,
): Promise<StoredJob> {
  const [fax, entry = null] = await readRecordPair(
    transaction,
    getOutgoingFaxRef(firestore, key),
    getEntryRef(firestore, key.accountId, key.faxId),
  );
  if (!fax || !entry) return { job: null, entry };
  return { job: { fax, deliveries: await readDeliveries(firestore, transaction, fax) }, entry };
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
 * Stores a change in one transaction with its attempts, lines and archive entry, then enqueues the
 * wake-ups that follow. A null `after` writes nothing.
 */
async function commitJobChange<Result extends Job | null>(
  context: ServerContext,
  accountId: string,
  computeChange: (transaction: Transaction) => Promise<{ before: Job | null; after: Result }>,
): Promise<Result> {
  const { before, after } = await runWithAccountMutex(context, accountId, () =>
    context.firestore.runTransaction(async (transaction) => {
      const change = await computeChange(transaction);
      if (change.after) writeJobChange(context, transaction, { ...change, after: change.after });
      return change;
    }),
  );
  if (after) await runJobEffects(context, { before, after });
  return after;
}

/** Reads a job, and stores the version that `computeJob` returns. */
export function changeJob<Result extends Job | null>(
  context: ServerContext,
  key: JobKey,
  computeJob: (stored: StoredJob, transaction: Transaction) => Result | Promise<Result>,
): Promise<Result> {
  return commitJobChange(context, key.accountId, async (transaction) => {
    const stored = await readJob(context.firestore, transaction, key);
    return { before: stored.job, after: await computeJob(stored, transaction) };
  });
}

/** Applies `event` to the current version of a delivery. Returns its fax, if that still exists. */
export async function commitDeliveryEvent(
  context: ServerContext,
  delivery: DeliveryRecord,
  event: DeliveryEvent,
): Promise<OutgoingFaxRecord | undefined> {
  const { firestore, clock } = context;
  const job = await commitJobChange(context, delivery.accountId, async (transaction) => {
    const [fax, stored] = await readRecordPair(
      transaction,
      getOutgoingFaxRef(firestore, delivery),
      getDeliveryRef(firestore, getDeliveryKey(delivery)),
    );
    if (!fax || !stored) return { before: null, after: null };

    const changed = transitionDelivery(stored, event, fax, clock.now());
    // Only the entry's summary needs the other deliveries, and most polls leave the entry alone.
    const needsSiblings =
      fax.deliveryIds.length > 1 && isVisibleChange({ before: stored, after: changed });
    const deliveries = needsSiblings ? await readDeliveries(firestore, transaction, fax) : [stored];
    return {
      before: { fax, deliveries },
      after: replaceDeliveries({ fax, deliveries }, [changed]),
    };
  });
  return job?.fax;
}
