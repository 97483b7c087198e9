import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateField } from '@/components/date-time/date-field';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { FieldError } from '@/components/ui/field-error';
import { SPACE } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import { useServerTime } from '@/hooks/use-server-time';

import { type DateRange, getDayStart } from './date-range';

const PRESET_DAY_COUNTS = [7, 30];

interface DateRangeFormProps {
  initialRange: DateRange;
  onSubmit(range: DateRange): void;
}

export function DateRangeForm({ initialRange, onSubmit }: DateRangeFormProps): ReactNode {
  const { t } = useLocale();
  const now = useServerTime();
  const [fromTime, setFromTime] = useState(initialRange.fromTime);
  const [toTime, setToTime] = useState(initialRange.toTime);
  const isReversed = (fromTime ?? 0) >= (toTime ?? Infinity);

  return (
    <>
      <View style={styles.presets}>
        <Chip label={t('archive.dates.any')} onPress={() => onSubmit({})} />
        {PRESET_DAY_COUNTS.map((dayCount) => (
          <Chip
            key={dayCount}
            label={t('archive.dates.lastDays', { number: dayCount })}
            onPress={() => onSubmit({ fromTime: getDayStart(now, 1 - dayCount) })}
          />
        ))}
      </View>
      <DateField
        label={t('archive.dates.from')}
        value={fromTime ?? null}
        maximumTime={now}
        onChange={(time) => setFromTime(Math.max(0, time))}
      />
      <DateField
        label={t('archive.dates.to')}
        value={toTime === undefined ? null : getDayStart(toTime, -1)}
        minimumTime={fromTime}
        maximumTime={now}
        onChange={(time) => setToTime(getDayStart(time, 1))}
      />
      {isReversed && <FieldError message={t('archive.dates.reversed')} />}
      <Button
        size="large"
        label={t('common.done')}
        isDisabled={isReversed}
        onPress={() => onSubmit({ fromTime, toTime })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xs },
});
