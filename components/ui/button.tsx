import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { ScalingPressable } from '@/components/deferred/animations';
import type { ColorName } from '@/constants/colors';
import {
  DISABLED_OPACITY,
  LARGE_CONTROL_HEIGHT,
  MIN_TARGET_SIZE,
  OUTLINE_WIDTH,
  RADIUS,
  SPACE,
} from '@/constants/layout';
import { useColors } from '@/contexts/color-scheme-context';
import { playHaptic } from '@/services/haptics';

import { Icon, type IconName } from './icon';
import { Text } from './text';

type Variant = 'filled' | 'tonal' | 'outlined' | 'plain' | 'destructive';

const VARIANT_COLORS: Record<Variant, { label: ColorName; fill?: ColorName; border?: ColorName }> =
  {
    filled: { label: 'onMoss', fill: 'moss' },
    tonal: { label: 'good', fill: 'divider' },
    outlined: { label: 'good', border: 'moss' },
    plain: { label: 'good' },
    destructive: { label: 'onMoss', fill: 'bad' },
  };

const SIZE_STYLES = {
  /** For a row of buttons on a narrow screen. */
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACE.sm },
  regular: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACE.lg },
  large: { minHeight: LARGE_CONTROL_HEIGHT, paddingHorizontal: SPACE.xl },
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: Variant;
  size?: keyof typeof SIZE_STYLES;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'regular',
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { label: labelColor, fill, border } = VARIANT_COLORS[variant];

  return (
    <ScalingPressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => {
        playHaptic('press');
        onPress();
      }}
      style={[
        styles.button,
        SIZE_STYLES[size],
        fill && { backgroundColor: colors[fill] },
        border && { borderColor: colors[border], borderWidth: OUTLINE_WIDTH },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={labelColor} />}
      <Text
        variant={size === 'large' ? 'button' : 'label'}
        color={labelColor}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </ScalingPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.xxs,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});
