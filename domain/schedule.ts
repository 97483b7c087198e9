import { MAX_SCHEDULE_LEAD_MS, MIN_SCHEDULE_LEAD_MS } from './limits';

/** Each value is also an API error code. */
export type ScheduleError = 'schedule_too_soon' | 'schedule_too_far';

/**
 * Returns null when `scheduledAt` is from 2 minutes to 90 days after `now`, inclusive.
 * `toleranceMs` shortens the minimum lead: the server allows for the request's time in transit.
 */
export function getScheduleError(
  scheduledAt: number,
  now: number,
  toleranceMs = 0,
): ScheduleError | null {
  const leadMs = scheduledAt - now;
  if (leadMs < MIN_SCHEDULE_LEAD_MS - toleranceMs) return 'schedule_too_soon';
  if (leadMs > MAX_SCHEDULE_LEAD_MS) return 'schedule_too_far';
  return null;
}
