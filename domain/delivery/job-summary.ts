import { type Delivery, type DeliveryStatus, isInCallStatus } from '../models/delivery';
import type { SentEntry } from '../models/entry';

export type JobSummary = Pick<
  SentEntry,
  'status' | 'deliveredCount' | 'pagesSent' | 'nextAttemptAt' | 'lastError'
>;

/** A job has the first of these statuses that any of its deliveries has. */
const STATUS_PRECEDENCE: DeliveryStatus[] = [
  'sending',
  'awaiting_start',
  'queued',
  'retry_waiting',
  'scheduled',
  'failed',
  'delivered',
];

/** Returns what a list row shows of a job's deliveries. */
export function summarizeJob(deliveries: Delivery[]): JobSummary {
  const filterByStatus = (status: DeliveryStatus): Delivery[] =>
    deliveries.filter((delivery) => delivery.status === status);

  const status =
    STATUS_PRECEDENCE.find((candidate) => filterByStatus(candidate).length > 0) ?? 'cancelled';
  const deliveriesInCall = deliveries.filter((delivery) => isInCallStatus(delivery.status));
  const attemptTimes = deliveries.flatMap((delivery) => delivery.nextAttemptAt ?? []);
  return {
    status,
    deliveredCount: filterByStatus('delivered').length,
    pagesSent: Math.max(0, ...deliveriesInCall.map((delivery) => delivery.pagesSent)),
    nextAttemptAt: attemptTimes.length > 0 ? Math.min(...attemptTimes) : null,
    lastError: filterByStatus(status).find((delivery) => delivery.lastError)?.lastError ?? null,
  };
}
