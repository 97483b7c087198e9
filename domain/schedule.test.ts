import { DAY_MS, MINUTE_MS, SECOND_MS } from './limits';
import { getScheduleError } from './schedule';

const NOW = Date.UTC(2027, 0, 10, 6);

test.each([
  ['in the past', -MINUTE_MS, 'schedule_too_soon'],
  ['1 ms under 2 minutes ahead', 2 * MINUTE_MS - 1, 'schedule_too_soon'],
  ['2 minutes ahead', 2 * MINUTE_MS, null],
  ['90 days ahead', 90 * DAY_MS, null],
  ['1 ms over 90 days ahead', 90 * DAY_MS + 1, 'schedule_too_far'],
])('a time %s', (_name, leadMs, expectedError) => {
  expect(getScheduleError(NOW + leadMs, NOW)).toBe(expectedError);
});

test('toleranceMs shortens the minimum lead', () => {
  expect(getScheduleError(NOW + 100 * SECOND_MS, NOW, 20 * SECOND_MS)).toBeNull();
});

test('toleranceMs leaves the maximum lead unchanged', () => {
  expect(getScheduleError(NOW + 90 * DAY_MS + 1, NOW, 20 * SECOND_MS)).toBe('schedule_too_far');
});
