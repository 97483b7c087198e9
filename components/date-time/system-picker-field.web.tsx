import { type CSSProperties, type ReactNode, useState } from 'react';

import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { Text } from '@/components/ui/text';
import { LARGE_CONTROL_HEIGHT, OUTLINE_WIDTH, RADIUS, SPACE } from '@/constants/layout';
import { useColors } from '@/contexts/color-scheme-context';
import { useLocale } from '@/contexts/locale-context';
import { useTextStyle } from '@/hooks/use-text-style';
import { localizeDigits } from '@/utils/format-number';

import { PickerFrame } from './picker-button';
import type { SystemPickerFieldProps } from './system-picker-field.types';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

function useControlStyle(): CSSProperties {
  const colors = useColors();
  const { fontFamily, fontSize } = useTextStyle('input');
  return {
    boxSizing: 'border-box',
    width: '100%',
    height: LARGE_CONTROL_HEIGHT - 2 * OUTLINE_WIDTH,
    paddingInline: SPACE.md,
    border: 0,
    borderRadius: RADIUS.card,
    outlineColor: colors.moss,
    backgroundColor: colors.paper,
    color: colors.ink,
    fontFamily,
    fontSize,
  };
}

function BrowserInput({
  mode,
  label,
  value,
  minimumTime,
  maximumTime,
  onChange,
}: SystemPickerFieldProps): ReactNode {
  const style = useControlStyle();
  // Half-typed text is kept here, or the controlled value would overwrite it.
  const [typedText, setTypedText] = useState<string | null>(null);
  const formatInput = (time?: number | null): string =>
    typeof time === 'number' ? format(time, INPUT_PATTERNS[mode]) : '';

  function changeText(text: string): void {
    setTypedText(text);
    const isoText = mode === 'date' ? text : `${format(value ?? 0, INPUT_PATTERNS.date)}T${text}`;
    const time = parseISO(isoText).getTime();
    // A year that is still being typed, such as 0020, is before the epoch.
    if (text !== '' && time >= 0) onChange(time);
  }

  return (
    <input
      required
      type={mode}
      aria-label={label}
      value={typedText ?? formatInput(value)}
      min={formatInput(minimumTime)}
      max={formatInput(maximumTime)}
      onChange={(event) => changeText(event.target.value)}
      onBlur={() => setTypedText(null)}
      style={style}
    />
  );
}

interface NumberSelectProps {
  label: string;
  value: number;
  optionCount: number;
  onChange(value: number): void;
}

function NumberSelect({ label, value, optionCount, onChange }: NumberSelectProps): ReactNode {
  const style = useControlStyle();
  const { language } = useLocale();
  return (
    <select
      aria-label={label}
      value={value}
      onChange={(event) => onChange(Number(event.target.value))}
      style={{ ...style, width: 'auto' }}
    >
      {Array.from({ length: optionCount }, (_, option) => (
        <option key={option} value={option}>
          {localizeDigits(String(option).padStart(2, '0'), language)}
        </option>
      ))}
    </select>
  );
}

function TimeSelects({ value, onChange }: SystemPickerFieldProps): ReactNode {
  const { t } = useLocale();
  const date = new Date(value ?? 0);
  return (
    <div
      dir="ltr"
      style={{
        display: 'flex',
        alignItems: 'center',
        justifyContent: 'end',
        gap: SPACE.xs,
        paddingInline: SPACE.md,
      }}
    >
      <NumberSelect
        label={t('schedule.picker.hours')}
        value={date.getHours()}
        optionCount={24}
        onChange={(hours) => onChange(new Date(date).setHours(hours))}
      />
      <Text variant="input">:</Text>
      <NumberSelect
        label={t('schedule.picker.minutes')}
        value={date.getMinutes()}
        optionCount={60}
        onChange={(minutes) => onChange(new Date(date).setMinutes(minutes))}
      />
    </div>
  );
}

/** The browser's own input. Its time input ignores the page's language, so Persian gets selects. */
export function SystemPickerField(props: SystemPickerFieldProps): ReactNode {
  const { language } = useLocale();
  const Control = props.mode === 'time' && language === 'fa' ? TimeSelects : BrowserInput;
  return (
    <PickerFrame label={props.label}>
      <Control {...props} />
    </PickerFrame>
  );
}
