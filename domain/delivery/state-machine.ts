import { MINUTE_MS } from '../limits';
import { type Attempt, type DeliveryError, isCancellableStatus } from '../models/delivery';
import { type CallStatus, isCallInProgress } from './call-status';
import {
  CARRIER_RESOURCE,
  type CallReportEvent,
  type DeliveryEvent,
  type DeliveryPolicy,
  type DeliveryState,
  getActiveAttempt,
  isDeliveryDue,
} from './delivery-state';
import {
  CALL_OUTAGE_TIMEOUT_MS,
  DIAL_TIMEOUT_MS,
  QUEUED_OUTAGE_TIMEOUT_MS,
  getCallTimeoutMs,
} from './timing';

type InCallState = DeliveryState & { lastAttempt: Attempt };
type AttemptOutcome = Pick<Attempt, 'result' | 'reason' | 'pagesSent' | 'durationSec'>;

const NOT_WAITING = { nextAttemptAt: null, waitingFor: null, unreachableSince: null };

function enterQueue(state: DeliveryState, queuedAt: number): DeliveryState {
  return { ...state, ...NOT_WAITING, status: 'queued', queuedAt };
}

function startAttempt(state: DeliveryState, attemptId: string, now: number): InCallState {
  return {
    ...state,
    ...NOT_WAITING,
    status: 'sending',
    attemptsMade: state.attemptsMade + (state.isManual ? 0 : 1),
    lastError: null,
    pagesSent: 0,
    hasFaxTone: false,
    lastAttempt: {
      id: attemptId,
      deliveryId: state.id,
      startedAt: now,
      endedAt: null,
      result: null,
      reason: null,
      durationSec: 0,
      pagesSent: 0,
      isManual: state.isManual,
    },
  };
}

/** Decides between delivered, retry_waiting and failed. */
function endAttempt(
  state: InCallState,
  outcome: AttemptOutcome,
  policy: DeliveryPolicy,
  now: number,
): DeliveryState {
  const ended = {
    ...state,
    ...NOT_WAITING,
    lastError: outcome.reason,
    pagesSent: outcome.pagesSent,
    lastAttempt: { ...state.lastAttempt, ...outcome, endedAt: now },
  };
  if (outcome.result === 'ok') return { ...ended, status: 'delivered' };

  const hasAttemptsLeft = policy.retryEnabled && state.attemptsMade < policy.retryAttempts;
  // After an unknown outcome, another call could deliver the fax twice.
  if (!hasAttemptsLeft || state.isManual || outcome.reason === 'outcome_unknown') {
    return { ...ended, status: 'failed' };
  }
  const nextAttemptAt = now + policy.retryIntervalMin * MINUTE_MS;
  return { ...ended, status: 'retry_waiting', nextAttemptAt };
}

function createUnreportedOutcome(reason: DeliveryError, pagesSent: number): AttemptOutcome {
  return { result: 'line_error', reason, pagesSent, durationSec: 0 };
}

/** Returns null while the attempt may still be in progress. */
function getAttemptOutcome(
  state: InCallState,
  { status, requestedAt }: CallReportEvent,
  { pageCount }: DeliveryPolicy,
): AttemptOutcome | null {
  const elapsedMs = requestedAt - state.lastAttempt.startedAt;
  const unknownOutcome = createUnreportedOutcome('outcome_unknown', state.pagesSent);

  if (status === null) {
    const outageMs = requestedAt - (state.unreachableSince ?? requestedAt);
    return outageMs >= CALL_OUTAGE_TIMEOUT_MS ? unknownOutcome : null;
  }
  if (isCallInProgress(status)) {
    return elapsedMs >= getCallTimeoutMs(pageCount) ? unknownOutcome : null;
  }
  if (status.state === 'ended') {
    const isShort = status.result === 'ok' && status.pagesSent < pageCount;
    const result = isShort ? 'line_error' : status.result;
    return {
      result,
      reason: result === 'ok' ? null : result,
      pagesSent: Math.min(status.pagesSent, pageCount),
      durationSec: status.durationSec,
    };
  }
  if (status.state === 'lost') return unknownOutcome;

  if (elapsedMs < DIAL_TIMEOUT_MS) return null;
  // A carrier that has no record of a call that was transmitting has lost that record.
  return state.hasFaxTone ? unknownOutcome : createUnreportedOutcome('carrier_unavailable', 0);
}

/** Progress only moves forward, because concurrent reports can be applied in any order. */
function recordProgress(state: InCallState, status: CallStatus, pageCount: number): DeliveryState {
  if (status.state === 'transmitting') {
    const pagesSent = Math.min(Math.max(status.pagesSent, state.pagesSent), pageCount);
    const lastAttempt = { ...state.lastAttempt, pagesSent };
    return { ...state, status: 'sending', hasFaxTone: true, pagesSent, lastAttempt };
  }
  const isAwaitingStart = status.state === 'awaiting_start' && !state.hasFaxTone;
  return isAwaitingStart ? { ...state, status: 'awaiting_start' } : state;
}

function applyCallReport(
  state: DeliveryState,
  event: CallReportEvent,
  policy: DeliveryPolicy,
  now: number,
): DeliveryState {
  const lastAttempt = getActiveAttempt(state);
  if (lastAttempt?.id !== event.attemptId) return state;

  const inCall = { ...state, lastAttempt };
  const outcome = getAttemptOutcome(inCall, event, policy);
  if (outcome) return endAttempt(inCall, outcome, policy, now);
  if (event.status === null) return { ...state, unreachableSince: state.unreachableSince ?? now };
  return recordProgress({ ...inCall, unreachableSince: null }, event.status, policy.pageCount);
}

function waitForCarrier(
  state: DeliveryState,
  attemptId: string,
  policy: DeliveryPolicy,
  now: number,
): DeliveryState {
  const unreachableSince = state.unreachableSince ?? now;
  if (now - unreachableSince < QUEUED_OUTAGE_TIMEOUT_MS) {
    return { ...state, waitingFor: CARRIER_RESOURCE, unreachableSince };
  }
  const outcome = createUnreportedOutcome('carrier_unavailable', 0);
  return endAttempt(startAttempt(state, attemptId, now), outcome, policy, now);
}

/** Decides every transition. An event that the status does not allow returns `state` itself. */
export function applyDeliveryEvent(
  state: DeliveryState,
  event: DeliveryEvent,
  policy: DeliveryPolicy,
  now: number,
): DeliveryState {
  const isQueued = state.status === 'queued';
  switch (event.type) {
    case 'woken':
      if (isQueued || !isDeliveryDue(state, now)) return state;
      return enterQueue(state, state.nextAttemptAt ?? now);
    case 'send_now':
      return state.status === 'scheduled' ? enterQueue(state, now) : state;
    case 'cancel':
      if (!isCancellableStatus(state.status)) return state;
      return { ...state, ...NOT_WAITING, status: 'cancelled' };
    case 'resend':
      return state.status === 'failed' ? enterQueue({ ...state, isManual: true }, now) : state;
    case 'refused':
      if (!isQueued) return state;
      return { ...state, ...NOT_WAITING, status: 'failed', lastError: event.reason };
    case 'blocked':
      return isQueued ? { ...state, waitingFor: event.resource, unreachableSince: null } : state;
    case 'carrier_unreachable':
      return isQueued ? waitForCarrier(state, event.attemptId, policy, now) : state;
    case 'claimed':
      return isQueued ? startAttempt(state, event.attemptId, now) : state;
    case 'call_reported':
      return applyCallReport(state, event, policy, now);
  }
}
