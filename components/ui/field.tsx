import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { LARGE_CONTROL_HEIGHT, OUTLINE_WIDTH, RADIUS, SPACE } from '@/constants/layout';
import { createThemedStyles, useColors } from '@/contexts/color-scheme-context';
import { useLocale } from '@/contexts/locale-context';
import { useTextStyle } from '@/hooks/use-text-style';

import { DirectionView } from './direction-view';
import { FieldError } from './field-error';
import { Text } from './text';

export interface FieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, where a heading or icon already names the field. */
  isLabelHidden?: boolean;
  error?: string | null;
  /** Controls inside the outline, before and after the text. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Content inside the outline, above the text. */
  header?: ReactNode;
  /** For a phone number, which Persian does not mirror. */
  isLeftToRight?: boolean;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  isLabelHidden,
  error,
  leading,
  trailing,
  header,
  isLeftToRight,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: FieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const locale = useLocale();
  const direction = isLeftToRight ? 'ltr' : locale.direction;
  const { fontFamily, fontSize, lineHeight } = useTextStyle('input');
  const [isFocused, setIsFocused] = useState(false);
  // Typed text aligns by its own script; the placeholder follows the app's language.
  const isEmptyAndRtl = direction === 'rtl' && !inputProps.value;

  return (
    <View style={styles.container}>
      {!isLabelHidden && (
        <Text variant="detailStrong" color="secondInk">
          {label}
        </Text>
      )}
      <View style={[styles.outline, isFocused && styles.focused, !!error && styles.invalid]}>
        {header}
        <DirectionView direction={direction} style={styles.inputLine}>
          {leading}
          <TextInput
            aria-label={label}
            aria-invalid={!!error}
            placeholderTextColor={colors.secondInk}
            cursorColor={colors.moss}
            {...inputProps}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              { fontFamily, fontSize },
              !!leading && styles.inputAfterLeading,
              isEmptyAndRtl && styles.rightAligned,
              inputProps.multiline && [styles.multiline, { lineHeight }],
              style,
            ]}
          />
          {trailing}
        </DirectionView>
      </View>
      {!!error && <FieldError message={error} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    container: { gap: SPACE.xs },
    inputLine: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: LARGE_CONTROL_HEIGHT - 2 * OUTLINE_WIDTH,
    },
    outline: {
      borderRadius: RADIUS.card,
      borderWidth: OUTLINE_WIDTH,
      borderColor: colors.outline,
    },
    focused: { borderColor: colors.moss, boxShadow: `0 0 0 1px ${colors.moss}` },
    invalid: { borderColor: colors.bad, boxShadow: `0 0 0 1px ${colors.bad}` },
    input: {
      flex: 1,
      minWidth: 0,
      alignSelf: 'stretch',
      paddingStart: SPACE.md,
      paddingEnd: SPACE.md,
      color: colors.ink,
      // The field's own outline shows focus.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    inputAfterLeading: { paddingStart: SPACE.xs },
    rightAligned: { textAlign: 'right' },
    multiline: { minHeight: 120, paddingVertical: SPACE.sm, textAlignVertical: 'top' },
  }),
);
