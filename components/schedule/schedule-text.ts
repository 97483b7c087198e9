import type { Locale } from '@/contexts/locale-context';
import { getScheduleError } from '@/domain/schedule';
import { formatDate } from '@/utils/format-date';
import { formatTimeRemaining } from '@/utils/format-duration';
import { isolateLeftToRight } from '@/utils/format-number';

/** Returns the reason that `scheduledAt` cannot be used, or null. */
export function getScheduleProblem({ t }: Locale, scheduledAt: number, now: number): string | null {
  if (scheduledAt <= now) return t('schedule.hasPassed');
  const errorCode = getScheduleError(scheduledAt, now);
  return errorCode && t(`errors.${errorCode}`);
}

/** Returns "in 22 hours · UTC+03:30", with the offset that applies at `scheduledAt`. */
export function formatScheduleDetail(
  { t, language }: Locale,
  scheduledAt: number,
  now: number,
): string {
  const zoneOffset = isolateLeftToRight(formatDate(scheduledAt, 'zoneOffset', language), language);
  if (scheduledAt <= now) return zoneOffset;
  return [formatTimeRemaining(t, scheduledAt - now), zoneOffset].join(t('common.separator'));
}
