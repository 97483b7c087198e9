import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/layout';
import { useColors } from '@/contexts/color-scheme-context';
import { useLocale } from '@/contexts/locale-context';

/** For content whose shape is unknown. Content with a known shape uses Skeleton. */
export function LoadingState(): ReactNode {
  const colors = useColors();
  const { t } = useLocale();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.moss} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.xl },
});
