import type { ReactNode } from 'react';

import { useLocale } from '@/contexts/locale-context';
import { hasErrorCode } from '@/domain/api/errors';
import { getErrorMessage } from '@/utils/error-message';

import { EmptyState } from './empty-state';

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
}

/** Replaces content that failed to load. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useLocale();
  return (
    <EmptyState
      icon={hasErrorCode(error, 'offline') ? 'cloud-off' : 'error-outline'}
      title={t('common.loadFailed')}
      message={getErrorMessage(t, error)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
