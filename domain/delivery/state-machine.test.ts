import { MINUTE_MS } from '../limits';
import { type AttemptResult } from '../models/delivery';
import type { CallStatus } from './call-status';
import { type DeliveryEvent, type DeliveryPolicy, createDeliveryState } from './delivery-state';
import { applyDeliveryEvent } from './state-machine';
import {
  CALL_OUTAGE_TIMEOUT_MS,
  DIAL_TIMEOUT_MS,
  QUEUED_OUTAGE_TIMEOUT_MS,
  getCallTimeoutMs,
} from './timing';

const IDENTITY = { id: 'delivery', faxId: 'fax', toNumber: '+982155550100' };
const POLICY: DeliveryPolicy = {
  telefaxMode: false,
  retryEnabled: true,
  retryAttempts: 2,
  retryIntervalMin: 5,
  pageCount: 12,
};
const RETRY_INTERVAL_MS = 5 * MINUTE_MS;

/** An event, a carrier's report on the current attempt, or milliseconds to advance the time by. */
type Step = DeliveryEvent | { status: CallStatus | null } | number;

const WOKEN: Step = { type: 'woken' };
const CLAIMED: Step = { type: 'claimed', attemptId: 'attempt' };
const UNREACHABLE: Step = { type: 'carrier_unreachable', attemptId: 'attempt' };
const reportPages = (pagesSent: number): Step => ({ status: { state: 'transmitting', pagesSent } });
const reportEnd = (result: AttemptResult, pagesSent = 0): Step => ({
  status: { state: 'ended', result, pagesSent, durationSec: 30 },
});

function runSteps(steps: Step[], { scheduledAt = null as number | null, policy = POLICY } = {}) {
  let now = 0;
  let state = createDeliveryState(IDENTITY, scheduledAt, now);
  for (const step of steps) {
    if (typeof step === 'number') {
      now += step;
      continue;
    }
    const event: DeliveryEvent =
      'type' in step
        ? step
        : { type: 'call_reported', attemptId: 'attempt', requestedAt: now, ...step };
    state = applyDeliveryEvent(state, event, policy, now);
  }
  return state;
}

describe('a scheduled delivery', () => {
  test('stays scheduled when woken 1 ms early', () => {
    expect(runSteps([999, WOKEN], { scheduledAt: 1000 }).status).toBe('scheduled');
  });

  test('is queued when woken on time', () => {
    expect(runSteps([1000, WOKEN], { scheduledAt: 1000 }).status).toBe('queued');
  });

  test('cannot be claimed', () => {
    expect(runSteps([CLAIMED], { scheduledAt: 1000 }).lastAttempt).toBeNull();
  });
});

describe('the end of a call', () => {
  test('ok with every page is delivered', () => {
    expect(runSteps([CLAIMED, reportEnd('ok', 12)]).status).toBe('delivered');
  });

  test('ok with a page missing is a line_error', () => {
    expect(runSteps([CLAIMED, reportEnd('ok', 11)]).lastError).toBe('line_error');
  });

  test.each(['busy', 'no_answer', 'no_fax_tone', 'start_timeout', 'line_error'] as const)(
    '%s schedules a retry one interval later',
    (result) => {
      expect(runSteps([CLAIMED, 1000, reportEnd(result)])).toMatchObject({
        status: 'retry_waiting',
        lastError: result,
        nextAttemptAt: 1000 + RETRY_INTERVAL_MS,
      });
    },
  );

  test('a failure with retry off is final', () => {
    const policy = { ...POLICY, retryEnabled: false };
    expect(runSteps([CLAIMED, reportEnd('busy')], { policy }).status).toBe('failed');
  });

  test('a failure of the last allowed attempt is final', () => {
    const busyCall = [CLAIMED, reportEnd('busy')];
    const state = runSteps([...busyCall, RETRY_INTERVAL_MS, WOKEN, ...busyCall]);
    expect(state).toMatchObject({ status: 'failed', attemptsMade: 2 });
  });

  test('a report on another attempt is ignored', () => {
    const status = { state: 'lost' } as const;
    const report: Step = { type: 'call_reported', attemptId: 'other', status, requestedAt: 0 };
    expect(runSteps([CLAIMED, report]).status).toBe('sending');
  });
});

describe('progress', () => {
  const AWAITING_START: Step = { status: { state: 'awaiting_start' } };

  test('a fax tone moves awaiting_start back to sending', () => {
    expect(runSteps([CLAIMED, AWAITING_START]).status).toBe('awaiting_start');
    expect(runSteps([CLAIMED, AWAITING_START, reportPages(0)]).status).toBe('sending');
  });

  test('a late awaiting_start report is ignored', () => {
    expect(runSteps([CLAIMED, reportPages(0), AWAITING_START]).status).toBe('sending');
  });

  test('pagesSent never decreases within an attempt', () => {
    expect(runSteps([CLAIMED, reportPages(5), reportPages(3)]).pagesSent).toBe(5);
  });
});

describe('an unknown outcome fails without a retry', () => {
  test.each<[string, Step[]]>([
    ['the carrier lost the call', [{ status: { state: 'lost' } }]],
    ['the carrier stays unreachable', [{ status: null }, CALL_OUTAGE_TIMEOUT_MS, { status: null }]],
    ['the call never ends', [getCallTimeoutMs(12), reportPages(1)]],
    [
      'the record of a transmitting call disappears',
      [reportPages(1), DIAL_TIMEOUT_MS, { status: { state: 'not_found' } }],
    ],
  ])('%s', (_name, steps) => {
    expect(runSteps([CLAIMED, ...steps])).toMatchObject({
      status: 'failed',
      lastError: 'outcome_unknown',
    });
  });
});

describe('a carrier outage', () => {
  test('restarts its timeout when the carrier answers', () => {
    const steps = [{ status: null }, CALL_OUTAGE_TIMEOUT_MS, reportPages(1), { status: null }];
    expect(runSteps([CLAIMED, ...steps]).status).toBe('sending');
  });

  test('spends no attempt of a queued delivery before its timeout', () => {
    const state = runSteps([UNREACHABLE, QUEUED_OUTAGE_TIMEOUT_MS - 1, UNREACHABLE]);
    expect(state).toMatchObject({ status: 'queued', attemptsMade: 0 });
  });

  test.each<[string, Step[]]>([
    ['before the claim', [UNREACHABLE, QUEUED_OUTAGE_TIMEOUT_MS, UNREACHABLE]],
    ['after the claim', [CLAIMED, DIAL_TIMEOUT_MS, { status: { state: 'not_found' } }]],
  ])('%s ends as carrier_unavailable and is retried', (_name, steps) => {
    expect(runSteps(steps)).toMatchObject({
      status: 'retry_waiting',
      lastAttempt: { result: 'line_error', reason: 'carrier_unavailable' },
    });
  });
});

describe('resend', () => {
  const RESENT: Step[] = [CLAIMED, { status: { state: 'lost' } }, { type: 'resend' }, CLAIMED];

  test('does not count toward attemptsMade', () => {
    expect(runSteps(RESENT)).toMatchObject({ attemptsMade: 1, lastAttempt: { isManual: true } });
  });

  test('makes one call even when attempts are left', () => {
    expect(runSteps([...RESENT, reportEnd('busy')]).status).toBe('failed');
  });
});
