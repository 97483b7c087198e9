import { type ReactNode, memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { PageImage } from '@/components/pages/page-image';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACE } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/color-scheme-context';
import { useLocale } from '@/contexts/locale-context';
import type { Entry } from '@/domain/models/entry';
import { useNumberLabel } from '@/hooks/use-number-label';
import { formatDate } from '@/utils/format-date';

import { EntryStatusChip } from './entry-status-chip';
import type { RowItem } from './list-items';

export const THUMBNAIL_WIDTH = 40;

interface FaxRowProps extends RowItem {
  isSelected: boolean;
  /** Names a received fax as such, in a list that also has sent ones. */
  isDirectionShown: boolean;
  onPress(entry: Entry): void;
}

/** One row of a card. The card is drawn row by row, because the list is virtualised. */
export const FaxRow = memo(function FaxRow({
  entry,
  timeStyle,
  isFirst,
  isLast,
  isSelected,
  isDirectionShown,
  onPress,
}: FaxRowProps): ReactNode {
  const styles = useStyles();
  const { t, language } = useLocale();
  const { label, contactName, formattedNumber } = useNumberLabel(entry.numbers[0]);
  const recipientCount = entry.numbers.length;
  const hasManyRecipients = entry.direction === 'sent' && recipientCount > 1;
  const facts = [
    isDirectionShown && entry.direction === 'received' && t('common.status.received'),
    entry.pageCount > 0 && t('common.pageCount', { count: entry.pageCount }),
    contactName && !hasManyRecipients && formattedNumber,
    hasManyRecipients &&
      entry.status !== 'scheduled' &&
      t('job.deliveredCount', { delivered: entry.deliveredCount, total: recipientCount }),
  ].filter(Boolean);

  return (
    <Touchable
      testID={`fax-row-${entry.id}`}
      aria-current={isSelected}
      onPress={() => onPress(entry)}
      style={[
        styles.row,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
        isSelected && styles.selectedRow,
      ]}
    >
      <PageImage apiPath={entry.thumbnailUrl} style={styles.thumbnail} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text variant="label" style={styles.fill}>
            {hasManyRecipients
              ? t('archive.withOthers', { name: label, number: recipientCount - 1 })
              : label}
          </Text>
          {timeStyle !== 'none' && (
            <Text
              variant={entry.read ? 'detail' : 'detailStrong'}
              color={entry.read ? 'secondInk' : 'good'}
            >
              {formatDate(entry.createdAt, timeStyle === 'time' ? 'time' : 'dayMonth', language)}
            </Text>
          )}
        </View>
        <View style={styles.line}>
          <Text variant="detail" color="secondInk" style={styles.fill}>
            {facts.join(t('common.separator'))}
          </Text>
          {!entry.read && (
            <View accessible role="img" aria-label={t('archive.unread')} style={styles.unreadDot} />
          )}
          {timeStyle === 'dayAndTime' && (
            <Text variant="detail" color="secondInk">
              {formatDate(entry.createdAt, 'time', language)}
            </Text>
          )}
        </View>
        {entry.note !== '' && (
          <View style={styles.note}>
            <Icon name="notes" size={14} color="secondInk" />
            <Text variant="detail" color="secondInk" numberOfLines={1} style={styles.fill}>
              {entry.note}
            </Text>
          </View>
        )}
        <EntryStatusChip entry={entry} />
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      gap: SPACE.sm,
      paddingVertical: SPACE.sm,
      paddingHorizontal: SPACE.md,
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: colors.border,
      borderTopColor: colors.divider,
      backgroundColor: colors.card,
      outlineOffset: -3,
    },
    firstRow: {
      borderTopColor: colors.border,
      borderTopStartRadius: RADIUS.card,
      borderTopEndRadius: RADIUS.card,
    },
    lastRow: {
      borderBottomWidth: 1,
      borderBottomStartRadius: RADIUS.card,
      borderBottomEndRadius: RADIUS.card,
    },
    selectedRow: { backgroundColor: colors.mossTint },
    thumbnail: { width: THUMBNAIL_WIDTH, alignSelf: 'flex-start' },
    texts: { flex: 1, justifyContent: 'center', gap: SPACE.xxs },
    line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
    note: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xxs },
    fill: { flex: 1 },
    unreadDot: { width: 10, height: 10, borderRadius: RADIUS.pill, backgroundColor: colors.moss },
  }),
);
