import { startOfMonth as startOfJalaliMonth } from 'date-fns-jalali/startOfMonth';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subDays } from 'date-fns/subDays';

import type { Locale } from '@/contexts/locale-context';
import type { Entry, SentEntry } from '@/domain/models/entry';
import { isLiveJob } from '@/services/archive/list-filters';
import { formatDate, isSameYear } from '@/utils/format-date';

export interface EntrySection {
  title: string;
  entries: Entry[];
  /** What a row shows of its `createdAt`, given what the title already says. */
  timeStyle: 'none' | 'time' | 'dayAndTime';
}

export interface RowItem extends Pick<EntrySection, 'timeStyle'> {
  entry: Entry;
  isFirst: boolean;
  isLast: boolean;
}

export type ListItem =
  | { type: 'header'; key: string }
  | { type: 'title'; key: string; title: string }
  | { type: 'row'; key: string; row: RowItem };

/** Returns the empty section that `time` belongs in, and the time at which that section starts. */
function createDateSection(
  time: number,
  now: number,
  { t, language }: Locale,
): EntrySection & { start: Date } {
  const today = startOfDay(now);
  const yesterday = subDays(today, 1);
  if (time >= today.getTime()) {
    return { title: t('common.today'), start: today, timeStyle: 'time', entries: [] };
  }
  if (time >= yesterday.getTime()) {
    return { title: t('common.yesterday'), start: yesterday, timeStyle: 'time', entries: [] };
  }
  return {
    title: formatDate(time, isSameYear(time, now, language) ? 'month' : 'monthYear', language),
    start: language === 'fa' ? startOfJalaliMonth(time) : startOfMonth(time),
    timeStyle: 'dayAndTime',
    entries: [],
  };
}

/** Groups `entries`, newest first, under Today, Yesterday and the months of the language's calendar. */
export function groupByDate(entries: Entry[], now: number, locale: Locale): EntrySection[] {
  const sections: ReturnType<typeof createDateSection>[] = [];
  for (const entry of entries) {
    let section = sections.at(-1);
    if (!section || entry.createdAt < section.start.getTime()) {
      section = createDateSection(entry.createdAt, now, locale);
      sections.push(section);
    }
    section.entries.push(entry);
  }
  return sections;
}

function isUpcomingJob(entry: Entry): entry is SentEntry {
  return entry.status === 'scheduled' || entry.status === 'retry_waiting';
}

/** Groups the live jobs in `entries`: those going out now, then the upcoming ones, soonest first. */
export function groupLiveJobs(entries: Entry[], { t }: Locale): EntrySection[] {
  const activeJobs = entries.filter((entry) => isLiveJob(entry) && !isUpcomingJob(entry));
  const upcomingJobs = entries
    .filter(isUpcomingJob)
    .sort((first, second) => (first.nextAttemptAt ?? 0) - (second.nextAttemptAt ?? 0));
  const sections: EntrySection[] = [
    { title: t('archive.sections.active'), entries: activeJobs, timeStyle: 'none' },
    { title: t('archive.sections.upcoming'), entries: upcomingJobs, timeStyle: 'none' },
  ];
  return sections.filter((section) => section.entries.length > 0);
}

/**
 * The header is an item because FlashList keeps its first visible item in place. At the top of the
 * list that is then always the header, so a new section appears below it and not above the screen.
 */
export function flattenSections(sections: EntrySection[]): ListItem[] {
  const sectionItems = sections.flatMap(({ title, entries, timeStyle }): ListItem[] => [
    { type: 'title', key: `title:${title}`, title },
    ...entries.map((entry, index): ListItem => {
      const row = { entry, timeStyle, isFirst: index === 0, isLast: index === entries.length - 1 };
      return { type: 'row', key: `row:${entry.id}`, row };
    }),
  ]);
  return [{ type: 'header', key: 'header' }, ...sectionItems];
}
