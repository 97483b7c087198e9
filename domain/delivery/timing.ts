import { DAY_MS, MINUTE_MS, SECOND_MS } from '../limits';
import { isFinalStatus } from '../models/delivery';
import { type DeliveryState, getActiveAttempt } from './delivery-state';

/** An attempt that the carrier has no record of is offered to it again for this long. */
export const DIAL_WINDOW_MS = 5 * MINUTE_MS;
export const DOCUMENT_URL_LIFETIME_MS = DIAL_WINDOW_MS + MINUTE_MS;
/** Later than the URL's expiry, so that a delayed `send` cannot transmit after the attempt ends. */
export const DIAL_TIMEOUT_MS = DOCUMENT_URL_LIFETIME_MS + MINUTE_MS;

/** How long the carrier may stay unreachable before a queued delivery spends an attempt. */
export const QUEUED_OUTAGE_TIMEOUT_MS = 15 * MINUTE_MS;
/** How long the carrier may stay unreachable before a call's outcome is declared unknown. */
export const CALL_OUTAGE_TIMEOUT_MS = 30 * MINUTE_MS;

const CALL_SETUP_TIMEOUT_MS = 10 * MINUTE_MS;
/** A dithered grey page can take 16 minutes. */
const PAGE_TIMEOUT_MS = 20 * MINUTE_MS;

const MIN_POLL_INTERVAL_MS = 2 * SECOND_MS;
const MAX_POLL_INTERVAL_MS = 10 * SECOND_MS;
/** A fallback: a blocked delivery is also woken when its resource is released. */
const BLOCKED_POLL_INTERVAL_MS = MINUTE_MS;
/** Cloud Tasks schedules at most 30 days ahead, so a later time is reached in several steps. */
const WAKE_UP_HORIZON_MS = 29 * DAY_MS;

export function getCallTimeoutMs(pageCount: number): number {
  return CALL_SETUP_TIMEOUT_MS + pageCount * PAGE_TIMEOUT_MS;
}

function getLatestWakeAt(state: DeliveryState, now: number): number {
  const attempt = getActiveAttempt(state);
  if (attempt) {
    // Most failures show in a call's first seconds, so polling slows down as the call goes on.
    const intervalMs = Math.round((now - attempt.startedAt) / 2);
    return now + Math.min(Math.max(intervalMs, MIN_POLL_INTERVAL_MS), MAX_POLL_INTERVAL_MS);
  }
  if (state.nextAttemptAt !== null) return Math.min(state.nextAttemptAt, now + WAKE_UP_HORIZON_MS);
  return state.waitingFor === null ? now : now + BLOCKED_POLL_INTERVAL_MS;
}

/**
 * Returns when the server must next examine a delivery, or null for a final one. A future
 * `pendingWakeAt` is kept when it is early enough, so that duplicate wake-ups do not multiply.
 */
export function getWakeAt(
  state: DeliveryState,
  pendingWakeAt: number | null,
  now: number,
): number | null {
  if (isFinalStatus(state.status)) return null;
  const latestWakeAt = getLatestWakeAt(state, now);
  const isPending = pendingWakeAt !== null && pendingWakeAt > now;
  return isPending ? Math.min(pendingWakeAt, latestWakeAt) : latestWakeAt;
}
