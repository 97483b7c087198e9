import { useEffect } from 'react';

import { router } from 'expo-router';

import { useDraftContext } from '@/contexts/draft-context';
import { useLocale } from '@/contexts/locale-context';
import { hasDraftContent } from '@/domain/draft/draft';
import { navigateBack } from '@/services/navigation';

import { requestConfirmation } from './use-dialog-store';
import { showToast } from './use-toast-store';

export interface ComposeExit {
  /** Keeps the draft. An edit of a scheduled fax is discarded instead, after asking. */
  closeCompose(): void;
  discardDraft(): Promise<void>;
}

/** The ways out of Compose. It also opens the Sent tab once the server accepts the draft. */
export function useComposeExit(): ComposeExit {
  const { t } = useLocale();
  const { store, actions } = useDraftContext();

  useEffect(() => {
    const unsubscribe = store.subscribe((state, previous) => {
      if (state.sentDraftId !== previous.sentDraftId) router.dismissTo('/sent');
    });
    return () => {
      unsubscribe();
      // The options and reply link of an abandoned empty draft must not carry over to the next fax.
      if (!hasDraftContent(store.getState().draft)) actions.replaceDraft();
    };
  }, [store, actions]);

  async function discardDraft(): Promise<void> {
    const dialogKey = store.getState().draft.editedJob ? 'compose.discardEdit' : 'compose.discard';
    const isConfirmed = await requestConfirmation({
      title: t(`${dialogKey}.title`),
      message: t(`${dialogKey}.message`),
      cancelLabel: t(`${dialogKey}.cancel`),
      confirmLabel: t('compose.discard.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    actions.replaceDraft();
    navigateBack();
  }

  function closeCompose(): void {
    const { draft, hasSaveFailed, isSending } = store.getState();
    if (draft.editedJob && !isSending) {
      void discardDraft();
      return;
    }
    if (hasDraftContent(draft) && !hasSaveFailed && !isSending)
      showToast({ message: t('compose.draftSaved') });
    navigateBack();
  }

  return { closeCompose, discardDraft };
}
