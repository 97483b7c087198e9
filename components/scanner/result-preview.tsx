import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { UseQueryResult } from '@tanstack/react-query';
import { Image } from 'expo-image';

import { ErrorState } from '@/components/ui/error-state';
import { LoadingState } from '@/components/ui/loading-state';
import { Text } from '@/components/ui/text';
import { DISABLED_OPACITY, SPACE } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import type { PagePreview } from '@/hooks/use-page-preview';

export function ResultPreview({ preview }: { preview: UseQueryResult<PagePreview> }): ReactNode {
  const { t } = useLocale();
  const { data, error, isPlaceholderData, refetch } = preview;
  if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
  return (
    <View style={styles.container}>
      {data && (
        <Image
          accessible
          accessibilityLabel={t('scanner.resultImage')}
          source={{ uri: data.uri }}
          contentFit="contain"
          cachePolicy="none"
          style={[styles.image, isPlaceholderData && styles.stale]}
        />
      )}
      {data && data.page.width > data.page.height && (
        <Text variant="detail" color="secondInk" isCentered>
          {t('scanner.landscapeNote')}
        </Text>
      )}
      {(!data || isPlaceholderData) && (
        <View style={StyleSheet.absoluteFill}>
          <LoadingState />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACE.xs, margin: SPACE.xl },
  image: { flex: 1 },
  stale: { opacity: DISABLED_OPACITY },
});
