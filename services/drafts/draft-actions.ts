import type { Draft } from '@/domain/draft/draft';
import type { SentEntry } from '@/domain/models/entry';

import type { Session } from '../session';
import { type AttachmentActions, createAttachmentActions } from './attachments';
import { type DraftSender, createDraftSender } from './draft-sender';
import { replaceDraft, saveDraft } from './draft-storage';
import { type DraftStore, changeDraft, retryRendering } from './draft-store';
import { type PageActions, createPageActions } from './page-actions';

export interface DraftActions extends PageActions, AttachmentActions, DraftSender {
  changeDraft(change: (draft: Draft) => Draft): void;
  setFields(fields: Partial<Draft>): void;
  /** Discards the draft and its files, and starts the one that `createNext` makes for a new id. */
  replaceDraft(createNext?: (id: string) => Draft): Draft;
  retrySaving(): void;
  retryRendering(): void;
}

/** `onAccepted` is called with each fax that the server accepts. */
export function createDraftActions(
  session: Session,
  store: DraftStore,
  onAccepted: (entry: SentEntry) => void,
): DraftActions {
  return {
    ...createPageActions(store, session.draftFiles),
    ...createAttachmentActions(store, session.draftFiles),
    ...createDraftSender(session, store, onAccepted),
    changeDraft: (change) => changeDraft(store, change),
    setFields: (fields) => changeDraft(store, (draft) => ({ ...draft, ...fields })),
    replaceDraft: (createNext) => replaceDraft(session, store, createNext),
    retrySaving: () => void saveDraft(session, store),
    retryRendering: () => retryRendering(store),
  };
}
