import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { LARGE_CONTROL_HEIGHT, OUTLINE_WIDTH, RADIUS, SPACE } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/color-scheme-context';
import { useLocale } from '@/contexts/locale-context';

interface PickerFrameProps extends PropsWithChildren {
  label: string;
}

/** A label above an outline that matches Field. */
export function PickerFrame({ label, children }: PickerFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Text variant="detailStrong" color="secondInk">
        {label}
      </Text>
      <View style={styles.outline}>{children}</View>
    </View>
  );
}

interface PickerButtonProps extends PickerFrameProps {
  valueText: string | null;
  icon: IconName;
  onPress(): void;
}

/** Shows a picker's value. `children` is the picker itself, where it opens inline. */
export function PickerButton({
  label,
  valueText,
  icon,
  onPress,
  children,
}: PickerButtonProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const text = valueText ?? t('schedule.picker.choose');
  return (
    <PickerFrame label={label}>
      <Touchable aria-label={`${label}: ${text}`} onPress={onPress} style={styles.button}>
        <Text variant="input" color={valueText ? 'ink' : 'secondInk'} style={styles.value}>
          {text}
        </Text>
        <Icon name={icon} />
      </Touchable>
      {children}
    </PickerFrame>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    container: { gap: SPACE.xs },
    outline: { borderRadius: RADIUS.card, borderWidth: OUTLINE_WIDTH, borderColor: colors.outline },
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: LARGE_CONTROL_HEIGHT - 2 * OUTLINE_WIDTH,
      paddingHorizontal: SPACE.md,
      borderRadius: RADIUS.card,
    },
    value: { flex: 1 },
  }),
);
