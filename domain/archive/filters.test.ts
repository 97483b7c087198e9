import fc from 'fast-check';

import type { ArchiveFilters, Entry } from '../models/entry';
import { createEntryFilter } from './filters';
import { createSearchTokens, matchesSearchToken } from './search-tokens';

const entry: Entry = {
  id: 'fax',
  direction: 'received',
  status: 'incomplete',
  createdAt: 1000,
  updatedAtMicros: 1,
  numbers: ['+442079460012', '+982188776655'],
  pageCount: 1,
  thumbnailUrl: null,
  read: false,
  note: '',
  deleted: false,
};

test.each<[ArchiveFilters, boolean]>([
  [{}, true],
  [{ direction: 'received' }, true],
  [{ direction: 'sent' }, false],
  [{ statuses: ['failed', 'incomplete'] }, true],
  [{ statuses: ['received'] }, false],
  [{ direction: 'sent', statuses: ['incomplete'] }, false],
  [{ fromTime: 1000 }, true],
  [{ fromTime: 1001 }, false],
  [{ toTime: 1001 }, true],
  [{ toTime: 1000 }, false],
])('filters %j match: %s', (filters, expected) => {
  expect(createEntryFilter(filters)(entry)).toBe(expected);
});

test('a deleted entry never matches', () => {
  expect(createEntryFilter({})({ ...entry, deleted: true })).toBe(false);
});

test.each([
  '+982188776655',
  '021-8877 6655',
  '982188776655',
  '0098 21',
  '+98 (0)21 8877',
  '(+98) 21',
  '2188',
  '6655',
  '88776655',
  '۰۲۱۸۸۷۷',
  '٦٦٥٥',
  '\u202a+98 21\u200f 8877\u202c',
  'Fax: 020 7946',
  '0012',
  ' \u200f',
])('search %j finds the entry', (search) => {
  expect(createEntryFilter({ search })(entry)).toBe(true);
});

test.each(['02188776656', '+55', '06655', '031', 'office'])('search %j finds nothing', (search) => {
  expect(createEntryFilter({ search })(entry)).toBe(false);
});

test('the stored tokens and the in-memory match agree', () => {
  const number = fc.stringMatching(/^\+?[1-9]\d{2,14}$/);
  const typedPrefix = fc.constantFrom('', '0', '00', '8');
  fc.assert(
    fc.property(number, typedPrefix, fc.nat(5), fc.nat(15), (value, prefix, start, end) => {
      const token = prefix + value.replace('+', '').slice(start, end);
      expect(matchesSearchToken(value, token)).toBe(createSearchTokens([value]).includes(token));
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('20 of the longest numbers in three indexes stay within the 40,000 index entries of a record', () => {
  const numbers = Array.from({ length: 20 }, (_, index) => `+49${String(10 + index).repeat(6)}1`);
  expect(3 * createSearchTokens(numbers).length).toBeLessThan(40_000);
});
