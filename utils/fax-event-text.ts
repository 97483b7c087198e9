import type { TFunction } from 'i18next';

import type { FaxEvent } from '@/domain/fax-events';
import type { Entry } from '@/domain/models/entry';

function getEventBody(t: TFunction, entry: Entry, firstNumberLabel: string): string {
  const isSent = entry.direction === 'sent';
  if (isSent && entry.numbers.length > 1) {
    return t('job.deliveredCount', {
      delivered: entry.deliveredCount,
      total: entry.numbers.length,
    });
  }
  const detail =
    isSent && entry.status === 'failed' && entry.lastError
      ? t(`job.shortReason.${entry.lastError}`)
      : t('common.pageCount', { count: entry.pageCount });
  return [firstNumberLabel, detail].join(t('common.separator'));
}

/** The text of a notification or an in-app banner. */
export function getFaxEventText(
  t: TFunction,
  event: FaxEvent,
  entry: Entry,
  firstNumberLabel: string,
): { title: string; body: string } {
  const isPartlyFailed =
    event === 'failed' && entry.direction === 'sent' && entry.deliveredCount > 0;
  return {
    title: t(`notifications.${isPartlyFailed ? 'partlyFailed' : event}`),
    body: getEventBody(t, entry, firstNumberLabel),
  };
}
