import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/field-error';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { SPACE } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import { SECOND_MS } from '@/domain/limits';
import { useServerTime } from '@/hooks/use-server-time';
import { formatDayAndTime } from '@/utils/format-date';

import { ScheduleForm } from './schedule-form';
import { formatScheduleDetail, getScheduleProblem } from './schedule-text';

interface ScheduleOptionProps {
  /** Null sends immediately. */
  scheduledAt: number | null;
  onChange(scheduledAt: number | null): void;
}

/** The Schedule row of Compose's options, with its picker. */
export function ScheduleOption({ scheduledAt, onChange }: ScheduleOptionProps): ReactNode {
  const locale = useLocale();
  const { t, language } = locale;
  const now = useServerTime(5 * SECOND_MS);
  const [isPicking, setIsPicking] = useState(false);
  const problem = scheduledAt !== null && getScheduleProblem(locale, scheduledAt, now);

  return (
    <View>
      <SwitchRow
        icon="schedule"
        title={t('schedule.title')}
        detail={t('schedule.description')}
        value={scheduledAt !== null}
        onValueChange={(isOn) => (isOn ? setIsPicking(true) : onChange(null))}
      />
      {scheduledAt !== null && (
        <Row
          icon="edit-calendar"
          title={formatDayAndTime(scheduledAt, now, language)}
          detail={formatScheduleDetail(locale, scheduledAt, now)}
          accessibilityHint={t('schedule.change')}
          onPress={() => setIsPicking(true)}
        />
      )}
      {!!problem && (
        <View style={styles.problem}>
          <FieldError message={problem} />
        </View>
      )}
      <Sheet
        isVisible={isPicking}
        title={t('schedule.sheetTitle')}
        onClose={() => setIsPicking(false)}
      >
        <ScheduleForm
          initialTime={scheduledAt}
          now={now}
          onSubmit={(time) => {
            setIsPicking(false);
            onChange(time);
          }}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  problem: { paddingBottom: SPACE.sm, paddingHorizontal: SPACE.md },
});
