import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { SPACE } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import { useNumberLabel } from '@/hooks/use-number-label';

const CHIP_KINDS = {
  recipient: { labelKey: 'common.remove', chipProps: { variant: 'tonal', trailingIcon: 'close' } },
  recent: { labelKey: 'compose.recipients.addNumber', chipProps: { icon: 'history' } },
  suggestion: { labelKey: 'compose.recipients.useNumber', chipProps: { icon: 'add' } },
} as const;

interface NumberChipProps {
  kind: keyof typeof CHIP_KINDS;
  number: string;
  onPress(number: string): void;
}

function NumberChip({ kind, number, onPress }: NumberChipProps): ReactNode {
  const { t } = useLocale();
  const { contactName, formattedNumber } = useNumberLabel(number);
  const { labelKey, chipProps } = CHIP_KINDS[kind];
  // A contact can have several numbers, so the one that is dialled always shows.
  const name = contactName
    ? contactName + t('common.separator') + formattedNumber
    : formattedNumber;
  return (
    <Chip
      {...chipProps}
      label={name}
      accessibilityLabel={t(labelKey, { name })}
      onPress={() => onPress(number)}
    />
  );
}

interface NumberChipsProps extends Omit<NumberChipProps, 'number'> {
  numbers: string[];
  style?: StyleProp<ViewStyle>;
}

export function NumberChips({ numbers, style, ...chipProps }: NumberChipsProps): ReactNode {
  if (numbers.length === 0) return null;
  return (
    <View style={[styles.chips, style]}>
      {numbers.map((number) => (
        <NumberChip key={number} number={number} {...chipProps} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xs },
});
