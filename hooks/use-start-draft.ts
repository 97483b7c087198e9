import { router } from 'expo-router';

import { useDraftContext } from '@/contexts/draft-context';
import { useLocale } from '@/contexts/locale-context';
import { type Draft, hasDraftContent } from '@/domain/draft/draft';
import {
  createForwardDraft,
  createJobEditDraft,
  createReplyDraft,
} from '@/domain/draft/draft-from-fax';
import type { Fax, SentFax } from '@/domain/models/fax';
import type { Rotation } from '@/domain/models/primitives';

import { requestConfirmation } from './use-dialog-store';

/** Each opens Compose with a new draft, after asking whether to replace an unsent one. */
export interface DraftStarters {
  startReply(fax: Fax): Promise<void>;
  /** `rotation` turns every page, for a fax that came upside down. */
  startForward(fax: Fax, rotation?: Rotation): Promise<void>;
  /** A reply that holds the fax's pages, with the Page Editor open on `pageIndex`. */
  startSign(fax: Fax, pageIndex: number, rotation?: Rotation): Promise<void>;
  startJobEdit(fax: SentFax): Promise<void>;
}

export function useStartDraft(): DraftStarters {
  const { t } = useLocale();
  const { store, actions } = useDraftContext();

  /** Resolves to null when the user keeps the existing draft. */
  async function startDraft(createNext: (id: string) => Draft): Promise<Draft | null> {
    if (hasDraftContent(store.getState().draft)) {
      const isConfirmed = await requestConfirmation({
        title: t('compose.replace.title'),
        message: t('compose.replace.message'),
        confirmLabel: t('compose.replace.confirm'),
        cancelLabel: t('compose.discard.cancel'),
        isDestructive: true,
      });
      if (!isConfirmed) return null;
    }
    const draft = actions.replaceDraft(createNext);
    router.push('/compose');
    return draft;
  }

  return {
    async startReply(fax) {
      await startDraft((id) => createReplyDraft(id, fax, []));
    },
    async startForward(fax, rotation) {
      await startDraft((id) => createForwardDraft(id, fax.document?.pages ?? [], rotation));
    },
    async startSign(fax, pageIndex, rotation) {
      const draft = await startDraft((id) =>
        createReplyDraft(id, fax, fax.document?.pages ?? [], rotation),
      );
      const pageId = draft?.pages[pageIndex]?.id;
      if (pageId) router.push({ pathname: '/compose/edit', params: { pageId } });
    },
    async startJobEdit(fax) {
      const { editedJob } = store.getState().draft;
      const isInProgress = editedJob?.faxId === fax.entry.id && editedJob.version === fax.version;
      if (isInProgress) router.push('/compose');
      else await startDraft((id) => createJobEditDraft(id, fax));
    },
  };
}
