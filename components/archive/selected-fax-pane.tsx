import type { ReactNode } from 'react';

import { router, useLocalSearchParams } from 'expo-router';

import { FaxViewerScreen, JobDetailScreen } from '@/components/deferred/screens';
import { EmptyState } from '@/components/ui/empty-state';
import { useLocale } from '@/contexts/locale-context';
import { useEntry } from '@/hooks/use-entries';

function clearSelection(): void {
  router.setParams({ fax: undefined, page: undefined });
}

/** The detail beside a list. */
export function SelectedFaxPane(): ReactNode {
  const { t } = useLocale();
  const { fax: faxId = '' } = useLocalSearchParams<{ fax?: string }>();
  // For a fax that is not on the device, the viewer's request also brings its direction.
  const DetailScreen = useEntry(faxId)?.direction === 'sent' ? JobDetailScreen : FaxViewerScreen;
  if (faxId) return <DetailScreen key={faxId} faxId={faxId} onClose={clearSelection} />;
  return (
    <EmptyState
      icon="description"
      title={t('archive.noSelection.title')}
      message={t('archive.noSelection.message')}
    />
  );
}
