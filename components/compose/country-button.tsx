import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import { formatCallingCode, getCountryName } from '@/utils/countries';

interface CountryButtonProps {
  country: string;
  onPress(): void;
}

export function CountryButton({ country, onPress }: CountryButtonProps): ReactNode {
  const { t, language } = useLocale();
  const code = formatCallingCode(country, language);
  return (
    <Touchable
      aria-label={t('compose.country.current', { name: getCountryName(country, language), code })}
      onPress={onPress}
      style={styles.button}
    >
      <Text variant="button" color="good">
        {code}
      </Text>
      <Icon name="expand-more" size={20} color="secondInk" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TARGET_SIZE,
    marginStart: SPACE.xxs,
    paddingStart: SPACE.sm,
    paddingEnd: SPACE.xxs,
    borderRadius: RADIUS.card,
  },
});
