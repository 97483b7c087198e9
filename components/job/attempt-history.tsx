import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isSameDay } from 'date-fns/isSameDay';
import type { TFunction } from 'i18next';

import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/color-scheme-context';
import { useLocale } from '@/contexts/locale-context';
import type { Attempt } from '@/domain/models/delivery';
import { formatDate } from '@/utils/format-date';
import { formatCallDuration } from '@/utils/format-duration';

function describeResult(t: TFunction, { result, reason }: Attempt): string {
  if (result === null) return t('job.callInProgress');
  return result === 'ok' ? t('job.callSucceeded') : t(`job.reason.${reason ?? result}`);
}

function describeCall(t: TFunction, attempt: Attempt, pageCount: number): string {
  const facts = [
    attempt.pagesSent > 0 && t('job.pageProgress', { sent: attempt.pagesSent, count: pageCount }),
    attempt.durationSec > 0 && formatCallDuration(t, attempt.durationSec),
    attempt.isManual && t('job.resentManually'),
  ];
  return facts.filter(Boolean).join(t('common.separator'));
}

interface AttemptHistoryProps {
  attempts: Attempt[];
  pageCount: number;
  /** The time shown in the job's heading. An attempt on another day shows its date. */
  referenceTime: number;
}

export function AttemptHistory({
  attempts,
  pageCount,
  referenceTime,
}: AttemptHistoryProps): ReactNode {
  const styles = useStyles();
  const { t, language } = useLocale();
  return (
    <View role="list" aria-label={t('job.attemptHistory')} style={styles.history}>
      {attempts.map((attempt) => {
        const callFacts = describeCall(t, attempt, pageCount);
        return (
          <View key={attempt.id} role="listitem" accessible style={styles.attempt}>
            <Text variant="detail" color="secondInk" style={styles.time}>
              {formatDate(attempt.startedAt, 'time', language)}
              {!isSameDay(attempt.startedAt, referenceTime) &&
                `\n${formatDate(attempt.startedAt, 'dayMonth', language)}`}
            </Text>
            <View style={styles.texts}>
              <Text variant="detail">{describeResult(t, attempt)}</Text>
              {callFacts !== '' && (
                <Text variant="detail" color="secondInk">
                  {callFacts}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    history: {
      gap: SPACE.xs,
      paddingStart: SPACE.sm,
      borderStartWidth: 2,
      borderStartColor: colors.border,
    },
    attempt: { flexDirection: 'row', gap: SPACE.sm },
    time: { minWidth: 44, fontVariant: ['tabular-nums'] },
    texts: { flex: 1 },
  }),
);
