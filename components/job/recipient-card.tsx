import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { StatusChip } from '@/components/ui/status-chip';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/layout';
import { type Locale, useLocale } from '@/contexts/locale-context';
import { type Delivery, isCancellableStatus } from '@/domain/models/delivery';
import type { SentFax } from '@/domain/models/fax';
import type { JobActions } from '@/hooks/use-job-actions';
import { useNumberLabel } from '@/hooks/use-number-label';
import { formatDate } from '@/utils/format-date';

import { AttemptHistory } from './attempt-history';

/** Says what happens next, or what the user can do. */
function getHint({ t, language }: Locale, delivery: Delivery, fax: SentFax): string | null {
  const { status, lastError, nextAttemptAt } = delivery;
  if (status === 'queued') return t('job.waitingForLine');
  if (status === 'awaiting_start') return t('job.waitingForStart');
  if (status === 'retry_waiting' && nextAttemptAt !== null) {
    return t('job.nextTry', {
      number: delivery.attemptsMade + 1,
      total: fax.options.retryAttempts,
      time: formatDate(nextAttemptAt, 'time', language),
    });
  }
  if (status !== 'failed' || lastError === null) return null;
  // The hint for no_fax_tone suggests Telefax mode, which this job may already use.
  return t(
    `job.hint.${lastError === 'no_fax_tone' && fax.options.telefaxMode ? 'start_timeout' : lastError}`,
  );
}

interface RecipientCardProps {
  fax: SentFax;
  delivery: Delivery;
  actions: JobActions;
}

export function RecipientCard({ fax, delivery, actions }: RecipientCardProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { label, contactName, formattedNumber } = useNumberLabel(delivery.toNumber);
  const { pageCount } = fax.document;
  const attempts = fax.attempts.filter((attempt) => attempt.deliveryId === delivery.id);
  const hint = getHint(locale, delivery, fax);
  const isOnlyRecipient = fax.deliveries.length === 1;
  const progress =
    delivery.status === 'sending'
      ? t('job.pageProgress', { sent: delivery.pagesSent, count: pageCount })
      : undefined;

  return (
    <Card layout="padded" role="group" aria-label={label}>
      <View style={styles.heading}>
        <View style={styles.names}>
          <Text variant="label">{label}</Text>
          {contactName !== null && (
            <Text variant="detail" color="secondInk">
              {formattedNumber}
            </Text>
          )}
        </View>
        <StatusChip status={delivery.status} detail={progress} />
      </View>
      {attempts.length > 0 && (
        <AttemptHistory
          attempts={attempts}
          pageCount={pageCount}
          referenceTime={fax.scheduledAt ?? fax.entry.createdAt}
        />
      )}
      {hint !== null && (
        <Text variant="detail" color="secondInk">
          {hint}
        </Text>
      )}
      {delivery.status === 'failed' && (
        <Button
          label={t('job.resend')}
          accessibilityLabel={t('job.actionFor', { action: t('job.resend'), name: label })}
          isDisabled={actions.isPending}
          onPress={() => actions.resendJob(delivery.id)}
        />
      )}
      {isCancellableStatus(delivery.status) && !isOnlyRecipient && (
        <Button
          variant="tonal"
          label={t('job.cancel')}
          accessibilityLabel={t('job.actionFor', { action: t('job.cancel'), name: label })}
          isDisabled={actions.isPending}
          onPress={() => actions.cancelJob(delivery.id)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACE.xs,
  },
  names: { flexShrink: 1 },
});
