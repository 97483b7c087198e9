import { formatDate, formatDay, formatDayAndTime } from './format-date';

const NOW = new Date(2027, 0, 8, 10, 30).getTime();

test('Persian dates use the Jalali calendar and Persian digits', () => {
  expect(formatDate(NOW, 'dayMonthYear', 'fa')).toBe('۱۸ دی ۱۴۰۵');
});

test('the next calendar day is "Tomorrow", even when under 24 hours away', () => {
  expect(formatDayAndTime(new Date(2027, 0, 9, 9).getTime(), NOW, 'en')).toBe('Tomorrow, 09:00');
});

test.each([
  ['en', '25 Dec 2026'],
  ['fa', '۴ دی'],
] as const)('in %s the year shows only when that calendar’s year differs', (language, expected) => {
  expect(formatDay(new Date(2026, 11, 25).getTime(), NOW, language)).toBe(expected);
});
