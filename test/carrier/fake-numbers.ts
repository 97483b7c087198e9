/** What the far end does in one call. */
export type CallBehavior =
  'ok' | 'busy' | 'no_answer' | 'no_tone' | 'presses_start' | 'drops' | 'lost';

export interface TestNumber {
  /** A valid Tehran fixed line, in E.164. */
  number: string;
  description: string;
  /** Successive calls to the number cycle through these. */
  behaviors: CallBehavior[];
}

/** Any number that is not listed here behaves as `ok`. */
export const TEST_NUMBERS = {
  ok: { number: '+982155550100', description: 'Takes the fax', behaviors: ['ok'] },
  busy: { number: '+982155550101', description: 'Always busy', behaviors: ['busy'] },
  noAnswer: { number: '+982155550102', description: 'Never answers', behaviors: ['no_answer'] },
  noTone: {
    number: '+982155550103',
    description: 'A person answers and never presses start',
    behaviors: ['no_tone'],
  },
  pressesStart: {
    number: '+982155550104',
    description: 'A person answers, and presses start when Telefax mode asks',
    behaviors: ['presses_start'],
  },
  drops: { number: '+982155550105', description: 'Drops the line mid-fax', behaviors: ['drops'] },
  busyOnce: {
    number: '+982155550106',
    description: 'Busy, then takes the fax on the next call',
    behaviors: ['busy', 'ok'],
  },
  dropsOnce: {
    number: '+982155550107',
    description: 'Drops the line mid-fax, then takes the fax on the next call',
    behaviors: ['drops', 'ok'],
  },
  lost: {
    number: '+982155550108',
    description: 'The carrier loses the call, so its outcome is unknown',
    behaviors: ['lost'],
  },
} satisfies Record<string, TestNumber>;

/** `callIndex` is the number of earlier calls to `toNumber`. */
export function getCallBehavior(toNumber: string, callIndex: number): CallBehavior {
  const testNumber = Object.values(TEST_NUMBERS).find(({ number }) => number === toNumber);
  return testNumber ? testNumber.behaviors[callIndex % testNumber.behaviors.length] : 'ok';
}

const POOL_PREFIX = '+98214400';
const POOL_SUFFIX_LENGTH = 4;
export const MAX_POOL_SIZE = 10 ** POOL_SUFFIX_LENGTH - 1;

export function getPoolNumber(poolIndex: number): string {
  return POOL_PREFIX + String(poolIndex + 1).padStart(POOL_SUFFIX_LENGTH, '0');
}

export function isPoolNumber(number: string): boolean {
  return number.startsWith(POOL_PREFIX);
}
