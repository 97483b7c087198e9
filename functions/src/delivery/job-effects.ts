import { LINE_RESOURCE, getAccountLineResource } from '@/domain/delivery/delivery-state';

import { runIsolated } from '../platform/run-isolated';
import type { ServerContext } from '../platform/server-context';
import {
  type DeliveryRecord,
  getDeliveryKey,
  getDeliveryLogFields,
  queryAllDeliveries,
} from './job-records';
import {
  type DeliveryChange,
  type JobChange,
  getEndedAttempt,
  isVisibleChange,
  listDeliveryChanges,
} from './job-writes';
import { getEndedCallCollection } from './lines';

export function enqueueWakeUp(
  { wakeUpQueue, logger }: ServerContext,
  delivery: DeliveryRecord,
  dueAt: number,
): Promise<void> {
  return runIsolated(logger, 'Wake-up was not enqueued', getDeliveryLogFields(delivery), () =>
    wakeUpQueue.enqueueWakeUp(getDeliveryKey(delivery), dueAt),
  );
}

export function releaseEndedCall(
  { carrier, firestore, logger }: ServerContext,
  attemptId: string,
): Promise<void> {
  return runIsolated(logger, 'Carrier did not release the call', { attemptId }, async () => {
    await carrier.releaseCall(attemptId);
    await getEndedCallCollection(firestore).doc(attemptId).delete();
  });
}

function wakeFirstWaiter(context: ServerContext, resource: string): Promise<void> {
  return runIsolated(context.logger, 'Waiter was not woken', {}, async () => {
    const { docs } = await queryAllDeliveries(context.firestore)
      .where('waitingFor', '==', resource)
      .orderBy('queuedAt')
      .limit(1)
      .get();
    if (docs.length > 0) await enqueueWakeUp(context, docs[0].data(), context.clock.now());
  });
}

/**
 * Two calls that end together wake the same waiter, so a delivery that stops waiting for a
 * resource also wakes the next one.
 */
function listReleasedResources(change: DeliveryChange): string[] {
  const { before, after } = change;
  if (getEndedAttempt(change)) {
    return [LINE_RESOURCE, getAccountLineResource(after.accountId), after.toNumber];
  }
  return before?.waitingFor && before.waitingFor !== after.waitingFor ? [before.waitingFor] : [];
}

async function runDeliveryEffects(context: ServerContext, change: DeliveryChange): Promise<void> {
  const { status, attemptsMade, pagesSent, lastError, wakeAt } = change.after;
  if (isVisibleChange(change)) {
    const fields = {
      ...getDeliveryLogFields(change.after),
      status,
      attemptsMade,
      pagesSent,
      lastError,
    };
    context.logger.info('Delivery changed', fields);
  }
  const endedAttempt = getEndedAttempt(change);
  const hasNewWakeAt = wakeAt !== null && wakeAt !== change.before?.wakeAt;
  await Promise.all([
    hasNewWakeAt && enqueueWakeUp(context, change.after, wakeAt),
    endedAttempt && releaseEndedCall(context, endedAttempt.id),
  ]);
}

/** Runs what follows a committed change. Never rejects: the sweep makes up for each failure. */
export async function runJobEffects(context: ServerContext, change: JobChange): Promise<void> {
  const deliveryChanges = listDeliveryChanges(change);
  const releasedResources = new Set(deliveryChanges.flatMap(listReleasedResources));
  await Promise.all([
    ...deliveryChanges.map((deliveryChange) => runDeliveryEffects(context, deliveryChange)),
    ...[...releasedResources].map((resource) => wakeFirstWaiter(context, resource)),
  ]);
}
