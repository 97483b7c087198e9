import type { ReactNode } from 'react';

import { getCalendars } from 'expo-localization';
import { router } from 'expo-router';

import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { useLocale } from '@/contexts/locale-context';
import { getReportPath } from '@/domain/api/file-paths';
import type { SentFax } from '@/domain/models/fax';
import { useSharing } from '@/hooks/use-sharing';

interface JobRecordsProps {
  fax: SentFax;
}

/** The transmission report, and the options that the job was sent with. */
export function JobRecords({ fax }: JobRecordsProps): ReactNode {
  const { t, language } = useLocale();
  const { shareApiFile, isSharing } = useSharing();
  const { options, replyToId } = fax;

  function shareReport(): void {
    const query = new URLSearchParams({ language, timeZone: getCalendars()[0].timeZone ?? 'UTC' });
    shareApiFile(`${getReportPath(fax.entry.id)}?${query}`, 'transmission-report.pdf');
  }

  return (
    <Card>
      <Row
        icon="receipt-long"
        title={t('job.report')}
        detail={t('job.reportDetail')}
        disabled={isSharing}
        onPress={shareReport}
      />
      {replyToId !== null && (
        <Row
          icon="reply"
          title={t('job.replyTo')}
          onPress={() => router.push(`/fax/${replyToId}`)}
        />
      )}
      {options.retryEnabled && (
        <Row
          icon="replay"
          title={t('compose.options.retry')}
          detail={t('compose.options.retryOn', {
            count: options.retryAttempts,
            minutes: options.retryIntervalMin,
          })}
        />
      )}
      {options.telefaxMode && <Row icon="record-voice-over" title={t('compose.options.telefax')} />}
    </Card>
  );
}
