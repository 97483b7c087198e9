import { addDays } from 'date-fns/addDays';

import { HOUR_MS, MINUTE_MS } from '@/domain/limits';

const MORNING_HOUR = 9;

/** A wall-clock reading in the device's zone. */
export interface LocalTime {
  /** Any instant of the day. */
  day: number;
  hours: number;
  minutes: number;
}

export function convertToLocalTime(time: number): LocalTime {
  const date = new Date(time);
  return { day: time, hours: date.getHours(), minutes: date.getMinutes() };
}

/** Returns null for a reading that is skipped when clocks go forward; Date would shift it silently. */
export function convertToEpochMs({ day, hours, minutes }: LocalTime): number | null {
  const date = new Date(day);
  date.setHours(hours, minutes, 0, 0);
  return date.getHours() === hours && date.getMinutes() === minutes ? date.getTime() : null;
}

export function getQuickScheduleTimes(now: number): { inAnHour: number; tomorrowMorning: number } {
  return {
    inAnHour: Math.round((now + HOUR_MS) / MINUTE_MS) * MINUTE_MS,
    tomorrowMorning: addDays(now, 1).setHours(MORNING_HOUR, 0, 0, 0),
  };
}
