import type { ReactNode } from 'react';

import { isSameDay } from 'date-fns/isSameDay';

import { StatusChip } from '@/components/ui/status-chip';
import { useLocale } from '@/contexts/locale-context';
import type { Entry, EntryStatus } from '@/domain/models/entry';
import { useServerTime } from '@/hooks/use-server-time';
import { formatDayAndTime } from '@/utils/format-date';

function TimedStatusChip({ status, time }: { status: EntryStatus; time: number }): ReactNode {
  const { language } = useLocale();
  return <StatusChip status={status} detail={formatDayAndTime(time, useServerTime(), language)} />;
}

/** A row's status with the fact that matters for it. A fax that was received whole has none. */
export function EntryStatusChip({ entry }: { entry: Entry }): ReactNode {
  const { t } = useLocale();
  if (entry.direction === 'received') {
    return entry.status !== 'received' && <StatusChip status={entry.status} />;
  }

  const { status, nextAttemptAt, finishedAt, lastError, pagesSent, pageCount } = entry;
  if ((status === 'scheduled' || status === 'retry_waiting') && nextAttemptAt !== null) {
    return <TimedStatusChip status={status} time={nextAttemptAt} />;
  }
  // A row is dated by its submission, which for a scheduled fax can be weeks earlier.
  if (status === 'delivered' && finishedAt !== null && !isSameDay(finishedAt, entry.createdAt)) {
    return <TimedStatusChip status={status} time={finishedAt} />;
  }
  if (status === 'sending') {
    return (
      <StatusChip
        status={status}
        detail={t('job.pageProgress', { sent: pagesSent, count: pageCount })}
      />
    );
  }
  if (status === 'failed' && lastError) {
    return <StatusChip status={status} detail={t(`job.shortReason.${lastError}`)} />;
  }
  return <StatusChip status={status} />;
}
