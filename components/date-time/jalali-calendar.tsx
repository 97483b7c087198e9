import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { addMonths } from 'date-fns-jalali/addMonths';
import { endOfMonth } from 'date-fns-jalali/endOfMonth';
import { startOfMonth } from 'date-fns-jalali/startOfMonth';
import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfDay } from 'date-fns/endOfDay';
import { isSameDay } from 'date-fns/isSameDay';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { DISABLED_OPACITY, MIN_TARGET_SIZE, RADIUS, SPACE } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/color-scheme-context';
import { useLocale } from '@/contexts/locale-context';
import { useServerTime } from '@/hooks/use-server-time';
import { formatDate } from '@/utils/format-date';

import type { SystemPickerFieldProps } from './system-picker-field.types';

const DAYS_PER_WEEK = 7;

type JalaliCalendarProps = Omit<SystemPickerFieldProps, 'mode' | 'label'>;

/** A month grid in the Persian calendar, which neither Android's nor a browser's picker has. */
export function JalaliCalendar({
  value,
  minimumTime = 0,
  maximumTime = Infinity,
  onChange,
}: JalaliCalendarProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const now = useServerTime();
  const [monthStart, setMonthStart] = useState(() => startOfMonth(value ?? now));
  const monthEnd = endOfMonth(monthStart);
  const days = eachDayOfInterval({ start: monthStart, end: monthEnd }).map(Number);
  // The week starts on Saturday, and getDay counts from Sunday.
  const leadingCellCount = (monthStart.getDay() + 1) % DAYS_PER_WEEK;

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-left"
          label={t('schedule.picker.previousMonth')}
          isDisabled={Number(monthStart) <= minimumTime}
          onPress={() => setMonthStart(addMonths(monthStart, -1))}
        />
        <Text variant="label" aria-live="polite">
          {formatDate(Number(monthStart), 'monthYear', 'fa')}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('schedule.picker.nextMonth')}
          isDisabled={Number(monthEnd) >= maximumTime}
          onPress={() => setMonthStart(addMonths(monthStart, 1))}
        />
      </View>
      <View style={styles.grid}>
        {Array.from({ length: DAYS_PER_WEEK + leadingCellCount }, (_, cellIndex) => (
          <View key={cellIndex} aria-hidden style={styles.cell}>
            <Text variant="caption" color="secondInk">
              {cellIndex < DAYS_PER_WEEK &&
                formatDate(
                  Number(addDays(monthStart, cellIndex - leadingCellCount)),
                  'weekdayInitial',
                  'fa',
                )}
            </Text>
          </View>
        ))}
        {days.map((day) => {
          const isSelected = value !== null && isSameDay(day, value);
          const isDisabled = Number(endOfDay(day)) < minimumTime || day > maximumTime;
          return (
            <Touchable
              key={day}
              aria-label={formatDate(day, 'fullDate', 'fa')}
              disabled={isDisabled}
              onPress={() => onChange(day)}
              style={[styles.cell, styles.dayCell, isDisabled && styles.disabled]}
            >
              <View
                style={[
                  styles.day,
                  isSameDay(day, now) && styles.today,
                  isSelected && styles.selected,
                ]}
              >
                <Text color={isSelected ? 'onMoss' : 'ink'} maxFontSizeMultiplier={1.3}>
                  {formatDate(day, 'day', 'fa')}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    calendar: { padding: SPACE.xxs, borderTopWidth: 1, borderTopColor: colors.divider },
    header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
    // Just under a seventh, so that rounding never wraps the last column.
    cell: { width: '14.28%', alignItems: 'center', justifyContent: 'center' },
    dayCell: { height: MIN_TARGET_SIZE, borderRadius: RADIUS.pill },
    day: {
      width: 36,
      height: 36,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: RADIUS.pill,
    },
    today: { borderWidth: 1, borderColor: colors.moss },
    selected: { backgroundColor: colors.moss },
    disabled: { opacity: DISABLED_OPACITY },
  }),
);
