import fc from 'fast-check';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../limits';
import {
  type DeliveryStatus,
  attemptResultSchema,
  attemptSchema,
  deliverySchema,
  isFinalStatus,
  isInCallStatus,
} from '../models/delivery';
import type { CallStatus } from './call-status';
import {
  type DeliveryEvent,
  type DeliveryPolicy,
  type DeliveryState,
  createDeliveryState,
} from './delivery-state';
import { applyDeliveryEvent } from './state-machine';
import { getCallTimeoutMs, getWakeAt } from './timing';

const PAGE_COUNT = 3;

/** The specification's transitions, plus a queued delivery that fails without a call. */
const NEXT_STATUSES: Record<DeliveryStatus, DeliveryStatus[]> = {
  scheduled: ['queued', 'cancelled'],
  queued: ['sending', 'cancelled', 'failed', 'retry_waiting'],
  sending: ['awaiting_start', 'delivered', 'retry_waiting', 'failed'],
  awaiting_start: ['sending', 'delivered', 'retry_waiting', 'failed'],
  retry_waiting: ['queued', 'cancelled'],
  failed: ['queued'],
  delivered: [],
  cancelled: [],
};

const pagesSent = fc.integer({ min: 0, max: PAGE_COUNT + 1 });
const callStatus: fc.Arbitrary<CallStatus | null> = fc.oneof(
  fc.constant(null),
  fc.record({ state: fc.constantFrom('not_found', 'dialing', 'awaiting_start', 'lost') }),
  fc.record({ state: fc.constant('transmitting'), pagesSent }),
  fc.record({
    state: fc.constant('ended'),
    result: fc.constantFrom(...attemptResultSchema.options),
    pagesSent,
    durationSec: fc.nat(600),
  }),
);
const event = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constantFrom('woken', 'claimed', 'claimed', 'carrier_unreachable'),
    }),
  },
  { weight: 4, arbitrary: fc.record({ type: fc.constant('call_reported'), status: callStatus }) },
  {
    weight: 2,
    arbitrary: fc.constantFrom(
      { type: 'send_now' },
      { type: 'cancel' },
      { type: 'resend' },
      { type: 'refused', reason: 'cannot_send' },
      { type: 'blocked', resource: 'line' },
    ),
  },
);
const history = fc.record({
  scheduledAt: fc.constantFrom(null, 2 * MINUTE_MS, 90 * DAY_MS),
  policy: fc.record({
    telefaxMode: fc.boolean(),
    retryEnabled: fc.boolean(),
    retryAttempts: fc.integer({ min: 1, max: 5 }),
    retryIntervalMin: fc.integer({ min: 5, max: 120 }),
    pageCount: fc.constant(PAGE_COUNT),
  }),
  steps: fc.array(fc.record({ event, delayMs: fc.constantFrom(0, 1, MINUTE_MS, HOUR_MS) }), {
    minLength: 20,
    maxLength: 60,
  }),
});

interface Transition {
  before: DeliveryState;
  after: DeliveryState;
  event: DeliveryEvent;
  policy: DeliveryPolicy;
  now: number;
}

function generateTransitions(): Transition[] {
  return fc
    .sample(history, { seed: 6, numRuns: 1000 })
    .flatMap(({ scheduledAt, policy, steps }) => {
      let now = 0;
      let state = createDeliveryState(
        { id: 'd', faxId: 'f', toNumber: '+98211' },
        scheduledAt,
        now,
      );
      return steps.map((step, stepIndex) => {
        now += step.delayMs;
        const before = state;
        const isReport = step.event.type === 'call_reported';
        const attemptId = isReport ? (before.lastAttempt?.id ?? 'unknown') : `attempt${stepIndex}`;
        const event = { ...step.event, attemptId, requestedAt: now } as DeliveryEvent;
        state = applyDeliveryEvent(before, event, policy, now);
        return { before, after: state, event, policy, now };
      });
    });
}

const transitions = generateTransitions();

/** Asserts `predicate` for each transition that `filter` selects, and that it selects some. */
function assertProperty(
  filter: (transition: Transition) => boolean,
  predicate: (transition: Transition) => boolean,
) {
  const selected = transitions.filter(filter);
  expect(selected.length).toBeGreaterThan(10);
  expect(selected.find((transition) => !predicate(transition))).toBeUndefined();
}

test('the histories make exactly the allowed status changes', () => {
  const changes = transitions
    .filter(({ before, after }) => before.status !== after.status)
    .map(({ before, after }) => `${before.status} > ${after.status}`);
  const expectedChanges = Object.entries(NEXT_STATUSES).flatMap(([status, nextStatuses]) =>
    nextStatuses.map((nextStatus) => `${status} > ${nextStatus}`),
  );
  expect(new Set(changes)).toEqual(new Set(expectedChanges));
});

test('only send_now queues a delivery before its time', () => {
  assertProperty(
    ({ before, event, now }) => now < (before.nextAttemptAt ?? 0) && event.type !== 'send_now',
    ({ before, after }) => after.status === before.status || after.status === 'cancelled',
  );
});

test('an attempt starts only after the previous one has ended', () => {
  assertProperty(
    ({ before, after }) => before.lastAttempt?.id !== after.lastAttempt?.id,
    ({ before }) => before.lastAttempt?.endedAt !== null,
  );
});

test('attemptsMade never exceeds the policy', () => {
  assertProperty(
    ({ after }) => after.attemptsMade > 1,
    ({ after, policy }) => policy.retryEnabled && after.attemptsMade <= policy.retryAttempts,
  );
});

test('a delivered or cancelled delivery never changes', () => {
  assertProperty(
    ({ before }) => before.status === 'delivered' || before.status === 'cancelled',
    ({ before, after }) => after === before,
  );
});

test('delivered means that every page was sent', () => {
  assertProperty(
    ({ after }) => after.status === 'delivered',
    ({ after }) => after.pagesSent === PAGE_COUNT && after.lastAttempt?.result === 'ok',
  );
});

test('a failed delivery has a reason', () => {
  assertProperty(
    ({ after }) => after.status === 'failed',
    ({ after }) => after.lastError !== null,
  );
});

test('only resend moves a delivery on after an unknown outcome', () => {
  assertProperty(
    ({ before, after, event }) =>
      after.lastError === 'outcome_unknown' &&
      before.status !== 'queued' &&
      before.status !== 'cancelled' &&
      event.type !== 'resend',
    ({ after }) => after.status === 'failed',
  );
});

test('a call past its timeout ends on any answer from the carrier', () => {
  assertProperty(
    ({ before, event, now }) =>
      isInCallStatus(before.status) &&
      event.type === 'call_reported' &&
      event.status !== null &&
      now - before.lastAttempt!.startedAt >= getCallTimeoutMs(PAGE_COUNT),
    ({ after }) => !isInCallStatus(after.status),
  );
});

test('a live delivery has a wake-up within 30 days and no later than its next attempt', () => {
  assertProperty(
    ({ after }) => !isFinalStatus(after.status),
    ({ after, now }) =>
      (getWakeAt(after, null, now) ?? Infinity) <=
      Math.min(now + 30 * DAY_MS, after.nextAttemptAt ?? Infinity),
  );
});

test('every state matches the API schemas', () => {
  assertProperty(
    ({ before, after }) => after !== before,
    ({ after }) =>
      deliverySchema.safeParse(after).success &&
      attemptSchema.nullable().safeParse(after.lastAttempt).success,
  );
});
