import { type ReactNode, useState } from 'react';

import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { LARGE_CONTROL_HEIGHT, OUTLINE_WIDTH, RADIUS, SPACE } from '@/constants/layout';
import { useColors } from '@/contexts/color-scheme-context';
import { useTextStyle } from '@/hooks/use-text-style';

import { PickerFrame } from './picker-button';
import type { SystemPickerFieldProps } from './system-picker-field.types';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The browser's own date or time input. */
export function SystemPickerField({
  mode,
  label,
  value,
  minimumTime,
  maximumTime,
  onChange,
}: SystemPickerFieldProps): ReactNode {
  const colors = useColors();
  const { fontFamily, fontSize } = useTextStyle('input');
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
    <PickerFrame label={label}>
      <input
        required
        type={mode}
        aria-label={label}
        value={typedText ?? formatInput(value)}
        min={formatInput(minimumTime)}
        max={formatInput(maximumTime)}
        onChange={(event) => changeText(event.target.value)}
        onBlur={() => setTypedText(null)}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          height: LARGE_CONTROL_HEIGHT - 2 * OUTLINE_WIDTH,
          paddingInline: SPACE.md,
          border: 0,
          borderRadius: RADIUS.card,
          outlineColor: colors.moss,
          background: 'none',
          color: colors.ink,
          fontFamily,
          fontSize,
        }}
      />
    </PickerFrame>
  );
}
