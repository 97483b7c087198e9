import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { RADIUS, SPACE } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import { hasErrorCode, isTransientError } from '@/domain/api/errors';
import { useFax } from '@/hooks/use-fax';
import { useIsOnline } from '@/hooks/use-is-online';
import { type JobActions, useJobActions } from '@/hooks/use-job-actions';
import { useMarkRead } from '@/hooks/use-mark-read';
import { navigateBack } from '@/services/navigation';
import { getErrorMessage } from '@/utils/error-message';

import { JobContent } from './job-content';
import { JobMenu } from './job-menu';

interface JobBannerProps {
  actions: JobActions;
  /** Why the job on screen could not be brought up to date. */
  refreshError: Error | null;
  onRefresh(): void;
}

function JobBanner({ actions, refreshError, onRefresh }: JobBannerProps): ReactNode {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  if (actions.error) {
    return (
      <Banner
        isFullWidth
        variant="error"
        message={getErrorMessage(t, actions.error)}
        action={
          isTransientError(actions.error)
            ? { label: t('common.retry'), onPress: actions.retryRequest }
            : undefined
        }
        onDismiss={actions.clearError}
      />
    );
  }
  if (!isOnline) {
    return (
      <Banner
        isFullWidth
        icon="cloud-off"
        title={t('job.offline')}
        message={t('job.offlineDetail')}
      />
    );
  }
  return (
    refreshError && (
      <Banner
        isFullWidth
        variant="error"
        message={getErrorMessage(t, refreshError)}
        action={{ label: t('common.retry'), onPress: onRefresh }}
      />
    )
  );
}

function JobPlaceholder({ error, onRetry }: { error: Error | null; onRetry(): void }): ReactNode {
  const { t } = useLocale();
  if (error) return <ErrorState error={error} onRetry={onRetry} />;
  return (
    <View role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <Skeleton width="55%" height={32} />
      <Skeleton width="40%" />
      <Skeleton height={140} style={styles.skeletonCard} />
    </View>
  );
}

interface JobDetailScreenProps {
  faxId: string;
  /** Given when the screen is a pane beside a list. */
  onClose?(): void;
}

export function JobDetailScreen({ faxId, onClose }: JobDetailScreenProps): ReactNode {
  const { t } = useLocale();
  const { fax: loadedFax, error, refetch } = useFax(faxId);
  const fax = loadedFax?.direction === 'sent' ? loadedFax : undefined;
  const actions = useJobActions(faxId, fax?.deliveries ?? []);
  const isMissing = hasErrorCode(error, 'not_found') || loadedFax !== fax;
  const exitScreen = onClose ?? ((): void => navigateBack('/sent'));
  useMarkRead(fax?.entry);

  return (
    <Screen
      variant={onClose ? 'close' : 'back'}
      title={t('job.title')}
      onExit={exitScreen}
      actions={fax && <JobMenu fax={fax} onDeleted={exitScreen} />}
      banner={<JobBanner actions={actions} refreshError={fax ? error : null} onRefresh={refetch} />}
    >
      {fax && <JobContent fax={fax} actions={actions} />}
      {isMissing && (
        <EmptyState
          icon="search-off"
          title={t('viewer.notFound.title')}
          message={t('viewer.notFound.message')}
        />
      )}
      {!fax && !isMissing && <JobPlaceholder error={error} onRetry={refetch} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACE.md },
  skeletonCard: { marginTop: SPACE.md, borderRadius: RADIUS.card },
});
