import { useEffect, useEffectEvent } from 'react';

import { router, usePathname } from 'expo-router';

import { useDraftContext, useDraftState } from '@/contexts/draft-context';
import { useLocale } from '@/contexts/locale-context';

import { showToast } from './use-toast-store';

/** Reports a send that failed after Compose was closed, or that a restart interrupted. */
export function useUnconfirmedSendToast(): void {
  const { t } = useLocale();
  const { store } = useDraftContext();
  const hasUnconfirmedSend = useDraftState((state) => state.hasUnconfirmedSend);
  const isComposeOpen = usePathname().startsWith('/compose');

  const reportUnconfirmedSend = useEffectEvent(() => {
    if (isComposeOpen) return;
    const { editedJob, conflict } = store.getState().draft;
    showToast({
      message: t(
        editedJob || conflict ? 'compose.send.possiblyUnsaved' : 'compose.send.possiblyUnsent',
      ),
      action: { label: t('compose.send.openDraft'), onPress: () => router.navigate('/compose') },
    });
  });

  useEffect(() => {
    if (hasUnconfirmedSend) reportUnconfirmedSend();
  }, [hasUnconfirmedSend]);
}
