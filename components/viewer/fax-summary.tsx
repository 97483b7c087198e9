import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TARGET_SIZE, SCREEN_GUTTER, SPACE } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/color-scheme-context';
import { useLocale } from '@/contexts/locale-context';
import type { Entry } from '@/domain/models/entry';
import { useNumberLabel } from '@/hooks/use-number-label';
import { useServerTime } from '@/hooks/use-server-time';
import { formatDayAndTime } from '@/utils/format-date';

interface FaxSummaryProps {
  entry: Entry;
  /** A control at the end of the first line. */
  trailing: ReactNode;
  onEditNote(): void;
}

/** When the fax came and how long it is, then its note and any warning. */
export function FaxSummary({ entry, trailing, onEditNote }: FaxSummaryProps): ReactNode {
  const styles = useStyles();
  const { t, language } = useLocale();
  const now = useServerTime();
  const { contactName, formattedNumber } = useNumberLabel(entry.numbers[0]);
  const facts = [
    contactName && formattedNumber,
    formatDayAndTime(entry.createdAt, now, language),
    entry.pageCount > 0 && t('common.pageCount', { count: entry.pageCount }),
  ].filter(Boolean);

  return (
    <>
      <View style={styles.line}>
        <Text variant="detail" color="secondInk" style={styles.text}>
          {facts.join(t('common.separator'))}
        </Text>
        {trailing}
      </View>
      {entry.note !== '' && (
        <Touchable
          accessibilityHint={t('viewer.note.edit')}
          onPress={onEditNote}
          style={[styles.line, styles.note]}
        >
          <Icon name="notes" size={20} />
          <Text variant="detail" numberOfLines={2} style={styles.text}>
            {entry.note}
          </Text>
        </Touchable>
      )}
      {entry.status === 'incomplete' && (
        <Banner isFullWidth variant="warning" message={t('viewer.incomplete')} />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    line: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.xs,
      minHeight: MIN_TARGET_SIZE,
      paddingStart: SCREEN_GUTTER,
      paddingEnd: SPACE.xs,
    },
    note: { borderTopWidth: 1, borderTopColor: colors.divider, outlineOffset: -3 },
    text: { flex: 1 },
  }),
);
