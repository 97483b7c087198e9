import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { Locale } from '@/contexts/locale-context';
import type { ArchiveFilters } from '@/domain/models/entry';
import { formatDay } from '@/utils/format-date';

export type DateRange = Pick<ArchiveFilters, 'fromTime' | 'toTime'>;

/** Returns the start of the day that is `dayOffset` days from `time`, in the device's zone. */
export function getDayStart(time: number, dayOffset: number): number {
  return startOfDay(addDays(time, dayOffset)).getTime();
}

/** Returns null when the range has no bounds. `toTime` is exclusive, so the day before it is named. */
export function formatDateRange(
  { fromTime, toTime }: DateRange,
  now: number,
  { t, language }: Locale,
): string | null {
  const from = fromTime === undefined ? null : formatDay(fromTime, now, language);
  const to = toTime === undefined ? null : formatDay(getDayStart(toTime, -1), now, language);
  if (from === to) return from;
  if (to === null) return t('archive.dates.since', { from });
  if (from === null) return t('archive.dates.until', { to });
  return t('archive.dates.between', { from, to });
}
