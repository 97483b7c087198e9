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

  /** With `editedPageIndex`, the Page Editor opens above Compose. */
  async function startDraft(
    createNext: (id: string) => Draft,
    editedPageIndex?: number,
  ): Promise<void> {
    if (hasDraftContent(store.getState().draft)) {
      const isConfirmed = await requestConfirmation({
        title: t('compose.replace.title'),
        message: t('compose.replace.message'),
        confirmLabel: t('compose.replace.confirm'),
        cancelLabel: t('compose.discard.cancel'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    const { pages } = actions.replaceDraft(createNext);
    const pageId = pages.find((_page, index) => index === editedPageIndex)?.id;
    if (pageId)
      router.push({ pathname: '/compose/edit', params: { pageId } }, { withAnchor: true });
    else router.push('/compose');
  }

  return {
    async startReply(fax) {
      await startDraft((id) => createReplyDraft(id, fax, []));
    },
    async startForward(fax, rotation) {
      await startDraft((id) => createForwardDraft(id, fax.document?.pages ?? [], rotation));
    },
    async startSign(fax, pageIndex, rotation) {
      const pages = fax.document?.pages ?? [];
      await startDraft((id) => createReplyDraft(id, fax, pages, rotation), pageIndex);
    },
    async startJobEdit(fax) {
      const { editedJob } = store.getState().draft;
      const isInProgress = editedJob?.faxId === fax.entry.id && editedJob.version === fax.version;
      if (isInProgress) router.push('/compose');
      else await startDraft((id) => createJobEditDraft(id, fax));
    },
  };
}
