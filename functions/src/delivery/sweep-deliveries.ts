import pLimit from 'p-limit';

import { isCallInProgress } from '@/domain/delivery/call-status';
import { MINUTE_MS, SECOND_MS } from '@/domain/limits';

import { runIsolated } from '../platform/run-isolated';
import type { ServerContext } from '../platform/server-context';
import { enqueueWakeUp, releaseEndedCall } from './job-effects';
import {
  type DeliveryRecord,
  getDeliveryKey,
  getDeliveryLogFields,
  getDeliveryRef,
  queryAllDeliveries,
} from './job-records';
import { type LineRecord, getEndedCallCollection, getLineCollection, releaseLine } from './lines';
import { handleWakeUp } from './wake-up';

const MAX_RECORDS_PER_SWEEP = 2000;
const SWEEP_CONCURRENCY = 25;
/** Slightly longer than the interval between sweeps. */
const LOOKAHEAD_MS = 70 * SECOND_MS;
/** Keeps a backup wake-up from contending with the original. */
const BACKUP_DELAY_MS = SECOND_MS;

async function sweepDelivery(context: ServerContext, delivery: DeliveryRecord): Promise<void> {
  const { wakeAt, nextAttemptAt } = delivery;
  if (wakeAt === null) return;
  // Handled here instead of through the queue, so that faxes go out while the queue is down.
  if (wakeAt <= context.clock.now()) await handleWakeUp(context, getDeliveryKey(delivery));
  else if (wakeAt === nextAttemptAt)
    await enqueueWakeUp(context, delivery, wakeAt + BACKUP_DELAY_MS);
}

/** Handles each overdue delivery, and enqueues a backup wake-up for each attempt due soon. */
export async function sweepDeliveries(context: ServerContext): Promise<void> {
  const { docs } = await queryAllDeliveries(context.firestore)
    .where('wakeAt', '<=', context.clock.now() + LOOKAHEAD_MS)
    .orderBy('wakeAt')
    .limit(MAX_RECORDS_PER_SWEEP)
    .get();
  const deliveries = docs.map((snapshot) => snapshot.data());
  await pLimit(SWEEP_CONCURRENCY).map(deliveries, (delivery) =>
    runIsolated(context.logger, 'Delivery sweep failed', getDeliveryLogFields(delivery), () =>
      sweepDelivery(context, delivery),
    ),
  );
}

async function releaseLineIfOrphaned(
  { firestore, carrier }: ServerContext,
  line: LineRecord,
): Promise<void> {
  if ((await getDeliveryRef(firestore, line).get()).exists) return;
  if (isCallInProgress(await carrier.getStatus(line.attemptId))) return;
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getLineCollection(firestore).doc(line.id));
    if (snapshot.data()?.attemptId === line.attemptId) releaseLine(firestore, transaction, line);
  });
}

/** Releases the lines of accounts that were deleted during a call. */
export async function sweepOrphanedLines(context: ServerContext): Promise<void> {
  const { docs } = await getLineCollection(context.firestore)
    .where('startedAt', '<=', context.clock.now() - MINUTE_MS)
    .get();
  await pLimit(SWEEP_CONCURRENCY).map(docs, (snapshot) =>
    runIsolated(context.logger, 'Line sweep failed', { lineId: snapshot.id }, () =>
      releaseLineIfOrphaned(context, snapshot.data()),
    ),
  );
}

/** Asks the carrier again to delete the files of calls that have ended. */
export async function sweepEndedCalls(context: ServerContext): Promise<void> {
  const { docs } = await getEndedCallCollection(context.firestore)
    .limit(MAX_RECORDS_PER_SWEEP)
    .get();
  await pLimit(SWEEP_CONCURRENCY).map(docs, ({ id }) => releaseEndedCall(context, id));
}
