import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Firestore, Transaction } from 'firebase-admin/firestore';
import pLimit, { type LimitFunction } from 'p-limit';

import { ApiError } from '@/domain/api/errors';
import type { DeliveryEvent } from '@/domain/delivery/delivery-state';

import type { ServerContext } from '../platform/server-context';
import { isWriteConflict } from '../platform/write-conflict';
import { runJobEffects } from './job-effects';
import { type JobReadOptions, type StoredJob, readJob } from './job-reads';
import {
  type DeliveryRecord,
  type Job,
  type JobTarget,
  type OutgoingFaxRecord,
  findDelivery,
  getDeliveryTarget,
  replaceDeliveries,
  transitionDelivery,
} from './job-records';
import { type JobChange, isVisibleChange, listDeliveryChanges, writeJobChange } from './job-writes';

/** A null `after` writes nothing. */
type OptionalChange<Result extends Job | null> = Omit<JobChange, 'after'> & { after: Result };

/** Each conflict means that another writer committed, and a job has at most 20 deliveries. */
const MAX_CONFLICT_COUNT = 30;
const BACKOFF_STEP_MS = 20;

const mutexesByContext = new WeakMap<ServerContext, Map<string, LimitFunction>>();

/**
 * One instance commits an account's changes in sequence, which saves conflicts. Correctness across
 * instances rests on Firestore alone.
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

/** Repeats `commit` when another writer has changed the job, or taken its line or number. */
async function retryOnConflict<Result>(commit: () => Promise<Result>): Promise<Result> {
  for (let conflictCount = 1; conflictCount <= MAX_CONFLICT_COUNT; conflictCount++) {
    try {
      return await commit();
    } catch (error) {
      if (!isWriteConflict(error)) throw error;
      await sleep(randomInt(conflictCount * BACKOFF_STEP_MS));
    }
  }
  throw new ApiError('server_busy', `The job's commit conflicted ${MAX_CONFLICT_COUNT} times`);
}

/**
 * Takes no locks: the deliveries of one job change together, and transactions that all lock the job
 * and then write it deadlock. The writes carry preconditions instead.
 */
function readJobSnapshot(
  firestore: Firestore,
  target: JobTarget,
  options?: JobReadOptions,
): Promise<StoredJob> {
  return firestore.runTransaction(
    (transaction) => readJob(firestore, transaction, target, options),
    { readOnly: true },
  );
}

/** Commits a change with its attempts, lines and archive entry, then enqueues its wake-ups. */
async function commitJobChange<Result extends Job | null>(
  context: ServerContext,
  accountId: string,
  computeChange: (transaction: Transaction) => Promise<OptionalChange<Result>>,
): Promise<Result> {
  const commit = (): Promise<OptionalChange<Result>> =>
    context.firestore.runTransaction(async (transaction) => {
      const change = await computeChange(transaction);
      if (change.after) writeJobChange(context, transaction, { ...change, after: change.after });
      return change;
    });
  const { after, ...stored } = await runWithAccountMutex(context, accountId, () =>
    retryOnConflict(commit),
  );
  if (after) await runJobEffects(context, { ...stored, after });
  return after;
}

/** Reads a job, and stores the version that `computeJob` returns. `computeJob` may run again. */
export function changeJob<Result extends Job | null>(
  context: ServerContext,
  target: JobTarget,
  computeJob: (stored: StoredJob, transaction: Transaction) => Result | Promise<Result>,
): Promise<Result> {
  return commitJobChange(context, target.accountId, async (transaction) => {
    const stored = await readJobSnapshot(context.firestore, target);
    const after = await computeJob(stored, transaction);
    return { before: stored.job, after, updateTimes: stored.updateTimes };
  });
}

/** Applies `event` to the current version of a delivery. Returns its fax, if both still exist. */
export async function commitDeliveryEvent(
  context: ServerContext,
  delivery: DeliveryRecord,
  event: DeliveryEvent,
): Promise<OutgoingFaxRecord | undefined> {
  const target = getDeliveryTarget(delivery);
  async function computeChange(options?: JobReadOptions): Promise<OptionalChange<Job | null>> {
    const { job, updateTimes } = await readJobSnapshot(context.firestore, target, options);
    const stored = findDelivery(job, delivery.id);
    if (!job || !stored) return { before: job, after: null, updateTimes };
    const changed = transitionDelivery(stored, event, job.fax, context.clock.now());
    return { before: job, after: replaceDeliveries(job, [changed]), updateTimes };
  }

  const changedJob = await commitJobChange(context, delivery.accountId, async () => {
    // Only the entry's summary needs the other deliveries, and most polls leave the entry alone.
    const change = await computeChange({ omitsOtherDeliveries: true });
    const { after } = change;
    if (!after || after.fax.deliveryIds.length === 1) return change;
    const isEntryChanged = listDeliveryChanges({ ...change, after }).some(isVisibleChange);
    return isEntryChanged ? computeChange() : change;
  });
  return changedJob?.fax;
}
