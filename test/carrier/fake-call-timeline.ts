import { SECOND_MS, TELEFAX_START_TIMEOUT_MS } from '@/domain/limits';
import type { AttemptResult } from '@/domain/models/delivery';
import type { CallStatus } from '@/functions/src/carrier/carrier';

import type { CallBehavior } from './fake-numbers';

/** The duration of each phase of a fake call. */
export const FAKE_CALL_MS = {
  dialing: SECOND_MS,
  ringing: 8 * SECOND_MS,
  waitingForTone: 8 * SECOND_MS,
  pressingStart: 5 * SECOND_MS,
  page: 1.5 * SECOND_MS,
};

/** A call that drops has sent this fraction of its pages, rounded down: 7 of 12, 1 of 2. */
const DROP_FRACTION = 0.6;

export interface CallPlan {
  behavior: CallBehavior;
  telefaxMode: boolean;
  pageCount: number;
}

function createEndedStatus(result: AttemptResult, durationMs: number, pagesSent = 0): CallStatus {
  return { state: 'ended', result, pagesSent, durationSec: Math.round(durationMs / SECOND_MS) };
}

function getStatusWithoutTone({ telefaxMode }: CallPlan, answeredMs: number): CallStatus {
  const timeoutMs = telefaxMode ? TELEFAX_START_TIMEOUT_MS : FAKE_CALL_MS.waitingForTone;
  if (answeredMs < timeoutMs) return { state: telefaxMode ? 'awaiting_start' : 'dialing' };
  return createEndedStatus(telefaxMode ? 'start_timeout' : 'no_fax_tone', timeoutMs);
}

function getStatusWithTone(plan: CallPlan, answeredMs: number): CallStatus {
  const toneAtMs = plan.telefaxMode ? FAKE_CALL_MS.pressingStart : 0;
  if (answeredMs < toneAtMs) return { state: 'awaiting_start' };

  const isBrokenOff = plan.behavior === 'drops' || plan.behavior === 'lost';
  const finalPageCount = isBrokenOff ? Math.floor(plan.pageCount * DROP_FRACTION) : plan.pageCount;
  const durationMs = toneAtMs + (finalPageCount + (isBrokenOff ? 0.5 : 0)) * FAKE_CALL_MS.page;
  if (answeredMs < durationMs) {
    const pagesSent = Math.floor((answeredMs - toneAtMs) / FAKE_CALL_MS.page);
    return { state: 'transmitting', pagesSent };
  }
  if (plan.behavior === 'lost') return { state: 'lost' };
  return createEndedStatus(isBrokenOff ? 'line_error' : 'ok', durationMs, finalPageCount);
}

/** Returns the status of a call `elapsedMs` after it was dialled. */
export function getFakeCallStatus(plan: CallPlan, elapsedMs: number): CallStatus {
  const answeredMs = elapsedMs - FAKE_CALL_MS.dialing;
  if (answeredMs < 0) return { state: 'dialing' };
  if (plan.behavior === 'busy') return createEndedStatus('busy', 0);
  if (plan.behavior === 'no_answer') {
    const isRinging = answeredMs < FAKE_CALL_MS.ringing;
    return isRinging ? { state: 'dialing' } : createEndedStatus('no_answer', 0);
  }
  const isToneMissing =
    plan.behavior === 'no_tone' || (plan.behavior === 'presses_start' && !plan.telefaxMode);
  return isToneMissing
    ? getStatusWithoutTone(plan, answeredMs)
    : getStatusWithTone(plan, answeredMs);
}
