import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { LoadingState } from '@/components/ui/loading-state';
import { useDraft, useDraftActions, useDraftState } from '@/contexts/draft-context';
import { useLocale } from '@/contexts/locale-context';
import type { DraftPage } from '@/domain/draft/draft';
import { findBasePage, getBaseKey } from '@/domain/draft/render-keys';
import { useFileUri } from '@/hooks/use-file-uri';
import { useIsOnline } from '@/hooks/use-is-online';

/** Stands in for a page that is not yet rendered or downloaded. */
export function PendingPageState({ page }: { page: DraftPage }): ReactNode {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const { retryRendering } = useDraftActions();
  const renderError = useDraftState(({ renderErrors }) => renderErrors[getBaseKey(page)]);
  const download = useFileUri(findBasePage(useDraft(), page)?.imageUrl ?? null);

  if (!isOnline) {
    return (
      <EmptyState icon="cloud-off" title={t('errors.offline')} message={t('editor.offlinePage')} />
    );
  }
  if (renderError) return <ErrorState error={renderError} onRetry={retryRendering} />;
  if (download.error)
    return <ErrorState error={download.error} onRetry={() => void download.refetch()} />;
  return <LoadingState />;
}
