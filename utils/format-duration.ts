import type { TFunction } from 'i18next';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/limits';

/** Returns "in 5 minutes", "in 22 hours" or "in 40 days". */
export function formatTimeRemaining(t: TFunction, durationMs: number): string {
  if (durationMs >= 2 * DAY_MS)
    return t('schedule.inDays', { count: Math.round(durationMs / DAY_MS) });
  if (durationMs >= 2 * HOUR_MS)
    return t('schedule.inHours', { count: Math.round(durationMs / HOUR_MS) });
  return t('schedule.inMinutes', { count: Math.max(1, Math.round(durationMs / MINUTE_MS)) });
}

/** Returns "48 s" or "1 min 48 s". */
export function formatCallDuration(t: TFunction, durationSec: number): string {
  const minutes = Math.floor(durationSec / 60);
  const seconds = durationSec % 60;
  return minutes === 0
    ? t('job.seconds', { seconds })
    : t('job.minutesAndSeconds', { minutes, seconds });
}
