import { format as formatJalali } from 'date-fns-jalali/format';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format as formatGregorian } from 'date-fns/format';

import type { Language } from '@/domain/models/primitives';

import { localizeDigits } from './format-number';
import { i18n } from './i18n';

const DATE_PATTERNS = {
  time: { en: 'HH:mm', fa: 'HH:mm' },
  weekday: { en: 'EEE', fa: 'EEEE' },
  weekdayInitial: { en: 'EEEEE', fa: 'EEEEE' },
  day: { en: 'd', fa: 'd' },
  dayMonth: { en: 'd MMM', fa: 'd MMMM' },
  dayMonthYear: { en: 'd MMM yyyy', fa: 'd MMMM yyyy' },
  fullDate: { en: 'EEE d MMM yyyy', fa: 'EEEE d MMMM yyyy' },
  month: { en: 'MMMM', fa: 'MMMM' },
  monthYear: { en: 'MMMM yyyy', fa: 'MMMM yyyy' },
  year: { en: 'yyyy', fa: 'yyyy' },
  zoneOffset: { en: "'UTC'xxx", fa: "'UTC'xxx" },
} as const;

export type DateStyle = keyof typeof DATE_PATTERNS;

/** Formats in the device's time zone: Gregorian in English, Jalali in Persian. */
export function formatDate(time: number, style: DateStyle, language: Language): string {
  const format = language === 'fa' ? formatJalali : formatGregorian;
  return localizeDigits(format(time, DATE_PATTERNS[style][language]), language);
}

/** Compares years in the language's calendar. */
export function isSameYear(time: number, otherTime: number, language: Language): boolean {
  return formatDate(time, 'year', language) === formatDate(otherTime, 'year', language);
}

/** Returns "Today", "Yesterday", "Tomorrow" or the date, with the year when it differs. */
export function formatDay(time: number, now: number, language: Language): string {
  const t = i18n.getFixedT(language);
  const dayOffset = differenceInCalendarDays(time, now);
  if (dayOffset === 0) return t('common.today');
  if (dayOffset === -1) return t('common.yesterday');
  if (dayOffset === 1) return t('common.tomorrow');
  return formatDate(time, isSameYear(time, now, language) ? 'dayMonth' : 'dayMonthYear', language);
}

export function formatDayAndTime(time: number, now: number, language: Language): string {
  return i18n.getFixedT(language)('common.dayAndTime', {
    day: formatDay(time, now, language),
    time: formatDate(time, 'time', language),
  });
}
