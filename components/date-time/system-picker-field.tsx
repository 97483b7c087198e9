import { type ReactNode, use, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import { ColorSchemeContext, useColors } from '@/contexts/color-scheme-context';
import { useLocale } from '@/contexts/locale-context';
import { useServerTime } from '@/hooks/use-server-time';
import { formatDate } from '@/utils/format-date';

import { PickerButton } from './picker-button';
import type { SystemPickerFieldProps } from './system-picker-field.types';

const MODES = {
  date: { icon: 'calendar-today', dateStyle: 'fullDate', iosDisplay: 'inline' },
  time: { icon: 'schedule', dateStyle: 'time', iosDisplay: 'spinner' },
} as const;

/** The system's date or time picker: a dialog on Android, and inline on iOS. */
export function SystemPickerField({
  mode,
  label,
  value,
  minimumTime,
  maximumTime,
  onChange,
}: SystemPickerFieldProps): ReactNode {
  const colors = useColors();
  const colorScheme = use(ColorSchemeContext);
  const { language } = useLocale();
  const now = useServerTime();
  const [isExpanded, setIsExpanded] = useState(false);
  const { icon, dateStyle, iosDisplay } = MODES[mode];
  const shownTime = value ?? Math.min(Math.max(now, minimumTime ?? now), maximumTime ?? Infinity);
  const pickerProps = {
    mode,
    value: new Date(shownTime),
    minimumDate: minimumTime === undefined ? undefined : new Date(minimumTime),
    maximumDate: maximumTime === undefined ? undefined : new Date(maximumTime),
    onValueChange: (_event: unknown, date: Date): void => onChange(date.getTime()),
  };

  function openPicker(): void {
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true });
      return;
    }
    // The iOS picker reports nothing when its highlighted day is tapped.
    if (value === null) onChange(shownTime);
    setIsExpanded(!isExpanded);
  }

  return (
    <PickerButton
      label={label}
      icon={icon}
      valueText={value === null ? null : formatDate(value, dateStyle, language)}
      onPress={openPicker}
    >
      {isExpanded && (
        <DateTimePicker
          {...pickerProps}
          display={iosDisplay}
          accentColor={colors.moss}
          themeVariant={colorScheme}
          style={styles.picker}
        />
      )}
    </PickerButton>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center', maxWidth: '100%' },
});
