import { randomUUID } from 'expo-crypto';

import { type Draft, createDraft } from '@/domain/draft/draft';
import { ignoreError } from '@/utils/ignore-error';

import type { Session } from '../session';
import { deleteUnusedFiles } from './draft-files';
import type { DraftStore } from './draft-store';
import { type PageActions, createPageActions } from './page-actions';

export interface DraftActions extends PageActions {
  /** Discards the draft and its files, and starts the one that `createNext` makes for a new id. */
  replaceDraft(createNext?: (id: string) => Draft): Draft;
}

export function createDraftActions(session: Session, store: DraftStore): DraftActions {
  const { draftFiles } = session;
  return {
    ...createPageActions(store, draftFiles),

    replaceDraft(createNext = createDraft) {
      const draft = createNext(randomUUID());
      store.setState({ draft, uploadProgress: {}, renderErrors: {}, sendError: null });
      deleteUnusedFiles(draftFiles, () => store.getState().draft, Date.now()).catch(ignoreError);
      return draft;
    },
  };
}
