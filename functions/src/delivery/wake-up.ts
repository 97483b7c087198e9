import { getActiveAttempt, isDeliveryDue } from '@/domain/delivery/delivery-state';
import { DIAL_WINDOW_MS } from '@/domain/delivery/timing';
import type { Attempt } from '@/domain/models/delivery';

import type { ServerContext } from '../platform/server-context';
import type { WakeUp } from '../platform/wake-up-queue';
import { dialAttempt, requestCallStatus } from './carrier-requests';
import { type DeliveryRecord, getDeliveryRef } from './job-records';
import { commitDeliveryEvent } from './job-store';
import { startCall } from './start-call';

function isWakeUpDue({ wakeAt }: DeliveryRecord, now: number): boolean {
  return wakeAt !== null && wakeAt <= now;
}

async function pollCall(
  context: ServerContext,
  delivery: DeliveryRecord,
  { id: attemptId, startedAt }: Attempt,
): Promise<void> {
  const requestedAt = context.clock.now();
  const status = await requestCallStatus(context, delivery, attemptId);
  const fax = await commitDeliveryEvent(context, delivery, {
    type: 'call_reported',
    attemptId,
    status,
    requestedAt,
  });

  const isUndialled = status?.state === 'not_found' && !delivery.hasFaxTone;
  // Only a scheduled poll sends again, so that a callback and a failing `send` cannot loop.
  const mayDial = isWakeUpDue(delivery, requestedAt) && requestedAt < startedAt + DIAL_WINDOW_MS;
  if (fax && isUndialled && mayDial) await dialAttempt(context, fax, delivery, attemptId);
}

/** Does whatever the stored delivery needs now. Safe to call at any time, and concurrently. */
export async function handleWakeUp(context: ServerContext, wakeUp: WakeUp): Promise<void> {
  const delivery = (await getDeliveryRef(context.firestore, wakeUp).get()).data();
  if (!delivery) return;

  const now = context.clock.now();
  const attempt = getActiveAttempt(delivery);
  if (attempt) {
    await pollCall(context, delivery, attempt);
  } else if (isDeliveryDue(delivery, now)) {
    await startCall(context, delivery);
  } else if (isWakeUpDue(delivery, now)) {
    // The next attempt was beyond the queue's horizon: this sets the next wake-up toward it.
    await commitDeliveryEvent(context, delivery, { type: 'woken' });
  }
}
