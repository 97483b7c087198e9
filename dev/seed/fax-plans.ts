import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/limits';
import type { SendOptions } from '@/domain/models/account';
import type { AttemptResult } from '@/domain/models/delivery';
import type { ReceivedStatus } from '@/domain/models/entry';
import { TEST_NUMBERS } from '@/test/carrier/fake-numbers';

import { RECEIVED_DOCUMENTS, SENT_DOCUMENTS, type SampleDocument } from './sample-documents';

export interface ReceivedScenario {
  direction: 'received';
  status?: ReceivedStatus;
}

/** The result of a call, or an action of the sender. */
export type DeliveryStep = AttemptResult | 'cancel' | 'resend';

export interface SentScenario {
  direction: 'sent';
  /** One list of steps for each recipient. */
  histories: DeliveryStep[][];
  options?: Partial<SendOptions>;
  /** The time from submission to `scheduledAt`. */
  scheduleLeadMs?: number;
}

type Scenario = (ReceivedScenario | SentScenario) & {
  numbers?: string[];
  note?: string;
  isUnread?: boolean;
};

export type FaxPlan<Kind = Scenario> = Kind & {
  id: string;
  createdAt: number;
  numbers: string[];
  sample: SampleDocument;
};

/** The foreign numbers are in ranges that are reserved for fiction. */
const CORRESPONDENTS = [
  '+982155550142',
  '+442079460318',
  '+983135550177',
  '+982155550263',
  '+12025550148',
  '+985135550121',
  '+493023125410',
  '+982155550389',
  '+987135550164',
  '+441134960752',
  '+984135550195',
];

/** The newest faxes, newest first. The queued job passes through the in-call statuses live. */
const RECENT_SCENARIOS: Scenario[] = [
  {
    direction: 'sent',
    histories: [[]],
    numbers: [TEST_NUMBERS.pressesStart.number],
    options: { telefaxMode: true },
  },
  { direction: 'received', isUnread: true },
  { direction: 'sent', histories: [['busy']], options: { retryIntervalMin: 120 } },
  { direction: 'received', isUnread: true },
  { direction: 'sent', histories: [['ok']] },
  { direction: 'sent', histories: [[]], scheduleLeadMs: DAY_MS },
  { direction: 'received', note: 'Pay before the end of the month' },
  {
    direction: 'sent',
    histories: [['ok'], ['busy', 'busy', 'busy'], ['line_error', 'ok']],
    isUnread: true,
  },
  { direction: 'received', numbers: [], isUnread: true },
  { direction: 'sent', histories: [[], []], scheduleLeadMs: 40 * DAY_MS },
  { direction: 'received', status: 'incomplete', note: 'Ask them to send the rest' },
  { direction: 'sent', histories: [['cancel']], scheduleLeadMs: 2 * HOUR_MS },
  { direction: 'received', status: 'unreadable' },
];

/** Every third older fax is the next of these. The rest simply arrive or are delivered. */
const OCCASIONAL_SCENARIOS: Scenario[] = [
  { direction: 'sent', histories: [['busy', 'ok']] },
  { direction: 'received', note: 'اصل نامه بایگانی شد' },
  { direction: 'sent', histories: [['ok'], ['ok'], ['no_answer', 'ok']] },
  { direction: 'sent', histories: [['no_answer', 'no_answer', 'no_answer']], note: 'Sent by post' },
  { direction: 'received', numbers: [] },
  { direction: 'sent', histories: [['start_timeout', 'ok']], options: { telefaxMode: true } },
  { direction: 'sent', histories: [['cancel']], scheduleLeadMs: DAY_MS },
  { direction: 'received', status: 'incomplete' },
  {
    direction: 'sent',
    histories: [['no_fax_tone', 'resend', 'ok']],
    options: { retryEnabled: false },
  },
];

const RECENT_INTERVAL_MS = 37 * MINUTE_MS;
/** 08:00 in Tehran, as a time of day in UTC. */
const OFFICE_OPENING_MS = 4.5 * HOUR_MS;
const OFFICE_MINUTE_COUNT = 8 * 60;

function getScenario(index: number): Scenario {
  if (index < RECENT_SCENARIOS.length) return RECENT_SCENARIOS[index];
  if (index % 3 === 0) return OCCASIONAL_SCENARIOS[(index / 3) % OCCASIONAL_SCENARIOS.length];
  return index % 7 < 4 ? { direction: 'received' } : { direction: 'sent', histories: [['ok']] };
}

/** Older faxes spread over the office hours of the past year. */
function getCreationTime(index: number, faxCount: number, now: number): number {
  const olderIndex = index - RECENT_SCENARIOS.length;
  if (olderIndex < 0) return now - index * RECENT_INTERVAL_MS;
  const ageDays = 1 + Math.floor((olderIndex / faxCount) * 364);
  // A step that is coprime to the number of minutes scatters consecutive faxes over the day.
  const officeMinute = (index * 197) % OFFICE_MINUTE_COUNT;
  return (
    (Math.floor(now / DAY_MS) - ageDays) * DAY_MS + OFFICE_OPENING_MS + officeMinute * MINUTE_MS
  );
}

/** Deterministic: the same arguments give the same plans. */
export function planFaxes(faxCount: number, now: number): FaxPlan[] {
  const countByDirection = { received: 0, sent: 0 };
  return Array.from({ length: faxCount }, (_, index) => {
    const scenario = getScenario(index);
    const samples = scenario.direction === 'sent' ? SENT_DOCUMENTS : RECEIVED_DOCUMENTS;
    const numberCount = scenario.direction === 'sent' ? scenario.histories.length : 1;
    return {
      id: `seed-${index}`,
      createdAt: getCreationTime(index, faxCount, now),
      sample: samples[countByDirection[scenario.direction]++ % samples.length],
      numbers: Array.from(
        { length: numberCount },
        (_unused, offset) => CORRESPONDENTS[(index + offset) % CORRESPONDENTS.length],
      ),
      ...scenario,
    };
  });
}
