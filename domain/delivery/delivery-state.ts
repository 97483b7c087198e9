import type { SendOptions } from '../models/account';
import { type Attempt, type Delivery, isInCallStatus } from '../models/delivery';
import type { CallStatus } from './call-status';

/** Values of `waitingFor`. A delivery that waits for its number to be free stores that number. */
export const LINE_RESOURCE = 'line';
export const CARRIER_RESOURCE = 'carrier';

/** Returns the `waitingFor` of a delivery whose account holds its full share of the lines. */
export function getAccountLineResource(accountId: string): string {
  return `${LINE_RESOURCE}:${accountId}`;
}

/** A Delivery, with the fields that only the state machine needs. */
export interface DeliveryState extends Delivery {
  /** The attempt in progress, or else the latest one. */
  lastAttempt: Attempt | null;
  /** True once the far machine has answered the attempt in progress. */
  hasFaxTone: boolean;
  /** True from the first "Resend now" on: automatic retries are over. */
  isManual: boolean;
  /** When the delivery last became due. Blocked deliveries proceed in this order. */
  queuedAt: number | null;
  /** The resource that blocks a queued delivery. */
  waitingFor: string | null;
  /** When the carrier stopped answering. */
  unreachableSince: number | null;
}

/** The part of a job that transitions depend on. */
export interface DeliveryPolicy extends SendOptions {
  pageCount: number;
}

export type RefusalReason = 'cannot_send' | 'allowance_exceeded' | 'destination_not_allowed';

export interface CallReportEvent {
  type: 'call_reported';
  attemptId: string;
  /** Null when the carrier did not answer. */
  status: CallStatus | null;
  /** When the request for `status` was made. */
  requestedAt: number;
}

export type DeliveryEvent =
  | { type: 'woken' }
  | { type: 'send_now' }
  | { type: 'cancel' }
  | { type: 'resend' }
  | { type: 'refused'; reason: RefusalReason }
  | { type: 'blocked'; resource: string }
  /** `attemptId` names the failed attempt that is recorded when the outage lasts too long. */
  | { type: 'carrier_unreachable'; attemptId: string }
  | { type: 'claimed'; attemptId: string }
  | CallReportEvent;

export function createDeliveryState(
  identity: Pick<Delivery, 'id' | 'faxId' | 'toNumber'>,
  scheduledAt: number | null,
  now: number,
): DeliveryState {
  return {
    ...identity,
    status: scheduledAt === null ? 'queued' : 'scheduled',
    attemptsMade: 0,
    nextAttemptAt: scheduledAt,
    lastError: null,
    pagesSent: 0,
    lastAttempt: null,
    hasFaxTone: false,
    isManual: false,
    queuedAt: scheduledAt === null ? now : null,
    waitingFor: null,
    unreachableSince: null,
  };
}

export function getActiveAttempt(state: DeliveryState): Attempt | null {
  return isInCallStatus(state.status) ? state.lastAttempt : null;
}

/** Returns true when the delivery's next call may start. */
export function isDeliveryDue(state: DeliveryState, now: number): boolean {
  return state.status === 'queued' || (state.nextAttemptAt !== null && state.nextAttemptAt <= now);
}
