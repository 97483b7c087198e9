import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatScheduleDetail } from '@/components/schedule/schedule-text';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import { isCancellableStatus } from '@/domain/models/delivery';
import type { SentFax } from '@/domain/models/fax';
import type { JobActions } from '@/hooks/use-job-actions';
import { useServerTime } from '@/hooks/use-server-time';
import { useStartDraft } from '@/hooks/use-start-draft';
import { formatDayAndTime } from '@/utils/format-date';

interface JobSummaryProps {
  fax: SentFax;
  actions: JobActions;
}

/** The job's overall status, and the actions that apply to all of its recipients. */
export function JobSummary({ fax, actions }: JobSummaryProps): ReactNode {
  const locale = useLocale();
  const { t, language } = locale;
  const now = useServerTime();
  const { startJobEdit } = useStartDraft();
  const { entry, deliveries } = fax;
  const sendTime = fax.scheduledAt ?? entry.createdAt;
  const isScheduled = entry.status === 'scheduled';
  const hasSeveralRecipients = deliveries.length > 1;
  const cancellableCount = deliveries.filter(({ status }) => isCancellableStatus(status)).length;
  const canCancelAll = cancellableCount > (hasSeveralRecipients ? 1 : 0);
  const canResendAll = deliveries.filter(({ status }) => status === 'failed').length > 1;
  const facts = [
    t('common.pageCount', { count: entry.pageCount }),
    formatDayAndTime(sendTime, now, language),
  ];
  const buttonProps = {
    isDisabled: actions.isPending,
    size: 'compact',
    style: styles.button,
  } as const;

  return (
    <View>
      <Text role="heading" aria-level={2} aria-live="polite" variant="headline">
        {hasSeveralRecipients && entry.deliveredCount > 0
          ? t('job.deliveredCount', { delivered: entry.deliveredCount, total: deliveries.length })
          : t(`common.status.${entry.status}`)}
      </Text>
      <Text color="secondInk">{facts.join(t('common.separator'))}</Text>
      {isScheduled && <Text color="waiting">{formatScheduleDetail(locale, sendTime, now)}</Text>}
      {(isScheduled || canCancelAll || canResendAll) && (
        <View style={styles.buttons}>
          {isScheduled && (
            <Button {...buttonProps} label={t('job.sendNow')} onPress={actions.sendJobNow} />
          )}
          {isScheduled && (
            <Button
              {...buttonProps}
              variant="tonal"
              label={t('job.edit')}
              onPress={() => startJobEdit(fax)}
            />
          )}
          {canResendAll && (
            <Button
              {...buttonProps}
              label={t('job.resendAll')}
              onPress={() => actions.resendJob()}
            />
          )}
          {canCancelAll && (
            <Button
              {...buttonProps}
              variant="tonal"
              label={t(hasSeveralRecipients ? 'job.cancelAll' : 'job.cancel')}
              onPress={() => actions.cancelJob()}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs, marginTop: SPACE.md },
  button: { flexGrow: 1 },
});
