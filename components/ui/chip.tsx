import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from '@/constants/layout';
import { useColors } from '@/contexts/color-scheme-context';

import { Icon, type IconName } from './icon';
import { createSpaceKeyProps } from './space-key';
import { Text } from './text';

type Variant = 'outlined' | 'filled' | 'tonal' | 'invalid';

const VARIANT_COLORS: Record<Variant, { label: ColorName; border: ColorName; fill?: ColorName }> = {
  outlined: { label: 'ink', border: 'outline' },
  filled: { label: 'onMoss', border: 'moss', fill: 'moss' },
  tonal: { label: 'good', border: 'goodTint', fill: 'goodTint' },
  invalid: { label: 'bad', border: 'bad', fill: 'badTint' },
};

interface ChipProps {
  label: string;
  onPress(): void;
  /** With `radio` or `checkbox`, `isChecked` is announced and selects the filled variant. */
  role?: 'button' | 'radio' | 'checkbox';
  isChecked?: boolean;
  variant?: Variant;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

/** A 36-point pill inside a 48-point target, so rows of chips need no vertical gap. */
export function Chip({
  label,
  onPress,
  role = 'button',
  isChecked = false,
  variant = isChecked ? 'filled' : 'outlined',
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const colors = useColors();
  const { label: labelColor, border, fill } = VARIANT_COLORS[variant];
  const checkableProps =
    role === 'button' ? {} : { 'aria-checked': isChecked, ...createSpaceKeyProps(onPress) };
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      {...checkableProps}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View
        style={[
          styles.pill,
          { borderColor: colors[border] },
          fill && { backgroundColor: colors[fill] },
        ]}
      >
        {icon && <Icon name={icon} size={18} color={labelColor} />}
        <Text variant="detailStrong" color={labelColor} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={labelColor} />}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  pressed: { opacity: 0.7 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xxs,
    minWidth: MIN_TARGET_SIZE,
    minHeight: 36,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
