import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { useDraft, useDraftActions, useDraftState } from '@/contexts/draft-context';
import { useLocale } from '@/contexts/locale-context';
import { useIsOnline } from '@/hooks/use-is-online';

/** Notices about the draft as a whole, for the space under a header. */
export function DraftBanners(): ReactNode {
  const { t } = useLocale();
  const { conflict } = useDraft();
  const hasSaveFailed = useDraftState((state) => state.hasSaveFailed);
  const { retrySaving, setFields } = useDraftActions();
  const isOnline = useIsOnline();
  return (
    <>
      {hasSaveFailed && (
        <Banner
          isFullWidth
          variant="error"
          message={t('compose.saveFailed')}
          action={{ label: t('common.retry'), onPress: retrySaving }}
        />
      )}
      {!isOnline && !hasSaveFailed && (
        <Banner
          isFullWidth
          icon="cloud-off"
          title={t('compose.offlineTitle')}
          message={t('compose.offlineMessage')}
        />
      )}
      {conflict && (
        <Banner
          isFullWidth
          variant="error"
          message={t('compose.conflict.message', { cause: t(`errors.${conflict}`) })}
          action={{
            label: t('compose.conflict.confirm'),
            onPress: () => setFields({ conflict: null }),
          }}
        />
      )}
    </>
  );
}
