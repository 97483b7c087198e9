import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateField } from '@/components/date-time/date-field';
import { SystemPickerField } from '@/components/date-time/system-picker-field';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { SPACE } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import { MAX_SCHEDULE_LEAD_MS } from '@/domain/limits';
import { formatDayAndTime } from '@/utils/format-date';
import {
  type LocalTime,
  convertToEpochMs,
  convertToLocalTime,
  getQuickScheduleTimes,
} from '@/utils/local-time';

import { formatScheduleDetail, getScheduleProblem } from './schedule-text';

const QUICK_CHOICES = ['inAnHour', 'tomorrowMorning'] as const;

interface Selection {
  localTime: LocalTime;
  /** Kept beside `localTime`, which is ambiguous in the hour that repeats when clocks go back. */
  time: number | null;
}

function createSelection(time: number): Selection {
  return { localTime: convertToLocalTime(time), time };
}

/**
 * Every reading exists on 1 January. The year is the current one, because Hermes applies the zone's
 * current standard offset to past years, and the system's picker applies the historical one.
 */
function getTimePickerValue({ hours, minutes }: LocalTime, now: number): number {
  return new Date(new Date(now).getFullYear(), 0, 1, hours, minutes).getTime();
}

interface ScheduleFormProps {
  initialTime: number | null;
  now: number;
  onSubmit(scheduledAt: number): void;
}

export function ScheduleForm({ initialTime, now, onSubmit }: ScheduleFormProps): ReactNode {
  const locale = useLocale();
  const { t, language } = locale;
  const quickTimes = getQuickScheduleTimes(now);
  const [{ localTime, time }, setSelection] = useState(() =>
    createSelection(initialTime !== null && initialTime > now ? initialTime : quickTimes.inAnHour),
  );
  const problem = time === null ? t('schedule.skippedTime') : getScheduleProblem(locale, time, now);
  const validTime = problem === null ? time : null;

  function changeLocalTime(changes: Partial<LocalTime>): void {
    const nextLocalTime = { ...localTime, ...changes };
    setSelection({ localTime: nextLocalTime, time: convertToEpochMs(nextLocalTime) });
  }

  return (
    <>
      <View style={styles.quickChoices}>
        {QUICK_CHOICES.map((choice) => (
          <Chip
            key={choice}
            label={t(`schedule.${choice}`)}
            variant={quickTimes[choice] === time ? 'filled' : 'outlined'}
            onPress={() => setSelection(createSelection(quickTimes[choice]))}
          />
        ))}
      </View>
      <DateField
        label={t('schedule.date')}
        value={localTime.day}
        minimumTime={now}
        maximumTime={now + MAX_SCHEDULE_LEAD_MS}
        onChange={(day) => changeLocalTime({ day })}
      />
      <SystemPickerField
        mode="time"
        label={t('schedule.time')}
        value={getTimePickerValue(localTime, now)}
        onChange={(pickedTime) =>
          changeLocalTime({ ...convertToLocalTime(pickedTime), day: localTime.day })
        }
      />
      {problem !== null && <Banner variant="error" message={problem} />}
      {validTime !== null && (
        <Banner
          icon="schedule"
          title={formatDayAndTime(validTime, now, language)}
          message={formatScheduleDetail(locale, validTime, now)}
        />
      )}
      <Button
        size="large"
        label={t('schedule.confirm')}
        isDisabled={validTime === null}
        onPress={() => validTime !== null && onSubmit(validTime)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  quickChoices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xs },
});
