import type { Draft } from '@/domain/draft/draft';
import type { SentEntry } from '@/domain/models/entry';

import type { Session } from '../session';
import { type AttachmentActions, createAttachmentActions } from './attachments';
import { type DraftSender, createDraftSender } from './draft-sender';
import { replaceDraft, saveDraft } from './draft-storage';
import { type DraftStore, retryRendering } from './draft-store';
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
  /** An error of the last send no longer describes a form that the user has changed. */
  function changeForm(change: (draft: Draft) => Draft): void {
    store.setState(({ draft }) => ({ draft: change(draft), sendError: null }));
  }

  return {
    ...createPageActions(store, session.draftFiles),
    ...createAttachmentActions(store, session.draftFiles),
    ...createDraftSender(session, store, onAccepted),
    changeDraft: changeForm,
    setFields: (fields) => changeForm((draft) => ({ ...draft, ...fields })),
    replaceDraft: (createNext) => replaceDraft(session, store, createNext),
    retrySaving: () => void saveDraft(session, store),
    retryRendering: () => retryRendering(store),
  };
}
