import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { LoadingState } from '@/components/ui/loading-state';
import { useLocale } from '@/contexts/locale-context';
import { hasErrorCode } from '@/domain/api/errors';
import type { Fax } from '@/domain/models/fax';
import { useSharing } from '@/hooks/use-sharing';

interface FaxPlaceholderProps {
  fax: Fax | undefined;
  error: Error | null;
  onRetry(): void;
}

/** Says why the viewer has no pages to show. */
export function FaxPlaceholder({ fax, error, onRetry }: FaxPlaceholderProps): ReactNode {
  const { t } = useLocale();
  const { shareOriginal } = useSharing();
  if (fax?.direction === 'received') {
    return (
      <EmptyState
        icon="broken-image"
        title={t('viewer.unreadable.title')}
        message={t('viewer.unreadable.message')}
        action={{ label: t('viewer.shareOriginal'), onPress: () => shareOriginal(fax) }}
      />
    );
  }
  if (hasErrorCode(error, 'not_found')) {
    return (
      <EmptyState
        icon="search-off"
        title={t('viewer.notFound.title')}
        message={t('viewer.notFound.message')}
      />
    );
  }
  if (hasErrorCode(error, 'offline')) {
    return (
      <EmptyState
        icon="cloud-off"
        title={t('errors.offline')}
        message={t('viewer.notSaved')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
    );
  }
  return error ? <ErrorState error={error} onRetry={onRetry} /> : <LoadingState />;
}
