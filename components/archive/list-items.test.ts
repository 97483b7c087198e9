import { LOCALES } from '@/contexts/locale-context';
import { createReceivedEntry, createSentEntry } from '@/test/app/support/archive-fixtures';

import { formatDateRange, getDayStart } from './date-range';
import { type EntrySection, groupByDate, groupLiveJobs } from './list-items';

const parseLocalTime = (text: string) => new Date(text).getTime();
const NOW = parseLocalTime('2027-01-08T12:00');
const ENTRIES = [
  '2027-01-08T00:00',
  '2027-01-07T23:59',
  '2027-01-02T09:00',
  '2026-12-25T09:00',
  '2026-12-20T09:00',
].map((time, index) => createReceivedEntry(String(index), { createdAt: parseLocalTime(time) }));

function describeSections(sections: EntrySection[]) {
  return sections.map(({ title, entries }) => [title, ...entries.map((entry) => entry.id)]);
}

test('rows are grouped by the device’s days, then by month', () => {
  expect(describeSections(groupByDate(ENTRIES, NOW, LOCALES.en))).toEqual([
    ['Today', '0'],
    ['Yesterday', '1'],
    ['January', '2'],
    ['December 2026', '3', '4'],
  ]);
});

test('Persian groups by Jalali month', () => {
  expect(describeSections(groupByDate(ENTRIES.slice(2), NOW, LOCALES.fa))).toEqual([
    ['دی', '2', '3'],
    ['آذر', '4'],
  ]);
});

test('upcoming jobs are ordered soonest first, after those in progress', () => {
  const jobs = [
    createSentEntry('later', { status: 'scheduled', nextAttemptAt: 30 }),
    createSentEntry('delivered'),
    createSentEntry('sooner', { status: 'scheduled', nextAttemptAt: 10 }),
    createSentEntry('retry', { status: 'retry_waiting', nextAttemptAt: 20 }),
    createSentEntry('sending', { status: 'sending' }),
  ];
  expect(describeSections(groupLiveJobs(jobs, LOCALES.en))).toEqual([
    ['In progress', 'sending'],
    ['Upcoming', 'sooner', 'retry', 'later'],
  ]);
});

test('a date range is labelled with its last included day', () => {
  const range = { fromTime: getDayStart(NOW, -6), toTime: getDayStart(NOW, -2) };
  expect(formatDateRange(range, NOW, LOCALES.en)).toBe('2 Jan – 5 Jan');
});
