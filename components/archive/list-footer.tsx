import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { LoadingState } from '@/components/ui/loading-state';
import { Skeleton } from '@/components/ui/skeleton';
import { SPACE } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import { FAX_PAGE_ASPECT_RATIO } from '@/domain/fax-page';
import type { EntryList } from '@/hooks/use-entry-list';
import { getErrorMessage } from '@/utils/error-message';
import { formatDate } from '@/utils/format-date';

import { THUMBNAIL_WIDTH } from './fax-row';

const SKELETON_ROW_COUNT = 4;

function SkeletonRows(): ReactNode {
  const { t } = useLocale();
  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.skeletonRow}>
          <Skeleton width={THUMBNAIL_WIDTH} height={THUMBNAIL_WIDTH / FAX_PAGE_ASPECT_RATIO} />
          <View style={styles.skeletonTexts}>
            <Skeleton width="60%" />
            <Skeleton width="35%" />
          </View>
        </View>
      ))}
    </Card>
  );
}

interface ListFooterProps {
  list: EntryList;
  hasRows: boolean;
  /** Shown when the server has no matching fax. */
  emptyState: ReactNode;
}

/** Says what follows the last row, or why there are no rows. */
export function ListFooter({ list, hasRows, emptyState }: ListFooterProps): ReactNode {
  const { t, language } = useLocale();
  const { status, loadedSince, error, retry } = list;
  switch (status) {
    case 'complete':
      return !hasRows && emptyState;
    case 'loading':
      return hasRows ? <LoadingState /> : <SkeletonRows />;
    case 'error':
      if (!hasRows) return <ErrorState error={error} onRetry={retry} />;
      return (
        <Banner
          variant="error"
          message={getErrorMessage(t, error)}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      );
    case 'offline': {
      const message =
        loadedSince === null
          ? t('archive.offline.moreOnline')
          : t('archive.offline.savedSince', {
              date: formatDate(loadedSince, 'dayMonthYear', language),
            });
      if (hasRows) return <Banner icon="cloud-off" message={message} />;
      return (
        <EmptyState icon="cloud-off" title={t('archive.offline.emptyTitle')} message={message} />
      );
    }
  }
}

const styles = StyleSheet.create({
  skeletonRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
  },
  skeletonTexts: { flex: 1, gap: SPACE.xs },
});
