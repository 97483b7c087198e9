import type { Transaction } from 'firebase-admin/firestore';

import { ApiError } from '@/domain/api/errors';
import type { DeliveryEvent } from '@/domain/delivery/delivery-state';
import { isCancellableStatus, isInCallStatus } from '@/domain/models/delivery';

import { type AccountRecord, requireAccount } from '../accounts/account-record';
import type { ServerContext } from '../platform/server-context';
import { requireJob } from './job-reads';
import {
  type DeliveryRecord,
  type Job,
  type JobKey,
  type JobTarget,
  findDelivery,
  hashValue,
  replaceDeliveries,
  transitionDelivery,
} from './job-records';
import { changeJob } from './job-store';
import { assertCanSend, chargeSending } from './send-permission';

function selectDeliveries(job: Job, deliveryId: string | undefined): DeliveryRecord[] {
  if (deliveryId === undefined) return job.deliveries;
  const delivery = findDelivery(job, deliveryId);
  if (!delivery) throw new ApiError('not_found', `The job has no delivery with id ${deliveryId}`);
  return [delivery];
}

/** Increments `version`, so that an edit from a stale screen cannot undo the action. */
function applyOwnerAction(
  job: Job,
  targets: DeliveryRecord[],
  event: DeliveryEvent,
  now: number,
): Job {
  return replaceDeliveries(
    { ...job, fax: { ...job.fax, version: job.fax.version + 1 } },
    targets.map((delivery) => transitionDelivery(delivery, event, job.fax, now)),
  );
}

/** Returns the account of `deliveries`, or throws when it may not call one of them. */
async function requireSendingAccount(
  { firestore, settings }: ServerContext,
  transaction: Transaction,
  deliveries: DeliveryRecord[],
): Promise<AccountRecord> {
  const account = await requireAccount(firestore, deliveries[0].accountId, transaction);
  const toNumbers = deliveries.map(({ toNumber }) => toNumber);
  assertCanSend(settings, account, toNumbers);
  return account;
}

/** Throws unless some delivery is scheduled and none has been queued. */
export function assertJobScheduled({ deliveries }: Job): void {
  if (deliveries.every(({ status }) => status === 'cancelled')) {
    throw new ApiError('job_cancelled', 'Every delivery of the job is cancelled');
  }
  if (deliveries.some(({ queuedAt }) => queuedAt !== null)) {
    throw new ApiError('job_already_started', 'The job is no longer scheduled');
  }
}

export function sendJobNow(context: ServerContext, key: JobKey): Promise<Job> {
  return changeJob(context, key, async (stored, transaction) => {
    const { job } = requireJob(stored, key.faxId);
    const targets = job.deliveries.filter(({ status }) => status !== 'cancelled');
    const isRepeat = job.fax.scheduledAt === null && targets.length > 0;
    if (isRepeat) return job;

    assertJobScheduled(job);
    await requireSendingAccount(context, transaction, targets);
    const immediateJob = { ...job, fax: { ...job.fax, scheduledAt: null } };
    return applyOwnerAction(immediateJob, targets, { type: 'send_now' }, context.clock.now());
  });
}

/** Cancels each targeted delivery that is waiting. A repeat succeeds and changes nothing. */
export async function cancelJob(
  context: ServerContext,
  { deliveryId, ...key }: JobTarget,
): Promise<{ inCallCount: number }> {
  const lastChangeHash = hashValue(['cancel', deliveryId]);
  const changedJob = await changeJob(context, key, (stored) => {
    const { job } = requireJob(stored, key.faxId);
    const selected = selectDeliveries(job, deliveryId);
    const targets = selected.filter(({ status }) => isCancellableStatus(status));
    if (targets.length === 0) {
      const isRepeat = job.fax.lastChangeHash === lastChangeHash;
      if (isRepeat || selected.every(({ status }) => status === 'cancelled')) return job;
      throw new ApiError('job_already_started', 'No targeted delivery is waiting');
    }
    // A call in progress cannot be cancelled, but no retry may follow a cancel of the whole job.
    const hasTargetInCall = selected.some(({ status }) => isInCallStatus(status));
    const retryEnabled = job.fax.retryEnabled && !hasTargetInCall;
    const fax = { ...job.fax, retryEnabled, lastChangeHash };
    return applyOwnerAction({ ...job, fax }, targets, { type: 'cancel' }, context.clock.now());
  });
  const selected = selectDeliveries(changedJob, deliveryId);
  return { inCallCount: selected.filter(({ status }) => isInCallStatus(status)).length };
}

/** Returns true when an earlier resend is in progress or has delivered the fax. */
function isAlreadyResent({ isManual, status }: DeliveryRecord): boolean {
  return isManual && status !== 'failed' && status !== 'cancelled';
}

/** Queues one more call for each targeted delivery that has failed. */
export function resendJob(
  context: ServerContext,
  { deliveryId, requestId, ...key }: JobTarget & { requestId?: string },
): Promise<Job> {
  return changeJob(context, key, async (stored, transaction) => {
    const { job } = requireJob(stored, key.faxId);
    const selected = selectDeliveries(job, deliveryId);
    if (selected.some(({ resendRequestId }) => resendRequestId === requestId)) return job;

    const failed = selected.filter(({ status }) => status === 'failed');
    if (failed.length === 0) {
      if (selected.some(isAlreadyResent)) return job;
      throw new ApiError('job_not_failed', 'No targeted delivery has failed');
    }
    const account = await requireSendingAccount(context, transaction, failed);
    await chargeSending(context, transaction, account, {
      callCount: failed.length,
      pageCount: failed.length * job.fax.pageCount,
    });
    const targets = failed.map((delivery) => ({ ...delivery, resendRequestId: requestId ?? null }));
    return applyOwnerAction(job, targets, { type: 'resend' }, context.clock.now());
  });
}
