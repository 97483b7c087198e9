import { type ReactNode, useState } from 'react';

import { startOfDay } from 'date-fns/startOfDay';

import { useLocale } from '@/contexts/locale-context';
import { formatDate } from '@/utils/format-date';

import { JalaliCalendar } from './jalali-calendar';
import { PickerButton } from './picker-button';
import { SystemPickerField } from './system-picker-field';
import type { SystemPickerFieldProps } from './system-picker-field.types';

type DateFieldProps = Omit<SystemPickerFieldProps, 'mode'>;

/** Picks a day in the language's calendar. `onChange` receives the day's start in the device's zone. */
export function DateField(props: DateFieldProps): ReactNode {
  const { language } = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  const { label, value, onChange } = props;

  function selectDay(time: number): void {
    setIsExpanded(false);
    onChange(startOfDay(time).getTime());
  }

  if (language !== 'fa') return <SystemPickerField {...props} mode="date" onChange={selectDay} />;
  return (
    <PickerButton
      label={label}
      icon="calendar-today"
      valueText={value === null ? null : formatDate(value, 'fullDate', language)}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      {isExpanded && <JalaliCalendar {...props} onChange={selectDay} />}
    </PickerButton>
  );
}
