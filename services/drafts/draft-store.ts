import { randomUUID } from 'expo-crypto';
import { type StoreApi, createStore } from 'zustand';

import { type Draft, createDraft } from '@/domain/draft/draft';

/** Only `draft` is saved; the rest describes work in this run of the app. */
export interface DraftState {
  draft: Draft;
  /** False until the saved draft has been read. */
  isLoaded: boolean;
  hasSaveFailed: boolean;
  /** The uploaded fraction of each file, by file id. */
  uploadProgress: Record<string, number>;
  /** Why a render step last failed, by its key. */
  renderErrors: Record<string, unknown>;
  isSending: boolean;
  sendError: unknown;
}

export type DraftStore = StoreApi<DraftState>;

export function createDraftStore(): DraftStore {
  return createStore<DraftState>(() => ({
    draft: createDraft(randomUUID()),
    isLoaded: false,
    hasSaveFailed: false,
    uploadProgress: {},
    renderErrors: {},
    isSending: false,
    sendError: null,
  }));
}

export function changeDraft(store: DraftStore, change: (draft: Draft) => Draft): void {
  store.setState(({ draft }) => ({ draft: change(draft) }));
}
