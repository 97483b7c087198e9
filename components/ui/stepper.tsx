import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/color-scheme-context';
import { useLocale } from '@/contexts/locale-context';
import { useAnnouncement } from '@/hooks/use-announcement';

import { IconButton } from './icon-button';
import { Text } from './text';

interface StepperProps {
  /** Names the two buttons for screen readers. */
  label: string;
  value: number;
  valueLabel: string;
  /** The selectable values, ascending. */
  steps: readonly number[];
  onValueChange(value: number): void;
}

export function Stepper({
  label,
  value,
  valueLabel,
  steps,
  onValueChange,
}: StepperProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const previousStep = steps.findLast((step) => step < value) ?? value;
  const nextStep = steps.find((step) => step > value) ?? value;
  const [hasChanged, setHasChanged] = useState(false);
  useAnnouncement(hasChanged ? valueLabel : undefined);

  function selectStep(step: number): void {
    setHasChanged(true);
    onValueChange(step);
  }

  return (
    <View style={styles.container}>
      <IconButton
        icon="remove"
        color="good"
        label={t('common.decrease', { name: label })}
        isDisabled={previousStep === value}
        onPress={() => selectStep(previousStep)}
      />
      <Text variant="label" isCentered aria-live="polite" style={styles.value}>
        {valueLabel}
      </Text>
      <IconButton
        icon="add"
        color="good"
        label={t('common.increase', { name: label })}
        isDisabled={nextStep === value}
        onPress={() => selectStep(nextStep)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    container: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.divider,
    },
    value: { minWidth: MIN_TARGET_SIZE },
  }),
);
