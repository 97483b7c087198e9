import { randomBytes } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import { type DeliveryEvent, getActiveAttempt } from '@/domain/delivery/delivery-state';

import { findAccount } from '../accounts/account-record';
import { chargeAllowance, hasAllowance, readAllowance } from '../accounts/allowance';
import type { ServerContext } from '../platform/server-context';
import { dialAttempt, requestCallStatus } from './carrier-requests';
import {
  type DeliveryRecord,
  type Job,
  type OutgoingFaxRecord,
  findDelivery,
  getDeliveryKey,
  getDeliveryTarget,
  replaceDeliveries,
  transitionDelivery,
} from './job-records';
import { changeJob } from './job-store';
import { acquireLine, selectLine } from './lines';
import { getRefusalReason } from './send-permission';

interface ClaimRequest {
  attemptId: string;
  isCarrierReachable: boolean;
}

/** Returns the delivery in a call, or else refused, blocked or not due. */
async function claimDelivery(
  context: ServerContext,
  transaction: Transaction,
  { stored, fax }: { stored: DeliveryRecord; fax: OutgoingFaxRecord },
  { attemptId, isCarrierReachable }: ClaimRequest,
): Promise<DeliveryRecord> {
  const { firestore, carrier, settings } = context;
  const now = context.clock.now();
  const delivery = transitionDelivery(stored, { type: 'woken' }, fax, now);
  if (delivery.status !== 'queued') return stored;
  const applyEvent = (event: DeliveryEvent): DeliveryRecord =>
    transitionDelivery(delivery, event, fax, now);

  // Lines are read outside the transaction, so that claims for different jobs share no lock.
  const [account, selection] = await Promise.all([
    findAccount(firestore, delivery.accountId, transaction),
    selectLine(firestore, carrier.lineCount, delivery),
  ]);
  const reason = getRefusalReason(settings, account, delivery.toNumber);
  if (reason) return applyEvent({ type: 'refused', reason });
  if (!isCarrierReachable) return applyEvent({ type: 'carrier_unreachable', attemptId });
  if ('blockingResource' in selection) {
    return applyEvent({ type: 'blocked', resource: selection.blockingResource });
  }
  const { lineId } = selection;

  // A first call and a resend were charged when the user asked for them.
  const isAutomaticRetry = delivery.attemptsMade > 0 && !delivery.isManual;
  if (account && isAutomaticRetry) {
    const allowance = await readAllowance(context, transaction, account, 'calls');
    if (!hasAllowance(allowance, 1))
      return applyEvent({ type: 'refused', reason: 'allowance_exceeded' });
    chargeAllowance(transaction, allowance, 1);
  }
  acquireLine(firestore, transaction, {
    ...getDeliveryKey(delivery),
    id: lineId,
    attemptId,
    toNumber: delivery.toNumber,
    documentId: fax.documentId,
    startedAt: now,
  });
  return { ...applyEvent({ type: 'claimed', attemptId }), lineId };
}

function commitClaim(
  context: ServerContext,
  delivery: DeliveryRecord,
  request: ClaimRequest,
): Promise<Job | null> {
  return changeJob(context, getDeliveryTarget(delivery), async ({ job }, transaction) => {
    const stored = findDelivery(job, delivery.id);
    if (!job || !stored) return null;
    const claimed = await claimDelivery(context, transaction, { stored, fax: job.fax }, request);
    return replaceDeliveries(job, [claimed]);
  });
}

/** Starts a due delivery's call. The attempt is committed before the carrier hears of it. */
export async function startCall(context: ServerContext, delivery: DeliveryRecord): Promise<void> {
  const attemptId = randomBytes(16).toString('hex');
  // A failed `send` leaves the outcome unknown, so nothing is sent to a carrier known to be down.
  const isCarrierReachable = (await requestCallStatus(context, delivery, attemptId)) !== null;

  const job = await commitClaim(context, delivery, { attemptId, isCarrierReachable });
  const changed = findDelivery(job, delivery.id);
  if (!job || !changed) return;

  if (getActiveAttempt(changed)?.id === attemptId) {
    await dialAttempt(context, job.fax, changed, attemptId);
  } else if (
    isCarrierReachable &&
    changed.waitingFor &&
    changed.waitingFor !== delivery.waitingFor
  ) {
    // A call that ended just before the commit found no waiter to wake, so check once more.
    const selection = await selectLine(context.firestore, context.carrier.lineCount, changed);
    const isStillBlocked =
      'blockingResource' in selection && selection.blockingResource === changed.waitingFor;
    if (!isStillBlocked) await startCall(context, changed);
  }
}
